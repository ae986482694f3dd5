import { sql, type Kysely } from 'kysely';
import type { Database, Db } from '../db/database';
import { StartupError } from '../lib/startup-error';

const ROWS_AT_ONCE = 500;

type Row = Record<string, unknown>;
type AnyTables = Kysely<Record<string, Row>>;
const untyped = (db: object) => db as AnyTables;

export interface TableShape {
  name: string;
  key: string[];
}

/** Every table that holds data, each after those that it refers to. Both engines have the same, so SQLite is asked. */
export async function tablesIn(sqlite: Db): Promise<TableShape[]> {
  const names = async (query: ReturnType<typeof sql<{ name: string }>>) =>
    (await query.execute(sqlite)).rows.map(({ name }) => name);
  const tables: TableShape[] = [];
  const seen = new Set(['migrations']);
  async function add(name: string): Promise<void> {
    if (seen.has(name)) return;
    seen.add(name);
    for (const parent of await names(sql`select "table" as name from pragma_foreign_key_list(${name})`))
      await add(parent);
    tables.push({ name, key: await names(sql`select name from pragma_table_info(${name}) where pk > 0 order by pk`) });
  }
  for (const name of await names(
    sql`select name from sqlite_schema where type = 'table' and name not glob 'sqlite_*'`,
  )) {
    await add(name);
  }
  return tables;
}

export async function* pagesOf(db: object, { name, key }: TableShape): AsyncGenerator<Row[]> {
  const keyColumns = sql.join(key.map((column) => sql.ref(column)));
  const inOrder = untyped(db).selectFrom(name).selectAll().orderBy(keyColumns).limit(ROWS_AT_ONCE);
  let rows = await inOrder.execute();
  for (let last = rows.at(-1); last; last = rows.at(-1)) {
    yield rows;
    const lastKey = sql.join(key.map((column) => last[column]));
    rows = await inOrder.where(sql<boolean>`(${keyColumns}) > (${lastKey})`).execute();
  }
}

/** Every wedding has an owner, so a database without accounts holds nothing of worth. */
export async function requireEmpty(db: Db): Promise<void> {
  if (await db.selectFrom('users').select('id').limit(1).executeTakeFirst()) {
    throw new StartupError('The target database is in use. Point DATA_DIR or DATABASE_URL at an empty one.');
  }
}

/** All or nothing. `source` must not change meanwhile. */
export const copyTables = (tables: TableShape[], source: object, target: Database): Promise<void> =>
  target.write(async (tx) => {
    await requireEmpty(tx);
    for (const table of tables) {
      // A server that only started there has left a signing key and job times.
      await untyped(tx).deleteFrom(table.name).execute();
      for await (const rows of pagesOf(source, table)) await untyped(tx).insertInto(table.name).values(rows).execute();
    }
  });
