import type { Db } from '../../db/database';
import { packGuest } from '../../db/packed';
import { packedCheckIns, packedPlans } from '../guests/plans';
import { activeGuests } from '../guests/queries';

export const guestSummaries = (db: Db, weddingId: string) =>
  activeGuests(db, weddingId)
    .select(packGuest(db, ['side', 'partySizeMax', 'codeRenewed', 'lastSeenAt', 'invitedAt']).as('details'))
    .select(packedPlans(db, ['eventId', 'status', 'headcount', 'meals']))
    .select(packedCheckIns(db))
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
