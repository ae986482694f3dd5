import Fastify from 'fastify';
import { describe, expect, test } from 'vitest';
import { installGate } from '../src/http/gate';
import { MINUTE } from '../src/lib/clock';
import { addEvent, hostWithWedding, listen, signedInGuest, signInHost, startTestServer, type Client } from './support';
import { serverForFile } from './support/use-server';

const server = await serverForFile({ now: '2027-02-01T10:00Z' });
const host = await hostWithWedding(server);
const event = await addEvent(host);
const asha = await signedInGuest(host);
const revoked = await signedInGuest(host);
await host.post(`/guests/${revoked.guest.id}/revoke`);
const otherHost = await hostWithWedding(server);
const otherGuest = await signedInGuest(otherHost);

const weddingPath = `/weddings/${host.wedding.id}`;
const guestPath = `/guests/${asha.guest.id}`;
const answer = { status: 'attending' };
const statusFor = async (person: Client, method: string, path: string, body?: object) =>
  (await person.send(method, path, body)).status;

describe.each<[string, string, object?]>([
  ['PATCH', weddingPath, {}],
  ['DELETE', weddingPath],
  ['PATCH', `/events/${event.id}`, {}],
  ['DELETE', `/events/${event.id}?confirm=true`],
  ['POST', `/events/${event.id}/invitations`, { guestIds: [], invited: true }],
  ['PATCH', guestPath, {}],
  ['DELETE', guestPath],
  ['POST', `${guestPath}/revoke`],
  ['POST', `${guestPath}/regenerate`],
  ['PUT', `${guestPath}/rsvps/${event.id}`, answer],
  ['DELETE', `${guestPath}/rsvps/${event.id}`],
])('%s %s', (...call) => {
  test("is refused to a stranger and a guest, and missing to another wedding's host", async () => {
    const pretender = otherHost.with({ 'x-wedding-id': host.wedding.id });
    const statuses = [server.stranger, asha, otherHost, pretender].map((person) => statusFor(person, ...call));
    expect(await Promise.all(statuses)).toEqual([401, 403, 404, 404]);
    expect((await revoked.send(...call)).body.code).toBe('invite_revoked');
  });
});

test.each(['GET /guests', 'GET /dashboard', 'GET /weddings', 'POST /weddings', 'POST /guests', 'POST /events'])(
  '%s is for hosts',
  async (call) => {
    const [method = '', path = ''] = call.split(' ');
    expect([await statusFor(server.stranger, method, path), await statusFor(asha, method, path)]).toEqual([401, 403]);
  },
);

test('only a guest of the wedding can answer its event', async () => {
  const statuses = [server.stranger, host, revoked, otherGuest, asha].map((person) =>
    statusFor(person, 'PUT', `/events/${event.id}/rsvp`, answer),
  );
  expect(await Promise.all(statuses)).toEqual([401, 403, 403, 404, 200]);
});

test('a co-host can edit the wedding but not delete it', async () => {
  const cohost = await signInHost(server);
  const membership = { weddingId: host.wedding.id, userId: cohost.userId, role: 'cohost', createdAt: 1 } as const;
  await server.context.db.write((tx) => tx.insertInto('hostMembers').values(membership).execute());
  expect([await statusFor(cohost, 'PATCH', weddingPath, {}), await statusFor(cohost, 'DELETE', weddingPath)]).toEqual([
    200, 403,
  ]);
});

test('a socket needs a session of that wedding', async () => {
  await expect(listen(server, server.stranger)).rejects.toThrow('401');
  await expect(listen(server, otherHost.with({ 'x-wedding-id': host.wedding.id }))).rejects.toThrow('404');
});

test('a route that declares no access stops the start', () => {
  const app = Fastify();
  installGate(app, server.context);
  expect(() => app.get('/forgotten', () => 'secret')).toThrow('GET /forgotten does not declare its access');
});

test('requests are limited by session', async ({ onTestFinished }) => {
  const strict = await startTestServer({ now: '2027-02-01T10:00Z', env: { REQUESTS_PER_MINUTE: '3' } });
  onTestFinished(() => strict.close());
  const [busy, calm] = [await signInHost(strict), await signInHost(strict)];
  const statuses = [];
  for (const person of [busy, busy, busy, busy, calm]) statuses.push(await statusFor(person, 'GET', '/weddings'));
  strict.clock.advance(MINUTE);
  expect([...statuses, await statusFor(busy, 'GET', '/weddings')]).toEqual([200, 200, 200, 429, 200, 200]);
});

test('malformed requests get the same shape of error as any other', async () => {
  const post = async (body: string, path = '/guests', type = 'application/json') => {
    const response = await fetch(server.url + path, {
      method: 'POST',
      body,
      headers: { ...host.headers, 'content-type': type },
    });
    return [response.status, ((await response.json()) as { code: string }).code];
  };
  for (const body of ['{"name":', '', '[]', 'null']) expect(await post(body)).toEqual([400, 'invalid_input']);
  expect(await post('<guest/>', '/guests', 'text/xml')).toEqual([400, 'invalid_input']);
  expect(await post(JSON.stringify({ name: 'x'.repeat(1024 * 1024) }))).toEqual([413, 'too_large']);
  expect(await post('{}', '/guests/%zz/revoke')).toEqual([400, 'invalid_input']);
  expect(await post('{}', '/guests/%00/revoke')).toEqual([404, 'not_found']);
  expect(await post('{}', '/nowhere')).toEqual([404, 'not_found']);
});

test('replies carry security headers and are not cached', async () => {
  const { headers } = await asha.send('GET', '/events');
  expect(Object.fromEntries(headers)).toMatchObject({
    'cache-control': 'no-store',
    'x-content-type-options': 'nosniff',
    'content-security-policy': "default-src 'none';frame-ancestors 'none'",
  });
});

test.each(['/health', '/nowhere'])('%s, which a browser can open, carries the headers of a page', async (path) => {
  const { headers } = await server.stranger.send('GET', path);
  expect(Object.fromEntries(headers)).toMatchObject({
    'x-content-type-options': 'nosniff',
    'x-frame-options': 'SAMEORIGIN',
    'referrer-policy': 'no-referrer',
  });
  expect(headers.get('content-security-policy')).toContain("default-src 'self'");
  expect(headers.get('content-security-policy')).not.toContain('upgrade-insecure-requests');
});

test('the OpenAPI document says who may call each route', async () => {
  expect(await server.stranger.get('/openapi.json')).toMatchObject({
    paths: {
      '/events/{id}/rsvp': {
        put: { 'x-access': 'guest', security: [{ session: [] }], requestBody: {}, responses: { 200: {} } },
      },
      '/guest/session': { post: { 'x-access': 'public', security: [] } },
    },
  });
});
