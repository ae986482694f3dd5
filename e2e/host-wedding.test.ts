import type { List } from '@wedding/contract/schemas/common';
import type { WeddingEvent } from '@wedding/contract/schemas/events';
import type { Wedding } from '@wedding/contract/schemas/weddings';
import { expect, test } from 'vitest';
import {
  accessibilityFaults,
  addEvent,
  addGuest,
  button,
  field,
  hostWithWedding,
  lastCodeFor,
  screenshot,
  sees,
  seesNo,
  signInGuest,
  signInHost,
  siteForFile,
  somePhone,
} from './support';
import { pickDay, picker } from './support/pickers';

const now = '2027-01-06T10:00:00+05:30';
const site = await siteForFile({ now });
const { server } = site;
const february = { startDate: '2027-02-12', endDate: '2027-02-14' };

test('a planner signs in, creates two weddings and moves between them', async () => {
  const phone = somePhone();
  const page = await site.phone({ timezoneId: 'America/Los_Angeles' });
  await page.clock.setSystemTime(now);
  await page.goto('/');
  await button(page, "I'm hosting").click();
  await field(page, 'Phone number').fill(phone);
  await button(page, 'Send code').click();
  await sees(page, 'Resend in');
  await field(page, '6-digit code').fill(lastCodeFor(server, phone));

  await field(page, "Bride's name").fill('Meera');
  await screenshot(page, 'host-new-wedding');
  await button(page, 'Create wedding').click();
  await sees(page, 'Check the fields marked in red');
  expect(await page.getByRole('alert').filter({ hasText: 'Please fill this in.' }).count()).toBe(3);
  expect(await field(page, "Groom's name").getAttribute('aria-invalid')).toBe('true');
  expect(await field(page, "Bride's name").inputValue()).toBe('Meera');
  expect(await accessibilityFaults(page)).toEqual([]);
  await screenshot(page, 'host-new-wedding-errors');

  await field(page, "Groom's name").fill('Kabir');
  await pickDay(page, 'First day', '2027-02-12', 1);
  await pickDay(page, 'Last day', '2027-02-11');
  await button(page, 'Create wedding').click();
  await sees(page, 'The end must come after the start.');
  await pickDay(page, 'Last day', '2027-02-14');
  await button(page, 'Create wedding').click();
  await sees(page, '12–14 February 2027');
  await sees(page, '37 days to go');
  await sees(page.getByTestId('next-step'), 'Add your events');
  await screenshot(page, 'host-dashboard-new');

  await button(page, 'Your weddings').click();
  await button(page, 'Start another wedding').click();
  await field(page, "Bride's name").fill('Tara');
  await field(page, "Groom's name").fill('Dev');
  await pickDay(page, 'First day', '2027-01-20');
  await picker(page, 'Time zone of the venue').click();
  await screenshot(page, 'host-time-zones');
  await page.getByRole('searchbox').fill('bali');
  await button(page, /^Indonesia, Central/).click();
  await page.getByRole('switch', { name: 'Approve uploads first' }).click();
  await button(page, 'Create wedding').click();
  await sees(page, '14 days to go');

  await button(page, 'Your weddings').click();
  await sees(button(page, /Tara & Dev/), 'Open now');
  await screenshot(page, 'host-weddings');
  await button(page, /Meera & Kabir/).click();
  await sees(page, '37 days to go');

  server.clock.advance(60_000);
  const { items } = await (await signInHost(server, phone)).get<List<Wedding>>('/weddings');
  expect(items).toMatchObject([
    {
      title: 'Tara & Dev',
      startDate: '2027-01-20',
      endDate: '2027-01-20',
      timeZone: 'Asia/Makassar',
      moderationOn: true,
    },
    { title: 'Meera & Kabir', ...february, timeZone: 'Asia/Kolkata', moderationOn: false },
  ]);
});

