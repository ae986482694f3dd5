import type { NewWedding } from '@wedding/contract/schemas/weddings';
import type { Page } from 'playwright-core';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import {
  accessibilityFaults,
  addEvent,
  addGuest,
  button,
  clippedText,
  enlargeText,
  hostWithWedding,
  openTab,
  screenshot,
  sees,
  seesNo,
  signedInGuest,
  siteForFile,
} from './support';
import { picker } from './support/pickers';

const now = '2027-02-11T10:00:00+05:30';
const site = await siteForFile({ now });
const { server } = site;
const dates = { startDate: '2027-02-12', endDate: '2027-02-14' };

async function weddingUnderWay(details: Partial<NewWedding> = {}) {
  const host = await hostWithWedding(server, { ...dates, ...details });
  await host.patch(`/weddings/${host.wedding.id}`, { city: 'Jaipur', cityHindi: 'जयपुर' });
  const sangeet = await addEvent(host, { nameHindi: 'संगीत', mealsOn: true, dressCode: 'Indo-western' });
  const asha = await signedInGuest(host);
  const farhan = await signedInGuest(host, { name: 'Farhan Qureshi', side: 'groom', partySizeMax: 2 });
  await addGuest(host, { name: 'Gurpreet Gill', side: 'both', partySizeMax: 5 });
  return { host, sangeet, asha, farhan, rsvp: `/events/${sangeet.id}/rsvp` };
}

test('a new wedding is led through its steps as they are done', async () => {
  const host = await hostWithWedding(server, dates);
  const page = await site.hostPhone(host);
  const steps = page.getByTestId('next-step');
  await button(steps, 'Add an event').click();
  await sees(page, 'New event');
  await button(page, 'Back').click();
  await addEvent(host);
  await button(steps, 'Import a list').waitFor();
  await screenshot(page, 'host-dashboard-one-event');
  await button(steps, 'Add another event').click();
  await sees(page, 'New event');
  await button(page, 'Back').click();
  const guest = await addGuest(host);
  await button(steps, 'Choose a design').waitFor();
  await screenshot(page, 'host-dashboard-steps');
  await host.patch(`/weddings/${host.wedding.id}`, { cardDesign: 'peacock' });
  await button(steps, 'Start sending').waitFor();
  await host.post(`/guests/${guest.id}/sent`, { inviteCode: guest.inviteCode });
  await sees(page, '1 of 1 invite sent');
  await seesNo(page, 'Your next step');
  await button(page, "Remind those who haven't replied").click();
  await page.waitForURL(/send-next\/remind/);
});

test('Remind is offered only while an invite that is out lacks a reply', async () => {
  const { host, asha, farhan, rsvp } = await weddingUnderWay();
  const page = await site.hostPhone(host);
  await sees(page, "Remind those who haven't replied");
  for (const guest of [asha, farhan]) await guest.put(rsvp, { status: 'declined' });
  await button(page, 'Sangeet, No reply: 1 invite').waitFor();
  await seesNo(page, "Remind those who haven't replied");
  await addEvent(host, { name: 'Reception' });
  await sees(page, "Remind those who haven't replied");
});

test('counts change live, say what they count, and open their guests', async () => {
  const { host, asha, farhan, rsvp } = await weddingUnderWay();
  const page = await site.hostPhone(host);
  await page.clock.setSystemTime(now);
  await button(page, 'Sangeet, No reply: 3 invites').waitFor();
  await button(page, '10 people invited').waitFor();

  await asha.put(rsvp, { status: 'attending', headcount: 3, meals: { jain: 2 } });
  await farhan.put(rsvp, { status: 'maybe', headcount: 2 });
  for (const figure of ['Attending: 3 people', 'Maybe: 2 people', 'No reply: 1 invite', 'Jain: 2', 'Not chosen: 1'])
    await button(page, `Sangeet, ${figure}`).waitFor();
  await sees(page, '2 of 3 invites sent');
  await screenshot(page, 'host-dashboard');
  await button(page, 'Sangeet, By side').click();
  await button(page, "Sangeet, Bride's side, Attending: 3 people").waitFor();
  await button(page, "Sangeet, Groom's side, Attending: 0 people").scrollIntoViewIfNeeded();
  await screenshot(page, 'host-dashboard-sides');
  expect(await accessibilityFaults(page)).toEqual([]);

  await button(page, "Sangeet, Groom's side, Maybe: 2 people").click();
  await sees(page, 'Farhan Qureshi');
  await seesNo(page, 'Asha Sharma');
  await openTab(page, 'Dashboard');
  await button(page, 'Not sent: 1').click();
  await sees(page, 'Gurpreet Gill');
  await seesNo(page, 'Farhan Qureshi');
  await openTab(page, 'Dashboard');

  await host.post(`/guests/${asha.guest.id}/revoke`);
  await button(page, 'Sangeet, Attending: 0 people').waitFor();
  await page.route('**/*', (route) => route.abort());
  await farhan.put(rsvp, { status: 'declined' });
  await sees(page, 'Offline — showing saved info');
  await button(page, 'Sangeet, Maybe: 2 people').waitFor();
});

