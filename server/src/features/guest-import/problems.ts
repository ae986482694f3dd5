import { rowProblemMessages, type RowProblemCode } from '@wedding/contract/errors/import';
import type { RowProblem } from '@wedding/contract/schemas/import';

const longestQuote = 100;

export function rowProblem(code: RowProblemCode, about?: string | number): RowProblem {
  if (about === undefined) return { code, message: rowProblemMessages[code] };
  const value = String(about).slice(0, longestQuote);
  return { code, message: rowProblemMessages[code].replace('{{value}}', () => value), value };
}

/** What some cells say about one field. Without a `value` they say nothing that can be used. */
export interface Reading<Value> {
  value?: Value;
  problems: RowProblem[];
}