test("wedding details save every field, and leave a co-host's change alone", async () => {
  const host = await hostWithWedding(server, february);
  await addEvent(host, { name: 'Pheras', startsAt: '2027-02-14T19:00:00', endsAt: '2027-02-14T23:00:00' });
  const page = await site.hostPhone(host);
  await button(page, 'Wedding details').click();
  await field(page, 'City').fill('Jaipur');
  await host.patch(`/weddings/${host.wedding.id}`, { partnerB: 'Kabir Malhotra', cardLine: 'No boxed gifts' });
  await sees(page, '“No boxed gifts”');

  await pickDay(page, 'Reply by', '2027-02-01');
  await picker(page, 'Time zone of the venue').click();
  await page.getByRole('searchbox').fill('Europe/Tallinn');
  await button(page, 'Europe/Tallinn').click();
  await field(page, 'Who guests can ask').fill('Rohan');
  await field(page, 'Their phone number').fill('12');
  await field(page, "Bride's name in Hindi").fill('मीरा');
  await field(page, 'Pheras in Hindi').fill('फ'.repeat(101));
  await button(page, 'Remove choice 2').click();
  await button(page, 'Add a choice').click();
  await button(page, 'Save').click();
  await sees(page, 'Please fill this in.');
  await screenshot(page, 'host-details-meals');
  await field(page, 'Choice 3').fill('Vegan');
  await button(page, 'Save').click();
  await sees(page, "isn't a valid phone number");
  expect(await accessibilityFaults(page)).toEqual([]);
  await screenshot(page, 'host-details');
  await field(page, 'Their phone number').fill('98765 43210');
  await button(page, 'Save').click();
  await sees(page, 'Too long: at most 100 characters.');
  await field(page, 'Pheras in Hindi').fill('फेरे');
  await button(page, 'Save').click();
  await sees(page, '12–14 February 2027 · Jaipur');

  expect(await host.get('/wedding')).toMatchObject({
    partnerB: 'Kabir Malhotra',
    hasOwnTitle: false,
    partnerAHindi: 'मीरा',
    replyBy: '2027-02-01',
    timeZone: 'Europe/Tallinn',
    contactName: 'Rohan',
    contactPhone: '+919876543210',
    mealChoices: [{ id: 'vegetarian' }, { id: 'non_vegetarian' }, { name: 'Vegan' }],
  });
  const { items } = await host.get<List<WeddingEvent>>('/events');
  expect(items).toMatchObject([{ nameHindi: 'फेरे', startsAt: '2027-02-14T19:00:00+02:00' }]);

  await button(page, 'Wedding details').click();
  await picker(page, 'Reply by').click();
  await button(page, 'No date').click();
  await button(page, 'Save').click();
  await expect.poll(() => host.get('/wedding')).toMatchObject({ replyBy: null, city: 'Jaipur' });
});

test("a co-host finds the wedding but can't delete it, and its owner can", async () => {
  const owner = await hostWithWedding(server, february);
  const asha = await signInGuest(server, await addGuest(owner));
  const helper = await signInHost(server);
  const helperPage = await site.hostPhone(helper);
  await sees(helperPage, `add ${helper.phone} as a co-host`);
  await owner.post('/co-hosts', { phone: helper.phone });
  await button(helperPage, /Meera & Kabir.*Co-host/).click();
  await button(helperPage, 'Wedding details').click();
  await sees(helperPage, 'Meal choices');
  await seesNo(helperPage, 'Delete this wedding');

  const page = await site.hostPhone(owner);
  await button(page, 'Wedding details').click();
  await field(page, 'City').fill('Unsaved');
  await button(page, 'Delete this wedding').click();
  await sees(page, 'Every invite code stops working');
  await button(page, 'Delete for good').click();
  await sees(page, 'New wedding');
  await sees(helperPage, 'New wedding');
  await seesNo(helperPage, 'You already host');
  expect((await asha.send('GET', '/events')).status).toBeGreaterThanOrEqual(401);

  await button(page, 'Sign out').click();
  await button(page.getByRole('dialog'), 'Sign out').click();
  await sees(page, 'Namaste, and welcome');
});
