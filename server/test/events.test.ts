import type { List } from '@wedding/contract/schemas/common';
import { weddingEvent, type WeddingEvent } from '@wedding/contract/schemas/events';
import ICAL from 'ical.js';
import { describe, expect, test } from 'vitest';
import { addEvent, addGuest, hostWithWedding, listen, signedInGuest, type Client } from './support';
import { serverForFile } from './support/use-server';

const server = await serverForFile({ now: '2027-02-01T10:00Z' });
const scheduleOf = async (person: Client) => (await person.get<List<WeddingEvent>>('/events')).items;
const namesFor = async (person: Client) => (await scheduleOf(person)).map(({ name }) => name);

test('times are read as venue time unless they carry an offset, and events come in order', async () => {
  const host = await hostWithWedding(server);
  await addEvent(host, { name: 'After-party', startsAt: '2027-02-14T23:00', endsAt: '2027-02-15T03:00:00' });
  await addEvent(host, { name: 'Haldi', startsAt: '2027-02-14T04:30:00Z', endsAt: '2027-02-13T23:00:00-08:00' });
  const expected = [
    { name: 'Haldi', startsAt: '2027-02-14T10:00:00+05:30', endsAt: '2027-02-14T12:30:00+05:30' },
    { name: 'After-party', startsAt: '2027-02-14T23:00:00+05:30', endsAt: '2027-02-15T03:00:00+05:30' },
  ];
  const guestsCopy = await scheduleOf(await signedInGuest(host));
  expect(await scheduleOf(host)).toMatchObject(expected);
  expect(guestsCopy).toEqual((await scheduleOf(host)).map((event) => ({ ...event, rsvp: null })));
  expect(guestsCopy.map((event) => weddingEvent.parse(event))).toEqual(guestsCopy);
});

test('an event must end after it starts, also when only one time is edited', async () => {
  const host = await hostWithWedding(server);
  const event = await addEvent(host);
  const { body } = await host.send('PATCH', `/events/${event.id}`, { name: 'Lost', startsAt: event.endsAt });
  expect(body).toMatchObject({ code: 'ends_before_start', field: 'endsAt' });
  expect(await scheduleOf(host)).toEqual([event]);
});

test('a wedding holds 100 events, also when they are added in parallel', async () => {
  const host = await hostWithWedding(server);
  const outcomes = await Promise.allSettled(Array.from({ length: 104 }, () => addEvent(host)));
  expect(outcomes.filter(({ status }) => status === 'rejected')).toHaveLength(4);
  await expect(addEvent(host)).rejects.toThrow('too_many_events');
});

describe('the venue pin', async () => {
  const host = await hostWithWedding(server);
  const { id } = await addEvent(host, { location: '1, 2' });

  test.each([
    ['26.9124, 75.7873', 26.9124, 75.7873],
    ['33.8688° S, 151.2093° E', -33.8688, 151.2093],
    ['https://www.google.com/maps/place/Amber+Fort/@26.1,75.1,17z/data=!3m1!8m2!3d26.9855!4d75.8513', 26.9855, 75.8513],
    ['https://www.google.com/maps/@40.7128,-74.006,15z', 40.7128, -74.006],
    ['https://www.google.com/maps/search/?api=1&query=26.9124%2C75.7873', 26.9124, 75.7873],
    ['https://maps.apple.com/?q=Amber%20Fort&ll=26.9855,75.8513', 26.9855, 75.8513],
    ['https://maps.apple.com/place?coordinate=26.9855,75.8513&name=Fort', 26.9855, 75.8513],
    ['https://www.openstreetmap.org/?mlat=26.98&mlon=75.85#map=17/26.1/75.1', 26.98, 75.85],
    ['https://www.openstreetmap.org/#map=17/26.98/75.85', 26.98, 75.85],
    ['', null, null],
  ])('is read from "%s"', async (location, latitude, longitude) => {
    expect(await host.patch(`/events/${id}`, { location })).toMatchObject({ latitude, longitude });
  });

  test.each(['https://maps.app.goo.gl/AbC123', '91, 10', '10, 181', 'Amber Fort'])(
    'is not guessed from "%s"',
    async (location) => {
      const { body } = await host.send('PATCH', `/events/${id}`, { location });
      expect(body).toMatchObject({ code: 'location_unreadable', field: 'location' });
    },
  );
});

