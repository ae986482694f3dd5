import type { Page } from 'playwright-core';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { download, feedOf, fixturePath, picture, share } from '../server/test/moments/support';
import { demoPictures } from '../server/src/demo/pictures';
import {
  accessibilityFaults,
  addGuest,
  button,
  field,
  hostWithWedding,
  looksRight,
  openTab,
  screenshot,
  sees,
  seesNo,
  signedInGuest,
  siteForFile,
  text,
  type TestHost,
} from './support';
import { chooseFiles } from './support/files';
import { drawnPhoto, expectThumbnails, thumbnails, upload } from './support/moments';

const site = await siteForFile();

async function guestOnMoments(host: TestHost, details: Parameters<typeof addGuest>[1] = {}): Promise<Page> {
  const page = await site.guestPhone(await addGuest(host, details));
  await openTab(page, 'Moments');
  return page;
}

test('check 5: a photo is pending for its uploader, unseen by others, and shown to all once approved', async () => {
  const host = await hostWithWedding(site.server, { moderationOn: true });
  const [asha, ravi] = [await guestOnMoments(host), await guestOnMoments(host, { name: 'Ravi' })];
  await sees(asha, 'No photos or videos yet.');
  await screenshot(asha, 'moments-empty');

  const sideways = await picture(3000, 2000).withMetadata({ orientation: 6 }).jpeg().toBuffer();
  await button(asha, 'Upload the first').click();
  await chooseFiles(asha, 'Choose from gallery', [{ name: 'gate.jpg', mimeType: 'image/jpeg', buffer: sideways }]);
  await field(asha, 'Caption (optional)').fill('At the gate');
  await screenshot(asha, 'moments-sheet');
  await button(asha, 'Share 1').click();
  await sees(asha, 'Pending');
  const [item] = await feedOf(host);
  expect(await sharp(await download(item!.url)).metadata()).toMatchObject({ width: 1365, height: 2048 });
  await ravi.reload();
  await sees(ravi, 'No photos or videos yet.');

  const hosting = await site.hostPhone(host);
  await openTab(hosting, 'More');
  await button(hosting, /^Moderation/).click();
  await sees(hosting, 'At the gate');
  await screenshot(hosting, 'moments-moderation');
  expect(await accessibilityFaults(hosting)).toEqual([]);
  await button(hosting, 'Approve').click();
  await sees(hosting, 'Nothing is waiting for approval.');
  await expectThumbnails(ravi, 1);
  await seesNo(asha, 'Pending');

  await thumbnails(ravi).click();
  await sees(ravi, 'At the gate');
  expect(await button(ravi, 'Delete').count()).toBe(0);
  await hosting.getByRole('radio', { name: 'Visible' }).click();
  await button(hosting, 'Hide').click();
  await sees(ravi, 'No photos or videos yet.');
});

test('check 6: each side shows its own photo, and All shows both', async () => {
  const host = await hostWithWedding(site.server);
  const [asha, ravi] = [await guestOnMoments(host), await guestOnMoments(host, { name: 'Ravi', side: 'groom' })];
  await upload(asha, [await drawnPhoto('rangoli')]);
  await upload(ravi, [await drawnPhoto('lamps')]);
  await expectThumbnails(asha, 2);
  for (const [side, name] of [
    ["Bride's side", 'Asha Sharma'],
    ["Groom's side", 'Ravi'],
  ]) {
    await asha.getByRole('radio', { name: side }).click();
    await button(asha, `Photo from ${name}`).waitFor();
    await expectThumbnails(asha, 1);
  }
  await asha.getByRole('radio', { name: 'All' }).click();
  await expectThumbnails(asha, 2);
});

test('check 10: two photos wait offline, outlast a restart, and upload by themselves', async () => {
  const host = await hostWithWedding(site.server);
  await share(host, { file: (await drawnPhoto('peacock')).buffer });
  const page = await site.guestPhone(await addGuest(host), { serviceWorkers: 'allow' });
  await openTab(page, 'Moments');
  await expectThumbnails(page, 1);
  await expect
    .poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state), { timeout: 60_000 })
    .toBe('activated');

  await page.context().setOffline(true);
  await upload(page, [await drawnPhoto('rangoli'), await drawnPhoto('lamps')]);
  await expect.poll(() => text(page, 'Waiting for a connection').count()).toBe(2);
  await page.reload();
  await expect.poll(() => text(page, 'Waiting for a connection').count()).toBe(2);
  await sees(page, 'Offline — showing saved info');
  await expectThumbnails(page, 1);
  await screenshot(page, 'moments-offline');

  await page.context().setOffline(false);
  await expectThumbnails(page, 3);
  await seesNo(page, /Waiting|Uploading/);
  expect(await feedOf(host)).toHaveLength(3);
});

