import type { Db } from '../../db/database';
import type { GuestRow } from '../../db/tables/core';
import { found } from '../../lib/refusal';

/** Where every query on a wedding's guests starts. It leaves out those who asked for deletion. */
export const listedGuests = (db: Db, weddingId: string) =>
  db.selectFrom('guests').where('guests.weddingId', '=', weddingId).where('guests.deletedAt', 'is', null);

/** The guests who count in totals. */
export const activeGuests = (db: Db, weddingId: string) =>
  listedGuests(db, weddingId).where('guests.codeStatus', '=', 'active');

export const readGuest = async (db: Db, weddingId: string, id: string): Promise<GuestRow> =>
  found(await listedGuests(db, weddingId).selectAll().where('id', '=', id).executeTakeFirst());
