import type { List } from '@wedding/contract/schemas/common';
import { performancesPerLineup, type LineupItem } from '@wedding/contract/schemas/lineup';
import { expect, test } from 'vitest';
import { addEvent, hostWithWedding, listen, signedInGuest, type Client } from '../support';
import { serverForFile } from '../support/use-server';

const server = await serverForFile();
const dance = { title: 'Dance', durationMin: 5 };

async function sangeet() {
  const host = await hostWithWedding(server);
  const event = await addEvent(host);
  const path = `/events/${event.id}/lineup`;
  const add = async (title: string) => (await host.post<LineupItem>(path, { ...dance, title })).id;
  const itemsFor = async (person: Client) => (await person.get<List<LineupItem>>(path)).items;
  return { host, event, path, add, itemsFor };
}

test('a host adds, reorders, edits and deletes, and a guest reads the result', async () => {
  const { host, path, add, itemsFor } = await sangeet();
  const [cousins, friends, couple] = [await add('Cousins'), await add('Friends'), await add('Couple')];
  await host.put(`${path}/order`, { ids: [couple, cousins, friends] });
  await host.patch(`/lineup/${couple}`, { song: 'Raabta' });
  await host.patch(`/lineup/${couple}`, {});
  await host.delete(`/lineup/${cousins}`);
  await add('Parents');
  expect(await itemsFor(await signedInGuest(host))).toMatchObject([
    { title: 'Couple', song: 'Raabta', performers: '', durationMin: 5 },
    { title: 'Friends' },
    { title: 'Parents' },
  ]);
});

test('an order that misses, repeats or borrows a performance changes nothing', async () => {
  const { host, path, add, itemsFor } = await sangeet();
  const [first, second, foreign] = [await add('First'), await add('Second'), await (await sangeet()).add('Foreign')];
  for (const ids of [[second], [second, second], [second, foreign], [second, first, foreign]]) {
    expect((await host.send('PUT', `${path}/order`, { ids })).body.code).toBe('lineup_outdated');
  }
  expect((await itemsFor(host)).map(({ id }) => id)).toEqual([first, second]);
});

test('parallel additions each get a place, up to the limit', async () => {
  const { host, path, itemsFor } = await sangeet();
  const replies = await Promise.all(
    Array.from({ length: performancesPerLineup + 2 }, () => host.send('POST', path, dance)),
  );
  expect(replies.filter(({ body }) => body.code === 'lineup_full')).toHaveLength(2);
  expect(new Set((await itemsFor(host)).map(({ position }) => position)).size).toBe(performancesPerLineup);
});

test('a guest who is left out gets no lineup and no message about it', async () => {
  const { host, event, path, add } = await sangeet();
  const [invited, leftOut] = [await signedInGuest(host), await signedInGuest(host, { eventIds: [] })];
  const [invitedSocket, leftOutSocket] = [await listen(server, invited), await listen(server, leftOut)];
  await add('Cousins');
  expect(await invitedSocket.next('lineup.changed')).toEqual({ eventId: event.id });
  await leftOutSocket.settled();
  expect(leftOutSocket.messages).toEqual([]);
  expect((await leftOut.send('GET', path)).status).toBe(404);
});

test("only the wedding's hosts write, and only to a Sangeet", async () => {
  const { host, path, add } = await sangeet();
  const id = await add('Cousins');
  const outsiders = [
    [server.stranger, 401],
    [await signedInGuest(host), 403],
    [await hostWithWedding(server), 404],
  ] as const;
  for (const [person, status] of outsiders) {
    const replies = await Promise.all([
      person.send('POST', path, dance),
      person.send('PUT', `${path}/order`, { ids: [id] }),
      person.send('PATCH', `/lineup/${id}`, dance),
      person.send('DELETE', `/lineup/${id}`),
    ]);
    expect(replies.map((reply) => reply.status)).toEqual([status, status, status, status]);
  }
  const haldi = await addEvent(host, { type: 'haldi' });
  expect((await host.send('POST', `/events/${haldi.id}/lineup`, dance)).body.code).toBe('not_a_sangeet');
});
