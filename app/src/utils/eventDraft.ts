import type { Audience, EventType } from '@wedding/contract/choices';
import type { WeddingEvent } from '@wedding/contract/schemas/events';
import { venueDay } from '../i18n/dates';
import { clockOf, dayAfter, timeOn } from './wallClock';

/** An event as its form holds it. Fields keep the server's names, so that its refusals find them. */
export interface EventDraft {
  type: EventType;
  name: string;
  nameHindi: string;
  day: string;
  /** Clock times, empty until picked. */
  startsAt: string;
  endsAt: string;
  /** Empty unless the event runs for a day or more. */
  lastDay: string;
  venue: string;
  address: string;
  location: string;
  dressCode: string;
  notes: string;
  audience: Audience;
  mealsOn: boolean;
}

type Timing = Pick<EventDraft, 'day' | 'startsAt' | 'endsAt' | 'lastDay'>;

export const blankDraft = (day: string): EventDraft => ({
  type: 'other',
  name: '',
  nameHindi: '',
  day,
  startsAt: '',
  endsAt: '',
  lastDay: '',
  venue: '',
  address: '',
  location: '',
  dressCode: '',
  notes: '',
  audience: 'everyone',
  mealsOn: false,
});

/** An end that reads earlier than the start is on the next day. */
const endDayOf = ({ day, startsAt, endsAt, lastDay }: Timing) => lastDay || (endsAt < startsAt ? dayAfter(day) : day);

export const timesOf = (timing: Timing) => ({
  startsAt: timing.startsAt && timeOn(timing.day, timing.startsAt),
  endsAt: timing.endsAt && timeOn(endDayOf(timing), timing.endsAt),
});

export const placeOf = ({ venue, address, latitude, longitude }: WeddingEvent) => ({
  venue,
  address,
  location: latitude === null ? '' : `${latitude}, ${longitude}`,
});

export function draftOf(event: WeddingEvent): EventDraft {
  const { type, name, nameHindi, dressCode, notes, audience, mealsOn } = event;
  const timing = {
    day: venueDay(event.startsAt),
    startsAt: clockOf(event.startsAt),
    endsAt: clockOf(event.endsAt),
    lastDay: '',
  };
  const endDay = venueDay(event.endsAt);
  if (endDay !== endDayOf(timing)) timing.lastDay = endDay;
  return { type, name, nameHindi, ...timing, ...placeOf(event), dressCode, notes, audience, mealsOn };
}

export function eventFromDraft(draft: EventDraft) {
  const { day, lastDay, ...fields } = draft;
  return { ...fields, ...timesOf(draft) };
}
