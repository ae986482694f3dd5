import type { Side } from '@wedding/contract/choices';
import type { RowProblemCode } from '@wedding/contract/errors/import';
import { limits } from '@wedding/contract/limits';
import type { RowMend, RowProblem } from '@wedding/contract/schemas/import';
import type { CountryCode } from 'libphonenumber-js/max';
import { mergeMarks, type Mark, type Marks } from './cells/events';
import { readPhones } from './cells/phone';
import type { SideReader } from './cells/side';
import { readSize } from './cells/size';
import type { Entry, Readers } from './entries';
import { rowProblem, type Reading } from './problems';
import { isBlank, nameKey, tidyText } from './text';

/** What the file says about one invite. A field that it leaves open is undefined. */
export interface Invite {
  sheet: number;
  line: number;
  skipped: boolean;
  guestId: string;
  name: string;
  phone?: string;
  side?: Side;
  partySizeMax?: number;
  marks: Map<string, Mark>;
  problems: RowProblem[];
}

export type Party = [Entry, ...Entry[]];

export function groupParties(entries: Entry[]): Party[] {
  const parties = new Map<string | Entry, Party>();
  for (const entry of entries) {
    const key = entry.party && !entry.notAGuest ? nameKey(entry.party) : entry;
    const party = parties.get(key);
    if (party) party.push(entry);
    else parties.set(key, [entry]);
  }
  return [...parties.values()];
}

/** A party's name, unless it is only a number that ties rows together. */
function nameOf(party: Party): string {
  const [first] = party;
  if (!/^(?:[a-z]{0,2}[\s#-]*\d+)?$/i.test(first.party)) return first.party;
  const people = party.map(({ person }) => person).filter(Boolean);
  const together = people.join(people.length === 2 ? ' & ' : ', ');
  return together.length > limits.name ? (people[0] ?? '') : together;
}

/** A line such as ***** or ``` between parts of a list. */
const divider = /^[\p{P}\s`=~+|]+$/u;

function nameProblem(name: string, isExported: boolean): RowProblemCode | undefined {
  if (!name) return 'no_name';
  if ([...name].length > limits.name) return 'name_too_long';
  if (isExported) return undefined;
  // Excel's plain "CSV" writes a question mark for each Hindi letter.
  if (/\?\?|\ufffd/.test(name)) return 'name_garbled';
  return divider.test(name) ? 'no_name' : undefined;
}

function readSide(party: Party, sides: SideReader): Reading<Side> {
  const read = party.filter(({ side }) => !isBlank(side)).map(({ side }) => ({ cell: side, side: sides.ofCell(side) }));
  const named = new Set(read.flatMap(({ side }) => side ?? []));
  return {
    value: named.size > 1 ? 'both' : ([...named][0] ?? party[0].sectionSide),
    problems: read.filter(({ side }) => !side).map(({ cell }) => rowProblem('side_unreadable', cell)),
  };
}

const mostProblems = 10;

export function readInvite(
  party: Party,
  sheet: number,
  readers: Readers,
  country: CountryCode,
  mend?: RowMend,
): Invite {
  const [first] = party;
  const name = mend?.name === undefined ? nameOf(party) : tidyText(mend.name);
  const notAGuest = mend?.name === undefined ? first.notAGuest : undefined;
  const skipReason = mend?.leaveOut ? 'left_out' : (notAGuest ?? nameProblem(name, !!first.guestId));

  const phoneCells =
    mend?.phone === undefined ? party.flatMap(({ phones }) => phones) : [{ text: mend.phone, callingCode: '' }];
  const phone = readPhones(phoneCells, country);
  const side = mend?.side ? { value: mend.side, problems: [] } : readSide(party, readers.sides);
  const size = mend?.partySizeMax
    ? { value: mend.partySizeMax, problems: [] }
    : readSize(party.map((entry) => entry.size));
  const marks: Marks = mend?.eventIds
    ? {
        byEvent: new Map(readers.events.map(({ id }) => [id, mend.eventIds?.includes(id) ? 'yes' : 'no'])),
        problems: [],
      }
    : mergeMarks(party.map((entry) => entry.marks));

  return {
    sheet,
    line: first.line,
    skipped: !!skipReason,
    guestId: first.guestId,
    name: name.slice(0, 2 * limits.name),
    phone: phone.value,
    side: side.value,
    partySizeMax: size.value,
    marks: marks.byEvent,
    problems: skipReason
      ? [rowProblem(skipReason)]
      : [phone, side, size, marks].flatMap(({ problems }) => problems).slice(0, mostProblems),
  };
}
