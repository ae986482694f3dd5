import { limits } from '@wedding/contract/limits';
import { Refusal } from '../../../lib/refusal';
import { visitPaced } from '../pace';
import { readCell } from '../text';

export interface SheetRow {
  /** As a spreadsheet numbers it, from 1. */
  line: number;
  cells: string[];
}

export interface Sheet {
  name: string;
  /** Without the empty ones. */
  rows: SheetRow[];
}

/** A list with a row for each person has several rows an invite. */
export const mostRows = 4 * limits.guestsPerWedding;
/** Room for the export of a wedding with the most events and meal choices. */
export const mostColumns = 1300;

export async function tidySheet(name: string, rawRows: SheetRow[]): Promise<Sheet> {
  if (rawRows.length > mostRows) throw new Refusal('import_too_many_rows', { limit: limits.guestsPerWedding });
  const rows: SheetRow[] = [];
  await visitPaced(rawRows, ({ line, cells }) => {
    const tidied = cells.slice(0, mostColumns).map(readCell);
    if (tidied.some(Boolean)) rows.push({ line, cells: tidied });
  });
  return { name, rows };
}
