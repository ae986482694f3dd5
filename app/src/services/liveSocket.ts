import { focusManager, onlineManager } from '@tanstack/react-query';
import type { LiveMessage } from '@wedding/contract/live';
import { serverUrl } from '../config/serverUrl';

interface Listeners {
  onMessage: (message: LiveMessage) => void;
  /** Messages sent before this moment were missed. */
  onOpen: () => void;
  onClose: () => void;
}

const longestWaitMs = 20_000;

/** Keeps a socket open, reconnecting with backoff, until the returned function is called. */
export function keepSocketOpen(access: { token: string; weddingId: string }, listeners: Listeners): () => void {
  const query = `token=${encodeURIComponent(access.token)}&weddingId=${access.weddingId}`;
  let socket: WebSocket | undefined;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;

  function drop() {
    clearTimeout(retry);
    if (!socket) return;
    const old = socket;
    old.onmessage = old.onclose = null;
    // Browsers log an error for a socket that is closed before it has opened.
    old.onopen = () => old.close();
    if (old.readyState === WebSocket.OPEN) old.close();
    socket = undefined;
  }

  function connect() {
    drop();
    socket = new WebSocket(`${serverUrl().replace(/^http/, 'ws')}/ws?${query}`);
    socket.onopen = () => {
      failures = 0;
      listeners.onOpen();
    };
    socket.onmessage = ({ data }) => listeners.onMessage(JSON.parse(data as string) as LiveMessage);
    socket.onclose = () => {
      socket = undefined;
      // The random part keeps a venue's phones from all returning in the same instant.
      retry = setTimeout(connect, Math.min(longestWaitMs, 1000 * 2 ** failures++) * (0.5 + Math.random() / 2));
      listeners.onClose();
    };
  }

  connect();
  const subscriptions = [
    // After a change of network the old socket may be dead without knowing it.
    onlineManager.subscribe((online) => online && connect()),
    focusManager.subscribe((focused) => focused && !socket && connect()),
  ];
  return () => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    drop();
  };
}
