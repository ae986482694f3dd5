import type { Db } from '../../db/database';
import { guestIsInvited } from '../events/invitations';
import { activeGuests } from '../guests/queries';

export const guestSummaries = (db: Db, weddingId: string) =>
  activeGuests(db, weddingId)
    .select(['side', 'partySizeMax', 'codeRenewed', 'lastSeenAt', 'invitedAt'])
    .select((query) =>
      query
        .selectFrom('rsvps')
        .innerJoin('events', 'events.id', 'rsvps.eventId')
        .select(query.lit(1).as('one'))
        .whereRef('rsvps.guestId', '=', 'guests.id')
        .where(guestIsInvited)
        .limit(1)
        .as('answered'),
    )
    .execute();

export const exceptionTotals = (db: Db, weddingId: string) =>
  activeGuests(db, weddingId)
    .innerJoin('invitationExceptions', 'invitationExceptions.guestId', 'guests.id')
    .select(({ fn }) => ['eventId', 'side', 'invited', fn.countAll<number>().as('invites')])
    .groupBy(['eventId', 'side', 'invited'])
    .execute();

/** Grouped by `sortOrder`, which is unique in a wedding and sorts faster than an id. */
export const answerTotals = (db: Db, weddingId: string) =>
  activeGuests(db, weddingId)
    .innerJoin('rsvps', 'rsvps.guestId', 'guests.id')
    .innerJoin('events', 'events.id', 'rsvps.eventId')
    .select(['events.sortOrder', 'side', 'status', 'meals'])
    .select(({ fn }) => [fn.countAll<number>().as('invites'), fn.sum<number>('headcount').as('people')])
    .where(guestIsInvited)
    .groupBy(['events.sortOrder', 'side', 'status', 'meals'])
    .execute();

export const checkInTotals = (db: Db, weddingId: string) =>
  activeGuests(db, weddingId)
    .innerJoin('checkIns', 'checkIns.guestId', 'guests.id')
    .select(({ fn }) => ['eventId', 'side', fn.countAll<number>().as('invites')])
    .groupBy(['eventId', 'side'])
    .execute();

/** What waits for a host's decision. */
export async function waitingCounts(db: Db, weddingId: string) {
  const count = db.fn.countAll<number>().as('count');
  const [photos, circleRequests, songs] = await Promise.all(
    [
      db
        .selectFrom('media')
        .leftJoin('guests', 'guests.id', 'media.uploaderGuestId')
        .select(count)
        .where('media.weddingId', '=', weddingId)
        .where('media.status', '=', 'pending')
        .where('guests.deletedAt', 'is', null),
      activeGuests(db, weddingId)
        .innerJoin('circleMembers', 'circleMembers.guestId', 'guests.id')
        .select(count)
        .where('circleMembers.status', '=', 'requested'),
      activeGuests(db, weddingId)
        .innerJoin('songRequests', 'songRequests.guestId', 'guests.id')
        .select(count)
        .where('songRequests.status', '=', 'open'),
    ].map(async (query) => (await query.executeTakeFirstOrThrow()).count),
  );
  return { pendingPhotos: photos ?? 0, pendingCircleRequests: circleRequests ?? 0, openSongRequests: songs ?? 0 };
}
