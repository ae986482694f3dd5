import type { DeviceToken, NewDevice } from '@wedding/contract/schemas/devices';
import type { Context } from '../../context';
import { ownerIdOf, type MemberCaller } from '../../http/gate';

/** A session has one token in a wedding, and a token belongs to whoever registered it last. */
export async function registerDevice(
  { db, push }: Context,
  caller: MemberCaller,
  { token, platform }: NewDevice,
): Promise<DeviceToken> {
  const { sessionId } = caller;
  const weddingId = caller.wedding.id;
  const pushChannelId = await push.register(token);
  const holder = { ownerId: ownerIdOf(caller), sessionId, platform };
  await db.write(async (tx) => {
    await tx.deleteFrom('deviceTokens').where('sessionId', '=', sessionId).where('weddingId', '=', weddingId).execute();
    await tx
      .insertInto('deviceTokens')
      .values({ weddingId, pushChannelId, ...holder })
      .onConflict((taken) => taken.columns(['weddingId', 'pushChannelId']).doUpdateSet(holder))
      .execute();
  });
  return { ownerId: holder.ownerId, weddingId, pushChannelId, platform };
}
