import { dirname, resolve } from 'node:path';
import { expect, test } from 'vitest';
import { sessionIdOf } from '../../src/features/auth/sessions';
import { signedUrl } from '../../src/features/media/signed-files';
import type { MemberCaller } from '../../src/http/gate';
import { hostWithWedding, signedInGuest, type Client } from '../support';
import { addEventUnderWay, fullWedding } from '../support/full-wedding';
import { allRows } from '../support/rows';
import { serverForTest } from '../support/use-server';
import { documentedRoutes, requestFor, routes, type Callers } from './routes';

const webDir = resolve('dist/web');

const people = ['stranger', 'revoked', 'otherGuest', 'otherHost', 'intruder', 'guest', 'coHost', 'owner'] as const;
type Person = (typeof people)[number];

const OK = 0;
/** Allowed within their own wedding, where anything of ours is missing. */
const OWN = 1;

/** In the order of `people`. The intruder is the other wedding's host, naming our wedding in X-Wedding-Id. */
const outcomes: Record<Callers, number[]> = {
  anyone: [OK, OK, OK, OK, OK, OK, OK, OK],
  sessions: [401, 403, OWN, OWN, OWN, OK, OK, OK],
  accounts: [401, 403, 403, OWN, OWN, 403, OK, OK],
  members: [401, 403, OWN, OWN, 404, OK, OK, OK],
  readers: [404, 403, 404, 404, 404, OK, OK, OK],
  hosts: [401, 403, 403, OWN, 404, 403, OK, OK],
  owner: [401, 403, 403, OWN, 404, 403, 403, OK],
  guests: [401, 403, OWN, 403, 403, OK, 403, 403],
};

/** Callers whom the gate lets in and a rule then answers otherwise. */
const exceptions: Record<string, Partial<Record<Person, number>>> = {
  'POST /deletion-requests': { owner: 422, otherHost: 422, intruder: 422 },
  'DELETE /session': { intruder: 401 },
};

test('every route has a row, and every row a route', async () => {
  const documented = await documentedRoutes((await serverForTest({ webDir })).stranger);
  expect([...documented.keys()].sort()).toEqual(Object.keys(routes).sort());
});

test.each(Object.entries(routes))('%s', async (route, [callers, callIn]) => {
  const server = await serverForTest({ webDir, now: '2030-02-01T12:00Z' });
  const otherHost = await hostWithWedding(server);
  await addEventUnderWay(otherHost);
  const otherGuest = await signedInGuest(otherHost);
  let wedding = await fullWedding(server);

  const rows = () => allRows(server.context.db.read).then(({ throttles, ...lasting }) => lasting);
  function pathFor(client: Client, path: string, id = ''): string {
    if (callers !== 'readers' || !client.token) return path;
    // A true signature, as if the address had once been given to this session.
    const { id: weddingId } = [otherHost, otherGuest].some((other) => other === client)
      ? otherHost.wedding
      : wedding.owner.wedding;
    const caller = { sessionId: sessionIdOf(client.token), wedding: { id: weddingId } } as MemberCaller;
    return signedUrl(server.context, caller, dirname(path) as `/files/${string}`, id);
  }

  for (const [index, person] of people.entries()) {
    const { owner, guest, arrived, openCircle } = wedding;
    const intruder = otherHost.with({ 'x-wedding-id': owner.wedding.id });
    const client = { ...wedding, stranger: server.stranger, otherHost, otherGuest, intruder }[person];
    const call = callIn?.(wedding) ?? {};
    const { method, path } = requestFor(route, call);
    const parts: unknown[] = Object.values(wedding);
    const ourIds = [owner.wedding, guest.guest, ...parts].flatMap((part) => (part as { id?: string }).id ?? []);
    const ours = new RegExp([...ourIds, wedding.coHost.userId, owner.phone.slice(3), openCircle.code].join('|'));

    let outcome = exceptions[route]?.[person] ?? outcomes[callers][index];
    const staysInOwnWedding = outcome === OWN && !ours.test(JSON.stringify(call));
    if (outcome === OWN) outcome = staysInOwnWedding ? OK : 404;
    // An earlier caller's deletion is erased in the background, which would look like this caller's change.
    await server.context.jobs.runDue();
    const before = outcome === OK ? undefined : await rows();
    const { status, body } = await client.send(method, pathFor(client, path, call.ids?.[0]), call.body);
    const text = JSON.stringify(body);

    if (before) {
      expect(status, `${person}: ${text}`).toBe(outcome);
      expect(await rows(), `${person} changes nothing`).toEqual(before);
      if (person === 'revoked') expect(body.code).toBe('invite_revoked');
    } else {
      expect(call.status ? [call.status] : [200, 204], `${person}: ${text.slice(0, 200)}`).toContain(status);
    }
    if (before || staysInOwnWedding) expect(text, person).not.toMatch(ours);
    if (person === 'guest' && callers !== 'anyone')
      expect(text).not.toMatch(RegExp(`${arrived.inviteCode}|${arrived.qrToken}`));

    // What one member has changed or deleted, the next must find again.
    if (!before && method !== 'GET' && (person === 'guest' || person === 'coHost')) {
      wedding = await fullWedding(server);
    }
  }
});
