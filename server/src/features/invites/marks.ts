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
    if (codeStatus === 'revoked') throw new Refusal('guest_revoked');
    if (sharedCode && sharedCode !== inviteCode) throw new Refusal('code_replaced');
    await updateGuest(tx, weddingId, id, { [mark]: clock.now() });
    live.send(tx, weddingId, { hosts: true }, { type: 'guests.changed', data: { guestIds: [id] } });
  });

export const clearMark = ({ db, live }: Context, weddingId: string, id: string, mark: Mark) =>
  db.write(async (tx) => {
    await updateGuest(tx, weddingId, id, { [mark]: null });
    live.send(tx, weddingId, { hosts: true }, { type: 'guests.changed', data: { guestIds: [id] } });
  });
