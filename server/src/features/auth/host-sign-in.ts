import type { HostSession, OtpSent } from '@wedding/contract/schemas/sessions';
import type { Context } from '../../context';
import { HOUR, MINUTE, SECOND } from '../../lib/clock';
import { withLatinDigits } from '../../lib/phone';
import { keyedDigest, randomCode } from '../../lib/random';
import { Refusal } from '../../lib/refusal';
import { openSession, userIdFor } from './sessions';
import { countedTry, throttle } from './throttle';

const CODE_LIFE = 5 * MINUTE;
const RESEND_WAIT = 30 * SECOND;
const TRIES = 5;
const SENDS_AN_HOUR = { phone: 10, address: 100, server: 1000 };

export async function sendOneTimeCode(context: Context, phone: string, address: string): Promise<OtpSent> {
  const { db, clock, secret, sms, logError } = context;
  const code = randomCode(6, '0123456789');
  const phoneKey = keyedDigest(secret, phone);
  const codeHash = keyedDigest(secret, phone + code);

  await db.write(async (tx) => {
    const now = clock.now();
    const sends = await throttle(
      tx,
      [
        { subject: 'otp-server', max: SENDS_AN_HOUR.server, windowMs: HOUR },
        { subject: `otp-address:${address}`, max: SENDS_AN_HOUR.address, windowMs: HOUR },
        { subject: `otp-phone:${phoneKey}`, max: SENDS_AN_HOUR.phone, windowMs: HOUR },
      ],
      now,
    );
    const capped = sends.refusal();
    if (capped) throw new Refusal('too_many_requests', { minutesLeft: capped.reply.minutesLeft });

    const last = await tx
      .selectFrom('oneTimeCodes')
      .select('sentAt')
      .where('phoneKey', '=', phoneKey)
      .executeTakeFirst();
    const wait = last ? last.sentAt + RESEND_WAIT - now : 0;
    if (wait > 0) throw new Refusal('otp_wait', { secondsLeft: Math.ceil(wait / SECOND) });

    await sends.count();
    const fresh = { codeHash, triesLeft: TRIES, sentAt: now };
    await tx
      .insertInto('oneTimeCodes')
      .values({ phoneKey, ...fresh })
      .onConflict((taken) => taken.column('phoneKey').doUpdateSet(fresh))
      .execute();
  });

  try {
    await sms.send(phone, `${code} is your Wedding Companion sign-in code. It lasts ${CODE_LIFE / MINUTE} minutes.`);
  } catch (error) {
    logError(error, 'sending an SMS');
    // Lets the host ask again at once.
    await db.write((tx) => tx.deleteFrom('oneTimeCodes').where('codeHash', '=', codeHash).execute());
    throw new Refusal('sms_failed');
  }
  return { phone, resendInSeconds: RESEND_WAIT / SECOND };
}

export async function verifyOneTimeCode({ db, clock, secret }: Context, phone: string, code: string) {
  const phoneKey = keyedDigest(secret, phone);
  return countedTry(db, async (tx): Promise<HostSession | Refusal> => {
    const now = clock.now();
    const sent = await tx
      .updateTable('oneTimeCodes')
      .set((row) => ({ triesLeft: row('triesLeft', '-', 1) }))
      .where('phoneKey', '=', phoneKey)
      .where('triesLeft', '>', 0)
      .where('sentAt', '>', now - CODE_LIFE)
      .returning(['codeHash', 'triesLeft'])
      .executeTakeFirst();
    if (!sent) return new Refusal('otp_expired', { field: 'code' });
    if (sent.codeHash !== keyedDigest(secret, phone + withLatinDigits(code).replace(/\D/g, ''))) {
      return new Refusal('otp_wrong', { field: 'code', triesLeft: sent.triesLeft });
    }
    await tx.deleteFrom('oneTimeCodes').where('phoneKey', '=', phoneKey).execute();
    const userId = await userIdFor(tx, phone, now);
    return { token: await openSession(tx, { userId }, now), userId, phone };
  });
}
