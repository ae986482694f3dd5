import { createReadStream } from 'node:fs';
import { stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { limits } from '@wedding/contract/limits';
import type { Sharp } from 'sharp';
import { Refusal } from '../../lib/refusal';
import { tooLarge } from './receive';

export const PHOTO = 'photo.jpg';
export const THUMBNAIL = 'thumbnail.jpg';
const THUMBNAIL_EDGE = 400;

/** sharp reads more, such as SVG, which no camera makes and which can be slow on purpose. */
const pictureSignature = /^(\xff\xd8\xff|\x89PNG|GIF8|RIFF.{4}WEBP)/s;

/** Loaded on first use, which keeps the server's start quick. */
async function loadSharp() {
  const { default: sharp } = await import('sharp');
  // Its cache would hold deleted files open.
  sharp.cache(false);
  return sharp;
}

function unreadable(): never {
  throw new Refusal('photo_unreadable');
}

async function openPhoto(path: string): Promise<Sharp> {
  if ((await stat(path)).size > limits.photoBytes) throw tooLarge('photo');
  const head = await buffer(createReadStream(path, { end: 11 }));
  if (!pictureSignature.test(head.toString('latin1'))) unreadable();
  // Phones write JPEGs with harmless flaws, which the default would refuse.
  const photo = (await loadSharp())(path, { limitInputPixels: false, failOn: 'error' });
  const { width, height } = await photo.metadata().catch(unreadable);
  if (width * height > limits.photoPixels) throw new Refusal('too_many_pixels', { limit: limits.photoPixels / 1e6 });
  return photo.autoOrient().flatten({ background: 'white' });
}

/** Encoded anew, so that no metadata comes along. */
const writeJpeg = async (picture: Sharp, path: string) =>
  writeFile(path, await picture.jpeg({ quality: 82 }).toBuffer().catch(unreadable));

export async function writePhoto(source: string, folder: string): Promise<void> {
  const edge = limits.photoEdge;
  const photo = (await openPhoto(source)).resize(edge, edge, { fit: 'inside', withoutEnlargement: true });
  await writeJpeg(photo, join(folder, PHOTO));
}

/** Without a source, as for a video sent with no poster, it is a plain square. */
export async function writeThumbnail(source: string | undefined, folder: string): Promise<void> {
  const size = { width: THUMBNAIL_EDGE, height: THUMBNAIL_EDGE };
  const picture = source
    ? (await openPhoto(source)).resize(size)
    : (await loadSharp())({ create: { ...size, channels: 3, background: '#7A5640' } });
  await writeJpeg(picture, join(folder, THUMBNAIL));
}
