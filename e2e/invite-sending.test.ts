import { readFile } from 'node:fs/promises';
import { findInviteCode } from '@wedding/contract/rules/invite-code';
import type { Guest } from '@wedding/contract/schemas/guests';
import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import {
  accessibilityFaults,
  addGuest,
  button,
  looksRight,
  screenshot,
  sees,
  seesNo,
  siteForFile,
  type TestHost,
} from './support';
import { jaipurWedding, openSending, publicSite, sendCard } from './support/invites';
import { qrAfterMessenger } from './support/sharing';

const site = await siteForFile(publicSite);
const localSite = await siteForFile();

const clipboard = (page: Page) => page.evaluate(() => navigator.clipboard.readText());
const stored = async (host: TestHost) => (await host.get<{ items: Guest[] }>('/guests')).items[0];

async function ashaOnScreen(options?: Parameters<typeof openSending>[3], on = site) {
  const { host } = await jaipurWedding(on);
  const guest = await addGuest(host, { phone: '81234 56789' });
  return { host, guest, ...(await openSending(on, host, `send/${guest.id}`, options)) };
}

test('the card and text go to the share sheet within the tap, and Sent can be undone', async () => {
  const { host, guest, page, sharing } = await ashaOnScreen();
  await sees(page, '+91 81234 56789');
  await button(page, 'Card only').click({ trial: true });
  expect(await accessibilityFaults(page)).toEqual([]);
  await screenshot(page, 'send-invite');

  await sendCard(page);
  const { text, name, duringTap } = await sharing.next();
  expect(duringTap).toBe(true);
  expect(name).toMatch(/^Invitation-Asha-Sharma-\w+\.png$/);
  for (const words of ['Asha Sharma', 'Meera & Kabir', '12–14 February 2044', guest.inviteUrl]) {
    expect(text).toContain(words);
  }
  expect(await clipboard(page)).toBe(text);
  await sees(page, 'Asha Sharma: marked as sent.');
  expect(await stored(host)).toMatchObject({ inviteStatus: 'sent' });

  await button(page, 'Undo').click();
  await sees(page, 'Not sent');
  expect(await stored(host)).toMatchObject({ inviteStatus: 'not_sent' });
});

test('a closed or refused share sheet marks nothing', async () => {
  const { host, page, sharing } = await ashaOnScreen();
  await sharing.endSheetsWith('NotAllowedError');
  await sendCard(page);
  await sees(page, 'nothing went to Asha Sharma');
  await sharing.endSheetsWith('AbortError');
  await sendCard(page);
  await seesNo(page, 'nothing went to Asha Sharma');
  expect(await stored(host)).toMatchObject({ inviteStatus: 'not_sent' });
});

test("a browser that can't share files saves the card and opens the chat", async () => {
  const desktop = { canShareFiles: false, viewport: { width: 1280, height: 800 } };
  const { guest, page, sharing } = await ashaOnScreen(desktop);
  const [download] = await Promise.all([page.waitForEvent('download'), sendCard(page)]);
  expect(await qrAfterMessenger(await readFile(await download.path()))).toBe(guest.inviteUrl);
  await sees(page, 'The card is in your downloads');
  const chats = (await sharing.windows()).map((url) => new URL(url));
  expect(chats.map(({ host, pathname }) => host + pathname)).toEqual(['wa.me/918123456789']);
  expect(chats[0]?.searchParams.get('text')).toBe(await clipboard(page));
  await screenshot(page, 'send-desktop');
});

test('copy and SMS ask before marking; text by WhatsApp and the card alone mark at once', async () => {
  const { host, guest, page, sharing } = await ashaOnScreen();
  const undo = async () => {
    await button(page, 'Undo').click();
    await sees(page, 'Not sent');
  };
  await button(page, 'Copy').click();
  await sees(page, 'Copied the message for Asha Sharma.');
  const text = await clipboard(page);
  expect(findInviteCode(text)).toBe(guest.inviteCode);
  await button(page, 'SMS').click();
  await sees(page, 'Did you send it to Asha Sharma?');
  expect(await stored(host)).toMatchObject({ inviteStatus: 'not_sent' });
  await button(page, 'Mark as sent').click();
  await undo();

  await button(page, 'Text only').click();
  await undo();
  const body = encodeURIComponent(text);
  expect(await sharing.windows()).toEqual([
    `sms:+918123456789?body=${body}`,
    `https://wa.me/918123456789?text=${body}`,
  ]);

  await button(page, 'Card only').click();
  expect((await sharing.next()).text).toBeUndefined();
  await sees(page, 'marked as sent');
});

test('a mark that fails offline says so, and can be made later', async () => {
  const { host, page } = await ashaOnScreen();
  await button(page, 'Card only').click({ trial: true });
  await page.context().setOffline(true);
  await sendCard(page);
  await sees(page, "Asha Sharma isn't marked as sent. This needs a connection.");
  await screenshot(page, 'send-offline');
  await page.context().setOffline(false);
  await button(page, 'Mark as sent').click();
  await sees(page, 'Asha Sharma: marked as sent.');
  expect(await stored(host)).toMatchObject({ inviteStatus: 'sent' });
});

test('a revoked guest cannot be sent, and a new code makes a new card', async () => {
  const { host, guest, page, sharing } = await ashaOnScreen();
  await button(page, 'Card only').click({ trial: true });
  await host.post(`/guests/${guest.id}/revoke`);
  await sees(page, 'so there is no invitation to send');
  expect(await button(page, /Send card|Copy/).count()).toBe(0);

  const renewed = await host.post<Guest>(`/guests/${guest.id}/regenerate`);
  await sendCard(page);
  expect(await qrAfterMessenger((await sharing.next()).png)).toBe(renewed.inviteUrl);
});

test("one guest gets Hindi while the host's app stays in English", async () => {
  const { host, page, sharing } = await ashaOnScreen();
  await page.getByRole('radio', { name: 'हिन्दी' }).click();
  await sees(page.getByRole('img', { name: /^Invitation card/ }), 'मीरा संग कबीर');
  await screenshot(page, 'send-message');
  await sendCard(page);
  expect((await sharing.next()).text).toContain('आपका निमंत्रण कोड');
  expect(await stored(host)).toMatchObject({ language: 'hi' });
});

test('on a loopback address the card and text carry the code alone, and the screen says why', async () => {
  const { guest, page, sharing } = await ashaOnScreen({}, localSite);
  await sees(page, 'The card and message carry the code alone');
  await button(page, 'Try the link on this computer').click();
  expect(await sharing.windows()).toEqual([guest.inviteUrl]);
  expect(await accessibilityFaults(page)).toEqual([]);
  await screenshot(page, 'send-loopback');

  await sendCard(page);
  const { png, text = '' } = await sharing.next();
  expect(await qrAfterMessenger(png)).toBe(guest.inviteCode);
  expect(findInviteCode(text)).toBe(guest.inviteCode);
  expect(text).not.toMatch(/http|127\.0/);
});

test('the screen holds on a small phone in Hindi', async () => {
  const { page } = await ashaOnScreen({ locale: 'hi-IN', viewport: { width: 320, height: 640 } });
  await button(page, 'कॉपी').click();
  await button(page, 'भेजा हुआ दर्ज करें').waitFor();
  await looksRight(page, 'send-hindi-320');
});
