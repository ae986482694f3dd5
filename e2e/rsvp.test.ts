import type { Route } from 'playwright-core';
import { expect, test } from 'vitest';
import { button, field, looksRight, openTab, screenshot, sees, seesNo, signInGuest, siteForFile } from './support';
import { savedGuest } from './support/guest-list';
import { answer, card, showsAnswer, storedAnswers, tallyOf, threeDayWedding } from './support/guest-schedule';

const site = await siteForFile();

async function onSchedule(invite?: Parameters<typeof threeDayWedding>[1]) {
  const wedding = await threeDayWedding(site.server, invite);
  const page = await site.guestPhone(wedding.guest);
  await openTab(page, 'Schedule');
  return { ...wedding, page };
}

test('from the link, two taps answer every function', async () => {
  const { host, guest, mehendi, sangeet, pheras } = await threeDayWedding(site.server);
  const page = await site.guestPhone(guest);
  await button(page, 'Attending all').tap();
  await looksRight(page, 'rsvp-attend-all');
  await button(page, 'Yes, count us in').tap();

  await sees(page, 'See you there!');
  expect(await storedAnswers(host, guest, [mehendi, sangeet, pheras])).toEqual(Array(3).fill('attending 3'));
  await looksRight(page, 'rsvp-summary');
  await button(page, 'Done').tap();
  await sees(page, "You've answered everything");
});

test('"Attending all" takes a headcount, and leaves alone an answer given meanwhile', async () => {
  const { page, host, guest, mehendi, sangeet, pheras } = await onSchedule();
  await answer(card(page, 'Mehendi'), 'Not attending').tap();
  await sees(page, '1 of 3 answered');
  await button(page, 'Attending all').tap();
  const dialog = page.getByRole('dialog');
  await seesNo(dialog, 'Mehendi');
  await button(dialog, 'More: people').tap();
  await sees(dialog, 'This invite is for up to 3');
  expect(await button(dialog, 'Yes, count us in').isDisabled()).toBe(true);
  await button(dialog, 'Fewer: people').tap();
  await button(dialog, 'Fewer: people').tap();

  const otherPhone = await signInGuest(site.server, guest);
  await page.route('**/rsvps/attend-all', async (route) => {
    await otherPhone.put(`/events/${pheras.id}/rsvp`, { status: 'maybe', headcount: 1 });
    await route.continue();
  });
  await button(dialog, 'Yes, count us in').tap();
  await sees(dialog, 'Maybe');
  expect(await storedAnswers(host, guest, [mehendi, sangeet, pheras])).toEqual([
    'declined 0',
    'attending 2',
    'maybe 1',
  ]);
});

test('a headcount of 4 for a party of 3 is refused unsent, and 3 reaches the dashboard', async () => {
  const { page, host, mehendi } = await onSchedule();
  const sent: unknown[] = [];
  page.on('request', (request) => request.method() === 'PUT' && sent.push(request.postDataJSON()));
  expect(await tallyOf(host, mehendi)).toMatchObject({ attending: 0 });

  const event = card(page, 'Mehendi');
  await answer(event, 'Attending').tap();
  await sees(event, 'Saved · up to 3');
  await looksRight(page, 'schedule');
  await button(event, 'More: people').tap();
  await sees(event, /^4$/);
  await sees(event, 'This invite is for up to 3');
  await seesNo(event, 'Saved');
  await screenshot(page, 'schedule-too-many');
  await button(event, 'Fewer: people').tap();
  await sees(event, 'Saved · up to 3');

  expect(sent).not.toContainEqual(expect.objectContaining({ headcount: 4 }));
  expect(await tallyOf(host, mehendi)).toMatchObject({ attending: 3 });
});

test('quick taps that reach the server in reverse end on the last one', async () => {
  const { page, host, guest, mehendi } = await onSchedule();
  const held: Route[] = [];
  await page.route('**/rsvp', (route) => void held.push(route));
  const event = card(page, 'Mehendi');
  for (const name of ['Attending', 'Not attending', 'Maybe']) {
    await answer(event, name).tap();
    await showsAnswer(event, name);
  }
  await sees(event, 'Saving…');
  await expect.poll(() => held.length).toBe(3);

  for (const route of held.reverse()) await route.fulfill({ response: await route.fetch() });
  await sees(event, 'Saved');
  await showsAnswer(event, 'Maybe');
  expect(await storedAnswers(host, guest, [mehendi])).toEqual(['maybe 3']);
});

