import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { withDatabase } from '../../src/db/open';
import { listen } from '../support';
import { startProcess } from '../support/command';
import { fullWedding } from '../support/full-wedding';
import { gatewayForTest, serverForTest } from '../support/use-server';
import { requestFor, routes } from './routes';

test('nothing that the process prints holds a token, an invite code or a phone, even when every route fails', async () => {
  const server = await serverForTest();
  const { settings } = server.context;
  const wedding = await fullWedding(server);
  const { owner, guest, arrived, photo } = wedding;
  await server.stop();
  const SMS_GATEWAY_URL = await gatewayForTest((_request, response) => response.writeHead(500).end());
  const running = await startProcess({ ...server.env, SMS_GATEWAY_URL, SMS_GATEWAY_TOKEN: 'gateway-key' });

  async function callEveryRoute() {
    await listen(running, guest).then(
      (socket) => socket.close(),
      () => {},
    );
    await running.stranger.send('GET', photo.url.replace(server.url, ''));
    await running.stranger.send('POST', '/host/otp', { phone: guest.guest.phone });
    for (const [route, [callers, callIn]] of Object.entries(routes)) {
      if (/^DELETE|deletion|revoke|regenerate/.test(route)) continue;
      const call = callIn?.(wedding) ?? {};
      const { method, path } = requestFor(route, call);
      await running.as(callers === 'guests' ? guest : owner).send(method, path, call.body);
    }
  }
  await callEveryRoute();
  for (const table of ['guests', 'sessions', 'throttles']) {
    await withDatabase(settings, (db) =>
      db.write((tx) => sql`alter table ${sql.id(table)} rename to ${sql.id(`lost_${table}`)}`.execute(tx)),
    );
    await callEveryRoute();
  }
  await running.end('SIGTERM');

  const log = running.everything();
  for (const failure of ['sending an SMS', 'POST /guest/session', 'GET /ws', 'GET /files/media/:id']) {
    expect(log).toContain(`"during":"${failure}"`);
  }
  const pass = new URL(photo.url).searchParams.get('pass');
  const phones = [owner.phone, guest.guest.phone].map((phone) => phone?.slice(3));
  const secrets = [owner.token, guest.token, pass, arrived.inviteCode, guest.guest.qrToken, 'gateway-key', ...phones];
  for (const secret of secrets) expect(log).not.toContain(secret);
  expect(log).not.toMatch(/\+\d{10}/);
});
