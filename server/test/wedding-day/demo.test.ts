import type { List } from '@wedding/contract/schemas/common';
import type { Guest } from '@wedding/contract/schemas/guests';
import { expect, test } from 'vitest';
import { seedDemo } from '../../src/demo/seed';
import { signInHost } from '../support';
import { serverForFile } from '../support/use-server';

const server = await serverForFile();

test('the demo has something in each wedding-day feature, and Asha is still to be scanned', async () => {
  const demo = await seedDemo(server.context);
  const host = await signInHost(server, demo.host.phone);
  const sangeet = demo.events.find(({ type }) => type === 'sangeet');
  for (const path of ['/announcements', '/song-requests', '/co-hosts', `/events/${sangeet?.id}/lineup`]) {
    expect((await host.get<List<unknown>>(path)).items.length, path).toBeGreaterThan(1);
  }
  const arrived = (await host.get<List<Guest>>('/guests')).items.filter(({ checkIns }) => checkIns.length > 0);
  expect(arrived.length).toBeGreaterThan(1);
  expect(arrived.map(({ name }) => name)).not.toContain('Asha Sharma');
});
