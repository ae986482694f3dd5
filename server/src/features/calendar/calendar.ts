import type { Language } from '@wedding/contract/choices';
import ical, { ICalCalendarMethod } from 'ical-generator';
import type { EventRow, WeddingRow } from '../../db/tables/core';
import { titleOf } from '../weddings/present';

const dressCodeLabel: Record<Language, string> = { en: 'Dress code', hi: 'ड्रेस कोड' };

function coupleIn(language: Language, wedding: WeddingRow): string {
  const { partnerAHindi, partnerBHindi } = wedding;
  return language === 'hi' && partnerAHindi && partnerBHindi
    ? `${partnerAHindi} और ${partnerBHindi}`
    : titleOf(wedding);
}

/** Times are in UTC, which every calendar reads. It holds no code or link, since calendars get shared. */
export function calendarOf(wedding: WeddingRow, events: readonly EventRow[], language: Language): string {
  const couple = coupleIn(language, wedding);
  const calendar = ical({
    method: ICalCalendarMethod.PUBLISH,
    prodId: { company: 'Wedding Companion', product: 'Schedule', language: language.toUpperCase() },
  });
  for (const { id, editCount, name, nameHindi, venue, address, latitude, longitude, dressCode, ...event } of events) {
    calendar.createEvent({
      id,
      sequence: editCount,
      stamp: new Date(event.updatedAt),
      start: new Date(event.startsAt),
      end: new Date(event.endsAt),
      summary: `${(language === 'hi' && nameHindi) || name} · ${couple}`,
      location: {
        title: [venue, address].filter(Boolean).join(', '),
        ...(latitude !== null && longitude !== null && { geo: { lat: latitude, lon: longitude } }),
      },
      description:
        [dressCode && `${dressCodeLabel[language]}: ${dressCode}`, event.notes].filter(Boolean).join('\n\n') || null,
    });
  }
  return `${calendar.toString()}\r\n`;
}
