import type { List } from '@wedding/contract/schemas/common';
import type { WeddingEvent } from '@wedding/contract/schemas/events';
import type { Db } from '../../db/database';
import { prepared } from '../../db/prepared';
import type { EventRow } from '../../db/tables/core';
import type { GuestCaller } from '../../http/gate';
import { JsonText } from '../../http/route';
import { keptJson } from '../../lib/kept-json';
import { found } from '../../lib/refusal';
import { answerFrom, packedPlans, plansOf } from '../guests/plans';
import { toRsvp } from '../rsvps/present';
import { answerColumns } from '../rsvps/queries';
import { toEvent } from './present';

/** An event's JSON up to its `rsvp`, which is the same for every guest. It lasts as long as its snapshot. */
const openings = new WeakMap<EventRow, string>();

function openingOf(event: EventRow, timeZone: string): string {
  let opening = openings.get(event);
  if (!opening) openings.set(event, (opening = `${JSON.stringify(toEvent(event, timeZone)).slice(0, -1)},"rsvp":`));
  return opening;
}

const findPlans = prepared((db, { guestId }: { guestId: string }) =>
  db.selectFrom('guests').select(packedPlans(db, answerColumns)).where('guests.id', '=', guestId),
);

/** The guest's events with their answers: the most frequent read of all. */
export async function scheduleOf(
  db: Db,
  { wedding, events, guest }: GuestCaller,
): Promise<JsonText<List<WeddingEvent>>> {
  const plans = found((await findPlans(db, { guestId: guest.id }))[0]);
  const json = keptJson(`schedule ${guest.id}`, [wedding.revision, plans.exceptions, plans.answers], () => {
    const items = plansOf(events, plans).map(({ event, answer }) => {
      const rsvp = answer ? toRsvp(guest.id, answerFrom(answer), wedding) : null;
      return `${openingOf(event, wedding.timeZone)}${JSON.stringify(rsvp)}}`;
    });
    return `{"items":[${items.join()}]}`;
  });
  return new JsonText(json);
}
