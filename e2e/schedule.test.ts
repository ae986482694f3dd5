import ICAL from 'ical.js';
import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import {
  addEvent,
  addGuest,
  button,
  hostWithWedding,
  looksRight,
  openTab,
  sees,
  seesNo,
  siteForFile,
  text,
} from './support';
import { downloadFrom } from './support/files';
import { answer, card, showsAnswer, threeDayWedding } from './support/guest-schedule';
import { qrAfterMessenger } from './support/sharing';

const site = await siteForFile();

/** The links that the page has asked the browser to open. None is followed. */
async function catchLinks(page: Page): Promise<string[]> {
  const links: string[] = [];
  await page.exposeFunction('open', (url: string) => void links.push(url));
  return links;
}

async function downloadCalendar(page: Page, label: string) {
  const calendar = ICAL.Component.fromString(await downloadFrom(page, label));
  return calendar.getAllSubcomponents('vevent').map((event) => new ICAL.Event(event));
}

test('before the wedding, Home counts down by the server clock and leads to the QR and the hosts', async () => {
  const { guest } = await threeDayWedding(site.server);
  const page = await site.guestPhone(guest);
  for (const line of ['Namaste, Asha Sharma', 'Meera & Kabir', 'The Rao–Malhotra wedding', 'Please reply by 5 Feb']) {
    await sees(page, line);
  }
  await sees(page, 'Fri 12 Feb, 4:00 pm IST · Haveli courtyard');
  expect(await page.getByRole('timer').textContent()).toMatch(/^11days03hours4\dmin$/);
  await looksRight(page, 'home');

  const links = await catchLinks(page);
  await button(page, 'Call hosts').tap();
  await sees(page, 'Sunita Rao');
  await button(page, 'Message on WhatsApp').tap();
  await expect.poll(() => links.join()).toContain('https://wa.me/918123456789');

  await button(page, 'My QR').tap();
  const picture = await page.getByRole('img', { name: 'Check-in QR code for Asha Sharma' }).screenshot();
  expect(await qrAfterMessenger(picture)).toBe(guest.qrToken);
  await looksRight(page, 'my-qr');
});

test('the countdown runs on into "Happening now" by itself', async () => {
  const { guest } = await threeDayWedding(site.server);
  site.server.clock.set('2027-02-12T15:50:00+05:30');
  const page = await site.phone();
  await page.clock.install();
  await page.goto(guest.inviteUrl);
  await sees(page, 'Next function');
  site.server.clock.advance(15 * 60_000);
  await page.clock.fastForward('15:00');
  await sees(page, 'Happening now');
});

test('past midnight, last night is still happening and the schedule opens there', async () => {
  const { guest } = await threeDayWedding(site.server);
  site.server.clock.set('2027-02-14T00:30:00+05:30');
  const page = await site.guestPhone(guest, { viewport: { width: 390, height: 700 } });
  await sees(page, 'Until 1:00 am IST · Garden lawns');
  await sees(page, 'Up next: Pheras');
  await sees(page, 'Replies were due 5 Feb. You can still answer.');
  await looksRight(page, 'home-during');

  await openTab(page, 'Schedule');
  await expect.poll(async () => (await text(page, 'Saturday 13 February').boundingBox())?.y).toBeLessThan(150);
  await sees(card(page, 'Sangeet'), 'Happening now');
  await sees(card(page, 'Sangeet'), 'Replies closed when this function started.');
  await sees(page, 'Today');
  await looksRight(page, 'schedule-during');
});

test('after the wedding, Home gives thanks and asks for nothing', async () => {
  const { guest } = await threeDayWedding(site.server);
  site.server.clock.set('2027-02-15T10:00:00+05:30');
  const page = await site.guestPhone(guest);
  await sees(page, 'Thank you for celebrating with us');
  await seesNo(page, /your reply|Attending all|Next function/);
  await looksRight(page, 'home-after');
});

test('a wedding with long names, no events and no contact reads rightly', async () => {
  const host = await hostWithWedding(site.server, {
    partnerA: 'Lakshmipriya Venkataraman',
    partnerB: 'Harshvardhan Singh',
  });
  const page = await site.guestPhone(await addGuest(host), { viewport: { width: 320, height: 640 } });
  await sees(page, host.wedding.title);
  await sees(page, 'Save the date');
  await seesNo(page, 'Call hosts');
  await looksRight(page, 'home-no-events');
  await openTab(page, 'Schedule');
  await sees(page, "Your hosts haven't added events yet");
  await looksRight(page, 'schedule-empty');
});

