import { isCheckInOpen } from '@wedding/contract/rules/event-windows';
import type { CheckIn, NewCheckIn } from '@wedding/contract/schemas/check-ins';
import type { Context } from '../../context';
import type { Db, Tx } from '../../db/database';
import type { GuestRow, WeddingRow } from '../../db/tables/core';
import type { HostCaller } from '../../http/gate';
import { found, Refusal } from '../../lib/refusal';
import { toVenueTime } from '../../lib/venue-time';
import { eventsOfGuest, visibleEvent } from '../events/invitations';
import { listedGuests, readGuest } from '../guests/queries';

async function guestAtDoor(db: Db, weddingId: string, { guestId, qrToken = '' }: NewCheckIn): Promise<GuestRow> {
  if (guestId) return readGuest(db, weddingId, guestId);
  const guest = await listedGuests(db, weddingId).selectAll().where('qrToken', '=', qrToken).executeTakeFirst();
  if (!guest) throw new Refusal('qr_unknown');
  return guest;
}

/** Gives the guest's id. */
export async function checkGuestIn({ clock, live }: Context, tx: Tx, host: HostCaller, scan: NewCheckIn) {
  const { wedding, userId } = host;
  const event = await visibleEvent(tx, host, scan.eventId);
  const now = clock.now();
  if (!isCheckInOpen(event, now)) throw new Refusal('check_in_closed');

  const { id: guestId, name: guestName, codeStatus } = await guestAtDoor(tx, wedding.id, scan);
  // Not `invite_revoked`, which would tell the app that the caller's own session has ended.
  if (codeStatus === 'revoked') throw new Refusal('guest_revoked', { guestName });
  if ((await eventsOfGuest(tx, [event], guestId)).length === 0) throw new Refusal('guest_not_invited', { guestName });

  // The primary key decides between two doors.
  const added = await tx
    .insertInto('checkIns')
    .values({ guestId, eventId: event.id, checkedInAt: now, byUserId: userId })
    .onConflict((taken) => taken.doNothing())
    .returning('guestId')
    .executeTakeFirst();
  if (!added) {
    const { checkedInAt } = await readCheckIn(tx, wedding, event.id, guestId);
    throw new Refusal('already_checked_in', { checkedInAt, guestName });
  }
  live.guestProgressed(tx, wedding.id, guestId);
  return guestId;
}

export async function readCheckIn(db: Db, wedding: WeddingRow, eventId: string, guestId: string): Promise<CheckIn> {
  const { status, headcount, checkedInAt, ...row } = found(
    await listedGuests(db, wedding.id)
      .innerJoin('checkIns', 'checkIns.guestId', 'guests.id')
      .leftJoin('rsvps', (join) => join.onRef('rsvps.guestId', '=', 'guests.id').on('rsvps.eventId', '=', eventId))
      .selectAll('checkIns')
      .select(['guests.name as guestName', 'rsvps.status', 'rsvps.headcount'])
      .where('guests.id', '=', guestId)
      .where('checkIns.eventId', '=', eventId)
      .executeTakeFirst(),
  );
  return {
    ...row,
    checkedInAt: toVenueTime(checkedInAt, wedding.timeZone),
    rsvp: status && { status, headcount: headcount ?? 0 },
  };
}
