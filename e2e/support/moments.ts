import type { Page } from 'playwright-core';
import sharp from 'sharp';
import { expect } from 'vitest';
import { demoPictures } from '../../server/src/demo/pictures';
import { chooseFiles, type Files } from './files';
import { button } from './phone';

export const drawnPhoto = async (name: keyof typeof demoPictures) => ({
  name: `${name}.png`,
  mimeType: 'image/png',
  buffer: await sharp(Buffer.from(demoPictures[name])).png().toBuffer(),
});

/** From a wall, through the upload sheet. */
export async function upload(page: Page, files: Files): Promise<void> {
  await button(page, 'Upload').click();
  await chooseFiles(page, 'Choose from gallery', files);
  await button(page, /^Share \d+$/).click();
}

export const thumbnails = (page: Page) => button(page, /^(Photo|Video) from /);

/** Waits until the wall has this many items, each with its picture drawn. */
export const expectThumbnails = (page: Page, count: number): Promise<void> =>
  expect
    .poll(
      () =>
        thumbnails(page).evaluateAll((tiles) =>
          tiles.map((tile) => [...tile.querySelectorAll('img')].some((image) => image.naturalWidth > 0)),
        ),
      { timeout: 30_000 },
    )
    .toEqual(Array(count).fill(true));