test('to a guest who is left out, an event does not exist', async () => {
  const host = await hostWithWedding(server);
  const [asha, vikram] = [await signedInGuest(host), await signedInGuest(host, { name: 'Vikram' })];
  const [ashaHears, vikramHears] = [await listen(server, asha), await listen(server, vikram)];
  const haldi = await addEvent(host, { name: 'Haldi', audience: 'selected' });
  await host.post(`/events/${haldi.id}/invitations`, { guestIds: [asha.guest.id], invited: true });
  await ashaHears.next('events.changed');
  expect(await namesFor(asha)).toEqual(['Haldi']);
  await host.patch(`/events/${haldi.id}`, { venue: 'Poolside' });
  await ashaHears.next('events.changed');

  expect(await scheduleOf(asha)).toMatchObject([{ venue: 'Poolside' }]);
  expect(await namesFor(vikram)).toEqual([]);
  expect((await vikram.send('PUT', `/events/${haldi.id}/rsvp`, { status: 'attending' })).status).toBe(404);
  expect((await vikram.send('GET', `/calendar.ics?eventId=${haldi.id}`)).status).toBe(404);
  expect(await vikram.get('/calendar.ics')).not.toContain('Haldi');

  await host.delete(`/events/${haldi.id}`);
  await ashaHears.next('events.changed');
  await vikramHears.settled();
  expect(vikramHears.messages).toEqual([]);
});

test('a guest can be left out of an event for everyone, and a duplicate invites the same guests', async () => {
  const host = await hostWithWedding(server);
  const sangeet = await addEvent(host);
  const [asha, vikram] = [await signedInGuest(host), await signedInGuest(host, { eventIds: [] })];
  await addEvent(host, { name: 'Copy', copyGuestsFrom: sangeet.id });
  await addEvent(host, { name: 'Reception' });
  expect(await namesFor(asha)).toEqual(['Sangeet', 'Copy', 'Reception']);
  expect(await namesFor(vikram)).toEqual(['Reception']);

  const socket = await listen(server, asha);
  await host.patch(`/events/${sangeet.id}`, { audience: 'selected' });
  await socket.next('events.changed');
  expect(await namesFor(asha)).toEqual(['Copy', 'Reception']);
});

test("another wedding's guest cannot be invited", async () => {
  const host = await hostWithWedding(server);
  const { id } = await addEvent(host, { audience: 'selected' });
  const guestIds = [(await addGuest(host)).id, (await addGuest(await hostWithWedding(server))).id];
  expect((await host.send('POST', `/events/${id}/invitations`, { guestIds, invited: true })).status).toBe(404);
  expect(await host.get('/guests')).toMatchObject({ items: [{ eventIds: [] }] });
});

test('moving an event keeps its answers, and deleting it asks first', async () => {
  const host = await hostWithWedding(server);
  const { id } = await addEvent(host);
  const asha = await signedInGuest(host);
  await asha.put(`/events/${id}/rsvp`, { status: 'attending', headcount: 2 });
  await host.patch(`/events/${id}`, { startsAt: '2027-02-20T19:00', endsAt: '2027-02-20T23:00' });
  expect(await scheduleOf(asha)).toMatchObject([{ startsAt: '2027-02-20T19:00:00+05:30', rsvp: { headcount: 2 } }]);

  expect((await host.send('DELETE', `/events/${id}`)).body).toMatchObject({ code: 'event_has_answers', count: 1 });
  await host.delete(`/events/${id}?confirm=true`);
  expect(await scheduleOf(asha)).toEqual([]);
});

test('the calendar keeps text as text, and an edit updates the same entry', async () => {
  const host = await hostWithWedding(server);
  const notes = 'Dinner; drinks, dancing\r\nEND:VEVENT\nBEGIN:VEVENT \\ नमस्ते';
  const venue = 'Lawn "A"\r\nSUMMARY:x';
  const { id } = await addEvent(host, {
    nameHindi: 'संगीत',
    notes,
    venue,
    location: '26.9, 75.8',
    startsAt: '2027-02-02T19:00',
  });
  await addEvent(host, { name: 'Reception' });
  const asha = await signedInGuest(host);
  const entriesAt = async (path: string) =>
    ICAL.Component.fromString(await asha.get<string>(path))
      .getAllSubcomponents('vevent')
      .map((entry) => new ICAL.Event(entry));

  expect(await entriesAt('/calendar.ics')).toHaveLength(2);
  const [before, ...others] = await entriesAt(`/calendar.ics?eventId=${id}`);
  expect(others).toEqual([]);
  expect(before).toMatchObject({
    summary: 'Sangeet · Meera & Kabir',
    description: notes.replace('\r', ''),
    location: venue.replace('\r', ''),
  });
  expect(before?.startDate.toJSDate()).toEqual(new Date('2027-02-02T19:00+05:30'));

  await host.patch(`/events/${id}`, { venue: 'Durbar hall' });
  const [after] = await entriesAt(`/calendar.ics?eventId=${id}&language=hi`);
  expect(after).toMatchObject({
    uid: before?.uid,
    sequence: 1,
    location: 'Durbar hall',
    summary: 'संगीत · Meera & Kabir',
  });
});
