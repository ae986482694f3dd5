import type { RowProblem } from '@wedding/contract/schemas/import';
import { eventFinder, type ListEvent } from '../event-titles';
import { rowProblem } from '../problems';
import { anyOf, isBlank, plainWords } from '../text';
import { readCount } from './count';
import { readYesNo } from './yes-no';

/** `blank` is a no that gives way to a stored answer. */
export type Mark = 'yes' | 'no' | 'blank';

/** What a row says about invitations. An event that it does not mention has no entry. */
export interface Marks {
  byEvent: Map<string, Mark>;
  problems: RowProblem[];
}

const everything = anyOf('all(?: events| functions)?|everything|सभी|सब');

/** An x marks the invited in a column of nothing else, and the left out in one that also has Yes or ticks. */
export function markReader(columnValues: string[]): (cell: string) => Mark | undefined {
  const xMeans = columnValues.some((value) => readYesNo(value) === true) ? 'no' : 'yes';
  return (cell) => {
    if (isBlank(cell) && !/\?|^tb/i.test(cell)) return 'blank';
    if (/^[x×]$/i.test(cell)) return xMeans;
    const said = readYesNo(cell) ?? readCount(cell) ?? (everything.test(plainWords(cell)) || undefined);
    if (said === undefined) return undefined;
    return said ? 'yes' : 'no';
  };
}

/** Reads a cell that lists events: "Mehendi, Sangeet" or "All". */
export function eventListReader(events: ListEvent[]): (cell: string) => Marks {
  const findEvent = eventFinder(events);
  return (cell) => {
    if (isBlank(cell)) return { byEvent: new Map(), problems: [] };
    const names =
      findEvent(cell) && !cell.includes(',')
        ? [cell]
        : cell.split(/[,;/|+&]| and | और /, 200).map((name) => name.trim());
    const found = names.filter(Boolean).map((name) => ({ name, event: findEvent(name) }));
    const isAll = everything.test(plainWords(cell));
    const problems = isAll
      ? []
      : found.filter(({ event }) => !event).map(({ name }) => rowProblem('event_unknown', name));
    const listed = events.filter((event) => isAll || found.some((entry) => entry.event === event));
    // A name that was not understood may be any of the others, so they stay as they are.
    const mentioned = problems.length > 0 ? listed : events;
    return {
      byEvent: new Map(mentioned.map((event) => [event.id, listed.includes(event) ? 'yes' : 'blank'])),
      problems,
    };
  };
}

/** A party is invited wherever one of its rows is. */
export function mergeMarks(rows: Marks[]): Marks {
  const byEvent = new Map<string, Mark>();
  for (const [eventId, mark] of rows.flatMap((row) => [...row.byEvent])) {
    const earlier = byEvent.get(eventId);
    if (!earlier || earlier === 'blank' || mark === 'yes') byEvent.set(eventId, mark);
  }
  return { byEvent, problems: rows.flatMap((row) => row.problems) };
}
