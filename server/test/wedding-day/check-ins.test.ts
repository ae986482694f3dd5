import type { CheckIn } from '@wedding/contract/schemas/check-ins';
import type { List } from '@wedding/contract/schemas/common';
import type { Guest } from '@wedding/contract/schemas/guests';
import { expect, test } from 'vitest';
import { addEvent, addGuest, hostWithWedding, listen, signInGuest } from '../support';
import { serverForFile } from '../support/use-server';

const server = await serverForFile();

/** A Sangeet from 1 am to 5 am, whose check-in opens the evening before. The clock stands at its start. */
async function atTheDoor() {
  server.clock.set('2027-02-14T01:00:00+05:30');
  const host = await hostWithWedding(server);
  const event = await addEvent(host, { startsAt: '2027-02-14T01:00:00', endsAt: '2027-02-14T05:00:00' });
  const scan = (qrToken: string, door = host.with({})) =>
    door.send('POST', '/check-ins', { eventId: event.id, qrToken });
  return { host, event, scan, asha: await addGuest(host) };
}

test('a second scan is refused with the time of the first, and hosts hear of the first', async () => {
  const { host, event, scan, asha } = await atTheDoor();
  const socket = await listen(server, host);
  const checkedInAt = '2027-02-14T01:00:00+05:30';
  expect((await scan(asha.qrToken)).body).toEqual({
    guestId: asha.id,
    eventId: event.id,
    checkedInAt,
    byUserId: host.userId,
    guestName: 'Asha Sharma',
    rsvp: null,
  });
  expect(await socket.next('guests.progressed')).toEqual({ guestIds: [asha.id] });
  server.clock.advance(600_000);
  expect(await scan(asha.qrToken)).toMatchObject({ status: 422, body: { code: 'already_checked_in', checkedInAt } });
  expect((await host.get<List<Guest>>('/guests')).items[0]?.checkIns).toEqual([{ eventId: event.id, checkedInAt }]);
});

test.each([
  ['2027-02-13T21:59:59.999+05:30', 'check_in_closed'],
  ['2027-02-13T22:00:00+05:30', undefined],
  ['2027-02-14T05:00:00+05:30', undefined],
  ['2027-02-14T05:00:00.001+05:30', 'check_in_closed'],
])('a scan at %s is refused with: %s', async (time, code) => {
  const { scan, asha } = await atTheDoor();
  server.clock.set(time);
  const { status, body } = await scan(asha.qrToken);
  expect([status, body.code]).toEqual([code ? 422 : 200, code]);
});

test('ten doors at once make one record', async () => {
  const { scan, asha } = await atTheDoor();
  const replies = await Promise.all(Array.from({ length: 10 }, () => scan(asha.qrToken)));
  expect(replies.filter(({ status }) => status === 200)).toHaveLength(1);
  expect(replies.filter(({ body }) => body.code === 'already_checked_in')).toHaveLength(9);
});

test('a retried scan gets its first answer', async () => {
  const { host, scan, asha } = await atTheDoor();
  const door = host.with({ 'idempotency-key': 'scan-1' });
  const first = await scan(asha.qrToken, door);
  server.clock.advance(60_000);
  expect(await scan(asha.qrToken, door)).toMatchObject({ status: 200, body: first.body });
});

test('a guest who declined is let in by name, with their answer', async () => {
  const { host, event, asha } = await atTheDoor();
  server.clock.advance(-60_000);
  await (await signInGuest(server, asha)).put(`/events/${event.id}/rsvp`, { status: 'declined' });
  const { rsvp } = await host.post<CheckIn>('/check-ins', { eventId: event.id, guestId: asha.id });
  expect(rsvp).toEqual({ status: 'declined', headcount: 0 });
});

test('each QR that does not admit says why', async () => {
  const { host, scan, asha } = await atTheDoor();
  const refusalOf = async (qrToken: string) => (await scan(qrToken)).body.code;
  expect(await refusalOf('upi://pay?pa=shop@bank')).toBe('qr_unknown');
  expect(await refusalOf(asha.inviteCode)).toBe('qr_unknown');
  expect(await refusalOf((await addGuest(await hostWithWedding(server))).qrToken)).toBe('qr_unknown');
  expect(await refusalOf((await addGuest(host, { eventIds: [] })).qrToken)).toBe('guest_not_invited');
  await host.post(`/guests/${asha.id}/revoke`);
  expect(await refusalOf(asha.qrToken)).toBe('guest_revoked');
  const renewed = await host.post<Guest>(`/guests/${asha.id}/regenerate`);
  expect(await refusalOf(asha.qrToken)).toBe('qr_unknown');
  expect((await scan(renewed.qrToken)).status).toBe(200);
});

test("only the wedding's hosts check in, and they name the guest once", async () => {
  const { host, event, scan, asha } = await atTheDoor();
  const other = await atTheDoor();
  expect((await scan(asha.qrToken, server.stranger)).status).toBe(401);
  expect((await scan(asha.qrToken, await signInGuest(server, asha))).status).toBe(403);
  expect((await scan(asha.qrToken, other.host)).status).toBe(404);
  const statusOf = async (guest: object) =>
    (await host.send('POST', '/check-ins', { eventId: event.id, ...guest })).status;
  expect(await statusOf({ guestId: other.asha.id })).toBe(404);
  expect(await statusOf({})).toBe(400);
  expect(await statusOf({ guestId: asha.id, qrToken: asha.qrToken })).toBe(400);
});
