import { setImmediate as nextTurn } from 'node:timers/promises';
import type { InviteStatus, RsvpStatus, Side } from '@wedding/contract/choices';
import { spaceCode } from '@wedding/contract/rules/invite-code';
import type { Guest } from '@wedding/contract/schemas/guests';
import type { MealChoice } from '@wedding/contract/schemas/weddings';
import Papa from 'papaparse';
import type { Context } from '../../context';
import type { EventRow } from '../../db/tables/core';
import { guestPage } from '../guests/list';
import { toWedding } from '../weddings/present';
import type { WeddingSnapshot } from '../weddings/snapshot';
import { titledEvents } from './event-titles';
import { shieldFormula } from './text';

type ExportColumn = [title: string, cell: (guest: Guest) => string | number | undefined];

// Without it Excel reads the file in the computer's own code page, and Hindi is lost.
const byteOrderMark = '\ufeff';
const sideWords: Record<Side, string> = { bride: 'Bride', groom: 'Groom', both: 'Both' };
const statusWords: Record<InviteStatus, string> = {
  not_sent: 'Not sent',
  sent: 'Sent',
  opened: 'Opened',
  replied: 'Replied',
};
const answerWords: Record<RsvpStatus, string> = { attending: 'Attending', maybe: 'Maybe', declined: 'Not attending' };

const inviteColumns: ExportColumn[] = [
  ['Name', ({ name }) => name],
  // A spreadsheet takes "+91 …" for a formula or a number, and "(+91) …" for text.
  ['Phone', ({ phoneDisplay }) => phoneDisplay?.replace(/^(\+\d+) /, '($1) ')],
  ['Side', ({ side }) => sideWords[side]],
  ['Party size', ({ partySizeMax }) => partySizeMax],
];

const codeColumns: ExportColumn[] = [
  // A code such as 2345E678 would be read as a number.
  ['Invite code', ({ inviteCode }) => (/^\d+(?:E\d+)?$/.test(inviteCode) ? spaceCode(inviteCode) : inviteCode)],
  ['Invite link', ({ inviteUrl }) => inviteUrl],
];

function eventColumns({ id, mealsOn }: EventRow, title: string, mealChoices: MealChoice[]): ExportColumn[] {
  const isInvited = (guest: Guest) => guest.eventIds.includes(id);
  const rsvpOf = (guest: Guest) => guest.rsvps.find(({ eventId }) => eventId === id);
  const answerOf = (guest: Guest) => {
    const rsvp = rsvpOf(guest);
    return rsvp ? answerWords[rsvp.status] : 'No reply';
  };
  const checkInOf = (guest: Guest) => guest.checkIns.find(({ eventId }) => eventId === id)?.checkedInAt;
  return [
    [title, (guest) => (isInvited(guest) ? 'Yes' : 'No')],
    [`${title}: answer`, (guest) => (isInvited(guest) ? answerOf(guest) : undefined)],
    [`${title}: headcount`, (guest) => rsvpOf(guest)?.headcount],
    ...(mealsOn ? mealChoices : []).map((meal): ExportColumn => [
      `${title}: ${meal.name}`,
      (guest) => rsvpOf(guest)?.meals?.[meal.id],
    ]),
    [`${title}: checked in`, (guest) => checkInOf(guest)?.slice(0, 16).replace('T', ' ')],
  ];
}

const csvLines = (rows: (string | number | undefined)[][]): string =>
  rows.length === 0
    ? ''
    : `${Papa.unparse(rows.map((cells) => cells.map((cell) => shieldFormula(String(cell ?? '')))))}\r\n`;

/** Every guest who counts in the totals, so no revoked one. */
export async function exportGuests(context: Context, snapshot: WeddingSnapshot, withCodes: boolean): Promise<string> {
  const { mealChoices } = toWedding(context, snapshot.wedding);
  const columns: ExportColumn[] = [
    ...inviteColumns,
    ['Invite status', ({ inviteStatus }) => statusWords[inviteStatus]],
    ...(withCodes ? codeColumns : []),
    ...titledEvents([...snapshot.events]).flatMap(({ event, title }) => eventColumns(event, title, mealChoices)),
    ['Note', ({ note }) => note],
    ['Guest ID', ({ id }) => id],
  ];

  let csv = byteOrderMark + csvLines([columns.map(([title]) => title)]);
  let cursor: string | undefined;
  do {
    const page = await guestPage(context, snapshot, { cursor });
    const active = page.items.filter(({ codeStatus }) => codeStatus === 'active');
    csv += csvLines(active.map((guest) => columns.map(([, cell]) => cell(guest))));
    cursor = page.nextCursor;
    await nextTurn();
  } while (cursor);
  return csv;
}

/** Headings alone: an example row would be imported by whoever forgot to delete it. */
export const templateFor = ({ events }: WeddingSnapshot): string =>
  byteOrderMark +
  csvLines([[...inviteColumns.map(([title]) => title), ...titledEvents([...events]).map(({ title }) => title)]]);
