import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { runCommand } from '../support/command';
import { folderForTest, serverForTest } from '../support/use-server';

const stoppedWith = (words: string) => ({
  exitCode: 1,
  out: '',
  errors: expect.stringMatching(new RegExp(`^.*${words}.*\\n$`)) as unknown,
});

test('--help names every command', async () => {
  const { exitCode, out } = await runCommand(['--help']);
  expect(exitCode).toBe(0);
  for (const name of ['serve', 'demo', 'backup', 'restore', 'move-to-postgres']) expect(out).toContain(`  ${name} `);
});

test('a bad setting, a taken port and a newer database each stop it with one line', async () => {
  const { url, env, context } = await serverForTest();
  const file = join(await folderForTest(), 'file');
  await writeFile(file, '');

  expect(await runCommand([], { ...env, PORT: 'http' })).toEqual(stoppedWith('PORT must be a whole number'));
  expect(await runCommand([], { ...env, MEDIA_DIR: file })).toEqual(stoppedWith('Cannot write to MEDIA_DIR'));
  expect(await runCommand([], { ...env, PORT: new URL(url).port })).toEqual(stoppedWith('is already in use'));
  await context.db.write((tx) => tx.insertInto('migrations').values({ name: '999-future' }).execute());
  expect(await runCommand([], env)).toEqual(stoppedWith('written by a newer release'));
});

test('backup and restore stop with one line too', async () => {
  const DATA_DIR = await folderForTest();
  const file = join(DATA_DIR, 'backup.tar');
  expect(await runCommand(['backup', file], { DATA_DIR })).toEqual(stoppedWith('There is no database at'));
  expect(await runCommand(['restore', file], { DATA_DIR })).toEqual(stoppedWith('Cannot restore: ENOENT'));
});
