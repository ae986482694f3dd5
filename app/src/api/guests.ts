import { useMutation, useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import type { Guest, GuestChange } from '@wedding/contract/schemas/guests';
import { send } from './client';
import { followChange, guestsQuery, replaceGuests } from './guestCache';
import { useLiveMessage } from './live';

function useGuestChanges(): void {
  const client = useQueryClient();
  useLiveMessage('guests.changed', (change) => followChange(client, change));
}

/** Every guest, revoked ones included, sorted by name and kept live. */
export function useGuests() {
  useGuestChanges();
  return useQuery(guestsQuery);
}

/** Its data is null when the list holds no such guest, as after a removal. */
export function useGuest(guestId: string) {
  useGuestChanges();
  const select = useCallback((guests: Guest[]) => guests.find(({ id }) => id === guestId) ?? null, [guestId]);
  return useQuery({ ...guestsQuery, select });
}

/** Shows the guest from a write's reply on every screen, without waiting for the socket. */
export const storeGuest = (client: QueryClient, guest: Guest): void => replaceGuests(client, [guest.id], [guest]);

interface GuestUpdate {
  guestId: string;
  change: GuestChange;
  /** Lowers answers that are above the new party size. */
  confirm?: boolean;
}

export function useUpdateGuest() {
  const client = useQueryClient();
  return useMutation({
    mutationFn: ({ guestId, change, confirm }: GuestUpdate) =>
      send<Guest>('PATCH', `/guests/${guestId}`, change, { params: { confirm } }),
    onSuccess: (guest) => storeGuest(client, guest),
  });
}
