import { resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import { program } from 'commander';
import { version } from '../../package.json';
import { startDemo } from './demo/start-demo';
import { StartupError } from './lib/startup-error';
import { startServer, type RunningServer } from './start-server';

// This file runs as dist/server/cli.js, or from source as server/src/cli.ts.
const webDir = fileURLToPath(new URL('../../dist/web', import.meta.url));

function runUntilStopped(server: RunningServer): void {
  let closing: Promise<void> | undefined;
  for (const signal of ['SIGTERM', 'SIGINT']) process.once(signal, () => void (closing ??= server.close()));
  console.log(`Wedding Companion is running at ${server.url}`);
}

program
  .name('wedding-companion')
  .description('Serves the API and the web app. Settings come from the environment: see docs/settings.md.')
  .version(version);

program
  .command('serve', { isDefault: true })
  .description('start the server')
  .action(async () => {
    const server = await startServer({ env: process.env, webDir });
    runUntilStopped(server);
    if (!server.context.settings.smsGateway) console.log('No SMS gateway is set, so sign-in codes appear here.');
  });

program
  .command('demo')
  .description('start the server with a sample wedding, in ./demo-data')
  .action(async () => {
    const demo = await startDemo(resolve('demo-data'), { env: process.env, webDir });
    runUntilStopped(demo);
    console.log(demo.guide);
  });

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof StartupError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
