import { setImmediate as nextTurn } from 'node:timers/promises';
import type { WebSocket } from '@fastify/websocket';
import { accessEndedCloseCode } from '@wedding/contract/live';
import type { LiveAudience, LiveEnding, LiveSignal } from '../../adapters/live-bus';
import { chunksOf } from '../../lib/lists';

export const SOCKETS_PER_TURN = 500;
export const MAX_UNSENT_BYTES = 1024 * 1024;

export interface Listener {
  socket: WebSocket;
  weddingId: string;
  sessionId: string;
  isHost: boolean;
  /** The guest's or the user's id. */
  ownerId: string;
}

interface Room {
  hosts: Set<Listener>;
  guests: Map<string, Set<Listener>>;
}

function audienceIn({ hosts, guests }: Room, to: LiveAudience): Listener[] {
  const listeners = to.hosts ? [...hosts] : [];
  for (const guestId of to.guests === 'all' ? guests.keys() : (to.guests ?? [])) {
    listeners.push(...(guests.get(guestId) ?? []));
  }
  return listeners;
}

function endedIn(room: Room, end: LiveEnding): Listener[] {
  if ('ownerIds' in end) {
    const listeners = audienceIn(room, { hosts: true, guests: end.ownerIds });
    return listeners.filter(({ isHost, ownerId }) => !isHost || end.ownerIds.includes(ownerId));
  }
  const everyone = audienceIn(room, { hosts: true, guests: 'all' });
  return 'sessionId' in end ? everyone.filter(({ sessionId }) => sessionId === end.sessionId) : everyone;
}

/** The open sockets of this process, by wedding. */
export class Sockets {
  private readonly rooms = new Map<string, Room>();
  private readonly silent = new WeakSet<WebSocket>();
  /** Keeps messages in order although a large audience takes several turns. */
  private sending: Promise<void> = Promise.resolve();

  add(listener: Listener): void {
    const { socket, weddingId, ownerId, isHost } = listener;
    const room: Room = this.rooms.get(weddingId) ?? { hosts: new Set(), guests: new Map() };
    const group = isHost ? room.hosts : (room.guests.get(ownerId) ?? new Set());
    this.rooms.set(weddingId, room);
    if (!isHost) room.guests.set(ownerId, group);
    group.add(listener);

    socket.on('pong', () => this.silent.delete(socket));
    socket.on('close', () => {
      group.delete(listener);
      if (group.size === 0) room.guests.delete(ownerId);
      if (room.hosts.size + room.guests.size === 0) this.rooms.delete(weddingId);
    });
  }

  deliver(signal: LiveSignal): void {
    const rooms = signal.weddingId ? [this.rooms.get(signal.weddingId)] : this.rooms.values();
    for (const room of rooms) {
      if (!room) continue;
      if ('end' in signal) {
        for (const { socket } of endedIn(room, signal.end)) socket.close(accessEndedCloseCode);
      } else {
        const frame = Buffer.from(JSON.stringify(signal.message));
        this.inChunks(audienceIn(room, signal.to), (socket) => {
          if (socket.bufferedAmount > MAX_UNSENT_BYTES) socket.terminate();
          else socket.send(frame, { binary: false });
        });
      }
    }
  }

  /** Drops the sockets that never answered the previous ping. */
  heartbeat(): void {
    for (const room of this.rooms.values()) {
      this.inChunks(audienceIn(room, { hosts: true, guests: 'all' }), (socket) => {
        if (this.silent.has(socket)) return socket.terminate();
        this.silent.add(socket);
        socket.ping();
      });
    }
  }

  private inChunks(listeners: Listener[], act: (socket: WebSocket) => void): void {
    for (const chunk of chunksOf(listeners, SOCKETS_PER_TURN)) {
      this.sending = this.sending.then(async () => {
        for (const { socket } of chunk) if (socket.readyState === socket.OPEN) act(socket);
        if (chunk.length === SOCKETS_PER_TURN) await nextTurn();
      });
    }
  }
}
