import { existsSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { HostedWedding } from '@wedding/contract/schemas/weddings';
import { expect, test } from 'vitest';
import { addEvent, hostWithWedding, listen, signedInGuest, signInHost } from './support';
import { serverForFile } from './support/use-server';

const server = await serverForFile({ now: '2027-02-01T10:00Z', env: { PUBLIC_URL: 'https://wedding.example/' } });
const details = {
  partnerA: 'Riya',
  partnerB: 'Dev',
  startDate: '2027-03-01',
  endDate: '2027-03-03',
  moderationOn: true,
};

test('a new wedding has Indian time, the usual meals and a title that follows the names', async () => {
  const host = await hostWithWedding(server);
  const path = `/weddings/${host.wedding.id}`;
  expect(host.wedding).toMatchObject({
    timeZone: 'Asia/Kolkata',
    timeZoneLabel: 'IST',
    role: 'owner',
    linksReachable: true,
  });
  expect(host.wedding.mealChoices.map(({ id }) => id)).toEqual(['vegetarian', 'jain', 'non_vegetarian']);
  expect(await host.patch(path, { partnerB: 'Kabeer' })).toMatchObject({ title: 'Meera & Kabeer', hasOwnTitle: false });
  expect(await host.patch(path, { title: '#MeKa' })).toMatchObject({ title: '#MeKa', hasOwnTitle: true });
  expect(await host.patch(path, { title: '' })).toMatchObject({ title: 'Meera & Kabeer' });
});

test.each([
  [
    { partnerA: '  ', startDate: undefined },
    { fields: { partnerA: { code: 'required' }, startDate: { code: 'required' } } },
  ],
  [{ partnerB: 'x'.repeat(101) }, { fields: { partnerB: { code: 'too_long', limit: 100 } } }],
  [
    { partnerB: 'a\0b', endDate: '2027-02-30' },
    { fields: { partnerB: { code: 'invalid' }, endDate: { code: 'invalid' } } },
  ],
  [{ timeZone: 'Mars/Olympus' }, { fields: { timeZone: { code: 'invalid' } } }],
  [{ endDate: '2027-02-28' }, { code: 'ends_before_start', field: 'endDate' }],
])('%j is refused with the field that is wrong', async (mistake, error) => {
  const account = await signInHost(server);
  expect((await account.send('POST', '/weddings', { ...details, ...mistake })).body).toMatchObject(error);
  expect(await account.get('/weddings')).toEqual({ items: [] });
});

test('a planner names one of several weddings in a header', async () => {
  const planner = await signInHost(server);
  const first = await planner.post<HostedWedding>('/weddings', details);
  expect(await planner.get('/wedding')).toEqual(first);
  const second = await planner.post<HostedWedding>('/weddings', { ...details, startDate: '2027-03-02' });

  expect(await planner.get('/weddings')).toEqual({ items: [first, second] });
  expect((await planner.send('GET', '/wedding')).body.code).toBe('wedding_required');
  expect(await planner.with({ 'x-wedding-id': second.id }).get('/wedding')).toEqual(second);
});

test('an edit reaches a guest at once', async () => {
  const host = await hostWithWedding(server);
  const asha = await signedInGuest(host);
  const socket = await listen(server, asha);
  await host.patch(`/weddings/${host.wedding.id}`, { city: 'Jaipur', contactPhone: '98111 22334' });
  await socket.next('wedding.changed');
  expect(await asha.get('/me')).toMatchObject({ wedding: { city: 'Jaipur', contactPhone: '+919811122334' } });
});

test("a new time zone keeps the events' wall-clock times, either side of a clock change", async () => {
  const host = await hostWithWedding(server);
  await addEvent(host, { startsAt: '2027-03-13T19:00', endsAt: '2027-03-14T04:00' });
  expect(await host.patch(`/weddings/${host.wedding.id}`, { timeZone: 'America/New_York' })).toMatchObject({
    timeZoneLabel: 'EST',
  });
  expect(await host.get('/events')).toMatchObject({
    items: [{ startsAt: '2027-03-13T19:00:00-05:00', endsAt: '2027-03-14T04:00:00-04:00' }],
  });
});

test('deleting a wedding ends all access and removes its files, and no others', async () => {
  const [host, other] = [await hostWithWedding(server), await hostWithWedding(server)];
  await addEvent(host);
  const asha = await signedInGuest(host);
  const socket = await listen(server, asha);
  const folders = [host, other].map(({ wedding }) => join(server.context.settings.mediaDir, wedding.id));
  for (const folder of folders) {
    await mkdir(folder, { recursive: true });
    await writeFile(join(folder, 'photo.jpg'), '');
  }
  await host.delete(`/weddings/${host.wedding.id}`);

  expect(await socket.closed).toBe(4403);
  expect((await asha.send('GET', '/events')).body.code).toBe('invite_revoked');
  expect(await host.get('/weddings')).toEqual({ items: [] });
  expect(folders.map((folder) => existsSync(folder))).toEqual([false, true]);
});
