import type { FastifyRequest } from 'fastify';
import type { Context } from '../context';
import type { Tx } from '../db/database';
import { digest } from '../lib/random';
import { ownerIdOf, textIn } from './gate';

/**
 * A write that creates something and gives its id. A request that repeats an earlier one's `Idempotency-Key`
 * gets that id, and `create` doesn't run. Only the id is kept, so read the reply's row afterwards.
 */
export function createOnce(
  { db, clock }: Context,
  { headers, caller, url }: FastifyRequest,
  create: (tx: Tx) => Promise<string>,
): Promise<string> {
  const given = textIn(headers, 'idempotency-key');
  if (!given || !caller) return db.write(create);
  const key = digest([ownerIdOf(caller), 'wedding' in caller ? caller.wedding.id : '', url, given].join(' '));

  return db.write(async (tx) => {
    // The upsert waits for a twin request that is still writing, and then returns its result.
    const earlier = await tx
      .insertInto('idempotencyKeys')
      .values({ key, resultId: '', createdAt: clock.now() })
      .onConflict((taken) => taken.column('key').doUpdateSet({ key }))
      .returning('resultId')
      .executeTakeFirstOrThrow();
    if (earlier.resultId) return earlier.resultId;
    const resultId = await create(tx);
    await tx.updateTable('idempotencyKeys').set({ resultId }).where('key', '=', key).execute();
    return resultId;
  });
}
