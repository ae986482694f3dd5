import { once } from 'node:events';
import type { LiveMessage, LivePayloads, LiveType } from '@wedding/contract/live';
import WebSocket from 'ws';
import type { Client } from './client';

export interface TestSocket {
  /** Everything received so far. */
  messages: LiveMessage[];
  /** The first message of this type that no earlier call has returned, waiting for it if need be. */
  next<Type extends LiveType>(type: Type): Promise<LivePayloads[Type]>;
  /** Resolves once all that the server has already sent has arrived. Use it before asserting silence. */
  settled(): Promise<void>;
  /** Resolves at the server's next ping. */
  pinged(): Promise<unknown>;
  /** Resolves with the close code. */
  closed: Promise<number>;
  close(): void;
}

/** Opens the person's socket. Rejects if the server refuses it. */
export async function listen(
  server: { url: string },
  person: Client,
  options?: WebSocket.ClientOptions,
): Promise<TestSocket> {
  const query = new URLSearchParams({ token: person.token, weddingId: person.headers['x-wedding-id'] ?? '' });
  const socket = new WebSocket(`${server.url.replace('http', 'ws')}/ws?${query.toString()}`, options);
  const messages: LiveMessage[] = [];
  const taken = new Set<LiveMessage>();
  socket.on('message', (frame: Buffer) => messages.push(JSON.parse(frame.toString()) as LiveMessage));
  const closed = new Promise<number>((resolve) => socket.on('close', resolve));
  await once(socket, 'open');

  return {
    messages,
    closed,
    async next<Type extends LiveType>(type: Type) {
      for (;;) {
        const message = messages.find((candidate) => candidate.type === type && !taken.has(candidate));
        if (message) {
          taken.add(message);
          return message.data as LivePayloads[Type];
        }
        await once(socket, 'message');
      }
    },
    async settled() {
      socket.ping();
      await once(socket, 'pong');
    },
    pinged: () => once(socket, 'ping'),
    close: () => socket.close(),
  };
}
