import type { List } from '@wedding/contract/schemas/common';
import { guest as guestSchema, type Guest } from '@wedding/contract/schemas/guests';
import { expect, test } from 'vitest';
import { addGuests, updateGuest } from '../src/features/guests/guests';
import { addEvent, addGuest, hostWithWedding, listen, signedInGuest, signInGuest, type TestHost } from './support';
import { serverForFile } from './support/use-server';

const server = await serverForFile({ now: '2027-02-01T10:00Z' });
const listOf = async (host: TestHost, query = '') => (await host.get<List<Guest>>(`/guests${query}`)).items;
const entering = async (code: string) => (await server.stranger.send('POST', '/guest/session', { code })).body.code;
const addMany = (host: TestHost, length: number) =>
  server.context.db.write((tx) =>
    addGuests(
      tx,
      host.wedding.id,
      Array.from({ length }, (_, index) => ({ name: `Guest ${index}`, side: 'both', partySizeMax: 1 })),
    ),
  );

test('a new guest has a code, a link with the code in its fragment, and the events for everyone', async () => {
  const host = await hostWithWedding(server);
  const { id } = await addEvent(host);
  await addEvent(host, { audience: 'selected' });
  const asha = await addGuest(host);
  expect(asha).toMatchObject({
    phone: null,
    eventIds: [id],
    inviteStatus: 'not_sent',
    invitedAt: null,
    lastSeenAt: null,
  });
  expect(asha.inviteCode).toMatch(/^[2-9A-HJ-NP-Z]{8}$/);
  expect(asha.inviteUrl).toMatch(new RegExp(`^${server.url}/i/\\w{10}#${asha.inviteCode}$`));
  expect(host.wedding.linksReachable).toBe(false);
});

test.each([
  ['98765 43210', '+919876543210'],
  ['098765-43210', '+919876543210'],
  ['\u202a+91 98765\u00a043210\u202c', '+919876543210'],
  ['९८७६५४३२१०', '+919876543210'],
  ['(+91) 9876543210', '+919876543210'],
  ['0044 7911 123456', '+447911123456'],
  ['+1 (201) 555-0123', '+12015550123'],
  ['', null],
])('the phone "%s" is kept as %s', async (typed, phone) => {
  expect(await addGuest(await hostWithWedding(server), { phone: typed })).toMatchObject({ phone });
});

test('an edit changes only what it names, and a refused one changes nothing', async () => {
  const host = await hostWithWedding(server);
  const foreignEvent = await addEvent(await hostWithWedding(server));
  const asha = await addGuest(host, { phone: '9876543210' });
  const path = `/guests/${asha.id}`;
  expect((await host.send('PATCH', path, { name: 'X', phone: '98765' })).body).toMatchObject({
    code: 'phone_invalid',
    field: 'phone',
  });
  expect((await host.send('PATCH', path, { name: 'X', eventIds: [foreignEvent.id] })).status).toBe(404);
  expect((await host.send('PATCH', path, { partySizeMax: 11 })).body.fields).toEqual({
    partySizeMax: { code: 'too_big', limit: 10 },
  });
  expect(await host.patch(path, { side: 'groom' })).toEqual({ ...asha, side: 'groom' });
  expect(await host.patch(path, { phone: null })).toMatchObject({ phone: null, phoneDisplay: null });
});

test('a create that is retried, even in parallel, gives the first guest and no second', async () => {
  const [host, other] = [await hostWithWedding(server), await hostWithWedding(server)];
  const key = { 'idempotency-key': 'one-tap' };
  const body = { name: 'Asha', side: 'bride', partySizeMax: 2 };
  expect((await host.with(key).send('POST', '/guests', { ...body, phone: '1' })).status).toBe(422);
  const replies = await Promise.all(Array.from({ length: 8 }, () => host.with(key).post<Guest>('/guests', body)));
  expect(replies).toEqual(Array(8).fill(replies[0]));
  expect(await listOf(host)).toEqual([replies[0]]);
  expect(await other.with(key).post('/guests', body)).toMatchObject({ weddingId: other.wedding.id });
});

test('the list comes in pages, in the order of adding, or by ids', async () => {
  const host = await hostWithWedding(server);
  const ids = await addMany(host, 1001);
  const first = await host.get<List<Guest>>('/guests');
  const second = await host.get<List<Guest>>(`/guests?cursor=${first.nextCursor}`);
  expect([...first.items, ...second.items].map(({ id }) => id)).toEqual(ids);
  expect(second.nextCursor).toBeUndefined();

  const foreign = await addGuest(await hostWithWedding(server));
  expect(await listOf(host, `?ids=${ids[7]},${foreign.id},%00`)).toMatchObject([{ name: 'Guest 7' }]);
  expect((await host.send('GET', '/guests?cursor=soon')).status).toBe(400);
});

test('a wedding holds 20,000 guests, also when the last are added in parallel', async () => {
  const host = await hostWithWedding(server);
  await addMany(host, 19_998);
  const outcomes = await Promise.allSettled(Array.from({ length: 6 }, () => addGuest(host)));
  expect(outcomes.filter(({ status }) => status === 'fulfilled')).toHaveLength(2);
  await expect(addGuest(host)).rejects.toThrow('too_many_guests');
});

