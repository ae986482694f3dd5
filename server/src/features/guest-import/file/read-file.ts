import { isUtf8 } from 'node:buffer';
import type { ErrorCode } from '@wedding/contract/errors';
import { decodeBuffer } from 'encoding-sniffer';
import { Refusal } from '../../../lib/refusal';
import { readDelimited } from './delimited';
import type { Sheet } from './sheet';
import { readWorkbook } from './workbook';

const zipSignature = 'PK\x03\x04';
const otherSignatures: [string, ErrorCode][] = [
  ['\xd0\xcf\x11\xe0', 'import_old_excel'],
  ['%PDF', 'import_pdf'],
  ['BEGIN:VCARD', 'import_vcard'],
];
const markupOrBinary = /^\s*(?:<[!?a-z]|\{\\rtf|[[{]\s*["{])|\0/i;

/** Goes by content, since a file's name and type often mislead. */
export async function readSheets(bytes: Buffer): Promise<Sheet[]> {
  const start = bytes.toString('latin1', 0, 16);
  if (start.startsWith(zipSignature)) return readWorkbook(bytes);
  const other = otherSignatures.find(([signature]) => start.startsWith(signature));
  if (other) throw new Refusal(other[1]);

  const text = decodeBuffer(bytes, { defaultEncoding: isUtf8(bytes) ? 'utf-8' : 'windows-1252' });
  if (markupOrBinary.test(text.slice(0, 1000))) throw new Refusal('import_not_a_list');
  return [await readDelimited(text)];
}
