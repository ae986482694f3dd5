// Runs the server tests on a PostgreSQL cluster made for this run. Arguments go to Vitest.
import { spawnSync } from 'node:child_process';
import { canStartCluster, startCluster } from '../server/test/support/cluster';

if (!canStartCluster()) {
  console.error('PostgreSQL is not installed (on Debian: apt install postgresql), or pg_config is not on PATH.');
  process.exit(1);
}

const cluster = await startCluster();
// Ctrl-C reaches Vitest too. Outliving it lets the cluster be removed.
process.on('SIGINT', () => {});
const { status } = spawnSync('npm', ['run', 'test:server', '--', ...process.argv.slice(2)], {
  stdio: 'inherit',
  env: { ...process.env, TEST_DATABASE_URL: cluster.url },
});
await cluster.remove();
process.exitCode = status ?? 1;
