import type { Kysely } from 'kysely';
import type { CoreTables } from './tables/core';
import type { MomentsTables } from './tables/moments';
import type { WeddingDayTables } from './tables/wedding-day';

export type Tables = CoreTables & WeddingDayTables & MomentsTables;

/** Where a query runs: `database.read`, or the `tx` of a write. */
export type Db = Kysely<Tables> & { engine: 'sqlite' | 'postgres' };

export type Tx = Db & {
  /** Runs once this write is durable, and never if it is rolled back. */
  afterCommit(effect: () => void): void;
};

export interface Database {
  /** For selects. Sees committed rows only. */
  read: Db;
  /**
   * All or nothing, and durable when it resolves. Inside, use `tx` for every query, start no other write,
   * and wait for no network or file: on SQLite all other writes wait meanwhile.
   */
  write<Result>(work: (tx: Tx) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

/**
 * Makes other writes that lock the same row wait until this one ends. Call it before a count or check that the
 * write relies on, and lock a wedding before its guests. SQLite runs one write at a time anyway.
 */
export async function lockRow(tx: Tx, table: 'weddings' | 'guests' | 'events' | 'users', id: string): Promise<void> {
  if (tx.engine === 'postgres') await tx.selectFrom(table).select('id').where('id', '=', id).forNoKeyUpdate().execute();
}
