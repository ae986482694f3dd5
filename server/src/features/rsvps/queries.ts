import type { Tx } from '../../db/database';
import { prepared } from '../../db/prepared';
import type { RsvpRow } from '../../db/tables/core';
import { guestIsInvited } from '../events/invitations';
import { listedGuests } from '../guests/queries';

export const answerColumns = ['eventId', 'status', 'headcount', 'meals', 'updatedAt', 'recordedBy'] as const;
export type Answer = Pick<RsvpRow, (typeof answerColumns)[number]>;

/** Includes answers to events that the guest has since been left out of. */
export const answersOf = prepared((db, { guestId }: { guestId: string }) =>
  db.selectFrom('rsvps').select(answerColumns).where('guestId', '=', guestId),
);

/** All that an answer is checked against, in one row. There is none unless the guest is invited. */
export const findInvitation = prepared((db, ids: { weddingId: string; guestId: string; eventId: string }) =>
  listedGuests(db, ids.weddingId)
    .innerJoin('events', 'events.weddingId', 'guests.weddingId')
    .leftJoin('rsvps', (join) => join.onRef('rsvps.guestId', '=', 'guests.id').onRef('rsvps.eventId', '=', 'events.id'))
    .select(['partySizeMax', 'inviteCode', 'codeStatus', 'startsAt', 'mealsOn'])
    .select(['rsvps.status', 'rsvps.meals', 'rsvps.tapSession', 'rsvps.tapSequence'])
    .where('guests.id', '=', ids.guestId)
    .where('events.id', '=', ids.eventId)
    .where(guestIsInvited),
);
export type Invitation = Awaited<ReturnType<typeof findInvitation>>[number];

export const saveAnswer = prepared((db, row: RsvpRow) => {
  const { guestId, eventId, status, headcount, meals, updatedAt, recordedBy, tapSession, tapSequence } = row;
  const answer = { status, headcount, meals, updatedAt, recordedBy, tapSession, tapSequence };
  return db
    .insertInto('rsvps')
    .values({ guestId, eventId, ...answer })
    .onConflict((taken) => taken.columns(['guestId', 'eventId']).doUpdateSet(answer));
});

export const deleteAnswer = (tx: Tx, guestId: string, eventId: string) =>
  tx.deleteFrom('rsvps').where('guestId', '=', guestId).where('eventId', '=', eventId).execute();
