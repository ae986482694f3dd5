import type { InviteStatus } from '@wedding/contract/choices';
import type { Guest, OwnInvite } from '@wedding/contract/schemas/guests';
import type { GuestView } from '@wedding/contract/schemas/sessions';
import type { Context } from '../../context';
import { unpack } from '../../db/packed';
import type { GuestRow, WeddingRow } from '../../db/tables/core';
import { spacePhone } from '../../lib/phone';
import { toVenueTime, toVenueTimeOrNull } from '../../lib/venue-time';
import { eventsOpenTo } from '../events/invitations';
import { toRsvp } from '../rsvps/present';
import { toWedding } from '../weddings/present';
import type { WeddingSnapshot } from '../weddings/snapshot';
import type { GuestRecord } from './records';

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
export function toGuest({ publicUrl }: Context, { wedding, events }: WeddingSnapshot, record: GuestRecord): Guest {
  const { timeZone, slug } = wedding;
  const row = unpack(record.details);
  const eventIds = eventsOpenTo(events, unpack(record.exceptions)).map(({ id }) => id);
  const rsvps = unpack(record.answers)
    .filter(({ eventId }) => eventIds.includes(eventId))
    .map((answer) => Object.assign(toRsvp(row.id, answer, wedding), { recordedBy: answer.phone }));
  return Object.assign(toOwnInvite(row), {
    phone: row.phone,
    phoneDisplay: row.phone && spacePhone(row.phone),
    inviteCode: row.inviteCode,
    inviteUrl: `${publicUrl}/i/${slug}#${row.inviteCode}`,
    codeStatus: row.codeStatus,
    inviteStatus: inviteStatusOf(row, rsvps.length > 0),
    eventIds,
    invitedAt: toVenueTimeOrNull(row.invitedAt, timeZone),
    remindedAt: toVenueTimeOrNull(row.remindedAt, timeZone),
    lastSeenAt: toVenueTimeOrNull(row.lastSeenAt, timeZone),
    rsvps,
    checkIns: unpack(record.checkIns).map(({ eventId, checkedInAt }) => ({
      eventId,
      checkedInAt: toVenueTime(checkedInAt, timeZone),
    })),
  });
}
