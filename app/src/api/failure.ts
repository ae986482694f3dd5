import type { ErrorCode, ErrorReply } from '@wedding/contract/errors';

/** Our server answered, and said no. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly reply: ErrorReply,
  ) {
    super(reply.code);
  }
}

/** No answer, or one from something else, such as a Wi-Fi login page. */
export class Unreachable extends Error {}

export const isOffline = (error: unknown): error is Unreachable => error instanceof Unreachable;

export const isRefusal = (error: unknown, code?: ErrorCode): error is Refusal =>
  error instanceof Refusal && (!code || error.reply.code === code);

/** The same request may well succeed later. */
export const isPassingFailure = (error: unknown): boolean =>
  isOffline(error) || (isRefusal(error) && (error.status >= 500 || error.reply.code === 'too_many_requests'));
