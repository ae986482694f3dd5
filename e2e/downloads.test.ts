import { expect, test } from 'vitest';
import { addEvent, addGuest, button, hostWithWedding, looksRight, openTab, sees, siteForFile } from './support';

const site = await siteForFile();

async function invitedGuest() {
  const host = await hostWithWedding(site.server);
  await addEvent(host);
  return addGuest(host);
}

test('a screen that could not be downloaded says so, and opens on a retry once the network is back', async () => {
  const page = await site.guestPhone(await invitedGuest());
  await sees(page, 'Next function');
  await page.context().setOffline(true);
  await openTab(page, 'Moments');
  await sees(page, "This screen couldn't be downloaded.");
  await looksRight(page, 'screen-missing');

  // A reload now would lose the schedule too.
  await button(page, 'Try again').tap();
  await sees(page, 'This needs a connection.');
  await openTab(page, 'Schedule');
  await sees(page, 'Sangeet');

  await page.context().setOffline(false);
  await openTab(page, 'Moments');
  await button(page, 'Try again').tap();
  await sees(page, 'No photos or videos yet.');
});

test('My QR is fetched ahead, so it opens when the network has gone', async () => {
  const guest = await invitedGuest();
  const page = await site.phone();
  const underWay = new Set<object>();
  page.on('request', (request) => underWay.add(request));
  page.on('requestfinished', (request) => underWay.delete(request));
  page.on('requestfailed', (request) => underWay.delete(request));
  const fetched = page.waitForResponse(/MyQrScreen/);
  await page.goto(guest.inviteUrl);
  await fetched;
  await expect.poll(() => underWay.size).toBe(0);

  await page.context().setOffline(true);
  await button(page, 'My QR').tap();
  await page.getByRole('img', { name: `Check-in QR code for ${guest.name}` }).waitFor();
});