test('revoking ends the sessions, sockets and code of that guest alone', async () => {
  const host = await hostWithWedding(server);
  const [asha, vikram] = [await signedInGuest(host), await signedInGuest(host)];
  const socket = await listen(server, asha);
  expect(await host.post(`/guests/${asha.guest.id}/revoke`)).toMatchObject({ codeStatus: 'revoked' });

  expect(await socket.closed).toBe(4403);
  expect(await asha.send('GET', '/events')).toMatchObject({ status: 403, body: { code: 'invite_revoked' } });
  await expect(listen(server, asha)).rejects.toThrow('403');
  expect(await entering(asha.guest.inviteCode)).toBe('invite_revoked');
  expect((await vikram.send('GET', '/events')).status).toBe(200);
});

test('status goes from not sent to replied, and regenerating starts it again with the answers kept', async () => {
  const host = await hostWithWedding(server);
  const event = await addEvent(host);
  const before = await addGuest(host);
  const statusNow = async () => {
    const [guest] = await listOf(host);
    expect(await host.get('/dashboard')).toMatchObject({ invites: { [guest?.inviteStatus ?? '']: 1 } });
    return guest?.inviteStatus;
  };
  await server.context.db.write((tx) => updateGuest(tx, host.wedding.id, before.id, { invitedAt: server.clock.now() }));
  expect(await statusNow()).toBe('sent');
  const asha = await signInGuest(server, before);
  expect(await statusNow()).toBe('opened');
  await asha.put(`/events/${event.id}/rsvp`, { status: 'maybe' });
  expect(await statusNow()).toBe('replied');

  await host.post(`/guests/${before.id}/revoke`);
  const after = await host.post<Guest>(`/guests/${before.id}/regenerate`);
  expect(after).toMatchObject({ codeStatus: 'active', invitedAt: null, rsvps: [{ status: 'maybe' }] });
  expect(after.qrToken).not.toBe(before.qrToken);
  expect(await statusNow()).toBe('not_sent');
  expect((await asha.send('GET', '/me')).body.code).toBe('invite_revoked');
  expect(await entering(before.inviteCode)).toBe('invite_revoked');

  await signInGuest(server, after);
  expect(await statusNow()).toBe('replied');
  await host.patch(`/guests/${before.id}`, { eventIds: [] });
  expect(await statusNow()).toBe('opened');
});

test.each([
  ['removed', (host: TestHost, id: string) => host.delete(`/guests/${id}`)],
  [
    'marked for deletion',
    (host: TestHost, id: string) =>
      server.context.db.write((tx) => updateGuest(tx, host.wedding.id, id, { deletedAt: 1 })),
  ],
])('a guest who is %s is in no list or count, and their code stays "no longer active"', async (_how, act) => {
  const host = await hostWithWedding(server);
  const event = await addEvent(host);
  const asha = await signedInGuest(host);
  await asha.put(`/events/${event.id}/rsvp`, { status: 'attending' });
  await act(host, asha.guest.id);

  expect(await listOf(host)).toEqual([]);
  expect(await host.get('/dashboard')).toMatchObject({ guestCount: 0, events: [{ attending: 0, noReply: 0 }] });
  expect((await asha.send('GET', '/me')).body.code).toBe('invite_revoked');
  expect(await entering(asha.guest.inviteCode)).toBe('invite_revoked');
  expect((await host.send('POST', `/guests/${asha.guest.id}/regenerate`)).status).toBe(404);
});

test('a smaller party size says which answers it would lower, and lowers them once confirmed', async () => {
  const host = await hostWithWedding(server);
  const [dinner, haldi] = [await addEvent(host, { name: 'Dinner', mealsOn: true }), await addEvent(host)];
  const asha = await signedInGuest(host);
  await asha.put(`/events/${dinner.id}/rsvp`, { status: 'attending', headcount: 3, meals: { jain: 3 } });
  await asha.put(`/events/${haldi.id}/rsvp`, { status: 'attending', headcount: 2 });

  const path = `/guests/${asha.guest.id}`;
  expect((await host.send('PATCH', path, { partySizeMax: 2 })).body).toMatchObject({
    code: 'party_size_below_rsvp',
    lowered: [{ eventId: dinner.id, eventName: 'Dinner', headcount: 3 }],
  });
  const { rsvps } = await host.patch<Guest>(`${path}?confirm=true`, { partySizeMax: 2 });
  expect(rsvps.map(({ headcount, meals }) => [headcount, meals])).toEqual([
    [2, undefined],
    [2, undefined],
  ]);
});

test("a guest's note reaches the list, which holds exactly the contract's fields", async () => {
  const host = await hostWithWedding(server);
  const event = await addEvent(host);
  const asha = await signedInGuest(host, { phone: '9876543210' });
  await asha.put(`/events/${event.id}/rsvp`, { status: 'attending' });
  expect(await asha.put('/me/note', { note: 'No nuts, please' })).toMatchObject({ guest: { note: 'No nuts, please' } });
  const guests = await listOf(host);
  expect(guests).toMatchObject([{ note: 'No nuts, please', phoneDisplay: '+91 98765 43210' }]);
  expect(guests.map((guest) => guestSchema.parse(guest))).toEqual(guests);
});
