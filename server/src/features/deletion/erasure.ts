import { departureNameDays } from '@wedding/contract/rules/media';
import Sqlite from 'better-sqlite3';
import type { Context, Feature } from '../../context';
import type { Tx } from '../../db/database';
import { sqlitePath } from '../../db/open';
import { DAY, HOUR } from '../../lib/clock';
import { digest } from '../../lib/random';
import { wrongCircleCodes } from '../circles/membership';
import { sweepFiles } from '../media/uploads';

/** Deleting the row takes all that refers to it. The other statements are for what has no such reference. */
async function eraseGuest(tx: Tx, guestId: string): Promise<void> {
  const created = tx
    .selectFrom('media')
    .select('id')
    .where('uploaderGuestId', '=', guestId)
    .union(tx.selectFrom('wishes').select('id').where('guestId', '=', guestId))
    .union(tx.selectFrom('songRequests').select('id').where('guestId', '=', guestId));
  await tx
    .deleteFrom('idempotencyKeys')
    .where((row) => row('resultId', '=', guestId).or('resultId', 'in', created))
    .execute();
  await tx
    .deleteFrom('throttles')
    .where('key', '=', digest(wrongCircleCodes(guestId).subject))
    .execute();
  // The sessions stay, empty, so that the guest's other phones are told that the invite has ended.
  await tx.updateTable('sessions').set({ inviteCode: null }).where('guestId', '=', guestId).execute();
  await tx.deleteFrom('guests').where('id', '=', guestId).execute();
}

/** Gives how many there were. */
async function fulfilRequests({ db }: Context): Promise<number> {
  const open = await db.read.selectFrom('deletionRequests').selectAll().where('status', '=', 'open').execute();
  for (const { id, requesterId } of open) {
    await db.write(async (tx) => {
      // A host's id matches no guest: their rows went with the request.
      if (requesterId) await eraseGuest(tx, requesterId);
      await tx
        .updateTable('deletionRequests')
        .set({ status: 'done', requesterId: null })
        .where('id', '=', id)
        .execute();
    });
  }
  return open.length;
}

const forgetOldNames = ({ db, clock }: Context) =>
  db.write((tx) =>
    tx
      .updateTable('departures')
      .set({ name: null })
      .where('name', 'is not', null)
      .where('leftAt', '<=', clock.now() - departureNameDays * DAY)
      .execute(),
  );

/** SQLite's log holds old copies of erased rows. If the database is busy, they stay until the hourly turn. */
function emptyWriteLog({ db, settings }: Context): void {
  if (db.read.engine !== 'sqlite') return;
  const file = new Sqlite(sqlitePath(settings.dataDir), { timeout: 0 });
  try {
    file.pragma('wal_checkpoint(TRUNCATE)');
  } finally {
    file.close();
  }
}

export const erasure: Feature = (_app, context) => {
  const { jobs, bus } = context;
  jobs.every('erase', 0, async () => {
    if ((await fulfilRequests(context)) > 0) emptyWriteLog(context);
    await sweepFiles(context);
  });
  jobs.every('forget-departed-names', HOUR, async () => {
    await forgetOldNames(context);
    emptyWriteLog(context);
  });
  // When someone loses access they may have been deleted, and their files shouldn't wait for the next turn.
  bus.subscribe((signal) => {
    if ('end' in signal && !('sessionId' in signal.end)) void jobs.runDue();
  });
};
