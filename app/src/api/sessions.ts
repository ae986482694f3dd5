import { t } from 'i18next';
import type { GuestSession, HostSession, OtpSent } from '@wedding/contract/schemas/sessions';
import type { HostedWedding } from '@wedding/contract/schemas/weddings';
import { lockCodeEntry } from '../store/codeLock';
import { confirm } from '../store/feedback';
import { beginGuestSession, beginHostSession, endSession, useSession } from '../store/session';
import { accessHeaders, readAll, send } from './client';
import { isRefusal } from './failure';

const asHolderOf = (token: string) => ({ headers: accessHeaders({ token, weddingId: null }) });

/** Best effort: offline, the token is simply forgotten. */
const closeOnServer = (token: string) =>
  void send('DELETE', '/session', undefined, asHolderOf(token)).catch(() => undefined);

export function signOut(token: string): void {
  closeOnServer(token);
  endSession(token);
}

function agreesToSwitch({ guest, wedding }: GuestSession): Promise<boolean> {
  return confirm({
    title: t('entry.switchTitle'),
    message: t('entry.switchMessage', { name: guest.name, wedding: wedding.title }),
    confirmLabel: t('entry.switch'),
  });
}

/** Signs the guest in, first asking if the phone holds another's invite. Resolves to whether it did. */
export async function redeemCode(code: string): Promise<boolean> {
  const session = await send<GuestSession>('POST', '/guest/session', { code }).catch((error: unknown) => {
    if (isRefusal(error, 'locked')) lockCodeEntry(error.reply.minutesLeft ?? 0);
    throw error;
  });
  const previous = useSession.getState().guest;
  if (previous && previous.guestId !== session.guest.id && !(await agreesToSwitch(session))) {
    closeOnServer(session.token);
    return false;
  }
  beginGuestSession({ token: session.token, guestId: session.guest.id, weddingId: session.wedding.id, code });
  if (previous) closeOnServer(previous.token);
  return true;
}

export const requestOtp = (phone: string): Promise<OtpSent> => send('POST', '/host/otp', { phone });

export async function signInAsHost(phone: string, code: string): Promise<void> {
  const session = await send<HostSession>('POST', '/host/verify', { phone, code });
  // The code is spent by now, so a failed read must not undo the sign-in.
  const weddings = await readAll<HostedWedding>('/weddings', asHolderOf(session.token)).catch(() => []);
  beginHostSession({ ...session, weddingId: weddings[0]?.id ?? null });
}
