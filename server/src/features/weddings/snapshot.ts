import { LRUCache } from 'lru-cache';
import type { Db, Tx } from '../../db/database';
import type { EventRow, WeddingRow } from '../../db/tables/core';
import { randomToken } from '../../lib/random';
import { found } from '../../lib/refusal';

export interface WeddingSnapshot {
  wedding: WeddingRow;
  events: readonly EventRow[];
}

export const readWedding = async (db: Db, id: string): Promise<WeddingRow> =>
  found(await db.selectFrom('weddings').selectAll().where('id', '=', id).executeTakeFirst());

export const readEvents = (db: Db, weddingId: string): Promise<EventRow[]> =>
  db
    .selectFrom('events')
    .selectAll()
    .where('weddingId', '=', weddingId)
    .orderBy('startsAt')
    .orderBy('sortOrder')
    .execute();

const snapshots = new LRUCache<string, WeddingSnapshot>({ max: 500 });

/**
 * The wedding and its events, from memory while `revision` is unchanged. The gate reads the revision from the
 * database on each request, so no process serves a copy that is older than an edit.
 */
export async function weddingSnapshot(db: Db, id: string, revision: string): Promise<WeddingSnapshot> {
  const kept = snapshots.get(id);
  if (kept?.wedding.revision === revision) return kept;
  // The wedding first: events that are newer than its revision are harmless, older ones would not be.
  const snapshot = { wedding: await readWedding(db, id), events: await readEvents(db, id) };
  snapshots.set(id, snapshot);
  return snapshot;
}

export const newRevision = (): string => randomToken(9);

/** Every write to a wedding or its events starts here. It locks the wedding and retires its snapshots. */
export const reviseWedding = async (tx: Tx, id: string): Promise<WeddingRow> =>
  found(
    await tx
      .updateTable('weddings')
      .set({ revision: newRevision() })
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirst(),
  );
