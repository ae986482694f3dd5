import { queryOptions, skipToken, useQuery } from '@tanstack/react-query';
import type { WeddingEvent } from '@wedding/contract/schemas/events';
import type { GuestView } from '@wedding/contract/schemas/sessions';
import type { HostedWedding, Wedding } from '@wedding/contract/schemas/weddings';
import { useSession } from '../store/session';
import { read, readAll } from './client';
import { redrawOnResultOnly } from './queryClient';

export interface ClockedGuestView extends GuestView {
  /** How far the server's clock is ahead of this phone's. */
  clockSkewMs: number;
}

export const withClock = ({ wedding, guest, serverTime }: GuestView): ClockedGuestView => ({
  wedding,
  guest,
  serverTime,
  clockSkewMs: Date.parse(serverTime) - Date.now(),
});

export const guestViewQuery = queryOptions({
  ...redrawOnResultOnly,
  queryKey: ['me'],
  queryFn: async ({ signal }) => withClock(await read<GuestView>('/me', { signal })),
  meta: { saved: true, refreshOn: ['wedding.changed', 'invite.changed'] },
});

/** The signed-in guest and their wedding. It stays empty for a host. */
export function useGuestView() {
  const isGuest = useSession((sessions) => sessions.role === 'guest');
  return useQuery({ ...guestViewQuery, queryFn: isGuest ? guestViewQuery.queryFn : skipToken });
}

export const hostedWeddingsQuery = queryOptions({
  ...redrawOnResultOnly,
  queryKey: ['weddings'],
  queryFn: ({ signal }) => readAll<HostedWedding>('/weddings', { signal }),
  meta: { saved: true, refreshOn: ['wedding.changed'] },
});

/** The wedding that the host has open, with their role in it. It stays empty for a guest. */
export function useHostedWedding() {
  const weddingId = useSession(({ role, host }) => (role === 'host' ? host?.weddingId : null));
  return useQuery({
    ...hostedWeddingsQuery,
    enabled: Boolean(weddingId),
    select: (weddings) => weddings.find(({ id }) => id === weddingId),
  });
}

/** For components that guests and hosts share. */
export function useWedding(): Wedding | undefined {
  const asGuest = useGuestView().data?.wedding;
  return useHostedWedding().data ?? asGuest;
}

export const eventsQuery = queryOptions({
  ...redrawOnResultOnly,
  queryKey: ['events'],
  queryFn: ({ signal }) => readAll<WeddingEvent>('/events', { signal }),
  meta: { saved: true, refreshOn: ['events.changed', 'invite.changed', 'wedding.changed'] },
});

/** In date order. A guest gets only their own, each with their answer. */
export const useEvents = () => useQuery(eventsQuery);
