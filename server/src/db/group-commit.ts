import { setImmediate as nextTurn } from 'node:timers/promises';
import type Sqlite from 'better-sqlite3';
import type { Database, Db, Tx } from './database';

/** Lets requests that have already arrived pass the gate and join in. On an idle server a turn takes microseconds. */
const TURNS_TO_GATHER = 4;

interface WaitingWrite {
  work: (tx: Tx) => Promise<unknown>;
  resolve: (result: never) => void;
  reject: (error: unknown) => void;
}

/**
 * Writes that arrive together share one transaction, and so one flush to disk. Each has a savepoint,
 * so its failure undoes only itself, and none resolves before the COMMIT.
 */
export function groupCommit(file: Sqlite.Database, db: Db) {
  const command = (text: string) => {
    const statement = file.prepare(text);
    return () => void statement.run();
  };
  const begin = command('begin immediate');
  const commit = command('commit');
  const rollBack = command('rollback');
  const save = command('savepoint work');
  const release = command('release work');
  const undo = command('rollback to work');

  let waiting: WaitingWrite[] = [];
  let draining: Promise<void> | undefined;
  let effects: (() => void)[] = [];
  const tx: Tx = Object.assign(db, { afterCommit: (effect: () => void) => void effects.push(effect) });

  async function runTogether(group: WaitingWrite[]): Promise<void> {
    effects = [];
    begin();
    for (const { work, resolve, reject } of group) {
      const effectsBefore = effects.length;
      save();
      try {
        const result = await work(tx);
        effects.push(() => resolve(result as never));
      } catch (error) {
        // On a full disk SQLite abandons the whole transaction.
        if (!file.inTransaction) throw error;
        undo();
        effects.length = effectsBefore;
        effects.push(() => reject(error));
      }
      release();
    }
    commit();
    for (const effect of effects) queueMicrotask(effect);
  }

  async function drain(): Promise<void> {
    while (waiting.length > 0) {
      for (let turn = 0; turn < TURNS_TO_GATHER; turn++) await nextTurn();
      const group = waiting;
      waiting = [];
      await runTogether(group).catch((error) => {
        for (const { reject } of group) reject(error);
        if (file.inTransaction) rollBack();
      });
    }
    draining = undefined;
  }

  const write: Database['write'] = (work) =>
    new Promise((resolve, reject) => {
      waiting.push({ work, resolve, reject });
      draining ??= drain();
    });

  return { write, drained: async () => draining };
}
