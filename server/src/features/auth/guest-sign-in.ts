import { findInviteCode } from '@wedding/contract/rules/invite-code';
import type { Context } from '../../context';
import { MINUTE } from '../../lib/clock';
import { Refusal } from '../../lib/refusal';
import { wasEverIssued } from '../guests/codes';
import { openSession } from './sessions';
import { countedTry, throttle } from './throttle';

const WINDOW = 10 * MINUTE;
const WRONG_CODES = { device: 5, address: 100 };
/** Longer than any invitation that someone might paste. */
const MAX_ENTRY_LENGTH = 5000;

interface CodeEntry {
  typed: string;
  address: string;
  deviceId: string | undefined;
}

export async function enterInviteCode({ db, clock, live }: Context, { typed, address, deviceId }: CodeEntry) {
  const code = typed.length <= MAX_ENTRY_LENGTH ? findInviteCode(typed) : null;
  // Clients that send no id count as one device for each address.
  const device = deviceId ? `code-device:${deviceId}` : `code-no-device:${address}`;

  return countedTry(db, async (tx) => {
    const now = clock.now();
    const wrongCodes = await throttle(
      tx,
      [
        { subject: `code-address:${address}`, max: WRONG_CODES.address, windowMs: WINDOW },
        { subject: device, max: WRONG_CODES.device, windowMs: WINDOW },
      ],
      now,
    );
    const locked = wrongCodes.refusal();
    if (locked) return locked;

    if (!code || !(await wasEverIssued(tx, code))) {
      await wrongCodes.count();
      return wrongCodes.refusal() ?? new Refusal('code_unknown');
    }
    const guest = await tx
      .updateTable('guests')
      .set({ lastSeenAt: now, codeRenewed: 0 })
      .where('inviteCode', '=', code)
      .where('codeStatus', '=', 'active')
      .where('deletedAt', 'is', null)
      .returningAll()
      .executeTakeFirst();
    if (!guest) return new Refusal('invite_revoked');

    live.guestProgressed(tx, guest.weddingId, guest.id);
    return { guest, token: await openSession(tx, { guestId: guest.id, inviteCode: code }, now) };
  });
}
