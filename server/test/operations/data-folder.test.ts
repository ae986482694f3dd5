import { cp } from 'node:fs/promises';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { sqlitePath, withDatabase } from '../../src/db/open';
import access from '../fixtures/data-format-1/access.json';
import { download } from '../moments/support';
import { allRows } from '../support/rows';
import { folderForTest, serverForTest } from '../support/use-server';

const TABLES_WITH_ROWS = 25;

// Never make this fixture anew. If a test here fails, installations can't upgrade: add a migration.
async function copyOfFirstFormat(): Promise<string> {
  const folder = await folderForTest();
  await cp(join(import.meta.dirname, '../fixtures/data-format-1'), folder, { recursive: true });
  return folder;
}

function columnsIn(dataDir: string): unknown[] {
  const file = new Sqlite(sqlitePath(dataDir));
  const columns = file
    .prepare('select t.name as "table", c.name, c.type from sqlite_schema t, pragma_table_info(t.name) c order by 1, 2')
    .all();
  file.close();
  return columns;
}

test('a data folder of the first format is brought up to the tables of a new one, with its rows', async () => {
  const [old, fresh] = [await copyOfFirstFormat(), await folderForTest()];
  const rows = await withDatabase({ dataDir: old }, ({ read }) => allRows(read));
  await withDatabase({ dataDir: fresh }, () => Promise.resolve());
  expect(columnsIn(old)).toEqual(columnsIn(fresh));
  expect(Object.values(rows).filter(({ length }) => length > 0).length).toBeGreaterThanOrEqual(TABLES_WITH_ROWS);
});

test('its sessions, codes, answers and files still work', async () => {
  const env = { DATA_DIR: await copyOfFirstFormat(), DATABASE_URL: '' };
  const { stranger, url } = await serverForTest({ now: access.now, env });
  const as = (person: keyof typeof access.tokens) =>
    stranger.with({ authorization: `Bearer ${access.tokens[person]}` });

  expect(await as('owner').get('/dashboard')).toMatchObject({ events: [{ checkedIn: 1 }, { attending: 2 }] });
  expect(await as('guest').get('/wishes')).toMatchObject({ items: [{ text: 'सदा सुखी रहो 🌸' }] });
  expect((await as('revoked').send('GET', '/events')).body.code).toBe('invite_revoked');
  expect(await stranger.post('/guest/session', { code: access.inviteCode })).toMatchObject({
    guest: { name: 'Asha Sharma' },
  });
  for (const path of access.files) expect((await sharp(await download(url + path)).metadata()).format).toBe('jpeg');
  await as('owner').post('/guests', { name: 'Tara', side: 'groom', partySizeMax: 1 });
});
