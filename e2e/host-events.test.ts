import type { List } from '@wedding/contract/schemas/common';
import type { WeddingEvent } from '@wedding/contract/schemas/events';
import type { BrowserContextOptions, Locator, Page } from 'playwright-core';
import { expect, test } from 'vitest';
import {
  accessibilityFaults,
  addEvent,
  addGuest,
  button,
  field,
  hostWithWedding,
  openTab,
  screenshot,
  sees,
  seesNo,
  signedInGuest,
  signInGuest,
  siteForFile,
  text,
  type TestHost,
} from './support';
import { choose } from './support/guest-list';
import { pickDay, picker, typeTime } from './support/pickers';

const site = await siteForFile({ now: '2027-01-06T10:00:00+05:30' });
const { server } = site;

// The last night of this wedding is the one on which Los Angeles skips from 2 am to 3 am.
const newHost = () => hostWithWedding(server, { startDate: '2027-03-12', endDate: '2027-03-14' });
const evening = { startsAt: '2027-03-12T19:00:00', endsAt: '2027-03-12T23:00:00' };
const eventsOf = async (person: Pick<TestHost, 'get'>) => (await person.get<List<WeddingEvent>>('/events')).items;
const edit = (page: Page, name: string) => page.getByTestId('host-event').getByText(name, { exact: true }).click();

/** The dial itself takes the touch, not the number drawn on it. */
const tapDial = (page: Page, hour: string) =>
  page.getByRole('dialog').getByText(hour, { exact: true }).click({ force: true });

async function eventsTab(host: TestHost, context?: BrowserContextOptions): Promise<Page> {
  const page = await site.hostPhone(host, context);
  await openTab(page, 'Events');
  return page;
}

test('an overnight event entered in Los Angeles is stored and shown in venue time', async () => {
  const host = await newHost();
  const page = await eventsTab(host, { timezoneId: 'America/Los_Angeles' });
  await button(page, 'Add the first event').click();
  await choose(page, 'radio', 'Haldi');
  await choose(page, 'radio', 'Ceremony');
  expect(await field(page, 'Name').inputValue()).toBe('Ceremony');
  expect(await field(page, 'Name in Hindi (optional)').inputValue()).toBe('विवाह');
  await screenshot(page, 'host-event-new');
  await field(page, 'Name in Hindi (optional)').fill('सात फेरे');
  await field(page, 'Name').fill('Baraat');
  expect(await field(page, 'Name in Hindi (optional)').inputValue()).toBe('सात फेरे');
  await field(page, 'Name in Hindi (optional)').clear();
  await field(page, 'Name').fill('Pheras');
  await choose(page, 'radio', 'Reception');
  await choose(page, 'radio', 'Ceremony');

  await pickDay(page, 'Date', '2027-03-13');
  await picker(page, 'Starts').click();
  await tapDial(page, '11');
  await button(page, 'Done').click();
  await picker(page, 'Ends').click();
  await screenshot(page, 'host-clock');
  await button(page, 'Done').click();
  await sees(page, 'Sat 13 Mar, 11:00 pm – 3:00 am (next day)');
  await screenshot(page, 'host-event-overnight');
  await typeTime(page, 'Ends', '12:00 AM');
  await sees(page, '11:00 pm – 12:00 am (next day)');
  await typeTime(page, 'Ends', '2:75 AM');
  await sees(page, 'From 0 to 59.');
  await screenshot(page, 'host-clock-typed');
  await field(page, 'Minute').fill('30');
  await button(page, 'Done').click();

  await field(page, 'Venue').fill('Mandap by the lake');
  await field(page, 'Address (optional)').fill('Amer Road, Jaipur');
  await field(page, 'Map pin (optional)').fill('https://www.google.com/maps/@26.9535,75.8462,15z');
  await field(page, 'Dress code (optional)').fill('Traditional');
  await field(page, 'Notes for guests (optional)').fill('Bring a shawl.');
  await page.getByRole('switch', { name: 'Ask about meals' }).click();
  await button(page, 'Save event').click();
  await sees(page, 'Saturday 13 March');
  await sees(page, '11:00 pm – 2:30 am (next day)');
  expect(await eventsOf(host)).toMatchObject([
    {
      name: 'Pheras',
      nameHindi: 'फेरे',
      type: 'ceremony',
      startsAt: '2027-03-13T23:00:00+05:30',
      endsAt: '2027-03-14T02:30:00+05:30',
      venue: 'Mandap by the lake',
      address: 'Amer Road, Jaipur',
      latitude: 26.9535,
      longitude: 75.8462,
      dressCode: 'Traditional',
      notes: 'Bring a shawl.',
      mealsOn: true,
    },
  ]);

  await edit(page, 'Pheras');
  await pickDay(page, 'Date', '2027-03-14');
  await button(page, 'Save event').click();
  await sees(page, 'Sunday 14 March');
  expect(await eventsOf(host)).toMatchObject([{ endsAt: '2027-03-15T02:30:00+05:30', latitude: 26.9535 }]);
});

