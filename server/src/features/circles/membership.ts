import { tidyCode } from '@wedding/contract/rules/invite-code';
import type { CircleStatus } from '@wedding/contract/rules/media';
import type { Context } from '../../context';
import { flag } from '../../db/columns';
import { lockRow, type Tx } from '../../db/database';
import type { GuestCaller } from '../../http/gate';
import { HOUR, MINUTE } from '../../lib/clock';
import { found, Refusal } from '../../lib/refusal';
import { countedTry, throttle } from '../auth/throttle';
import { mayRequestAt, readCircle, readListedCircle, standingsOf, type Standing } from './queries';

interface Place {
  weddingId: string;
  circleId: string;
  guestId: string;
}

export const wrongCircleCodes = (guestId: string) => ({
  subject: `circle-code:${guestId}`,
  max: 5,
  windowMs: 10 * MINUTE,
});

export async function setStanding({ clock, live }: Context, tx: Tx, place: Place, status: CircleStatus) {
  const { weddingId, circleId, guestId } = place;
  const decidesApproval = status === 'member' || status === 'removed';
  const change = {
    status,
    updatedAt: clock.now(),
    ...(decidesApproval && { needsApproval: flag(status === 'removed') }),
  };
  await tx
    .insertInto('circleMembers')
    .values({ circleId, guestId, ...change })
    .onConflict((taken) => taken.columns(['circleId', 'guestId']).doUpdateSet(change))
    .execute();
  live.send(tx, weddingId, { hosts: true, guests: [guestId] }, { type: 'circle.status', data: { circleId, status } });
}

async function enter(context: Context, tx: Tx, caller: GuestCaller, circle: Standing, status: 'member' | 'requested') {
  if (circle.status === 'member' || circle.status === status) return circle;
  const msLeft = (mayRequestAt(circle) ?? 0) - context.clock.now();
  if (status === 'requested' && msLeft > 0) {
    throw new Refusal('circle_request_wait', { hoursLeft: Math.ceil(msLeft / HOUR) });
  }
  const place = { weddingId: circle.weddingId, circleId: circle.id, guestId: caller.guest.id };
  await setStanding(context, tx, place, status);
  return { ...circle, status };
}

export const requestAccess = (context: Context, caller: GuestCaller, circleId: string): Promise<Standing> =>
  context.db.write(async (tx) => {
    await lockRow(tx, 'guests', caller.guest.id);
    return enter(context, tx, caller, await readListedCircle(tx, caller, circleId), 'requested');
  });

/** Makes the guest a member. For one who was removed, the code only makes a request. */
export async function joinByCode(context: Context, caller: GuestCaller, typed: string): Promise<Standing> {
  return countedTry(context.db, async (tx) => {
    await lockRow(tx, 'guests', caller.guest.id);
    const wrongCodes = await throttle(tx, [wrongCircleCodes(caller.guest.id)], context.clock.now());
    const locked = wrongCodes.refusal();
    if (locked) return locked;

    const circle = await standingsOf(tx, caller).where('code', '=', tidyCode(typed)).executeTakeFirst();
    if (circle) return enter(context, tx, caller, circle, circle.needsApproval ? 'requested' : 'member');
    await wrongCodes.count();
    return wrongCodes.refusal() ?? new Refusal('circle_code_unknown', { field: 'code' });
  });
}

/** A host's decision on someone who has asked or joined. */
export const decideMembership = (context: Context, place: Place, decision: 'member' | 'denied' | 'removed') =>
  context.db.write(async (tx) => {
    const { weddingId, circleId, guestId } = place;
    await readCircle(tx, weddingId, circleId);
    await lockRow(tx, 'guests', guestId);
    const standing = tx.selectFrom('circleMembers').select('status').where('circleId', '=', circleId);
    const { status } = found(await standing.where('guestId', '=', guestId).executeTakeFirst());
    // Turning away someone who has meanwhile joined is a removal, or the code would let them straight back.
    await setStanding(context, tx, place, status === 'member' && decision === 'denied' ? 'removed' : decision);
  });
