import { limits } from '@wedding/contract/limits';
import type { List } from '@wedding/contract/schemas/common';
import type { Guest } from '@wedding/contract/schemas/guests';
import type { Context } from '../../context';
import { found, invalidField } from '../../lib/refusal';
import type { WeddingSnapshot } from '../weddings/snapshot';
import { toGuests } from './present';
import { listedGuests } from './queries';

/** One page of guests, in the order in which they were added. */
export async function guestPage(
  context: Context,
  snapshot: WeddingSnapshot,
  { cursor, ids }: { cursor?: string; ids?: string[] } = {},
): Promise<List<Guest>> {
  if (cursor && !/^\d{1,9}$/.test(cursor)) throw invalidField('cursor');
  if (ids?.length === 0) return { items: [] };

  let query = listedGuests(context.db.read, snapshot.wedding.id).selectAll().orderBy('position');
  if (cursor) query = query.where('position', '>=', Number(cursor));
  if (ids) query = query.where('id', 'in', ids);
  const rows = await query.limit(limits.pageSize + 1).execute();
  const [next] = rows.splice(limits.pageSize);
  return { items: await toGuests(context, snapshot, rows), ...(next && { nextCursor: String(next.position) }) };
}

export const guestById = async (context: Context, snapshot: WeddingSnapshot, id: string): Promise<Guest> =>
  found((await guestPage(context, snapshot, { ids: [id] })).items[0]);
