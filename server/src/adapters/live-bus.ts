import type { LiveMessage } from '@wedding/contract/live';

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
  /** Never throws: the write that it reports has already been committed. */
  publish(signal: LiveSignal): void;
  subscribe(listener: (signal: LiveSignal) => void): void;
  close(): Promise<void>;
}

export function inProcessBus(): LiveBus {
  const listeners: ((signal: LiveSignal) => void)[] = [];
  return {
    publish: (signal) => listeners.forEach((listener) => listener(signal)),
    subscribe: (listener) => void listeners.push(listener),
    close: () => Promise.resolve(),
  };
}
