import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import { SECOND } from '../lib/clock';
import type { Database, Tables, Tx } from './database';

export type PostgresTx = Tx & {
  /** Runs as the last part of this write. */
  beforeCommit(step: () => Promise<unknown>): void;
};

export function openPostgres(connectionString: string): Database {
  // Times, counts and sums all fit a JavaScript number, but pg returns them as strings.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);

  const pool = new pg.Pool({
    connectionString,
    types,
    connectionTimeoutMillis: 10 * SECOND,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10 * SECOND,
  });
  // A lost connection fails its query and leaves the pool. Unheard, its error event would end the process.
  const ignore = () => {};
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));

  const engine = 'postgres' as const;
  const db = Object.assign(new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) }), { engine });

  return {
    read: db,
    async write(work) {
      const effects: (() => void)[] = [];
      const afterCommit = (effect: () => void) => void effects.push(effect);
      const lastSteps: (() => Promise<unknown>)[] = [];
      const beforeCommit: PostgresTx['beforeCommit'] = (step) => void lastSteps.push(step);
      const result = await db.transaction().execute(async (tx) => {
        const outcome = await work(Object.assign(tx, { engine, afterCommit, beforeCommit }));
        for (const step of lastSteps) await step();
        return outcome;
      });
      for (const effect of effects) effect();
      return result;
    },
    close: () => db.destroy(),
  };
}
