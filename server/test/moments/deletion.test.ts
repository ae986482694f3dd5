import { randomUUID } from 'node:crypto';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { List } from '@wedding/contract/schemas/common';
import type { Departure } from '@wedding/contract/schemas/deletion';
import type { Guest } from '@wedding/contract/schemas/guests';
import { sql } from 'kysely';
import { expect, test, vi } from 'vitest';
import { DAY, HOUR } from '../../src/lib/clock';
import { addEvent, hostWithWedding, listen, signedInGuest, signInGuest, signInHost, somePhone } from '../support';
import type { Client, TestHost } from '../support';
import { serverForFile } from '../support/use-server';
import {
  addCircle,
  feedOf,
  foldersOf,
  formOf,
  idsSeenBy,
  readersOf,
  refused,
  share,
  smallPhoto,
  weddingFolder,
} from './support';

const server = await serverForFile({ now: '2027-02-01T10:00:00+05:30' });
const once = (person: Client) => person.with({ 'idempotency-key': randomUUID() });
const departuresOf = async (host: Client) => (await host.get<List<Departure>>('/departures')).items;

/** The tables that hold any of the texts. On SQLite, the database's files too. */
async function placesHolding(texts: string[]): Promise<string[]> {
  const { db, settings } = server.context;
  const contents = new Map<string, string | Buffer>();
  for (const { name } of await db.read.introspection.getTables()) {
    contents.set(name, JSON.stringify((await sql`select * from ${sql.table(name)}`.execute(db.read)).rows));
  }
  for (const name of readdirSync(settings.dataDir).filter((file) => /sqlite(-wal)?$/.test(file))) {
    contents.set(name, readFileSync(join(settings.dataDir, name)));
  }
  return [...contents].filter(([, content]) => texts.some((text) => content.includes(text))).map(([name]) => name);
}

/** A guest who has used every feature, and the texts and ids that are theirs alone. */
async function busyGuest(host: TestHost) {
  const [name, phone, words] = [`Zarina ${randomUUID()}`, somePhone(), `words ${randomUUID()}`];
  const event = await addEvent(host);
  const guest = await once(host).post<Guest>('/guests', { name, phone, side: 'bride', partySizeMax: 2 });
  const person = await signInGuest(server, guest);
  await person.put(`/events/${event.id}/rsvp`, { status: 'attending', headcount: 2 });
  await person.put('/me/note', { note: words });
  await person.post('/devices', { token: words, platform: 'android' });
  server.clock.advance(DAY + HOUR);
  await once(host).post('/check-ins', { eventId: event.id, guestId: guest.id });
  const circle = await addCircle(host);
  await person.post('/circles/join', { code: circle.code });
  const made = [
    await share(once(person), { caption: words }),
    await share(once(person), { circleId: circle.id }),
    await once(person).post<{ id: string }>('/wishes', formOf({ text: words, photo: smallPhoto })),
    await once(person).post<{ id: string }>('/song-requests', { title: words }),
  ];
  return { person, name, traces: [phone, words, guest.id, guest.qrToken, ...made.map(({ id }) => id)] };
}

test('nothing of a deleted guest stays in any table or on disk, and the hosts are told who left', async () => {
  const host = await hostWithWedding(server);
  const { person, name, traces } = await busyGuest(host);
  const otherPhone = await signInGuest(server, person.guest);
  const kept = await share(await signedInGuest(host));
  const hostHears = await listen(server, host);
  expect(await placesHolding(traces)).toEqual(
    expect.arrayContaining(['rsvps', 'checkIns', 'circleMembers', 'deviceTokens', 'idempotencyKeys', 'songRequests']),
  );

  expect(await person.post('/deletion-requests')).toMatchObject({ requesterId: person.guest.id, status: 'open' });
  await hostHears.next('guests.changed');
  await server.context.jobs.runDue();
  expect(await placesHolding(traces)).toEqual([]);
  expect(await idsSeenBy(host, 'status=visible')).toEqual([kept.id]);
  expect(foldersOf(host)).toHaveLength(1);
  expect((await otherPhone.send('GET', '/me')).body.code).toBe('invite_revoked');
  const reentry = await otherPhone.send('POST', '/guest/session', { code: person.guest.inviteCode });
  expect(reentry.body.code).toBe('invite_revoked');

  expect(await departuresOf(host)).toMatchObject([{ name }]);
  server.clock.advance(7 * DAY);
  await server.context.jobs.runDue();
  expect(await departuresOf(host)).toMatchObject([{ name: null }]);
  expect(await placesHolding([name])).toEqual([]);
});

