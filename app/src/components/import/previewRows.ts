import type { RowProblemCode } from '@wedding/contract/errors/import';
import type { ImportRow } from '@wedding/contract/schemas/import';

export const rowActions = ['add', 'update', 'unchanged', 'skip'] as const;
export type RowAction = ImportRow['action'];
export type ActionCounts = Record<RowAction, number>;

export function countActions(rows: ImportRow[]): ActionCounts {
  const counts = { add: 0, update: 0, unchanged: 0, skip: 0 };
  for (const { action } of rows) counts[action] += 1;
  return counts;
}

const harmless: RowProblemCode[] = ['totals_row', 'heading_row', 'left_out'];

export const needsALook = ({ problems }: ImportRow): boolean => problems.some(({ code }) => !harmless.includes(code));
