import { existsSync, readFileSync } from 'node:fs';
import { request } from 'node:http';
import { Readable } from 'node:stream';
import { json } from 'node:stream/consumers';
import { limits } from '@wedding/contract/limits';
import { expect, test } from 'vitest';
import { listForm, workbookOf } from '../guest-import/support';
import { foldersOf, mediaForm, picture, share } from '../moments/support';
import { hostWithWedding, type Client } from '../support';
import { handOver } from '../support/command';
import { serverForTest } from '../support/use-server';

const MB = 1024 * 1024;
const GIVE_UP_AT = 1024 * MB;

/** Sends a body that declares no length and has no end in sight. Gives the reply, and how much had gone by then. */
function flood(url: string, { headers }: Client, contentType: string, opening: string) {
  let sent = 0;
  function* body() {
    yield Buffer.from(opening);
    for (const filler = Buffer.alloc(MB / 16, 'a'); sent < GIVE_UP_AT; sent += filler.length) yield filler;
  }
  return new Promise<{ code: unknown; sent: number }>((resolve) => {
    const upload = request(url, { method: 'POST', headers: { ...headers, 'content-type': contentType } });
    // The server may hang up on the sender before its reply has been read.
    upload.on('error', () => resolve({ code: 'hung up', sent }));
    upload.on('response', (reply) => {
      source.unpipe();
      void json(reply)
        .then(
          (error) => resolve({ code: (error as { code: string }).code, sent }),
          () => {},
        )
        .finally(() => upload.destroy());
    });
    const source = Readable.from(body(), { objectMode: false });
    source.pipe(upload);
  });
}

const multipart = 'multipart/form-data; boundary=x';
const part = (name: string, more = '') => `--x\r\nContent-Disposition: form-data; name="${name}"${more}\r\n\r\n`;
const file = part('file', '; filename="big"');

// Linux reports a process's peak memory here.
test.runIf(existsSync('/proc/self/status'))(
  'input far past each size limit is refused early, in bounded memory',
  async () => {
    const server = await serverForTest();
    const host = await hostWithWedding(server);
    const running = await handOver(server);
    const peak = () => 1024 * Number(/VmHWM:\s+(\d+)/.exec(readFileSync(`/proc/${running.pid}/status`, 'utf8'))?.[1]);
    await share(running.as(host));
    const peakBefore = peak();

    for (const [path, contentType, opening, limit, code] of [
      ['/guests', 'application/json', '{"name":"', limits.jsonBytes, 'too_large'],
      ['/guests/import', multipart, file, limits.importBytes, 'import_too_large'],
      ['/media', multipart, `${part('kind')}photo\r\n${file}`, limits.photoBytes, 'photo_too_large'],
      ['/media', multipart, `${part('kind')}video\r\n${file}`, limits.videoBytes, 'video_too_large'],
    ] as const) {
      const refusal = await flood(running.url + path, host, contentType, opening);
      expect([code, 'hung up'], code).toContain(refusal.code);
      expect(refusal.sent, code).toBeLessThan(limit + 200 * MB);
    }

    const bomb = Buffer.from(workbookOf({ Guests: ' '.repeat(3 * limits.importUnpackedBytes) }));
    const declaredSizeAt = 22;
    bomb.writeUInt32LE(1000, declaredSizeAt);
    expect((await running.as(host).send('POST', '/guests/import', listForm(bomb))).body.code).toBe(
      'import_unpacks_too_large',
    );
    const vast = await picture(12_000, 12_000).png().toBuffer();
    expect((await running.as(host).send('POST', '/media', mediaForm({ file: vast }))).body.code).toBe(
      'too_many_pixels',
    );

    // Room for garbage that waits to be collected, but not for a whole flood or the decoded picture.
    expect(peak() - peakBefore).toBeLessThan(400 * MB);
    await expect.poll(() => foldersOf(host)).toHaveLength(1);
  },
);
