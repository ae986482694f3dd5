import { expect, test } from 'vitest';
import { feedOf, share } from '../server/test/moments/support';
import {
  accessibilityFaults,
  addGuest,
  button,
  field,
  hostWithWedding,
  openTab,
  screenshot,
  sees,
  seesNo,
  signedInGuest,
  signInHost,
  siteForFile,
} from './support';
import { chooseFiles } from './support/files';
import { drawnPhoto, expectThumbnails } from './support/moments';

const site = await siteForFile();

test("a wish with a photo outlasts a lost connection, and arrives live in the hosts' inbox", async () => {
  const host = await hostWithWedding(site.server);
  const hosting = await site.hostPhone(host);
  await openTab(hosting, 'More');
  await button(hosting, /^Wishes/).click();
  await sees(hosting, 'No wishes yet.');

  const asha = await site.guestPhone(await addGuest(host));
  await button(asha, 'Wishes').click();
  await button(asha, 'Send wish').click();
  await sees(asha, 'Please fill this in.');
  await field(asha, 'Your wish').fill('सदा सुखी रहो!');
  await chooseFiles(asha, 'Add a photo', [await drawnPhoto('lamps')]);
  await button(asha, 'Remove the photo').waitFor();
  await asha.context().setOffline(true);
  await button(asha, 'Send wish').click();
  await sees(asha, 'This needs a connection.');
  await asha.context().setOffline(false);
  await button(asha, 'Send wish').click();
  await sees(asha, /^Asha Sharma · /);
  await expect.poll(() => field(asha, 'Your wish').inputValue()).toBe('');
  await screenshot(asha, 'wishes-sent');
  expect(await accessibilityFaults(asha)).toEqual([]);

  await sees(hosting, 'सदा सुखी रहो!');
  const photo = hosting.getByRole('img', { name: "The wish's photo" });
  await expect.poll(() => photo.evaluate((image: HTMLImageElement) => image.naturalWidth)).toBe(1200);
  await screenshot(hosting, 'wishes-inbox');
});

test('a guest deletes their data: they are signed out, the browser keeps nothing, and the hosts are told', async () => {
  const host = await hostWithWedding(site.server);
  const asha = await signedInGuest(host);
  await share(asha);
  const [hosting, page] = [await site.hostPhone(host), await site.guestPhone(asha.guest)];
  await openTab(page, 'Moments');
  await expectThumbnails(page, 1);
  await openTab(page, 'Settings');
  await button(page, 'Delete my data').click();
  await sees(page, /This deletes your name/);
  await screenshot(page, 'deletion-guest');
  await button(page, 'Delete my data').click();
  await button(page, 'Delete for good').click();
  await seesNo(page, /This deletes your name/);
  await sees(page, 'Your data is being deleted.');
  const stored = async () => JSON.stringify(await page.context().storageState({ indexedDB: true }));
  await expect.poll(stored).not.toContain(asha.guest.id);
  expect(await feedOf(host)).toEqual([]);

  await sees(hosting, 'Asha Sharma has left the wedding and deleted their data.');
  await screenshot(hosting, 'deletion-notice');
  await button(hosting, 'Dismiss').click();
  await seesNo(hosting, 'has left the wedding');
});

test('an owner is told to delete the wedding first, and a co-host can go', async () => {
  const owner = await hostWithWedding(site.server);
  const cohost = await signInHost(site.server);
  await owner.post('/co-hosts', { phone: cohost.phone });
  const pages = [
    await site.hostPhone(owner),
    await site.hostPhone(Object.assign(cohost, { wedding: owner.wedding })),
  ] as const;
  for (const page of pages) {
    await openTab(page, 'More');
    await button(page, 'Delete my data').click();
    await sees(page, /This deletes your account/);
  }
  const [owning, cohosting] = pages;
  await sees(owning, `First delete the weddings that you own: ${owner.wedding.title}.`);
  expect(await button(owning, 'Delete my data').isDisabled()).toBe(true);

  await button(cohosting, 'Delete my data').click();
  await button(cohosting, 'Delete for good').click();
  await button(cohosting, "I'm hosting").waitFor();
  expect((await cohost.send('GET', '/weddings')).status).toBe(401);
});
