import type { List } from '@wedding/contract/schemas/common';
import type { Dashboard } from '@wedding/contract/schemas/dashboard';
import type { NewEvent, WeddingEvent } from '@wedding/contract/schemas/events';
import type { Guest } from '@wedding/contract/schemas/guests';
import { beforeEach, expect, test } from 'vitest';
import { DAY } from '../src/lib/clock';
import { addEvent, addGuest, hostWithWedding, listen, signedInGuest, signInGuest, type Client } from './support';
import { serverForFile } from './support/use-server';

const server = await serverForFile({ now: '2027-02-01T10:00Z' });
beforeEach(() => server.clock.advance(DAY));

async function invitation(details: Partial<NewEvent> = {}) {
  const host = await hostWithWedding(server);
  const event = await addEvent(host, details);
  const asha = await signedInGuest(host);
  const answer = (body: object, from: Client = asha) => from.send('PUT', `/events/${event.id}/rsvp`, body);
  const stored = async () => (await asha.get<List<WeddingEvent>>('/events')).items[0]?.rsvp;
  const tally = async () => (await host.get<Dashboard>('/dashboard')).events[0];
  return { host, event, asha, answer, stored, tally };
}

test('a party of 3 cannot bring 4, and 3 raises the count by 3, live', async () => {
  const { host, asha, answer, tally } = await invitation();
  const socket = await listen(server, host);
  expect(await answer({ status: 'attending', headcount: 4 })).toMatchObject({
    status: 422,
    body: { code: 'headcount_exceeded', field: 'headcount', limit: 3 },
  });
  await socket.settled();
  expect(socket.messages).toEqual([]);
  expect(await tally()).toMatchObject({ attending: 0, noReply: 1 });

  expect((await answer({ status: 'attending', headcount: 3 })).status).toBe(200);
  expect(await socket.next('guests.progressed')).toEqual({ guestIds: [asha.guest.id] });
  expect(await tally()).toMatchObject({ attending: 3, attendingInvites: 1, noReply: 0 });
  await socket.settled();
  expect(socket.messages).toHaveLength(1);
});

test.each([
  [{ status: 'attending' }, { headcount: 1 }],
  [{ status: 'declined', headcount: 9 }, { headcount: 0 }],
  [{ status: 'maybe', headcount: 0 }, { code: 'headcount_required' }],
  [{ status: 'maybe', headcount: 11 }, { code: 'headcount_exceeded' }],
  [{ status: 'yes' }, { code: 'invalid_input' }],
])('%j gives %j', async (given, expected) => {
  expect((await (await invitation()).answer(given)).body).toMatchObject(expected);
});

test('a guest answers until the start, and a host at any time', async () => {
  const { host, event, asha, answer, stored } = await invitation();
  server.clock.set(Date.parse(event.startsAt) - 1);
  expect((await answer({ status: 'maybe' })).status).toBe(200);
  server.clock.advance(1);
  expect((await answer({ status: 'attending' })).body.code).toBe('rsvp_closed');

  const path = `/guests/${asha.guest.id}/rsvps/${event.id}`;
  expect((await host.send('PUT', path, { status: 'attending', headcount: 4 })).body.code).toBe('headcount_exceeded');
  const { rsvps } = await host.put<Guest>(path, { status: 'attending', headcount: 2 });
  expect(rsvps).toMatchObject([{ headcount: 2, recordedBy: host.phone, updatedAt: event.startsAt }]);
  expect(await stored()).toMatchObject({ headcount: 2, recordedByHost: true });
  expect(JSON.stringify(await stored())).not.toContain(host.phone);

  expect(await host.delete(path)).toMatchObject({ rsvps: [] });
  expect(await stored()).toBeNull();
});

test('quick taps end on the last one, however they arrive, and a second phone still has its say', async () => {
  const { asha, answer, stored } = await invitation();
  const sequence = server.clock.now();
  await answer({ status: 'attending', headcount: 3, sequence: sequence + 9 });
  expect((await answer({ status: 'declined', sequence })).body).toMatchObject({ status: 'attending', headcount: 3 });
  await Promise.all(
    [13, 19, 11, 15, 12].map((tap) => answer({ status: tap === 19 ? 'maybe' : 'declined', sequence: sequence + tap })),
  );
  expect(await stored()).toMatchObject({ status: 'maybe' });

  const socket = await listen(server, asha);
  await answer({ status: 'declined', sequence: 1 }, await signInGuest(server, asha.guest));
  await socket.next('invite.changed');
  expect(await stored()).toMatchObject({ status: 'declined' });
});

