import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, onTestFinished } from 'vitest';
import { startTestServer, type TestServer } from './server';
import { freshStorage } from './storage';

/** One server for a test file: `const server = await serverForFile()` at its top. */
export async function serverForFile(...options: Parameters<typeof startTestServer>): Promise<TestServer> {
  const server = await startTestServer(...options);
  afterAll(() => server.close());
  return server;
}

export async function serverForTest(...options: Parameters<typeof startTestServer>): Promise<TestServer> {
  const server = await startTestServer(...options);
  onTestFinished(() => server.close());
  return server;
}

/** The settings of an installation that has never run. */
export async function storageForTest(): Promise<Record<string, string>> {
  const storage = await freshStorage();
  onTestFinished(() => storage.remove());
  return storage.env;
}

export async function folderForTest(): Promise<string> {
  const folder = await mkdtemp(join(tmpdir(), 'wedding-test-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  return folder;
}

/** A loopback HTTP server that stands in for the operator's SMS gateway. Gives its address. */
export async function gatewayForTest(onText: RequestListener): Promise<string> {
  const gateway = createServer(onText);
  await once(gateway.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => gateway.close().closeAllConnections());
  return `http://127.0.0.1:${(gateway.address() as AddressInfo).port}/send`;
}
