import { addIndex, belongsTo, clustered, outlives, primary, required } from '../columns';
import type { Db } from '../database';

export async function createWeddingDayTables(db: Db): Promise<void> {
  await db.schema
    .createTable('checkIns')
    .addColumn('guestId', 'text', belongsTo('guests'))
    .addColumn('eventId', 'text', belongsTo('events'))
    .addColumn('checkedInAt', 'bigint', required)
    .addColumn('byUserId', 'text', outlives('users'))
    .addPrimaryKeyConstraint('checkIns_key', ['guestId', 'eventId'])
    .$call(clustered(db))
    .execute();
  await addIndex(db, 'checkIns', 'eventId');

  await db.schema
    .createTable('announcements')
    .addColumn('id', 'text', primary)
    .addColumn('weddingId', 'text', belongsTo('weddings'))
    .addColumn('title', 'text', required)
    .addColumn('body', 'text', required)
    .addColumn('urgent', 'integer', required)
    .addColumn('sentAt', 'bigint', required)
    .addColumn('byUserId', 'text', outlives('users'))
    .execute();
  await addIndex(db, 'announcements', 'weddingId', 'sentAt');

  await db.schema
    .createTable('songRequests')
    .addColumn('id', 'text', primary)
    .addColumn('weddingId', 'text', belongsTo('weddings'))
    .addColumn('guestId', 'text', belongsTo('guests'))
    .addColumn('title', 'text', required)
    .addColumn('artist', 'text', required)
    .addColumn('dedication', 'text', required)
    .addColumn('status', 'text', required)
    .addColumn('createdAt', 'bigint', required)
    .execute();
  await addIndex(db, 'songRequests', 'weddingId', 'createdAt');
  await addIndex(db, 'songRequests', 'guestId');

  await db.schema
    .createTable('wishes')
    .addColumn('id', 'text', primary)
    .addColumn('weddingId', 'text', belongsTo('weddings'))
    .addColumn('guestId', 'text', belongsTo('guests'))
    .addColumn('text', 'text', required)
    .addColumn('photoKey', 'text')
    .addColumn('createdAt', 'bigint', required)
    .execute();
  await addIndex(db, 'wishes', 'weddingId', 'createdAt');
  await addIndex(db, 'wishes', 'guestId');

  await db.schema
    .createTable('lineupItems')
    .addColumn('id', 'text', primary)
    .addColumn('eventId', 'text', belongsTo('events'))
    .addColumn('title', 'text', required)
    .addColumn('performers', 'text', required)
    .addColumn('song', 'text', required)
    .addColumn('durationMin', 'integer', required)
    .addColumn('position', 'integer', required)
    .execute();
  await addIndex(db, 'lineupItems', 'eventId', 'position');

  await db.schema
    .createTable('deviceTokens')
    .addColumn('weddingId', 'text', belongsTo('weddings'))
    .addColumn('pushChannelId', 'text', required)
    .addColumn('ownerId', 'text', required)
    .addColumn('sessionId', 'text', belongsTo('sessions'))
    .addColumn('platform', 'text', required)
    .addPrimaryKeyConstraint('deviceTokens_key', ['weddingId', 'pushChannelId'])
    .execute();
  await addIndex(db, 'deviceTokens', 'ownerId');
  await addIndex(db, 'deviceTokens', 'sessionId');
}
