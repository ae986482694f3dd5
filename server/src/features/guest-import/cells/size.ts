import { limits } from '@wedding/contract/limits';
import type { RowProblem } from '@wedding/contract/schemas/import';
import { rowProblem, type Reading } from '../problems';
import { isBlank } from '../text';
import { readCount } from './count';
import { readYesNo } from './yes-no';

/** One row's cells about how many come. */
export interface SizeCells {
  size: string;
  adults: string;
  children: string[];
  plusOnes: string[];
}

const sum = (counts: number[]) => counts.reduce((total, count) => total + count, 0);
const notAName = /[\d?]|^\P{L}|^(?:maybe|fam|family|kids|children|all)$/iu;

/** A sheet may say "Yes" in one column and give the same person's name in the next. */
function countCompanions(cells: string[], problems: RowProblem[]): number | undefined {
  const filled = cells.filter((cell) => !isBlank(cell));
  let counted = 0;
  let named = 0;
  for (const cell of filled) {
    const count = readCount(cell.replace(/^\+/, '')) ?? readYesNo(cell);
    if (count !== undefined) counted += Number(count);
    else if (notAName.test(cell)) problems.push(rowProblem('size_unreadable', cell));
    else named += cell.split(/[,;&]| and | और /).filter((name) => name.trim()).length;
  }
  return filled.length > problems.length ? Math.max(counted, named) : undefined;
}

function peopleOn(row: SizeCells): Reading<number> & { isStated: boolean } {
  const problems: RowProblem[] = [];
  const count = (cell: string, least: number) => {
    if (isBlank(cell)) return undefined;
    const value = readCount(cell);
    if (value !== undefined && value >= least) return value;
    problems.push(rowProblem('size_unreadable', cell));
    return undefined;
  };
  const stated = count(row.size, 1);
  if (stated) return { value: stated, isStated: true, problems };

  const adults = count(row.adults, 0);
  const companions = [row.children, row.plusOnes].flatMap((cells) => {
    const own: RowProblem[] = [];
    const value = countCompanions(cells, own);
    problems.push(...own);
    return value ?? [];
  });
  if (adults === undefined && companions.length === 0) return { isStated: false, problems };
  return { value: Math.max(1, (adults ?? 1) + sum(companions)), isStated: adults !== undefined, problems };
}

/** The size of an invite from its rows. Rows that give no number count one each, unless another row gives the size. */
export function readSize(rows: SizeCells[]): Reading<number> {
  const readings = rows.map(peopleOn);
  const problems = readings.flatMap((reading) => reading.problems);
  if (rows.length === 1 && readings[0]?.value === undefined) return { problems };

  const stated = readings.flatMap(({ value, isStated }) => (isStated && value ? value : []));
  const [first = 0] = stated;
  // A party's size stands on its first row or is repeated on each. Other numbers are the rows' own.
  const isOfParty = first >= rows.length && stated.every((value) => value === first);
  const isGivenOnce = stated.length === 1 && first > 1;
  const total = isOfParty || isGivenOnce ? first : sum(readings.map(({ value }) => value ?? 1));
  if (total <= limits.partySize) return { value: total, problems };
  return { value: limits.partySize, problems: [...problems, rowProblem('size_too_big', total)] };
}
