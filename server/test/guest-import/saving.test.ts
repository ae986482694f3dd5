import { limits } from '@wedding/contract/limits';
import type { ImportResult } from '@wedding/contract/schemas/import';
import { strToU8, zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import { addGuest, listen, signedInGuest } from '../support';
import { serverForFile } from '../support/use-server';
import {
  codesOf,
  csvOf,
  eventNames,
  hostWithEvents,
  importList,
  listForm,
  manyGuests,
  preview,
  refusalOf,
  storedGuests,
  workbookOf,
} from './support';

const server = await serverForFile();
const outcomes = ({ rows }: ImportResult) => rows.map((row) => [row.action, ...(codesOf(row) ?? [])].join(' '));

describe('importing onto stored guests', () => {
  test('changes only what the file has, keeps the code, and tells hosts and guest', async () => {
    const host = await hostWithEvents(server);
    const asha = await signedInGuest(host, { phone: '8123456701' });
    const [hostSocket, guestSocket] = [await listen(server, host), await listen(server, asha)];

    const { rows } = await importList(host, 'Name,Phone,Pax,Mehendi\nASHA  sharma,081234 56701,5,');
    expect(rows).toMatchObject([{ action: 'update', before: { partySizeMax: 3, eventIds: asha.guest.eventIds } }]);
    expect(await storedGuests(host)).toMatchObject([
      {
        name: 'Asha Sharma',
        side: 'bride',
        partySizeMax: 5,
        inviteCode: asha.guest.inviteCode,
        eventIds: [host.sangeet.id, host.pheras.id],
      },
    ]);
    await expect.poll(() => hostSocket.messages).toContainEqual({ type: 'guests.changed', data: {} });
    await guestSocket.next('invite.changed');
    await guestSocket.next('events.changed');
  });

  test('empty and unreadable cells erase nothing', async () => {
    const host = await hostWithEvents(server);
    await addGuest(host, { phone: '8123456701' });
    expect(outcomes(await importList(host, 'Name,Phone,Side,Pax\nAsha Sharma,,,', { defaultSide: 'groom' }))).toEqual([
      'unchanged',
    ]);
    expect(outcomes(await importList(host, 'Name,Phone,Side,Pax\nAsha Sharma,81234,Office,lots'))).toEqual([
      'unchanged phone_unreadable side_unreadable size_unreadable',
    ]);
  });

  test('a lone namesake gains a phone; with two phones they are two guests', async () => {
    const host = await hostWithEvents(server);
    await addGuest(host);
    expect(outcomes(await importList(host, 'Name,Phone\nAsha Sharma,8123456701'))).toEqual(['update']);
    expect(outcomes(await importList(host, 'Name,Phone\nAsha Sharma,8123456702'))).toEqual(['add same_name']);
    expect(outcomes(await preview(host, 'Name,Phone\nAsha Sharma,'))).toEqual(['add same_name']);
  });

  test('namesakes in one file are both kept, a repeated row is not, and a second import adds nobody', async () => {
    const host = await hostWithEvents(server);
    const list = 'Name,Phone,Pax\nRaj,,2\nRaj,,3\nRaj,8123456701,4\nRaj,8123456701,4';
    expect(outcomes(await importList(host, list))).toEqual([
      'add',
      'add same_name',
      'add same_name',
      'skip duplicate_row',
    ]);
    expect(outcomes(await importList(host, list))).toEqual([
      'unchanged',
      'unchanged',
      'unchanged',
      'skip duplicate_row',
    ]);
  });

  test('an answer is not undone by a lower size or a blank, only by No', async () => {
    const host = await hostWithEvents(server);
    const asha = await signedInGuest(host);
    await asha.put(`/events/${host.mehendi.id}/rsvp`, { status: 'attending', headcount: 3 });
    expect(outcomes(await importList(host, 'Name,Pax,Mehendi\nAsha Sharma,2,'))).toEqual([
      'unchanged event_answered size_below_rsvp',
    ]);
    expect((await storedGuests(host))[0]?.rsvps).toMatchObject([{ headcount: 3 }]);
    const { rows } = await importList(host, 'Name,Mehendi\nAsha Sharma,No');
    expect(eventNames(host, rows[0]?.eventIds ?? [])).toEqual(['Sangeet', 'Pheras']);
  });

  test('a revoked guest is not let back in', async () => {
    const host = await hostWithEvents(server);
    await host.post(`/guests/${(await addGuest(host)).id}/revoke`);
    expect(outcomes(await importList(host, 'Name\nAsha Sharma'))).toEqual(['unchanged guest_revoked']);
    expect(await storedGuests(host)).toMatchObject([{ codeStatus: 'revoked' }]);
  });

  test('a retry gets the first result, and two hosts at once add each guest once', async () => {
    const host = await hostWithEvents(server);
    const retrying = host.with({ 'idempotency-key': 'one' });
    expect(outcomes(await importList(retrying, 'Name\nA\nB'))).toEqual(['add', 'add']);
    expect(outcomes(await importList(retrying, 'Name\nA\nB'))).toEqual(['add', 'add']);
    await Promise.all([1, 2, 3].map(() => importList(host, csvOf(manyGuests(600)))));
    expect(await storedGuests(host)).toHaveLength(602);
  });

  test('pasted cells may come as a plain field', async () => {
    const form = new FormData();
    form.set('file', 'नाम\tPax\nकमला\t2');
    const { rows } = await (await hostWithEvents(server)).post<ImportResult>('/guests/import', form);
    expect(rows).toMatchObject([{ name: 'कमला', partySizeMax: 2 }]);
  });
});

describe('refusals', async () => {
  const host = await hostWithEvents(server);

  test.each([
    ['an old .xls', Buffer.from('d0cf11e0a1b11ae1', 'hex'), 'import_old_excel'],
    ['a PDF', '%PDF-1.7\n', 'import_pdf'],
    ['a vCard', 'BEGIN:VCARD\nFN:Asha\nEND:VCARD', 'import_vcard'],
    ['a picture', Buffer.from('89504e470d0a1a0a0000000d', 'hex'), 'import_not_a_list'],
    ['a web page', '<html><table><tr><td>Name', 'import_not_a_list'],
    ['a Word document', zipSync({ 'word/document.xml': strToU8('<document/>') }), 'import_not_a_list'],
    ['half a workbook', workbookOf({ Guests: manyGuests(50) }).subarray(0, 600), 'import_not_a_list'],
    ['an empty file', '', 'import_empty'],
    ['headings alone', 'Name,Phone\n', 'import_empty'],
    ['a file just past the limit', Buffer.alloc(limits.importBytes + 1, 'a'), 'import_too_large'],
    ['a file far past the limit', Buffer.alloc(2 * limits.importBytes, 'a'), 'import_too_large'],
    ['millions of rows', `Name\n${'a\n'.repeat(3_000_000)}`, 'import_too_many_rows'],
    [
      'a value in the last cell of a sheet',
      workbookOf({ Guests: '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>' }),
      'import_unpacks_too_large',
    ],
  ])('%s', async (_, content, code) => {
    expect(await refusalOf(host, content)).toMatchObject({ code });
  });

  test('a workbook that unpacks hugely, whatever size it declares', async () => {
    const huge = Buffer.from(workbookOf({ Guests: ' '.repeat(limits.importUnpackedBytes + 1) }));
    expect(await refusalOf(host, huge)).toMatchObject({ status: 413, code: 'import_unpacks_too_large' });
    const declaredSizeAt = 22;
    huge.writeUInt32LE(1000, declaredSizeAt);
    expect(await refusalOf(host, huge)).toMatchObject({ status: 413, code: 'import_unpacks_too_large' });
  });

  test('no file, or options that are not valid', async () => {
    expect((await host.send('POST', '/guests/import', {})).body.code).toBe('import_file_missing');
    expect((await host.send('POST', '/guests/import', new FormData())).body.code).toBe('import_file_missing');
    const form = listForm('Name\nA');
    form.set('options', '{');
    expect((await host.send('POST', '/guests/import', form)).body.fields).toHaveProperty('options');
    expect(await refusalOf(host, 'Name\nA', { mends: [{ line: 2, partySizeMax: 11 }] })).toMatchObject({ status: 400 });
  });

  test('a list that would pass the limit of guests saves nothing, and one that reaches it is saved', async () => {
    const full = await hostWithEvents(server);
    await addGuest(full);
    const tooMany = `${csvOf(manyGuests(limits.guestsPerWedding))}\nAsha Sharma,,Groom`;
    expect(await refusalOf(full, tooMany)).toMatchObject({ code: 'too_many_guests', limit: limits.guestsPerWedding });
    expect(await storedGuests(full)).toMatchObject([{ side: 'bride' }]);
    const { rows } = await importList(full, workbookOf({ Guests: manyGuests(limits.guestsPerWedding - 1) }));
    expect(rows.filter(({ action }) => action === 'add')).toHaveLength(limits.guestsPerWedding - 1);
  });
});
