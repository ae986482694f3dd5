import { create } from 'zustand';
import { redeemCode } from '../api/sessions';
import { resetAddress } from '../services/address';
import { switchRole, useSession } from './session';

interface InviteLink {
  opening: boolean;
  /** A link that didn't sign in: the code screen opens with its code and the reason. */
  refused: { code: string; error: unknown } | null;
}

export const useInviteLink = create<InviteLink>(() => ({ opening: false, refused: null }));

/** Signs in with the code of a tapped link or a scanned card. */
export function openInvite(code: string): void {
  if (useInviteLink.getState().opening) return;
  resetAddress();
  if (useSession.getState().guest?.code === code) return switchRole('guest');
  useInviteLink.setState({ opening: true, refused: null });
  redeemCode(code).then(
    () => useInviteLink.setState({ opening: false }),
    (error: unknown) => useInviteLink.setState({ opening: false, refused: { code, error } }),
  );
}