test('a refetch leaves a tap in flight alone, and the device never keeps it as saved', async () => {
  const { page, host, mehendi } = await onSchedule();
  const event = card(page, 'Mehendi');
  await answer(event, 'Not attending').tap();
  await sees(event, 'Saved');

  await page.route('**/rsvp', () => undefined);
  await answer(event, 'Maybe').tap();
  await host.patch(`/events/${mehendi.id}`, { dressCode: 'Anything green' });
  await sees(event, 'Anything green');
  expect(await answer(event, 'Maybe').isChecked()).toBe(true);

  const onDevice = () => page.evaluate(() => JSON.stringify({ ...localStorage }));
  await expect.poll(onDevice).toContain('Anything green');
  expect(await onDevice()).toContain('declined');
  expect(await onDevice()).not.toContain('maybe');
});

test("an answer still saves after the phone's clock was set back", async () => {
  const { page, host, guest, mehendi } = await onSchedule();
  await answer(card(page, 'Mehendi'), 'Maybe').tap();
  await sees(page, 'Saved');
  await page.clock.setSystemTime(Date.now() - 3_600_000);
  await page.reload();
  await answer(card(page, 'Mehendi'), 'Not attending').tap();
  await expect.poll(() => storedAnswers(host, guest, [mehendi])).toEqual(['declined 0']);
});

test('two phones of one household agree', async () => {
  const { page, guest } = await onSchedule();
  const other = await site.guestPhone(guest);
  await openTab(other, 'Schedule');
  await answer(card(page, 'Mehendi'), 'Attending').tap();
  await showsAnswer(card(other, 'Mehendi'), 'Attending');
  await button(card(other, 'Mehendi'), 'Fewer: people').tap();
  await sees(card(page, 'Mehendi'), /^2$/);
  await answer(card(other, 'Mehendi'), 'Not attending').tap();
  await showsAnswer(card(page, 'Mehendi'), 'Not attending');
});

test('meals carry over to the next answer, and the last answer is celebrated', async () => {
  const { page, host, pheras } = await onSchedule();
  await answer(card(page, 'Mehendi'), 'Maybe').tap();
  await seesNo(card(page, 'Mehendi'), 'Meals');
  const sangeet = card(page, 'Sangeet');
  await answer(sangeet, 'Attending').tap();
  await button(sangeet, /^Meals/).tap();
  for (const meal of ['Vegetarian', 'Vegetarian', 'Jain']) await button(sangeet, `More: ${meal}`).tap();
  expect(await button(sangeet, 'More: Non-vegetarian').isDisabled()).toBe(true);
  await sees(sangeet, 'Saved');
  await looksRight(page, 'schedule-meals');

  await answer(card(page, 'Pheras'), 'Attending').tap();
  await sees(card(page, 'Pheras'), '2 Vegetarian, 1 Jain');
  await sees(page, "You've answered everything");
  expect((await tallyOf(host, pheras))?.meals).toMatchObject({ vegetarian: 2, jain: 1 });
  const petal = page.getByTestId('petals').locator('div').last();
  await expect.poll(() => petal.evaluate((node) => node.style.transform)).not.toContain('translateY(0px)');
  await looksRight(page, 'schedule-finished');
  await button(page, /See your answers/).tap();
  await sees(page, 'Your hosts have your answers.');
});

test('a note reaches the hosts; one that is too long is refused and kept', async () => {
  const { page, host, guest } = await onSchedule();
  await button(page, /^A note for your hosts/).tap();
  await field(page, 'Your note').fill('x'.repeat(301));
  await button(page, 'Save').tap();
  await sees(page, 'Too long: at most 300 characters.');
  await page.keyboard.press('Escape');
  await button(page, /^A note for your hosts/).tap();
  expect(await field(page, 'Your note').inputValue()).toHaveLength(301);

  await field(page, 'Your note').fill('Nani needs a wheelchair');
  await button(page, 'Save').tap();
  await sees(page, 'Your note is saved');
  await sees(page, 'Nani needs a wheelchair');
  expect((await savedGuest(host, guest))?.note).toBe('Nani needs a wheelchair');
});

test("the browser's Back leaves no dialog over the screen before", async () => {
  const { page } = await onSchedule();
  for (const opener of ['Attending all', /^A note for your hosts/]) {
    await openTab(page, 'Schedule');
    await button(page, opener).tap();
    await page.getByRole('dialog').waitFor();
    await page.goBack();
    await page.getByRole('dialog').waitFor({ state: 'detached' });
    await sees(page, 'Next function');
  }
});

test('a tap just after the start is refused, and the card closes and says why', async () => {
  const { page, mehendi } = await onSchedule();
  const event = card(page, 'Mehendi');
  await page.route('**/rsvp', (route) => {
    site.server.clock.set(Date.parse(mehendi.startsAt) + 60_000);
    return route.continue();
  });
  await answer(event, 'Attending').tap();
  await sees(event, 'Not saved. Replies closed when this function started.');
  await sees(event, 'No reply');
  expect(await event.getByRole('radio').count()).toBe(0);
});