test('a lost reply makes no second item, and a refusal shows its reason with retry and remove', async () => {
  const host = await hostWithWedding(site.server);
  const page = await guestOnMoments(host);
  let posts = 0;
  await page.route('**/media', async (route) => {
    if (route.request().method() !== 'POST' || ++posts > 1) return route.continue();
    // The server gets this one, and the app never hears of it.
    await share(host.server.stranger.with(await route.request().allHeaders().then(accessIn)));
    return route.abort();
  });
  await upload(page, [await drawnPhoto('rangoli')]);
  await expect.poll(() => posts).toBe(2);
  await seesNo(page, /Waiting|Uploading/);
  expect(await feedOf(host)).toHaveLength(1);

  await upload(page, [{ name: 'clip.mp4', mimeType: 'video/mp4', buffer: Buffer.from('no video at all') }]);
  await sees(page, "Failed. This video can't be read.");
  await screenshot(page, 'moments-failed');
  await button(page, 'Try again').click();
  await expect.poll(() => posts).toBe(4);
  await button(page, 'Remove').click();
  await seesNo(page, 'Failed.');
});

const accessIn = ({ authorization = '', 'idempotency-key': key = '' }: Record<string, string>) => ({
  authorization,
  'idempotency-key': key,
});

test("one guest's queue never uploads as another, and leaves the browser with them", async () => {
  const host = await hostWithWedding(site.server);
  const page = await guestOnMoments(host);
  await page.route('**/media', (route) => (route.request().method() === 'POST' ? route.abort() : route.continue()));
  await upload(page, [await drawnPhoto('rangoli')]);
  await sees(page, /Waiting/);

  const { pathname, hash } = new URL((await addGuest(host, { name: 'Ravi' })).inviteUrl);
  await page.goto(pathname + hash);
  await button(page, /^Switch/).click();
  await sees(page, /Ravi/);
  await page.unrouteAll();
  await openTab(page, 'Moments');
  await upload(page, [await drawnPhoto('lamps')]);
  await expectThumbnails(page, 1);
  expect(await feedOf(host)).toMatchObject([{ uploaderName: 'Ravi' }]);
  const stored = async () => JSON.stringify(await page.context().storageState({ indexedDB: true }));
  await expect.poll(stored).not.toContain('upload:');
});

test('a video gets a poster, plays and seeks; one over 60 seconds is left out; its uploader deletes it', async () => {
  const host = await hostWithWedding(site.server);
  const page = await guestOnMoments(host);
  await upload(page, [fixturePath('located.webm'), fixturePath('61-seconds.webm')]);
  await sees(page, '61-seconds.webm was left out. A video can be at most 60 seconds long.');
  await button(page, 'Close').click();
  await expectThumbnails(page, 1);
  const [item] = await feedOf(host);
  expect((await sharp(await download(item!.thumbUrl)).stats()).entropy).toBeGreaterThan(2);

  await thumbnails(page).click();
  const player = page.locator('video');
  await player.evaluate(async (video: HTMLVideoElement) => {
    await video.play();
    video.pause();
    video.currentTime = 3;
    await new Promise((sought) => (video.onseeked = sought));
  });
  expect(await player.evaluate((video: HTMLVideoElement) => [video.currentTime, video.videoWidth])).toEqual([3, 160]);
  await screenshot(page, 'moments-video');

  await button(page, 'Delete').click();
  await button(page.getByRole('dialog'), 'Delete').click();
  await sees(page, 'No photos or videos yet.');
  expect(await feedOf(host)).toEqual([]);
});

test('a batch holds 20, and a long feed reads on as it scrolls', async () => {
  const host = await hostWithWedding(site.server);
  const asha = await signedInGuest(host, { name: 'Lakshminarayana Venkatasubramanian Iyer and family' });
  await share(asha, { caption: 'The very first' });
  await Promise.all(Array.from({ length: 60 }, () => share(asha)));
  for (const drawing of [...Object.values(demoPictures), ...Object.values(demoPictures)]) {
    await share(asha, {
      file: await sharp(Buffer.from(drawing)).jpeg().toBuffer(),
      caption: 'Decorations at the haveli',
    });
  }
  const page = await site.guestPhone(asha.guest, { viewport: { width: 320, height: 640 } });
  await openTab(page, 'Moments');
  await thumbnails(page).first().click();
  await button(page, 'Next').click();
  await sees(page, 'Decorations at the haveli');
  await looksRight(page, 'moments-viewer-320');
  await button(page, 'Close').click();
  await looksRight(page, 'moments-grid-320');

  await page.mouse.move(160, 400);
  const oldestShows = () => page.mouse.wheel(0, 1500).then(() => button(page, /The very first/).count());
  await expect.poll(oldestShows, { timeout: 60_000 }).toBe(1);

  await button(page, 'Upload').click();
  await chooseFiles(page, 'Choose from gallery', Array(21).fill(await drawnPhoto('henna')));
  await sees(page, 'Only the first 20 were added.');
  await button(page, 'Share 20').scrollIntoViewIfNeeded();
  await screenshot(page, 'moments-batch-320');
});
