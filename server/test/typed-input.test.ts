import type { Guest } from '@wedding/contract/schemas/guests';
import { expect, test } from 'vitest';
import { addEvent, addGuest, hostWithWedding, lastCodeFor, somePhone } from './support';
import { serverForFile } from './support/use-server';

const server = await serverForFile({ now: '2027-02-01T12:00:00+05:30' });
const host = await hostWithWedding(server);

test.each(['2027-02-14T19:00', '2027-02-14T19:00+05:30', '2027-02-14T13:30Z', '2027-02-14T08:30:00.000-05:00'])(
  '%s is seven in the evening at the venue',
  async (startsAt) => {
    const event = await addEvent(host, { startsAt, endsAt: '2027-02-15T01:00' });
    expect(event.startsAt).toBe('2027-02-14T19:00:00+05:30');
  },
);

test.each(['startDate', 'endDate', 'replyBy'])('the year 0027 is refused as a %s', async (field) => {
  const reply = await host.send('PATCH', `/weddings/${host.wedding.id}`, { [field]: '0027-02-14' });
  expect(reply).toMatchObject({ status: 400, body: { fields: { [field]: { code: 'invalid' } } } });
});

test('null empties an optional text, and leaving it out keeps it', async () => {
  const { id } = await addEvent(host, { address: 'Civil Lines', notes: 'Bring a shawl' });
  expect(await host.patch(`/events/${id}`, { address: null })).toMatchObject({ address: '', notes: 'Bring a shawl' });
});

test('a name must have something to see', async () => {
  const reply = await host.send('POST', '/guests', { name: '\u200b \u200e', side: 'both', partySizeMax: 1 });
  expect(reply.body.fields).toEqual({ name: { code: 'required' } });
  expect((await addGuest(host, { name: '👨‍👩‍👧' })).name).toBe('👨‍👩‍👧');
});

test('half an emoji is stored as one character', async () => {
  expect((await addGuest(host, { name: 'Asha 🌸'.slice(0, -1) })).name).toBe('Asha \ufffd');
});

test.each(['९८७६५ ४३२१०', '૯૮૭૬૫ ૪૩૨૧૦', '৯৮৭৬৫ ৪৩২১০', '௯௮௭௬௫ ௪௩௨௧௦'])('%s is a phone number', async (phone) => {
  expect((await addGuest(host, { phone })).phone).toBe('+919876543210');
});

test('a code is recognised with the marks that were copied along with it', async () => {
  const { id, inviteCode, inviteUrl } = await addGuest(host);
  for (const code of [`*${inviteCode}*`, `"${inviteCode}".`, inviteUrl.replace('#', '%23')]) {
    expect(await server.stranger.post('/guest/session', { code })).toMatchObject({ guest: { id } });
  }
});

test.each(['application/json', 'application/x-www-form-urlencoded', 'text/plain'])(
  'a request with no body may be labelled %s',
  async (type) => {
    const { id } = await addGuest(host);
    const labelled = host.with({ 'content-type': type });
    expect((await labelled.post<Guest>(`/guests/${id}/sent`)).inviteStatus).toBe('sent');
    expect((await labelled.post<Guest>(`/guests/${id}/revoke`)).codeStatus).toBe('revoked');
  },
);

test('JSON that is labelled as a form is refused with the reason', async () => {
  const asForm = host.with({ 'content-type': 'application/x-www-form-urlencoded' });
  const { status, body } = await asForm.send('POST', '/announcements', { title: 'Bus', body: 'At six' });
  expect(status).toBe(400);
  expect(body.message).toContain('application/json');
});

test('a one-time code may be typed in Hindi digits, and pasted with direction marks', async () => {
  const phone = somePhone();
  await server.stranger.post('/host/otp', { phone });
  const inHindi = lastCodeFor(server, phone).replace(/\d/g, (digit) => '०१२३४५६७८९'.charAt(Number(digit)));
  expect(await server.stranger.post('/host/verify', { phone, code: `\u200e${inHindi}` })).toHaveProperty('token');
});

test('an import counts an emoji as one character, as the guest form does', async () => {
  const name = '🌸'.repeat(100);
  const form = new FormData();
  form.append('file', new Blob([`Name,Side\n${name},Bride\n`]), 'guests.csv');
  expect(await host.post('/guests/import?dryRun=true', form)).toMatchObject({ rows: [{ action: 'add', name }] });
});
