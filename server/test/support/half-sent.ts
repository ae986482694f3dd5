import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import { request, type IncomingMessage } from 'node:http';
import { join } from 'node:path';
import { expect } from 'vitest';
import { foldersOf, formOf, smallPhoto, weddingFolder } from '../moments/support';
import type { Client } from './client';
import type { TestHost } from './people';

export const filesOf = (host: TestHost): string[] =>
  foldersOf(host).flatMap((folder) => readdirSync(join(weddingFolder(host), folder)));

/** Sends most of a photo and waits until the server is writing it. `finish` gives the status. */
export async function startUpload(url: string, host: TestHost, person: Client = host) {
  const encoded = new Response(formOf({ kind: 'photo', file: Buffer.concat([smallPhoto, Buffer.alloc(200_000)]) }));
  const body = Buffer.from(await encoded.arrayBuffer());
  const headers = { ...person.headers, 'content-type': encoded.headers.get('content-type') ?? '' };
  const upload = request(`${url}/media`, { method: 'POST', headers }).on('error', () => {});
  upload.write(body.subarray(0, -1000));
  await expect.poll(() => filesOf(host)).toContain('incoming-file');
  return {
    async finish() {
      const [reply] = (await once(upload.end(body.subarray(-1000)), 'response')) as [IncomingMessage];
      return reply.resume().statusCode;
    },
    breakOff: () => upload.destroy(),
  };
}
