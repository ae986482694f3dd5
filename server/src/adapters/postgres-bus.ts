import { setTimeout as pause } from 'node:timers/promises';
import { sql } from 'kysely';
import pg from 'pg';
import type { Context } from '../context';
import type { Tx } from '../db/database';
import type { PostgresTx } from '../db/postgres';
import { SECOND } from '../lib/clock';
import { randomToken } from '../lib/random';
import { inProcessBus, type LiveBus, type LiveSignal } from './live-bus';

const CHANNEL = 'wedding_live';
/** With its heading, a part stays under NOTIFY's 8,000 bytes. */
const PART = /.{1,7900}/g;
const RETRY_WAIT = SECOND;
/** A connection that the network has silently dropped is noticed within twice this. */
const CHECK_EVERY = 5 * SECOND;

/** PostgreSQL delivers one transaction's notifications together and in order, so a countdown is enough. */
function toPayloads(sender: string, signals: LiveSignal[]): string[] {
  const parts = Buffer.from(JSON.stringify(signals)).toString('base64').match(PART) ?? [];
  return parts.map((part, index) => `${sender} ${parts.length - index - 1} ${part}`);
}

function payloadReader(self: string, deliver: (signal: LiveSignal) => void) {
  const parts: string[] = [];
  return (payload: string) => {
    const [sender, partsLeft, part = ''] = payload.split(' ');
    if (sender === self) return;
    parts.push(part);
    if (partsLeft !== '0') return;
    (JSON.parse(Buffer.from(parts.splice(0).join(''), 'base64').toString()) as LiveSignal[]).forEach(deliver);
  };
}

/**
 * Signals cross to the other processes by NOTIFY inside the write itself, so no crash can commit a revocation
 * without sending it. PostgreSQL keeps nothing for a listener that is away, hence `onDisconnect`.
 */
export async function postgresBus(connectionString: string, logError: Context['logError']): Promise<LiveBus> {
  const local = inProcessBus();
  const self = randomToken(9);
  const unsent = new WeakMap<Tx, LiveSignal[]>();
  const disconnectListeners: (() => void)[] = [];
  const stopping = new AbortController();
  let connected = false;

  /** Returns when the connection fails or the bus closes. */
  async function listen(onListening: () => void): Promise<void> {
    const client = new pg.Client({
      connectionString,
      application_name: CHANNEL,
      connectionTimeoutMillis: CHECK_EVERY,
      query_timeout: CHECK_EVERY,
    });
    const read = payloadReader(self, (signal) => local.deliver(signal));
    const lost = new AbortController();
    client.on('error', (error) => lost.abort(error)).on('notification', ({ payload = '' }) => read(payload));
    const signal = AbortSignal.any([lost.signal, stopping.signal]);
    try {
      await client.connect();
      await client.query(`listen ${CHANNEL}`);
      connected = true;
      onListening();
      for (;;) {
        await pause(CHECK_EVERY, undefined, { signal });
        await client.query('select 1');
      }
    } catch (error) {
      if (connected && !stopping.signal.aborted) {
        logError(lost.signal.reason ?? error, 'listening to the other processes');
        disconnectListeners.forEach((listener) => listener());
      }
    }
    connected = false;
    await client.end();
  }

  async function keepListening(onTried: () => void): Promise<void> {
    while (!stopping.signal.aborted) {
      await listen(onTried);
      onTried();
      await pause(RETRY_WAIT, undefined, { signal: stopping.signal }).catch(() => {});
    }
  }
  let listening: Promise<void>;
  await new Promise<void>((onTried) => void (listening = keepListening(onTried)));

  return {
    publish(tx, signal) {
      local.publish(tx, signal);
      if (unsent.get(tx)?.push(signal)) return;
      const signals = [signal];
      unsent.set(tx, signals);
      (tx as PostgresTx).beforeCommit(() =>
        sql`select pg_notify(${CHANNEL}, part) from unnest(${toPayloads(self, signals)}::text[]) as part`.execute(tx),
      );
    },
    subscribe: (listener) => local.subscribe(listener),
    isConnected: () => connected,
    onDisconnect: (listener) => void disconnectListeners.push(listener),
    close() {
      stopping.abort();
      return listening;
    },
  };
}
