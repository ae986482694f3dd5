import { randomUUID } from 'node:crypto';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { limits } from '@wedding/contract/limits';
import { mealsThatFit } from '@wedding/contract/rules/rsvp';
import type { GuestChange, NewGuest } from '@wedding/contract/schemas/guests';
import type { Meals } from '@wedding/contract/schemas/rsvps';
import type { Updateable } from 'kysely';
import type { Context } from '../../context';
import { lockRow, type Tables, type Tx } from '../../db/database';
import type { EventRow } from '../../db/tables/core';
import { chunksOf } from '../../lib/lists';
import { phoneOrNone } from '../../lib/phone';
import { found, Refusal } from '../../lib/refusal';
import { eventsOfGuest, setInvitations } from '../events/invitations';
import { reportWithdrawal } from '../media/media';
import { answersOf } from '../rsvps/queries';
import { readEvents } from '../weddings/snapshot';
import { issueCodes, newQrToken } from './codes';
import { listedGuests, readGuest } from './queries';

function checkEventIds(events: readonly EventRow[], eventIds: readonly string[]): void {
  if (!eventIds.every((eventId) => events.some(({ id }) => id === eventId))) {
    throw new Refusal('not_found', { field: 'eventIds' });
  }
}

/** Adds guests whose phones are already in E.164, each with a new code, and gives their ids in order. */
export async function addGuests(tx: Tx, weddingId: string, guests: readonly NewGuest[]): Promise<string[]> {
  await lockRow(tx, 'weddings', weddingId);
  const { count, last } = await listedGuests(tx, weddingId)
    .select(({ fn }) => [fn.countAll<number>().as('count'), fn.max<number | null>('position').as('last')])
    .executeTakeFirstOrThrow();
  if (count + guests.length > limits.guestsPerWedding) {
    throw new Refusal('too_many_guests', { limit: limits.guestsPerWedding });
  }
  const events = await readEvents(tx, weddingId);

  const ids: string[] = [];
  for (const chunk of chunksOf(guests)) {
    const codes = await issueCodes(tx, chunk.length);
    const invitations: { id: string; eventIds: string[] }[] = [];
    const rows = chunk.map(({ name, side, partySizeMax, phone = null, language = null, eventIds }, index) => {
      const id = randomUUID();
      if (eventIds) {
        checkEventIds(events, eventIds);
        invitations.push({ id, eventIds });
      }
      const position = (last ?? 0) + ids.push(id);
      const inviteCode = found(codes[index]);
      return { id, weddingId, position, name, side, partySizeMax, phone, language, inviteCode, qrToken: newQrToken() };
    });
    await tx.insertInto('guests').values(rows).execute();
    await setInvitations(tx, events, invitations);
    // Lets reads be answered during a long import.
    if (ids.length < guests.length) await nextTurn();
  }
  return ids;
}

export async function addGuest({ live }: Context, tx: Tx, weddingId: string, guest: NewGuest): Promise<string> {
  const id = found((await addGuests(tx, weddingId, [{ ...guest, phone: phoneOrNone(guest.phone) }]))[0]);
  live.guestChanged(tx, weddingId, id);
  return id;
}

/** Answers to events that the guest is left out of are lowered without asking, since nobody sees them. */
async function lowerAnswers(tx: Tx, guestId: string, events: EventRow[], headcount: number, confirmed: boolean) {
  const above = (await answersOf(tx, { guestId })).filter((answer) => answer.headcount > headcount);
  const lowered = (await eventsOfGuest(tx, events, guestId)).flatMap(({ id, name }) =>
    above
      .filter(({ eventId }) => eventId === id)
      .map((answer) => ({ eventId: id, eventName: name, headcount: answer.headcount })),
  );
  if (lowered.length > 0 && !confirmed) throw new Refusal('party_size_below_rsvp', { field: 'partySizeMax', lowered });

  for (const { eventId, meals } of above) {
    await tx
      .updateTable('rsvps')
      .set({ headcount, meals: JSON.stringify(mealsThatFit(JSON.parse(meals) as Meals, headcount)) })
      .where('guestId', '=', guestId)
      .where('eventId', '=', eventId)
      .execute();
  }
}

export const changeGuest = (
  { db, live }: Context,
  weddingId: string,
  id: string,
  change: GuestChange,
  confirmed: boolean,
) =>
  db.write(async (tx) => {
    const { eventIds, phone, ...given } = change;
    await lockRow(tx, 'weddings', weddingId);
    await lockRow(tx, 'guests', id);
    const before = await readGuest(tx, weddingId, id);
    const events = await readEvents(tx, weddingId);

    if (eventIds) {
      checkEventIds(events, eventIds);
      await setInvitations(tx, events, [{ id, eventIds }]);
      live.send(tx, weddingId, { guests: [id] }, { type: 'events.changed', data: {} });
    }
    if (given.partySizeMax) await lowerAnswers(tx, id, events, given.partySizeMax, confirmed);
    await updateGuest(tx, weddingId, id, { ...given, phone: phone === undefined ? before.phone : phoneOrNone(phone) });
    live.guestChanged(tx, weddingId, id);
  });

export const updateGuest = async (tx: Tx, weddingId: string, id: string, columns: Updateable<Tables['guests']>) =>
  found(
    await tx
      .updateTable('guests')
      .set(columns)
      .where('id', '=', id)
      .where('weddingId', '=', weddingId)
      .where('deletedAt', 'is', null)
      .returningAll()
      .executeTakeFirst(),
  );

/** The gate refuses the guest's sessions by itself. This ends what would otherwise reach them unasked. */
export async function cutOffGuest({ live }: Context, tx: Tx, weddingId: string, id: string): Promise<void> {
  await tx.deleteFrom('deviceTokens').where('ownerId', '=', id).execute();
  live.end(tx, { ownerIds: [id] }, weddingId);
  live.send(tx, weddingId, { hosts: true }, { type: 'guests.changed', data: { guestIds: [id] } });
}

export const revokeCode = (context: Context, weddingId: string, id: string) =>
  context.db.write(async (tx) => {
    await updateGuest(tx, weddingId, id, { codeStatus: 'revoked' });
    await cutOffGuest(context, tx, weddingId, id);
  });

export const regenerateCode = (context: Context, weddingId: string, id: string) =>
  context.db.write(async (tx) => {
    const [inviteCode] = await issueCodes(tx, 1);
    await updateGuest(tx, weddingId, id, {
      inviteCode,
      qrToken: newQrToken(),
      codeStatus: 'active',
      codeRenewed: 1,
      invitedAt: null,
      remindedAt: null,
      lastSeenAt: null,
    });
    await cutOffGuest(context, tx, weddingId, id);
  });

export const removeGuest = (context: Context, weddingId: string, id: string) =>
  context.db.write(async (tx) => {
    await readGuest(tx, weddingId, id);
    await reportWithdrawal(context, tx, id);
    await tx.deleteFrom('guests').where('id', '=', id).execute();
    await cutOffGuest(context, tx, weddingId, id);
  });
