import { coreErrors } from './errors/core';
import { importErrors } from './errors/import';
import { inviteErrors } from './errors/invites';
import { momentsErrors } from './errors/moments';
import { weddingDayErrors } from './errors/wedding-day';

/** Each error code with its HTTP status and English message. */
export const errorCatalogue = {
  ...coreErrors,
  ...importErrors,
  ...inviteErrors,
  ...weddingDayErrors,
  ...momentsErrors,
};

export type ErrorCode = keyof typeof errorCatalogue;

export interface FieldProblem {
  code: 'required' | 'too_long' | 'too_small' | 'too_big' | 'invalid';
  limit?: number;
}

export interface ErrorReply {
  code: ErrorCode;
  message: string;
  /** With `invalid_input`: the problem of each field, by dotted path. */
  fields?: Record<string, FieldProblem>;
  /** With a broken rule: the one field that a form should mark. */
  field?: string;
  /** With `locked`. */
  minutesLeft?: number;
  /** With `otp_wait`. */
  secondsLeft?: number;
  /** With `otp_wrong`. */
  triesLeft?: number;
  /** With any error about a limit, such as `headcount_exceeded`. */
  limit?: number;
  /** With `event_has_answers`: how many. */
  count?: number;
  /** With `party_size_below_rsvp`: the answers that would be lowered. */
  lowered?: { eventId: string; eventName: string; headcount: number }[];
  /** With `already_checked_in`. */
  checkedInAt?: string;
  [detail: string]: unknown;
}
