import { mkdir, rename } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
import { extract } from 'tar';
import { diskMediaStore } from '../adapters/media-store';
import { withDatabase } from '../db/open';
import { groupBy } from '../lib/lists';
import { StartupError } from '../lib/startup-error';
import type { Settings } from '../settings';
import { DATABASE_ENTRY, MEDIA_ENTRY, withScratchFolder } from './archive';
import { copyTables, requireEmpty, tablesIn } from './copy-tables';

/** Takes only the plain files that a backup holds, and gives the media's paths. */
function unpack(file: string, cwd: string): string[] {
  const paths: string[] = [];
  const cutShort = new StartupError(`${file} is not a backup, or was cut short.`);
  try {
    extract({
      file,
      cwd,
      sync: true,
      strict: true,
      preserveOwner: false,
      filter: (path, entry) =>
        'type' in entry && entry.type === 'File' && (path === DATABASE_ENTRY || MEDIA_ENTRY.test(path)),
      onReadEntry: ({ path }) => void paths.push(path),
    });
  } catch (error) {
    throw (error as { code?: string }).code?.startsWith('TAR_') ? cutShort : error;
  }
  if (!paths.includes(DATABASE_ENTRY)) throw cutShort;
  return paths.filter((path) => path !== DATABASE_ENTRY);
}

async function moveMediaIn(paths: string[], from: string, mediaDir: string): Promise<void> {
  const store = diskMediaStore(mediaDir);
  for (const [upload, files] of groupBy(paths, dirname)) {
    const [, weddingId = '', uploadId = ''] = upload.split('/');
    const folder = await store.begin(weddingId, uploadId);
    const names = files.map((path) => basename(path));
    for (const name of names) await rename(join(from, upload, name), join(folder, name));
    await store.finish(weddingId, uploadId, names);
  }
}

/** The rows go in last and in one write, so a restore that fails can simply be run again. */
export const restore = (settings: Settings, file: string): Promise<void> =>
  withDatabase(settings, async (target) => {
    await requireEmpty(target.read);
    await mkdir(settings.mediaDir, { recursive: true, mode: 0o700 });
    await withScratchFolder(settings.mediaDir, async (dataDir) => {
      const media = unpack(file, dataDir);
      // Opening it upgrades an older release's backup, and refuses a newer one's.
      await withDatabase({ dataDir }, async ({ read: saved }) => {
        await moveMediaIn(media, dataDir, settings.mediaDir);
        await copyTables(await tablesIn(saved), saved, target);
      });
    });
  });
