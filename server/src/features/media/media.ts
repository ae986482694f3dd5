import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import type { MediaKind } from '@wedding/contract/rules/media';
import type { MediaChange, NewMedia } from '@wedding/contract/schemas/media';
import type { Context } from '../../context';
import type { Tx } from '../../db/database';
import type { WeddingRow } from '../../db/tables/core';
import type { MemberCaller } from '../../http/gate';
import { found, Refusal } from '../../lib/refusal';
import { memberIdsOf } from '../circles/queries';
import { findSeenMedia, mayDelete, readMedia, type MediaRow } from './feed';
import { PHOTO, THUMBNAIL, writePhoto, writeThumbnail } from './photos';
import { sweepFiles, type Upload } from './uploads';
import { writeVideo } from './videos';

type Placed = Pick<MediaRow, 'id' | 'weddingId' | 'circleId' | 'uploaderGuestId'>;

async function viewersOf(tx: Tx, { circleId, uploaderGuestId }: Placed, isPublished: boolean) {
  if (!circleId && isPublished) return 'all' as const;
  const allowed = circleId ? await memberIdsOf(tx, circleId) : [uploaderGuestId ?? []].flat();
  return isPublished ? allowed : allowed.filter((guestId) => guestId === uploaderGuestId);
}

/** Tells those who could see the item before the change or can after it, and nobody else. */
async function reportStatus({ live }: Context, tx: Tx, item: Placed, before: string, status: string): Promise<void> {
  const guests = await viewersOf(tx, item, before === 'visible' || status === 'visible');
  live.send(tx, item.weddingId, { hosts: true, guests }, { type: 'media.status', data: { id: item.id, status } });
}

/** For when all of someone's items go. One message for each wall and status is enough to have the feeds read again. */
export async function reportWithdrawal(context: Context, tx: Tx, uploaderId: string): Promise<void> {
  const columns = ['weddingId', 'circleId', 'uploaderGuestId', 'status'] as const;
  const samples = await tx
    .selectFrom('media')
    .select(({ fn }) => [...columns, fn.min<string>('id').as('id')])
    .where((row) => row('uploaderGuestId', '=', uploaderId).or('uploaderHostId', '=', uploaderId))
    .groupBy(columns)
    .execute();
  for (const item of samples) await reportStatus(context, tx, item, item.status, 'deleted');
}

/** Turns what was sent into the files that are kept, and gives the main one's name. */
export async function prepareFiles(upload: Upload, kind: MediaKind, file: string, poster?: string): Promise<string> {
  const { folder } = upload;
  const name = kind === 'video' ? await writeVideo(file, folder) : await writePhoto(file, folder).then(() => PHOTO);
  await writeThumbnail(kind === 'video' ? poster : join(folder, PHOTO), folder);
  await upload.finish([name, THUMBNAIL]);
  return name;
}

type Uploader = { wedding: WeddingRow } & (
  { kind: 'host'; userId: string } | { kind: 'guest'; guest: { id: string; side: MediaRow['side'] } }
);

export async function addMedia(
  context: Context,
  tx: Tx,
  uploader: Uploader,
  { upload, fileName, kind, caption = '', circleId }: NewMedia & { upload: Upload; fileName: string },
): Promise<string> {
  const guest = uploader.kind === 'guest' ? uploader.guest : undefined;
  const item = {
    id: randomUUID(),
    weddingId: uploader.wedding.id,
    circleId: circleId || null,
    uploaderGuestId: guest?.id ?? null,
    uploaderHostId: uploader.kind === 'host' ? uploader.userId : null,
    side: guest?.side ?? 'host',
    kind,
    storageKey: upload.keyOf(fileName),
    thumbKey: upload.keyOf(THUMBNAIL),
    caption,
    status: guest && uploader.wedding.moderationOn ? 'pending' : 'visible',
    createdAt: context.clock.now(),
  } as const;
  await tx.insertInto('media').values(item).execute();
  await upload.claim(tx, { mediaId: item.id }, guest?.id);
  await reportStatus(context, tx, item, 'new', item.status);
  return item.id;
}

export const moderateMedia = (context: Context, weddingId: string, id: string, { status }: MediaChange) =>
  context.db.write(async (tx) => {
    const item = await readMedia(tx, weddingId, id);
    await tx.updateTable('media').set({ status }).where('id', '=', id).execute();
    await reportStatus(context, tx, item, item.status, status);
    return { ...item, status };
  });

export async function deleteMedia(context: Context, caller: MemberCaller, id: string): Promise<void> {
  await context.db.write(async (tx) => {
    const item = await readMedia(tx, caller.wedding.id, id);
    if (!mayDelete(caller, item)) {
      found(await findSeenMedia(tx, caller, id));
      throw new Refusal('not_allowed');
    }
    await tx.deleteFrom('media').where('id', '=', id).execute();
    await reportStatus(context, tx, item, item.status, 'deleted');
  });
  await sweepFiles(context);
}
