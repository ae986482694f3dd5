import type { Announcement } from '@wedding/contract/schemas/announcements';
import type { List } from '@wedding/contract/schemas/common';
import { expect, test, vi } from 'vitest';
import { addGuest, hostWithWedding, listen, signedInGuest, type Client } from '../support';
import { serverForFile } from '../support/use-server';

const server = await serverForFile({ now: '2027-02-13T18:00:00+05:30' });
const shuttles = { title: 'Shuttles', body: 'Every 20 minutes', urgent: false };
const titlesFor = async (person: Client) =>
  (await person.get<List<Announcement>>('/announcements')).items.map(({ title }) => title);

test('guests get announcements live and newest first, and other weddings get none', async () => {
  const host = await hostWithWedding(server);
  const [asha, outsider] = [await signedInGuest(host), await signedInGuest(await hostWithWedding(server))];
  const [socket, otherSocket] = [await listen(server, asha), await listen(server, outsider)];
  const first = await host.post<Announcement>('/announcements', shuttles);
  expect(first).toMatchObject({ ...shuttles, sentAt: '2027-02-13T18:00:00+05:30', byUserId: host.userId });
  expect(await socket.next('announcement.new')).toEqual({ id: first.id, ...shuttles });
  server.clock.advance(1);
  await host.post('/announcements', { title: 'Dinner', body: 'Now served' });
  expect(await titlesFor(asha)).toEqual(['Dinner', 'Shuttles']);

  await host.delete(`/announcements/${first.id}`);
  expect(await socket.next('announcement.deleted')).toEqual({ id: first.id });
  expect(await titlesFor(asha)).toEqual(['Dinner']);
  await otherSocket.settled();
  expect([otherSocket.messages, await titlesFor(outsider)]).toEqual([[], []]);
});

test('a push goes once to the active guests, with high priority if urgent', async () => {
  const host = await hostWithWedding(server);
  const asha = await addGuest(host);
  await host.post(`/guests/${(await addGuest(host)).id}/revoke`);
  const retrying = host.with({ 'idempotency-key': 'rain' });
  const rain = { title: 'Rain', body: 'We are moving indoors' };
  await host.post('/announcements', shuttles);
  await Promise.all([1, 2, 3].map(() => retrying.post('/announcements', { ...rain, urgent: true })));
  expect(server.push.sent.filter(({ ownerIds }) => ownerIds.includes(asha.id))).toEqual([
    { ownerIds: [asha.id], payload: { title: shuttles.title, body: shuttles.body }, priority: 'normal' },
    { ownerIds: [asha.id], payload: rain, priority: 'high' },
  ]);
  expect(await titlesFor(host)).toHaveLength(2);
});

test('an announcement stands when the push channel fails', async () => {
  const host = await hostWithWedding(server);
  vi.spyOn(server.push, 'send').mockRejectedValueOnce(new Error('channel down'));
  await host.post('/announcements', shuttles);
  expect(await titlesFor(host)).toEqual(['Shuttles']);
  expect(server.logLines.join()).toContain('channel down');
});

test('text is held to its limits', async () => {
  const host = await hostWithWedding(server);
  await host.post('/announcements', { title: 'त'.repeat(80), body: 'b'.repeat(500) });
  const { body } = await host.send('POST', '/announcements', { title: 't'.repeat(81), body: 'b'.repeat(501) });
  expect(body.fields).toEqual({ title: { code: 'too_long', limit: 80 }, body: { code: 'too_long', limit: 500 } });
});

test("only the wedding's hosts send and delete, and nobody edits", async () => {
  const host = await hostWithWedding(server);
  const asha = await signedInGuest(host);
  const path = `/announcements/${(await host.post<Announcement>('/announcements', shuttles)).id}`;
  const replies = await Promise.all([
    server.stranger.send('GET', '/announcements'),
    asha.send('POST', '/announcements', shuttles),
    asha.send('DELETE', path),
    (await hostWithWedding(server)).send('DELETE', path),
    host.send('PATCH', path, { title: 'Edited' }),
  ]);
  expect(replies.map(({ status }) => status)).toEqual([401, 403, 403, 404, 404]);
  expect(await titlesFor(asha)).toEqual(['Shuttles']);
});

test('a device token follows its latest session, and goes with it', async () => {
  const host = await hostWithWedding(server);
  const [asha, ravi] = [await signedInGuest(host), await signedInGuest(host, { name: 'Ravi' })];
  const weddingId = host.wedding.id;
  const stored = () =>
    server.context.db.read.selectFrom('deviceTokens').selectAll().where('weddingId', '=', weddingId).execute();
  const device = { token: 'phone-1', platform: 'android' };
  expect((await server.stranger.send('POST', '/devices', device)).status).toBe(401);

  await asha.post('/devices', { ...device, token: 'replaced' });
  expect(await asha.post('/devices', device)).toEqual({
    ownerId: asha.guest.id,
    weddingId,
    pushChannelId: 'phone-1',
    platform: 'android',
  });
  await ravi.post('/devices', device);
  expect(await stored()).toMatchObject([{ ownerId: ravi.guest.id, pushChannelId: 'phone-1' }]);
  await ravi.delete('/session');
  expect(await stored()).toEqual([]);
});
