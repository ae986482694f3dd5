import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';

async function onPostgres(connectionString: string, statement: string): Promise<void> {
  const client = new pg.Client({ connectionString });
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** Settings for an empty data folder and, when TEST_DATABASE_URL is set, an empty PostgreSQL database. */
export async function freshStorage(): Promise<{ env: Record<string, string>; remove(): Promise<void> }> {
  const DATA_DIR = await mkdtemp(join(tmpdir(), 'wedding-test-'));
  const removeFolder = () => rm(DATA_DIR, { recursive: true, force: true });
  const adminUrl = process.env.TEST_DATABASE_URL;
  if (!adminUrl) return { env: { DATA_DIR }, remove: removeFolder };

  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await onPostgres(adminUrl, `create database ${name}`);
  const url = new URL(adminUrl);
  url.pathname = name;
  return {
    env: { DATA_DIR, DATABASE_URL: url.href },
    async remove() {
      await onPostgres(adminUrl, `drop database ${name} with (force)`);
      await removeFolder();
    },
  };
}
