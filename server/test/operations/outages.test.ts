import { existsSync } from 'node:fs';
import { symlink } from 'node:fs/promises';
import { join } from 'node:path';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { fixture, foldersOf, mediaForm } from '../moments/support';
import { addEvent, hostWithWedding, listen, signedInGuest } from '../support';
import { canStartCluster, startCluster } from '../support/cluster';
import { handOver } from '../support/command';
import { gatewayForTest, serverForTest } from '../support/use-server';

describe.runIf(process.env.TEST_DATABASE_URL && canStartCluster())('while PostgreSQL is down', () => {
  test.each(['fast', 'immediate'] as const)(
    'after a %s stop, requests say so, and then all works again',
    async (mode) => {
      const cluster = await startCluster();
      onTestFinished(() => cluster.remove());
      const server = await serverForTest({ env: { DATABASE_URL: cluster.url } });
      const host = await hostWithWedding(server);
      const { id } = await addEvent(host);
      const asha = await signedInGuest(host);
      const running = await handOver(server);
      const answer = () => running.as(asha).send('PUT', `/events/${id}/rsvp`, { status: 'attending', headcount: 2 });
      const socket = await listen(running, asha);

      const outcomes = new Set<number>();
      const busy = Array.from({ length: 8 }, async () => {
        while (!outcomes.has(503)) outcomes.add((await answer()).status);
      });
      await expect.poll(() => outcomes.has(200)).toBe(true);
      await cluster.stop(mode);
      await Promise.all(busy);
      expect([...outcomes]).toEqual([200, 503]);
      expect((await answer()).body.code).toBe('unavailable');
      expect((await running.stranger.send('GET', '/health')).status).toBe(503);
      expect(await socket.closed).toBe(1013);

      await cluster.start();
      await expect.poll(async () => (await answer()).status).toBe(200);
      expect(await running.as(host).get('/dashboard')).toMatchObject({ events: [{ attending: 2 }] });
      expect(await running.end('SIGTERM')).toBe(0);
    },
  );
});

// Writing to /dev/full fails just as on a full disk.
describe.runIf(existsSync('/dev/full'))('a media disk that fills up', () => {
  test.each([
    ['incoming-file', {}],
    ['photo.jpg', {}],
    ['thumbnail.jpg', {}],
    ['video.mp4', { kind: 'video', file: fixture('located.mp4') }],
  ])('at %s answers storage_full, keeps nothing, and takes the retry', async (name, parts) => {
    const server = await serverForTest();
    const host = await hostWithWedding(server);
    const { mediaStore } = server.context;
    const begin = mediaStore.begin.bind(mediaStore);
    vi.spyOn(mediaStore, 'begin').mockImplementationOnce(async (...ids) => {
      const folder = await begin(...ids);
      await symlink('/dev/full', join(folder, name));
      return folder;
    });
    const upload = () => host.with({ 'idempotency-key': 'same' }).send('POST', '/media', mediaForm(parts));

    expect(await upload()).toMatchObject({ status: 507, body: { code: 'storage_full' } });
    expect([foldersOf(host), await host.get('/media')]).toEqual([[], { items: [] }]);
    expect(server.logLines.join()).toContain('ENOSPC');
    expect((await upload()).status).toBe(200);
  });
});

test('a hanging SMS gateway holds up nobody else, is given up on, and can be tried again at once', async () => {
  let texts = 0;
  const SMS_GATEWAY_URL = await gatewayForTest((_request, response) => void ((texts += 1) > 1 && response.end()));
  const { stranger } = await serverForTest({ env: { SMS_GATEWAY_URL } });
  const ask = (phone: string) => stranger.send('POST', '/host/otp', { phone });

  const hanging = ask('9876543210');
  await expect.poll(() => texts).toBe(1);
  expect(await Promise.race([hanging, ask('9876543211')])).toMatchObject({ status: 200 });
  expect(await hanging).toMatchObject({ status: 502, body: { code: 'sms_failed' } });
  expect((await ask('9876543210')).status).toBe(200);
});
