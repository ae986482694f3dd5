import type { InviteStatus } from '@wedding/contract/choices';
import type { Guest, OwnInvite } from '@wedding/contract/schemas/guests';
import type { GuestView } from '@wedding/contract/schemas/sessions';
import type { Context } from '../../context';
import { unpack } from '../../db/packed';
import type { GuestRow, WeddingRow } from '../../db/tables/core';
import { spacePhone } from '../../lib/phone';
import { toVenueTime, toVenueTimeOrNull } from '../../lib/venue-time';
import { toTrackedRsvp } from '../rsvps/present';
import { toWedding } from '../weddings/present';
import { answerFrom, plansOf } from './plans';
import type { GuestRecord, ListSetting } from './records';

function toOwnInvite({ id, weddingId, name, side, partySizeMax, qrToken, language, note }: OwnInvite): OwnInvite {
  return { id, weddingId, name, side, partySizeMax, qrToken, language, note };
}

export const toGuestView = (context: Context, wedding: WeddingRow, guest: GuestRow): GuestView => ({
  wedding: toWedding(context, wedding),
  guest: toOwnInvite(guest),
  serverTime: toVenueTime(context.clock.now(), wedding.timeZone),
});

export function inviteStatusOf(
  guest: Pick<GuestRow, 'codeRenewed' | 'lastSeenAt' | 'invitedAt'>,
  hasAnswered: boolean,
): InviteStatus {
  if (hasAnswered && !guest.codeRenewed) return 'replied';
  if (guest.lastSeenAt !== null) return 'opened';
  return guest.invitedAt === null ? 'not_sent' : 'sent';
}

/** A guest as hosts see them. */
export function toGuest(setting: ListSetting, record: GuestRecord): Guest {
  const { weddingId, inviteBase, timeZone, events } = setting;
  const [name, phone, side, partySizeMax, language, note, inviteCode, codeStatus, codeRenewed, qrToken, ...times] =
    unpack(record.details);
  const [invitedAt, remindedAt, lastSeenAt] = times;
  const eventIds: string[] = [];
  const rsvps: Guest['rsvps'] = [];
  for (const { event, answer } of plansOf(events, record)) {
    eventIds.push(event.id);
    if (answer) rsvps.push(toTrackedRsvp(answerFrom(answer), setting));
  }
  return {
    id: record.id,
    weddingId,
    name,
    side,
    partySizeMax,
    qrToken,
    language,
    note,
    phone,
    phoneDisplay: phone && spacePhone(phone),
    inviteCode,
    inviteUrl: `${inviteBase}#${inviteCode}`,
    codeStatus,
    inviteStatus: inviteStatusOf({ codeRenewed, lastSeenAt, invitedAt }, rsvps.length > 0),
    eventIds,
    invitedAt: toVenueTimeOrNull(invitedAt, timeZone),
    remindedAt: toVenueTimeOrNull(remindedAt, timeZone),
    lastSeenAt: toVenueTimeOrNull(lastSeenAt, timeZone),
    rsvps,
    checkIns: unpack(record.checkIns).map(([eventId, at]) => ({ eventId, checkedInAt: toVenueTime(at, timeZone) })),
  };
}