test('content is hidden before the job runs, and a restart finishes the erasure', async () => {
  const host = await hostWithWedding(server);
  const { person, traces } = await busyGuest(host);
  const viewer = await signedInGuest(host);
  const read = await readersOf((await feedOf(viewer))[0]!);

  const viewerHears = await listen(server, viewer);

  vi.spyOn(server.context.jobs, 'runDue').mockResolvedValue();
  await person.post('/deletion-requests');
  expect(foldersOf(host)).toHaveLength(3);
  expect(await read()).toEqual(refused(404));
  await viewerHears.settled();
  expect(viewerHears.messages).toMatchObject([{ type: 'media.status', data: { status: 'deleted' } }]);
  expect((await person.send('GET', '/media')).body.code).toBe('invite_revoked');
  for (const list of ['/media?status=visible', '/wishes', '/song-requests']) {
    expect(await host.get(list)).toEqual({ items: [] });
  }
  expect(await host.get('/circles')).toMatchObject({ items: [{ memberCount: 0 }] });

  await server.restart();
  await expect.poll(() => foldersOf(host), { timeout: 30_000 }).toEqual([]);
  expect(await placesHolding(traces)).toEqual([]);
});

test("only the wedding's hosts read or dismiss a notice", async () => {
  const [host, stranger] = [await hostWithWedding(server), await hostWithWedding(server)];
  const [leaving, staying] = [await signedInGuest(host), await signedInGuest(host)];
  await leaving.post('/deletion-requests');
  const notice = `/departures/${(await departuresOf(host))[0]?.id}`;
  expect((await staying.send('GET', '/departures')).status).toBe(403);
  expect(await departuresOf(stranger)).toEqual([]);
  expect((await stranger.send('DELETE', notice)).status).toBe(404);
  await host.delete(notice);
  expect(await departuresOf(host)).toEqual([]);
});

test('removing a guest removes their files', async () => {
  const host = await hostWithWedding(server);
  const { person } = await busyGuest(host);
  await host.delete(`/guests/${person.guest.id}`);
  await expect.poll(() => foldersOf(host), { timeout: 20_000 }).toEqual([]);
});

test("a co-host's account, sessions, uploads and phone go", async () => {
  const owner = await hostWithWedding(server);
  const cohost = await signInHost(server);
  await once(owner).post('/co-hosts', { phone: cohost.phone });
  const item = await share(once(cohost));
  await cohost.post('/deletion-requests');
  expect((await cohost.send('GET', '/weddings')).status).toBe(401);
  await server.context.jobs.runDue();
  expect(await placesHolding([cohost.phone, cohost.userId, item.id])).toEqual([]);
  expect(foldersOf(owner)).toEqual([]);
});

test('an owner deletes their wedding first, which takes its files', async () => {
  const owner = await hostWithWedding(server);
  await busyGuest(owner);
  expect(await owner.send('POST', '/deletion-requests')).toMatchObject({
    status: 422,
    body: { code: 'owns_weddings' },
  });
  expect(await idsSeenBy(owner)).toHaveLength(1);

  await owner.delete(`/weddings/${owner.wedding.id}`);
  expect(existsSync(weddingFolder(owner))).toBe(false);
  await owner.post('/deletion-requests');
  await server.context.jobs.runDue();
  expect(await placesHolding([owner.phone, owner.userId])).toEqual([]);
});
