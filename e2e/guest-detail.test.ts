import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { spaceCode } from '@wedding/contract/rules/invite-code';
import { button, field, openTab, sees, seesNo, siteForFile, type TestHost } from './support';
import { choose, expectRows, guestRow, savedGuest, smallWedding } from './support/guest-list';

const site = await siteForFile();
const eventCard = (page: Page, name: string) => page.getByTestId('guest-event').filter({ hasText: name });

async function openGuest(host: TestHost, name: string): Promise<Page> {
  const page = await site.hostPhone(host);
  await openTab(page, 'Guests');
  await guestRow(page, name).click();
  return page;
}

test('a phoned-in answer is recorded with who and when, survives a failed save, and can be cleared', async () => {
  const { host, sangeet, farhan, asFarhan } = await smallWedding(site.server);
  const page = await openGuest(host, 'Farhan');
  const sheet = page.getByRole('dialog');
  await sees(eventCard(page, 'Mehendi'), 'Not invited');
  await button(page, 'Record answer: Sangeet').click();
  await choose(sheet, 'radio', 'Maybe');
  await button(sheet, 'Fewer: How many people?').click();
  await button(sheet, 'More: Jain').click();

  await page.route('**/rsvps/*', (route) => route.abort(), { times: 1 });
  await button(sheet, 'Save answer').click();
  await sees(sheet, 'This needs a connection');
  await button(sheet, 'Save answer').click();
  for (const fact of ['Maybe · 1 person', '1 Jain', /^Recorded by you, .+ [ap]m$/])
    await sees(eventCard(page, 'Sangeet'), fact);
  expect((await savedGuest(host, farhan))?.rsvps).toMatchObject([
    { status: 'maybe', headcount: 1, meals: { jain: 1 }, recordedByHost: true },
  ]);

  await asFarhan.put(`/events/${sangeet.id}/rsvp`, { status: 'declined' });
  await sees(eventCard(page, 'Sangeet'), 'Answered by the guest');
  await button(page, 'Change answer: Sangeet').click();
  await button(sheet, 'Set back to no reply').click();
  await sees(eventCard(page, 'Sangeet'), 'No reply');
  expect((await savedGuest(host, farhan))?.rsvps).toEqual([]);
});

test('one guest is invited to an event, and marked as not sent', async () => {
  const { host, mehendi, neil } = await smallWedding(site.server);
  const page = await openGuest(host, 'Neil');
  await sees(page, /^Sent \w+ \d+/);
  await button(page, 'Mark as not sent').click();
  await button(page, 'Send invite').waitFor();
  await button(page, 'Invite: Mehendi').click();
  await sees(eventCard(page, 'Mehendi'), 'No reply');
  const saved = await savedGuest(host, neil);
  expect(saved?.inviteStatus).toBe('not_sent');
  expect(saved?.eventIds).toContain(mehendi.id);
});

test("lowering a party size says which answers change, and leaves a co-host's edit alone", async () => {
  const { host, asha } = await smallWedding(site.server);
  const page = await openGuest(host, 'Asha');
  const dialog = page.getByRole('dialog');
  await button(page, 'Edit guest').click();
  await field(page, 'Name').fill('Asha & Rohit Sharma');
  await host.patch(`/guests/${asha.id}`, { side: 'both' });
  await button(page, 'Fewer: Party size').click();
  await button(page, 'Save guest').click();
  await sees(dialog, 'Sangeet: from 3 to 2');
  await seesNo(dialog, 'Mehendi');
  await button(dialog, 'Cancel').click();
  expect(await savedGuest(host, asha)).toMatchObject({ name: 'Asha Sharma', partySizeMax: 3 });

  await button(page, 'Save guest').click();
  await button(dialog, 'Lower and save').click();
  await page.getByRole('heading', { name: 'Asha & Rohit Sharma' }).waitFor();
  await sees(page, 'Both sides · up to 2');
  await sees(eventCard(page, 'Sangeet'), 'Attending · 2 people');
  await button(page, 'Back').click();
  await guestRow(page, 'Asha & Rohit Sharma').waitFor();
});

test('revoke, regenerate and remove each ask first', async () => {
  const { host, asha, asAsha } = await smallWedding(site.server);
  const page = await openGuest(host, 'Asha');
  const dialog = page.getByRole('dialog');
  await sees(page, spaceCode(asha.inviteCode));

  await button(page, /^Revoke code/).click();
  await button(dialog, 'Cancel').click();
  expect((await asAsha.send('GET', '/me')).status).toBe(200);
  await button(page, /^Revoke code/).click();
  await sees(dialog, 'Asha Sharma is signed out at once');
  await button(dialog, 'Revoke code').click();
  await sees(page, 'This code no longer works');
  expect((await asAsha.send('GET', '/me')).body.code).toBe('invite_revoked');

  await button(page, /^Regenerate code/).click();
  await button(dialog, 'Regenerate code').click();
  await sees(page, 'Asha Sharma has a new code');
  const renewed = await savedGuest(host, asha);
  expect(renewed?.inviteCode).not.toBe(asha.inviteCode);
  await sees(page, spaceCode(renewed?.inviteCode ?? 'missing'));
  await sees(eventCard(page, 'Sangeet'), 'Attending · 3 people');

  await button(page, /^Remove guest/).click();
  await sees(dialog, "This can't be undone");
  await button(dialog, 'Remove guest').click();
  await expectRows(page, ['Farhan Qureshi', 'Gurpreet Gill', 'Neil Fernandes', 'कमला देवी']);
  expect(await savedGuest(host, asha)).toBeUndefined();
});

test('a guest whom someone else removes leaves the open screen', async () => {
  const { host, neil } = await smallWedding(site.server);
  const page = await openGuest(host, 'Neil');
  await sees(page, 'Invite code');
  await host.delete(`/guests/${neil.id}`);
  await button(page, 'Go to the guest list').click();
  await expectRows(page, ['Asha Sharma', 'Farhan Qureshi', 'Gurpreet Gill', 'कमला देवी']);
});

test('changes made while no screen showed guests are there on the next visit', async () => {
  const { host, neil } = await smallWedding(site.server);
  const page = await site.hostPhone(host);
  await page.goto(`/app/guest/${neil.id}`);
  await sees(page, 'Invite code');
  await button(page, 'Back').click();
  await openTab(page, 'More');
  await host.patch(`/guests/${neil.id}`, { name: 'Neil Pinto' });
  await openTab(page, 'Guests');
  await guestRow(page, 'Neil Pinto').waitFor();
});
