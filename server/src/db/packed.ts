import { sql } from 'kysely';
import type { Db, Tables } from './database';
import type { GuestRow } from './tables/core';

/** JSON text made by the database. It crosses into JavaScript several times faster than the same cells one by one. */
export type Packed<Value> = string & { readonly packs: Value };

export const unpack = <Value>(packed: Packed<Value>) => JSON.parse(packed) as Value;

/** A row as a list, which is faster to write and to read than an object. */
export type Cells<Row, Columns extends readonly (keyof Row)[]> = {
  -readonly [Index in keyof Columns]: Row[Columns[Index]];
};

const functions = {
  sqlite: { list: sql`json_array`, listOfAll: sql`json_group_array` },
  postgres: { list: sql`json_build_array`, listOfAll: sql`json_agg` },
};

const listOf = ({ engine }: Db, columns: readonly string[]) =>
  sql`${functions[engine].list}(${sql.join(columns.map((name) => sql.ref(name)))})`;

/** These columns of the current guest, as one column. */
export const packGuest = <const Columns extends readonly (keyof GuestRow)[]>(db: Db, columns: Columns) =>
  sql<Packed<Cells<GuestRow, Columns>>>`cast(${listOf(db, columns)} as text)`;

/** The current guest's rows of another table, as one column. */
export const packRowsOfGuest = <
  Table extends keyof Tables,
  const Columns extends readonly (keyof Tables[Table] & string)[],
>(
  db: Db,
  table: Table,
  columns: Columns,
) => sql<Packed<Cells<Tables[Table], Columns>[]>>`(
  select cast(coalesce(${functions[db.engine].listOfAll}(${listOf(db, columns)}), '[]') as text)
  from ${sql.table(table)} where "guestId" = "guests"."id")`;
