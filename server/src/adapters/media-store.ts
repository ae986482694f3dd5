import { rm } from 'node:fs/promises';
import { join } from 'node:path';

export interface MediaStore {
  removeWedding(weddingId: string): Promise<void>;
}

/** Each wedding's files are in a folder named by its id. */
export const diskMediaStore = (mediaDir: string): MediaStore => ({
  removeWedding: (weddingId) => rm(join(mediaDir, weddingId), { recursive: true, force: true }),
});
