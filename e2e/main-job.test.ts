import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { csvOf, hostWithEvents, manyGuests } from '../server/test/guest-import/support';
import {
  addGuest,
  button,
  field,
  hostWithWedding,
  lastCodeFor,
  openTab,
  screenshot,
  sees,
  siteForFile,
  somePhone,
} from './support';
import { chooseFiles, downloadFrom } from './support/files';
import { choose, expectRows, guestRow } from './support/guest-list';
import { answer } from './support/guest-schedule';
import { publicSite } from './support/invites';
import { pickDay, typeTime } from './support/pickers';
import { qrAfterMessenger, recordSharing } from './support/sharing';

const now = '2027-01-06T10:00:00+05:30';
const site = await siteForFile({ now, ...publicSite });
const { server } = site;

async function codeScreen() {
  const page = await site.phone();
  await page.goto('/');
  await button(page, 'I have an invite code').click();
  return page;
}

test('check 1: a lower-case code on a fresh install opens Home with the wedding title', async () => {
  await addGuest(await hostWithWedding(server, { title: 'The Rao–Malhotra wedding' }), { code: 'K7PM2XQD' });
  const page = await codeScreen();
  await field(page, 'Invite code').pressSequentially('k7pm2xqd');
  await sees(page, 'Namaste, Asha');
  await sees(page, 'The Rao–Malhotra wedding');
});

test('check 2: the fifth wrong code locks the field and says for how long, after a restart too', async () => {
  const page = await codeScreen();
  const code = field(page, 'Invite code');
  await code.fill('WRONGCOD');
  for (let tries = 1; tries <= 5; tries++) {
    await Promise.all([page.waitForResponse('**/guest/session'), button(page, 'Continue').click()]);
    if (tries < 5) await sees(page, 'Code not recognised');
  }
  await sees(page, 'Too many wrong codes. Try again in 10 minutes.');
  expect(await code.isEditable()).toBe(false);
  await screenshot(page, 'entry-locked');
  await page.reload();
  await sees(page, /Try again in \d+ minutes/);
  expect(await code.isEditable()).toBe(false);
});

test('checks 3 and 11, from an empty system: a host invites, the guest replies, the host revokes', async () => {
  const phone = somePhone();
  const host = await site.phone();
  const sharing = await recordSharing(host);
  await host.clock.setSystemTime(now);
  await host.goto('/');
  await button(host, "I'm hosting").click();
  await field(host, 'Phone number').fill(phone.slice(3));
  await button(host, 'Send code').click();
  await sees(host, 'Resend in');
  await field(host, '6-digit code').fill(lastCodeFor(server, phone));

  await field(host, "Bride's name").fill('Meera');
  await field(host, "Groom's name").fill('Kabir');
  await pickDay(host, 'First day', '2027-01-07');
  await button(host, 'Create wedding').click();

  await button(host, 'Add an event').click();
  await choose(host, 'radio', 'Sangeet');
  await typeTime(host, 'Starts', '7:00 PM');
  await typeTime(host, 'Ends', '1:00 AM');
  await field(host, 'Venue').fill('Garden lawns');
  await button(host, 'Save event').click();

  await button(host, 'Add a guest').click();
  await field(host, 'Name').fill('Asha Sharma');
  await field(host, 'Phone (optional)').fill('81234 56789');
  await button(host, 'More: Party size').click({ clickCount: 2 });
  await button(host, 'Save guest').click();
  await openTab(host, 'Guests');
  await guestRow(host, 'Asha Sharma').click();
  await button(host.getByRole('main'), 'Send invite').click();
  await button(host, 'Send card on WhatsApp').click();
  const { text: message = '' } = await sharing.next();
  await host.goto('/app/dashboard');
  await sees(host, '1 of 1 invite sent');

  const guest = await codeScreen();
  await field(guest, 'Invite code').fill(message);
  await sees(guest, 'Meera & Kabir');
  await openTab(guest, 'Schedule');
  await button(guest, /^Sangeet/).click();
  await sees(guest, 'Will you be there?');
  await answer(guest, 'Attending').click();
  await button(guest, 'More: people').click();
  await sees(guest, 'This invite is for up to 3');
  await button(guest, 'Fewer: people').click();
  await sees(guest, /^Saved/);
  await button(host, 'Sangeet, Attending: 3 people').waitFor();

  await openTab(host, 'Guests');
  await guestRow(host, 'Asha Sharma').click();
  await button(host, /^Revoke code/).click();
  await button(host.getByRole('dialog'), 'Revoke code').click();
  await sees(guest, 'This invite is no longer active');
  await field(guest, 'Invite code').waitFor();
});

test('check 11: a guest who was revoked while away is told so on the next refresh', async () => {
  const host = await hostWithWedding(server);
  const asha = await addGuest(host);
  const page = await site.guestPhone(asha);
  await sees(page, 'Namaste, Asha');
  await page.goto('about:blank');
  await host.post(`/guests/${asha.id}/revoke`);
  await page.goto('/app/schedule');
  await sees(page, 'This invite is no longer active');
  await field(page, 'Invite code').waitFor();
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain(asha.id);
});

test('300 guests are imported, three invited, one replies, and list, dashboard and export agree', async () => {
  const page = await site.hostPhone(await hostWithEvents(server));
  const sharing = await recordSharing(page);
  await page.reload();
  await button(page, 'Import a list').click();
  await chooseFiles(page, 'Choose a file', {
    name: 'guests.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(csvOf(manyGuests(300))),
  });
  await button(page, 'Save 300 invites').click();
  await button(page, 'See the guest list').click();

  await button(page, /^Send next/).click();
  const cards = [];
  for (const position of [1, 2, 3]) {
    await sees(page, `${position} of 300 to send`);
    await button(page, 'Send card on WhatsApp').click();
    cards.push(await sharing.next());
  }
  await sees(page, '4 of 300 to send');
  await button(page, 'Back').click();

  const { png, text } = cards[1]!;
  const inviteUrl = (await qrAfterMessenger(png)) ?? 'no QR';
  expect(text).toContain(inviteUrl);
  const guest = await site.guestPhone({ inviteUrl });
  await sees(guest, 'Namaste, Guest number 1');
  await button(guest, 'Attending all').click();
  await button(guest, 'Yes, count us in').click();
  await sees(guest, 'Your hosts have your answers.');

  await openTab(page, 'Dashboard');
  await sees(page, '3 of 300 invites sent');
  const attending = button(page, /, Attending: 2 people$/);
  await expect.poll(() => attending.count()).toBe(3);
  await attending.first().click();
  await expectRows(page, ['Guest number 1']);

  await page.goto('/app/export');
  const { data } = Papa.parse<Record<string, string>>(await downloadFrom(page, 'Save as CSV'), {
    header: true,
    skipEmptyLines: true,
  });
  expect(data).toHaveLength(300);
  expect(data.filter((row) => row['Sangeet: answer'] === 'Attending')).toMatchObject([
    { Name: 'Guest number 1', 'Sangeet: headcount': '2' },
  ]);
});
