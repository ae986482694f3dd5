import type { RsvpStatus } from '@wedding/contract/choices';
import type { Guest } from '@wedding/contract/schemas/guests';
import type { GuestFilter } from '../store/guestFilter';
import { searchTest } from './guestSearch';

export const statusOf = (guest: Guest): NonNullable<GuestFilter['inviteStatus']> =>
  guest.codeStatus === 'revoked' ? 'revoked' : guest.inviteStatus;

export const rsvpFor = (guest: Guest, eventId: string) => guest.rsvps.find((rsvp) => rsvp.eventId === eventId);

export const checkInFor = (guest: Guest, eventId: string) =>
  guest.checkIns.find((checkIn) => checkIn.eventId === eventId);

export const answerFor = (guest: Guest, eventId: string): RsvpStatus | 'noReply' =>
  rsvpFor(guest, eventId)?.status ?? 'noReply';

/** Without an event, an answer to any of the guest's events counts. As in totals, a revoked guest has none. */
function hasAnswer(guest: Guest, { answer, eventId }: GuestFilter): boolean {
  if (guest.codeStatus === 'revoked') return false;
  return (eventId ? [eventId] : guest.eventIds).some((id) =>
    answer === 'checkedIn' ? checkInFor(guest, id) : answerFor(guest, id) === answer,
  );
}

export function filterGuests(guests: readonly Guest[], filter: GuestFilter): Guest[] {
  const { search, side, inviteStatus, eventId, answer } = filter;
  const isFound = search ? searchTest(search) : undefined;
  return guests.filter(
    (guest) =>
      (!side || guest.side === side) &&
      (!inviteStatus || statusOf(guest) === inviteStatus) &&
      (!eventId || guest.eventIds.includes(eventId)) &&
      (!answer || hasAnswer(guest, filter)) &&
      (!isFound || isFound(guest)),
  );
}
