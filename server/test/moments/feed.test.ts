import type { List } from '@wedding/contract/schemas/common';
import type { Dashboard } from '@wedding/contract/schemas/dashboard';
import type { Media } from '@wedding/contract/schemas/media';
import { expect, test } from 'vitest';
import { hostWithWedding, listen, signedInGuest, startTestServer } from '../support';
import { serverForFile } from '../support/use-server';
import { allowed, download, feedOf, foldersOf, idsSeenBy, readersOf, refused, share } from './support';

const server = await serverForFile();

test('with moderation on, an item is pending for its uploader and the hosts until it is approved', async () => {
  const host = await hostWithWedding(server, { moderationOn: true });
  const [asha, other] = [await signedInGuest(host), await signedInGuest(host, { name: 'Ravi' })];
  const [ashaHears, otherHears] = [await listen(server, asha), await listen(server, other)];

  const item = await share(asha, { caption: 'सजावट\n<b>at dusk</b>' });
  expect(item).toMatchObject({ status: 'pending', side: 'bride', caption: 'सजावट\n<b>at dusk</b>', canDelete: true });
  expect(await ashaHears.next('media.status')).toEqual({ id: item.id, status: 'pending' });
  expect(await idsSeenBy(asha)).toEqual([item.id]);
  expect(await idsSeenBy(host, 'status=pending')).toEqual([item.id]);
  expect(await idsSeenBy(other)).toEqual([]);
  expect(await idsSeenBy(other, 'status=pending')).toEqual([]);
  expect((await host.get<Dashboard>('/dashboard')).pendingPhotos).toBe(1);
  expect((await asha.send('PATCH', `/media/${item.id}`, { status: 'visible' })).status).toBe(403);
  expect((await other.send('DELETE', `/media/${item.id}`)).status).toBe(404);
  await otherHears.settled();
  expect(otherHears.messages).toEqual([]);

  await host.patch(`/media/${item.id}`, { status: 'visible' });
  expect(await ashaHears.next('media.status')).toEqual({ id: item.id, status: 'visible' });
  expect(await otherHears.next('media.status')).toEqual({ id: item.id, status: 'visible' });
  expect(await feedOf(other)).toMatchObject([{ id: item.id, uploaderName: 'Asha Sharma', canDelete: false }]);
  expect((await host.get<Dashboard>('/dashboard')).pendingPhotos).toBe(0);
});

test('turning moderation off publishes nothing that is pending, and hosts are never moderated', async () => {
  const host = await hostWithWedding(server, { moderationOn: true });
  const [asha, other] = [await signedInGuest(host), await signedInGuest(host)];
  await share(asha);
  const byHost = await share(host);
  await host.patch(`/weddings/${host.wedding.id}`, { moderationOn: false });
  const later = await share(asha);
  expect(await idsSeenBy(other)).toEqual([byHost.id, later.id].sort());
});

test('a hidden item is for hosts only, even at an address that worked before', async () => {
  const host = await hostWithWedding(server);
  const asha = await signedInGuest(host);
  const item = await share(asha);
  const read = await readersOf(item);
  expect(await read()).toEqual(allowed);

  const hidden = await host.patch<Media>(`/media/${item.id}`, { status: 'hidden' });
  expect(await read()).toEqual(refused(404));
  expect(await idsSeenBy(asha, 'status=hidden')).toEqual([]);
  expect(await (await readersOf(hidden))()).toEqual(allowed);
});

test('both sides show under either filter, and hosts only under All', async () => {
  const host = await hostWithWedding(server);
  const from = async (side: 'bride' | 'groom' | 'both') => (await share(await signedInGuest(host, { side }))).id;
  const [bride, groom, both] = [await from('bride'), await from('groom'), await from('both')];
  const byHost = await share(host);
  const viewer = await signedInGuest(host);
  expect(byHost).toMatchObject({ side: 'host', uploaderName: null });
  expect(await idsSeenBy(viewer, 'side=bride')).toEqual([bride, both].sort());
  expect(await idsSeenBy(viewer, 'side=groom')).toEqual([groom, both].sort());
  expect(await idsSeenBy(viewer, 'side=&circleId=')).toEqual([bride, groom, both, byHost.id].sort());
});

test('pages run newest first, and an upload between two reads repeats and skips nothing', async () => {
  const host = await hostWithWedding(server);
  const shared = await Promise.all(Array.from({ length: 63 }, () => share(host)));
  const first = await host.get<List<Media>>('/media');
  await share(host);
  const second = await host.get<List<Media>>(`/media?cursor=${first.nextCursor}`);
  const all = [...first.items, ...second.items];
  expect(second.nextCursor).toBeUndefined();
  expect(all.map(({ id }) => id).sort()).toEqual(shared.map(({ id }) => id).sort());
  const times = all.map(({ createdAt }) => Date.parse(createdAt));
  expect(times).toEqual(times.toSorted((a, b) => b - a));
  expect((await host.send('GET', '/media?cursor=nonsense')).status).toBe(400);
});

test('the uploader or a host deletes an item with its files, and nobody else can', async () => {
  const host = await hostWithWedding(server);
  const [asha, other, strangerHost] = [
    await signedInGuest(host),
    await signedInGuest(host),
    await hostWithWedding(server),
  ];
  const [first, second] = [await share(asha), await share(asha)];
  expect((await other.send('DELETE', `/media/${first.id}`)).status).toBe(403);
  expect((await strangerHost.send('DELETE', `/media/${first.id}`)).status).toBe(404);
  expect((await strangerHost.send('PATCH', `/media/${first.id}`, { status: 'hidden' })).status).toBe(404);
  expect(await idsSeenBy(strangerHost)).toEqual([]);
  expect(foldersOf(host)).toHaveLength(2);

  await asha.delete(`/media/${first.id}`);
  await host.delete(`/media/${second.id}`);
  expect(await idsSeenBy(host)).toEqual([]);
  expect(foldersOf(host)).toEqual([]);
});

test('an address opens one file for one session, until that session ends', async () => {
  const host = await hostWithWedding(server, { moderationOn: true });
  const [asha, other] = [await signedInGuest(host), await signedInGuest(host)];
  const [item, others] = [await share(asha), await share(other)];
  const statusOf = async (url: string) => (await server.stranger.send('GET', url)).status;
  expect(item.url).not.toContain(asha.token);
  expect(await statusOf(item.url.replace(item.id, others.id))).toBe(404);
  expect(await statusOf(item.url.replace(/\?.*/, ''))).toBe(404);
  expect(await statusOf(item.url.slice(0, -1))).toBe(404);
  expect((await fetch(item.url, { method: 'HEAD' })).headers.get('cache-control')).toBe('private, no-cache');

  const read = await readersOf(item);
  await asha.delete('/session');
  expect(await read()).toEqual(refused(401));
  expect(server.logLines.join()).not.toContain('pass=');
});

test('an address works after a restart, and on another process', async () => {
  const first = await startTestServer();
  const item = await share(await hostWithWedding(first));
  const bytes = await download(item.url);
  await first.restart();
  const second = await startTestServer({ env: first.env });
  expect(await download(item.url)).toEqual(bytes);
  expect(await download(item.url.replace(first.url, second.url))).toEqual(bytes);
  await second.close();
  await first.close();
});
