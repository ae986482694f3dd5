import { accessEndedCloseCode } from '@wedding/contract/live';
import type { HostMember } from '@wedding/contract/schemas/co-hosts';
import type { List } from '@wedding/contract/schemas/common';
import { expect, test } from 'vitest';
import { hostWithWedding, listen, signedInGuest, signInHost, somePhone } from '../support';
import { serverForFile } from '../support/use-server';

const server = await serverForFile();

test('a co-host who was added before signing in hosts the wedding, but not its co-hosts', async () => {
  const owner = await hostWithWedding(server);
  const phone = somePhone();
  const added = await owner.post<HostMember>('/co-hosts', { phone: phone.replace('+91', '0') });
  const coHost = await signInHost(server, phone);
  expect(added).toMatchObject({ userId: coHost.userId, phone, role: 'cohost' });
  await coHost.post('/announcements', { title: 'Hello', body: 'From the planner' });
  expect((await coHost.get<List<HostMember>>('/co-hosts')).items.map(({ role }) => role)).toEqual(['owner', 'cohost']);
  expect((await coHost.send('POST', '/co-hosts', { phone: somePhone() })).status).toBe(403);
  expect((await coHost.send('DELETE', `/co-hosts/${owner.userId}`)).status).toBe(403);
});

test('a removed co-host loses this wedding and its socket at once, and keeps their own', async () => {
  const [owner, planner] = [await hostWithWedding(server), await hostWithWedding(server)];
  await owner.post('/co-hosts', { phone: planner.phone });
  const coHost = planner.with({ 'x-wedding-id': owner.wedding.id });
  const [socket, ownSocket] = [await listen(server, coHost), await listen(server, planner)];
  await owner.delete(`/co-hosts/${planner.userId}`);
  expect(await socket.closed).toBe(accessEndedCloseCode);
  expect((await coHost.send('GET', '/guests')).status).toBe(404);
  await planner.post('/announcements', { title: 'Still here', body: 'Yes' });
  expect(await ownSocket.next('announcement.new')).toMatchObject({ title: 'Still here' });
});

test('a number is added once, must be valid, and the owner stays', async () => {
  const owner = await hostWithWedding(server);
  const add = async (phone: string) => (await owner.send('POST', '/co-hosts', { phone })).body.code;
  const phone = somePhone();
  expect((await Promise.all([add(phone), add(phone)])).filter(Boolean)).toEqual(['already_a_host']);
  expect([await add(owner.phone), await add('12345')]).toEqual(['already_a_host', 'phone_invalid']);
  expect((await owner.send('DELETE', `/co-hosts/${owner.userId}`)).body.code).toBe('owner_stays');
});

test('strangers, guests and other owners can neither see nor remove co-hosts', async () => {
  const owner = await hostWithWedding(server);
  const { userId } = await owner.post<HostMember>('/co-hosts', { phone: somePhone() });
  const otherOwner = await hostWithWedding(server);
  const replies = await Promise.all([
    server.stranger.send('GET', '/co-hosts'),
    (await signedInGuest(owner)).send('GET', '/co-hosts'),
    otherOwner.with({ 'x-wedding-id': owner.wedding.id }).send('GET', '/co-hosts'),
    otherOwner.send('DELETE', `/co-hosts/${userId}`),
  ]);
  expect(replies.map(({ status }) => status)).toEqual([401, 403, 404, 404]);
});
