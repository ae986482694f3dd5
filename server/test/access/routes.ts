import { listForm } from '../guest-import/support';
import { mediaForm } from '../moments/support';
import { somePhone, type Client } from '../support';
import type { FullWedding } from '../support/full-wedding';

/** Who may call a route. `readers` are members who show a signed address in place of a token. */
export type Callers = 'anyone' | 'sessions' | 'accounts' | 'members' | 'readers' | 'hosts' | 'owner' | 'guests';

/** A request that is valid in a full wedding. `ids` fill the path in order. */
export interface Call {
  ids?: string[];
  body?: object;
  /** What an allowed caller gets, where that isn't success. */
  status?: number;
}

export type Row = [Callers, ((wedding: FullWedding) => Call)?];

const sending = (body: object) => () => ({ body });
const theGuest = (w: FullWedding) => ({ ids: [w.guest.guest.id] });
const answer = { status: 'attending', headcount: 1 };
const times = { startsAt: '2030-02-14T19:00', endsAt: '2030-02-14T23:00' };
const couple = { partnerA: 'Isha', partnerB: 'Arjun', startDate: '2030-02-14', endDate: '2030-02-15' };

/** Every route of the OpenAPI document. A new route needs a row here. */
export const routes: Record<string, Row> = {
  'GET /openapi.json': ['anyone'],
  'GET /health': ['anyone'],
  'GET /.well-known/apple-app-site-association': ['anyone', () => ({ status: 404 })],
  'GET /.well-known/assetlinks.json': ['anyone', () => ({ status: 404 })],
  'GET /': ['anyone'],
  'GET /app': ['anyone'],
  'GET /app/{*}': ['anyone', () => ({ ids: ['schedule'] })],
  'GET /i/{slug}': ['anyone', (w) => ({ ids: [new URL(w.arrived.inviteUrl).pathname.slice(3)] })],
  'GET /assets/{*}': ['anyone', () => ({ ids: ['missing.png'], status: 404 })],
  'GET /fonts/{*}': ['anyone', () => ({ ids: ['missing.woff2'], status: 404 })],
  'GET /link-preview.jpg': ['anyone'],
  'GET /service-worker.js': ['anyone'],

  'POST /host/otp': ['anyone', () => ({ body: { phone: somePhone() } })],
  'POST /host/verify': ['anyone', (w) => ({ body: { phone: w.owner.phone, code: '123456' }, status: 422 })],
  'POST /guest/session': ['anyone', (w) => ({ body: { code: w.arrived.inviteCode } })],
  'DELETE /session': ['sessions'],
  'POST /deletion-requests': ['sessions'],

  'GET /weddings': ['accounts'],
  'POST /weddings': ['accounts', sending({ ...couple, moderationOn: true })],
  'GET /wedding': ['members'],
  'PATCH /weddings/{weddingId}': ['hosts', (w) => ({ ids: [w.owner.wedding.id], body: { city: 'Jaipur' } })],
  'DELETE /weddings/{weddingId}': ['owner', (w) => ({ ids: [w.owner.wedding.id] })],
  'GET /dashboard': ['hosts'],
  'GET /co-hosts': ['hosts'],
  'POST /co-hosts': ['owner', () => ({ body: { phone: somePhone() } })],
  'DELETE /co-hosts/{userId}': ['owner', (w) => ({ ids: [w.coHost.userId] })],
  'GET /departures': ['hosts'],
  'DELETE /departures/{id}': ['hosts', (w) => ({ ids: [w.departure.id] })],

  'GET /events': ['members'],
  'GET /calendar.ics': ['members'],
  'POST /events': ['hosts', sending({ name: 'Haldi', type: 'haldi', venue: 'Home', ...times })],
  'PATCH /events/{id}': ['hosts', (w) => ({ ids: [w.tomorrow.id], body: { venue: 'Indoors' } })],
  'DELETE /events/{id}': ['hosts', (w) => ({ ids: [w.tomorrow.id], status: 422 })],
  'POST /events/{id}/invitations': [
    'hosts',
    (w) => ({ ids: [w.tomorrow.id], body: { guestIds: [w.arrived.id], invited: true } }),
  ],

  'GET /guests': ['hosts'],
  'POST /guests': ['hosts', sending({ name: 'Tara', side: 'groom', partySizeMax: 2 })],
  'PATCH /guests/{id}': ['hosts', (w) => ({ ...theGuest(w), body: { name: 'Asha Verma' } })],
  'DELETE /guests/{id}': ['hosts', theGuest],
  'POST /guests/{id}/revoke': ['hosts', theGuest],
  'POST /guests/{id}/regenerate': ['hosts', theGuest],
  'POST /guests/{id}/sent': ['hosts', theGuest],
  'DELETE /guests/{id}/sent': ['hosts', theGuest],
  'POST /guests/{id}/reminded': ['hosts', theGuest],
  'DELETE /guests/{id}/reminded': ['hosts', theGuest],
  'POST /guests/import': ['hosts', () => ({ body: listForm('Name,Side\nTara,Groom') })],
  'GET /guests/template.csv': ['hosts'],
  'GET /guests/export.csv': ['hosts'],

  'GET /me': ['guests'],
  'PUT /me/note': ['guests', sending({ note: 'We arrive late.' })],
  'PUT /events/{id}/rsvp': ['guests', (w) => ({ ids: [w.tomorrow.id], body: answer })],
  'POST /rsvps/attend-all': ['guests', (w) => ({ body: { answers: [{ eventId: w.tomorrow.id, headcount: 1 }] } })],
  'PUT /guests/{guestId}/rsvps/{eventId}': ['hosts', (w) => ({ ids: [w.guest.guest.id, w.tomorrow.id], body: answer })],
  'DELETE /guests/{guestId}/rsvps/{eventId}': ['hosts', (w) => ({ ids: [w.guest.guest.id, w.tomorrow.id] })],

  'POST /check-ins': ['hosts', (w) => ({ body: { eventId: w.tonight.id, qrToken: w.guest.guest.qrToken } })],
  'GET /announcements': ['members'],
  'POST /announcements': ['hosts', sending({ title: 'Dinner', body: 'It is served.' })],
  'DELETE /announcements/{id}': ['hosts', (w) => ({ ids: [w.announcement.id] })],
  'POST /devices': ['members', sending({ token: 'another-push-token', platform: 'ios' })],
  'GET /song-requests': ['members'],
  'POST /song-requests': ['guests', sending({ title: 'London Thumakda' })],
  'PATCH /song-requests/{id}': ['hosts', (w) => ({ ids: [w.song.id], body: { status: 'played' } })],
  'GET /events/{id}/lineup': ['members', (w) => ({ ids: [w.tomorrow.id] })],
  'POST /events/{id}/lineup': ['hosts', (w) => ({ ids: [w.tomorrow.id], body: { title: 'Aunts', durationMin: 4 } })],
  'PUT /events/{id}/lineup/order': ['hosts', (w) => ({ ids: [w.tomorrow.id], body: { ids: [w.performance.id] } })],
  'PATCH /lineup/{id}': ['hosts', (w) => ({ ids: [w.performance.id], body: { durationMin: 6 } })],
  'DELETE /lineup/{id}': ['hosts', (w) => ({ ids: [w.performance.id] })],

  'GET /media': ['members'],
  'POST /media': ['members', () => ({ body: mediaForm() })],
  'PATCH /media/{id}': ['hosts', (w) => ({ ids: [w.photo.id], body: { status: 'hidden' } })],
  'DELETE /media/{id}': ['members', (w) => ({ ids: [w.photo.id] })],
  'GET /files/media/{id}': ['readers', (w) => ({ ids: [w.photo.id] })],
  'GET /files/thumbnails/{id}': ['readers', (w) => ({ ids: [w.photo.id] })],
  'GET /files/wishes/{id}': ['readers', (w) => ({ ids: [w.wish.id] })],
  'GET /wishes': ['members'],
  'POST /wishes': ['guests', sending({ text: 'Be happy.' })],

  'GET /circles': ['members'],
  'POST /circles': ['hosts', sending({ name: 'Cousins', requestable: true })],
  'POST /circles/{id}/regenerate': ['hosts', (w) => ({ ids: [w.circle.id] })],
  'DELETE /circles/{id}': ['hosts', (w) => ({ ids: [w.circle.id] })],
  'POST /circles/join': ['guests', (w) => ({ body: { code: w.openCircle.code } })],
  'POST /circles/{id}/request': ['guests', (w) => ({ ids: [w.openCircle.id] })],
  'GET /circles/{id}/members': ['hosts', (w) => ({ ids: [w.circle.id] })],
  'PATCH /circles/{id}/members/{guestId}': [
    'hosts',
    (w) => ({ ids: [w.askedCircle.id, w.guest.guest.id], body: { status: 'member' } }),
  ],
  'DELETE /circles/{id}/members/{guestId}': ['hosts', (w) => ({ ids: [w.circle.id, w.guest.guest.id] })],
};

export function requestFor(route: string, { ids = [] }: Call): { method: string; path: string } {
  const [method = '', pattern = ''] = route.split(' ');
  const unused = [...ids];
  return { method, path: pattern.replace(/{.+?}/g, () => unused.shift() ?? '') };
}

interface Operation {
  parameters?: { in: string; name: string }[];
  requestBody?: { content: { 'application/json': { schema: { properties?: object } } } };
}

/** The server's own list, under the same names as `routes`. */
export async function documentedRoutes(client: Client): Promise<Map<string, Operation>> {
  const { paths } = await client.get<{ paths: Record<string, Record<string, Operation>> }>('/openapi.json');
  return new Map(
    Object.entries(paths).flatMap(([path, methods]) =>
      Object.entries(methods).map(([method, operation]) => [`${method.toUpperCase()} ${path}`, operation] as const),
    ),
  );
}
