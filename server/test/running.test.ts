import { readdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import type { List } from '@wedding/contract/schemas/common';
import type { WeddingEvent } from '@wedding/contract/schemas/events';
import type { GuestSession } from '@wedding/contract/schemas/sessions';
import { sql } from 'kysely';
import { describe, expect, onTestFinished, test } from 'vitest';
import type { Tx } from '../src/db/database';
import { startDemo } from '../src/demo/start-demo';
import { HOUR } from '../src/lib/clock';
import { readSettings } from '../src/settings';
import { startServer } from '../src/start-server';
import { addEvent, Client, hostWithWedding, signedInGuest, type TestServer } from './support';
import { folderForTest, gatewayForTest, serverForTest } from './support/use-server';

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
    [{ ANDROID_CERT_SHA256: 'AB:CD' }, 'ANDROID_CERT_SHA256 must list SHA-256 fingerprints'],
  ])('with %j says what is wrong', (env, message) => {
    expect(() => readSettings(env)).toThrow(message);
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

test('a read that fails leaves those that arrived with it alone', async () => {
  const { read } = (await serverForTest()).context.db;
  const secrets = () => read.selectFrom('secrets').select('name').execute();
  const outcomes = await Promise.allSettled([secrets(), sql`select * from nowhere`.execute(read), secrets()]);
  expect(outcomes.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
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
  const elsewhere = asha.at((await twinOf(server)).url);
  await elsewhere.get('/events');
  await host.patch(`/events/${id}`, { venue: 'Indoors' });
  expect(await elsewhere.get('/events')).toMatchObject({ items: [{ venue: 'Indoors' }] });
  await host.post(`/guests/${asha.guest.id}/revoke`);
  expect((await elsewhere.send('GET', '/events')).status).toBe(403);
});

test('the SMS gateway gets the code, and its failure can be retried and logs no phone', async () => {
  const received: unknown[] = [];
  const SMS_GATEWAY_URL = await gatewayForTest((request, response) => {
    void json(request).then((body) =>
      response.writeHead(received.push([request.headers.authorization, body]) === 1 ? 500 : 200).end(),
    );
  });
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

test('app links name the builds in the settings, and none by default', async () => {
  const [apple, android] = ['/.well-known/apple-app-site-association', '/.well-known/assetlinks.json'];
  const plain = await serverForTest();
  for (const path of [apple, android]) expect((await plain.stranger.send('GET', path)).status).toBe(404);

  const fingerprint = Array<string>(32).fill('AB').join(':');
  const { stranger } = await serverForTest({
    env: { APP_ID: 'com.example.wedding', APPLE_TEAM_ID: 'ABCDE12345', ANDROID_CERT_SHA256: fingerprint.toLowerCase() },
  });
  expect(await stranger.get(apple)).toEqual({
    applinks: { details: [{ appIDs: ['ABCDE12345.com.example.wedding'], components: [{ '/': '/i/*' }] }] },
  });
  expect(await stranger.get(android)).toMatchObject([
    { target: { package_name: 'com.example.wedding', sha256_cert_fingerprints: [fingerprint] } },
  ]);
});

describe('the demo', () => {
  test('has an event under way at any hour, starts afresh each time and ignores the real data', async () => {
    const [folder, realData] = [await folderForTest(), await folderForTest()];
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
    const folder = await folderForTest();
    await writeFile(join(folder, 'wedding.sqlite'), 'real');
    await expect(startDemo(folder, { env: { PORT: '0' } })).rejects.toThrow('files that the demo did not make');
    expect(await readdir(folder)).toEqual(['wedding.sqlite']);
  });
});
