import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import {
  addEvent,
  addGuest,
  button,
  field,
  hostWithWedding,
  openTab,
  screenshot,
  sees,
  siteForFile,
  type TestHost,
} from './support';
import { choose, expectRows, guestRow, savedGuest, smallWedding } from './support/guest-list';

const site = await siteForFile();
const everyone = ['Asha Sharma', 'Farhan Qureshi', 'Gurpreet Gill', 'Neil Fernandes', 'कमला देवी'];
const search = (page: Page) => page.getByRole('searchbox');

async function openList(host: TestHost): Promise<Page> {
  const page = await site.hostPhone(host);
  await openTab(page, 'Guests');
  return page;
}

/** Resolves once the page follows changes, and gives the guest reads that it makes from then on. */
async function onceLive(page: Page, host: TestHost): Promise<string[]> {
  await addGuest(host, { name: 'Aarti Arora' });
  await guestRow(page, 'Aarti Arora').waitFor();
  const reads: string[] = [];
  page.on('request', (request) => {
    const { pathname, search } = new URL(request.url());
    if (pathname === '/guests') reads.push(search);
  });
  return reads;
}

test('rows show answers, meals, notes and check-ins, and follow a reply by reading only that guest', async () => {
  const { host, sangeet, farhan, asFarhan } = await smallWedding(site.server);
  const page = await openList(host);
  await expectRows(page, everyone);
  await sees(page, '3 of 5 invites sent');
  for (const fact of [
    'Replied',
    'Mehendi ×2 · Checked in',
    'Sangeet ×3',
    '2 Vegetarian, 1 Jain',
    'Nani needs a wheelchair.',
  ]) {
    await sees(guestRow(page, 'Asha'), fact);
  }
  expect(await guestRow(page, 'Farhan').textContent()).not.toContain('Mehendi');

  const reads = await onceLive(page, host);
  await asFarhan.put(`/events/${sangeet.id}/rsvp`, { status: 'attending', headcount: 2 });
  await page.getByRole('button', { name: /^Farhan Qureshi Replied.*Sangeet: Attending · 2 people/ }).waitFor();
  expect(reads).toEqual([`?ids=${farhan.id}`]);
});

test('search, chips and the sheet narrow the list, and the filter outlives a restart', async () => {
  const { host, gurpreet } = await smallWedding(site.server);
  const page = await openList(host);
  for (const [typed, name] of [
    ['sharma ASHA', 'Asha Sharma'],
    ['(732) 555', 'Farhan Qureshi'],
    [gurpreet.inviteCode.toLowerCase(), 'Gurpreet Gill'],
    ['कमला', 'कमला देवी'],
  ] as const) {
    await search(page).fill(typed);
    await expectRows(page, [name]);
  }
  await search(page).fill('nobody here');
  await button(page, 'Clear filters').click();
  await expectRows(page, everyone);

  await choose(page, 'checkbox', "Groom's side");
  await expectRows(page, ['Farhan Qureshi', 'Neil Fernandes']);
  await sees(page, '2 of 2 invites sent');
  await choose(page, 'checkbox', 'All');
  await button(page.getByTestId('invite-progress'), /^Replied: /).click();
  await sees(page, /^\d shown · Replied$/);
  await choose(page, 'checkbox', 'All');

  await button(page, 'Filters').click();
  const sheet = page.getByRole('dialog');
  await choose(sheet, 'radio', 'Mehendi');
  await choose(sheet, 'radio', 'No reply');
  await button(sheet, 'Show 1 guest').click();
  await expectRows(page, ['Gurpreet Gill']);

  await page.reload();
  await sees(page, '1 shown · Mehendi · No reply');
  await screenshot(page, 'guests-filtered');
  await button(page, 'Remove filter: Mehendi').click();
  await expectRows(page, everyone.slice(1));
});

test('a host adds guests one after another, with errors beside their fields', async () => {
  const host = await hostWithWedding(site.server);
  await addEvent(host);
  const haldi = await addEvent(host, { name: 'Haldi', type: 'haldi', audience: 'selected' });
  const page = await openList(host);
  await sees(page, 'No guests yet');
  await screenshot(page, 'guests-empty');
  await button(page, 'Add your first guest').click();

  await button(page, 'Save guest').click();
  await sees(page, 'Please fill this in.');
  await field(page, 'Name').fill('Vikram Rao');
  await field(page, 'Phone (optional)').fill('12345');
  await button(page, 'Save guest').click();
  await sees(page, "That isn't a valid phone number");
  await field(page, 'Phone (optional)').fill('098765 43210');
  await choose(page, 'radio', "Groom's side");
  await button(page, 'More: Party size').click();
  await choose(page, 'checkbox', 'Haldi');
  await choose(page, 'checkbox', 'Sangeet');
  await choose(page, 'radio', 'हिन्दी');
  await button(page, 'Save and add another').click();
  await sees(page, 'Vikram Rao added');
  expect(await field(page, 'Name').inputValue()).toBe('');
  await field(page, 'Name').and(page.locator(':focus')).waitFor();

  await field(page, 'Name').fill('Anu Rao');
  await field(page, 'Phone (optional)').fill('9876543210');
  await sees(page, 'Already on your list: Vikram Rao');
  await button(page, 'Save guest').click();
  await expectRows(page, ['Anu Rao', 'Vikram Rao']);
  const family = { side: 'groom', phone: '+919876543210', eventIds: [haldi.id], language: 'hi' };
  expect(await host.get('/guests')).toMatchObject({
    items: [
      { ...family, name: 'Vikram Rao', partySizeMax: 2 },
      { ...family, name: 'Anu Rao', partySizeMax: 1 },
    ],
  });
});

