import type { Database } from '../db/database';
import { SECOND, type Clock } from './clock';

const TICK = 30 * SECOND;

interface Job {
  name: string;
  everyMs: number;
  run: () => Promise<unknown>;
}

/**
 * Periodic work. A process claims each turn in the database, so one of several runs it.
 * A turn that is cut short waits for the next, so a job must be safe to repeat.
 */
export class Jobs {
  private readonly jobs: Job[] = [];
  private timer?: NodeJS.Timeout;
  private running: Promise<void> = Promise.resolve();

  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly onError: (error: unknown, job: string) => void,
  ) {}

  every(name: string, everyMs: number, run: Job['run']): void {
    this.jobs.push({ name, everyMs, run });
  }

  start(): void {
    this.timer = setInterval(() => void this.runDue(), TICK);
    void this.runDue();
  }

  /** Resolves when every job that is due by the clock has run. */
  runDue(): Promise<void> {
    this.running = this.running.then(async () => {
      for (const job of this.jobs) await this.runIfDue(job).catch((error) => this.onError(error, job.name));
    });
    return this.running;
  }

  async stop(): Promise<void> {
    clearInterval(this.timer);
    await this.running;
  }

  private async runIfDue({ name, everyMs, run }: Job): Promise<void> {
    const now = this.clock.now();
    const dueAt = now + everyMs;
    const claimed = await this.db.write((tx) =>
      tx
        .insertInto('jobTurns')
        .values({ name, dueAt })
        .onConflict((taken) => taken.column('name').doUpdateSet({ dueAt }).where('jobTurns.dueAt', '<=', now))
        .returning('name')
        .executeTakeFirst(),
    );
    if (claimed) await run();
  }
}
