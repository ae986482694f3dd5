import type { LiveMessage } from '@wedding/contract/live';
import type { Tx } from '../db/database';

export interface LiveAudience {
  hosts?: boolean;
  /** Every guest of the wedding, or those with these ids. */
  guests?: 'all' | string[];
}

/** Whose sockets close. `ownerIds` are guests' or users' ids. */
export type LiveEnding = { ownerIds: string[] } | { sessionId: string } | { everyone: true };

/** Plain JSON, so that it can cross between processes. An ending without a wedding applies to all weddings. */
export type LiveSignal =
  { weddingId: string; to: LiveAudience; message: LiveMessage } | { weddingId?: string; end: LiveEnding };

/** Carries signals to the sockets of every server process. */
export interface LiveBus {
  /** Subscribers get the signal once the write has been committed, and never if it is rolled back. */
  publish(tx: Tx, signal: LiveSignal): void;
  subscribe(listener: (signal: LiveSignal) => void): void;
  /** False while the signals of other processes are being missed. */
  isConnected(): boolean;
  onDisconnect(listener: () => void): void;
  close(): Promise<void>;
}

export function inProcessBus(): LiveBus & { deliver(signal: LiveSignal): void } {
  const listeners: ((signal: LiveSignal) => void)[] = [];
  const deliver = (signal: LiveSignal) => listeners.forEach((listener) => listener(signal));
  return {
    deliver,
    publish: (tx, signal) => tx.afterCommit(() => deliver(signal)),
    subscribe: (listener) => void listeners.push(listener),
    isConnected: () => true,
    onDisconnect: () => {},
    close: () => Promise.resolve(),
  };
}
