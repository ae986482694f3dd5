import { sides } from '@wedding/contract/choices';
import type { Guest } from '@wedding/contract/schemas/guests';
import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { addEvent, addGuest, hostWithWedding, signedInGuest, type Client } from '../support';
import { serverForFile } from '../support/use-server';
import { hostWithEvents, importList, preview, storedGuests } from './support';

const server = await serverForFile();
const exported = (host: Client, query = '') => host.get<string>(`/guests/export.csv${query}`);
const records = (csv: string) => Papa.parse<Record<string, string>>(csv, { header: true, skipEmptyLines: true }).data;

test('has each answer, meal, check-in and note, and no revoked guest', async () => {
  const host = await hostWithEvents(server);
  const asha = await signedInGuest(host, {
    name: 'आशा शर्मा',
    phone: '8123456789',
    eventIds: [host.sangeet.id, host.pheras.id],
  });
  await asha.put(`/events/${host.sangeet.id}/rsvp`, {
    status: 'attending',
    headcount: 3,
    meals: { vegetarian: 2, jain: 1 },
  });
  await asha.put('/me/note', { note: '=HYPERLINK("x"), and a\nwheelchair' });
  const checkIn = { guestId: asha.guest.id, eventId: host.sangeet.id, byUserId: host.userId };
  await server.context.db.write((tx) =>
    tx
      .insertInto('checkIns')
      .values({ ...checkIn, checkedInAt: Date.parse('2027-02-13T19:05+05:30') })
      .execute(),
  );
  await host.post(`/guests/${(await addGuest(host, { name: 'Revoked' })).id}/revoke`);

  expect(records(await exported(host))).toEqual([
    {
      Name: 'आशा शर्मा',
      Phone: '(+91) 81234 56789',
      Side: 'Bride',
      'Party size': '3',
      'Invite status': 'Replied',
      Mehendi: 'No',
      'Mehendi: answer': '',
      'Mehendi: headcount': '',
      'Mehendi: checked in': '',
      Sangeet: 'Yes',
      'Sangeet: answer': 'Attending',
      'Sangeet: headcount': '3',
      'Sangeet: Vegetarian': '2',
      'Sangeet: Jain': '1',
      'Sangeet: Non-vegetarian': '',
      'Sangeet: checked in': '2027-02-13 19:05',
      Pheras: 'Yes',
      'Pheras: answer': 'No reply',
      'Pheras: headcount': '',
      'Pheras: checked in': '',
      Note: `'=HYPERLINK("x"), and a\nwheelchair`,
      'Guest ID': asha.guest.id,
    },
  ]);
});

test('starts with the mark that Excel needs, and has codes only when asked', async () => {
  const host = await hostWithEvents(server);
  await addGuest(host, { code: 'K7PM2XQD' });
  await addGuest(host, { code: '2345E678' });
  const response = await fetch(`${server.url}/guests/export.csv`, { headers: host.headers });
  expect(response.headers.get('content-type')).toBe('text/csv; charset=utf-8');
  const csv = Buffer.from(await response.arrayBuffer()).toString();
  expect(csv).toMatch(/^\ufeffName,/);
  expect(csv).not.toContain('K7PM2XQD');
  expect(records(await exported(host, '?codes=true')).map((row) => row['Invite code'])).toEqual([
    'K7PM2XQD',
    '2345 E678',
  ]);
});

test('a name or phone corrected in the export changes that guest, and a copied row is a new one', async () => {
  const host = await hostWithEvents(server);
  const asha = await addGuest(host, { phone: '8123456701' });
  const ravi = await addGuest(host, { name: 'Ravi', phone: '8123456702' });
  const [first, second] = records(await exported(host));
  const edited = [
    { ...first, Name: 'Tara', Phone: '8123456709' },
    { ...first, Name: 'Asha Verma' },
    { ...second, Phone: '8123456703' },
  ];
  await importList(host, Papa.unparse(edited));
  expect(await storedGuests(host)).toMatchObject([
    { id: asha.id, name: 'Asha Verma' },
    { id: ravi.id, phone: '+918123456703' },
    { name: 'Tara' },
  ]);
});

test("the template's headings are all understood", async () => {
  const host = await hostWithEvents(server);
  const template = await host.get<string>('/guests/template.csv');
  expect(template).toBe('Name,Phone,Side,Party size,Mehendi,Sangeet,Pheras\r\n');
  const { rows } = await preview(host, `${template}Asha,8123456701,Bride,2,,Yes,`);
  expect(rows).toMatchObject([{ phone: '+918123456701', side: 'bride', partySizeMax: 2, eventIds: [host.sangeet.id] }]);
});

const awkward = [
  'Raj',
  'raj',
  'Total',
  'Name',
  'Bride',
  '-',
  'N/A',
  '???',
  '=1+1',
  "'=1",
  '+91',
  '@home',
  '="x"',
  'a,"b"',
  'A\n B',
  'a;b\tc',
  'कमला जी',
  '007',
];
const anyName = fc.oneof(
  fc.constantFrom(...awkward),
  fc.string({ unit: 'grapheme', minLength: 1, maxLength: 12 }).filter((name) => /[\p{L}\p{N}]/u.test(name)),
);
const anyEventName = fc.oneof(
  fc.constantFrom('Sangeet', 'Lunch', 'Phone', 'Family', 'Note', 'Invite status', 'Guests', 'Max', 'Tea RSVP'),
  anyName,
);
const anyGuest = fc.record({
  name: anyName,
  phone: fc.constantFrom(
    null,
    '+918123456701',
    '+918123000000',
    '+12015550123',
    '+447400123456',
    '+911123456789',
    '+390236618300',
  ),
  side: fc.constantFrom(...sides),
  partySizeMax: fc.integer({ min: 1, max: 10 }),
  invited: fc.array(fc.boolean(), { minLength: 4, maxLength: 4 }),
});
const anyEvents = fc.array(
  fc.record({ name: anyEventName, audience: fc.constantFrom('everyone', 'selected'), mealsOn: fc.boolean() }),
  { maxLength: 4 },
);

test('any export holds no formula and imports again with no change', async () => {
  const host = await hostWithWedding(server);
  const property = fc.asyncProperty(
    anyEvents,
    fc.array(anyGuest, { minLength: 1, maxLength: 8 }),
    fc.boolean(),
    async (events, guests, codes) => {
      const eventIds: string[] = [];
      for (const event of events) eventIds.push((await addEvent(host, event)).id);
      const added: Guest[] = [];
      try {
        for (const { invited, ...guest } of guests)
          added.push(await addGuest(host, { ...guest, eventIds: eventIds.filter((_, at) => invited[at]) }));
        const csv = await exported(host, `?codes=${codes}`);
        expect(
          Papa.parse<string[]>(csv)
            .data.flat()
            .filter((cell) => /^\s*[=+\-@]/.test(cell)),
        ).toEqual([]);
        const { rows } = await importList(host, csv);
        expect(rows.map(({ action, guestId, problems }) => [action, guestId, problems])).toEqual(
          added.map(({ id }) => ['unchanged', id, []]),
        );
        expect(await storedGuests(host)).toEqual(added);
      } finally {
        await Promise.all([
          ...added.map(({ id }) => host.delete(`/guests/${id}`)),
          ...eventIds.map((id) => host.delete(`/events/${id}`)),
        ]);
      }
    },
  );
  await fc.assert(property, { seed: 2027, numRuns: 60 });
});
