// Runs every suite that this machine can, and ends by naming those that it couldn't.
import { spawnSync } from 'node:child_process';
import { launchChromium } from '../e2e/support/browser';

async function hasChromium(): Promise<boolean> {
  try {
    await (await launchChromium()).close();
    return true;
  } catch (error) {
    // Playwright's words for a browser that isn't installed. Any other failure is the browser tests' to report.
    return !/is not found/.test((error as Error).message);
  }
}

const withBrowser = await hasChromium();
const suites = ['test:server', 'test:app', ...(withBrowser ? ['test:e2e'] : [])];
const failed = suites.filter((suite) => spawnSync(`npm run ${suite}`, { shell: true, stdio: 'inherit' }).status !== 0);

if (!process.env.TEST_DATABASE_URL) {
  console.log(
    'Skipped: the server tests on PostgreSQL, with those of several processes, a database restart and the move.',
    '\n  With PostgreSQL installed, `npm run test:postgres` runs them.',
  );
}
if (!withBrowser) {
  console.log(
    'Skipped: the browser tests, since no Chromium was found.',
    '\n  Install Chromium or Google Chrome (on Debian: apt install chromium), or set CHROMIUM_PATH.',
  );
}
if (failed.length > 0) {
  console.error(`Failed: ${failed.join(', ')}`);
  process.exitCode = 1;
}
