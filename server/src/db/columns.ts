import { sql, type ColumnDefinitionBuilder, type CreateTableBuilder } from 'kysely';
import type { Db } from './database';

/** SQLite has no booleans, so both databases store 0 or 1. */
export type Flag = 0 | 1;
export const flag = (value: boolean): Flag => (value ? 1 : 0);

/** Stored as `bigint`, read as a number. */
export type EpochMs = number;

type Column = (column: ColumnDefinitionBuilder) => ColumnDefinitionBuilder;

export const primary: Column = (column) => column.primaryKey().notNull();
export const required: Column = (column) => column.notNull();
export const startsAs =
  (value: string | number): Column =>
  (column) =>
    column.notNull().defaultTo(value);
/** An optional reference: the row goes when the other row goes. */
export const goesWith =
  (table: string): Column =>
  (column) =>
    column.references(`${table}.id`).onDelete('cascade');
export const belongsTo =
  (table: string): Column =>
  (column) =>
    goesWith(table)(column).notNull();
/** An optional reference: the row stays when the other row goes. */
export const outlives =
  (table: string): Column =>
  (column) =>
    column.references(`${table}.id`).onDelete('set null');

/** Has SQLite keep the rows in primary-key order, which saves a lookup on each read and a page on each write. */
export const clustered =
  (db: Db) =>
  <Table extends string, Name extends string>(table: CreateTableBuilder<Table, Name>) =>
    db.engine === 'sqlite' ? table.modifyEnd(sql`without rowid`) : table;

export const addIndex = (db: Db, table: string, ...columns: string[]) =>
  db.schema
    .createIndex([table, ...columns].join('_'))
    .on(table)
    .columns(columns)
    .execute();
