import { once } from 'node:events';
import { mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import type { List } from '@wedding/contract/schemas/common';
import type { WeddingEvent } from '@wedding/contract/schemas/events';
import type { GuestSession } from '@wedding/contract/schemas/sessions';
import { describe, expect, onTestFinished, test } from 'vitest';
import type { Tx } from '../src/db/database';
import { startDemo } from '../src/demo/start-demo';
import { HOUR } from '../src/lib/clock';
import { readSettings } from '../src/settings';
import { startServer } from '../src/start-server';
import { addEvent, Client, hostWithWedding, signedInGuest, startTestServer, type TestServer } from './support';

async function serverForTest(...options: Parameters<typeof startTestServer>) {
  const server = await startTestServer(...options);
  onTestFinished(() => server.close());
  return server;
}

async function twinOf({ env, clock }: TestServer) {
  const twin = await startServer({ env, clock });
  onTestFinished(() => twin.close());
  return twin;
}

describe('starting', () => {
  test.each([
    [{ PORT: 'http' }, 'PORT must be a whole number from 0 to 65535.'],
    [{ HOST: '0.0.0.0' }, 'PUBLIC_URL is required when HOST is not a loopback address.'],
    [{ PUBLIC_URL: 'wedding.example' }, 'PUBLIC_URL must be an http:// or https:// address.'],
    [{ PUBLIC_URL: 'https://example.com/wedding' }, 'PUBLIC_URL must have no path'],
    [{ DATABASE_URL: 'mysql://db' }, 'DATABASE_URL must start with postgres://.'],
    [{ TRUST_PROXY: 'true' }, 'TRUST_PROXY must list addresses or ranges'],
    [{ SMS_GATEWAY_TOKEN: 'secret' }, 'SMS_GATEWAY_URL is required'],
  ])('with %j says what is wrong', (env, message) => {
    expect(() => readSettings(env)).toThrow(message);
  });

  test('on a taken port, or on a newer database, says so', async () => {
    const { url, env, context } = await serverForTest();
    await expect(startServer({ env: { ...env, PORT: new URL(url).port } })).rejects.toThrow('is already in use');
    await context.db.write((tx) => tx.insertInto('migrations').values({ name: '999-future' }).execute());
    await expect(startServer({ env })).rejects.toThrow('written by a newer release');
  });
});

test('a write is unseen until it commits, and one that fails leaves its neighbours alone', async () => {
  const { db } = (await serverForTest()).context;
  const codes = async () =>
    (await db.read.selectFrom('issuedCodes').select('code').orderBy('code').execute()).map(({ code }) => code);
  const announced: string[] = [];
  const add = async (tx: Tx, code: string) => {
    await tx.insertInto('issuedCodes').values({ code }).execute();
    tx.afterCommit(() => announced.push(code));
  };
  const [first, second] = await Promise.allSettled([
    db.write((tx) => add(tx, 'A').then(codes)),
    db.write((tx) => add(tx, 'B').then(() => Promise.reject(new Error('Refused')))),
    db.write((tx) => add(tx, 'C')),
  ]);
  expect(first).toEqual({ status: 'fulfilled', value: expect.not.arrayContaining(['A']) as unknown });
  expect(second.status).toBe('rejected');
  expect([await codes(), announced.sort()]).toEqual([
    ['A', 'C'],
    ['A', 'C'],
  ]);
});

test('a job runs once a turn, however many servers share the database', async () => {
  const server = await serverForTest({ now: '2027-02-01T10:00Z' });
  const runners = [server.context.jobs, (await twinOf(server)).context.jobs];
  let runs = 0;
  for (const jobs of runners) jobs.every('count', HOUR, () => Promise.resolve((runs += 1)));
  const runsAfter = async (ms: number) => {
    server.clock.advance(ms);
    for (const jobs of runners) await jobs.runDue();
    return runs;
  };
  expect([await runsAfter(0), await runsAfter(HOUR - 1), await runsAfter(1)]).toEqual([1, 1, 2]);
});

test('a second server on the same database sees an edit and a revocation on its next request', async () => {
  const server = await serverForTest();
  const host = await hostWithWedding(server);
  const { id } = await addEvent(host);
  const asha = await signedInGuest(host);
  const elsewhere = new Client((await twinOf(server)).url, asha.headers);
  await elsewhere.get('/events');
  await host.patch(`/events/${id}`, { venue: 'Indoors' });
  expect(await elsewhere.get('/events')).toMatchObject({ items: [{ venue: 'Indoors' }] });
  await host.post(`/guests/${asha.guest.id}/revoke`);
  expect((await elsewhere.send('GET', '/events')).status).toBe(403);
});

test('the SMS gateway gets the code, and its failure can be retried and logs no phone', async () => {
  const received: unknown[] = [];
  const gateway = createServer((request, response) => {
    void json(request).then((body) =>
      response.writeHead(received.push([request.headers.authorization, body]) === 1 ? 500 : 200).end(),
    );
  });
  await once(gateway.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void gateway.close());
  const SMS_GATEWAY_URL = `http://127.0.0.1:${(gateway.address() as AddressInfo).port}/send`;
  const { stranger, logLines } = await serverForTest({ env: { SMS_GATEWAY_URL, SMS_GATEWAY_TOKEN: 'key' } });

  const ask = () => stranger.send('POST', '/host/otp', { phone: '9876543210' });
  expect(await ask()).toMatchObject({ status: 502, body: { code: 'sms_failed' } });
  expect((await ask()).status).toBe(200);
  expect(received[1]).toEqual([
    'Bearer key',
    { to: '+919876543210', text: expect.stringMatching(/^\d{6} /) as unknown },
  ]);
  expect(logLines.join()).toContain('The SMS gateway answered 500');
  expect(logLines.join()).not.toContain('9876543210');
});

describe('the demo', () => {
  async function emptyFolder() {
    const folder = await mkdtemp(join(tmpdir(), 'wedding-demo-'));
    onTestFinished(() => rm(folder, { recursive: true }));
    return folder;
  }

  test('has an event under way at any hour, starts afresh each time and ignores the real data', async () => {
    const [folder, realData] = [await emptyFolder(), await emptyFolder()];
    for (const time of ['2027-02-01T00:00+05:30', '2027-06-30T23:59+05:30']) {
      const now = Date.parse(time);
      const demo = await startDemo(folder, {
        env: { PORT: '0', DATA_DIR: realData, MEDIA_DIR: realData },
        clock: { now: () => now },
      });
      const stranger = new Client(demo.url);
      const { token, guest } = await stranger.post<GuestSession>('/guest/session', { code: 'K7PM2XQD' });
      const { items } = await stranger.with({ authorization: `Bearer ${token}` }).get<List<WeddingEvent>>('/events');
      const revoked = await stranger.send('POST', '/guest/session', {
        code: /Revoked code +(\w+)/.exec(demo.guide)?.[1],
      });
      await demo.close();

      expect(guest).toMatchObject({ name: 'Asha Sharma', partySizeMax: 3 });
      expect(items.map(({ startsAt }) => Date.parse(startsAt) <= now)).toEqual([true, false, false, false, false]);
      expect(items.every(({ endsAt }) => Date.parse(endsAt) > now)).toBe(true);
      expect(revoked.body.code).toBe('invite_revoked');
    }
    expect(await readdir(realData)).toEqual([]);
  });

  test('never empties a folder that it did not make', async () => {
    const folder = await emptyFolder();
    await writeFile(join(folder, 'wedding.sqlite'), 'real');
    await expect(startDemo(folder, { env: { PORT: '0' } })).rejects.toThrow('files that the demo did not make');
    expect(await readdir(folder)).toEqual(['wedding.sqlite']);
  });
});
