import { z } from 'zod';
import type { Feature } from '../context';
import { route } from '../http/route';
import { DAY, HOUR } from '../lib/clock';

/** Long enough for an upload that waited in a phone's queue. */
const IDEMPOTENCY_KEY_LIFE = 30 * DAY;

export const upkeep: Feature = (app, { db, clock, jobs }) => {
  route(app, {
    method: 'GET',
    url: '/health',
    summary: 'Whether the server can reach its database',
    access: 'public',
    response: z.object({ status: z.literal('ok') }),
    async handler() {
      await db.read.selectFrom('migrations').select('name').limit(1).execute();
      return { status: 'ok' as const };
    },
  });

  jobs.every('forget-expired', HOUR, () =>
    db.write(async (tx) => {
      const now = clock.now();
      await tx.deleteFrom('throttles').where('expiresAt', '<', now).execute();
      await tx
        .deleteFrom('oneTimeCodes')
        .where('sentAt', '<', now - DAY)
        .execute();
      await tx
        .deleteFrom('idempotencyKeys')
        .where('createdAt', '<', now - IDEMPOTENCY_KEY_LIFE)
        .execute();
    }),
  );
};
