import type { List } from '@wedding/contract/schemas/common';
import type { Guest } from '@wedding/contract/schemas/guests';
import { expect, test } from 'vitest';
import { feedOf, share } from './moments/support';
import { addEvent, hostWithWedding, listen, signedInGuest } from './support';
import { serverForFile } from './support/use-server';

const server = await serverForFile({ now: '2027-02-14T19:00:00+05:30' });

test("a revoked guest's song request leaves the dashboard as it leaves the queue", async () => {
  const host = await hostWithWedding(server);
  await addEvent(host, { startsAt: '2027-02-14T18:00', endsAt: '2027-02-15T01:00' });
  const [asha, vikram] = [await signedInGuest(host), await signedInGuest(host)];
  for (const guest of [asha, vikram]) await guest.post('/song-requests', { title: 'Kala Chashma' });

  await host.post(`/guests/${asha.guest.id}/revoke`);
  expect(await host.get('/song-requests')).toMatchObject({ items: [{ guestId: vikram.guest.id }] });
  expect(await host.get('/dashboard')).toMatchObject({ openSongRequests: 1 });
});

test('removing a guest takes their photos off the feeds that are open', async () => {
  const host = await hostWithWedding(server);
  const [asha, vikram] = [await signedInGuest(host), await signedInGuest(host)];
  const { id } = await share(asha);
  const sockets = [await listen(server, host), await listen(server, vikram)];

  await host.delete(`/guests/${asha.guest.id}`);
  for (const socket of sockets) expect(await socket.next('media.status')).toEqual({ id, status: 'deleted' });
  expect(await feedOf(vikram)).toEqual([]);
});

test('"last opened" follows the visits after the first, a quarter of an hour apart', async () => {
  const host = await hostWithWedding(server);
  const asha = await signedInGuest(host);
  async function lastSeenAfterVisit(time: string) {
    server.clock.set(time);
    await asha.get('/me');
    return (await host.get<List<Guest>>('/guests')).items[0]?.lastSeenAt;
  }
  expect(await lastSeenAfterVisit('2027-02-14T19:14:00+05:30')).toBe('2027-02-14T19:00:00+05:30');
  expect(await lastSeenAfterVisit('2027-02-15T09:00:00+05:30')).toBe('2027-02-15T09:00:00+05:30');
});
