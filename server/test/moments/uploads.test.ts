import { request } from 'node:http';
import { limits } from '@wedding/contract/limits';
import { ALL_FORMATS, BufferSource, Input } from 'mediabunny';
import sharp from 'sharp';
import { expect, test, vi } from 'vitest';
import { withUpload } from '../../src/features/media/uploads';
import { HOUR } from '../../src/lib/clock';
import { hostWithWedding, signedInGuest } from '../support';
import { filesOf, startUpload } from '../support/half-sent';
import { serverForFile } from '../support/use-server';
import {
  download,
  filmedAt,
  fixture,
  foldersOf,
  formOf,
  idsSeenBy,
  mediaForm,
  picture,
  share,
  smallPhoto,
} from './support';

const server = await serverForFile();

test('an item names its stored files', async () => {
  const host = await hostWithWedding(server);
  const { storageKey, thumbKey } = await share(host);
  expect([storageKey, thumbKey]).toEqual(filesOf(host).map((name) => `${foldersOf(host)[0]}/${name}`));
});

test('a photo is stored upright, within 2048 px, as a JPEG with no metadata', async () => {
  const host = await hostWithWedding(server);
  const file = await picture(3000, 2000)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD0: { Artist: 'Asha' }, IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '26/1 54/1 0/1' } })
    .jpeg()
    .toBuffer();
  expect((await sharp(file).metadata()).exif).toBeDefined();
  const item = await share(host, { file });

  const [photo, thumbnail] = [await download(item.url), await download(item.thumbUrl)];
  expect(await sharp(photo).metadata()).toMatchObject({ format: 'jpeg', width: 1365, height: 2048 });
  for (const stored of [photo, thumbnail]) {
    const { exif, xmp, iptc, orientation } = await sharp(stored).metadata();
    expect([exif, xmp, iptc, orientation].filter(Boolean)).toEqual([]);
  }
  expect(filesOf(host)).toEqual(['photo.jpg', 'thumbnail.jpg']);
});

test.each([
  ['located.mp4', 'video/mp4', { seconds: 3, tracks: 2, sideways: false }],
  ['located-portrait.mov', 'video/mp4', { seconds: 3, tracks: 2, sideways: true }],
  ['located.webm', 'video/webm', { seconds: 4, tracks: 1, sideways: false }],
])('%s loses its location and keeps the rest', async (name, type, expected) => {
  const host = await hostWithWedding(server);
  expect(fixture(name).includes(filmedAt)).toBe(true);
  const poster = await picture(320, 240, '#0000FF').jpeg().toBuffer();
  const item = await share(host, { kind: 'video', file: fixture(name), poster });

  const stored = await download(item.url);
  expect(stored.includes(filmedAt)).toBe(false);
  expect((await fetch(item.url, { method: 'HEAD' })).headers.get('content-type')).toBe(type);
  const video = new Input({ source: new BufferSource(stored), formats: ALL_FORMATS });
  expect({
    seconds: Math.round(await video.computeDuration()),
    tracks: (await video.getTracks()).length,
    sideways: (await (await video.getPrimaryVideoTrack())?.getRotation()) !== 0,
  }).toEqual(expected);
  expect((await sharp(await download(item.thumbUrl)).stats()).dominant.b).toBeGreaterThan(240);
  expect(filesOf(host)).toHaveLength(2);
});

test('a video of 60 seconds with no poster is taken, and served in ranges', async () => {
  const { url } = await share(await hostWithWedding(server), { kind: 'video', file: fixture('60-seconds.webm') });
  const whole = await download(url);
  const part = async (range: string) => {
    const reply = await fetch(url, { headers: { range } });
    return [reply.status, reply.headers.get('content-range'), Buffer.from(await reply.arrayBuffer())];
  };
  const { length } = whole;
  expect(await part('bytes=10-19')).toEqual([206, `bytes 10-19/${length}`, whole.subarray(10, 20)]);
  expect(await part('bytes=100-')).toEqual([206, `bytes 100-${length - 1}/${length}`, whole.subarray(100)]);
  expect(await part('bytes=-5')).toEqual([206, `bytes ${length - 5}-${length - 1}/${length}`, whole.subarray(-5)]);
  expect(await part(`bytes=${length}-`)).toEqual([416, `bytes */${length}`, Buffer.alloc(0)]);
});

const padded = (start: Buffer, bytes: number) => Buffer.concat([start], bytes);
const video = (file: Buffer) => mediaForm({ kind: 'video', file });
const svg = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>');
const vast = await picture(10_001, 10_000).toColourspace('b-w').png({ compressionLevel: 1 }).toBuffer();

