import { randomUUID } from 'node:crypto';
import { limits } from '@wedding/contract/limits';
import type { EventChange, InvitationChange, NewEvent } from '@wedding/contract/schemas/events';
import type { Context } from '../../context';
import { flag } from '../../db/columns';
import type { Db, Tx } from '../../db/database';
import type { EventRow } from '../../db/tables/core';
import { found, Refusal } from '../../lib/refusal';
import { fromVenueTime } from '../../lib/venue-time';
import { listedGuests } from '../guests/queries';
import { readEvents, reviseWedding } from '../weddings/snapshot';
import { copyInvitations, invitedGuestIds, setInvitations } from './invitations';
import { readPin } from './location';

export const readEvent = async (db: Db, weddingId: string, id: string): Promise<EventRow> =>
  found(
    await db
      .selectFrom('events')
      .selectAll()
      .where('id', '=', id)
      .where('weddingId', '=', weddingId)
      .executeTakeFirst(),
  );

function pinAt(location: string) {
  const pin = location ? readPin(location) : { latitude: null, longitude: null };
  if (!pin) throw new Refusal('location_unreadable', { field: 'location' });
  return pin;
}

function withChange(event: EventRow, change: EventChange, timeZone: string): EventRow {
  const { startsAt, endsAt, location, mealsOn, ...given } = change;
  const changed = {
    ...event,
    ...given,
    ...(startsAt && { startsAt: fromVenueTime(startsAt, timeZone) }),
    ...(endsAt && { endsAt: fromVenueTime(endsAt, timeZone) }),
    ...(location !== undefined && pinAt(location)),
    ...(mealsOn !== undefined && { mealsOn: flag(mealsOn) }),
  };
  if (changed.endsAt <= changed.startsAt) throw new Refusal('ends_before_start', { field: 'endsAt' });
  return changed;
}

/** `guests` are those whose schedule changes. Nobody else may learn that the event exists. */
function announce({ live }: Context, tx: Tx, weddingId: string, guests: string[], { invitationsChanged = true } = {}) {
  live.send(tx, weddingId, { hosts: true, guests: [...new Set(guests)] }, { type: 'events.changed', data: {} });
  if (invitationsChanged) live.send(tx, weddingId, { hosts: true }, { type: 'guests.changed', data: {} });
}

export async function createEvent(context: Context, tx: Tx, weddingId: string, input: NewEvent): Promise<string> {
  const { copyGuestsFrom, ...given } = input;
  const { timeZone } = await reviseWedding(tx, weddingId);
  const others = await readEvents(tx, weddingId);
  if (others.length >= limits.eventsPerWedding)
    throw new Refusal('too_many_events', { limit: limits.eventsPerWedding });
  const original = copyGuestsFrom ? found(others.find(({ id }) => id === copyGuestsFrom)) : undefined;

  const blank: EventRow = {
    id: randomUUID(),
    weddingId,
    name: '',
    nameHindi: '',
    type: 'other',
    startsAt: 0,
    endsAt: 0,
    venue: '',
    address: '',
    latitude: null,
    longitude: null,
    dressCode: '',
    notes: '',
    audience: original?.audience ?? 'everyone',
    mealsOn: 0,
    sortOrder: Math.max(-1, ...others.map(({ sortOrder }) => sortOrder)) + 1,
    editCount: 0,
    updatedAt: context.clock.now(),
  };
  await tx
    .insertInto('events')
    .values(withChange(blank, given, timeZone))
    .execute();
  if (original) await copyInvitations(tx, original.id, blank.id);
  announce(context, tx, weddingId, await invitedGuestIds(tx, blank.id));
  return blank.id;
}

export const changeEvent = (context: Context, weddingId: string, id: string, change: EventChange) =>
  context.db.write(async (tx) => {
    const { timeZone } = await reviseWedding(tx, weddingId);
    const before = await readEvent(tx, weddingId, id);
    const edited = { ...before, editCount: before.editCount + 1, updatedAt: context.clock.now() };
    const { id: _id, weddingId: _weddingId, ...columns } = withChange(edited, change, timeZone);

    const invitationsChanged = columns.audience !== before.audience;
    const invitedBefore = invitationsChanged ? await invitedGuestIds(tx, id) : [];
    await tx.updateTable('events').set(columns).where('id', '=', id).execute();
    announce(context, tx, weddingId, invitedBefore.concat(await invitedGuestIds(tx, id)), { invitationsChanged });
    return { id, weddingId, ...columns };
  });

export const deleteEvent = (context: Context, weddingId: string, id: string, confirmed: boolean) =>
  context.db.write(async (tx) => {
    await reviseWedding(tx, weddingId);
    await readEvent(tx, weddingId, id);
    const { count } = await listedGuests(tx, weddingId)
      .innerJoin('rsvps', 'rsvps.guestId', 'guests.id')
      .select(({ fn }) => fn.countAll<number>().as('count'))
      .where('rsvps.eventId', '=', id)
      .executeTakeFirstOrThrow();
    if (count > 0 && !confirmed) throw new Refusal('event_has_answers', { count });

    announce(context, tx, weddingId, await invitedGuestIds(tx, id));
    await tx.deleteFrom('events').where('id', '=', id).execute();
  });

export const changeInvitations = (context: Context, weddingId: string, id: string, change: InvitationChange) =>
  context.db.write(async (tx) => {
    await reviseWedding(tx, weddingId);
    const event = await readEvent(tx, weddingId, id);
    const known = new Set((await listedGuests(tx, weddingId).select('id').execute()).map((guest) => guest.id));
    if (!change.guestIds.every((guestId) => known.has(guestId))) throw new Refusal('not_found');

    const invited = new Set(await invitedGuestIds(tx, id));
    const affected = [...new Set(change.guestIds)].filter((guestId) => invited.has(guestId) !== change.invited);
    const eventIds = change.invited ? [id] : [];
    await setInvitations(
      tx,
      [event],
      affected.map((guestId) => ({ id: guestId, eventIds })),
    );
    announce(context, tx, weddingId, affected);
  });
