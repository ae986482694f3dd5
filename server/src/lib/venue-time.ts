import { TZDate, tzName, tzOffset } from '@date-fns/tz';
import { LRUCache } from 'lru-cache';
import { MINUTE, SECOND } from './clock';

/** Zones change their offset only on the quarter hour, and by whole quarters. */
const QUARTER_HOUR = 15 * MINUTE;

const twoDigits = (value: number) => String(value).padStart(2, '0');

// Asking Intl for an offset, or a Date for its text, costs more than the rest of a schedule request.
const quarters = new LRUCache<string, LRUCache<number, { hour: string; minute: number; offset: string }>>({
  max: 100,
  memoMethod: (timeZone) =>
    new LRUCache({
      max: 10_000,
      memoMethod: (quarter) => {
        const start = quarter * QUARTER_HOUR;
        const shift = Math.round(tzOffset(timeZone, new Date(start)) / 15) * QUARTER_HOUR;
        const wallClock = new Date(start + shift);
        return {
          hour: wallClock.toISOString().slice(0, 14),
          minute: wallClock.getUTCMinutes(),
          offset: (shift < 0 ? '-' : '+') + new Date(Math.abs(shift)).toISOString().slice(11, 16),
        };
      },
    }),
});

/** ISO 8601 with the zone's offset, such as 2027-02-14T19:00:00+05:30. */
export function toVenueTime(epochMs: number, timeZone: string): string {
  const quarter = Math.floor(epochMs / QUARTER_HOUR);
  const { hour, minute, offset } = quarters.memo(timeZone).memo(quarter);
  const seconds = Math.floor((epochMs - quarter * QUARTER_HOUR) / SECOND);
  return `${hour}${twoDigits(minute + Math.floor(seconds / 60))}:${twoDigits(seconds % 60)}${offset}`;
}

export const toVenueTimeOrNull = (epochMs: number | null, timeZone: string): string | null =>
  epochMs === null ? null : toVenueTime(epochMs, timeZone);

/** Reads an ISO 8601 time. One without an offset is the wall clock in `timeZone`. */
export function fromVenueTime(iso: string, timeZone: string): number {
  if (/(Z|[+-]\d\d:\d\d)$/.test(iso)) return Date.parse(iso);
  const [year = 0, month = 1, day = 1, hours = 0, minutes = 0, seconds = 0] = iso.split(/\D/).map(Number);
  return new TZDate(year, month - 1, day, hours, minutes, seconds, timeZone).getTime();
}

export const keepWallClock = (epochMs: number, fromZone: string, toZone: string): number =>
  fromVenueTime(toVenueTime(epochMs, fromZone).slice(0, 19), toZone);

export function isTimeZone(name: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone: name });
    return true;
  } catch {
    return false;
  }
}

const labels = new LRUCache<string, string>({ max: 1000 });

/** Each English locale knows the abbreviations of its own region only: IST, EDT, BST, AEDT. */
export function timeZoneLabel(timeZone: string, onDate: string): string {
  const key = `${timeZone} ${onDate}`;
  let label = labels.get(key);
  if (!label) {
    const noon = new Date(`${onDate}T12:00:00Z`);
    const nameIn = (locale: string) =>
      new Intl.DateTimeFormat(locale, { timeZone, timeZoneName: 'short' })
        .formatToParts(noon)
        .find((part) => part.type === 'timeZoneName')?.value ?? '';
    const abbreviation = ['en-IN', 'en-US', 'en-GB', 'en-AU', 'en-SG']
      .map(nameIn)
      .find((name) => /^[A-Z]+$/.test(name));
    label = abbreviation ?? tzName(timeZone, noon, 'short');
    labels.set(key, label);
  }
  return label;
}
