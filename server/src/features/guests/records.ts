import type { InferResult } from 'kysely';
import type { Db } from '../../db/database';
import { packColumns, packRows } from '../../db/packed';
import type { GuestRow } from '../../db/tables/core';
import { packedExceptions } from '../events/invitations';
import { answersOfEachGuest } from '../rsvps/queries';
import { listedGuests } from './queries';

const shownColumns = [
  'id',
  'weddingId',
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

/** All that hosts see of each guest, in one row a guest. An answer's `phone` is that of the host who recorded it. */
export const guestRecords = (db: Db, weddingId: string) =>
  listedGuests(db, weddingId).select((query) => [
    'id',
    'position',
    packColumns<Pick<GuestRow, (typeof shownColumns)[number]>>(db, shownColumns).as('details'),
    packedExceptions(db),
    packRows(db, answersOfEachGuest.leftJoin('users', 'users.id', 'recordedBy').select('users.phone')).as('answers'),
    packRows(
      db,
      query.selectFrom('checkIns').select(['eventId', 'checkedInAt']).whereRef('guestId', '=', 'guests.id'),
    ).as('checkIns'),
  ]);

export type GuestRecord = InferResult<ReturnType<typeof guestRecords>>[number];
