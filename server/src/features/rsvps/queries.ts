import { prepared } from '../../db/prepared';
import type { RsvpRow } from '../../db/tables/core';

export const answerColumns = ['eventId', 'status', 'headcount', 'meals', 'updatedAt', 'recordedBy'] as const;
export type Answer = Pick<RsvpRow, (typeof answerColumns)[number]>;

/** Includes answers to events that the guest has since been left out of. */
export const answersOf = prepared((db, { guestId }: { guestId: string }) =>
  db.selectFrom('rsvps').select(answerColumns).where('guestId', '=', guestId),
);
