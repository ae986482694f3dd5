import { inviteCodeLength } from '@wedding/contract/rules/invite-code';
import type { Db, Tx } from '../../db/database';
import { randomCode, randomToken } from '../../lib/random';

const CODES_PER_STATEMENT = 500;

/** Codes that no wedding has ever used. */
export async function issueCodes(tx: Tx, count: number): Promise<string[]> {
  const codes: string[] = [];
  while (codes.length < count) {
    const length = Math.min(count - codes.length, CODES_PER_STATEMENT);
    const fresh = await tx
      .insertInto('issuedCodes')
      .values(Array.from({ length }, () => ({ code: randomCode(inviteCodeLength) })))
      .onConflict((taken) => taken.doNothing())
      .returning('code')
      .execute();
    codes.push(...fresh.map(({ code }) => code));
  }
  return codes;
}

export const wasEverIssued = async (db: Db, code: string): Promise<boolean> =>
  (await db.selectFrom('issuedCodes').select('code').where('code', '=', code).executeTakeFirst()) !== undefined;

export const newQrToken = (): string => randomToken(16);

/** For the demo and tests, which need codes that are known beforehand. */
export async function assignCode(tx: Tx, guestId: string, code: string): Promise<void> {
  await tx.insertInto('issuedCodes').values({ code }).execute();
  await tx.updateTable('guests').set({ inviteCode: code }).where('id', '=', guestId).execute();
}
