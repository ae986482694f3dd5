import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { hi } from 'date-fns/locale/hi';
import i18next from 'i18next';
import type { Language } from '@wedding/contract/choices';

// The server writes every time with the wedding's offset, so its digits are venue time.
// They are read as they stand and never pass through the phone's zone.

/** The venue's calendar day of a time or date, as YYYY-MM-DD. */
export const venueDay = (time: string): string => time.slice(0, 10);

/** That day at noon on the phone's calendar, which no clock change can move to another day. */
export const dayAsDate = (time: string): Date => new Date(`${venueDay(time)}T12:00:00`);

export const daysBetween = (from: string, to: string): number =>
  differenceInCalendarDays(dayAsDate(to), dayAsDate(from));

/** The venue's day at an instant, going by the offset of any time that the server sent. */
export function venueDayAt(instantMs: number, sampleTime: string): string {
  const offsetMs = Date.parse(`${sampleTime.slice(0, 19)}Z`) - Date.parse(sampleTime);
  return venueDay(new Date(instantMs + Math.round(offsetMs / 60_000) * 60_000).toISOString());
}

const dayPatterns = {
  /** Friday 12 February */
  long: 'EEEE d MMMM',
  /** Fri 12 Feb */
  short: 'EEE d MMM',
  /** Fri 12 Feb 2027 */
  shortWithYear: 'EEE d MMM yyyy',
  /** Fri 12 */
  weekday: 'EEE d',
  /** 12 Feb */
  date: 'd MMM',
};

function formatPattern(time: string, pattern: string, language: Language): string {
  // Hindi months are short already, and read oddly when cut.
  return language === 'hi'
    ? format(dayAsDate(time), pattern.replace(/M{3,4}/, 'MMMM'), { locale: hi })
    : format(dayAsDate(time), pattern, { locale: enUS });
}

export const formatDay = (time: string, style: keyof typeof dayPatterns, language: Language): string =>
  formatPattern(time, dayPatterns[style], language);

/** "12–14 February 2027", or "12–14 Feb" when short. */
export function formatDateRange(start: string, end: string, style: 'long' | 'short', language: Language): string {
  const month = style === 'long' ? 'MMMM' : 'MMM';
  const full = style === 'long' ? `d ${month} yyyy` : `d ${month}`;
  const last = formatPattern(end, full, language);
  if (start === end) return last;
  if (start.slice(0, 7) === end.slice(0, 7)) return `${formatPattern(start, 'd', language)}–${last}`;
  return `${formatPattern(start, start.slice(0, 4) === end.slice(0, 4) ? `d ${month}` : full, language)} – ${last}`;
}

function partOfDay(hour: number) {
  if (hour < 4) return 'smallHours';
  if (hour < 12) return 'morning';
  if (hour < 16) return 'afternoon';
  return hour < 20 ? 'evening' : 'night';
}

/** "4:00 pm", or "शाम 4 बजे". */
export function formatClock(time: string, language: Language): string {
  const [hour, minutes] = [Number(time.slice(11, 13)), time.slice(14, 16)];
  const clock = language === 'hi' && minutes === '00' ? hour % 12 || 12 : `${hour % 12 || 12}:${minutes}`;
  return i18next.t(`time.${partOfDay(hour)}`, { clock, lng: language });
}

/** "7:00 pm – 1:00 am (next day)". */
export function formatTimeSpan({ startsAt, endsAt }: { startsAt: string; endsAt: string }, language: Language): string {
  const span = `${formatClock(startsAt, language)} – ${formatClock(endsAt, language)}`;
  const days = daysBetween(startsAt, endsAt);
  if (days === 0) return span;
  return `${span} (${days === 1 ? i18next.t('time.nextDay', { lng: language }) : formatDay(endsAt, 'short', language)})`;
}

/** "Fri 12 Feb, 4:00 pm". */
export const formatMoment = (time: string, language: Language): string =>
  `${formatDay(time, 'short', language)}, ${formatClock(time, language)}`;
