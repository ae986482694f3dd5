import Papa from 'papaparse';
import { Refusal } from '../../../lib/refusal';
import { fieldOfTitle } from '../titles';
import { mostRows, tidySheet, type Sheet, type SheetRow } from './sheet';

const delimiters = ['\t', ',', ';', '|'];
const noQuoting = '\0';

/**
 * The delimiter under which a row reads as the most headings, else the one that splits the most rows.
 * Papa's own guess is thrown by a title above the headings.
 */
function chooseDelimiter(text: string): string {
  const start = text.slice(0, 32_000);
  const scored = delimiters.map((delimiter) => {
    const rows = Papa.parse<string[]>(start, { delimiter, newline: '\n', preview: 30 }).data;
    const split = rows.filter((cells) => cells.length > 1);
    const headings = split.map((cells) => cells.slice(0, 100).filter(fieldOfTitle).length);
    return { delimiter, score: Math.max(0, ...headings) * 100 + split.length };
  });
  return scored.reduce((best, next) => (next.score > best.score ? next : best)).delimiter;
}

function splitRows(text: string, delimiter: string, quoteChar = '"'): SheetRow[] {
  const rows: SheetRow[] = [];
  let line = 0;
  let brokenQuote = false;
  Papa.parse<string[]>(text, {
    delimiter,
    quoteChar,
    newline: '\n',
    fastMode: false,
    step({ data: cells, errors }, parser) {
      line += 1;
      brokenQuote ||= errors.length > 0;
      if (cells.some(Boolean)) rows.push({ line, cells });
      if (brokenQuote || rows.length > mostRows) parser.abort();
    },
  });
  if (!brokenQuote) return rows;
  // Excel copies a cell such as "Bunty" Sharma as it stands, so between tabs a stray quote is text.
  if (delimiter === '\t' && quoteChar !== noQuoting) return splitRows(text, delimiter, noQuoting);
  throw new Refusal('import_broken_quote', {
    line,
    message: `A quotation mark is out of place on row ${line}. Remove it.`,
  });
}

export function readDelimited(wholeText: string): Promise<Sheet> {
  const text = wholeText.replace(/\r\n?/g, '\n').trimEnd();
  // Excel hides this line, so it has no row number.
  const declared = /^"?sep=([^\n"])"?[^\n]*\n/i.exec(text);
  const body = text.slice(declared?.[0].length);
  return tidySheet('', splitRows(body, declared?.[1] ?? chooseDelimiter(body)));
}
