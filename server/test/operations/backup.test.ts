import { readdir, readFile, rm, stat, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Media } from '@wedding/contract/schemas/media';
import { describe, expect, test } from 'vitest';
import { backUp } from '../../src/backup/back-up';
import { restore } from '../../src/backup/restore';
import { withDatabase } from '../../src/db/open';
import { readSettings, type Environment } from '../../src/settings';
import { csvOf, importList, manyGuests, storedGuests } from '../guest-import/support';
import { download, feedOf, share, weddingFolder } from '../moments/support';
import { addGuest, hostWithWedding } from '../support';
import { runCommand } from '../support/command';
import { fullWedding } from '../support/full-wedding';
import { allRows } from '../support/rows';
import { folderForTest, serverForTest, storageForTest } from '../support/use-server';

const newFile = async () => join(await folderForTest(), 'backup.tar');
const rowsAt = (env: Environment) => withDatabase(readSettings(env), ({ read }) => allRows(read));
const sqliteOnly = async () => ({ DATA_DIR: await folderForTest(), DATABASE_URL: '' });

test.each([
  ['the same kind of database', storageForTest],
  ['SQLite', sqliteOnly],
])('every row and file comes back on %s, and sessions and file addresses still work', async (_, emptyPlace) => {
  const server = await serverForTest();
  const { owner, guest, photo, wish } = await fullWedding(server);
  await importList(owner, csvOf(manyGuests(1200)));
  const [file, env] = [await newFile(), await emptyPlace()];
  // A server that has only started leaves the target empty enough.
  await (await serverForTest({ env })).stop();

  expect(await backUp(server.context.settings, file)).toEqual({ weddings: 1, files: 3, lostFiles: 0 });
  await restore(readSettings(env), file);

  const rows = await rowsAt(env);
  expect(rows.guests).toHaveLength(1203);
  expect(rows).toEqual(await rowsAt(server.env));
  const restored = await serverForTest({ env });
  expect(await guest.at(restored.url).get('/events')).toEqual(await guest.get('/events'));
  for (const url of [photo.url, photo.thumbUrl, wish.photoUrl ?? '']) {
    expect(await download(url.replace(server.url, restored.url))).toEqual(await download(url));
  }
  expect([await readdir(dirname(file)), (await stat(file)).mode & 0o777]).toEqual([['backup.tar'], 0o600]);
});

test('a backup taken while guests are added and photos come and go restores whole', async () => {
  const server = await serverForTest();
  const host = await hostWithWedding(server);
  const lasting = await Promise.all(Array.from({ length: 30 }, () => share(host)));
  const [file, env] = [await newFile(), await storageForTest()];

  const added: string[] = [];
  let isBusy = true;
  async function keepBusy() {
    for (let previous: Media | undefined; isBusy;) {
      added.push((await addGuest(host)).id);
      const photo = await share(host);
      if (previous) await host.delete(`/media/${previous.id}`);
      previous = photo;
    }
  }
  const load = Promise.all([keepBusy(), keepBusy(), keepBusy()]);
  await expect.poll(() => added.length).toBeGreaterThan(6);
  const addedBefore = [...added];
  const backup = await runCommand(['backup', file], server.env).finally(() => (isBusy = false));
  await load;
  expect(backup).toMatchObject({ exitCode: 0, errors: '' });
  expect(await runCommand(['restore', file], env)).toMatchObject({ exitCode: 0, errors: '' });

  const restored = await serverForTest({ env });
  const guests = await storedGuests(host.at(restored.url));
  expect(guests.map(({ id }) => id)).toEqual(expect.arrayContaining(addedBefore));
  expect((await rowsAt(env)).issuedCodes).toHaveLength(guests.length);
  const feed = await feedOf(host.at(restored.url));
  expect(feed.map(({ id }) => id)).toEqual(expect.arrayContaining(lasting.map(({ id }) => id)));
  const samePicture = [await download(lasting[0]?.url ?? ''), await download(lasting[0]?.thumbUrl ?? '')];
  for (const { url, thumbUrl } of feed) expect([await download(url), await download(thumbUrl)]).toEqual(samePicture);
});

test('files that have gone missing are reported, and an earlier backup is never overwritten', async () => {
  const server = await serverForTest();
  const host = await hostWithWedding(server);
  await share(host);
  await rm(weddingFolder(host), { recursive: true });
  const file = await newFile();
  expect(await runCommand(['backup', file], server.env)).toMatchObject({
    exitCode: 1,
    errors: 'The backup lacks 2 media files that are not in MEDIA_DIR.\n',
  });
  await expect(backUp(server.context.settings, file)).rejects.toThrow('already exists');
});

test('restore refuses a database in use, and a file that is cut short or is no backup', async () => {
  const server = await serverForTest();
  await fullWedding(server);
  const [file, broken, target] = [await newFile(), await newFile(), readSettings(await storageForTest())];
  await backUp(server.context.settings, file);
  await expect(restore(server.context.settings, file)).rejects.toThrow('is in use');

  const bytes = await readFile(file);
  const databaseAt = bytes.indexOf('wedding.sqlite');
  for (const content of [
    '',
    'Name,Phone',
    ...[700, databaseAt, bytes.length - 2000].map((end) => bytes.subarray(0, end)),
  ]) {
    await writeFile(broken, content);
    await expect(restore(target, broken)).rejects.toThrow('is not a backup, or was cut short');
    expect(await readdir(target.mediaDir)).toEqual([]);
  }
  await restore(target, file);
});

describe.runIf(process.env.TEST_DATABASE_URL)('move-to-postgres', () => {
  test('waits for the server to stop, copies every row, and runs only once', async () => {
    const server = await serverForTest({ env: { DATABASE_URL: '' } });
    const { guest, photo } = await fullWedding(server);
    const bytes = await download(photo.url);
    const env = { ...server.env, DATABASE_URL: (await storageForTest()).DATABASE_URL };
    const move = () => runCommand(['move-to-postgres'], env);

    expect((await move()).errors).toContain('Stop the server first');
    await server.stop();
    expect(await move()).toMatchObject({ exitCode: 0, errors: '' });
    expect(await rowsAt(env)).toEqual(await rowsAt(server.env));
    expect((await move()).errors).toContain('is in use');

    const moved = await serverForTest({ env });
    const [seen] = await feedOf(guest.at(moved.url));
    expect(await download(seen?.url ?? '')).toEqual(bytes);
  });
});
