import { randomUUID } from 'node:crypto';
import type { Tx } from '../../db/database';
import { prepared } from '../../db/prepared';
import { digest, randomToken } from '../../lib/random';

/** Safe to store and to put in a signed address: it cannot be turned back into the token. */
export const sessionIdOf = digest;

export async function openSession(
  tx: Tx,
  owner: { userId: string } | { guestId: string; inviteCode: string },
  now: number,
): Promise<string> {
  const token = randomToken(32);
  await tx
    .insertInto('sessions')
    .values({ id: sessionIdOf(token), ...owner, createdAt: now })
    .execute();
  return token;
}

export const deleteSession = (tx: Tx, sessionId: string) =>
  tx.deleteFrom('sessions').where('id', '=', sessionId).execute();

/** The guest's columns are null unless the code that opened the session is still theirs and active. */
export const findSession = prepared((db, { sessionId }: { sessionId: string }) =>
  db
    .selectFrom('sessions')
    .leftJoin('guests', (join) =>
      join
        .onRef('guests.id', '=', 'sessions.guestId')
        .onRef('guests.inviteCode', '=', 'sessions.inviteCode')
        .on('guests.codeStatus', '=', 'active')
        .on('guests.deletedAt', 'is', null),
    )
    .leftJoin('weddings', 'weddings.id', 'guests.weddingId')
    .select(['sessions.userId', 'guests.id', 'guests.name', 'guests.side', 'guests.inviteCode'])
    .select(['guests.weddingId', 'weddings.revision'])
    .where('sessions.id', '=', sessionId),
);

export const membershipsOf = prepared((db, { userId }: { userId: string }) =>
  db
    .selectFrom('hostMembers')
    .innerJoin('weddings', 'weddings.id', 'hostMembers.weddingId')
    .select(['weddings.id', 'weddings.revision', 'hostMembers.role'])
    .where('hostMembers.userId', '=', userId),
);

/** The account of this phone, made now if there is none: a co-host can be added before ever signing in. */
export async function userIdFor(tx: Tx, phone: string, now: number): Promise<string> {
  const { id } = await tx
    .insertInto('users')
    .values({ id: randomUUID(), phone, createdAt: now })
    .onConflict((taken) => taken.column('phone').doUpdateSet({ phone }))
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}
