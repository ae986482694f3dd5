import { create } from 'zustand';
import { resetAddress } from '../services/address';
import { forgetIdentity } from '../services/identityStorage';
import { readSecret, writeSecret } from '../services/secrets';

export type Role = 'guest' | 'host';

export interface GuestAccess {
  token: string;
  guestId: string;
  weddingId: string;
  /** Tells a second tap on the same link from another guest's, even offline. */
  code: string;
}

export interface HostAccess {
  token: string;
  userId: string;
  phone: string;
  /** Null until the host has created or picked a wedding. */
  weddingId: string | null;
}

/** One phone can hold a guest and a host; `role` says which is on screen. */
export interface Sessions {
  role: Role | null;
  guest: GuestAccess | null;
  host: HostAccess | null;
}

interface SessionState extends Sessions {
  /** The guest was signed out by the server, and the code screen should say so. */
  inviteEnded: boolean;
}

const secretName = 'sessions';
const signedOut: Sessions = { role: null, guest: null, host: null };
export const readStoredSessions = (): Sessions =>
  (JSON.parse(readSecret(secretName) ?? 'null') as Sessions | null) ?? signedOut;

export const useSession = create<SessionState>(() => ({ ...readStoredSessions(), inviteEnded: false }));

const guestIdentity = (guest: GuestAccess) => `guest:${guest.guestId}:`;
const hostAccount = (host: HostAccess) => `host:${host.userId}:`;
const accounts = ({ guest, host }: Sessions) =>
  [guest && guestIdentity(guest), host && hostAccount(host)].filter((key) => key !== null);

/** Who is on screen, as a prefix for whatever is kept for them: one guest, or one host in one wedding. */
export function identityOf({ role, guest, host }: Sessions): string | null {
  if (role === 'guest' && guest) return guestIdentity(guest);
  return role === 'host' && host ? `${hostAccount(host)}${host.weddingId ?? 'none'}:` : null;
}

export const useIdentity = (): string | null => useSession(identityOf);

export const isSignedIn = (identity: string): boolean =>
  accounts(useSession.getState()).some((account) => identity.startsWith(account));

/** The token and wedding that requests use now. */
export function currentAccess(): GuestAccess | HostAccess | null {
  const sessions = useSession.getState();
  return sessions.role && sessions[sessions.role];
}

function change(next: Partial<SessionState>): void {
  const before = useSession.getState();
  const after = { ...before, inviteEnded: false, ...next };
  const { role, guest, host } = after;
  writeSecret(secretName, JSON.stringify({ role, guest, host } satisfies Sessions));
  if (identityOf(after) !== identityOf(before)) resetAddress();
  useSession.setState(after);
  for (const account of accounts(before)) if (!isSignedIn(account)) void forgetIdentity(account);
}

export const beginGuestSession = (guest: GuestAccess): void => change({ role: 'guest', guest });
export const beginHostSession = (host: HostAccess): void => change({ role: 'host', host });
export const switchRole = (role: Role): void => change({ role });

export function openWedding(weddingId: string | null): void {
  const { host } = useSession.getState();
  if (host) change({ role: 'host', host: { ...host, weddingId } });
}

/** Ends the session that holds this token, and wipes what the phone kept for it. */
export function endSession(token: string, reason?: 'invite_revoked'): void {
  const { role, guest, host } = useSession.getState();
  if (host?.token === token) change({ host: null, role: guest ? 'guest' : null });
  if (guest?.token !== token) return;
  const inviteEnded = reason === 'invite_revoked' && role === 'guest';
  change({ guest: null, role: host && !inviteEnded ? 'host' : null, inviteEnded });
}
