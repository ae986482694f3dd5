import { once } from 'node:events';
import { createRequire } from 'node:module';
import { Worker } from 'node:worker_threads';
import { Refusal } from '../../../lib/refusal';
import { tidySheet, type Sheet } from './sheet';
import { checkWorkbookSize } from './workbook-size';

// read-excel-file parses without pausing, so it gets a thread. The source is inline to survive bundling.
const workerSource = `
  const { parentPort, workerData } = require('node:worker_threads');
  const text = (cell) => (cell instanceof Date ? cell.toJSON()?.slice(0, 10) : cell?.toString()) ?? '';
  const rowsOf = (data) =>
    data.flatMap((cells, index) => (cells.some((cell) => cell !== null) ? { line: index + 1, cells: cells.map(text) } : []));
  require(workerData.reader)(Buffer.from(workerData.bytes)).then((sheets) =>
    parentPort.postMessage(sheets.map(({ sheet, data }) => ({ name: sheet, rows: rowsOf(data) }))),
  );
`;
const longestParseMs = 60_000;

async function parseInThread(bytes: Buffer): Promise<Sheet[]> {
  const reader = createRequire(import.meta.url).resolve('read-excel-file/node');
  const worker = new Worker(workerSource, {
    eval: true,
    execArgv: [],
    workerData: { reader, bytes },
    resourceLimits: { maxOldGenerationSizeMb: 512 },
  });
  try {
    const [sheets] = (await once(worker, 'message', { signal: AbortSignal.timeout(longestParseMs) })) as [Sheet[]];
    return sheets;
  } finally {
    await worker.terminate();
  }
}

// One at a time, so that several uploads need no more memory than one.
let lastParse: Promise<unknown> = Promise.resolve();

export async function readWorkbook(bytes: Buffer): Promise<Sheet[]> {
  try {
    await checkWorkbookSize(bytes);
    const parse = lastParse.then(() => parseInThread(bytes));
    lastParse = parse.then(
      () => undefined,
      () => undefined,
    );
    return await Promise.all((await parse).map(({ name, rows }) => tidySheet(name, rows)));
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal('import_not_a_list');
  }
}
