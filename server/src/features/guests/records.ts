import type { InferResult } from 'kysely';
import type { Context } from '../../context';
import type { Db } from '../../db/database';
import { packGuest } from '../../db/packed';
import { answerColumns } from '../rsvps/queries';
import type { WeddingSnapshot } from '../weddings/snapshot';
import { packedCheckIns, packedPlans } from './plans';
import { listedGuests } from './queries';

const shownColumns = [
  'name',
  'phone',
  'side',
  'partySizeMax',
  'language',
  'note',
  'inviteCode',
  'codeStatus',
  'codeRenewed',
  'qrToken',
  'invitedAt',
  'remindedAt',
  'lastSeenAt',
] as const;

/** All that hosts see of each guest, in one row a guest. */
export const guestRecords = (db: Db, weddingId: string) =>
  listedGuests(db, weddingId)
    .select(['id', 'position', packGuest(db, shownColumns).as('details')])
    .select(packedPlans(db, answerColumns))
    .select(packedCheckIns(db));

export type GuestRecord = InferResult<ReturnType<typeof guestRecords>>[number];

/** All that a listed guest depends on besides their record. */
export async function readListSetting({ db, publicUrl }: Context, { wedding, events }: WeddingSnapshot) {
  const hosts = await db.read
    .selectFrom('hostMembers')
    .innerJoin('users', 'users.id', 'hostMembers.userId')
    .select(['users.id', 'phone'])
    .where('weddingId', '=', wedding.id)
    .execute();
  return {
    weddingId: wedding.id,
    inviteBase: `${publicUrl}/i/${wedding.slug}`,
    timeZone: wedding.timeZone,
    mealChoices: wedding.mealChoices,
    events: events.map(({ id, audience }) => ({ id, audience })),
    hostPhones: Object.fromEntries(hosts.map(({ id, phone }) => [id, phone])),
  };
}

export type ListSetting = Awaited<ReturnType<typeof readListSetting>>;
