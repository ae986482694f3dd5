import { createReadStream, createWriteStream, existsSync } from 'node:fs';
import { rename, stat } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import Sqlite from 'better-sqlite3';
import { diskMediaStore, type MediaStore } from '../adapters/media-store';
import type { Database, Db } from '../db/database';
import { requireSqliteFile, sqlitePath, withDatabase } from '../db/open';
import { StartupError } from '../lib/startup-error';
import type { Settings } from '../settings';
import { archiveEnd, archiveEntry, DATABASE_ENTRY, withScratchFolder } from './archive';
import { copyTables, tablesIn } from './copy-tables';

interface Tally {
  weddings: number;
  files: number;
  /** Files that the database still names but the media folder lacks. */
  lostFiles: number;
}

/** Writes the database as it is at one instant into a SQLite file, holding up no writer. */
async function takeSnapshot(settings: Settings, live: Db, dataDir: string): Promise<void> {
  if (live.engine === 'sqlite') {
    const file = new Sqlite(sqlitePath(settings.dataDir), { readonly: true });
    try {
      file.prepare('vacuum into ?').run(sqlitePath(dataDir));
    } finally {
      file.close();
    }
    return;
  }
  await withDatabase({ dataDir }, async (copy) => {
    const tables = await tablesIn(copy.read);
    const instant = live.transaction().setIsolationLevel('repeatable read');
    await instant.execute((source) => copyTables(tables, source, copy));
  });
}

async function rowsWithFiles(db: Db) {
  const media = await db.selectFrom('media').select(['id', 'weddingId', 'storageKey', 'thumbKey']).execute();
  const wishes = await db.selectFrom('wishes').select(['id', 'weddingId', 'photoKey']).execute();
  return [
    ...media.map((row) => ({ ...row, table: 'media' as const, keys: [row.storageKey, row.thumbKey] })),
    ...wishes.map((row) => ({ ...row, table: 'wishes' as const, keys: row.photoKey ? [row.photoKey] : [] })),
  ];
}

/** A file never changes, but may be deleted after the snapshot. Its row then leaves the snapshot too. */
async function* mediaEntries(live: Db, snapshot: Database, store: MediaStore, tally: Tally) {
  for (const { table, id, weddingId, keys } of await rowsWithFiles(snapshot.read)) {
    for (const key of keys) {
      const file = await store.open(weddingId, key);
      if (file) {
        yield* archiveEntry(`media/${weddingId}/${key}`, file.bytes, file.read({ start: 0, end: Infinity }));
        tally.files += 1;
      } else if (await live.selectFrom(table).select('id').where('id', '=', id).executeTakeFirst()) {
        tally.lostFiles += 1;
      } else {
        await snapshot.write((tx) => tx.deleteFrom(table).where('id', '=', id).execute());
      }
    }
  }
}

/** `file` appears only once it is whole and on disk. */
export async function backUp(settings: Settings, file: string): Promise<Tally> {
  if (!settings.databaseUrl) requireSqliteFile(settings.dataDir);
  if (existsSync(file)) throw new StartupError(`${file} already exists. Name a new file.`);
  const tally: Tally = { weddings: 0, files: 0, lostFiles: 0 };

  await withScratchFolder(dirname(file), async (dataDir) => {
    const unfinished = join(dataDir, 'backup.tar');
    const append = (bytes: AsyncIterable<Buffer> | Buffer[]) =>
      pipeline(bytes, createWriteStream(unfinished, { flags: 'a', mode: 0o600, flush: true }));

    await withDatabase(settings, async ({ read: live }) => {
      await takeSnapshot(settings, live, dataDir);
      await withDatabase({ dataDir }, async (snapshot) => {
        tally.weddings = (await snapshot.read.selectFrom('weddings').select('id').execute()).length;
        await append(mediaEntries(live, snapshot, diskMediaStore(settings.mediaDir), tally));
      });
    });
    const database = sqlitePath(dataDir);
    await append(archiveEntry(DATABASE_ENTRY, (await stat(database)).size, createReadStream(database)));
    await append([archiveEnd]);
    await rename(unfinished, file);
  });
  return tally;
}
