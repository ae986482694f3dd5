import { readFile } from 'node:fs/promises';
import type { Guest } from '@wedding/contract/schemas/guests';
import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import {
  accessibilityFaults,
  addGuest,
  button,
  screenshot,
  sees,
  signInGuest,
  signInHost,
  siteForFile,
  type TestHost,
} from './support';
import { jaipurWedding, openSending, publicSite, sendCard } from './support/invites';
import { qrAfterMessenger } from './support/sharing';

const site = await siteForFile(publicSite);

const isAt = async (page: Page, { name }: Guest, progress: string) => {
  await page.getByRole('heading', { name, exact: true }).waitFor();
  await sees(page, progress);
};
const allGuests = async (host: TestHost) => (await host.get<{ items: Guest[] }>('/guests')).items;

async function fourGuests() {
  const wedding = await jaipurWedding(site);
  const add = (name: string, phone: string, side: Guest['side']) => addGuest(wedding.host, { name, phone, side });
  return {
    ...wedding,
    asha: await add('Asha Sharma', '8123456781', 'bride'),
    farhan: await add('Farhan Qureshi', '8123456782', 'groom'),
    gurpreet: await add('Gurpreet Gill', '8123456783', 'bride'),
    lakshmi: await add('Lakshmi Iyer', '8123456784', 'groom'),
  };
}

test("tapping as fast as the queue allows pairs each guest's card, text and number", async () => {
  const { host, asha, farhan, gurpreet, lakshmi } = await fourGuests();
  const revoked = await addGuest(host, { name: 'Bina Revoked' });
  await host.post(`/guests/${revoked.id}/revoke`);
  const { page, sharing } = await openSending(site, host, 'send-next/invite', { canShareFiles: false });
  const guests = [asha, farhan, gurpreet, lakshmi];
  const downloads = [];
  while (downloads.length < guests.length) {
    downloads.push((await Promise.all([page.waitForEvent('download'), sendCard(page)]))[0]);
  }
  await sees(page, 'Every invitation is sent.');
  await sees(page, 'You sent 4 invitations.');

  const chats = (await sharing.windows()).map((url) => new URL(url));
  expect(chats.map(({ pathname }) => pathname.replace('/', '+'))).toEqual(guests.map(({ phone }) => phone));
  for (const [index, { name, inviteUrl }] of guests.entries()) {
    expect(chats[index]?.searchParams.get('text')).toContain(name);
    expect(chats[index]?.searchParams.get('text')).toContain(inviteUrl);
    expect(await qrAfterMessenger(await readFile(await downloads[index]!.path()))).toBe(inviteUrl);
  }
});

test('the queue skips, undoes, passes over what a co-host sent, and survives a reload', async () => {
  const { host, asha, farhan, gurpreet, lakshmi } = await fourGuests();
  const account = await signInHost(site.server);
  await host.post('/co-hosts', { phone: account.phone });
  const asCoHost = Object.assign(account, { wedding: host.wedding, server: site.server });
  const coHost = await openSending(site, asCoHost, `send/${gurpreet.id}`);
  const { page, sharing } = await openSending(site, host, 'guests');
  await button(page, /^Send next/).click();

  await isAt(page, asha, '1 of 4 to send');
  await button(page, 'Skip').click();
  await isAt(page, farhan, '2 of 4 to send');
  await sendCard(page);
  await isAt(page, gurpreet, '3 of 4 to send');
  await button(page, 'Card only').click({ trial: true });
  expect(await accessibilityFaults(page)).toEqual([]);
  await screenshot(page, 'send-queue');
  await button(page, 'Undo').click();
  await isAt(page, farhan, '2 of 4 to send');
  await sendCard(page);
  await isAt(page, gurpreet, '3 of 4 to send');

  await page.reload();
  await isAt(page, gurpreet, '3 of 4 to send');
  await sendCard(coHost.page);
  await isAt(page, lakshmi, '3 of 3 to send');
  await sendCard(page);
  expect(await qrAfterMessenger((await sharing.next()).png)).toBe(lakshmi.inviteUrl);

  await sees(page, "That's the end of this list.");
  expect(await accessibilityFaults(page)).toEqual([]);
  await screenshot(page, 'send-queue-finished');
  expect((await allGuests(host)).map(({ inviteStatus }) => inviteStatus)).toEqual(['not_sent', 'sent', 'sent', 'sent']);
  await button(page, 'Go through the 1 skipped').click();
  await isAt(page, asha, '3 of 3 to send');
});

test("the queue follows the guest list's filter, also after a reload", async () => {
  const { host, asha, farhan, lakshmi } = await fourGuests();
  const { page } = await openSending(site, host, 'guests');
  await page
    .getByRole('radio', { name: "Groom's side" })
    .or(page.getByRole('checkbox', { name: "Groom's side" }))
    .click();
  await button(page, /^Send next/).click();
  await isAt(page, farhan, '1 of 2 to send');
  await sees(page, 'filter leaves out 2 more');
  await sendCard(page);
  await isAt(page, lakshmi, '2 of 2 to send');
  await page.reload();
  await isAt(page, lakshmi, '2 of 2 to send');
  await sendCard(page);
  await button(page, 'Go on with 2 outside the filter').click();
  await isAt(page, asha, '3 of 4 to send');
});

test('reminders go to those with unanswered functions, and say when each was last reminded', async () => {
  const { host, asha, farhan, gurpreet, mehendi, sangeet, pheras } = await fourGuests();
  for (const { id } of [asha, farhan, gurpreet]) await host.post(`/guests/${id}/sent`);
  const { remindedAt } = await host.post<Guest>(`/guests/${asha.id}/reminded`);
  const answer = async (guest: Guest, events: { id: string }[]) => {
    const phone = await signInGuest(site.server, guest);
    for (const { id } of events) await phone.put(`/events/${id}/rsvp`, { status: 'attending', headcount: 1 });
  };
  await answer(farhan, [mehendi]);
  await answer(gurpreet, [mehendi, sangeet, pheras]);
  site.server.clock.advance(60_000);

  const { page, sharing } = await openSending(site, host, 'send-next/remind');
  const remind = () => button(page, 'Remind on WhatsApp').click();
  await isAt(page, farhan, '1 of 2 to remind');
  await sees(page, 'Not reminded yet');
  await remind();
  const { text } = await sharing.next();
  expect(text).toMatch(/could you tell us whether you can come\?\n\n• Sangeet.*\n• Pheras/);
  expect(text).toContain(farhan.inviteUrl);

  await isAt(page, asha, '2 of 2 to remind');
  await sees(page, /^Last reminded \w{3} \d+ \w{3}, \d+:\d\d [ap]m$/);
  await screenshot(page, 'remind-queue');
  await remind();
  await sees(page, 'Nobody is left to remind.');
  expect((await allGuests(host))[0]?.remindedAt).not.toBe(remindedAt);
  await button(page, 'Undo').click();
  await isAt(page, asha, '2 of 2 to remind');
  expect((await allGuests(host))[0]?.remindedAt).toBe(remindedAt);
});
