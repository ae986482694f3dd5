import type { InviteStatus } from '@wedding/contract/choices';
import type { Guest, OwnInvite } from '@wedding/contract/schemas/guests';
import type { GuestView } from '@wedding/contract/schemas/sessions';
import type { Context } from '../../context';
import type { GuestRow, WeddingRow } from '../../db/tables/core';
import { groupBy } from '../../lib/lists';
import { spacePhone } from '../../lib/phone';
import { toVenueTime, toVenueTimeOrNull } from '../../lib/venue-time';
import { hostPhones } from '../auth/sessions';
import { eventsOpenTo } from '../events/invitations';
import { toRsvp } from '../rsvps/present';
import { answerColumns } from '../rsvps/queries';
import { toWedding } from '../weddings/present';
import type { WeddingSnapshot } from '../weddings/snapshot';

function toOwnInvite({ id, weddingId, name, side, partySizeMax, qrToken, language, note }: GuestRow): OwnInvite {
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

/** Guests as hosts see them. Give it at most `limits.pageSize` rows at a time. */
export async function toGuests(
  context: Context,
  { wedding, events }: WeddingSnapshot,
  rows: GuestRow[],
): Promise<Guest[]> {
  if (rows.length === 0) return [];
  const db = context.db.read;
  const ids = rows.map(({ id }) => id);
  const byGuest = <Row extends { guestId: string }>(all: Row[]) => groupBy(all, ({ guestId }) => guestId);

  const allAnswers = await db
    .selectFrom('rsvps')
    .select(['guestId', ...answerColumns])
    .where('guestId', 'in', ids)
    .execute();
  const answers = byGuest(allAnswers);
  const exceptions = byGuest(
    await db.selectFrom('invitationExceptions').selectAll().where('guestId', 'in', ids).execute(),
  );
  const checkIns = byGuest(
    await db.selectFrom('checkIns').select(['guestId', 'eventId', 'checkedInAt']).where('guestId', 'in', ids).execute(),
  );
  const recorders = await hostPhones(db, [...new Set(allAnswers.flatMap(({ recordedBy }) => recordedBy ?? []))]);
  const { timeZone, slug } = wedding;

  return rows.map((row) => {
    const eventIds = eventsOpenTo(events, exceptions.get(row.id)).map(({ id }) => id);
    const rsvps = (answers.get(row.id) ?? [])
      .filter(({ eventId }) => eventIds.includes(eventId))
      .map((answer) =>
        Object.assign(toRsvp(row.id, answer, wedding), { recordedBy: recorders.get(answer.recordedBy ?? '') ?? null }),
      );
    return Object.assign(toOwnInvite(row), {
      phone: row.phone,
      phoneDisplay: row.phone && spacePhone(row.phone),
      inviteCode: row.inviteCode,
      inviteUrl: `${context.publicUrl}/i/${slug}#${row.inviteCode}`,
      codeStatus: row.codeStatus,
      inviteStatus: inviteStatusOf(row, rsvps.length > 0),
      eventIds,
      invitedAt: toVenueTimeOrNull(row.invitedAt, timeZone),
      remindedAt: toVenueTimeOrNull(row.remindedAt, timeZone),
      lastSeenAt: toVenueTimeOrNull(row.lastSeenAt, timeZone),
      rsvps,
      checkIns: (checkIns.get(row.id) ?? []).map(({ eventId, checkedInAt }) => ({
        eventId,
        checkedInAt: toVenueTime(checkedInAt, timeZone),
      })),
    });
  });
}
