import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import {
  accessibilityFaults,
  addEvent,
  addGuest,
  button,
  enlargeText,
  field,
  hostWithWedding,
  looksRight,
  openTab,
  screenshot,
  sees,
  seesNo,
  siteForFile,
} from './support';

const site = await siteForFile();
const cards = (page: Page) => page.getByTestId('announcement').allInnerTexts();

test('check 8: an urgent announcement appears live on an open phone, and is pushed with high priority', async () => {
  const host = await hostWithWedding(site.server);
  await addEvent(host);
  const asha = await addGuest(host);
  const guestPage = await site.guestPhone(asha);
  await openTab(guestPage, 'Updates');
  await sees(guestPage, "Your hosts haven't sent any updates yet.");
  await openTab(guestPage, 'Home');

  const hostPage = await site.hostPhone(host);
  await openTab(hostPage, 'More');
  await button(hostPage, /^Announcements/).click();
  await sees(hostPage, 'This goes to all guests.');
  const payload = { title: 'Rain', body: 'We are moving to the ballroom.' };
  await field(hostPage, 'Title').fill(payload.title);
  await hostPage.getByRole('switch', { name: 'Urgent' }).click();
  await button(hostPage, 'Send to all guests').click();
  await sees(hostPage, 'Please fill this in.');
  await field(hostPage, 'Message').fill(payload.body);
  await button(hostPage, 'Send to all guests').click();

  await sees(guestPage, payload.body);
  await sees(guestPage, '1 new');
  expect(site.server.push.sent).toContainEqual({ ownerIds: [asha.id], payload, priority: 'high' });
  await screenshot(guestPage, 'home-announcement');
  await screenshot(hostPage, 'announce');
  expect(await accessibilityFaults(hostPage)).toEqual([]);

  await button(guestPage, /ballroom/).click();
  await expect.poll(() => cards(guestPage)).toEqual([expect.stringMatching(/^Urgent[^]*Rain/)]);
  await button(hostPage, 'Delete: Rain').click();
  await button(hostPage, 'Delete').click();
  await sees(guestPage, "Your hosts haven't sent any updates yet.");
});

test('announcements are newest first, stay read after a restart, and can be read offline', async () => {
  const host = await hostWithWedding(site.server);
  await host.post('/announcements', { title: 'Welcome', body: 'Keys are at the desk.' });
  site.server.clock.advance(1000);
  await host.post('/announcements', { title: 'Shuttles from the hotel', body: 'Every 20 minutes', urgent: true });
  const page = await site.guestPhone(await addGuest(host), { viewport: { width: 320, height: 568 } });
  await sees(page, '2 new');
  await openTab(page, 'Updates');
  const newestFirst = [expect.stringContaining('Shuttles'), expect.stringContaining('Welcome')];
  await expect.poll(() => cards(page)).toEqual(newestFirst);
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain('announcements-read');

  await page.route('**/announcements', (request) => request.abort());
  await page.reload();
  await expect.poll(() => cards(page)).toEqual(newestFirst);
  await looksRight(page, 'updates-320');
  await openTab(page, 'Home');
  await sees(page, 'Every 20 minutes');
  await seesNo(page, '2 new');
  await enlargeText(page);
  await button(page, /Every 20 minutes/).scrollIntoViewIfNeeded();
  await looksRight(page, 'home-announcement-large');
});
