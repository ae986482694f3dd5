import { resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import { program } from 'commander';
import { version } from '../../package.json';
import { backUp } from './backup/back-up';
import { moveToPostgres } from './backup/move';
import { restore } from './backup/restore';
import { startDemo } from './demo/start-demo';
import { StartupError } from './lib/startup-error';
import { readSettings } from './settings';
import { startServer, type RunningServer } from './start-server';

// This file runs as dist/server/cli.js, or from source as server/src/cli.ts.
const webDir = fileURLToPath(new URL('../../dist/web', import.meta.url));

function runUntilStopped(server: RunningServer): void {
  for (const signal of ['SIGTERM', 'SIGINT']) process.once(signal, () => void server.close());
  console.log(`Wedding Companion is running at ${server.url}`);
}

program
  .name('wedding-companion')
  .description('Serves the API and the web app. Settings come from the environment.')
  .version(version)
  .addHelpText(
    'after',
    `
Main settings (docs/settings.md has them all):
  HOST, PORT       where to listen (127.0.0.1, 4000)
  PUBLIC_URL       the base of invite links
  DATA_DIR         the SQLite file and the media (./data)
  DATABASE_URL     PostgreSQL in place of SQLite
  SMS_GATEWAY_URL  where sign-in codes are sent (else the log)`,
  );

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

/** These commands fail for reasons that the operator can mend, such as a full disk, so they need no stack. */
const failedTo = (task: string) => (error: Error) => {
  throw error instanceof StartupError ? error : new StartupError(`Cannot ${task}: ${error.message}`);
};

program
  .command('backup <file>')
  .description('save the database and the media in a new tar file, also while the server runs')
  .action(async (file: string) => {
    const { weddings, files, lostFiles } = await backUp(readSettings(process.env), file).catch(failedTo('back up'));
    console.log(`Saved ${file} (weddings: ${weddings}, media files: ${files}).`);
    if (lostFiles > 0) throw new StartupError(`The backup lacks ${lostFiles} media files that are not in MEDIA_DIR.`);
  });

program
  .command('restore <file>')
  .description('load a backup into an empty installation, on either database')
  .action(async (file: string) => {
    await restore(readSettings(process.env), file).catch(failedTo('restore'));
    console.log(`Restored ${file}.`);
  });

program
  .command('move-to-postgres')
  .description("copy DATA_DIR's SQLite database into the empty database at DATABASE_URL")
  .action(async () => {
    const oldFile = await moveToPostgres(readSettings(process.env)).catch(failedTo('move the database'));
    console.log(`Moved. Keep DATABASE_URL set from now on, and delete ${oldFile} once all is well.`);
  });

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof StartupError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
