import { spawn } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { expect, onTestFinished } from 'vitest';
import type { Environment } from '../../src/settings';
import { Client } from './client';
import type { TestServer } from './server';

const cli = fileURLToPath(new URL('../../../dist/test/cli.js', import.meta.url));

/** Runs `wedding-companion` with these settings and no others. Serving needs the web build. */
function launch(args: string[], env: Environment) {
  const child = spawn(process.execPath, [cli, ...args], { env });
  const printed = { out: '', errors: '' };
  child.stdout.setEncoding('utf8').on('data', (text: string) => (printed.out += text));
  child.stderr.setEncoding('utf8').on('data', (text: string) => (printed.errors += text));
  const ended = new Promise<number | null>((resolve) => child.on('close', resolve));
  /** Gives the exit code. */
  const end = (signal: NodeJS.Signals) => (child.kill(signal), ended);
  onTestFinished(async () => void (await end('SIGKILL')));
  return { pid: child.pid, printed, ended, end };
}

export async function runCommand(args: string[], env: Environment = {}) {
  const { ended, printed } = launch(args, env);
  return { exitCode: await ended, ...printed };
}

/** The server as a process of its own. */
export async function startProcess(env: Environment) {
  const running = launch([], { ...env, PORT: '0' });
  const everything = () => running.printed.out + running.printed.errors;
  let hasEnded = false;
  void running.ended.then(() => (hasEnded = true));
  const address = () => /running at (\S+)\n/.exec(everything())?.[1];
  await expect.poll(() => address() ?? hasEnded, { timeout: 90_000 }).toBeTruthy();
  const url = address();
  if (!url) throw new Error(`The server did not start: ${everything()}`);
  return {
    ...running,
    url,
    everything,
    stranger: new Client(url),
    as: (person: Client) => person.at(url),
  };
}

export type ServerProcess = Awaited<ReturnType<typeof startProcess>>;

/** Replaces a test server, in which it is quick to set a wedding up, by a real process on the same data. */
export async function handOver(server: TestServer): Promise<ServerProcess> {
  await server.stop();
  return startProcess(server.env);
}
