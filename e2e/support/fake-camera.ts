import { mkdtemp, rm } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp from 'sharp';
import { afterAll } from 'vitest';

// The encoder behind the app's own QRs. It has no types.
const qrcode = createRequire(import.meta.url)('qrcode') as { toBuffer(text: string, options: object): Promise<Buffer> };

/** A camera for Chromium that films a still QR. Chromium reads it anew each time that a page opens the camera. */
export async function fakeCameraForFile() {
  const folder = await mkdtemp(join(tmpdir(), 'wedding-camera-'));
  const film = join(folder, 'film.mjpeg');
  afterAll(() => rm(folder, { recursive: true, force: true }));

  async function showQr(text: string): Promise<void> {
    await sharp(await qrcode.toBuffer(text, { width: 480, margin: 10 }))
      .resize(640, 480, { fit: 'contain', background: 'white' })
      .jpeg()
      .toFile(film);
  }
  await showQr('nothing yet');
  return { showQr, chromiumArgs: ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${film}`] };
}
