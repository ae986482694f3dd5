import type { Context } from '../../context';
import { lockRow } from '../../db/database';
import { Refusal } from '../../lib/refusal';
import { updateGuest } from '../guests/guests';
import { readGuest } from '../guests/queries';

type Mark = 'invitedAt' | 'remindedAt';

/** Records that a host handed the guest's code to a messaging app. Nothing here knows whether it arrived. */
export const setMark = ({ db, live, clock }: Context, weddingId: string, id: string, mark: Mark, sharedCode?: string) =>
  db.write(async (tx) => {
    await lockRow(tx, 'guests', id);
    const { codeStatus, inviteCode } = await readGuest(tx, weddingId, id);
    if (codeStatus === 'revoked') throw new Refusal('code_revoked');
    if (sharedCode && sharedCode !== inviteCode) throw new Refusal('code_replaced');
    await updateGuest(tx, weddingId, id, { [mark]: clock.now() });
    live.guestProgressed(tx, weddingId, id);
  });

export const undoMark = ({ db, live }: Context, weddingId: string, id: string, mark: Mark, backTo?: string) =>
  db.write(async (tx) => {
    await lockRow(tx, 'guests', id);
    const marked = (await readGuest(tx, weddingId, id))[mark];
    // An undo only goes back: it can't bring back a mark that a new code has cleared.
    const earlier = backTo && marked !== null ? Math.min(marked, Date.parse(backTo)) : null;
    await updateGuest(tx, weddingId, id, { [mark]: earlier });
    live.guestProgressed(tx, weddingId, id);
  });