test.each<[string, string, () => unknown]>([
  ['text named as a photo', 'photo_unreadable', () => mediaForm({ file: Buffer.from('not a photo') })],
  ['an empty file', 'photo_unreadable', () => mediaForm({ file: Buffer.alloc(0) })],
  ['an SVG', 'photo_unreadable', () => mediaForm({ file: svg })],
  ['a photo cut short', 'photo_unreadable', () => mediaForm({ file: smallPhoto.subarray(0, -20) })],
  ['a video called a photo', 'photo_unreadable', () => mediaForm({ file: fixture('located.mp4') })],
  ['over 100 megapixels', 'too_many_pixels', () => mediaForm({ file: vast })],
  ['a photo over 25 MB', 'photo_too_large', () => mediaForm({ file: padded(smallPhoto, limits.photoBytes + 1) })],
  ['a photo called a video', 'video_unreadable', () => video(smallPhoto)],
  ['sound alone', 'video_unreadable', () => video(fixture('sound-only.mp4'))],
  ['a video cut short', 'video_unreadable', () => video(fixture('located.mp4').subarray(0, 3000))],
  ['a video of 61 seconds', 'video_too_long', () => video(fixture('61-seconds.webm'))],
  ['a video over 100 MB', 'video_too_large', () => video(padded(fixture('located.mp4'), limits.videoBytes + 1))],
  ['a caption of 201 characters', 'invalid_input', () => mediaForm({ caption: 'x'.repeat(201) })],
  ['no file', 'invalid_input', () => formOf({ kind: 'photo' })],
  ['a file under another name', 'invalid_input', () => formOf({ kind: 'photo', constructor: smallPhoto })],
  ['JSON', 'invalid_input', () => ({ kind: 'photo' })],
])('%s is refused with %s, and leaves nothing', async (_what, code, body) => {
  const host = await hostWithWedding(server);
  expect((await host.send('POST', '/media', body())).body.code).toBe(code);
  expect(await idsSeenBy(host)).toEqual([]);
  expect(foldersOf(host)).toEqual([]);
});

test('retries with one Idempotency-Key make one item and one set of files', async () => {
  const host = await hostWithWedding(server);
  const retrying = (await signedInGuest(host)).with({ 'idempotency-key': 'first-photo' });
  const replies = [...(await Promise.all([share(retrying), share(retrying)])), await share(retrying)];
  expect(await idsSeenBy(host)).toEqual([...new Set(replies.map(({ id }) => id))]);
  expect(foldersOf(host)).toHaveLength(1);
});

test("parallel uploads can't pass a guest's allowance, and deleting makes room", async () => {
  const host = await hostWithWedding(server);
  const asha = await signedInGuest(host);
  const { id } = await share(asha);
  // Leaves room for exactly one more of the same size.
  await server.context.db.write((tx) =>
    tx
      .updateTable('uploads')
      .set((row) => ({
        bytes: row(row.cast<number>(row.val(limits.mediaBytesPerGuest), 'bigint'), '-', row.ref('bytes')),
      }))
      .where('mediaId', '=', id)
      .execute(),
  );
  const replies = await Promise.all(Array.from({ length: 5 }, () => asha.send('POST', '/media', mediaForm())));
  expect(replies.filter(({ body }) => body.code === 'media_allowance_used')).toHaveLength(4);
  expect(foldersOf(host)).toHaveLength(2);
  await asha.delete(`/media/${id}`);
  expect((await asha.send('POST', '/media', mediaForm())).status).toBe(200);
});

test('a body declared larger than any upload is refused before it is sent', async () => {
  const host = await hostWithWedding(server);
  const headers = { ...host.headers, 'content-type': 'multipart/form-data; boundary=x', 'content-length': 2 ** 30 };
  const upload = request(`${server.url}/media`, { method: 'POST', headers }).on('error', () => {});
  const status = await new Promise((resolve) =>
    upload.on('response', (reply) => resolve(reply.statusCode)).flushHeaders(),
  );
  upload.destroy();
  expect(status).toBe(413);
});

test('an upload that is broken off leaves no file', async () => {
  const host = await hostWithWedding(server);
  (await startUpload(server.url, host)).breakOff();
  await expect.poll(() => foldersOf(host), { timeout: 30_000 }).toEqual([]);
});

test('an invite revoked during an upload stores nothing', async () => {
  const host = await hostWithWedding(server);
  const asha = await signedInGuest(host);
  const upload = await startUpload(server.url, host, asha);
  await host.post(`/guests/${asha.guest.id}/revoke`);
  expect(await upload.finish()).toBe(403);
  expect(foldersOf(host)).toEqual([]);
});

test('a full disk answers storage_full and leaves nothing', async () => {
  const host = await hostWithWedding(server);
  const full = Object.assign(new Error('No space left'), { code: 'ENOSPC', syscall: 'fsync' });
  vi.spyOn(server.context.mediaStore, 'finish').mockRejectedValueOnce(full);
  expect(await host.send('POST', '/media', mediaForm())).toMatchObject({ status: 507, body: { code: 'storage_full' } });
  expect(foldersOf(host)).toEqual([]);
});

test('what a dead process left half-made is swept after an hour, and nothing else', async () => {
  const host = await hostWithWedding(server);
  const kept = await share(host);
  // An upload that never ends, as if its process had been killed.
  await new Promise(
    (begun) => void withUpload(server.context, host.wedding.id, (upload) => new Promise(() => begun(upload))),
  );
  await server.restart();
  await server.context.jobs.runDue();
  expect(foldersOf(host)).toHaveLength(2);

  server.clock.advance(HOUR);
  await server.context.jobs.runDue();
  expect(foldersOf(host)).toHaveLength(1);
  expect((await download(kept.url)).length).toBeGreaterThan(200);
});
