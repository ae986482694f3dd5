import type { List } from '@wedding/contract/schemas/common';
import { sql, type SelectQueryBuilder, type SqlBool } from 'kysely';

const PAGE_SIZE = 60;

/** One page, newest first. The cursor names the last row, so that new rows shift nothing. */
export async function newestFirst<
  Tables,
  Names extends keyof Tables,
  Row extends { id: string; createdAt: number },
  Item,
>(
  query: SelectQueryBuilder<Tables, Names, Row>,
  table: 'media' | 'wishes',
  cursor: string | undefined,
  present: (row: Row) => Item,
): Promise<List<Item>> {
  const [createdAt, id] = [sql.ref(`${table}.createdAt`), sql.ref(`${table}.id`)];
  const [lastTime, lastId] = cursor?.split('_') ?? [];
  const rest = cursor ? query.where(sql<SqlBool>`(${createdAt}, ${id}) < (${Number(lastTime)}, ${lastId})`) : query;
  const rows = (await rest
    .orderBy(createdAt, 'desc')
    .orderBy(id, 'desc')
    .limit(PAGE_SIZE + 1)
    .execute()) as Row[];
  const last = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined;
  return { items: rows.slice(0, PAGE_SIZE).map(present), nextCursor: last && `${last.createdAt}_${last.id}` };
}
