import { limits } from '@wedding/contract/limits';
import type { List } from '@wedding/contract/schemas/common';
import type { Guest } from '@wedding/contract/schemas/guests';
import type { Context } from '../../context';
import type { Db } from '../../db/database';
import { JsonText } from '../../http/route';
import { keptJson } from '../../lib/kept-json';
import { digest } from '../../lib/random';
import { found, invalidField } from '../../lib/refusal';
import type { WeddingSnapshot } from '../weddings/snapshot';
import { toGuest } from './present';
import { guestRecords, readListSetting, type GuestRecord } from './records';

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

const readPage = (context: Context, snapshot: WeddingSnapshot, selection: Selection) =>
  Promise.all([recordPage(context.db.read, snapshot.wedding.id, selection), readListSetting(context, snapshot)]);

export async function guestPage(
  context: Context,
  snapshot: WeddingSnapshot,
  selection: Selection,
): Promise<List<Guest>> {
  const [page, setting] = await readPage(context, snapshot, selection);
  return { ...page, items: page.items.map((record) => toGuest(setting, record)) };
}

const comma = Buffer.from(',');

function listJson(items: Buffer[], nextCursor: string): Buffer {
  const ending = nextCursor ? `],"nextCursor":"${nextCursor}"}` : ']}';
  return Buffer.concat([
    Buffer.from('{"items":['),
    ...items.flatMap((item) => [comma, item]).slice(1),
    Buffer.from(ending),
  ]);
}

const sourcesOf = (guest: GuestRecord) => [guest.id, guest.details, guest.exceptions, guest.answers, guest.checkIns];

/** The same page as JSON. It is put together only if it has changed, and only its changed guests are written anew. */
export async function guestPageJson(
  context: Context,
  snapshot: WeddingSnapshot,
  selection: Selection,
): Promise<JsonText<List<Guest>>> {
  const [{ items, nextCursor = '' }, setting] = await readPage(context, snapshot, selection);
  const shared = digest(JSON.stringify(setting));
  const guestJson = (record: GuestRecord) =>
    keptJson(`guest ${record.id}`, [shared, ...sourcesOf(record)], () => JSON.stringify(toGuest(setting, record)));
  const key = `${items.length} guests from ${items[0]?.id}`;
  const sources = [shared, nextCursor, ...items.flatMap(sourcesOf)];
  return new JsonText(keptJson(key, sources, () => listJson(items.map(guestJson), nextCursor)));
}

export const guestById = async (context: Context, snapshot: WeddingSnapshot, id: string): Promise<Guest> =>
  found((await guestPage(context, snapshot, { ids: [id] })).items[0]);
