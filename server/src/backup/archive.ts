import { mkdtemp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { Readable } from 'node:stream';
import { Header } from 'tar';

/** A backup is a tar of a data folder. The database comes last, so an archive that was cut short has no whole one. */
export const DATABASE_ENTRY = 'wedding.sqlite';
export const MEDIA_ENTRY = /^media\/[\w-]+\/[\w-]+\/\w[\w.-]*$/;

const BLOCK = 512;
export const archiveEnd = Buffer.alloc(2 * BLOCK);

/** Takes an open file, since tar's own packer would stop at one that is deleted while it waits its turn. */
export async function* archiveEntry(path: string, size: number, content: Readable): AsyncGenerator<Buffer> {
  const heading = Buffer.alloc(BLOCK);
  new Header({ path, size, type: 'File', mode: 0o600, mtime: new Date() }).encode(heading);
  yield heading;
  yield* content;
  yield Buffer.alloc((BLOCK - (size % BLOCK)) % BLOCK);
}

/** The folder is private, and in `parent` so that a finished file can be renamed into place. */
export async function withScratchFolder<Result>(parent: string, work: (folder: string) => Promise<Result>) {
  const folder = await mkdtemp(join(parent, '.unfinished-'));
  return work(folder).finally(() => rm(folder, { recursive: true, force: true }));
}
