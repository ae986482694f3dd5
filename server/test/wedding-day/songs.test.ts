import { randomUUID } from 'node:crypto';
import { limits } from '@wedding/contract/limits';
import type { List } from '@wedding/contract/schemas/common';
import type { SongRequest } from '@wedding/contract/schemas/songs';
import { expect, test } from 'vitest';
import { SECOND } from '../../src/lib/clock';
import { addEvent, hostWithWedding, listen, signedInGuest, type Client } from '../support';
import { serverForFile } from '../support/use-server';

const server = await serverForFile();
const ask = (guest: Client, title = 'Kala Chashma') => guest.send('POST', '/song-requests', { title });
const songsFor = async (person: Client) => (await person.get<List<SongRequest>>('/song-requests')).items;

async function duringTheSangeet() {
  server.clock.set('2027-02-13T20:00:00+05:30');
  const host = await hostWithWedding(server);
  await addEvent(host, { startsAt: '2027-02-13T19:00:00', endsAt: '2027-02-14T01:00:00' });
  return { host, asha: await signedInGuest(host) };
}

test.each([
  ['2027-02-13T18:59:59.999+05:30', 'requests_closed'],
  ['2027-02-13T19:00:00+05:30', undefined],
  ['2027-02-14T01:00:00+05:30', undefined],
  ['2027-02-14T01:00:00.001+05:30', 'requests_closed'],
])('a request at %s is refused with: %s', async (time, code) => {
  const { asha } = await duringTheSangeet();
  server.clock.set(time);
  const { status, body } = await ask(asha);
  expect([status, body.code]).toEqual([code ? 422 : 200, code]);
});

test('an event that a guest is left out of opens no requests for them', async () => {
  const { host } = await duringTheSangeet();
  expect((await ask(await signedInGuest(host, { eventIds: [] }))).body.code).toBe('requests_closed');
});

test('twenty requests at once leave three open, and a decision frees a place', async () => {
  const { host, asha } = await duringTheSangeet();
  const replies = await Promise.all(Array.from({ length: 20 }, (_, index) => ask(asha, `Song ${index}`)));
  expect(replies.filter(({ body }) => body.code === 'too_many_open_requests' && body.limit === 3)).toHaveLength(17);
  const songs = await songsFor(host);
  expect(songs).toHaveLength(3);

  const path = `/song-requests/${songs[0]?.id}`;
  await host.patch(path, { status: 'rejected' });
  expect([(await ask(asha)).status, (await ask(asha)).status]).toEqual([200, 422]);
  expect((await host.send('PATCH', path, { status: 'open' })).status).toBe(400);
});

test('a retried third request is neither refused nor stored twice', async () => {
  const { asha } = await duringTheSangeet();
  await Promise.all([ask(asha), ask(asha)]);
  const retrying = asha.with({ 'idempotency-key': 'third' });
  const first = await ask(retrying);
  expect(await ask(retrying)).toMatchObject({ status: 200, body: first.body });
  expect(await songsFor(asha)).toHaveLength(3);
});

test('hosts see all requests by time; a guest sees and hears of their own only', async () => {
  const { host, asha } = await duringTheSangeet();
  const ravi = await signedInGuest(host, { name: 'Ravi' });
  const [ashaSocket, raviSocket] = [await listen(server, asha), await listen(server, ravi)];
  const hostSocket = await listen(server, host);
  const wanted = { title: 'Raabta', artist: 'Arijit Singh', dedication: 'For Nani' };
  const { id } = await asha.post<SongRequest>('/song-requests', wanted);
  expect(await hostSocket.next('song.status')).toEqual({ id, status: 'open' });
  await host.patch(`/song-requests/${id}`, { status: 'played' });
  await Promise.all([ashaSocket.settled(), raviSocket.settled()]);
  expect(ashaSocket.messages.at(-1)).toEqual({ type: 'song.status', data: { id, status: 'played' } });
  expect(raviSocket.messages).toEqual([]);

  server.clock.advance(1);
  await ask(ravi);
  expect(await songsFor(asha)).toMatchObject([{ ...wanted, status: 'played' }]);
  expect((await songsFor(host)).map(({ guestName }) => guestName)).toEqual(['Asha Sharma', 'Ravi']);
  await host.post(`/guests/${ravi.guest.id}/revoke`);
  expect(await songsFor(host)).toHaveLength(1);
});

test("only guests request, and only the wedding's hosts decide", async () => {
  const { host, asha } = await duringTheSangeet();
  const { id } = await asha.post<SongRequest>('/song-requests', { title: 'Raabta' });
  const otherHost = await hostWithWedding(server);
  const decisions = [server.stranger, asha, otherHost].map((person) =>
    person.send('PATCH', `/song-requests/${id}`, { status: 'played' }),
  );
  expect((await Promise.all([...decisions, ask(host)])).map(({ status }) => status)).toEqual([401, 403, 404, 403]);
  expect(await songsFor(otherHost)).toEqual([]);
  const tooLong = await asha.send('POST', '/song-requests', { title: ' ', dedication: 'd'.repeat(141) });
  expect(tooLong.body.fields).toEqual({ title: { code: 'required' }, dedication: { code: 'too_long', limit: 140 } });
});

test('a long queue comes in pages, oldest first, also where requests share a time', async () => {
  const { host, asha } = await duringTheSangeet();
  const songs = Array.from({ length: limits.pageSize + 2 }, (_, index) => ({
    id: randomUUID(),
    ...{ weddingId: host.wedding.id, guestId: asha.guest.id, title: 'Kala Chashma', artist: '', dedication: '' },
    status: 'played' as const,
    createdAt: Math.floor(index / 3) * SECOND,
  }));
  await server.context.db.write((tx) => tx.insertInto('songRequests').values(songs).execute());

  const first = await host.get<List<SongRequest>>('/song-requests');
  const second = await host.get<List<SongRequest>>(`/song-requests?cursor=${first.nextCursor}`);
  expect([first.items.length, second.nextCursor]).toEqual([limits.pageSize, undefined]);
  const listed = [...first.items, ...second.items];
  expect(listed.map(({ createdAt }) => Date.parse(createdAt))).toEqual(songs.map(({ createdAt }) => createdAt));
  expect(new Set(listed.map(({ id }) => id)).size).toBe(songs.length);
});
