import { setImmediate as nextTurn } from 'node:timers/promises';

interface WaitingRead<Connection> {
  work: (connection: Connection) => unknown;
  resolve: (result: never) => void;
  reject: (error: unknown) => void;
}

/** Unlike a plain `await`, this lets every chain of promises that can go on do so first. */
const endOfTurn = () => new Promise<void>((resolve) => process.nextTick(resolve));

/**
 * Reads that arrive together share one transaction, since taking and freeing SQLite's lock costs more than a lookup.
 * It begins after the last of them has arrived, so none sees older rows than it would have alone.
 */
export function groupReads<Connection>(inTransaction: (reads: (connection: Connection) => void) => void) {
  const waiting: WaitingRead<Connection>[] = [];
  let draining: Promise<void> | undefined;

  function runTogether(group: WaitingRead<Connection>[]): void {
    try {
      inTransaction((connection) => {
        for (const { work, resolve, reject } of group) {
          try {
            resolve(work(connection) as never);
          } catch (error) {
            reject(error);
          }
        }
      });
    } catch (error) {
      for (const { reject } of group) reject(error);
    }
  }

  async function drain(): Promise<void> {
    await nextTurn();
    // A request's later reads follow in the same turn, or each would wait for a slice of a long import.
    while (waiting.length > 0) {
      runTogether(waiting.splice(0));
      await endOfTurn();
    }
    draining = undefined;
  }

  return <Result>(work: (connection: Connection) => Result) =>
    new Promise<Result>((resolve, reject) => {
      waiting.push({ work, resolve, reject });
      draining ??= drain();
    });
}
