import { randomUUID } from 'node:crypto';
import type { GuestSession, HostSession } from '@wedding/contract/schemas/sessions';
import { beforeEach, describe, expect, test } from 'vitest';
import { userIdFor } from '../src/features/auth/sessions';
import { DAY, HOUR, MINUTE, SECOND } from '../src/lib/clock';
import {
  addGuest,
  hostWithWedding,
  lastCodeFor,
  listen,
  signInGuest,
  signInHost,
  somePhone,
  type Client,
} from './support';
import { serverForFile } from './support/use-server';

const server = await serverForFile({ now: '2027-02-01T10:00Z', env: { TRUST_PROXY: '127.0.0.1' } });
const { stranger, clock } = server;
beforeEach(() => clock.advance(DAY));

const times = <Result>(count: number, act: (index: number) => Promise<Result>) =>
  Promise.all(Array.from({ length: count }, (_, index) => act(index)));

describe('a host', () => {
  const ask = (phone: string, from = stranger) => from.send('POST', '/host/otp', { phone });
  const verify = (phone: string, code = lastCodeFor(server, phone)) =>
    stranger.send('POST', '/host/verify', { phone, code });
  const wrongCodeFor = (phone: string) => (lastCodeFor(server, phone) === '000000' ? '000001' : '000000');

  test('signs in with a code that is in no reply and works once', async () => {
    expect((await ask('०९८७६५ ४३२१०')).body).toEqual({ phone: '+919876543210', resendInSeconds: 30 });
    const replies = await times(5, () => verify('+919876543210'));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 422, 422, 422, 422]);
  });

  test('is told when the number is not valid', async () => {
    expect(await ask('12345')).toMatchObject({ status: 422, body: { code: 'phone_invalid', field: 'phone' } });
  });

  test.each([
    [5 * MINUTE - 1, 200],
    [5 * MINUTE, 422],
  ])('entering the code after %i ms gets %i', async (wait, status) => {
    const phone = somePhone();
    await ask(phone);
    clock.advance(wait);
    expect((await verify(phone)).status).toBe(status);
  });

  test('has five tries, also in parallel', async () => {
    const phone = somePhone();
    await ask(phone);
    const replies = await times(12, () => verify(phone, wrongCodeFor(phone)));
    expect(replies.flatMap(({ body }) => body.triesLeft ?? []).sort()).toEqual([0, 1, 2, 3, 4]);
    expect((await verify(phone)).body.code).toBe('otp_expired');
  });

  test('waits 30 seconds between codes, and gets ten an hour', async () => {
    const phone = somePhone();
    await ask(phone);
    clock.advance(30 * SECOND - 1);
    expect(await ask(phone)).toMatchObject({ status: 429, body: { code: 'otp_wait', secondsLeft: 1 } });
    clock.advance(1);
    for (let sent = 1; sent < 10; sent++, clock.advance(30 * SECOND)) expect((await ask(phone)).status).toBe(200);
    expect((await ask(phone)).body.code).toBe('too_many_requests');
    clock.advance(HOUR);
    expect((await ask(phone)).status).toBe(200);
  });

  test('shares a cap with others at the same address', async () => {
    const office = stranger.with({ 'x-forwarded-for': '203.0.113.9' });
    const replies = await times(103, () => ask(somePhone(), office));
    expect(replies.filter(({ status }) => status === 200)).toHaveLength(100);
    expect((await ask(somePhone())).status).toBe(200);
  });

  test('gets the account that was made for their phone before they ever signed in', async () => {
    const phone = somePhone();
    const userId = await server.context.db.write((tx) => userIdFor(tx, phone, clock.now()));
    expect((await signInHost(server, phone)).userId).toBe(userId);
  });

  test('signs out on one device only, and no token is stored', async () => {
    const host = await hostWithWedding(server);
    await ask(host.phone);
    const { token } = await stranger.post<HostSession>('/host/verify', {
      phone: host.phone,
      code: lastCodeFor(server, host.phone),
    });
    const socket = await listen(server, host);
    await host.delete('/session');

    expect(await socket.closed).toBe(4403);
    expect((await host.send('GET', '/wedding')).body.code).toBe('no_session');
    expect(await stranger.with({ authorization: `Bearer ${token}` }).get('/wedding')).toEqual(host.wedding);
    expect(JSON.stringify(await server.context.db.read.selectFrom('sessions').selectAll().execute())).not.toContain(
      token,
    );
  });
});

