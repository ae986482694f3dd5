import { useMutation, useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import type { InvitationChange } from '@wedding/contract/schemas/events';
import type { Guest, GuestChange, NewGuest } from '@wedding/contract/schemas/guests';
import type { RsvpAnswer } from '@wedding/contract/schemas/rsvps';
import { create, send } from './client';
import { followChange, guestsQuery, readAgain, replaceGuests } from './guestCache';
import { useLiveMessage } from './live';

function useGuestChanges(): void {
  const client = useQueryClient();
  useLiveMessage('guests.changed', (change) => followChange(client, change));
  useLiveMessage('guests.progressed', (change) => followChange(client, change));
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

function useStoredWrite<Input>(write: (input: Input) => Promise<Guest>) {
  const client = useQueryClient();
  return useMutation({ mutationFn: write, onSuccess: (guest) => storeGuest(client, guest) });
}

export const useAddGuest = () => useStoredWrite((guest: NewGuest) => create('/guests', guest));

export const useUpdateGuest = () =>
  useStoredWrite(({ guestId, change, confirm }: GuestUpdate) =>
    send('PATCH', `/guests/${guestId}`, change, { params: { confirm } }),
  );

export const useCodeAction = (guestId: string) =>
  useStoredWrite((action: 'revoke' | 'regenerate') => send('POST', `/guests/${guestId}/${action}`));

/** Null sets the answer back to no reply. */
export const useRecordAnswer = (guestId: string, eventId: string) =>
  useStoredWrite((answer: RsvpAnswer | null) =>
    send(answer ? 'PUT' : 'DELETE', `/guests/${guestId}/rsvps/${eventId}`, answer ?? undefined),
  );

export function useRemoveGuest(guestId: string) {
  const client = useQueryClient();
  return useMutation({
    mutationFn: () => send('DELETE', `/guests/${guestId}`),
    onSuccess: () => replaceGuests(client, [guestId], []),
  });
}

export function useChangeInvitations() {
  const client = useQueryClient();
  return useMutation({
    mutationFn: ({ eventId, ...change }: InvitationChange & { eventId: string }) =>
      send('POST', `/events/${eventId}/invitations`, change),
    // Inviting a guest again can bring back an answer that only the server knows.
    onSuccess: (_, { guestIds }) => readAgain(client, guestIds),
  });
}
