import { accessEndedCloseCode } from '@wedding/contract/live';
import type { CircleMember, GuestCircle, HostCircle } from '@wedding/contract/schemas/circles';
import type { List } from '@wedding/contract/schemas/common';
import type { Dashboard } from '@wedding/contract/schemas/dashboard';
import { expect, test } from 'vitest';
import { DAY, MINUTE } from '../../src/lib/clock';
import { hostWithWedding, listen, signedInGuest, type Client } from '../support';
import { serverForFile } from '../support/use-server';
import { addCircle, allowed, foldersOf, idsSeenBy, mediaForm, readersOf, refused, share } from './support';

const server = await serverForFile({ now: '2027-02-01T10:00:00+05:30' });

const join = (guest: Client, code: string) =>
  guest.send<GuestCircle & { code?: string }>('POST', '/circles/join', { code });
const circlesOf = async (person: Client) => (await person.get<List<GuestCircle>>('/circles')).items;

async function family({ requestable = false, moderationOn = false } = {}) {
  const host = await hostWithWedding(server, { moderationOn });
  const circle = await addCircle(host, requestable);
  const [member, outsider] = [await signedInGuest(host), await signedInGuest(host, { name: 'Ravi' })];
  await join(member, circle.code);
  const placeOf = ({ guest }: typeof member) => `/circles/${circle.id}/members/${guest.id}`;
  return { host, circle, member, outsider, placeOf, wall: `circleId=${circle.id}` };
}

test('a code makes a member at once, in any case, inside its own wedding only', async () => {
  const { host, circle, outsider, wall } = await family();
  const item = await share(host, { circleId: circle.id });
  const elsewhere = await signedInGuest(await hostWithWedding(server));
  expect((await join(elsewhere, circle.code)).body.code).toBe('circle_code_unknown');
  expect((await elsewhere.send('GET', `/media?${wall}`)).status).toBe(404);

  const { body } = await join(outsider, ` ${circle.code.toLowerCase()} `);
  expect(body).toMatchObject({ id: circle.id, status: 'member' });
  expect(JSON.stringify([body, await circlesOf(outsider)])).not.toContain(circle.code);
  expect(await idsSeenBy(outsider, wall)).toEqual([item.id]);
});

test('an outsider gets no name, item, upload or live message of a circle', async () => {
  const { host, circle, member, outsider, wall } = await family();
  const socket = await listen(server, outsider);
  const item = await share(member, { circleId: circle.id });
  await host.patch(`/media/${item.id}`, { status: 'visible' });
  await host.post(`/circles/${circle.id}/regenerate`);

  expect(await circlesOf(outsider)).toEqual([]);
  for (const query of ['', 'side=bride', 'status=visible']) expect(await idsSeenBy(outsider, query)).toEqual([]);
  for (const person of [member, host]) expect(await idsSeenBy(person)).toEqual([]);
  expect((await outsider.send('GET', `/media?${wall}`)).status).toBe(404);
  expect((await outsider.send('POST', '/media', mediaForm({ circleId: circle.id }))).status).toBe(404);
  expect((await outsider.send('POST', `/circles/${circle.id}/request`)).status).toBe(404);
  expect((await outsider.send('DELETE', `/media/${item.id}`)).status).toBe(404);
  expect((await member.send('GET', `/circles/${circle.id}/members`)).status).toBe(403);
  expect(foldersOf(host)).toHaveLength(1);
  await socket.settled();
  expect(socket.messages).toEqual([]);
});

test("a circle's items are moderated like the rest", async () => {
  const { host, circle, member, outsider: cousin, wall } = await family({ moderationOn: true });
  await join(cousin, circle.code);
  const item = await share(member, { circleId: circle.id });
  expect(await idsSeenBy(cousin, wall)).toEqual([]);
  expect(await idsSeenBy(host, 'status=pending')).toEqual([item.id]);
  await host.patch(`/media/${item.id}`, { status: 'visible' });
  expect(await idsSeenBy(cousin, wall)).toEqual([item.id]);
});

