import { setImmediate as nextTurn } from 'node:timers/promises';
import { sql } from 'kysely';
import { flag, type Flag } from '../../db/columns';
import type { Db, Tx } from '../../db/database';
import { prepared } from '../../db/prepared';
import type { EventRow } from '../../db/tables/core';
import { chunksOf } from '../../lib/lists';
import { found } from '../../lib/refusal';

// A guest is invited as the event's audience says, unless they have an exception.
// The rule stands here once for rows in memory and once for queries.

export type EventAudience = Pick<EventRow, 'id' | 'audience'>;

export const eventsOpenTo = <Event extends EventAudience>(
  events: readonly Event[],
  exceptions?: ReadonlyMap<string, Flag>,
): Event[] => events.filter(({ id, audience }) => exceptions?.get(id) ?? audience === 'everyone');

/** For a query that has `guests` and `events` in scope. */
export const guestIsInvited = sql<boolean>`coalesce(
  (select "invited" = 1 from "invitationExceptions" where "guestId" = "guests"."id" and "eventId" = "events"."id"),
  "events"."audience" = 'everyone')`;

const exceptionsOf = prepared((db, { guestId }: { guestId: string }) =>
  db.selectFrom('invitationExceptions').select(['eventId', 'invited']).where('guestId', '=', guestId),
);

/** Those of `events` that the guest is invited to. */
export async function eventsOfGuest(db: Db, events: readonly EventRow[], guestId: string): Promise<EventRow[]> {
  const exceptions = await exceptionsOf(db, { guestId });
  return eventsOpenTo(events, new Map(exceptions.map(({ eventId, invited }) => [eventId, invited])));
}

interface Viewer {
  events: readonly EventRow[];
  guest?: { id: string };
}

/** All events for a host, and only their own for a guest. */
export const eventsVisibleTo = async (db: Db, { events, guest }: Viewer): Promise<readonly EventRow[]> =>
  guest ? eventsOfGuest(db, events, guest.id) : events;

/** An event of another wedding, or one that the guest is left out of, is not found. */
export const visibleEvent = async (db: Db, viewer: Viewer, eventId: string): Promise<EventRow> =>
  found((await eventsVisibleTo(db, viewer)).find(({ id }) => id === eventId));

/** Revoked guests included. This is the audience for any socket message about the event. */
export async function invitedGuestIds(db: Db, eventId: string): Promise<string[]> {
  const rows = await db
    .selectFrom('events')
    .innerJoin('guests', 'guests.weddingId', 'events.weddingId')
    .select('guests.id')
    .where('events.id', '=', eventId)
    .where('guests.deletedAt', 'is', null)
    .where(guestIsInvited)
    .execute();
  return rows.map(({ id }) => id);
}

/** Makes `eventIds` each guest's whole set among `events`. The caller checks that the guests are of this wedding. */
export async function setInvitations(
  tx: Tx,
  events: readonly EventAudience[],
  guests: readonly { id: string; eventIds: readonly string[] }[],
): Promise<void> {
  if (events.length === 0) return;
  const forEveryone = new Set(eventsOpenTo(events));
  for (const chunk of chunksOf(guests)) {
    await tx
      .deleteFrom('invitationExceptions')
      .where(
        'guestId',
        'in',
        chunk.map(({ id }) => id),
      )
      .where(
        'eventId',
        'in',
        events.map(({ id }) => id),
      )
      .execute();
    const exceptions = chunk.flatMap(({ id: guestId, eventIds }) =>
      events
        .filter((event) => eventIds.includes(event.id) !== forEveryone.has(event))
        .map((event) => ({ guestId, eventId: event.id, invited: flag(!forEveryone.has(event)) })),
    );
    for (const rows of chunksOf(exceptions)) await tx.insertInto('invitationExceptions').values(rows).execute();
    // Lets reads be answered during a long import.
    if (guests.length > chunk.length) await nextTurn();
  }
}

export const copyInvitations = (tx: Tx, fromEventId: string, toEventId: string) =>
  tx
    .insertInto('invitationExceptions')
    .columns(['guestId', 'eventId', 'invited'])
    .expression((query) =>
      query
        .selectFrom('invitationExceptions')
        .select(['guestId', query.val(toEventId).as('eventId'), 'invited'])
        .where('eventId', '=', fromEventId),
    )
    .execute();
