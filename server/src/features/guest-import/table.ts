import type { ImportSheet, SheetChoice } from '@wedding/contract/schemas/import';
import { looksLikePhone } from './cells/phone';
import { namesGuests, type Column, type ColumnReader } from './columns';
import type { Sheet, SheetRow } from './file/sheet';
import { plainWords } from './text';

/** A sheet whose headings have been found. */
export interface Table {
  sheet: number;
  name: string;
  used: boolean;
  /** 0 without headings. */
  headerLine: number;
  columns: Column[];
  /** Titles and headings: everything above `rows`. */
  top: SheetRow[];
  rows: SheetRow[];
}

const rowsSearched = 40;
const rowsSampled = 200;
const otherBusiness = /\b(?:vendors?|suppliers?|budget|expenses?|payments?|staff|drivers?|checklist|to ?do)\b/;

const hasPhone = (row: SheetRow) => row.cells.some(looksLikePhone);

function findHeader(rows: SheetRow[], reader: ColumnReader): SheetRow | undefined {
  let best: SheetRow | undefined;
  let bestScore = 0;
  let pastPhones = false;
  for (const row of rows.slice(0, rowsSearched)) {
    pastPhones ||= hasPhone(row);
    const meanings = new Set(row.cells.slice(0, 100).map(reader.ofTitle));
    meanings.delete('ignore');
    // One heading-like word among the guests, such as "Family", proves nothing.
    if (meanings.size === 1 && (pastPhones || meanings.has('party'))) continue;
    const score = meanings.size + (namesGuests([...meanings]) ? 1.5 : 0);
    if (score > bestScore) [best, bestScore] = [row, score];
  }
  return best;
}

/** Headings in unknown words still stand out as the last row above the phones that has none. */
function likelyHeader(rows: SheetRow[]): SheetRow | undefined {
  const above = rows[rows.slice(0, rowsSearched).findIndex(hasPhone) - 1];
  return above?.cells.every((cell) => cell && !/\d/.test(cell)) ? above : undefined;
}

/** A second row of headings, such as the events' names under a merged "Functions". */
function isSubheader(header: SheetRow, row: SheetRow, reader: ColumnReader): boolean {
  const nameAt = header.cells.findIndex((title) => namesGuests([reader.ofTitle(title)]));
  const headings = row.cells.filter((cell) => reader.ofTitle(cell) !== 'ignore');
  return nameAt >= 0 && !row.cells[nameAt] && !hasPhone(row) && headings.length > 1;
}

function columnsUnder(titles: string[], rows: SheetRow[]) {
  const sample = rows.slice(0, rowsSampled);
  const width = Math.max(titles.length, ...sample.map(({ cells }) => cells.length));
  return Array.from({ length: width }, (_, at) => ({
    title: titles[at] ?? '',
    values: sample.flatMap(({ cells }) => cells[at] || []),
  }));
}

export function findTable(sheet: Sheet, index: number, reader: ColumnReader, choice?: SheetChoice): Table {
  const header =
    choice?.headerLine === undefined
      ? (findHeader(sheet.rows, reader) ?? likelyHeader(sheet.rows))
      : sheet.rows.find(({ line }) => line === choice.headerLine);
  let firstRow = header ? sheet.rows.indexOf(header) + 1 : 0;
  let titles = header?.cells ?? [];
  const below = sheet.rows[firstRow];
  if (header && below && isSubheader(header, below, reader)) {
    const width = Math.max(titles.length, below.cells.length);
    titles = Array.from({ length: width }, (_, at) => below.cells[at] || header.cells[at] || '');
    firstRow += 1;
  }

  const rows = sheet.rows.slice(firstRow);
  const columns = reader
    .recognise(columnsUnder(titles, rows))
    .map((column, at) => ({ ...column, meaning: choice?.meanings?.[at] ?? column.meaning }));
  const readable = namesGuests(columns.map(({ meaning }) => meaning));
  return {
    sheet: index,
    name: sheet.name,
    used: readable && (choice?.used ?? !otherBusiness.test(plainWords(sheet.name))),
    headerLine: header?.line ?? 0,
    columns: readable ? columns : reader.suggest(columns),
    top: sheet.rows.slice(0, firstRow),
    rows,
  };
}

export const describeTable = ({ sheet, name, used, headerLine, columns, top, rows }: Table): ImportSheet => ({
  sheet,
  name,
  used,
  firstLine: (top[0] ?? rows[0])?.line ?? 0,
  headerLine,
  columns: columns.map(({ title, meaning, values }) => ({
    title: title.slice(0, 200),
    meaning,
    samples: [...new Set(values)].slice(0, 3).map((value) => value.slice(0, 60)),
  })),
});
