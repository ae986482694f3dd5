import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import {
  accessibilityFaults,
  addEvent,
  addGuest,
  button,
  hostWithWedding,
  looksRight,
  openTab,
  screenshot,
  sees,
  seesNo,
  siteForFile,
} from './support';
import { fakeCameraForFile } from './support/fake-camera';

const camera = await fakeCameraForFile();
const site = await siteForFile({ chromiumArgs: camera.chromiumArgs });
const withCamera = { permissions: ['camera'] };
const viewfinder = (page: Page) => page.locator('video');

/** A wedding whose Haldi is over, whose Sangeet is in progress by the real clock, and whose Reception is to come. */
async function weddingTonight() {
  const host = await hostWithWedding(site.server);
  const hoursFromNow = (hours: number) => new Date(Date.now() + hours * 3_600_000).toISOString();
  await addEvent(host, { name: 'Haldi', type: 'haldi', startsAt: hoursFromNow(-9), endsAt: hoursFromNow(-6) });
  await addEvent(host, { name: 'Reception', type: 'reception', startsAt: hoursFromNow(24), endsAt: hoursFromNow(28) });
  const sangeet = await addEvent(host, { startsAt: hoursFromNow(-1), endsAt: hoursFromNow(4) });
  return { host, sangeet, asha: await addGuest(host) };
}

test('check 4: the first scan checks the guest in, and the second says when they came', async () => {
  const { host, sangeet, asha } = await weddingTonight();
  await host.put(`/guests/${asha.id}/rsvps/${sangeet.id}`, { status: 'attending', headcount: 3 });
  site.server.clock.set(Date.now());
  const venueClock = new Intl.DateTimeFormat('en-US', { timeZone: 'Asia/Kolkata', hour: 'numeric', minute: '2-digit' });
  const arrival = venueClock.format(site.server.clock.now()).toLowerCase().replace(/\s/, ' ');
  await camera.showQr(asha.qrToken);
  const page = await site.hostPhone(host, { ...withCamera, timezoneId: 'America/New_York' });
  await openTab(page, 'Check-in');

  await sees(page, 'Checked in: Asha Sharma');
  await sees(page, 'Attending · 3 people');
  await screenshot(page, 'check-in-done');
  site.server.clock.advance(600_000);
  await button(page, 'Scan next').click();
  await sees(page, `Already checked in at ${arrival}`);
  await screenshot(page, 'check-in-again');
  expect(await accessibilityFaults(page)).toEqual([]);

  await openTab(page, 'More');
  await expect.poll(() => viewfinder(page).count()).toBe(0);
});

test('a foreign QR and a closed event each say why', async () => {
  const { host } = await weddingTonight();
  await camera.showQr('upi://pay?pa=shop@bank');
  const page = await site.hostPhone(host, { ...withCamera, viewport: { width: 320, height: 568 } });
  await openTab(page, 'Check-in');
  await sees(page, "This isn't a current check-in QR");
  await looksRight(page, 'check-in-foreign-320');

  await button(page, /^Sangeet/).click();
  await screenshot(page, 'check-in-picker-320');
  await button(page, /^Reception/).click();
  await sees(page, 'Check-in for this event is closed');
});

test('without the camera, the screen explains and a guest is checked in by name', async () => {
  const { host } = await weddingTonight();
  await addGuest(host, { name: 'Ashok Venkataraghavan-Chattopadhyay and family', phone: '8123456789' });
  await addGuest(host, { name: 'Ashwin Left Out', eventIds: [] });
  const page = await site.hostPhone(host);
  await openTab(page, 'Check-in');
  await sees(page, "Allow it in your browser's site settings");
  await screenshot(page, 'check-in-no-camera');

  await page.getByRole('searchbox', { name: 'Search by name' }).fill('ash');
  await button(page, 'Check in Asha Sharma').click();
  await sees(page, 'Checked in: Asha Sharma');
  await sees(page, "Note: they hadn't replied.");
  await sees(page, /^In at \d/);
  await seesNo(page, 'Ashwin Left Out');
  await screenshot(page, 'check-in-search');

  await page.context().setOffline(true);
  await button(page, /^Check in Ashok/).click();
  await sees(page, 'This needs a connection');
});

test('a guest signs in by scanning the invite card, after a QR that is not one', async () => {
  const { asha } = await weddingTonight();
  await camera.showQr(asha.qrToken);
  const page = await site.phone(withCamera);
  await page.goto('/');
  await button(page, 'I have an invite code').click();
  await button(page, 'Scan the card').click();
  await sees(page, "That QR isn't from an invite card.");
  await screenshot(page, 'scan-invite');

  await button(page, 'Type the code instead').click();
  await expect.poll(() => viewfinder(page).count()).toBe(0);
  await camera.showQr(asha.inviteUrl);
  await button(page, 'Scan the card').click();
  await openTab(page, 'Settings');
  await sees(page, /^Asha Sharma · /);
});
