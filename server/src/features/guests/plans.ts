import type { Flag } from '../../db/columns';
import type { Db } from '../../db/database';
import { packRowsOfGuest, unpack, type Cells, type Packed } from '../../db/packed';
import type { RsvpRow } from '../../db/tables/core';
import { eventsOpenTo, type EventAudience } from '../events/invitations';
import { answerColumns, type Answer } from '../rsvps/queries';

/** For a query that has `guests` in scope: what `plansOf` reads. The fewer columns of an answer, the faster. */
export const packedPlans = <const Columns extends readonly ['eventId', ...(keyof RsvpRow)[]]>(
  db: Db,
  columns: Columns,
) => [
  packRowsOfGuest(db, 'invitationExceptions', ['eventId', 'invited']).as('exceptions'),
  packRowsOfGuest(db, 'rsvps', columns).as('answers'),
];

export const packedCheckIns = (db: Db) => packRowsOfGuest(db, 'checkIns', ['eventId', 'checkedInAt']).as('checkIns');

interface PackedPlans<AnswerCells> {
  exceptions: Packed<[eventId: string, invited: Flag][]>;
  answers: Packed<AnswerCells[]>;
}

/** Each event that the guest is invited to, in order, with their answer if they have one. */
export function plansOf<Event extends EventAudience, AnswerCells extends [eventId: string, ...unknown[]]>(
  events: readonly Event[],
  packed: PackedPlans<AnswerCells>,
) {
  const answers = new Map<string, AnswerCells>();
  for (const cells of unpack(packed.answers)) answers.set(cells[0], cells);
  return eventsOpenTo(events, new Map(unpack(packed.exceptions))).map((event) => ({
    event,
    answer: answers.get(event.id),
  }));
}

export function answerFrom(cells: Cells<RsvpRow, typeof answerColumns>): Answer {
  const [eventId, status, headcount, meals, updatedAt, recordedBy] = cells;
  return { eventId, status, headcount, meals, updatedAt, recordedBy };
}
