import type { List } from '@wedding/contract/schemas/common';
import type { Media, MediaQuery } from '@wedding/contract/schemas/media';
import type { InferResult } from 'kysely';
import type { Context } from '../../context';
import type { Db } from '../../db/database';
import { pageByTime } from '../../db/paging';
import type { MemberCaller } from '../../http/gate';
import { found } from '../../lib/refusal';
import { toVenueTime } from '../../lib/venue-time';
import { checkMayEnter, circlesJoinedBy } from '../circles/queries';
import { signedUrl } from './signed-files';

export const FULL_FILES = '/files/media';
export const THUMBNAIL_FILES = '/files/thumbnails';

/** What a guest who asked for deletion shared is gone for everyone, even before it is erased. */
const weddingMedia = (db: Db, weddingId: string) =>
  db
    .selectFrom('media')
    .leftJoin('guests', 'guests.id', 'media.uploaderGuestId')
    .leftJoin('circles', 'circles.id', 'media.circleId')
    .selectAll('media')
    .select(['guests.name as uploaderName', 'circles.name as circleName'])
    .where('media.weddingId', '=', weddingId)
    .where('guests.deletedAt', 'is', null);
export type MediaRow = InferResult<ReturnType<typeof weddingMedia>>[number];

/** The one rule of who sees what. Lists and files both go through it. */
function mediaSeenBy(db: Db, caller: MemberCaller) {
  const all = weddingMedia(db, caller.wedding.id);
  if (caller.kind === 'host') return all;
  const guestId = caller.guest.id;
  return all
    .where((row) => row('media.circleId', 'is', null).or('media.circleId', 'in', circlesJoinedBy(db, guestId)))
    .where((row) =>
      row('media.status', '=', 'visible').or(row('media.status', '=', 'pending').and('uploaderGuestId', '=', guestId)),
    );
}

export const findSeenMedia = (db: Db, caller: MemberCaller, id: string) =>
  mediaSeenBy(db, caller).where('media.id', '=', id).executeTakeFirst();

/** Whoever may see it. */
export const readMedia = async (db: Db, weddingId: string, id: string): Promise<MediaRow> =>
  found(await weddingMedia(db, weddingId).where('media.id', '=', id).executeTakeFirst());

export const mayDelete = (caller: MemberCaller, row: MediaRow): boolean =>
  caller.kind === 'host' || row.uploaderGuestId === caller.guest.id;

export function toMedia(context: Context, caller: MemberCaller, row: MediaRow): Media {
  return {
    ...row,
    canDelete: mayDelete(caller, row),
    createdAt: toVenueTime(row.createdAt, caller.wedding.timeZone),
    url: signedUrl(context, caller, FULL_FILES, row.id),
    thumbUrl: signedUrl(context, caller, THUMBNAIL_FILES, row.id),
  };
}

export async function mediaPage(context: Context, caller: MemberCaller, query: MediaQuery): Promise<List<Media>> {
  const { side, circleId, status, cursor } = query;
  const db = context.db.read;
  let feed = mediaSeenBy(db, caller);
  if (circleId) {
    await checkMayEnter(db, caller, circleId);
    feed = feed.where('media.circleId', '=', circleId);
  } else if (!(status && caller.kind === 'host')) {
    feed = feed.where('media.circleId', 'is', null);
  }
  if (side && side !== 'all') feed = feed.where('media.side', 'in', [side, 'both']);
  if (status) feed = feed.where('media.status', '=', status);
  return pageByTime(feed, 'media', cursor, (row) => toMedia(context, caller, row));
}
