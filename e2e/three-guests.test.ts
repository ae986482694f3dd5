import { describe, expect, test } from 'vitest';
import { button, enlargeText, looksRight, openTab, screenshot, sees, seesNo, siteForFile } from './support';
import { answer, card, showsAnswer, storedAnswers, threeDayWedding } from './support/guest-schedule';

const site = await siteForFile();
const offlineBanner = 'Offline — showing saved info';

test('a grandmother answers in Hindi, at 200% text on a small phone, with motion reduced', async () => {
  const { host, guest, mehendi, sangeet, pheras } = await threeDayWedding(site.server, { name: 'सावित्री देवी' });
  const page = await site.guestPhone(guest, {
    locale: 'hi-IN',
    viewport: { width: 320, height: 640 },
    reducedMotion: 'reduce',
  });
  await enlargeText(page);
  await sees(page, 'मीरा संग कबीर');
  await sees(page, '3 कार्यक्रमों का जवाब बाकी है');
  await looksRight(page, 'hindi-large-home');

  await openTab(page, 'कार्यक्रम');
  await sees(page, 'शुक्रवार 12 फ़रवरी');
  await sees(page, 'शाम 7 बजे – रात 1 बजे (अगले दिन)');
  await answer(card(page, 'मेहंदी'), 'शायद').tap();
  await button(card(page, 'मेहंदी'), 'कम करें: लोग').tap();
  await sees(page, 'सहेज लिया');
  await looksRight(page, 'hindi-large-schedule');

  await button(page, 'सभी में आएँगे').tap();
  await looksRight(page, 'hindi-large-attend-all');
  await button(page, 'हाँ, हम आएँगे').tap();
  await sees(page, 'आपका इंतज़ार रहेगा!');
  await looksRight(page, 'hindi-large-summary');
  const petal = page.getByTestId('petals').locator('div').first();
  expect(await petal.evaluate((node) => node.style.transform)).toContain('translateY(0px)');
  expect(await storedAnswers(host, guest, [mehendi, sangeet, pheras])).toEqual([
    'maybe 2',
    'attending 2',
    'attending 2',
  ]);

  await button(page, 'हो गया').tap();
  await button(card(page, 'संगीत'), /^संगीत/).tap();
  await sees(page, 'गीत और नाच की शाम');
  await looksRight(page, 'hindi-large-event');
  await button(page, /^मेरा QR/).tap();
  await sees(page, 'अधिकतम 3 लोगों का निमंत्रण');
  await looksRight(page, 'hindi-large-qr');
});

test("a family of four in America sees the venue's days and times", async () => {
  const { host, guest, pheras } = await threeDayWedding(site.server, { name: 'The Patel family', partySizeMax: 4 });
  // It is still the 11th in Los Angeles, and the Pheras begin there on the evening of the 13th.
  site.server.clock.set('2027-02-12T08:00:00+05:30');
  const page = await site.guestPhone(guest, {
    locale: 'en-US',
    timezoneId: 'America/Los_Angeles',
    viewport: { width: 320, height: 640 },
  });
  await sees(page, 'Fri 12 Feb, 4:00 pm IST');
  await looksRight(page, 'home-narrow');
  await openTab(page, 'Schedule');
  await sees(page, 'Venue time (IST)');
  await expect
    .poll(() => page.getByRole('heading', { level: 2 }).allTextContents())
    .toEqual(['Friday 12 February', 'Saturday 13 February', 'Sunday 14 February']);
  await sees(page.getByRole('heading', { name: 'Friday 12 February' }).locator('..'), 'Today');
  await sees(card(page, 'Pheras'), '9:30 am – 1:00 pm');
  await answer(card(page, 'Pheras'), 'Attending').tap();
  await sees(page, 'Saved · up to 4');
  await looksRight(page, 'schedule-narrow');
  expect(await storedAnswers(host, guest, [pheras])).toEqual(['attending 4']);
});

