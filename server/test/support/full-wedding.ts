import { randomUUID } from 'node:crypto';
import type { Wish } from '@wedding/contract/schemas/wishes';
import { HOUR } from '../../src/lib/clock';
import { addCircle, formOf, share, smallPhoto } from '../moments/support';
import { addEvent, addGuest, hostWithWedding, signedInGuest, signInHost, type TestHost } from './people';
import type { TestServer } from './server';

type Created = { id: string };

export const addEventUnderWay = (host: TestHost) =>
  addEvent(host, { startsAt: new Date(host.server.clock.now() - HOUR).toISOString(), location: '26.9124, 75.7873' });

/** A wedding with one of everything, made through the API. */
export async function fullWedding(server: TestServer) {
  const owner = await hostWithWedding(server);
  const coHost = await signInHost(server);
  await owner.post('/co-hosts', { phone: coHost.phone });
  const [tonight, tomorrow] = [await addEventUnderWay(owner), await addEvent(owner, { name: 'Second night' })];

  const guest = await signedInGuest(owner, { phone: '+919812345678' });
  const revoked = await signedInGuest(owner, { name: 'Ravi Rao' });
  await owner.post(`/guests/${revoked.guest.id}/revoke`);
  const arrived = await addGuest(owner, { name: 'नानी जी', eventIds: [tonight.id] });
  await owner.post('/check-ins', { eventId: tonight.id, guestId: arrived.id });
  await (await signedInGuest(owner, { name: 'Dev Kapoor' })).post('/deletion-requests');
  await server.context.jobs.runDue();

  await guest.put(`/events/${tomorrow.id}/rsvp`, { status: 'attending', headcount: 2 });
  await guest.post('/devices', { token: 'a-push-token', platform: 'android' });
  const [circle, openCircle, askedCircle] = [
    await addCircle(owner),
    await addCircle(owner, true),
    await addCircle(owner, true),
  ];
  await guest.post('/circles/join', { code: circle.code });
  await guest.post(`/circles/${askedCircle.id}/request`);
  const photo = await share(guest.with({ 'idempotency-key': randomUUID() }));
  const wish = await guest.post<Wish>('/wishes', formOf({ text: 'सदा सुखी रहो 🌸', photo: smallPhoto }));
  const song = await guest.post<Created>('/song-requests', { title: 'Kala Chashma' });
  const announcement = await owner.post<Created>('/announcements', { title: 'Buses', body: 'They leave at six.' });
  const performance = await owner.post<Created>(`/events/${tomorrow.id}/lineup`, { title: 'Cousins', durationMin: 5 });
  const [departure] = (await owner.get<{ items: [Created] }>('/departures')).items;

  return {
    ...{ server, owner, coHost, guest, revoked, arrived, tonight, tomorrow, circle, openCircle, askedCircle },
    ...{ photo, wish, song, announcement, performance, departure },
  };
}

export type FullWedding = Awaited<ReturnType<typeof fullWedding>>;
