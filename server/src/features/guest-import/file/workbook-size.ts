import { setImmediate } from 'node:timers/promises';
import { limits } from '@wedding/contract/limits';
import { Unzip, UnzipInflate } from 'fflate';
import { Refusal } from '../../../lib/refusal';

// Deflate grows data about a thousand times at most, so a slice unpacks to 8 MB or less.
const sliceBytes = 8 * 1024;
const mostGridCells = 4_000_000;
const addressedTag = /<(?:\w+:)?(?:row|c)\s(?:[^<>]{0,200}\s)?r=["']([A-Z]*)([^"'<>]*)["'][^<>]{0,200}?(\/?)>/g;

const columnNumber = (letters: string) => [...letters].reduce((sum, letter) => sum * 26 + letter.charCodeAt(0) - 64, 0);

/** The reader fills a sheet out to its furthest value, so one stray cell can cost as much as a huge file. */
function gridMeter() {
  let carried = '';
  let lastRow = 0;
  let lastValueRow = 0;
  let lastValueColumn = 0;
  return (chunk: Uint8Array): number => {
    const xml = carried + Buffer.from(chunk).toString('latin1');
    carried = xml.slice(-500);
    for (const [, letters, row, isEmpty] of xml.matchAll(addressedTag)) {
      lastRow = Math.max(lastRow, Number(row));
      if (!letters || isEmpty) continue;
      lastValueRow = Math.max(lastValueRow, Number(row));
      lastValueColumn = Math.max(lastValueColumn, columnNumber(letters));
    }
    return Math.max(lastRow, lastValueRow * lastValueColumn);
  };
}

/** Unpacks without keeping anything, because the sizes that a zip declares may be false. */
export async function checkWorkbookSize(bytes: Buffer): Promise<void> {
  const used = { declaredBytes: 0, bytes: 0, gridCells: 0 };
  const check = () => {
    const fits = Math.max(used.declaredBytes, used.bytes) <= limits.importUnpackedBytes;
    if (fits && used.gridCells <= mostGridCells) return;
    throw new Refusal('import_unpacks_too_large', { limit: limits.importUnpackedBytes });
  };

  const unzip = new Unzip((part) => {
    const measureGrid = gridMeter();
    let gridCells = 0;
    used.declaredBytes += part.originalSize ?? 0;
    check();
    part.ondata = (error, chunk) => {
      if (error) throw error;
      const grown = measureGrid(chunk);
      used.gridCells += grown - gridCells;
      gridCells = grown;
      used.bytes += chunk.length;
      check();
    };
    part.start();
  });
  unzip.register(UnzipInflate);

  for (let from = 0; from < bytes.length; from += sliceBytes) {
    unzip.push(bytes.subarray(from, from + sliceBytes), from + sliceBytes >= bytes.length);
    await setImmediate();
  }
}
