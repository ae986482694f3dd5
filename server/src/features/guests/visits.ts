import type { Context } from '../../context';
import type { GuestRow } from '../../db/tables/core';
import { MINUTE } from '../../lib/clock';

/** Keeps a guest who reopens the app from costing a write each time. */
const ONE_VISIT = 15 * MINUTE;

/** Moves `lastSeenAt` on. A full disk must not keep a guest from their invite, so a failure is only logged. */
export async function noteVisit({ db, clock, logError }: Context, { id, inviteCode, lastSeenAt }: GuestRow) {
  const now = clock.now();
  // Null, or another code by the time of the write: the hosts have just regenerated it.
  if (lastSeenAt === null || now - lastSeenAt < ONE_VISIT) return;
  await db
    .write((tx) =>
      tx
        .updateTable('guests')
        .set({ lastSeenAt: now })
        .where('id', '=', id)
        .where('inviteCode', '=', inviteCode)
        .execute(),
    )
    .catch((error) => logError(error, 'noting a visit'));
}
