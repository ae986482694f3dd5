import { randomUUID } from 'node:crypto';
import type { Announcement, NewAnnouncement } from '@wedding/contract/schemas/announcements';
import type { LiveAudience } from '../../adapters/live-bus';
import type { Context } from '../../context';
import { flag } from '../../db/columns';
import type { Db, Tables, Tx } from '../../db/database';
import type { WeddingRow } from '../../db/tables/core';
import { found } from '../../lib/refusal';
import { toVenueTime } from '../../lib/venue-time';
import { activeGuests } from '../guests/queries';

const everyone: LiveAudience = { hosts: true, guests: 'all' };

const announcementsOf = (db: Db, weddingId: string) =>
  db.selectFrom('announcements').selectAll().where('weddingId', '=', weddingId);

const toAnnouncement = (row: Tables['announcements'], timeZone: string): Announcement => ({
  ...row,
  urgent: row.urgent === 1,
  sentAt: toVenueTime(row.sentAt, timeZone),
});

export async function listAnnouncements(db: Db, { id, timeZone }: WeddingRow): Promise<Announcement[]> {
  const rows = await announcementsOf(db, id).orderBy('sentAt', 'desc').orderBy('id').execute();
  return rows.map((row) => toAnnouncement(row, timeZone));
}

export const readAnnouncement = async (db: Db, wedding: WeddingRow, id: string): Promise<Announcement> =>
  toAnnouncement(
    found(await announcementsOf(db, wedding.id).where('id', '=', id).executeTakeFirst()),
    wedding.timeZone,
  );

export async function sendAnnouncement(
  { clock, live, push, logError }: Context,
  tx: Tx,
  weddingId: string,
  byUserId: string,
  { title, body, urgent }: NewAnnouncement,
): Promise<string> {
  const id = randomUUID();
  await tx
    .insertInto('announcements')
    .values({ id, weddingId, title, body, urgent: flag(urgent), sentAt: clock.now(), byUserId })
    .execute();
  live.send(tx, weddingId, everyone, { type: 'announcement.new', data: { id, title, body, urgent } });

  const guestIds = (await activeGuests(tx, weddingId).select('id').execute()).map((guest) => guest.id);
  // The announcement stands even if the channel fails, since guests also get it in the app.
  tx.afterCommit(() => {
    push
      .send(guestIds, { title, body }, urgent ? 'high' : 'normal')
      .catch((error) => logError(error, 'sending a push'));
  });
  return id;
}

export const deleteAnnouncement = ({ db, live }: Context, weddingId: string, id: string): Promise<void> =>
  db.write(async (tx) => {
    const deletion = tx.deleteFrom('announcements').where('weddingId', '=', weddingId).where('id', '=', id);
    found(await deletion.returning('id').executeTakeFirst());
    live.send(tx, weddingId, everyone, { type: 'announcement.deleted', data: { id } });
  });
