import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

// The `demo` command itself would need the web build.
const script = `
  import { startDemo } from './server/src/demo/start-demo.ts';
  const { url } = await startDemo(process.argv[1], { env: { HOST: '127.0.0.1', PORT: '0' } });
  console.log('Listening at', url);
`;

/** The real server with the demo wedding, in a process of its own: Jest can't load its ES modules. */
export function startDemoServer() {
  const folder = mkdtempSync(join(tmpdir(), 'wedding-phone-'));
  const server = spawn(process.execPath, ['--import', 'tsx', '--input-type', 'module', '--eval', script, folder], {
    cwd: resolve(__dirname, '../../..'),
  });
  let output = '';
  for (const stream of [server.stdout, server.stderr]) stream.on('data', (text: Buffer) => (output += String(text)));
  const ended = once(server, 'close');

  /** Waits for the server to print a match, and gives its first group. */
  async function printed(pattern: RegExp): Promise<string> {
    for (;;) {
      const found = pattern.exec(output)?.[1];
      if (found) return found;
      if (server.exitCode !== null) throw new Error(`The server stopped:\n${output}`);
      await Promise.race([once(server.stdout, 'data'), ended]);
    }
  }

  return {
    printed,
    async stop() {
      server.kill();
      await ended;
      rmSync(folder, { recursive: true, force: true });
    },
  };
}
