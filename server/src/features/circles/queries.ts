import type { CircleMember, GuestCircle, HostCircle } from '@wedding/contract/schemas/circles';
import type { InferResult } from 'kysely';
import type { Db } from '../../db/database';
import type { WeddingRow } from '../../db/tables/core';
import type { GuestCaller, MemberCaller } from '../../http/gate';
import { DAY } from '../../lib/clock';
import { found, Refusal } from '../../lib/refusal';
import { toVenueTime, toVenueTimeOrNull } from '../../lib/venue-time';
import { activeGuests } from '../guests/queries';

const WAIT_AFTER_DENIAL = DAY;

const circlesOf = (db: Db, weddingId: string) =>
  db
    .selectFrom('circles')
    .selectAll('circles')
    .where('circles.weddingId', '=', weddingId)
    .orderBy('circles.createdAt')
    .orderBy('circles.id');

export const readCircle = async (db: Db, weddingId: string, id: string) =>
  found(await circlesOf(db, weddingId).where('id', '=', id).executeTakeFirst());

export const circlesJoinedBy = (db: Db, guestId: string) =>
  db
    .selectFrom('circleMembers')
    .select('circleMembers.circleId')
    .where('guestId', '=', guestId)
    .where('circleMembers.status', '=', 'member');

export async function memberIdsOf(db: Db, circleId: string): Promise<string[]> {
  const members = db.selectFrom('circleMembers').select('guestId').where('circleId', '=', circleId);
  return (await members.where('status', '=', 'member').execute()).map(({ guestId }) => guestId);
}

/** Every circle of the wedding with where the guest stands in it, including those that they may not know of. */
export const standingsOf = (db: Db, { wedding, guest }: GuestCaller) =>
  circlesOf(db, wedding.id)
    .leftJoin('circleMembers', (join) => join.onRef('circleId', '=', 'circles.id').on('guestId', '=', guest.id))
    .select(['status', 'needsApproval', 'updatedAt']);
export type Standing = InferResult<ReturnType<typeof standingsOf>>[number];

export const circlesListedTo = (db: Db, caller: GuestCaller) =>
  standingsOf(db, caller).where((row) => row('requestable', '=', 1).or('status', 'in', ['member', 'requested']));

export const readListedCircle = async (db: Db, caller: GuestCaller, id: string): Promise<Standing> =>
  found(await circlesListedTo(db, caller).where('circles.id', '=', id).executeTakeFirst());

/** A circle that isn't listed to the guest looks like a missing one. */
export async function checkMayEnter(db: Db, caller: MemberCaller, circleId: string): Promise<void> {
  if (caller.kind === 'host') await readCircle(db, caller.wedding.id, circleId);
  else if ((await readListedCircle(db, caller, circleId)).status !== 'member') throw new Refusal('not_a_member');
}

export const mayRequestAt = ({ status, updatedAt }: Standing): number | null =>
  status === 'denied' && updatedAt !== null ? updatedAt + WAIT_AFTER_DENIAL : null;

export function toGuestCircle(standing: Standing, { timeZone }: WeddingRow): GuestCircle {
  const { id, weddingId, name, requestable, status } = standing;
  const after = toVenueTimeOrNull(mayRequestAt(standing), timeZone);
  return { id, weddingId, name, requestable: requestable === 1, status, mayRequestAt: after };
}

const membersAndRequests = (db: Db, weddingId: string) =>
  activeGuests(db, weddingId)
    .innerJoin('circleMembers', 'circleMembers.guestId', 'guests.id')
    .where('status', 'in', ['member', 'requested']);

export async function hostCircles(db: Db, weddingId: string, onlyId?: string): Promise<HostCircle[]> {
  const circles = onlyId ? [await readCircle(db, weddingId, onlyId)] : await circlesOf(db, weddingId).execute();
  const members = membersAndRequests(db, weddingId);
  const totals = await (onlyId ? members.where('circleId', '=', onlyId) : members)
    .select(({ fn }) => ['circleId', 'status', fn.countAll<number>().as('count')])
    .groupBy(['circleId', 'status'])
    .execute();
  return circles.map(({ id, name, code, requestable }) => {
    const count = (wanted: string) => totals.find((row) => row.circleId === id && row.status === wanted)?.count ?? 0;
    const counts = { memberCount: count('member'), requestCount: count('requested') };
    return { id, weddingId, name, code, requestable: requestable === 1, ...counts };
  });
}

export const hostCircleById = async (db: Db, weddingId: string, id: string): Promise<HostCircle> =>
  found((await hostCircles(db, weddingId, id))[0]);

export async function membersOf(db: Db, wedding: WeddingRow, circleId: string): Promise<CircleMember[]> {
  await readCircle(db, wedding.id, circleId);
  const rows = await membersAndRequests(db, wedding.id)
    .select(['circleId', 'guestId', 'name', 'status', 'updatedAt'])
    .where('circleId', '=', circleId)
    .orderBy('guests.position')
    .execute();
  return rows.map((row) => ({ ...row, updatedAt: toVenueTime(row.updatedAt, wedding.timeZone) }));
}