test('a selection is invited to an event, or left out after a warning, with an undo', async () => {
  const { host, mehendi, sangeet, asha, farhan, neil, kamla } = await smallWedding(site.server);
  const page = await openList(host);
  const dialog = page.getByRole('dialog');
  await choose(page, 'checkbox', "Groom's side");
  await button(page, 'Select').click();
  await button(page, 'Select all 2 shown').click();
  await screenshot(page, 'guests-selecting');
  await button(page, 'Invite to…').click();
  await button(dialog, /Mehendi/).click();
  await sees(page, '2 guests invited to Mehendi');
  await sees(guestRow(page, 'Neil'), 'Mehendi');
  for (const guest of [farhan, neil]) expect((await savedGuest(host, guest))?.eventIds).toContain(mehendi.id);
  expect((await savedGuest(host, kamla))?.eventIds).not.toContain(mehendi.id);

  await choose(page, 'checkbox', 'All');
  await guestRow(page, 'Asha').click();
  await button(page, 'Leave out of…').click();
  await button(dialog, /Sangeet/).click();
  await sees(dialog, '1 guest has already answered');
  await button(dialog, 'Leave out').click();
  await sees(page, '3 guests left out of Sangeet');
  expect((await savedGuest(host, asha))?.eventIds).not.toContain(sangeet.id);
  await button(page, 'Undo').click();
  await sees(guestRow(page, 'Asha'), 'Sangeet ×3');
});

test("an event's guests are ticked and saved together", async () => {
  const { host, mehendi } = await smallWedding(site.server);
  const page = await site.hostPhone(host);
  await page.goto(`/app/event-guests/${mehendi.id}`);
  await sees(page, '2 of 5 invited');
  await button(page, 'Select none').click();
  await sees(page, '0 of 5 invited');
  await guestRow(page, 'Asha').click();
  await search(page).fill('f');
  await button(page, 'Select all 2 shown').click();
  await sees(page, '3 of 5 invited');

  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Save').click();
  await openTab(page, 'Guests');
  await button(page, 'Filters').click();
  await choose(page.getByRole('dialog'), 'radio', 'Mehendi');
  await page.keyboard.press('Escape');
  await expectRows(page, ['Asha Sharma', 'Farhan Qureshi', 'Neil Fernandes']);
});

test('the list says when it is offline or failed, and recovers', async () => {
  const { host } = await smallWedding(site.server);
  const page = await site.hostPhone(host);
  const list = (url: URL) => url.pathname === '/guests';
  await page.route(list, (route) => route.abort());
  await page.goto('/app/guests');
  await sees(page, "You're offline");
  await screenshot(page, 'guests-offline');
  await page.route(list, (route) => route.fulfill({ status: 500, json: { code: 'server_error' } }));
  await button(page, 'Try again').click();
  await sees(page, 'The server had a problem');
  await page.unroute(list);
  await expectRows(page, everyone);
});

test('5,000 guests can be searched, scrolled and invited at once, with few rows drawn', async () => {
  const host = await hostWithWedding(site.server);
  const haldi = await addEvent(host, { name: 'Haldi', type: 'haldi', audience: 'selected' });
  const lines = Array.from({ length: 5000 }, (_, index) => `Guest ${String(index + 1).padStart(4, '0')},bride,2`);
  const upload = new FormData();
  upload.set('file', new File([['Name,Side,Party size', ...lines].join('\n')], 'guests.csv'));
  await host.post('/guests/import', upload);

  const page = await openList(host);
  await sees(page, '0 of 5000 invites sent');
  expect(await page.getByTestId('guest-row').count()).toBeLessThan(40);
  await expect
    .poll(async () => {
      await page.getByTestId('guest-list').evaluate((list) => (list.scrollTop = list.scrollHeight));
      return guestRow(page, 'Guest 5000').count();
    })
    .toBe(1);
  await search(page).fill('guest 4321');
  await expectRows(page, ['Guest 4321']);
  await search(page).fill('');

  await button(page, 'Select').click();
  await button(page, 'Select all 5000 shown').click();
  await button(page, 'Invite to…').click();
  await button(page.getByRole('dialog'), /Haldi/).click();
  await sees(page, '5000 guests invited to Haldi');
  expect(await host.get('/dashboard')).toMatchObject({ events: [{ eventId: haldi.id, noReply: 5000 }] });
});