test('no answer ends above a party size that is lowered at the same moment', async () => {
  const { host, asha, answer, stored } = await invitation();
  for (let round = 0; round < 10; round++) {
    await host.patch(`/guests/${asha.guest.id}`, { partySizeMax: 3 });
    await Promise.all([
      answer({ status: 'attending', headcount: 3 }),
      host.patch(`/guests/${asha.guest.id}?confirm=true`, { partySizeMax: 1 }),
    ]);
    expect((await stored())?.headcount ?? 1).toBe(1);
  }
});

test('meals are optional, stay while they fit, and follow the choices on offer', async () => {
  const { host, answer, stored, tally } = await invitation({ mealsOn: true });
  const attending = (headcount: number, meals?: object) => answer({ status: 'attending', headcount, meals });
  expect((await attending(2, { jain: 3 })).body.code).toBe('meals_exceed_headcount');
  await attending(2, { jain: 1, vegetarian: 1, non_vegetarian: 0, caviar: 1 });
  await attending(3);
  expect((await tally())?.meals).toEqual({ jain: 1, vegetarian: 1 });

  await host.patch(`/weddings/${host.wedding.id}`, { mealChoices: [{ id: 'jain', name: 'Jain' }] });
  expect((await stored())?.meals).toEqual({ jain: 1 });
  await attending(3, { jain: 3 });
  expect((await attending(2)).body.meals).toEqual({});
});

test('"attending all" answers what is open and unanswered, all or nothing', async () => {
  const { host, event, asha, answer } = await invitation();
  const started = await addEvent(host, { startsAt: new Date(server.clock.now()).toISOString() });
  const [open, alsoOpen] = [await addEvent(host), await addEvent(host)];
  await answer({ status: 'declined' });
  const answers = [started, event, open].map(({ id }) => ({ eventId: id, headcount: 2 }));
  const withLast = (headcount: number) => ({ answers: [...answers, { eventId: alsoOpen.id, headcount }] });
  const statuses = ({ items }: List<WeddingEvent>) => items.map(({ rsvp }) => rsvp?.status);

  expect((await asha.send('POST', '/rsvps/attend-all', withLast(4))).body.code).toBe('headcount_exceeded');
  expect(statuses(await asha.get('/events'))).toEqual([undefined, 'declined', undefined, undefined]);
  expect(statuses(await asha.post('/rsvps/attend-all', withLast(3)))).toEqual([
    undefined,
    'declined',
    'attending',
    'attending',
  ]);
});

test('the dashboard counts people and invites by side, without revoked or left-out guests', async () => {
  const host = await hostWithWedding(server);
  const [sangeet, haldi] = [await addEvent(host), await addEvent(host, { audience: 'selected' })];
  const replied = async (details: Parameters<typeof addGuest>[1], status: string, headcount = 2) => {
    const { id } = await addGuest(host, details);
    await host.put(`/guests/${id}/rsvps/${sangeet.id}`, { status, headcount });
    return id;
  };
  const guestId = await replied({ eventIds: [sangeet.id, haldi.id] }, 'attending', 3);
  await replied({ side: 'groom' }, 'attending');
  await replied({ side: 'groom' }, 'maybe');
  await replied({ side: 'both' }, 'declined');
  await addGuest(host);
  await host.post(`/guests/${await replied({}, 'attending')}/revoke`);
  await host.patch(`/guests/${await replied({}, 'attending')}`, { eventIds: [] });
  await server.context.db.write((tx) =>
    tx.insertInto('checkIns').values({ guestId, eventId: sangeet.id, checkedInAt: 1 }).execute(),
  );

  expect(await host.get('/dashboard')).toMatchObject({
    guestCount: 6,
    peopleInvited: 18,
    invites: { not_sent: 2, sent: 0, opened: 0, replied: 4 },
    events: [
      {
        ...{
          eventId: sangeet.id,
          attending: 5,
          attendingInvites: 2,
          maybe: 2,
          maybeInvites: 1,
          declined: 1,
          noReply: 1,
          checkedIn: 1,
        },
        bySide: {
          bride: { attending: 3, noReply: 1, checkedIn: 1 },
          groom: { attending: 2, maybe: 2, noReply: 0 },
          both: { declined: 1 },
        },
      },
      { eventId: haldi.id, attending: 0, noReply: 1 },
    ],
  });
});

test('parallel answers, with refused ones among them, are all there after a restart', async () => {
  const { host, answer, tally } = await invitation();
  const guests = await Promise.all(Array.from({ length: 30 }, () => signedInGuest(host)));
  await Promise.all(guests.map((guest, index) => answer({ status: 'attending', headcount: index % 3 ? 2 : 4 }, guest)));
  await server.restart();
  expect(await tally()).toMatchObject({ attending: 40, noReply: 11 });
});
