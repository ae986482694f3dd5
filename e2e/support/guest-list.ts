import type { List } from '@wedding/contract/schemas/common';
import type { Guest } from '@wedding/contract/schemas/guests';
import type { Locator, Page } from 'playwright-core';
import { expect } from 'vitest';
import {
  addEvent,
  addGuest,
  hostWithWedding,
  signInGuest,
  type TestHost,
  type TestServer,
} from '../../server/test/support';

/** Three events, and five guests who stand at each step from unsent to checked in. */
export async function smallWedding(server: TestServer) {
  const host = await hostWithWedding(server);
  const hours = (from: number) => ({
    startsAt: new Date(server.clock.now() + from * 3_600_000).toISOString(),
    endsAt: new Date(server.clock.now() + (from + 3) * 3_600_000).toISOString(),
  });
  const mehendi = await addEvent(host, {
    name: 'Mehendi',
    nameHindi: 'मेहंदी',
    type: 'mehendi',
    audience: 'selected',
    ...hours(2),
  });
  const sangeet = await addEvent(host, { nameHindi: 'संगीत', mealsOn: true, ...hours(24) });
  const pheras = await addEvent(host, { name: 'Pheras', nameHindi: 'फेरे', type: 'ceremony', ...hours(48) });
  const eventIds = [mehendi.id, sangeet.id, pheras.id];

  const neil = await addGuest(host, { name: 'Neil Fernandes', side: 'groom', partySizeMax: 1 });
  const asha = await addGuest(host, { phone: '81234 56789', eventIds });
  const farhan = await addGuest(host, {
    name: 'Farhan Qureshi',
    side: 'groom',
    partySizeMax: 2,
    phone: '+1 732 555 0142',
  });
  const gurpreet = await addGuest(host, { name: 'Gurpreet Gill', side: 'both', partySizeMax: 5, eventIds });
  const kamla = await addGuest(host, { name: 'कमला देवी', partySizeMax: 4 });

  for (const { id, inviteCode } of [asha, farhan, neil]) await host.post(`/guests/${id}/sent`, { inviteCode });
  const asAsha = await signInGuest(server, asha);
  const asFarhan = await signInGuest(server, farhan);
  await asAsha.put(`/events/${mehendi.id}/rsvp`, { status: 'attending', headcount: 2 });
  await asAsha.put(`/events/${sangeet.id}/rsvp`, {
    status: 'attending',
    headcount: 3,
    meals: { vegetarian: 2, jain: 1 },
  });
  await asAsha.put(`/events/${pheras.id}/rsvp`, { status: 'maybe', headcount: 1 });
  await asAsha.put('/me/note', { note: 'Nani needs a wheelchair.' });
  await host.post('/check-ins', { eventId: mehendi.id, guestId: asha.id });

  return { host, mehendi, sangeet, pheras, asha, farhan, gurpreet, kamla, neil, asAsha, asFarhan };
}

export const savedGuest = async (host: TestHost, { id }: Pick<Guest, 'id'>): Promise<Guest | undefined> =>
  (await host.get<List<Guest>>(`/guests?ids=${id}`)).items[0];

const guestRows = (page: Page) => page.getByTestId('guest-row').filter({ visible: true });

export const guestRow = (page: Page, name: string): Locator => guestRows(page).filter({ hasText: name });

/** Waits for exactly these rows, from the top down. The list recycles rows, so their order in the page says nothing. */
export function expectRows(page: Page, names: string[]): Promise<void> {
  const shownNames = () =>
    guestRows(page).evaluateAll((rows) =>
      rows
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map((row) => row.querySelector('[data-testid="guest-name"]')?.textContent),
    );
  return expect.poll(shownNames).toEqual(names);
}

export const choose = (scope: Page | Locator, role: 'radio' | 'checkbox', name: string): Promise<void> =>
  scope.getByRole(role, { name, exact: true }).click();
