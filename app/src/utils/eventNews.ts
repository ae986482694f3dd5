import type { WeddingEvent } from '@wedding/contract/schemas/events';

export type TimeAndPlace = Pick<WeddingEvent, 'startsAt' | 'endsAt' | 'venue' | 'address'>;

/** What this phone last showed of each event, by id. `added`: it came after the guest's first look. */
export type SeenEvents = Record<string, TimeAndPlace & { added: boolean }>;

export interface Move {
  what: 'time' | 'venue' | 'both';
  before: TimeAndPlace;
}

export const asSeen = ({ startsAt, endsAt, venue, address }: TimeAndPlace, added = false) => ({
  startsAt,
  endsAt,
  venue,
  address,
  added,
});

/** Starts to follow the events that this phone has not met. Nothing is new at the very first look. */
export function withUnmetEvents(seen: SeenEvents | undefined, events: WeddingEvent[]): SeenEvents {
  return Object.fromEntries(events.map((event) => [event.id, seen?.[event.id] ?? asSeen(event, seen !== undefined)]));
}

export function moveOf(event: TimeAndPlace, before: TimeAndPlace | undefined): Move | undefined {
  if (!before) return undefined;
  const time = before.startsAt !== event.startsAt || before.endsAt !== event.endsAt;
  // An address that was missing and is now filled in moves nothing.
  const venue = before.venue !== event.venue || (before.address !== '' && before.address !== event.address);
  if (time) return { what: venue ? 'both' : 'time', before };
  return venue ? { what: 'venue', before } : undefined;
}
