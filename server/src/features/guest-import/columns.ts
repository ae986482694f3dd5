import type { ColumnMeaning } from '@wedding/contract/schemas/import';
import { readCount } from './cells/count';
import { looksLikePhone } from './cells/phone';
import type { SideReader } from './cells/side';
import { readYesNo } from './cells/yes-no';
import { eventFinder, titledEvents, type ListEvent } from './event-titles';
import { anyOf, isBlank, plainWords } from './text';
import { fieldOfTitle } from './titles';

export interface Column {
  title: string;
  meaning: ColumnMeaning;
  /** Some of its cells, none of them empty. */
  values: string[];
}

const repeatable: ColumnMeaning[] = ['ignore', 'phone', 'children', 'plusOnes'];
const addressBookTitle = anyOf('business (?:phone|fax)', 'phone 1 value');
const vagueTitle = anyOf(
  'guests?|invitees?|persons?|people|members|contact|number|invited?|invitation|party|family|household',
);
const awaitsAnswer = /^(?:no response|not invited)$/i;

export const namesGuests = (meanings: ColumnMeaning[]): boolean =>
  meanings.some((meaning) => meaning === 'name' || meaning === 'firstName' || meaning === 'party');

function mostly(values: string[], test: (value: string) => boolean): boolean {
  const filled = values.filter((value) => !isBlank(value));
  return filled.filter(test).length > filled.length / 2;
}

export function columnReader(events: ListEvent[], sides: SideReader) {
  const findEvent = eventFinder(events);
  const exported = new Map(titledEvents(events).map(({ event, title }) => [title, event]));

  function ofTitle(title: string): ColumnMeaning {
    // The export's "Sangeet: headcount" and the like report answers.
    if (!exported.has(title) && exported.has(title.slice(0, Math.max(0, title.lastIndexOf(': '))))) return 'ignore';
    const field = fieldOfTitle(title);
    const event = exported.get(title) ?? (field || !title ? undefined : findEvent(title));
    return event ? `event:${event.id}` : (field ?? 'ignore');
  }

  function ofValues(values: string[]): ColumnMeaning {
    if (mostly(values, looksLikePhone)) return 'phone';
    if (mostly(values, (value) => readCount(value) !== undefined)) {
      const isSerial = values.length > 2 && values.every((value, index) => Number(value) === index + 1);
      return isSerial ? 'ignore' : 'size';
    }
    if (mostly(values, (value) => sides.ofHeading(value) !== undefined)) return 'side';
    return mostly(values, (value) => /\p{L}/u.test(value) && readYesNo(value) === undefined) ? 'name' : 'ignore';
  }

  /** "Guests" may hold names or counts, and "Contact" names or phones: the cells tell which. */
  function settle({ title, values }: Omit<Column, 'meaning'>, isAddressBook: boolean): ColumnMeaning {
    const meaning = ofTitle(title);
    const words = plainWords(title);
    // An address book lists a contact's spouse and children, invited or not.
    if (isAddressBook && (meaning === 'children' || meaning === 'plusOnes')) return 'ignore';
    // Under "Sangeet RSVP" a blank may only mean "no answer yet", unless the column has words for that.
    if (/ rsvp$/.test(words) && !exported.has(title) && !values.some((value) => awaitsAnswer.test(value)))
      return 'ignore';
    if (meaning.startsWith('event:') || !vagueTitle.test(words) || values.length === 0) return meaning;
    const held = ofValues(values);
    if (meaning !== 'party' || held === 'side') return held;
    // Numbers under "Party" could be sizes or the parties' own numbers, so the host must say.
    return held === 'name' ? 'party' : 'ignore';
  }

  /** A field has one column: the first with a plain heading, else the first. */
  function keepOneEach(columns: Column[]): Column[] {
    const isPlain = ({ title }: Column) =>
      exported.has(title) || (!!fieldOfTitle(title) && !vagueTitle.test(plainWords(title)));
    const holders = new Map<ColumnMeaning, Column>();
    for (const column of [...columns.filter(isPlain), ...columns]) {
      if (!holders.has(column.meaning)) holders.set(column.meaning, column);
    }
    return columns.map((column) =>
      repeatable.includes(column.meaning) || holders.get(column.meaning) === column
        ? column
        : { ...column, meaning: 'ignore' },
    );
  }

  function recognise(found: Omit<Column, 'meaning'>[]): Column[] {
    const isAddressBook = found.some(({ title }) => addressBookTitle.test(plainWords(title)));
    const columns = found.map((column) => ({ ...column, meaning: settle(column, isAddressBook) }));
    // Without first names, "Family name" is the invite's name.
    const surname = columns.find(({ meaning }) => meaning === 'lastName');
    if (surname && !namesGuests(columns.map(({ meaning }) => meaning))) surname.meaning = 'name';
    return keepOneEach(columns);
  }

  /** For the host to confirm: nothing is imported on the strength of it. */
  const suggest = (columns: Column[]): Column[] =>
    keepOneEach(
      columns.map((column) => (column.meaning === 'ignore' ? { ...column, meaning: ofValues(column.values) } : column)),
    );

  return { ofTitle, recognise, suggest };
}

export type ColumnReader = ReturnType<typeof columnReader>;