test('a request waits for approval, and a denied one for 24 hours', async () => {
  const { host, circle, outsider, placeOf, wall } = await family({ requestable: true });
  const socket = await listen(server, outsider);
  const ask = () => outsider.send('POST', `/circles/${circle.id}/request`);
  expect((await ask()).body).toMatchObject({ status: 'requested' });
  expect((await outsider.send('GET', `/media?${wall}`)).body.code).toBe('not_a_member');
  expect((await outsider.send('POST', '/media', mediaForm({ circleId: circle.id }))).status).toBe(403);
  expect((await outsider.send('PATCH', placeOf(outsider), { status: 'member' })).status).toBe(403);
  expect((await host.get<Dashboard>('/dashboard')).pendingCircleRequests).toBe(1);
  expect(await circlesOf(host)).toMatchObject([{ memberCount: 1, requestCount: 1 }]);

  await host.patch(placeOf(outsider), { status: 'denied' });
  server.clock.advance(DAY - 1);
  expect((await ask()).body).toMatchObject({ code: 'circle_request_wait', hoursLeft: 1 });
  server.clock.advance(1);
  expect((await ask()).status).toBe(200);

  await host.patch(placeOf(outsider), { status: 'member' });
  expect((await outsider.send('GET', `/media?${wall}`)).status).toBe(200);
  const { items } = await host.get<List<CircleMember>>(`/circles/${circle.id}/members`);
  expect(items.map(({ name, status }) => [name, status])).toEqual([
    ['Asha Sharma', 'member'],
    ['Ravi', 'member'],
  ]);
  await socket.settled();
  const heard = socket.messages.map(({ data }) => 'status' in data && data.status);
  expect(heard).toEqual(['requested', 'denied', 'requested', 'member']);
});

test('a removed member loses files and messages at once, and the code only asks to return', async () => {
  const { host, circle, member, placeOf } = await family();
  const own = await share(member, { circleId: circle.id });
  const read = await readersOf(own);
  expect(await read()).toEqual(allowed);

  await host.delete(placeOf(member));
  const socket = await listen(server, member);
  await share(host, { circleId: circle.id });
  await host.patch(`/media/${own.id}`, { status: 'hidden' });
  await host.patch(`/media/${own.id}`, { status: 'visible' });
  await socket.settled();
  expect(socket.messages).toEqual([]);
  expect(await circlesOf(member)).toEqual([]);

  for (let tries = 0; tries < 2; tries++) expect((await join(member, circle.code)).body.status).toBe('requested');
  expect(await read()).toEqual(refused(404));
  await host.patch(placeOf(member), { status: 'denied' });
  expect((await join(member, circle.code)).body.code).toBe('circle_request_wait');
  await host.patch(placeOf(member), { status: 'member' });
  expect(await read()).toEqual(allowed);
});

test.each(['revoke', 'regenerate'])("after %s, a member's addresses and socket stop working", async (action) => {
  const { host, circle, member } = await family();
  const read = await readersOf(await share(member, { circleId: circle.id }));
  const socket = await listen(server, member);
  await host.post(`/guests/${member.guest.id}/${action}`);
  expect(await read()).toEqual(refused(403));
  expect(await socket.closed).toBe(accessEndedCloseCode);
});

test('five wrong codes lock that guest for ten minutes, also when sent together', async () => {
  const { circle, member, outsider } = await family();
  const replies = await Promise.all(Array.from({ length: 8 }, () => join(outsider, 'OOOOOO')));
  expect(replies.map(({ status }) => status).sort()).toEqual([404, 404, 404, 404, 429, 429, 429, 429]);
  expect((await join(outsider, circle.code)).body).toMatchObject({ code: 'locked', minutesLeft: 10 });
  expect((await join(member, circle.code)).status).toBe(200);
  server.clock.advance(10 * MINUTE);
  expect((await join(outsider, circle.code)).status).toBe(200);
});

test('a new code ends the old one and keeps the members', async () => {
  const { host, circle, member, outsider } = await family();
  const { code } = await host.post<HostCircle>(`/circles/${circle.id}/regenerate`);
  expect(code).toMatch(/^[2-9A-HJ-NP-Z]{6}$/);
  expect((await join(outsider, circle.code)).status).toBe(404);
  expect((await join(outsider, code)).status).toBe(200);
  expect(await circlesOf(member)).toMatchObject([{ status: 'member' }]);
});

test("another wedding's host finds no such circle", async () => {
  const { circle, member, placeOf, wall } = await family();
  const stranger = await hostWithWedding(server);
  const replies = await Promise.all([
    stranger.send('GET', `/media?${wall}`),
    stranger.send('POST', '/media', mediaForm({ circleId: circle.id })),
    stranger.send('GET', `/circles/${circle.id}/members`),
    stranger.send('POST', `/circles/${circle.id}/regenerate`),
    stranger.send('DELETE', placeOf(member)),
    stranger.send('DELETE', `/circles/${circle.id}`),
  ]);
  expect(new Set(replies.map(({ status }) => status))).toEqual(new Set([404]));
});

test('deleting a circle deletes its items and files, and publishes none', async () => {
  const { host, circle, member, outsider } = await family();
  await share(member, { circleId: circle.id });
  await host.delete(`/circles/${circle.id}`);
  expect([await idsSeenBy(outsider), await idsSeenBy(host, 'status=visible'), foldersOf(host)]).toEqual([[], [], []]);
});
