import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';
import { dayAsDate } from '../i18n/dates';

// A day is YYYY-MM-DD and a clock time is HH:mm, both as they read at the venue.

export interface ClockParts {
  hours: number;
  minutes: number;
}

export const dayOfDate = (date: Date): string => lightFormat(date, 'yyyy-MM-dd');

export const dayAfter = (day: string): string => dayOfDate(addDays(dayAsDate(day), 1));

export const clockOf = (time: string): string => time.slice(11, 16);

export const splitClock = (clock: string): ClockParts => ({
  hours: Number(clock.slice(0, 2)),
  minutes: Number(clock.slice(3)),
});

export const joinClock = ({ hours, minutes }: ClockParts): string =>
  [hours % 24, minutes].map((part) => String(part).padStart(2, '0')).join(':');

export function hoursAfter(clock: string, count: number): string {
  const { hours, minutes } = splitClock(clock);
  return joinClock({ hours: hours + count, minutes });
}

/** With no offset, the server reads it as venue time. */
export const timeOn = (day: string, clock: string): string => `${day}T${clock}:00`;