test('check-ins and song requests arrive live during an event', async () => {
  const { host, asha } = await weddingUnderWay();
  const haldi = await addEvent(host, { name: 'Haldi', type: 'haldi', startsAt: now });
  const page = await site.hostPhone(host, { viewport: { width: 1280, height: 900 } });
  await button(page, 'Haldi, 0 invites checked in').waitFor();
  await host.post('/check-ins', { eventId: haldi.id, guestId: asha.guest.id });
  await button(page, 'Haldi, 1 invite checked in').waitFor();
  await asha.post('/song-requests', { title: 'Gallan Goodiyaan' });
  await sees(page.getByTestId('openSongRequests'), '1');
  await screenshot(page, 'host-dashboard-desktop');
  await page.getByTestId('openSongRequests').click();
  await sees(page, 'Gallan Goodiyaan');
});

test('photos and circle requests that wait for a host are counted live', async () => {
  const { host, asha } = await weddingUnderWay({ moderationOn: true });
  const circle = await host.post<{ id: string }>('/circles', { name: "Nani's family", requestable: true });
  const page = await site.hostPhone(host);
  await sees(page.getByTestId('pendingPhotos'), '0');
  const photo = sharp({ create: { width: 40, height: 30, channels: 3, background: 'orange' } }).jpeg();
  const upload = new FormData();
  upload.set('kind', 'photo');
  upload.set('file', new Blob([new Uint8Array(await photo.toBuffer())]), 'haldi.jpg');
  await asha.post('/media', upload);
  await sees(page.getByTestId('pendingPhotos'), '1');
  await asha.post(`/circles/${circle.id}/request`);
  await sees(page.getByTestId('pendingCircleRequests'), '1');
  await page.getByTestId('pendingCircleRequests').click();
  await page.waitForURL(/manage-circles/);
  await button(page, 'Back').click();
  await page.getByTestId('pendingPhotos').click();
  await page.waitForURL(/moderation/);
});

test('a dashboard that fails to load says so, and loads on a retry', async () => {
  const { host } = await weddingUnderWay();
  const page = await site.hostPhone(host);
  await sees(page, 'Who is coming');
  const broken = { status: 500, json: { code: 'server_error', message: '' } };
  await page.route('**/dashboard', (route) =>
    route.request().isNavigationRequest() ? route.continue() : route.fulfill(broken),
  );
  await page.addInitScript(() => {
    for (const key of Object.keys(localStorage)) if (key.endsWith('cache')) localStorage.removeItem(key);
  });
  await page.reload();
  await sees(page, 'The server had a problem');
  await screenshot(page, 'host-dashboard-failed');
  await page.unrouteAll();
  await button(page, 'Try again').click();
  await sees(page, 'Who is coming');
});

async function holdsTogether(page: Page, name: string): Promise<void> {
  expect.soft(await accessibilityFaults(page), name).toEqual([]);
  // An input scrolls its long value by itself, and is reported without text.
  expect.soft((await clippedText(page)).filter(Boolean), name).toEqual([]);
  await screenshot(page, `host-${name}`);
}

test.each([
  { size: 'small', large: false },
  { size: 'large', large: true },
])('the host screens hold in Hindi at 320 wide, with long names and $size text', async ({ size, large }) => {
  const { host, asha, rsvp } = await weddingUnderWay({ partnerA: 'Lakshmipriya Venkataraghavan' });
  await asha.put(rsvp, { status: 'attending', headcount: 3 });
  const page = await site.hostPhone(host, { locale: 'hi-IN', viewport: { width: 320, height: 640 } });
  await sees(page, 'कौन आ रहा है');
  if (large) await enlargeText(page);
  await holdsTogether(page, `${size}-dashboard`);
  await button(page, 'संगीत, पक्ष के अनुसार').scrollIntoViewIfNeeded();
  await holdsTogether(page, `${size}-tally`);

  await page.getByRole('button').nth(1).click();
  await sees(page, 'वर-वधू');
  await holdsTogether(page, `${size}-details`);
  await button(page, 'वापस').click();
  await openTab(page, 'कार्यक्रम');
  await sees(page, 'Indo-western');
  await holdsTogether(page, `${size}-events`);
  await button(page, 'कॉपी बनाएँ: संगीत').click();
  await picker(page, 'समाप्ति').scrollIntoViewIfNeeded();
  await holdsTogether(page, `${size}-editor`);
  await picker(page, 'तारीख़').click();
  await sees(page.getByRole('dialog'), /फ़रवरी 2027/);
  await holdsTogether(page, `${size}-calendar`);
  await button(page, 'रद्द करें').click();
  await picker(page, 'शुरुआत').click();
  await button(page, 'हो गया').waitFor();
  await holdsTogether(page, `${size}-clock`);
});
