import { mkdir, writeFile } from 'node:fs/promises';
import { cardDesigns, languages } from '@wedding/contract/choices';
import { limits } from '@wedding/contract/limits';
import { findInviteCode } from '@wedding/contract/rules/invite-code';
import type { Guest } from '@wedding/contract/schemas/guests';
import type { HostedWedding } from '@wedding/contract/schemas/weddings';
import type { BrowserContextOptions } from 'playwright-core';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import {
  accessibilityFaults,
  addEvent,
  addGuest,
  button,
  clippedText,
  field,
  hostWithWedding,
  screenshot,
  sees,
  seesNo,
  siteForFile,
  type TestHost,
} from './support';
import { functionAt, jaipurWedding, openSending, publicSite, sendCard } from './support/invites';
import { qrAfterMessenger } from './support/sharing';

const site = await siteForFile(publicSite);

/** Sends the guest's card, checks the image that left the app, and keeps it beside the screenshots. */
async function sentCard(host: TestHost, guest: Guest, name: string, context?: BrowserContextOptions) {
  const { page, sharing } = await openSending(site, host, `send/${guest.id}`, context);
  await sendCard(page);
  const { png, text } = await sharing.next();
  await mkdir('e2e/screenshots', { recursive: true });
  await writeFile(`e2e/screenshots/card-${name}.png`, png);

  const { format, width } = await sharp(png).metadata();
  expect(format).toBe('png');
  expect(width).toBeGreaterThanOrEqual(1080);
  expect(png.length).toBeLessThan(1_000_000);
  expect(await qrAfterMessenger(png)).toBe(guest.inviteUrl);
  expect(findInviteCode(text ?? '')).toBe(guest.inviteCode);
  expect(await clippedText(page)).toEqual([]);
  return { page, sharing, png, card: page.getByRole('img', { name: /^Invitation card/ }) };
}

const looks = cardDesigns.flatMap((cardDesign) => languages.map((cardLanguage) => ({ cardDesign, cardLanguage })));

test.for(looks)('the $cardDesign card in $cardLanguage scans after a messenger compresses it', async (look) => {
  const { host } = await jaipurWedding(site, look);
  const isHindi = look.cardLanguage === 'hi';
  const guest = await addGuest(host, isHindi ? { name: 'कमला जी' } : {});
  const { card } = await sentCard(host, guest, `${look.cardDesign}-${look.cardLanguage}`, {
    deviceScaleFactor: isHindi ? 2.625 : 1,
  });
  const words = isHindi
    ? ['प्रिय कमला जी एवं परिवार', 'मीरा संग कबीर', 'जयपुर', 'मेहंदी', 'शाम 4 बजे']
    : ['Dear Asha Sharma & family', 'Meera & Kabir', '12–14 February 2044 · Jaipur', 'Mehendi', 'Fri 12 · 4:00 pm'];
  for (const word of words) expect(await card.textContent()).toContain(word);
});

const rites = [
  'Roka',
  'Ganesh Puja',
  'Tilak',
  'Haldi',
  'Mayra',
  'Cocktails and dinner under the stars',
  'Chooda',
  'Baraat',
  'Vidaai',
];
const addRites = async (host: TestHost, names: string[]) => {
  for (const [index, name] of names.entries())
    await addEvent(host, { name, ...functionAt(12 + (index % 3), 7 + index) });
};

test('the card holds long names, a full line from the host and 12 functions', async () => {
  const { host } = await jaipurWedding(site, {
    partnerA: 'Lakshmi Priyadarshini Venkataraman',
    partnerB: 'Harshvardhan Singh Rathore',
    city: 'Thiruvananthapuram',
    replyBy: '2044-01-20',
    cardLine:
      'With the blessings of our grandparents, and with love from all of the Venkataraman and Rathore families, near and far',
  });
  await addRites(host, rites);
  const name = 'Dr. Venkatanarasimha Subramaniam Krishnamoorthy Iyer-Chopraa';
  expect(name).toHaveLength(60);
  const { card } = await sentCard(host, await addGuest(host, { name }), 'long', { deviceScaleFactor: 3 });
  for (const words of [name, ...rites, 'Kindly reply by 20 Jan']) expect(await card.textContent()).toContain(words);
});

test('a card with every text at its limit is still under 1 MB and scans', async () => {
  const words = (length: number) => 'Shrimati Rajeshwari Devi Chaturvedi '.repeat(4).slice(0, length);
  const name = words(limits.name);
  const { host, mehendi } = await jaipurWedding(site, {
    partnerA: name,
    partnerB: name,
    cardLine: words(limits.cardLine),
  });
  await addRites(host, Array<string>(9).fill(name));
  await host.patch(`/events/${mehendi.id}`, { name });
  const { card } = await sentCard(host, await addGuest(host, { name }), 'limits');
  expect(await card.textContent()).toContain('Shrimati Rajeshwari Devi Chaturvedi…');
});

