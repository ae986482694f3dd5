import { afterAll } from 'vitest';
import { startTestServer, type TestServer } from './server';

/** One server for a test file: `const server = await serverForFile()` at its top. */
export async function serverForFile(...options: Parameters<typeof startTestServer>): Promise<TestServer> {
  const server = await startTestServer(...options);
  afterAll(() => server.close());
  return server;
}
