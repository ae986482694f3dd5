import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import {
  accessibilityFaults,
  addGuest,
  button,
  clippedText,
  enlargeText,
  field,
  hostWithWedding,
  lastCodeFor,
  openTab,
  screenshot,
  sees,
  seesNo,
  siteForFile,
} from './support';

const site = await siteForFile();
const { server } = site;

async function codeScreen(): Promise<Page> {
  const page = await site.phone();
  await page.goto('/');
  await button(page, 'I have an invite code').click();
  return page;
}

function countCodesSent(page: Page): () => number {
  let count = 0;
  page.on('request', (request) => void (request.url().endsWith('/guest/session') && count++));
  return () => count;
}

async function signedInAs(page: Page, name: string) {
  await openTab(page, 'Settings');
  await sees(page, new RegExp(`^${name} · `));
}

test('a pasted message signs in by its labelled code, and not by a word of the same shape', async () => {
  const guest = await addGuest(await hostWithWedding(server));
  const page = await codeScreen();
  await field(page, 'Invite code').fill('See you on SATURDAY at the wedding');
  await sees(page, 'no invite code in it');
  await page.evaluate(
    (message) => navigator.clipboard.writeText(message),
    `See you SATURDAY!\nYour code: ${guest.inviteCode}`,
  );
  await button(page, 'Paste').click();
  await signedInAs(page, 'Asha Sharma');
});

test('only the first full code sends itself, so corrections spend no tries', async () => {
  const page = await codeScreen();
  const sent = countCodesSent(page);
  const code = field(page, 'Invite code');
  await code.pressSequentially('abcd-efg0');
  await sees(page, 'Could it be a D, Q, J or L?');
  await code.press('Backspace');
  await code.press('h');
  await sees(page, 'Code not recognised');
  await screenshot(page, 'entry-code-unknown');
  await code.press('Backspace');
  await code.press('j');
  await seesNo(page, 'Code not recognised');
  expect(await code.inputValue()).toBe('ABCDEFGJ');
  expect(sent()).toBe(1);
});

test('offline, the code stays and a retry signs in', async () => {
  const guest = await addGuest(await hostWithWedding(server));
  const page = await codeScreen();
  await page.context().setOffline(true);
  await field(page, 'Invite code').fill(guest.inviteCode);
  await sees(page, 'Check your internet and try again');
  await page.context().setOffline(false);
  await button(page, 'Continue').click();
  await signedInAs(page, 'Asha Sharma');
});

test('a link signs in and leaves the address bar; another guest’s link asks first', async () => {
  const host = await hostWithWedding(server);
  const [asha, farhan] = [await addGuest(host), await addGuest(host, { name: 'Farhan Qureshi' })];
  const page = await site.guestPhone(asha);
  expect(page.url()).not.toContain(asha.inviteCode);

  await page.goto(farhan.inviteUrl);
  await sees(page, 'This code is for Farhan Qureshi');
  await button(page, 'Cancel').click();
  await signedInAs(page, 'Asha Sharma');

  await page.goto(farhan.inviteUrl);
  await button(page, 'Switch invite').click();
  await signedInAs(page, 'Farhan Qureshi');
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain(asha.id);
});

test('a revoked code does not end the session of the guest who typed it', async () => {
  const host = await hostWithWedding(server);
  const [asha, revoked] = [await addGuest(host), await addGuest(host, { name: 'Neil Fernandes' })];
  await host.post(`/guests/${revoked.id}/revoke`);
  const page = await site.guestPhone(asha);
  await page.goto(revoked.inviteUrl);
  await sees(page, 'no longer active');
  await button(page, 'Back').click();
  await signedInAs(page, 'Asha Sharma');
});

test('a regenerated link signs in over the old session', async () => {
  const host = await hostWithWedding(server);
  const asha = await addGuest(host);
  const page = await site.guestPhone(asha);
  await page.goto('about:blank');
  const renewed = await host.post<typeof asha>(`/guests/${asha.id}/regenerate`);
  await page.goto(renewed.inviteUrl);
  await signedInAs(page, 'Asha Sharma');
});

test('leaving the wedding wipes the phone, and Back does not return to it', async () => {
  const asha = await addGuest(await hostWithWedding(server));
  const page = await site.guestPhone(asha);
  await signedInAs(page, 'Asha Sharma');
  await button(page, 'Leave the wedding').click();
  await button(page.getByRole('dialog'), 'Leave the wedding').click();
  await sees(page, 'Namaste, and welcome');
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain(asha.id);
  await page.goBack();
  await sees(page, 'Namaste, and welcome');
});

test('a screen keeps its address through reloads, and has a way back', async () => {
  const page = await site.guestPhone(await addGuest(await hostWithWedding(server)));
  await page.goto('/app/my-qr');
  await sees(page, 'Show this at the entrance');
  await page.reload();
  await sees(page, 'Show this at the entrance');
  await button(page, 'Back').click();
  await sees(page, 'Namaste, Asha');
  await page.reload();
  await sees(page, 'Namaste, Asha');
});

test('a guest signs in as a host too, moves between the two, and signs out', async () => {
  const host = await hostWithWedding(server);
  const page = await site.guestPhone(await addGuest(host));
  await openTab(page, 'Settings');
  await button(page, "I'm hosting").click();
  await field(page, 'Phone number').fill('12345');
  await button(page, 'Send code').click();
  await sees(page, "isn't a valid phone number");
  server.clock.advance(60_000);
  await field(page, 'Phone number').fill(host.phone.slice(3));
  await button(page, 'Send code').click();
  await sees(page, 'Resend in');
  const code = lastCodeFor(server, host.phone);
  await field(page, '6-digit code').fill(code === '000000' ? '111111' : '000000');
  await sees(page, 'Tries left: 4');
  await screenshot(page, 'entry-otp');
  await field(page, '6-digit code').fill(`Your code is ${code}. It lasts 5 minutes.`);

  await openTab(page, 'More');
  await screenshot(page, 'more');
  await button(page, 'Switch to my invite').click();
  await signedInAs(page, 'Asha Sharma');
  await button(page, 'Switch to hosting').click();
  await openTab(page, 'More');
  await button(page, 'Sign out').click();
  await button(page.getByRole('dialog'), 'Sign out').click();
  await signedInAs(page, 'Asha Sharma');
});

test('the entry screens follow a Hindi phone, and hold at 320 wide with text at 200%', async () => {
  const page = await site.phone({ locale: 'hi-IN', viewport: { width: 320, height: 640 } });
  await page.goto('/');
  await sees(page, 'नमस्ते, आपका स्वागत है');
  await enlargeText(page);
  for (const next of ['मेरे पास निमंत्रण कोड है', 'मैं मेज़बान हूँ']) {
    await button(page, next).click();
    await page.getByRole('textbox').first().waitFor();
    expect(await clippedText(page)).toEqual([]);
    expect(await accessibilityFaults(page)).toEqual([]);
    await screenshot(page, `entry-large-${next.length}`);
    await page.goBack();
  }
  await button(page, /^English/).click();
  await page.reload();
  await sees(page, 'Namaste, and welcome');
  expect(await accessibilityFaults(page)).toEqual([]);
});
