import type { Db } from '../../db/database';

export const findWeddingBySlug = (db: Db, slug: string) =>
  db.selectFrom('weddings').selectAll().where('slug', '=', slug).executeTakeFirst();
