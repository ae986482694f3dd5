import { sql, type Expression, type Simplify } from 'kysely';
import * as postgres from 'kysely/helpers/postgres';
import * as sqlite from 'kysely/helpers/sqlite';
import type { Db } from './database';

/** JSON text made by the database. It crosses into JavaScript several times faster than the same cells one by one. */
export type Packed<Value> = string & { readonly packs: Value };

export const unpack = <Value>(packed: Packed<Value>) => JSON.parse(packed) as Value;

const helpers = { sqlite, postgres };
const asText = <Value>(json: Expression<unknown>) => sql<Packed<Value>>`cast(${json} as text)`;

/** All rows of a subquery, as one column. */
export const packRows = <Row>(db: Db, rows: Parameters<typeof sqlite.jsonArrayFrom<Row>>[0]) =>
  asText<Simplify<Row>[]>(helpers[db.engine].jsonArrayFrom(rows));

/** These columns of the current row, as one column. */
export const packColumns = <Row>(db: Db, columns: readonly (keyof Row & string)[]) =>
  asText<Row>(helpers[db.engine].jsonBuildObject(Object.fromEntries(columns.map((name) => [name, sql.ref(name)]))));
