import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Db, Tx } from '../../db/database';
import { chunksOf } from '../../lib/lists';
import { unpack } from '../../db/packed';
import { packedPlans, plansOf } from '../guests/plans';
import { listedGuests } from '../guests/queries';
import type { ListEvent } from './event-titles';
import type { StoredGuest, StoredPlans } from './matching';

/** Keeps an answer from arriving between the check of a party size and its change. */
export async function lockGuests(tx: Tx, weddingId: string): Promise<void> {
  if (tx.engine === 'postgres') await listedGuests(tx, weddingId).select('id').forNoKeyUpdate().execute();
}

/** Oldest first. */
export const readStoredGuests = (db: Db, weddingId: string): Promise<StoredGuest[]> =>
  listedGuests(db, weddingId)
    .select(['id', 'name', 'phone', 'side', 'partySizeMax', 'codeStatus'])
    .orderBy('position')
    .execute();

/** By guest id. */
export async function readStoredPlans(db: Db, events: readonly ListEvent[], guestIds: string[]) {
  const plans = new Map<string, StoredPlans>();
  for (const ids of chunksOf(guestIds)) {
    const rows = await db
      .selectFrom('guests')
      .select('id')
      .select(packedPlans(db, ['eventId', 'headcount']))
      .where('id', 'in', ids)
      .execute();
    for (const row of rows) {
      const eventIds = plansOf(events, row).map(({ event }) => event.id);
      plans.set(row.id, { eventIds, answers: new Map(unpack(row.answers)) });
    }
    await nextTurn();
  }
  return plans;
}
