import { existsSync, mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'kysely';
import { StartupError } from '../lib/startup-error';
import type { Settings } from '../settings';
import { primary } from './columns';
import type { Database, Tx } from './database';
import { createCoreTables } from './migrations/001-core';
import { createWeddingDayTables } from './migrations/002-wedding-day';
import { createMomentsTables } from './migrations/003-moments';
import { openPostgres } from './postgres';
import { openSqlite } from './sqlite';

/** In order. A released migration is never edited: add another. */
const migrations: Record<string, (tx: Tx) => Promise<void>> = {
  '001-core': createCoreTables,
  '002-wedding-day': createWeddingDayTables,
  '003-moments': createMomentsTables,
};

export const sqlitePath = (dataDir: string): string => join(dataDir, 'wedding.sqlite');

async function migrate(tx: Tx): Promise<void> {
  // Several processes may start at once.
  if (tx.engine === 'postgres') await sql`select pg_advisory_xact_lock(hashtext('wedding-companion'))`.execute(tx);
  await tx.schema.createTable('migrations').ifNotExists().addColumn('name', 'text', primary).execute();
  const applied = (await tx.selectFrom('migrations').select('name').execute()).map(({ name }) => name);
  if (applied.some((name) => !(name in migrations))) {
    throw new StartupError('The database was written by a newer release. Upgrade wedding-companion to open it.');
  }
  for (const [name, apply] of Object.entries(migrations)) {
    if (applied.includes(name)) continue;
    await apply(tx);
    await tx.insertInto('migrations').values({ name }).execute();
  }
}

/** Opens the database that the settings name and brings its tables up to date. */
export async function openDatabase({ databaseUrl, dataDir }: Pick<Settings, 'databaseUrl' | 'dataDir'>) {
  let database: Database | undefined;
  try {
    mkdirSync(dataDir, { recursive: true, mode: 0o700 });
    database = databaseUrl ? openPostgres(databaseUrl) : openSqlite(sqlitePath(dataDir));
    await database.write(migrate);
    return database;
  } catch (error) {
    await database?.close();
    if (error instanceof StartupError) throw error;
    const { message, code } = error as NodeJS.ErrnoException;
    throw new StartupError(
      `Cannot open the database in ${databaseUrl ? 'DATABASE_URL' : 'DATA_DIR'}: ${message || code}`,
    );
  }
}

export async function withDatabase<Result>(
  place: Parameters<typeof openDatabase>[0],
  work: (db: Database) => Promise<Result>,
): Promise<Result> {
  const db = await openDatabase(place);
  return work(db).finally(() => db.close());
}

/** For commands that read an installation, where making an empty one would hide a wrong DATA_DIR. */
export function requireSqliteFile(dataDir: string): string {
  const path = sqlitePath(dataDir);
  if (!existsSync(path)) throw new StartupError(`There is no database at ${path}. Set DATA_DIR to its folder.`);
  return path;
}
