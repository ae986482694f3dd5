import { errorCatalogue, type ErrorCode, type ErrorReply } from '@wedding/contract/errors';

/** An error that the client is meant to see. Thrown inside a write, it also rolls that write back. */
export class Refusal extends Error {
  readonly status: number;
  readonly reply: ErrorReply;

  constructor(code: ErrorCode, details: Partial<ErrorReply> = {}) {
    const [status, message] = errorCatalogue[code];
    super(message);
    this.status = status;
    this.reply = { code, message, ...details };
  }
}

export const invalidField = (field: string) =>
  new Refusal('invalid_input', { fields: { [field]: { code: 'invalid' } } });

export function found<Row>(row: Row | undefined | null): Row {
  if (row === undefined || row === null) throw new Refusal('not_found');
  return row;
}
