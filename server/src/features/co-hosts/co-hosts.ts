import type { HostMember } from '@wedding/contract/schemas/co-hosts';
import type { Context } from '../../context';
import type { Db, Tx } from '../../db/database';
import { requirePhone, spacePhone } from '../../lib/phone';
import { found, Refusal } from '../../lib/refusal';
import { userIdFor } from '../auth/sessions';

export async function listHosts(db: Db, weddingId: string): Promise<HostMember[]> {
  const rows = await db
    .selectFrom('hostMembers')
    .innerJoin('users', 'users.id', 'hostMembers.userId')
    .select(['weddingId', 'userId', 'role', 'phone'])
    .where('weddingId', '=', weddingId)
    .orderBy('role', 'desc')
    .orderBy('hostMembers.createdAt')
    .execute();
  return rows.map((row) => ({ ...row, phoneDisplay: spacePhone(row.phone) }));
}

export const readHost = async (db: Db, weddingId: string, userId: string): Promise<HostMember> =>
  found((await listHosts(db, weddingId)).find((host) => host.userId === userId));

const tellHosts = ({ live }: Context, tx: Tx, weddingId: string) =>
  live.send(tx, weddingId, { hosts: true }, { type: 'wedding.changed', data: {} });

/** Gives the co-host's user id. */
export async function addCoHost(context: Context, tx: Tx, weddingId: string, typedPhone: string): Promise<string> {
  const createdAt = context.clock.now();
  const userId = await userIdFor(tx, requirePhone(typedPhone), createdAt);
  const added = await tx
    .insertInto('hostMembers')
    .values({ weddingId, userId, role: 'cohost', createdAt })
    .onConflict((taken) => taken.doNothing())
    .returning('userId')
    .executeTakeFirst();
  if (!added) throw new Refusal('already_a_host', { field: 'phone' });
  tellHosts(context, tx, weddingId);
  return userId;
}

export const removeCoHost = (context: Context, weddingId: string, userId: string): Promise<void> =>
  context.db.write(async (tx) => {
    if ((await readHost(tx, weddingId, userId)).role === 'owner') throw new Refusal('owner_stays');
    await tx.deleteFrom('hostMembers').where('weddingId', '=', weddingId).where('userId', '=', userId).execute();
    await tx.deleteFrom('deviceTokens').where('weddingId', '=', weddingId).where('ownerId', '=', userId).execute();
    context.live.end(tx, { ownerIds: [userId] }, weddingId);
    tellHosts(context, tx, weddingId);
  });