describe("on the venue's failing Wi-Fi", () => {
  async function afterOneAnswer(options?: Parameters<typeof site.guestPhone>[1]) {
    const wedding = await threeDayWedding(site.server);
    const page = await site.guestPhone(wedding.guest, options);
    await openTab(page, 'Schedule');
    const event = card(page, 'Mehendi');
    await answer(event, 'Maybe').tap();
    await sees(event, 'Saved');
    return { ...wedding, page, event, stored: () => storedAnswers(wedding.host, wedding.guest, [wedding.mehendi]) };
  }

  test('a cut in the middle of an answer brings the old one back, with a retry', async () => {
    const { page, event, stored } = await afterOneAnswer();
    await page.route('**/rsvp', async (route) => {
      await showsAnswer(event, 'Attending');
      await page.context().setOffline(true);
      await route.abort();
    });
    await answer(event, 'Attending').tap();
    await sees(event, 'Not saved. This needs a connection.');
    await showsAnswer(event, 'Maybe');
    await looksRight(page, 'schedule-not-saved');
    expect(await stored()).toEqual(['maybe 3']);

    await page.unroute('**/rsvp');
    await page.context().setOffline(false);
    await button(event, 'Try again').tap();
    await sees(event, 'Saved · up to 3');
    await seesNo(page, offlineBanner);
    expect(await stored()).toEqual(['attending 3']);
  });

  test('an answer whose reply was lost turns out saved, and stays so', async () => {
    const { page, event, host, guest, mehendi } = await afterOneAnswer();
    await page.route('**/rsvp', async (route) => {
      await route.fetch();
      await route.abort();
    });
    const failure = page.waitForEvent('requestfailed', (request) => request.method() === 'PUT');
    await answer(event, 'Attending').tap();
    await failure;
    await sees(event, 'Saved · up to 3');
    await showsAnswer(event, 'Attending');

    await host.put(`/guests/${guest.id}/rsvps/${mehendi.id}`, { status: 'declined' });
    await sees(event, 'Noted by your hosts');
    await seesNo(event, 'Not saved');
  });

  test('a login page in place of a reply counts as offline', async () => {
    const { page, event, stored } = await afterOneAnswer();
    await page.route(/\/(rsvp|attend-all|events|me)$/, (route) =>
      route.fulfill({ contentType: 'text/html', body: '<h1>Sign in to Hotel Wi-Fi</h1>' }),
    );
    await answer(event, 'Not attending').tap();
    await sees(event, 'Not saved. This needs a connection.');
    await showsAnswer(event, 'Maybe');
    await sees(page, offlineBanner);

    await button(page, 'Attending all').tap();
    await button(page, 'Yes, count us in').tap();
    await sees(page.getByRole('dialog'), 'Not saved. This needs a connection.');
    expect(await stored()).toEqual(['maybe 3']);
  });

  test('a cold start with no network shows the saved schedule, answer and QR', async () => {
    const { page } = await afterOneAnswer({ serviceWorkers: 'allow' });
    await page.evaluate(async () => void (await navigator.serviceWorker.ready));
    await expect.poll(() => page.evaluate(() => JSON.stringify({ ...localStorage }))).toContain('maybe');
    const context = page.context();
    await page.close();
    await context.setOffline(true);

    const cold = await context.newPage();
    await cold.goto('/');
    await sees(cold, offlineBanner);
    await sees(cold, '2 functions need your reply');
    await screenshot(cold, 'home-offline');
    await openTab(cold, 'Schedule');
    await showsAnswer(card(cold, 'Mehendi'), 'Maybe');
    await button(cold, 'Add all to calendar').tap();
    await sees(cold, 'This needs a connection.');
    await openTab(cold, 'Home');
    await button(cold, 'My QR').tap();
    await cold.getByRole('img', { name: 'Check-in QR code for Asha Sharma' }).waitFor();
  });
});
