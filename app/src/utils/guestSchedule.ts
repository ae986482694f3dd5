import { minutesInDay, minutesInHour, millisecondsInMinute } from 'date-fns/constants';
import { isRsvpOpen } from '@wedding/contract/rules/rsvp';
import type { WeddingEvent } from '@wedding/contract/schemas/events';
import { venueDay } from '../i18n/dates';

export type Phase = 'upcoming' | 'happening' | 'ended';

export function phaseOf({ startsAt, endsAt }: WeddingEvent, now: number): Phase {
  if (isRsvpOpen(Date.parse(startsAt), now)) return 'upcoming';
  return now < Date.parse(endsAt) ? 'happening' : 'ended';
}

export const awaitsReply = (event: WeddingEvent, now: number): boolean =>
  !event.rsvp && phaseOf(event, now) === 'upcoming';

/** Of events that overlap, the one that began last is the one happening. */
export const nowAndNext = (events: WeddingEvent[], now: number) => ({
  happening: events.filter((event) => phaseOf(event, now) === 'happening').at(-1),
  next: events.find((event) => phaseOf(event, now) === 'upcoming'),
});

/** An event belongs to the venue's day on which it starts. */
export function groupByDay(events: WeddingEvent[]): [day: string, events: WeddingEvent[]][] {
  const days = [...new Set(events.map(({ startsAt }) => venueDay(startsAt)))];
  return days.map((day) => [day, events.filter(({ startsAt }) => venueDay(startsAt) === day)]);
}

/** Today, or else the next day with an event. Last night keeps its place for as long as its event runs. */
export function openingDay(events: WeddingEvent[], today: string, now: number): string | undefined {
  const first = events.find((event) => venueDay(event.startsAt) >= today || phaseOf(event, now) !== 'ended');
  return first && venueDay(first.startsAt);
}

/** Rounded up, so that it never reads zero before the start. */
export function timeUntil(time: string, now: number) {
  const minutes = Math.ceil((Date.parse(time) - now) / millisecondsInMinute);
  return {
    days: Math.floor(minutes / minutesInDay),
    hours: Math.floor((minutes % minutesInDay) / minutesInHour),
    minutes: minutes % minutesInHour,
  };
}
