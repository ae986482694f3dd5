import type { Language } from '@wedding/contract/choices';
import { eventName } from '@wedding/contract/rules/names';
import ical, { ICalCalendarMethod } from 'ical-generator';
import type { EventRow, WeddingRow } from '../../db/tables/core';
import { titleOf } from '../weddings/present';

const dressCodeLabel: Record<Language, string> = { en: 'Dress code', hi: 'ड्रेस कोड' };

/** The format allows no control characters but tabs and escaped line breaks. Word's soft break is one of them. */
const printable = (text: string) => text.replace(/[\v\f]/g, '\n').replace(/(?![\t\r\n])\p{Cc}/gu, '');

/** Times are in UTC, which every calendar reads. It holds no code or link, since calendars get shared. */
export function calendarOf(wedding: WeddingRow, events: readonly EventRow[], language: Language): string {
  const calendar = ical({
    method: ICalCalendarMethod.PUBLISH,
    prodId: { company: 'Wedding Companion', product: 'Schedule', language: language.toUpperCase() },
  });
  for (const event of events) {
    const { id, editCount, venue, address, latitude, longitude, dressCode, notes } = event;
    const details = [dressCode && `${dressCodeLabel[language]}: ${dressCode}`, notes];
    calendar.createEvent({
      id,
      sequence: editCount,
      stamp: new Date(event.updatedAt),
      start: new Date(event.startsAt),
      end: new Date(event.endsAt),
      summary: printable(`${eventName(event, language)} · ${titleOf(wedding, language)}`),
      location: {
        title: printable([venue, address].filter(Boolean).join(', ')),
        ...(latitude !== null && longitude !== null && { geo: { lat: latitude, lon: longitude } }),
      },
      description: printable(details.filter(Boolean).join('\n\n')) || null,
    });
  }
  return `${calendar.toString()}\r\n`;
}
