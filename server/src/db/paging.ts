import { limits } from '@wedding/contract/limits';
import type { List } from '@wedding/contract/schemas/common';
import { sql, type SelectQueryBuilder, type SqlBool } from 'kysely';

const feed = { order: 'desc', after: sql`<`, size: 60 } as const;
const queue = { order: 'asc', after: sql`>`, size: limits.pageSize } as const;
const pagings = { media: feed, wishes: feed, songRequests: queue };

/** One page in order of time. The cursor names the last row, so that new rows shift nothing. */
export async function pageByTime<
  Tables,
  Names extends keyof Tables,
  Row extends { id: string; createdAt: number },
  Item,
>(
  query: SelectQueryBuilder<Tables, Names, Row>,
  table: keyof typeof pagings,
  cursor: string | undefined,
  present: (row: Row) => Item,
): Promise<List<Item>> {
  const { order, after, size } = pagings[table];
  const [createdAt, id] = [sql.ref(`${table}.createdAt`), sql.ref(`${table}.id`)];
  const [lastTime, lastId] = cursor?.split('_') ?? [];
  const rest = cursor
    ? query.where(sql<SqlBool>`(${createdAt}, ${id}) ${after} (${Number(lastTime)}, ${lastId})`)
    : query;
  const rows = (await rest
    .orderBy(createdAt, order)
    .orderBy(id, order)
    .limit(size + 1)
    .execute()) as Row[];
  const last = rows.length > size ? rows[size - 1] : undefined;
  return { items: rows.slice(0, size).map(present), nextCursor: last && `${last.createdAt}_${last.id}` };
}
