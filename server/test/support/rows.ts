import { pagesOf, tablesIn } from '../../src/backup/copy-tables';
import type { Db } from '../../src/db/database';
import { withDatabase } from '../../src/db/open';
import { folderForTest } from './use-server';

/** Every table's rows, in an order that is the same on both engines. Job times change on their own, so they are left out. */
export async function allRows(db: Db): Promise<Record<string, object[]>> {
  const tables = await withDatabase({ dataDir: await folderForTest() }, ({ read }) => tablesIn(read));
  const all: Record<string, object[]> = {};
  for (const table of tables.filter(({ name }) => name !== 'jobTurns')) {
    const rows = [];
    for await (const page of pagesOf(db, table)) rows.push(...page);
    const keyOf = (row: Record<string, unknown>) => table.key.map((column) => row[column]).join();
    all[table.name] = rows.sort((a, b) => (keyOf(a) < keyOf(b) ? -1 : 1));
  }
  return all;
}
