import type { List } from '@wedding/contract/schemas/common';
import type { LineupItem } from '@wedding/contract/schemas/lineup';
import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import {
  addEvent,
  addGuest,
  button,
  field,
  hostWithWedding,
  looksRight,
  openTab,
  sees,
  seesNo,
  signInHost,
  siteForFile,
  type TestAccount,
} from './support';

const site = await siteForFile();
const { server } = site;

async function hostOn(screen: RegExp, host: TestAccount): Promise<Page> {
  const page = await site.hostPhone(host);
  await openTab(page, 'More');
  await button(page, screen).click();
  return page;
}

test('check 9: a fourth song request is blocked until the host has played one', async () => {
  const host = await hostWithWedding(server);
  const sangeet = await addEvent(host);
  const page = await site.guestPhone(await addGuest(host));
  await button(page, 'Song request').click();
  await sees(page, 'Requests open during the celebration');
  await looksRight(page, 'songs-closed');
  const queue = await hostOn(/^Song queue/, host);
  await sees(queue, 'No requests yet.');

  await host.patch(`/events/${sangeet.id}`, { startsAt: new Date(Date.now() - 3_600_000).toISOString() });
  const song = (on: Page, title: string) => on.getByTestId('song').filter({ hasText: title });
  await field(page, 'Artist (optional)').fill('Arijit Singh');
  await field(page, 'Dedication (optional)').fill('For Nani, who taught us to dance');
  for (const title of ['Raabta', 'Kala Chashma', 'London Thumakda']) {
    await field(page, 'Song').fill(title);
    await button(page, 'Send to the DJ').click();
    await sees(song(page, title), 'Waiting');
    await expect.poll(() => field(page, 'Song').inputValue()).toBe('');
  }
  await field(page, 'Song').fill('Gallan Goodiyaan');
  await button(page, 'Send to the DJ').click();
  await sees(page, 'You already have 3 requests open.');
  await looksRight(page, 'songs-blocked');

  await sees(song(queue, 'Raabta'), 'For Nani');
  await button(song(queue, 'Raabta'), 'Mark played').click();
  await sees(song(page, 'Raabta'), 'Played');
  await button(song(queue, 'Kala Chashma'), 'Reject').click();
  await sees(song(page, 'Kala Chashma'), 'Rejected');
  await button(page, 'Send to the DJ').click();
  await sees(song(queue, 'Gallan Goodiyaan'), 'Asha Sharma');
  await looksRight(queue, 'song-queue');
});

test('a host builds and reorders the lineup, and a guest follows it live', async () => {
  const host = await hostWithWedding(server);
  const sangeet = await addEvent(host);
  const guestPage = await site.guestPhone(await addGuest(host));
  await guestPage.goto(`/app/event/${sangeet.id}`);
  await sees(guestPage, "Your hosts haven't added performances yet.");

  const page = await hostOn(/^Sangeet lineup/, host);
  await sees(page, 'No performances yet.');
  for (const title of ['Cousins', 'Friends', 'Couple']) {
    await button(page, 'Add performance').click();
    await field(page, 'Title').fill(title);
    await field(page, 'Performers (optional)').fill(`The ${title.toLowerCase()}`);
    await button(page, 'Save').click();
    await button(page, `Edit: ${title}`).waitFor();
  }
  const savedOrder = async () =>
    (await host.get<List<LineupItem>>(`/events/${sangeet.id}/lineup`)).items.map(({ title }) => title);

  const handleOf = (title: string) =>
    page.getByTestId('performance').filter({ hasText: title }).getByTestId('drag-handle');
  const topOf = async (title: string) => (await handleOf(title).boundingBox())?.y ?? NaN;
  const top = await topOf('Cousins');
  // The list ignores a press until it has measured a new card, and nothing in the page says when that is.
  await expect
    .poll(
      async () => {
        await handleOf('Couple').hover();
        const { x } = (await handleOf('Couple').boundingBox())!;
        await page.mouse.down();
        await page.mouse.move(x + 20, top - 10, { steps: 30 });
        await page.mouse.up();
        return savedOrder();
      },
      { timeout: 60_000 },
    )
    .toEqual(['Couple', 'Cousins', 'Friends']);
  await button(page, 'Move up: Friends').click();
  await expect.poll(savedOrder).toEqual(['Couple', 'Friends', 'Cousins']);
  await expect.poll(async () => (await topOf('Friends')) < (await topOf('Cousins'))).toBe(true);

  await button(page, 'Edit: Couple').click();
  await field(page, 'Song (optional)').fill('Raabta');
  await field(page, 'Duration in minutes').fill('0');
  await button(page, 'Save').click();
  await sees(page, 'At least 1.');
  await looksRight(page, 'performance');
  await field(page, 'Duration in minutes').fill('4');
  await button(page, 'Save').click();
  await sees(page, '14 min in all.');
  await looksRight(page, 'lineup');
  await button(page, 'Edit: Friends').click();
  await button(page, 'Delete').click();
  await button(page.getByRole('dialog'), 'Delete').click();
  await sees(page, '9 min in all.');

  await expect
    .poll(() => guestPage.getByText(/^The .*\smin$/).allInnerTexts())
    .toEqual(['The couple · Raabta · 4\u00a0min', 'The cousins · 5\u00a0min']);
  await guestPage.getByText('The cousins').scrollIntoViewIfNeeded();
  await looksRight(guestPage, 'guest-lineup');
});

test('the owner adds a co-host by phone, who is put out at once when removed', async () => {
  const owner = await hostWithWedding(server);
  const page = await hostOn(/^Co-hosts/, owner);
  await field(page, "Co-host's phone number").fill('12345');
  await button(page, 'Add co-host').click();
  await sees(page, "That isn't a valid phone number.");
  await field(page, "Co-host's phone number").fill('81234 56789');
  await button(page, 'Add co-host').click();
  await sees(page, '+91 81234 56789');
  await looksRight(page, 'co-hosts');

  const coHost = Object.assign(await signInHost(server, '8123456789'), { wedding: owner.wedding });
  const coHostPage = await hostOn(/^Co-hosts/, coHost);
  await sees(coHostPage, 'Only the owner can add or remove co-hosts.');

  await button(page, 'Remove +91 81234 56789').click();
  await button(page, 'Remove').click();
  await seesNo(page, '+91 81234 56789');
  await seesNo(coHostPage, 'Co-host (you)');
});
