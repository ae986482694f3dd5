import { limits } from '@wedding/contract/limits';
import type { List } from '@wedding/contract/schemas/common';
import type { Guest } from '@wedding/contract/schemas/guests';
import type { Context } from '../../context';
import type { Db } from '../../db/database';
import { JsonText } from '../../http/route';
import { keptJson } from '../../lib/kept-json';
import { found, invalidField } from '../../lib/refusal';
import type { WeddingSnapshot } from '../weddings/snapshot';
import { toGuest } from './present';
import { guestRecords, hostPhonesOf, type GuestRecord } from './records';

interface Selection {
  cursor?: string;
  ids?: string[];
}

/** One page of guests, in the order in which they were added. */
async function recordPage(db: Db, weddingId: string, { cursor, ids }: Selection): Promise<List<GuestRecord>> {
  if (cursor && !/^\d{1,9}$/.test(cursor)) throw invalidField('cursor');
  if (ids?.length === 0) return { items: [] };

  let query = guestRecords(db, weddingId).orderBy('position');
  if (cursor) query = query.where('position', '>=', Number(cursor));
  if (ids) query = query.where('id', 'in', ids);
  const items = await query.limit(limits.pageSize + 1).execute();
  const [next] = items.splice(limits.pageSize);
  return { items, ...(next && { nextCursor: String(next.position) }) };
}

export async function guestPage(
  context: Context,
  snapshot: WeddingSnapshot,
  selection: Selection,
): Promise<List<Guest>> {
  const page = await recordPage(context.db.read, snapshot.wedding.id, selection);
  const hostPhones = await hostPhonesOf(context.db.read, snapshot.wedding.id);
  return { ...page, items: page.items.map((record) => toGuest(context, snapshot, hostPhones, record)) };
}

const comma = Buffer.from(',');

/** The same page as JSON, in which only the guests who have changed are written anew. */
export async function guestPageJson(
  context: Context,
  snapshot: WeddingSnapshot,
  selection: Selection,
): Promise<JsonText<List<Guest>>> {
  const { items, nextCursor } = await recordPage(context.db.read, snapshot.wedding.id, selection);
  const hostPhones = await hostPhonesOf(context.db.read, snapshot.wedding.id);
  const setting = JSON.stringify([context.publicUrl, snapshot.wedding.revision, hostPhones]);
  const parts = items.flatMap((record) => {
    const { id, details, exceptions, answers, checkIns } = record;
    const sources = [setting, details, exceptions, answers, checkIns];
    return [
      comma,
      keptJson(`guest ${id}`, sources, () => JSON.stringify(toGuest(context, snapshot, hostPhones, record))),
    ];
  });
  const ending = nextCursor ? `],"nextCursor":"${nextCursor}"}` : ']}';
  return new JsonText(Buffer.concat([Buffer.from('{"items":['), ...parts.slice(1), Buffer.from(ending)]));
}

export const guestById = async (context: Context, snapshot: WeddingSnapshot, id: string): Promise<Guest> =>
  found((await guestPage(context, snapshot, { ids: [id] })).items[0]);
