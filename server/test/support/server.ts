import { RecordingPush } from '../../src/adapters/push';
import type { Context } from '../../src/context';
import type { Clock } from '../../src/lib/clock';
import { startServer, type RunningServer, type ServerOptions } from '../../src/start-server';
import { Client } from './client';
import { freshStorage } from './storage';

/** Follows real time until it is set, and then stands still. */
export class TestClock implements Clock {
  private fixed?: number;

  now(): number {
    return this.fixed ?? Date.now();
  }

  set(time: string | number): void {
    this.fixed = new Date(time).getTime();
  }

  advance(ms: number): void {
    this.set(this.now() + ms);
  }
}

export interface TestServer {
  url: string;
  context: Context;
  /** The settings that it runs with, for starting a second server on the same data. */
  env: ServerOptions['env'];
  clock: TestClock;
  /** Every SMS so far, unless the options gave another sender or a gateway. */
  texts: { to: string; text: string }[];
  push: RecordingPush;
  logLines: string[];
  /** Calls with no session. */
  stranger: Client;
  /** Stops and leaves the data, for a process or a command to take over. */
  stop(): Promise<void>;
  /** Stops and starts again on the same data and port. */
  restart(): Promise<void>;
  /** Stops and removes the data. */
  close(): Promise<void>;
}

/** The real server on a free port and an empty database. */
export async function startTestServer(
  options: Partial<Pick<ServerOptions, 'env' | 'webDir' | 'sms'>> & { now?: string | number } = {},
): Promise<TestServer> {
  const storage = await freshStorage();
  const env: ServerOptions['env'] = { PORT: '0', ...storage.env, ...options.env };
  const clock = new TestClock();
  if (options.now !== undefined) clock.set(options.now);
  const texts: TestServer['texts'] = [];
  const logLines: string[] = [];
  const push = new RecordingPush();
  const capturing = { send: (to: string, text: string) => Promise.resolve(void texts.push({ to, text })) };
  const sms = options.sms ?? (env.SMS_GATEWAY_URL ? undefined : capturing);

  function log(line: string): void {
    logLines.push(line);
    if (process.env.TEST_LOG) process.stderr.write(line);
  }
  const start = (PORT = env.PORT) =>
    startServer({ env: { ...env, PORT }, clock, sms, push, webDir: options.webDir, log });

  let running: RunningServer = await start();
  const { url } = running;
  return {
    url,
    get context() {
      return running.context;
    },
    env,
    clock,
    texts,
    push,
    logLines,
    stranger: new Client(url),
    stop: () => running.close(),
    async restart() {
      await running.close();
      running = await start(new URL(url).port);
    },
    async close() {
      await running.close();
      await storage.remove();
    },
  };
}
