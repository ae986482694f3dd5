import { randomUUID } from 'node:crypto';
import {
  performancesPerLineup,
  type LineupItem,
  type LineupItemChange,
  type NewLineupItem,
} from '@wedding/contract/schemas/lineup';
import type { Context } from '../../context';
import { lockRow, type Db, type Tx } from '../../db/database';
import type { EventRow } from '../../db/tables/core';
import { found, Refusal } from '../../lib/refusal';
import { invitedGuestIds } from '../events/invitations';

export const readLineup = (db: Db, eventId: string): Promise<LineupItem[]> =>
  db.selectFrom('lineupItems').selectAll().where('eventId', '=', eventId).orderBy('position').execute();

export const readPerformance = async (db: Db, weddingId: string, id: string): Promise<LineupItem> =>
  found(
    await db
      .selectFrom('lineupItems')
      .innerJoin('events', 'events.id', 'lineupItems.eventId')
      .selectAll('lineupItems')
      .where('lineupItems.id', '=', id)
      .where('events.weddingId', '=', weddingId)
      .executeTakeFirst(),
  );

/** Every write to a lineup starts here. It locks the event, and has the hosts and its guests told on commit. */
async function reviseLineup({ live }: Context, tx: Tx, weddingId: string, eventId: string): Promise<void> {
  await lockRow(tx, 'events', eventId);
  const guests = await invitedGuestIds(tx, eventId);
  live.send(tx, weddingId, { hosts: true, guests }, { type: 'lineup.changed', data: { eventId } });
}

export async function addPerformance(context: Context, tx: Tx, event: EventRow, item: NewLineupItem): Promise<string> {
  if (event.type !== 'sangeet') throw new Refusal('not_a_sangeet');
  await reviseLineup(context, tx, event.weddingId, event.id);
  const lineup = await readLineup(tx, event.id);
  if (lineup.length >= performancesPerLineup) throw new Refusal('lineup_full', { limit: performancesPerLineup });
  const id = randomUUID();
  const position = (lineup.at(-1)?.position ?? -1) + 1;
  await tx
    .insertInto('lineupItems')
    .values({ performers: '', song: '', ...item, id, eventId: event.id, position })
    .execute();
  return id;
}

export const changePerformance = (context: Context, weddingId: string, id: string, change: LineupItemChange) =>
  context.db.write(async (tx): Promise<LineupItem> => {
    const { eventId } = await readPerformance(tx, weddingId, id);
    await reviseLineup(context, tx, weddingId, eventId);
    if (Object.keys(change).length > 0) await tx.updateTable('lineupItems').set(change).where('id', '=', id).execute();
    return readPerformance(tx, weddingId, id);
  });

export const deletePerformance = (context: Context, weddingId: string, id: string): Promise<void> =>
  context.db.write(async (tx) => {
    const { eventId } = await readPerformance(tx, weddingId, id);
    await reviseLineup(context, tx, weddingId, eventId);
    await tx.deleteFrom('lineupItems').where('id', '=', id).execute();
  });

/** Refuses an order made before another host added or deleted a performance. */
export const reorderLineup = (context: Context, event: EventRow, ids: string[]): Promise<LineupItem[]> =>
  context.db.write(async (tx) => {
    await reviseLineup(context, tx, event.weddingId, event.id);
    const lineup = await readLineup(tx, event.id);
    if (ids.length !== lineup.length || !lineup.every(({ id }) => ids.includes(id))) {
      throw new Refusal('lineup_outdated');
    }
    for (const [position, id] of ids.entries()) {
      await tx.updateTable('lineupItems').set({ position }).where('id', '=', id).execute();
    }
    return readLineup(tx, event.id);
  });
