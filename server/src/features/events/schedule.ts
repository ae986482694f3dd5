import type { List } from '@wedding/contract/schemas/common';
import type { WeddingEvent } from '@wedding/contract/schemas/events';
import type { Db } from '../../db/database';
import type { EventRow } from '../../db/tables/core';
import type { GuestCaller } from '../../http/gate';
import { JsonText } from '../../http/route';
import { toRsvp } from '../rsvps/present';
import { answersOf } from '../rsvps/queries';
import { eventsOfGuest } from './invitations';
import { toEvent } from './present';

/** An event's JSON up to its `rsvp`, which is the same for every guest. It lasts as long as its snapshot. */
const openings = new WeakMap<EventRow, string>();

function openingOf(event: EventRow, timeZone: string): string {
  let opening = openings.get(event);
  if (!opening) openings.set(event, (opening = `${JSON.stringify(toEvent(event, timeZone)).slice(0, -1)},"rsvp":`));
  return opening;
}

/** The guest's events with their answers: the most frequent read of all. */
export async function scheduleOf(
  db: Db,
  { wedding, events, guest }: GuestCaller,
): Promise<JsonText<List<WeddingEvent>>> {
  const theirs = await eventsOfGuest(db, events, guest.id);
  const answers = await answersOf(db, { guestId: guest.id });
  const items = theirs.map((event) => {
    const answer = answers.find(({ eventId }) => eventId === event.id);
    return `${openingOf(event, wedding.timeZone)}${JSON.stringify(answer ? toRsvp(guest.id, answer, wedding) : null)}}`;
  });
  return new JsonText(`{"items":[${items.join()}]}`);
}
