import type { Locator, Page } from 'playwright-core';
import type { Dashboard } from '@wedding/contract/schemas/dashboard';
import type { WeddingEvent } from '@wedding/contract/schemas/events';
import type { Guest } from '@wedding/contract/schemas/guests';
import { addEvent, addGuest, hostWithWedding, type TestHost, type TestServer } from '../../server/test/support';
import { savedGuest } from './guest-list';

/** A wedding from 12 to 14 February 2027 with one guest, and the server's clock on the 1st at 12:18 pm there. */
export async function threeDayWedding(server: TestServer, invite: Parameters<typeof addGuest>[1] = {}) {
  server.clock.set('2027-02-01T12:18:00+05:30');
  const host = await hostWithWedding(server, {
    title: 'The Rao–Malhotra wedding',
    startDate: '2027-02-12',
    endDate: '2027-02-14',
  });
  await host.patch(`/weddings/${host.wedding.id}`, {
    partnerAHindi: 'मीरा',
    partnerBHindi: 'कबीर',
    replyBy: '2027-02-05',
    contactName: 'Sunita Rao',
    contactPhone: '+918123456789',
  });
  const mehendi = await addEvent(host, {
    name: 'Mehendi',
    nameHindi: 'मेहंदी',
    type: 'mehendi',
    startsAt: '2027-02-12T16:00:00',
    endsAt: '2027-02-12T20:00:00',
    venue: 'Haveli courtyard',
    dressCode: 'Greens, easy sleeves',
  });
  const sangeet = await addEvent(host, {
    nameHindi: 'संगीत',
    startsAt: '2027-02-13T19:00:00',
    endsAt: '2027-02-14T01:00:00',
    venue: 'Garden lawns',
    address: '12 Amer Road, Jaipur',
    location: '26.9855, 75.8513',
    dressCode: 'Indo-western, ready to dance',
    notes: 'Shuttles leave the hotel every 20 minutes.',
    mealsOn: true,
  });
  const pheras = await addEvent(host, {
    name: 'Pheras',
    nameHindi: 'फेरे',
    type: 'ceremony',
    startsAt: '2027-02-14T09:30:00',
    endsAt: '2027-02-14T13:00:00',
    venue: 'Lakeside mandap',
    mealsOn: true,
  });
  return { host, mehendi, sangeet, pheras, guest: await addGuest(host, invite) };
}

export const card = (page: Page, eventName: string): Locator =>
  page.getByRole('group', { name: eventName, exact: true });

export const answer = (scope: Page | Locator, name: string): Locator => scope.getByRole('radio', { name, exact: true });

export const showsAnswer = (scope: Page | Locator, name: string): Promise<void> =>
  scope.getByRole('radio', { name, exact: true, checked: true }).waitFor();

export async function tallyOf(host: TestHost, event: WeddingEvent) {
  return (await host.get<Dashboard>('/dashboard')).events.find(({ eventId }) => eventId === event.id);
}

/** The guest's answers as the host has them, in the order of the given events. */
export async function storedAnswers(host: TestHost, guest: Guest, events: WeddingEvent[]) {
  const rsvps = (await savedGuest(host, guest))?.rsvps;
  return events.map(({ id }) => {
    const rsvp = rsvps?.find(({ eventId }) => eventId === id);
    return rsvp && `${rsvp.status} ${rsvp.headcount}`;
  });
}
