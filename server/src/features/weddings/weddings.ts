import { randomUUID } from 'node:crypto';
import { defaultMealChoices, defaultTimeZone, languages } from '@wedding/contract/choices';
import type { NewWedding, WeddingChange } from '@wedding/contract/schemas/weddings';
import type { Context } from '../../context';
import { flag } from '../../db/columns';
import type { Db, Tx } from '../../db/database';
import type { WeddingRow } from '../../db/tables/core';
import { phoneOrNone } from '../../lib/phone';
import { randomCode } from '../../lib/random';
import { invalidField, Refusal } from '../../lib/refusal';
import { isTimeZone, keepWallClock } from '../../lib/venue-time';
import { titleOf } from './present';
import { newRevision, readEvents, reviseWedding } from './snapshot';

const SLUG_LENGTH = 10;

function checkDates({ startDate, endDate, timeZone }: Pick<WeddingRow, 'startDate' | 'endDate' | 'timeZone'>): void {
  if (!isTimeZone(timeZone)) throw invalidField('timeZone');
  if (endDate < startDate) throw new Refusal('ends_before_start', { field: 'endDate' });
}

export async function createWedding(tx: Tx, userId: string, input: NewWedding, now: number): Promise<string> {
  const { title = '', timeZone = defaultTimeZone, moderationOn, ...given } = input;
  checkDates({ ...given, timeZone });
  const id = randomUUID();
  await tx
    .insertInto('weddings')
    .values({
      ...given,
      id,
      slug: randomCode(SLUG_LENGTH).toLowerCase(),
      revision: newRevision(),
      ownTitle: title,
      timeZone,
      moderationOn: flag(moderationOn),
      mealChoices: JSON.stringify(defaultMealChoices),
      createdBy: userId,
      createdAt: now,
    })
    .execute();
  await tx.insertInto('hostMembers').values({ weddingId: id, userId, role: 'owner', createdAt: now }).execute();
  return id;
}

/** A host who corrects the zone typed 7 pm and still means 7 pm. */
async function moveEventsToZone(tx: Tx, { id, timeZone }: WeddingRow, newZone: string): Promise<void> {
  for (const event of await readEvents(tx, id)) {
    const startsAt = keepWallClock(event.startsAt, timeZone, newZone);
    const movedEnd = keepWallClock(event.endsAt, timeZone, newZone);
    // A clock change in either zone can swallow a short event.
    const endsAt = movedEnd > startsAt ? movedEnd : startsAt + event.endsAt - event.startsAt;
    await tx.updateTable('events').set({ startsAt, endsAt }).where('id', '=', event.id).execute();
  }
}

/** A calendar replaces an entry only with one that has been edited since. */
const markEventsEdited = (tx: Tx, weddingId: string, now: number) =>
  tx
    .updateTable('events')
    .set((event) => ({ editCount: event('editCount', '+', 1), updatedAt: now }))
    .where('weddingId', '=', weddingId)
    .execute();

export function changeWedding({ db, clock, live }: Context, id: string, change: WeddingChange): Promise<WeddingRow> {
  const { title, moderationOn, contactPhone, mealChoices, ...given } = change;
  if (mealChoices && new Set(mealChoices.map((choice) => choice.id)).size < mealChoices.length) {
    throw invalidField('mealChoices');
  }
  return db.write(async (tx) => {
    const before = await reviseWedding(tx, id);
    const after: WeddingRow = {
      ...before,
      ...given,
      ...(title !== undefined && { ownTitle: title }),
      ...(moderationOn !== undefined && { moderationOn: flag(moderationOn) }),
      ...(contactPhone !== undefined && { contactPhone: phoneOrNone(contactPhone, 'contactPhone') }),
      ...(mealChoices && { mealChoices: JSON.stringify(mealChoices) }),
    };
    checkDates(after);
    const { id: _id, slug, ...columns } = after;
    await tx.updateTable('weddings').set(columns).where('id', '=', id).execute();

    const everyone = { hosts: true, guests: 'all' } as const;
    live.send(tx, id, everyone, { type: 'wedding.changed', data: {} });
    const isMoved = after.timeZone !== before.timeZone;
    const isRenamed = languages.some((language) => titleOf(after, language) !== titleOf(before, language));
    if (isMoved || isRenamed) await markEventsEdited(tx, id, clock.now());
    if (isMoved) {
      await moveEventsToZone(tx, before, after.timeZone);
      live.send(tx, id, everyone, { type: 'events.changed', data: {} });
    }
    return after;
  });
}

export async function deleteWedding({ db, live, mediaStore }: Context, id: string): Promise<void> {
  await db.write(async (tx) => {
    await tx.deleteFrom('weddings').where('id', '=', id).execute();
    live.end(tx, { everyone: true }, id);
  });
  await mediaStore.removeWedding(id);
}

export const weddingsHostedBy = (db: Db, userId: string) =>
  db
    .selectFrom('hostMembers')
    .innerJoin('weddings', 'weddings.id', 'hostMembers.weddingId')
    .selectAll('weddings')
    .select('hostMembers.role')
    .where('hostMembers.userId', '=', userId)
    .orderBy('weddings.startDate')
    .orderBy('weddings.createdAt')
    .execute();
