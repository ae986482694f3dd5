import type { ImportOptions, ImportSheet } from '@wedding/contract/schemas/import';
import type { CountryCode } from 'libphonenumber-js/max';
import { Refusal } from '../../lib/refusal';
import { sideReader, type Couple } from './cells/side';
import { columnReader } from './columns';
import { readEntries } from './entries';
import type { ListEvent } from './event-titles';
import { readSheets } from './file/read-file';
import { groupParties, readInvite, type Invite } from './invites';
import { visitPaced } from './pace';
import { describeTable, findTable } from './table';

interface ListContext extends Pick<ImportOptions, 'sheets' | 'mends'> {
  couple: Couple;
  events: ListEvent[];
  country: CountryCode;
}

/** A file's bytes as invites, with what was made of each sheet's columns. */
export async function readGuestList(
  bytes: Buffer,
  context: ListContext,
): Promise<{ invites: Invite[]; sheets: ImportSheet[] }> {
  const { events, country } = context;
  const sides = sideReader(context.couple);
  const readers = { events, sides, columns: columnReader(events, sides) };
  const tables = (await readSheets(bytes))
    .map((sheet, index) =>
      findTable(
        sheet,
        index,
        readers.columns,
        context.sheets?.find((choice) => choice.sheet === index),
      ),
    )
    .filter(({ rows }) => rows.length > 0);
  if (tables.length === 0) throw new Refusal('import_empty');

  const sheets = tables.map(describeTable);
  if (!tables.some(({ used }) => used)) throw new Refusal('import_columns_needed', { sheets });

  const mends = new Map(context.mends?.map((mend) => [`${mend.sheet ?? 0}:${mend.line}`, mend]));
  const invites: Invite[] = [];
  for (const table of tables.filter(({ used }) => used)) {
    await visitPaced(groupParties(await readEntries(table, readers)), (party) => {
      invites.push(readInvite(party, table.sheet, readers, country, mends.get(`${table.sheet}:${party[0].line}`)));
    });
  }
  return { invites, sheets };
}
