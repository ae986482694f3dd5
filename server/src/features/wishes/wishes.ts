import { randomUUID } from 'node:crypto';
import type { Wish } from '@wedding/contract/schemas/wishes';
import type { InferResult } from 'kysely';
import type { Context } from '../../context';
import type { Db, Tx } from '../../db/database';
import type { MemberCaller } from '../../http/gate';
import { toVenueTime } from '../../lib/venue-time';
import { PHOTO } from '../media/photos';
import { signedUrl } from '../media/signed-files';
import type { Upload } from '../media/uploads';

export const WISH_FILES = '/files/wishes';

/** A guest sees their own wishes, and hosts all of them. */
export function wishesSeenBy(db: Db, caller: MemberCaller) {
  const all = db
    .selectFrom('wishes')
    .innerJoin('guests', 'guests.id', 'wishes.guestId')
    .selectAll('wishes')
    .select('guests.name as guestName')
    .where('wishes.weddingId', '=', caller.wedding.id)
    .where('guests.deletedAt', 'is', null);
  return caller.kind === 'host' ? all : all.where('wishes.guestId', '=', caller.guest.id);
}

export const findSeenWish = (db: Db, caller: MemberCaller, id: string) =>
  wishesSeenBy(db, caller).where('wishes.id', '=', id).executeTakeFirst();

export const toWish = (
  context: Context,
  caller: MemberCaller,
  wish: InferResult<ReturnType<typeof wishesSeenBy>>[number],
): Wish => ({
  ...wish,
  photoUrl: wish.photoKey && signedUrl(context, caller, WISH_FILES, wish.id),
  createdAt: toVenueTime(wish.createdAt, caller.wedding.timeZone),
});

export async function addWish(
  { clock, live }: Context,
  tx: Tx,
  wish: { weddingId: string; guestId: string; text: string },
  photo?: Upload,
): Promise<string> {
  const id = randomUUID();
  await tx
    .insertInto('wishes')
    .values({ ...wish, id, photoKey: photo?.keyOf(PHOTO) ?? null, createdAt: clock.now() })
    .execute();
  await photo?.claim(tx, { wishId: id }, wish.guestId);
  live.send(tx, wish.weddingId, { hosts: true, guests: [wish.guestId] }, { type: 'wish.new', data: { id } });
  return id;
}
