import { existsSync } from 'node:fs';
import { requireSqliteFile, withDatabase } from '../db/open';
import { StartupError } from '../lib/startup-error';
import type { Settings } from '../settings';
import { copyTables, tablesIn } from './copy-tables';

/** Leaves the media where they are, and the SQLite file, whose path it gives. */
export async function moveToPostgres({ dataDir, databaseUrl }: Settings): Promise<string> {
  if (!databaseUrl) throw new StartupError('Set DATABASE_URL to the PostgreSQL database to move to.');
  const file = requireSqliteFile(dataDir);
  const tables = await withDatabase({ dataDir }, ({ read }) => tablesIn(read));
  // SQLite removes its log when the last connection closes.
  if (existsSync(`${file}-wal`)) {
    throw new StartupError('Stop the server first: what it saved during the move would be left behind.');
  }
  await withDatabase({ dataDir }, ({ read: source }) =>
    withDatabase({ dataDir, databaseUrl }, (target) => copyTables(tables, source, target)),
  );
  return file;
}
