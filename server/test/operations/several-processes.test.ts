import { randomUUID } from 'node:crypto';
import { accessEndedCloseCode } from '@wedding/contract/live';
import { sql } from 'kysely';
import { describe, expect, onTestFinished, test } from 'vitest';
import { postgresBus } from '../../src/adapters/postgres-bus';
import { download, feedOf, share } from '../moments/support';
import { hostWithWedding, listen, signedInGuest } from '../support';
import { handOver, startProcess } from '../support/command';
import { serverForTest, storageForTest } from '../support/use-server';

describe.runIf(process.env.TEST_DATABASE_URL)('two processes on PostgreSQL', () => {
  test('start together on an empty database, and share one-time codes and lock counts', async () => {
    const env = await storageForTest();
    const [first, second] = await Promise.all([startProcess(env), startProcess(env)]);

    const phone = '+919876543210';
    await first.stranger.post('/host/otp', { phone });
    expect((await second.stranger.send('POST', '/host/otp', { phone })).body.code).toBe('otp_wait');
    await expect.poll(first.everything).toContain('sign-in code.');
    const code = /: (\d{6}) is/.exec(first.everything())?.[1];
    expect((await second.stranger.send('POST', '/host/verify', { phone, code })).status).toBe(200);
    expect((await first.stranger.send('POST', '/host/verify', { phone, code })).body.code).toBe('otp_expired');

    const statuses = [];
    for (const { stranger } of [first, second, first, second, first, second]) {
      const device = stranger.with({ 'x-device-id': 'one-phone' });
      statuses.push((await device.send('POST', '/guest/session', { code: 'AAAAAAAA' })).status);
    }
    expect(statuses).toEqual([404, 404, 404, 404, 429, 429]);
  });

  test('share messages, media and revocations, even if the sender dies straight afterwards', async () => {
    const server = await serverForTest();
    const host = await hostWithWedding(server);
    const asha = await signedInGuest(host);
    const [first, second] = await Promise.all([handOver(server), startProcess(server.env)]);
    const sockets = [await listen(first, asha), await listen(second, asha)] as const;

    await first.as(host).post('/announcements', { title: 'Baraat', body: 'बारात आ गई', urgent: true });
    const photo = await share(second.as(host));
    for (const socket of sockets) {
      expect(await socket.next('announcement.new')).toMatchObject({ body: 'बारात आ गई' });
      await socket.next('media.status');
      await socket.settled();
      expect(socket.messages).toHaveLength(2);
    }
    const [seen] = await feedOf(first.as(asha));
    expect(await download(seen?.url ?? '')).toEqual(await download(photo.url));

    await first.as(host).post(`/guests/${asha.guest.id}/revoke`);
    await first.end('SIGKILL');
    expect(await sockets[1].closed).toBe(accessEndedCloseCode);
    expect((await second.as(asha).send('GET', '/events')).body.code).toBe('invite_revoked');
  });

  test('pass on signals far above 8,000 bytes, side by side, and none of a write that fails', async () => {
    const { context, env } = await serverForTest();
    const elsewhere = await postgresBus(env.DATABASE_URL ?? '', context.logError);
    onTestFinished(() => elsewhere.close());
    const heard: unknown[] = [];
    elsewhere.subscribe((signal) => heard.push(signal));

    const refused = context.db.write((tx) => {
      context.bus.publish(tx, { end: { everyone: true } });
      return Promise.reject(new Error('Refused'));
    });
    await expect(refused).rejects.toThrow('Refused');
    const signals = [20_000, 5000, 1, 205].map((length) => ({
      end: { ownerIds: Array.from({ length }, () => randomUUID()) },
    }));
    await Promise.all(
      signals.map((signal) => context.db.write((tx) => Promise.resolve(context.bus.publish(tx, signal)))),
    );
    await expect.poll(() => heard.length).toBe(signals.length);
    expect(new Set(heard)).toEqual(new Set(signals));
  });

  test('keep no socket open while they cannot listen, and listen again when they can', async () => {
    const server = await serverForTest();
    const { db, bus } = server.context;
    const host = await hostWithWedding(server);
    const [asha, ravi] = [await signedInGuest(host), await signedInGuest(host)];
    const before = await listen(server, asha);
    const admin = (await serverForTest()).context.db.read;
    const database = new URL(server.env.DATABASE_URL ?? '').pathname.slice(1);
    const allowConnections = (allowed: boolean) =>
      sql`alter database ${sql.id(database)} allow_connections ${sql.lit(allowed)}`.execute(admin);

    // The pool keeps the connections that it has, so requests go on working.
    await db.read.selectFrom('users').selectAll().execute();
    await allowConnections(false);
    await sql`select pg_terminate_backend(pid) from pg_stat_activity
      where datname = ${database} and application_name = 'wedding_live'`.execute(admin);
    expect(await before.closed).toBe(1013);
    expect(await (await listen(server, asha)).closed).toBe(1013);

    await allowConnections(true);
    await expect.poll(() => bus.isConnected()).toBe(true);
    const other = await startProcess(server.env);
    const after = await listen(server, ravi);
    await other.as(host).post(`/guests/${ravi.guest.id}/revoke`);
    expect(await after.closed).toBe(accessEndedCloseCode);
  });
});
