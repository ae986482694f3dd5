import { expect, test } from 'vitest';
import en from '../app/src/i18n/locales/en/guests.json' with { type: 'json' };
import hi from '../app/src/i18n/locales/hi/guests.json' with { type: 'json' };
import {
  accessibilityFaults,
  addGuest,
  button,
  clippedText,
  enlargeText,
  screenshot,
  sees,
  siteForFile,
} from './support';
import { guestRow, smallWedding } from './support/guest-list';

const site = await siteForFile();
const longName = 'Dr. Venkatanarasimharajuvaripeta Subrahmanyam Iyer & family';

test.each([
  { name: 'phone', width: 390, height: 844, locale: 'en-IN', large: false },
  { name: 'small-hindi', width: 320, height: 640, locale: 'hi-IN', large: false },
  { name: 'small-large-text', width: 320, height: 640, locale: 'en-IN', large: true },
  { name: 'desktop', width: 1280, height: 800, locale: 'en-IN', large: false },
])('the guest screens fit and pass axe: $name', async ({ name, width, height, locale, large }) => {
  const words = locale === 'hi-IN' ? hi : en;
  const { host, asha, mehendi } = await smallWedding(site.server);
  const long = await addGuest(host, { name: longName, partySizeMax: 10 });
  const page = await site.hostPhone(host, { viewport: { width, height }, locale });

  async function open(path: string) {
    await page.goto(`/app/${path}`);
    if (large) await enlargeText(page);
  }
  async function check(screen: string) {
    expect.soft(await accessibilityFaults(page), screen).toEqual([]);
    // A text field scrolls its value, and the tab bar shortens its labels.
    const clipped = (await clippedText(page)).filter((text) => text !== '' && text !== 'Dashboard');
    expect.soft(clipped, screen).toEqual([]);
    await screenshot(page, `guests-${name}-${screen}`);
  }
  async function checkSheet(screen: string, lastButton: string) {
    await button(page.getByRole('dialog'), lastButton).click({ trial: true });
    await check(screen);
    await page.keyboard.press('Escape');
  }

  await open('guests');
  await guestRow(page, 'Asha').waitFor();
  await check('list');
  await guestRow(page, 'Asha').scrollIntoViewIfNeeded();
  await guestRow(page, longName).scrollIntoViewIfNeeded();
  await check('rows');
  await button(page, words.guestFilter.title).click();
  await checkSheet('filters', words.guestFilter.clear);
  await button(page, words.guestList.select).click();
  await guestRow(page, 'Asha').click();
  await check('selection');

  await open(`guest/${asha.id}`);
  await sees(page, words.guestDetail.note);
  await check('detail');
  await button(page, new RegExp(words.guestDetail.changeAnswer)).nth(1).click();
  await checkSheet('answer', words.recordAnswer.clear);
  await check('events');

  await open(`guest/${long.id}`);
  await sees(page, longName);
  await check('long-name');
  await button(page, words.guestEditor.editTitle).click();
  await sees(page, words.guestEditor.nameHint);
  await check('editor');

  await open(`event-guests/${mehendi.id}`);
  await guestRow(page, 'Asha').waitFor();
  await check('event');
});
