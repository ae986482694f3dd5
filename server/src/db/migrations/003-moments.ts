import { addIndex, belongsTo, goesWith, outlives, primary, required, startsAs } from '../columns';
import type { Db } from '../database';

export async function createMomentsTables(db: Db): Promise<void> {
  await db.schema
    .createTable('circles')
    .addColumn('id', 'text', primary)
    .addColumn('weddingId', 'text', belongsTo('weddings'))
    .addColumn('name', 'text', required)
    .addColumn('code', 'text', required)
    .addColumn('requestable', 'integer', required)
    .addColumn('createdAt', 'bigint', required)
    .addUniqueConstraint('circles_weddingId_code', ['weddingId', 'code'])
    .execute();

  await db.schema
    .createTable('circleMembers')
    .addColumn('circleId', 'text', belongsTo('circles'))
    .addColumn('guestId', 'text', belongsTo('guests'))
    .addColumn('status', 'text', required)
    .addColumn('needsApproval', 'integer', startsAs(0))
    .addColumn('updatedAt', 'bigint', required)
    .addPrimaryKeyConstraint('circleMembers_key', ['circleId', 'guestId'])
    .execute();
  await addIndex(db, 'circleMembers', 'guestId');

  await db.schema
    .createTable('media')
    .addColumn('id', 'text', primary)
    .addColumn('weddingId', 'text', belongsTo('weddings'))
    .addColumn('circleId', 'text', goesWith('circles'))
    .addColumn('uploaderGuestId', 'text', goesWith('guests'))
    .addColumn('uploaderHostId', 'text', goesWith('users'))
    .addColumn('side', 'text', required)
    .addColumn('kind', 'text', required)
    .addColumn('storageKey', 'text', required)
    .addColumn('thumbKey', 'text', required)
    .addColumn('caption', 'text', required)
    .addColumn('status', 'text', required)
    .addColumn('createdAt', 'bigint', required)
    .execute();
  await addIndex(db, 'media', 'weddingId', 'createdAt');
  await addIndex(db, 'media', 'circleId');
  await addIndex(db, 'media', 'uploaderGuestId');
  await addIndex(db, 'media', 'uploaderHostId');

  await db.schema
    .createTable('uploads')
    .addColumn('id', 'text', primary)
    .addColumn('weddingId', 'text', required)
    .addColumn('mediaId', 'text', outlives('media'))
    .addColumn('wishId', 'text', outlives('wishes'))
    .addColumn('bytes', 'bigint', startsAs(0))
    .addColumn('heldUntil', 'bigint', required)
    .execute();
  await addIndex(db, 'uploads', 'mediaId', 'wishId');
  await addIndex(db, 'uploads', 'wishId');

  await db.schema
    .createTable('departures')
    .addColumn('id', 'text', primary)
    .addColumn('weddingId', 'text', belongsTo('weddings'))
    .addColumn('name', 'text')
    .addColumn('leftAt', 'bigint', required)
    .execute();
  await addIndex(db, 'departures', 'weddingId');

  await db.schema
    .createTable('deletionRequests')
    .addColumn('id', 'text', primary)
    .addColumn('requesterId', 'text')
    .addColumn('status', 'text', required)
    .addColumn('createdAt', 'bigint', required)
    .execute();
  await addIndex(db, 'deletionRequests', 'status');
}
