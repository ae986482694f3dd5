import { EventEmitter } from 'node:events';
import { setImmediate as nextTurn } from 'node:timers/promises';
import type { LiveMessage } from '@wedding/contract/live';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import type WebSocket from 'ws';
import { HEARTBEAT } from '../src/features/live/routes';
import { MAX_UNSENT_BYTES, Sockets, SOCKETS_PER_TURN } from '../src/features/live/sockets';
import { hostWithWedding, listen, signedInGuest } from './support';
import { serverForTest } from './support/use-server';

test('a socket that answers no ping is dropped at the next heartbeat, and the others stay', async () => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  const server = await serverForTest();
  onTestFinished(() => void vi.useRealTimers());
  const host = await hostWithWedding(server);
  const awake = await listen(server, await signedInGuest(host));
  const asleep = await listen(server, await signedInGuest(host), { autoPong: false });

  async function beat(): Promise<void> {
    const pinged = awake.pinged();
    vi.advanceTimersByTime(HEARTBEAT);
    await pinged;
    await awake.settled();
  }
  await beat();
  await asleep.settled();
  await beat();
  expect(await asleep.closed).toBe(1006);

  await beat();
  await host.post('/announcements', { title: 'Rain', body: 'We have moved indoors.', urgent: false });
  expect(await awake.next('announcement.new')).toMatchObject({ title: 'Rain' });
});

describe('sending to a large audience', () => {
  class FakeSocket extends EventEmitter {
    readonly OPEN = 1;
    readyState = 1;
    bufferedAmount = 0;
    readonly received: string[] = [];
    send = (frame: Buffer) => this.received.push((JSON.parse(frame.toString()) as LiveMessage).type);
    close = () => (this.readyState = 2);
    terminate = () => (this.readyState = 3);
  }

  function crowd() {
    const weddingId = 'wedding';
    const sockets = new Sockets();
    const phones = Array.from({ length: 2 * SOCKETS_PER_TURN + 1 }, (_, index) => {
      const phone = new FakeSocket();
      const ownerId = String(index);
      sockets.add({ socket: phone as unknown as WebSocket, weddingId, ownerId, sessionId: ownerId, isHost: false });
      return phone;
    });
    return {
      sockets,
      phones,
      last: { id: String(phones.length - 1), phone: phones.at(-1)! },
      reached: () => phones.filter(({ received }) => received.length > 0).length,
      tell: (guests: 'all' | string[], type: 'wedding.changed' | 'invite.changed') =>
        sockets.deliver({ weddingId, to: { guests }, message: { type, data: {} } }),
    };
  }

  test('leaves turns for other work, and no later message overtakes it', async () => {
    const { phones, last, reached, tell } = crowd();
    const reachedAtNextTurn = nextTurn().then(reached);
    tell('all', 'wedding.changed');
    tell([last.id], 'invite.changed');
    expect(await reachedAtNextTurn).toBe(SOCKETS_PER_TURN);
    await expect.poll(() => last.phone.received).toEqual(['wedding.changed', 'invite.changed']);
    expect(phones.flatMap(({ received }) => received)).toHaveLength(phones.length + 1);
  });

  test('passes over a guest who is revoked while they wait for their turn', async () => {
    const { sockets, phones, last, reached, tell } = crowd();
    tell('all', 'wedding.changed');
    sockets.deliver({ end: { ownerIds: [String(SOCKETS_PER_TURN)] } });
    await expect.poll(() => last.phone.received).toHaveLength(1);
    expect([phones[SOCKETS_PER_TURN]?.received, reached()]).toEqual([[], phones.length - 1]);
  });

  test('drops a socket that has stopped reading', async () => {
    const { phones, last, reached, tell } = crowd();
    last.phone.bufferedAmount = MAX_UNSENT_BYTES + 1;
    tell('all', 'wedding.changed');
    await expect.poll(() => last.phone.readyState).toBe(3);
    expect(reached()).toBe(phones.length - 1);
  });
});