describe('a guest', async () => {
  const host = await hostWithWedding(server);
  const asha = await addGuest(host, { code: 'K7PM2XQD', phone: '+919812345678' });
  const newDevice = (address = '198.51.100.1') =>
    stranger.with({ 'x-device-id': randomUUID(), 'x-forwarded-for': address });
  const enter = (device: Client, code: string) => device.send('POST', '/guest/session', { code });
  const statusesOf = async (device: Client, codes: string[]) => {
    const statuses = [];
    for (const code of codes) statuses.push((await enter(device, code)).status);
    return statuses;
  };
  const wrong = (count: number) => Array<string>(count).fill('ZZZZZZZZ');

  test.each(['k7pm2xqd', ' K7PM-2XQD ', `See you on SATURDAY! ${asha.inviteUrl}`])(
    'gets in with "%s"',
    async (code) => {
      const session = await newDevice().post<GuestSession>('/guest/session', { code });
      expect(session).toMatchObject({
        wedding: { title: 'Meera & Kabir' },
        guest: { name: 'Asha Sharma', partySizeMax: 3 },
      });
      expect(JSON.stringify(session)).not.toContain(host.phone);
    },
  );

  test('is locked out by the fifth wrong code, malformed ones included, for ten minutes and across a restart', async () => {
    const device = newDevice();
    expect(await statusesOf(device, ['ZZZZZZZZ', '', 'O0I1\0', 'x'.repeat(100_000)])).toEqual([404, 404, 404, 404]);
    expect(await enter(device, 'ZZZZZZZZ')).toMatchObject({ status: 429, body: { code: 'locked', minutesLeft: 10 } });
    expect((await enter(newDevice(), 'K7PM2XQD')).status).toBe(200);

    await server.restart();
    clock.advance(10 * MINUTE - 1);
    expect((await enter(device, 'K7PM2XQD')).body).toMatchObject({ code: 'locked', minutesLeft: 1 });
    clock.advance(1);
    expect(await statusesOf(device, ['ZZZZZZZZ', 'K7PM2XQD'])).toEqual([404, 200]);
  });

  test.each([
    [10 * MINUTE - 1, 429],
    [10 * MINUTE, 404],
  ])('with four wrong codes %i ms ago gets %i for a fifth', async (wait, status) => {
    const device = newDevice();
    await statusesOf(device, wrong(4));
    clock.advance(wait);
    expect((await enter(device, 'ZZZZZZZZ')).status).toBe(status);
  });

  test('cannot clear the count with a right code, or outrun it in parallel', async () => {
    expect(await statusesOf(newDevice(), [...wrong(4), 'K7PM2XQD', 'ZZZZZZZZ'])).toEqual([
      404, 404, 404, 404, 200, 429,
    ]);
    const device = newDevice();
    const replies = await times(20, () => enter(device, 'ZZZZZZZZ'));
    expect(replies.filter(({ status }) => status === 404)).toHaveLength(4);
  });

  test('is locked without a device id too', async () => {
    expect(await statusesOf(stranger, wrong(5))).toEqual([404, 404, 404, 404, 429]);
  });

  test('shares 100 wrong codes with their address, which leaves open sessions and other addresses alone', async () => {
    const venue = '198.51.100.7';
    const signedIn = (await signInGuest(server, asha)).with({ 'x-forwarded-for': venue });
    const replies = await times(100, () => enter(newDevice(venue), 'ZZZZZZZZ'));
    expect(replies.filter(({ status }) => status === 404)).toHaveLength(99);
    expect((await enter(newDevice(venue), 'K7PM2XQD')).body.code).toBe('locked');
    expect((await signedIn.send('GET', '/me')).status).toBe(200);
    expect((await enter(newDevice(), 'K7PM2XQD')).status).toBe(200);
  });

  test('spends no tries on a revoked code', async () => {
    const { id, inviteCode } = await addGuest(host);
    await host.post(`/guests/${id}/revoke`);
    expect(await statusesOf(newDevice(), Array<string>(6).fill(inviteCode))).toEqual(Array(6).fill(403));
  });

  test('leaves on one phone and stays on the other', async () => {
    const [first, second] = [await signInGuest(server, asha), await signInGuest(server, asha)];
    await first.delete('/session');
    expect([(await first.send('GET', '/me')).status, (await second.send('GET', '/me')).status]).toEqual([401, 200]);
  });
});
