import { randomUUID } from 'node:crypto';
import type { DeletionRequest, Departure } from '@wedding/contract/schemas/deletion';
import type { Context } from '../../context';
import type { Db, Tx } from '../../db/database';
import type { WeddingRow } from '../../db/tables/core';
import { ownerIdOf, type Callers, type GuestCaller } from '../../http/gate';
import { found, Refusal } from '../../lib/refusal';
import { toVenueTime } from '../../lib/venue-time';
import { cutOffGuest, updateGuest } from '../guests/guests';
import { reportWithdrawal } from '../media/media';
import { weddingsHostedBy } from '../weddings/weddings';

/** Every list leaves out what belongs to a guest with `deletedAt`, so this hides it all at once. */
async function withdrawGuest(context: Context, tx: Tx, { wedding, guest }: GuestCaller, now: number): Promise<void> {
  await updateGuest(tx, wedding.id, guest.id, { deletedAt: now });
  await tx
    .insertInto('departures')
    .values({ id: randomUUID(), weddingId: wedding.id, name: guest.name, leftAt: now })
    .execute();
  await cutOffGuest(context, tx, wedding.id, guest.id);
}

/** The account goes here and now, since its phone could otherwise sign in to it again. */
async function closeAccount({ live }: Context, tx: Tx, userId: string): Promise<void> {
  const weddings = await weddingsHostedBy(tx, userId);
  if (weddings.some(({ role }) => role === 'owner')) throw new Refusal('owns_weddings');
  const theirMedia = tx.selectFrom('media').select('id').where('uploaderHostId', '=', userId);
  await tx
    .deleteFrom('idempotencyKeys')
    .where((row) => row('resultId', '=', userId).or('resultId', 'in', theirMedia))
    .execute();
  await tx.deleteFrom('users').where('id', '=', userId).execute();
  live.end(tx, { ownerIds: [userId] });
  for (const { id } of weddings) live.send(tx, id, { hosts: true }, { type: 'wedding.changed', data: {} });
}

/** Ends access and hides the requester's content. The erasure job does the rest. */
export const requestDeletion = (context: Context, caller: Callers['signedIn']): Promise<DeletionRequest> =>
  context.db.write(async (tx) => {
    const now = context.clock.now();
    await reportWithdrawal(context, tx, ownerIdOf(caller));
    if (caller.kind === 'guest') await withdrawGuest(context, tx, caller, now);
    else await closeAccount(context, tx, caller.userId);
    const request = { id: randomUUID(), requesterId: ownerIdOf(caller), status: 'open' } as const;
    await tx
      .insertInto('deletionRequests')
      .values({ ...request, createdAt: now })
      .execute();
    return { ...request, createdAt: toVenueTime(now, caller.kind === 'guest' ? caller.wedding.timeZone : 'UTC') };
  });

export async function departuresFrom(db: Db, { id, timeZone }: WeddingRow): Promise<Departure[]> {
  const notices = db.selectFrom('departures').select(['id', 'name', 'leftAt']).where('weddingId', '=', id);
  const rows = await notices.orderBy('leftAt', 'desc').execute();
  return rows.map((row) => ({ ...row, leftAt: toVenueTime(row.leftAt, timeZone) }));
}

export const dismissDeparture = ({ db }: Context, weddingId: string, id: string) =>
  db.write(async (tx) => {
    const notice = tx.deleteFrom('departures').where('weddingId', '=', weddingId).where('id', '=', id);
    found(await notice.returning('id').executeTakeFirst());
  });
