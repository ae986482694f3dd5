import { isRsvpOpen } from '@wedding/contract/rules/rsvp';
import type { WeddingEvent } from '@wedding/contract/schemas/events';
import type { Guest } from '@wedding/contract/schemas/guests';
import { rsvpFor, statusOf } from './filterGuests';

export type Purpose = 'invite' | 'remind';

/** One walk through the guests. Who is sent comes from the server, so a co-host's work counts too. */
export interface Round {
  skipped: string[];
  sent: string[];
  /** The newest reminder when the round began, by the server's clock. Any later one belongs to this round. */
  remindedUpTo: number;
  /** The guest who was brought back by Undo. */
  front?: string;
}

const remindedMs = ({ remindedAt }: Guest) => (remindedAt ? Date.parse(remindedAt) : 0);

export const newRound = (guests: readonly Guest[]): Round => ({
  skipped: [],
  sent: [],
  remindedUpTo: guests.reduce((newest, guest) => Math.max(newest, remindedMs(guest)), 0),
});

const awaitsAnswer = (guest: Guest, eventId: string) => guest.eventIds.includes(eventId) && !rsvpFor(guest, eventId);

/** The guest's events that they can still answer, and haven't. */
export const unansweredEvents = (guest: Guest, events: readonly WeddingEvent[], nowMs: number): WeddingEvent[] =>
  events.filter(({ id, startsAt }) => awaitsAnswer(guest, id) && isRsvpOpen(Date.parse(startsAt), nowMs));

export const dueInvitation = (guests: readonly Guest[]): Guest[] =>
  guests.filter((guest) => statusOf(guest) === 'not_sent');

/** Those who were never reminded come first, then those reminded longest ago. */
export function dueReminder(guests: readonly Guest[], events: readonly WeddingEvent[], round: Round, nowMs: number) {
  const sent = new Set(round.sent);
  const open = events.filter(({ startsAt }) => isRsvpOpen(Date.parse(startsAt), nowMs));
  return guests
    .filter((guest) => guest.codeStatus === 'active' && guest.inviteStatus !== 'not_sent')
    .filter((guest) => !sent.has(guest.id) && remindedMs(guest) <= round.remindedUpTo)
    .filter((guest) => guest.rsvps.length < guest.eventIds.length && open.some(({ id }) => awaitsAnswer(guest, id)))
    .sort((one, other) => remindedMs(one) - remindedMs(other));
}

export function placeInQueue(due: readonly Guest[], round: Round) {
  const skippedIds = new Set(round.skipped);
  const waiting = due.filter(({ id }) => !skippedIds.has(id));
  const skipped = due.length - waiting.length;
  const passed = round.sent.length + skipped;
  const guest = waiting.find(({ id }) => id === round.front) ?? waiting[0];
  return {
    guest,
    upcoming: waiting.find((other) => other !== guest),
    position: passed + 1,
    total: passed + waiting.length,
    skipped,
  };
}
