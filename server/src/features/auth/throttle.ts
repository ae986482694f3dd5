import type { Database, Tx } from '../../db/database';
import { MINUTE } from '../../lib/clock';
import { digest } from '../../lib/random';
import { Refusal } from '../../lib/refusal';

export interface ThrottleRule {
  /** What is counted, such as `code-device:<id>`. Only its digest is stored. */
  subject: string;
  /** This many within the window lock the subject for one more window. */
  max: number;
  windowMs: number;
}

export interface Throttle {
  /** A `locked` refusal while any of the rules is locked. */
  refusal(): Refusal | undefined;
  count(): Promise<void>;
}

/** A write that returns its refusal, to be thrown after the commit: throwing inside would undo the count of tries. */
export async function countedTry<Result>(
  db: Database,
  attempt: (tx: Tx) => Promise<Result | Refusal>,
): Promise<Result> {
  const outcome = await db.write(attempt);
  if (outcome instanceof Refusal) throw outcome;
  return outcome;
}

/** Holds the rules' rows until the write ends, so parallel tries are counted one by one. */
export async function throttle(tx: Tx, rules: ThrottleRule[], now: number): Promise<Throttle> {
  const states: (ThrottleRule & { key: string; times: number[]; lockedUntil: number })[] = [];
  for (const rule of rules) {
    const key = digest(rule.subject);
    const { times, lockedUntil } = await tx
      .insertInto('throttles')
      .values({ key, times: '[]', lockedUntil: 0, expiresAt: now })
      .onConflict((taken) => taken.column('key').doUpdateSet({ key }))
      .returning(['times', 'lockedUntil'])
      .executeTakeFirstOrThrow();
    const recent = (JSON.parse(times) as number[]).filter((time) => time > now - rule.windowMs);
    states.push({ ...rule, key, times: recent, lockedUntil });
  }

  return {
    refusal() {
      const msLeft = Math.max(...states.map(({ lockedUntil }) => lockedUntil - now));
      return msLeft > 0 ? new Refusal('locked', { minutesLeft: Math.ceil(msLeft / MINUTE) }) : undefined;
    },
    async count() {
      for (const state of states) {
        const expiresAt = now + state.windowMs;
        if (state.times.push(now) >= state.max) state.lockedUntil = expiresAt;
        await tx
          .updateTable('throttles')
          .set({ times: JSON.stringify(state.times), lockedUntil: state.lockedUntil, expiresAt })
          .where('key', '=', state.key)
          .execute();
      }
    },
  };
}
