import { accessEndedCloseCode } from '@wedding/contract/live';
import type { Feature } from '../../context';
import { admit, ownerIdOf, type MemberCaller } from '../../http/gate';
import { SECOND } from '../../lib/clock';
import { Refusal } from '../../lib/refusal';
import { Sockets } from './sockets';

export const HEARTBEAT = 30 * SECOND;
/** The standard close code for "try again later". */
const TRY_AGAIN = 1013;

export const liveRoutes: Feature = (app, { db, bus }) => {
  const sockets = new Sockets();
  bus.subscribe((signal) => sockets.deliver(signal));
  // A socket may now miss a message or its own revocation. Its app reconnects through the gate and reads again.
  bus.onDisconnect(() => app.websocketServer.clients.forEach((socket) => socket.close(TRY_AGAIN)));
  const heartbeat = setInterval(() => sockets.heartbeat(), HEARTBEAT).unref();
  app.addHook('onClose', () => clearInterval(heartbeat));

  app.get('/ws', { websocket: true, config: { access: 'member', tokenInQuery: true } }, async (socket, request) => {
    if (!bus.isConnected()) return socket.close(TRY_AGAIN);
    const caller = request.caller as MemberCaller;
    const { sessionId, wedding } = caller;
    sockets.add({
      socket,
      sessionId,
      weddingId: wedding.id,
      isHost: caller.kind === 'host',
      ownerId: ownerIdOf(caller),
    });
    // Access may have ended between the gate and here, when there was no socket to close.
    await admit(db.read, sessionId, 'member', wedding.id).catch((error) => {
      if (!(error instanceof Refusal)) throw error;
      socket.close(accessEndedCloseCode);
    });
  });
};
