import type { HostRole } from '@wedding/contract/choices';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Context } from '../context';
import type { Db } from '../db/database';
import type { EventRow, GuestRow, WeddingRow } from '../db/tables/core';
import { findSession, membershipsOf, sessionIdOf } from '../features/auth/sessions';
import { weddingSnapshot } from '../features/weddings/snapshot';
import { found, Refusal } from '../lib/refusal';
import { requestLimit } from './request-limit';

interface InWedding {
  wedding: WeddingRow;
  /** All of the wedding's events in order, including those that a guest is left out of. */
  events: readonly EventRow[];
}

export interface AccountCaller {
  kind: 'host';
  sessionId: string;
  userId: string;
}

export interface HostCaller extends AccountCaller, InWedding {
  role: HostRole;
}

export interface GuestCaller extends InWedding {
  kind: 'guest';
  sessionId: string;
  guest: Pick<GuestRow, 'id' | 'name' | 'side' | 'inviteCode'>;
}

export type MemberCaller = HostCaller | GuestCaller;

/** Who may call a route, and what its handler then knows about them. */
export interface Callers {
  public: null;
  /** Any session, a host without a wedding included. */
  signedIn: AccountCaller | GuestCaller;
  /** Any host account. */
  account: AccountCaller;
  /** The wedding's owner or a co-host. */
  host: HostCaller;
  owner: HostCaller;
  guest: GuestCaller;
  /** A host or a guest of the wedding. */
  member: MemberCaller;
}
export type Access = keyof Callers;

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
    /** A browser cannot set headers on a socket. */
    tokenInQuery?: boolean;
  }
  interface FastifyRequest {
    caller: Callers[Access];
  }
}

export const ownerIdOf = (caller: Callers['signedIn']): string =>
  caller.kind === 'guest' ? caller.guest.id : caller.userId;

async function admitHost(db: Db, account: AccountCaller, weddingId: string | undefined): Promise<HostCaller> {
  const all = await membershipsOf(db, account);
  if (!weddingId && all.length > 1) throw new Refusal('wedding_required');
  const { id, revision, role } = found(all.find((membership) => !weddingId || membership.id === weddingId));
  return { ...account, role, ...(await weddingSnapshot(db, id, revision)) };
}

async function callerFor(db: Db, sessionId: string, access: Access, weddingId: string | undefined) {
  const [session] = await findSession(db, { sessionId });
  if (!session) throw new Refusal('no_session');

  if (session.userId !== null) {
    if (access === 'guest') throw new Refusal('not_allowed');
    const account: AccountCaller = { kind: 'host', sessionId, userId: session.userId };
    if (access === 'account' || access === 'signedIn') return account;
    const host = await admitHost(db, account, weddingId);
    if (access === 'owner' && host.role !== 'owner') throw new Refusal('not_allowed');
    return host;
  }

  const { id, name, side, inviteCode, weddingId: ownWeddingId, revision } = session;
  if (!id || !name || !side || !inviteCode || !ownWeddingId || !revision) throw new Refusal('invite_revoked');
  if (access !== 'guest' && access !== 'member' && access !== 'signedIn') throw new Refusal('not_allowed');
  const { wedding, events } = await weddingSnapshot(db, ownWeddingId, revision);
  return { kind: 'guest', sessionId, guest: { id, name, side, inviteCode }, wedding, events } satisfies GuestCaller;
}

/**
 * A session's present rights, read from the database, or a Refusal. `weddingId` chooses among a host's weddings;
 * a guest always gets their own.
 */
export const admit = <Level extends Exclude<Access, 'public'>>(
  db: Db,
  sessionId: string,
  access: Level,
  weddingId?: string,
) => callerFor(db, sessionId, access, weddingId) as Promise<Callers[Level]>;

export function textIn(values: unknown, name: string): string | undefined {
  const value = (values as Record<string, unknown>)[name];
  return typeof value === 'string' && value ? value : undefined;
}

const fromQuery = ({ query }: FastifyRequest) => ({
  token: textIn(query, 'token'),
  weddingId: textIn(query, 'weddingId'),
});

const fromHeaders = ({ headers, params }: FastifyRequest) => ({
  token: /^Bearer +(\S+)$/i.exec(headers.authorization ?? '')?.[1],
  weddingId: textIn(params, 'weddingId') ?? textIn(headers, 'x-wedding-id'),
});

/** Every route passes here before its body is read. One that doesn't say who may call it stops the start. */
export function installGate(app: FastifyInstance, { db, clock, settings }: Context): void {
  const countRequest = requestLimit(settings.requestsPerMinute, clock);
  app.decorateRequest('caller', null);

  app.addHook('onRoute', (route) => {
    const { access, tokenInQuery } = route.config ?? {};
    if (!access) throw new Error(`${String(route.method)} ${route.url} does not declare its access.`);
    if (access === 'public') return;
    const credentialsOf = tokenInQuery ? fromQuery : fromHeaders;

    async function gate(request: FastifyRequest): Promise<void> {
      const { token, weddingId } = credentialsOf(request);
      if (!token) throw new Refusal('no_session');
      const sessionId = sessionIdOf(token);
      request.caller = await callerFor(db.read, sessionId, access as Access, weddingId);
      countRequest(sessionId);
    }
    route.onRequest = [gate, ...[route.onRequest ?? []].flat()];
  });
}