test('a refused or unsent save keeps what was typed, and leaving asks first', async () => {
  const host = await newHost();
  await addEvent(host, { ...evening, address: 'Amer Road' });
  const page = await eventsTab(host);
  await button(page, 'Add another event').click();
  await field(page, 'Name').fill('Brunch');
  await button(page, 'Save event').click();
  await sees(page, 'Check the fields marked in red');
  expect(await page.getByRole('alert').filter({ hasText: 'Please fill this in.' }).count()).toBe(3);
  expect(await accessibilityFaults(page)).toEqual([]);
  const top = async (locator: Locator) => (await locator.boundingBox())?.y ?? NaN;
  const footer = await top(text(page, 'Check the fields marked in red'));
  await expect.poll(() => top(text(page, 'Please fill this in.').first())).toBeLessThan(footer - 40);
  await screenshot(page, 'host-event-errors');

  await button(page, 'Use Amber Lawns').click();
  await typeTime(page, 'Starts', '11:00 AM');
  await typeTime(page, 'Ends', '11:00 AM');
  await field(page, 'Map pin (optional)').fill('https://maps.app.goo.gl/abc');
  await button(page, 'Save event').click();
  await sees(page, "A short link doesn't hold them");
  await field(page, 'Map pin (optional)').clear();
  await button(page, 'Save event').click();
  await sees(page, 'The end must come after the start.');
  await button(page, 'It runs for a day or more').click();
  await pickDay(page, 'Ends on', '2027-03-14');

  await button(page, 'Back').click();
  await sees(page, 'Discard your changes?');
  await button(page, 'Keep editing').click();
  await page.context().setOffline(true);
  await button(page, 'Save event').click();
  await sees(page, 'This needs a connection');
  await page.context().setOffline(false);
  await button(page, 'Save event').click();
  await sees(page, '11:00 am – 11:00 am (Sun 14 Mar)');

  await edit(page, 'Brunch');
  await sees(picker(page, 'Ends on'), 'Sun 14 Mar 2027');
  await field(page, 'Name').fill('Lunch');
  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await sees(page, 'Add another event');
  expect(await eventsOf(host)).toMatchObject([{ name: 'Brunch', address: 'Amer Road' }, { name: 'Sangeet' }]);
});

test('a duplicate keeps the guests, and a new audience says what it will do', async () => {
  const host = await newHost();
  const sangeet = await addEvent(host, {
    ...evening,
    nameHindi: 'संगीत',
    audience: 'selected',
    dressCode: 'Ready to dance',
  });
  const asha = await signInGuest(server, await addGuest(host, { eventIds: [sangeet.id] }));
  const farhan = await signedInGuest(host, { name: 'Farhan Qureshi' });
  const page = await eventsTab(host);
  await button(page, 'Duplicate: Sangeet').click();
  await sees(page, 'The copy invites the same guests');
  await field(page, 'Name').fill('After-party');
  await choose(page, 'radio', 'Other');
  await pickDay(page, 'Date', '2027-03-15');
  await sees(page, "outside the wedding's dates");
  await button(page, 'Save event').click();
  await sees(page, 'Monday 15 March');
  await screenshot(page, 'host-events');
  expect(await accessibilityFaults(page)).toEqual([]);
  expect(await eventsOf(asha)).toMatchObject([
    { name: 'Sangeet' },
    { name: 'After-party', nameHindi: '', dressCode: 'Ready to dance' },
  ]);
  expect(await eventsOf(farhan)).toEqual([]);

  await edit(page, 'After-party');
  await choose(page, 'radio', 'Everyone');
  await sees(page, 'Saving shows this event to all guests');
  await screenshot(page, 'host-event-audience');
  await button(page, 'Save event').click();
  await sees(page, 'Everyone · 2 invites');
  expect(await eventsOf(farhan)).toMatchObject([{ name: 'After-party' }]);

  await edit(page, 'After-party');
  await choose(page, 'radio', 'Selected guests');
  await sees(page, 'Saving takes this event off the schedule');
  await button(page, 'Save event').click();
  await page.waitForURL(/event-guests/);
  expect(await eventsOf(farhan)).toEqual([]);

  await button(page, 'Back').click();
  await button(page, 'Lineup: Sangeet').click();
  await page.waitForURL(new RegExp(`lineup.*${sangeet.id}`));
});

test('deleting an event that has answers asks a second time', async () => {
  const host = await newHost();
  const sangeet = await addEvent(host, evening);
  await (await signedInGuest(host)).put(`/events/${sangeet.id}/rsvp`, { status: 'attending', headcount: 2 });
  const page = await eventsTab(host);
  await edit(page, 'Sangeet');
  await field(page, 'Venue').fill('Unsaved');
  for (const answer of ['Cancel', 'Delete with the answers']) {
    expect(await eventsOf(host)).toHaveLength(1);
    await button(page, 'Delete this event').click();
    await button(page, 'Delete').click();
    await sees(page, '1 guest has already answered');
    await button(page, answer).click();
  }
  await sees(page, 'No events yet');
  await seesNo(page, 'Discard your changes?');
  await screenshot(page, 'host-events-empty');
  expect(await eventsOf(host)).toEqual([]);
});
