import type { Guest } from '@wedding/contract/schemas/guests';
import { expect, test } from 'vitest';
import { addGuest, hostWithWedding, screenshot, sees, siteForFile } from './support';

const site = await siteForFile();
const dates = { startDate: '2027-02-12', endDate: '2027-02-14' };

test("the link's first HTML shows the couple and previews well, and fetching it changes nothing", async () => {
  const host = await hostWithWedding(site.server, dates);
  await host.patch(`/weddings/${host.wedding.id}`, { city: 'Jaipur' });
  const guest = await addGuest(host);
  const page = await site.phone({ javaScriptEnabled: false });
  const response = await page.goto(guest.inviteUrl);
  await sees(page, 'Meera & Kabir');
  await screenshot(page, 'invite-link-first-paint');

  const tag = async (name: string) => (await page.locator(`meta[property="og:${name}"]`).getAttribute('content')) ?? '';
  expect(await tag('title')).toBe('Meera & Kabir');
  expect(await tag('description')).toMatch(/^12\s?–\s?14 February 2027 · Jaipur$/);
  expect(await tag('url')).toBe(guest.inviteUrl.split('#')[0]);
  const image = await fetch(await tag('image'));
  expect(image.headers.get('content-type')).toBe('image/jpeg');
  expect((await image.arrayBuffer()).byteLength).toBeLessThan(600_000);

  expect(response?.headers()['x-robots-tag']).toContain('noindex');
  expect(await response?.text()).not.toMatch(new RegExp(`Asha|${guest.inviteCode}`));
  expect((await host.get<{ items: Guest[] }>('/guests')).items).toEqual([guest]);
});

test("the couple's names stay text in the page", async () => {
  const partnerA = '"><b>$& Meera</b><!--first-paint-->';
  const guest = await addGuest(await hostWithWedding(site.server, { partnerA }));
  const page = await site.phone({ javaScriptEnabled: false });
  await page.goto(guest.inviteUrl);
  expect(await page.locator('h1').textContent()).toBe(`${partnerA} & Kabir`);
  expect(await page.locator('meta[property="og:title"]').getAttribute('content')).toBe(`${partnerA} & Kabir`);
});

test('a link to no wedding opens the code screen and says so', async () => {
  const page = await site.phone();
  await page.goto('/i/nowhere#ABCDEFGH');
  await sees(page, 'Code not recognised');
});

test('a missing file is an error that no cache keeps', async () => {
  const { status, headers } = await site.server.stranger.send('GET', '/assets/missing.js');
  expect([status, headers.get('cache-control')]).toEqual([404, 'no-store']);
});
