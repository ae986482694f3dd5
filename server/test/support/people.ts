import { randomInt, randomUUID } from 'node:crypto';
import type { NewEvent, WeddingEvent } from '@wedding/contract/schemas/events';
import type { Guest, NewGuest } from '@wedding/contract/schemas/guests';
import type { GuestSession, HostSession, OtpSent } from '@wedding/contract/schemas/sessions';
import type { HostedWedding, NewWedding } from '@wedding/contract/schemas/weddings';
import { assignCode } from '../../src/features/guests/codes';
import { DAY, HOUR } from '../../src/lib/clock';
import type { Client } from './client';
import type { TestServer } from './server';

export type TestAccount = Client & { userId: string; phone: string };
export type TestHost = TestAccount & { wedding: HostedWedding; server: TestServer };
export type TestGuest = Client & { guest: Guest };

export const somePhone = (): string => `+9198${randomInt(10_000_000, 100_000_000)}`;

/** The one-time code that was last sent to this E.164 number. */
export function lastCodeFor(server: TestServer, phone: string): string {
  const code = server.texts.findLast(({ to }) => to === phone)?.text.match(/\d{6}/)?.[0];
  if (!code) throw new Error('No code was sent to that phone.');
  return code;
}

export async function signInHost(server: TestServer, typedPhone = somePhone()): Promise<TestAccount> {
  const { phone } = await server.stranger.post<OtpSent>('/host/otp', { phone: typedPhone });
  const code = lastCodeFor(server, phone);
  const { token, userId } = await server.stranger.post<HostSession>('/host/verify', { phone, code });
  return Object.assign(server.stranger.with({ authorization: `Bearer ${token}` }), { userId, phone });
}

const fromNow = (server: TestServer, ms: number) => new Date(server.clock.now() + ms).toISOString();

/** A new host who owns a wedding that starts tomorrow by the server's clock. */
export async function hostWithWedding(server: TestServer, details: Partial<NewWedding> = {}): Promise<TestHost> {
  const account = await signInHost(server);
  const wedding = await account.post<HostedWedding>('/weddings', {
    partnerA: 'Meera',
    partnerB: 'Kabir',
    startDate: fromNow(server, DAY).slice(0, 10),
    endDate: fromNow(server, 3 * DAY).slice(0, 10),
    moderationOn: false,
    ...details,
  });
  const { userId, phone } = account;
  return Object.assign(account.with({ 'x-wedding-id': wedding.id }), { userId, phone, wedding, server });
}

/** By default a Sangeet for everyone, 24 hours from now and 4 hours long. */
export const addEvent = (host: TestHost, details: Partial<NewEvent> = {}) =>
  host.post<WeddingEvent>('/events', {
    name: 'Sangeet',
    type: 'sangeet',
    startsAt: fromNow(host.server, DAY),
    endsAt: fromNow(host.server, DAY + 4 * HOUR),
    venue: 'Amber Lawns',
    ...details,
  });

/** By default Asha Sharma, on the bride's side, with a party of 3. `code` replaces the random invite code. */
export async function addGuest(host: TestHost, { code, ...details }: Partial<NewGuest> & { code?: string } = {}) {
  const guest = await host.post<Guest>('/guests', { name: 'Asha Sharma', side: 'bride', partySizeMax: 3, ...details });
  if (!code) return guest;
  await host.server.context.db.write((tx) => assignCode(tx, guest.id, code));
  return { ...guest, inviteCode: code, inviteUrl: guest.inviteUrl.replace(guest.inviteCode, code) };
}

/** Signs in on a new device. */
export async function signInGuest(server: TestServer, guest: Guest): Promise<TestGuest> {
  const device = server.stranger.with({ 'x-device-id': randomUUID() });
  const { token } = await device.post<GuestSession>('/guest/session', { code: guest.inviteCode });
  return Object.assign(device.with({ authorization: `Bearer ${token}` }), { guest });
}

export const signedInGuest = async (host: TestHost, details: Parameters<typeof addGuest>[1] = {}) =>
  signInGuest(host.server, await addGuest(host, details));
