import { addIndex, belongsTo, clustered, goesWith, outlives, primary, required, startsAs } from '../columns';
import type { Db } from '../database';

export async function createCoreTables(db: Db): Promise<void> {
  await createHousekeeping(db);
  await createWeddings(db);
  await createGuests(db);
  await createSignIn(db);
}

async function createHousekeeping(db: Db): Promise<void> {
  await db.schema
    .createTable('secrets')
    .addColumn('name', 'text', primary)
    .addColumn('value', 'text', required)
    .execute();

  await db.schema
    .createTable('jobTurns')
    .addColumn('name', 'text', primary)
    .addColumn('dueAt', 'bigint', required)
    .execute();

  await db.schema
    .createTable('throttles')
    .addColumn('key', 'text', primary)
    .addColumn('times', 'text', required)
    .addColumn('lockedUntil', 'bigint', required)
    .addColumn('expiresAt', 'bigint', required)
    .execute();

  await db.schema
    .createTable('idempotencyKeys')
    .addColumn('key', 'text', primary)
    .addColumn('resultId', 'text', required)
    .addColumn('createdAt', 'bigint', required)
    .execute();
}

async function createWeddings(db: Db): Promise<void> {
  await db.schema
    .createTable('users')
    .addColumn('id', 'text', primary)
    .addColumn('phone', 'text', required)
    .addColumn('createdAt', 'bigint', required)
    .addUniqueConstraint('users_phone', ['phone'])
    .execute();

  await db.schema
    .createTable('weddings')
    .addColumn('id', 'text', primary)
    .addColumn('slug', 'text', required)
    .addColumn('revision', 'text', required)
    .addColumn('ownTitle', 'text', required)
    .addColumn('partnerA', 'text', required)
    .addColumn('partnerB', 'text', required)
    .addColumn('partnerAHindi', 'text', startsAs(''))
    .addColumn('partnerBHindi', 'text', startsAs(''))
    .addColumn('startDate', 'text', required)
    .addColumn('endDate', 'text', required)
    .addColumn('timeZone', 'text', required)
    .addColumn('moderationOn', 'integer', required)
    .addColumn('city', 'text', startsAs(''))
    .addColumn('cityHindi', 'text', startsAs(''))
    .addColumn('replyBy', 'text')
    .addColumn('contactName', 'text', startsAs(''))
    .addColumn('contactPhone', 'text')
    .addColumn('cardDesign', 'text', startsAs('sindoor'))
    .addColumn('cardLanguage', 'text', startsAs('en'))
    .addColumn('cardLine', 'text', startsAs(''))
    .addColumn('inviteMessage', 'text', startsAs(''))
    .addColumn('mealChoices', 'text', required)
    .addColumn('createdBy', 'text', required)
    .addColumn('createdAt', 'bigint', required)
    .addUniqueConstraint('weddings_slug', ['slug'])
    .execute();

  await db.schema
    .createTable('hostMembers')
    .addColumn('weddingId', 'text', belongsTo('weddings'))
    .addColumn('userId', 'text', belongsTo('users'))
    .addColumn('role', 'text', required)
    .addColumn('createdAt', 'bigint', required)
    .addPrimaryKeyConstraint('hostMembers_key', ['userId', 'weddingId'])
    .execute();
  await addIndex(db, 'hostMembers', 'weddingId');

  await db.schema
    .createTable('events')
    .addColumn('id', 'text', primary)
    .addColumn('weddingId', 'text', belongsTo('weddings'))
    .addColumn('name', 'text', required)
    .addColumn('nameHindi', 'text', startsAs(''))
    .addColumn('type', 'text', required)
    .addColumn('startsAt', 'bigint', required)
    .addColumn('endsAt', 'bigint', required)
    .addColumn('venue', 'text', required)
    .addColumn('address', 'text', startsAs(''))
    .addColumn('latitude', 'double precision')
    .addColumn('longitude', 'double precision')
    .addColumn('dressCode', 'text', startsAs(''))
    .addColumn('notes', 'text', startsAs(''))
    .addColumn('audience', 'text', required)
    .addColumn('mealsOn', 'integer', required)
    .addColumn('sortOrder', 'integer', required)
    .addColumn('editCount', 'integer', startsAs(0))
    .addColumn('updatedAt', 'bigint', required)
    .execute();
  await addIndex(db, 'events', 'weddingId');
}

async function createGuests(db: Db): Promise<void> {
  await db.schema.createTable('issuedCodes').addColumn('code', 'text', primary).$call(clustered(db)).execute();

  await db.schema
    .createTable('guests')
    .addColumn('id', 'text', primary)
    .addColumn('weddingId', 'text', belongsTo('weddings'))
    .addColumn('position', 'integer', required)
    .addColumn('name', 'text', required)
    .addColumn('phone', 'text')
    .addColumn('side', 'text', required)
    .addColumn('partySizeMax', 'integer', required)
    .addColumn('language', 'text')
    .addColumn('note', 'text', startsAs(''))
    .addColumn('inviteCode', 'text', required)
    .addColumn('codeStatus', 'text', startsAs('active'))
    .addColumn('codeRenewed', 'integer', startsAs(0))
    .addColumn('qrToken', 'text', required)
    .addColumn('invitedAt', 'bigint')
    .addColumn('remindedAt', 'bigint')
    .addColumn('lastSeenAt', 'bigint')
    .addColumn('deletedAt', 'bigint')
    .addUniqueConstraint('guests_inviteCode', ['inviteCode'])
    .addUniqueConstraint('guests_qrToken', ['qrToken'])
    .execute();
  await addIndex(db, 'guests', 'weddingId', 'position');

  await db.schema
    .createTable('invitationExceptions')
    .addColumn('guestId', 'text', belongsTo('guests'))
    .addColumn('eventId', 'text', belongsTo('events'))
    .addColumn('invited', 'integer', required)
    .addPrimaryKeyConstraint('invitationExceptions_key', ['guestId', 'eventId'])
    .$call(clustered(db))
    .execute();
  await addIndex(db, 'invitationExceptions', 'eventId');

  await db.schema
    .createTable('rsvps')
    .addColumn('guestId', 'text', belongsTo('guests'))
    .addColumn('eventId', 'text', belongsTo('events'))
    .addColumn('status', 'text', required)
    .addColumn('headcount', 'integer', required)
    .addColumn('meals', 'text', required)
    .addColumn('updatedAt', 'bigint', required)
    .addColumn('recordedBy', 'text')
    .addColumn('tapSession', 'text')
    .addColumn('tapSequence', 'bigint')
    .addPrimaryKeyConstraint('rsvps_key', ['guestId', 'eventId'])
    .$call(clustered(db))
    .execute();
  await addIndex(db, 'rsvps', 'eventId');
}

async function createSignIn(db: Db): Promise<void> {
  await db.schema
    .createTable('oneTimeCodes')
    .addColumn('phoneKey', 'text', primary)
    .addColumn('codeHash', 'text', required)
    .addColumn('triesLeft', 'integer', required)
    .addColumn('sentAt', 'bigint', required)
    .execute();

  await db.schema
    .createTable('sessions')
    .addColumn('id', 'text', primary)
    .addColumn('userId', 'text', goesWith('users'))
    .addColumn('guestId', 'text', outlives('guests'))
    .addColumn('inviteCode', 'text')
    .addColumn('createdAt', 'bigint', required)
    .$call(clustered(db))
    .execute();
  await addIndex(db, 'sessions', 'userId');
  await addIndex(db, 'sessions', 'guestId');
}
