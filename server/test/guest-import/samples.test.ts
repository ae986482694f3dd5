import type { InviteFields } from '@wedding/contract/schemas/import';
import { describe, expect, test } from 'vitest';
import expected from '../fixtures/guest-lists/expected.json';
import { serverForFile } from '../support/use-server';
import { codesOf, eventNames, hostWithEvents, importList, preview, sampleList, storedGuests } from './support';

const server = await serverForFile();

describe.each(Object.entries(expected))('%s', (file, guests) => {
  test('is previewed, saved, and changes nothing the second time', async () => {
    const host = await hostWithEvents(server);
    const shown = ({ name, phone, side, partySizeMax, eventIds }: InviteFields) => ({
      name,
      phone,
      side,
      partySizeMax,
      events: eventNames(host, eventIds),
    });

    const added = (await preview(host, sampleList(file))).rows.filter(({ action }) => action === 'add');
    expect(added.map((row) => ({ ...shown(row), flagged: row.problems.length > 0 }))).toEqual(guests);
    expect(await storedGuests(host)).toEqual([]);

    await importList(host, sampleList(file));
    const saved = await storedGuests(host);
    expect(saved.map(shown)).toEqual(added.map(shown));

    const again = await importList(host, sampleList(file));
    expect(again.rows.filter(({ action }) => action === 'unchanged')).toHaveLength(guests.length);
    expect(await storedGuests(host)).toEqual(saved);
  });
});

test('each problem names its cause and its row', async () => {
  const { rows } = await preview(await hostWithEvents(server), sampleList('needs-attention.csv'));
  expect(rows.map((row) => [row.line, row.action, codesOf(row)])).toEqual([
    [2, 'add', ['phone_digits_lost']],
    [3, 'add', ['phone_unreadable']],
    [4, 'add', []],
    [5, 'add', ['shared_phone']],
    [6, 'add', ['phone_several', 'size_unreadable']],
    [7, 'skip', ['no_name']],
    [8, 'add', []],
    [9, 'skip', ['totals_row']],
  ]);
  expect(rows[3]?.problems[0]?.message).toBe('Ravi Menon has the same phone. Both guests are kept.');
});

test.each([
  ['windows-excel.csv', [4, 6, 7]],
  ['workbook.xlsx', [4, 5, 6]],
])('rows of %s have the numbers that a spreadsheet shows', async (file, lines) => {
  const { rows } = await preview(await hostWithEvents(server), sampleList(file));
  expect(rows.map(({ line }) => line)).toEqual(lines);
});
