import { execFile, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { randomToken } from '../../src/lib/random';

const run = promisify(execFile);
const programPath = (name: string) => join(String(spawnSync('pg_config', ['--bindir']).stdout).trim(), name);

export const canStartCluster = (): boolean => existsSync(programPath('initdb'));

async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** A PostgreSQL server of the caller's own, on 127.0.0.1 with its data in a temporary folder. */
export async function startCluster() {
  const folder = await mkdtemp(join(tmpdir(), 'wedding-postgres-'));
  const [password, port] = [randomToken(18), await freePort()];
  await writeFile(join(folder, 'password'), password);

  // PostgreSQL refuses to run as root.
  const isRoot = process.getuid?.() === 0;
  if (isRoot) await run('chown', ['-R', 'postgres', folder]);
  const idOf = async (flag: string) => (isRoot ? Number((await run('id', [flag, 'postgres'])).stdout) : undefined);
  const asOwner = { cwd: folder, uid: await idOf('-u'), gid: await idOf('-g') };
  const postgres = (name: string, ...args: string[]) => run(programPath(name), ['-D', 'data', ...args], asOwner);

  const options = `-h 127.0.0.1 -p ${port} -k '' -c fsync=off -c max_connections=300`;
  const start = () => postgres('pg_ctl', '-l', 'log', '-o', options, 'start');
  const stop = (mode: 'fast' | 'immediate') => postgres('pg_ctl', '-m', mode, 'stop');
  await postgres('initdb', '-U', 'postgres', '--pwfile=password', '-A', 'password', '-E', 'UTF8', '--no-locale', '-N');
  await start();

  return {
    url: `postgres://postgres:${password}@127.0.0.1:${port}/postgres`,
    start,
    stop,
    async remove() {
      if (existsSync(join(folder, 'data', 'postmaster.pid'))) await stop('immediate');
      await rm(folder, { recursive: true });
    },
  };
}