test('Event detail has every field, the maps link and the RSVP, and Back returns', async () => {
  const { guest, host, sangeet } = await threeDayWedding(site.server);
  const page = await site.guestPhone(guest);
  const links = await catchLinks(page);
  await openTab(page, 'Schedule');
  await button(card(page, 'Sangeet'), /^Sangeet/).tap();
  const { venue, address, dressCode, notes } = sangeet;
  for (const line of [venue, address, dressCode, notes, '7:00 pm – 1:00 am (next day)', 'A night of music and dance']) {
    await sees(page, line);
  }
  await answer(page, 'Maybe').tap();
  await sees(page, 'Saved');
  await looksRight(page, 'event-detail');
  await button(page, 'Open in maps').tap();
  await expect.poll(() => links).toEqual(['https://www.google.com/maps/search/?api=1&query=26.9855,75.8513']);

  await button(page, /^My QR/).tap();
  await sees(page, 'Show this at the entrance');
  await page.goBack();
  await sees(page, 'Will you be there?');
  await page.goBack();
  await showsAnswer(card(page, 'Sangeet'), 'Maybe');

  await page.goForward();
  await host.delete(`/events/${sangeet.id}?confirm=true`);
  await sees(page, 'This function is no longer on your schedule.');
  await button(page, 'See the schedule').tap();
  await sees(page, '0 of 2 answered');
});

test('the calendar file holds all events or one, and a moved event keeps its id', async () => {
  const { guest, host, mehendi } = await threeDayWedding(site.server);
  const page = await site.guestPhone(guest);
  await openTab(page, 'Schedule');
  const all = await downloadCalendar(page, 'Add all to calendar');
  expect(all.map((event) => event.startDate.toString())).toEqual([
    '2027-02-12T10:30:00Z',
    '2027-02-13T13:30:00Z',
    '2027-02-14T04:00:00Z',
  ]);

  await host.patch(`/events/${mehendi.id}`, { startsAt: '2027-02-12T17:00:00' });
  await button(card(page, 'Mehendi'), /^Mehendi/).tap();
  const one = await downloadCalendar(page, 'Add to calendar');
  expect(one.map((event) => [event.uid, event.startDate.toString()])).toEqual([[all[0]!.uid, '2027-02-12T11:30:00Z']]);
  expect(one[0]!.sequence).toBeGreaterThan(all[0]!.sequence);
});

test('a new time or venue arrives live, and shows the old one until it is seen', async () => {
  const { guest, host, mehendi, sangeet } = await threeDayWedding(site.server);
  const page = await site.guestPhone(guest);
  await sees(page, '3 functions need your reply');
  await host.patch(`/events/${mehendi.id}`, { startsAt: '2027-02-12T17:00:00' });
  await host.patch(`/events/${sangeet.id}`, { venue: 'Durbar hall' });
  await addEvent(host, {
    name: 'Haldi',
    type: 'haldi',
    startsAt: '2027-02-13T10:00:00',
    endsAt: '2027-02-13T12:00:00',
  });
  await sees(page, 'Mehendi · Time changed');
  await sees(page, 'Just added: Haldi');
  await looksRight(page, 'home-changes');

  await expect.poll(() => page.evaluate(() => JSON.stringify({ ...localStorage }))).toContain('Haldi');
  await page.reload();
  await openTab(page, 'Schedule');
  await sees(card(page, 'Mehendi'), 'Was: Fri 12 Feb, 4:00 pm – 8:00 pm');
  await sees(card(page, 'Haldi'), /^New$/);
  await looksRight(page, 'schedule-changes');
  await button(card(page, 'Mehendi'), 'Got it').tap();
  await seesNo(page, 'Time changed');

  await button(card(page, 'Sangeet'), /^Sangeet/).tap();
  await sees(page, 'Will you be there?');
  await sees(page, 'Was: Garden lawns');
  await button(page, 'Back').tap();
  await sees(card(page, 'Sangeet'), 'Durbar hall');
  await seesNo(page, 'Venue changed');

  const firstLook = await site.guestPhone(guest);
  await sees(firstLook, '4 functions need your reply');
  await seesNo(firstLook, /changed|Just added/);
});
