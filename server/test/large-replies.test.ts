import type { List } from '@wedding/contract/schemas/common';
import type { Guest } from '@wedding/contract/schemas/guests';
import { describe, expect, test } from 'vitest';
import { csvOf, importList, manyGuests, storedGuests } from './guest-import/support';
import { addEvent, hostWithWedding, signedInGuest, signInHost, type Client } from './support';
import { serverForFile } from './support/use-server';

const server = await serverForFile({ now: '2027-02-14T19:00:00+05:30' });

/** Asha comes first, on a list that is long enough to be compressed. */
async function longList() {
  const host = await hostWithWedding(server);
  const event = await addEvent(host, {
    name: 'Mehendi',
    startsAt: '2027-02-14T20:00',
    endsAt: '2027-02-14T23:00',
    mealsOn: true,
  });
  const asha = await signedInGuest(host, { name: 'आशा शर्मा' });
  await importList(host, csvOf(manyGuests(60)));
  return { host, event, asha };
}

describe('compression', () => {
  async function read(person: Client, path: string, accepted: string) {
    const { headers, body } = await person.with({ 'accept-encoding': accepted }).send('GET', path);
    return { encoding: headers.get('content-encoding'), vary: headers.get('vary'), body };
  }

  test.each(['/guests', '/guests/export.csv'])(
    'of %s changes nothing in it, and is only for those who ask',
    async (path) => {
      const { host } = await longList();
      await importList(host, csvOf(manyGuests(300)));
      const plain = await read(host, path, 'identity');
      expect(plain).toMatchObject({ encoding: null, vary: 'accept-encoding' });
      expect(JSON.stringify(plain.body)).toContain('आशा शर्मा');
      const compressed = { ...plain, encoding: 'gzip' };
      expect([await read(host, path, 'gzip, br'), await read(host, path, 'gzip')]).toEqual([compressed, compressed]);
      expect(await read(host, path, 'identity')).toEqual(plain);
    },
  );

  test('leaves a small reply as it is', async () => {
    const { asha } = await longList();
    expect(await read(asha, '/events', 'gzip')).toMatchObject({
      encoding: null,
      body: { items: [{ name: 'Mehendi' }] },
    });
  });
});

test('a guest list that was read before shows each kind of change at once, also within one millisecond', async () => {
  const { host, event, asha } = await longList();
  const [weddingPath, guestPath] = [`/weddings/${host.wedding.id}`, `/guests/${asha.guest.id}`];
  const answer = (headcount: number) =>
    asha.put(`/events/${event.id}/rsvp`, { status: 'attending', headcount, meals: { jain: 1 } });
  const coHost = await signInHost(server);
  await host.post('/co-hosts', { phone: coHost.phone });
  async function ashaAfter(change: () => Promise<unknown>) {
    await storedGuests(host);
    await change();
    return (await storedGuests(host))[0];
  }

  expect(await ashaAfter(() => host.patch(guestPath, { name: 'Asha' }))).toMatchObject({ name: 'Asha' });
  expect(await ashaAfter(() => answer(2))).toMatchObject({ rsvps: [{ headcount: 2, meals: { jain: 1 } }] });
  expect(await ashaAfter(() => answer(3))).toMatchObject({ rsvps: [{ headcount: 3 }] });
  expect((await ashaAfter(() => host.patch(weddingPath, { mealChoices: [] })))?.rsvps[0]?.meals).toEqual({});
  expect(await ashaAfter(() => host.post('/check-ins', { eventId: event.id, guestId: asha.guest.id }))).toMatchObject({
    checkIns: [{ eventId: event.id }],
  });
  expect(await ashaAfter(() => host.patch(weddingPath, { timeZone: 'Asia/Dubai' }))).toMatchObject({
    lastSeenAt: '2027-02-14T17:30:00+04:00',
  });

  const recorded = await ashaAfter(() => coHost.put(`${guestPath}/rsvps/${event.id}`, { status: 'declined' }));
  expect(recorded?.rsvps).toMatchObject([{ recordedByHost: true, recordedBy: coHost.phone }]);
  const [orphaned] = (await ashaAfter(() => host.delete(`/co-hosts/${coHost.userId}`)))?.rsvps ?? [];
  expect([orphaned?.recordedByHost, orphaned?.recordedBy]).toEqual([true, undefined]);

  const nowhere = { eventIds: [], rsvps: [] };
  expect(await ashaAfter(() => host.patch(`/events/${event.id}`, { audience: 'selected' }))).toMatchObject(nowhere);
  expect(await ashaAfter(() => host.patch(guestPath, { eventIds: [event.id] }))).toMatchObject({
    eventIds: [event.id],
  });
  expect(await ashaAfter(() => host.post(`${guestPath}/revoke`))).toMatchObject({ codeStatus: 'revoked' });
  await host.delete(guestPath);
  expect((await host.get<List<Guest>>('/guests')).items.map(({ id }) => id)).not.toContain(asha.guest.id);
});
