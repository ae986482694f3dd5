import { setImmediate as nextTurn } from 'node:timers/promises';
import { limits } from '@wedding/contract/limits';
import type { Db, Tx } from '../../db/database';
import { chunksOf, groupBy } from '../../lib/lists';
import { eventsOpenTo } from '../events/invitations';
import { listedGuests } from '../guests/queries';
import type { ListEvent } from './event-titles';
import type { StoredGuest } from './matching';

/** Keeps an answer from arriving between the check of a party size and its change. */
export async function lockGuests(tx: Tx, weddingId: string): Promise<void> {
  if (tx.engine === 'postgres') await listedGuests(tx, weddingId).select('id').forNoKeyUpdate().execute();
}

/** Oldest first. */
export async function readStoredGuests(
  db: Db,
  weddingId: string,
  events: readonly ListEvent[],
): Promise<StoredGuest[]> {
  const guests = await listedGuests(db, weddingId)
    .select(['id', 'name', 'phone', 'side', 'partySizeMax', 'codeStatus'])
    .orderBy('position')
    .execute();

  const stored: StoredGuest[] = [];
  for (const chunk of chunksOf(guests, limits.pageSize)) {
    const ids = chunk.map(({ id }) => id);
    const exceptions = groupBy(
      await db.selectFrom('invitationExceptions').selectAll().where('guestId', 'in', ids).execute(),
      ({ guestId }) => guestId,
    );
    const answers = groupBy(
      await db.selectFrom('rsvps').select(['guestId', 'eventId', 'headcount']).where('guestId', 'in', ids).execute(),
      ({ guestId }) => guestId,
    );
    for (const { codeStatus, ...guest } of chunk) {
      stored.push({
        ...guest,
        revoked: codeStatus === 'revoked',
        eventIds: eventsOpenTo(events, exceptions.get(guest.id)).map(({ id }) => id),
        answers: new Map(answers.get(guest.id)?.map(({ eventId, headcount }) => [eventId, headcount])),
      });
    }
    await nextTurn();
  }
  return stored;
}