test('past 12 functions the card says how many more there are', async () => {
  const { host } = await jaipurWedding(site, { cardDesign: 'peacock', partnerA: 'Priyanka', partnerB: 'Siddharth' });
  await addRites(host, [...rites, 'Brunch', 'Griha Pravesh', 'Reception']);
  const { card } = await sentCard(host, await addGuest(host, { name: 'W'.repeat(60) }), 'many');
  expect(await card.textContent()).toContain('and 4 more in your schedule');
});

test('the card lists only the functions of its guest, in mixed scripts', async () => {
  const cardLine = 'दर्शनाभिलाषी: Sharma परिवार';
  const { host, pheras } = await jaipurWedding(site, { cardDesign: 'ivory', partnerB: 'कबीर', cardLine });
  const guest = await addGuest(host, { name: 'Mr & Mrs ਗੁਰਪ੍ਰੀਤ லக்ஷ்மி श्रीवास्तव 🙏', eventIds: [pheras.id] });
  const { card } = await sentCard(host, guest, 'mixed', { deviceScaleFactor: 2 });
  expect(await card.textContent()).toContain('Pheras');
  expect(await card.textContent()).not.toMatch(/Mehendi|Sangeet|& family/);
});

test("a card with no functions still scans, and the phone's text size and width leave it alone", async () => {
  const host = await hostWithWedding(site.server);
  const guest = await addGuest(host);
  const usual = await sentCard(host, guest, 'empty');
  await sees(usual.page, "isn't invited to any event yet");

  const { page, sharing } = await openSending(site, host, '', { viewport: { width: 320, height: 640 } });
  await page.addInitScript(() =>
    addEventListener('DOMContentLoaded', () => (document.documentElement.style.fontSize = '200%')),
  );
  await page.goto(`/app/send/${guest.id}`);
  await sendCard(page);
  expect((await sharing.next()).png.equals(usual.png)).toBe(true);
  expect(await clippedText(page)).toEqual([]);
  await screenshot(page, 'send-large-text');
});

test('the host designs the card and words the message, and what is sent follows', async () => {
  const { host } = await jaipurWedding(site);
  const guest = await addGuest(host);
  const { page, sharing } = await openSending(site, host, `send/${guest.id}`);
  await button(page, 'Card design').click();
  await page.getByRole('radio', { name: 'Peacock' }).click();
  await field(page, 'A line of your own').fill('x'.repeat(121));
  await button(page, 'Save').click();
  await sees(page, 'Too long: at most 120 characters.');
  await field(page, 'A line of your own').fill('With love, the Sharmas');
  await sees(page.getByRole('img', { name: /^Invitation card/ }), 'With love, the Sharmas');
  await page.getByRole('radio', { name: 'Peacock' }).scrollIntoViewIfNeeded();
  await screenshot(page, 'card-design');

  await field(page, 'Your wording').fill(`Your invite code: ${guest.inviteCode}`);
  await button(page, 'Save').click();
  await sees(page, "is one guest's own code");
  await field(page, 'Your wording').fill('Namaste {nmae}');
  await sees(page, '{nmae} would be sent just as it is');
  await field(page, 'Your wording').fill('');
  await field(page, 'Your wording').pressSequentially('Namaste !');
  await page.keyboard.press('ArrowLeft');
  await button(page, "Guest's name").click();
  await seesNo(page, 'would be sent just as it is');
  await sees(page, /^Namaste Asha Sharma & family!/);
  await page.mouse.wheel(0, 2000);
  expect(await accessibilityFaults(page)).toEqual([]);
  await screenshot(page, 'card-wording');
  await button(page, 'Save').click();

  await sendCard(page);
  const { text, png } = await sharing.next();
  expect(text).toBe(
    `Namaste Asha Sharma & family!\n\nSee your schedule and reply here:\n${guest.inviteUrl}\nYour invite code: ${guest.inviteCode}`,
  );
  const { dominant } = await sharp(png).stats();
  expect(dominant.g).toBeGreaterThan(dominant.r);
  const [saved] = (await host.get<{ items: HostedWedding[] }>('/weddings')).items;
  expect(saved).toMatchObject({
    cardDesign: 'peacock',
    cardLine: 'With love, the Sharmas',
    inviteMessage: 'Namaste {name}!',
  });
});

test('the card can be designed before there is a guest, on a small phone in Hindi', async () => {
  const { host } = await jaipurWedding(site);
  const { page } = await openSending(site, host, 'card', { locale: 'hi-IN', viewport: { width: 320, height: 640 } });
  await page.getByRole('radio', { name: 'हिन्दी' }).click();
  await sees(page, 'मीरा संग कबीर के शुभ विवाह में');
  expect(await clippedText(page)).toEqual([]);
  await page.getByRole('radio', { name: 'चंदन' }).click();
  await screenshot(page, 'card-design-hindi-320');
});
