import type { InferResult } from 'kysely';
import type { Db } from '../../db/database';
import { packGuest } from '../../db/packed';
import { answerColumns } from '../rsvps/queries';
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

/** By user id. */
export type HostPhones = Record<string, string>;

export async function hostPhonesOf(db: Db, weddingId: string): Promise<HostPhones> {
  const hosts = await db
    .selectFrom('hostMembers')
    .innerJoin('users', 'users.id', 'hostMembers.userId')
    .select(['users.id', 'phone'])
    .where('weddingId', '=', weddingId)
    .execute();
  return Object.fromEntries(hosts.map(({ id, phone }) => [id, phone]));
}
