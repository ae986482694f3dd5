import { mkdir, open, readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { Readable } from 'node:stream';

export interface StoredFile {
  bytes: number;
  /** `end` is inclusive. Call this or `close`. */
  read(range: { start: number; end: number }): Readable;
  close(): Promise<void>;
}

/** A file's key is `<uploadId>/<name>`. */
export interface MediaStore {
  /** Gives a local folder in which to write the upload's files. */
  begin(weddingId: string, uploadId: string): Promise<string>;
  /** Makes the named files durable, drops the rest of the folder, and gives the bytes kept. */
  finish(weddingId: string, uploadId: string, names: string[]): Promise<number>;
  open(weddingId: string, key: string): Promise<StoredFile | undefined>;
  remove(weddingId: string, uploadId: string): Promise<void>;
  removeWedding(weddingId: string): Promise<void>;
}

async function flush(path: string): Promise<number> {
  const file = await open(path);
  try {
    await file.sync();
    return (await file.stat()).size;
  } finally {
    await file.close();
  }
}

function unlessMissing(error: NodeJS.ErrnoException): undefined {
  if (error.code !== 'ENOENT') throw error;
}

/** Each wedding has a folder named by its id, and in it each upload has one. */
export function diskMediaStore(mediaDir: string): MediaStore {
  const removeFolder = (...names: string[]) => rm(join(mediaDir, ...names), { recursive: true, force: true });
  return {
    async begin(weddingId, uploadId) {
      const folder = join(mediaDir, weddingId, uploadId);
      await mkdir(folder, { recursive: true, mode: 0o700 });
      return folder;
    },
    async finish(weddingId, uploadId, names) {
      const folder = join(mediaDir, weddingId, uploadId);
      for (const name of await readdir(folder)) if (!names.includes(name)) await rm(join(folder, name));
      const sizes = await Promise.all(names.map((name) => flush(join(folder, name))));
      return sizes.reduce((sum, size) => sum + size, 0);
    },
    async open(weddingId, key) {
      const file = await open(join(mediaDir, weddingId, key)).catch(unlessMissing);
      return (
        file && {
          bytes: (await file.stat()).size,
          read: (range) => file.createReadStream(range),
          close: () => file.close(),
        }
      );
    },
    remove: removeFolder,
    removeWedding: removeFolder,
  };
}
