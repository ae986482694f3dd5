import { randomUUID } from 'node:crypto';
import { limits } from '@wedding/contract/limits';
import { inMegabytes } from '@wedding/contract/rules/media';
import type { Context } from '../../context';
import { lockRow, type Db, type Tx } from '../../db/database';
import { HOUR } from '../../lib/clock';
import { Refusal } from '../../lib/refusal';

/** Longer than any request may take. */
const HOLD = HOUR;

export interface Upload {
  /** Where to write the files. */
  folder: string;
  keyOf(name: string): string;
  /** Keeps these files and no others. Call it before the write that claims them. */
  finish(names: string[]): Promise<void>;
  /** Ties the files to their row, which must exist. A guest's files count against their allowance. */
  claim(tx: Tx, owner: { mediaId: string } | { wishId: string }, guestId?: string): Promise<void>;
}

async function bytesSharedBy(db: Db, guestId: string): Promise<number> {
  const uploads = db.selectFrom('uploads').select(({ fn }) => fn.sum<number | null>('uploads.bytes').as('bytes'));
  const totals = await Promise.all([
    uploads.innerJoin('media', 'media.id', 'mediaId').where('uploaderGuestId', '=', guestId).execute(),
    uploads.innerJoin('wishes', 'wishes.id', 'wishId').where('guestId', '=', guestId).execute(),
  ]);
  return totals.flat().reduce((sum, { bytes }) => sum + (bytes ?? 0), 0);
}

async function checkAllowance(tx: Tx, guestId: string, bytes: number): Promise<void> {
  await lockRow(tx, 'guests', guestId);
  if ((await bytesSharedBy(tx, guestId)) + bytes > limits.mediaBytesPerGuest) {
    throw new Refusal('media_allowance_used', { limit: inMegabytes(limits.mediaBytesPerGuest) });
  }
}

const unowned = (db: Db) =>
  db.selectFrom('uploads').select(['id', 'weddingId']).where('mediaId', 'is', null).where('wishId', 'is', null);

async function discard({ db, mediaStore }: Context, uploads: { id: string; weddingId: string }[]): Promise<void> {
  for (const { id, weddingId } of uploads) {
    await mediaStore.remove(weddingId, id);
    await db.write((tx) => tx.deleteFrom('uploads').where('id', '=', id).execute());
  }
}

/** Removes the files of deleted items and wishes, and those of uploads that a crash cut short. */
export async function sweepFiles(context: Context): Promise<void> {
  await discard(context, await unowned(context.db.read).where('heldUntil', '<=', context.clock.now()).execute());
}

/** Lends `work` a folder in the store. Whatever it has not claimed by its end is removed. */
export async function withUpload<Result>(
  context: Context,
  weddingId: string,
  work: (upload: Upload) => Promise<Result>,
): Promise<Result> {
  const { db, clock, mediaStore, logError } = context;
  const id = randomUUID();
  const heldUntil = clock.now() + HOLD;
  let bytes = 0;
  await db.write((tx) => tx.insertInto('uploads').values({ id, weddingId, heldUntil }).execute());
  try {
    return await work({
      folder: await mediaStore.begin(weddingId, id),
      keyOf: (name) => `${id}/${name}`,
      async finish(names) {
        bytes = await mediaStore.finish(weddingId, id, names);
      },
      async claim(tx, owner, guestId) {
        if (guestId) await checkAllowance(tx, guestId, bytes);
        await tx
          .updateTable('uploads')
          .set({ ...owner, bytes, heldUntil: 0 })
          .where('id', '=', id)
          .returning('id')
          .executeTakeFirstOrThrow();
      },
    });
  } finally {
    // If this fails too, the sweep removes the folder once the hold ends.
    await unowned(db.read)
      .where('id', '=', id)
      .execute()
      .then((leftOver) => discard(context, leftOver))
      .catch((error) => logError(error, 'discarding an upload'));
  }
}
