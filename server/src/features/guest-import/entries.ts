import type { Side } from '@wedding/contract/choices';
import type { RowProblemCode } from '@wedding/contract/errors/import';
import type { ColumnMeaning } from '@wedding/contract/schemas/import';
import { eventListReader, markReader, mergeMarks, type Marks } from './cells/events';
import { looksLikePhone } from './cells/phone';
import type { SideReader } from './cells/side';
import type { SizeCells } from './cells/size';
import { namesGuests, type Column, type ColumnReader } from './columns';
import type { ListEvent } from './event-titles';
import type { SheetRow } from './file/sheet';
import { visitPaced } from './pace';
import { rowProblem } from './problems';
import type { Table } from './table';
import { anyOf, isBlank, plainWords, remembering } from './text';
import { saysMobile } from './titles';

/** One row, with its cells sorted by meaning. */
export interface Entry {
  line: number;
  /** Why the row is no guest. */
  notAGuest?: RowProblemCode;
  guestId: string;
  person: string;
  party: string;
  phones: { text: string; callingCode: string }[];
  side: string;
  /** From the sheet's name or the heading of the row's section. */
  sectionSide?: Side;
  size: SizeCells;
  marks: Marks;
}

export interface Readers {
  events: ListEvent[];
  sides: SideReader;
  columns: ColumnReader;
}

const totalWord = '(?:(?:grand|sub) ?)?totals?';
const totals = anyOf(
  `${totalWord}(?: .*)?`,
  `.* ${totalWord}`,
  '(?:कुल|योग|कुल योग|महायोग)(?: (?:मेहमान|अतिथि|संख्या|लोग))?',
  'sum',
);

function entryReader(columns: Column[], events: ListEvent[]) {
  const places = new Map<ColumnMeaning, number[]>();
  columns.forEach(({ meaning }, at) => places.set(meaning, [...(places.get(meaning) ?? []), at]));
  const placesOf = (meaning: ColumnMeaning) => places.get(meaning) ?? [];
  const eventColumns = events.flatMap((event) =>
    placesOf(`event:${event.id}`).map((at) => ({
      at,
      event,
      read: remembering(markReader(columns[at]?.values ?? [])),
    })),
  );
  const readEventList = remembering(eventListReader(events));
  const isMobileLabel = remembering(saysMobile);

  return ({ line, cells }: SheetRow): Entry => {
    const all = (meaning: ColumnMeaning) => placesOf(meaning).map((at) => cells[at] ?? '');
    const one = (meaning: ColumnMeaning) => all(meaning).find(Boolean) ?? '';
    const guestId = one('guestId');
    // An exported name is the guest's, however odd.
    const namePart = (meaning: ColumnMeaning) =>
      all(meaning)
        .filter((cell) => (guestId ? cell : !isBlank(cell) || cell.includes('??')))
        .join(' ');

    const [full, first, last] = [namePart('name'), namePart('firstName'), namePart('lastName')];
    const isWhole = full && (first || full.endsWith(last));
    const person = isWhole ? full : [full || first, namePart('middleName'), last].filter(Boolean).join(' ');

    // Google Contacts labels each number in the cell before it.
    const isMobile = (at: number) =>
      isMobileLabel(columns[at]?.title ?? '') ||
      (columns[at - 1]?.meaning === 'ignore' && isMobileLabel(cells[at - 1] ?? ''));
    const callingCode = /\d{1,3}/.exec(one('countryCode').replace(/^00/, ''))?.[0] ?? '';
    const phones = placesOf('phone')
      .toSorted((a, b) => Number(isMobile(b)) - Number(isMobile(a)))
      .map((at) => ({ text: cells[at] ?? '', callingCode }));

    const marks: Marks = { byEvent: new Map(), problems: [] };
    for (const { at, event, read } of eventColumns) {
      const mark = read(cells[at] ?? '');
      if (mark) marks.byEvent.set(event.id, mark);
      else marks.problems.push(rowProblem('event_unreadable', `${event.name}: ${cells[at]}`));
    }

    return {
      line,
      guestId,
      person,
      party: namePart('party'),
      phones,
      side: one('side'),
      size: { size: one('size'), adults: one('adults'), children: all('children'), plusOnes: all('plusOnes') },
      marks: places.has('events') ? mergeMarks([marks, ...all('events').map(readEventList)]) : marks,
    };
  };
}

const rowText = ({ cells }: SheetRow) => cells.filter(Boolean).join('\t').toLowerCase();

export async function readEntries(table: Table, { events, sides, columns }: Readers): Promise<Entry[]> {
  const topRows = new Set(table.top.map(rowText));
  const ownSide = (text: string) => {
    const side = sides.ofHeading(text);
    return side === 'both' ? undefined : side;
  };
  const titleSide = table.top
    .flatMap(({ cells }) => (cells.filter(Boolean).length === 1 ? (ownSide(cells.join(' ')) ?? []) : []))
    .at(-1);
  let sectionSide: Side | undefined = titleSide ?? ownSide(table.name);
  let readEntry = entryReader(table.columns, events);

  /** Headings further down start a list of their own, perhaps in another order. */
  function followHeadings({ cells }: SheetRow): boolean {
    const meanings = cells.map(columns.ofTitle).filter((meaning) => meaning !== 'ignore');
    if (new Set(meanings).size < 2 || !namesGuests(meanings)) return false;
    const known = (title: string) => table.columns.find((column) => column.title.toLowerCase() === title.toLowerCase());
    readEntry = entryReader(
      cells.map((title) => known(title) ?? { title, meaning: columns.ofTitle(title), values: [] }),
      events,
    );
    return true;
  }

  function whyNotAGuest(row: SheetRow, entry: Entry): RowProblemCode | undefined {
    if (entry.guestId.length === 36 || entry.phones.some(({ text }) => looksLikePhone(text))) return undefined;
    const filled = row.cells.filter(Boolean);
    const name = entry.person || entry.party;
    const mayBeHeadings = !name || columns.ofTitle(name) !== 'ignore';
    if ((mayBeHeadings && followHeadings(row)) || topRows.has(rowText(row))) return 'heading_row';
    if ((name ? [name] : filled).some((cell) => totals.test(plainWords(cell)))) return 'totals_row';
    const [only = '', ...others] = filled;
    const side = others.length === 0 && !sides.isPartnerName(only) ? sides.ofHeading(only) : undefined;
    if (!side) return undefined;
    sectionSide = side;
    return 'heading_row';
  }

  const entries: Entry[] = [];
  await visitPaced(table.rows, (row) => {
    const entry = readEntry(row);
    entries.push({ ...entry, notAGuest: whyNotAGuest(row, entry), sectionSide });
  });
  return entries;
}
