import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { Guest } from '@wedding/contract/schemas/guests';
import { send } from './client';
import { storeGuest } from './guests';

function useGuestWrite<Input>(write: (input: Input) => Promise<Guest>) {
  const client = useQueryClient();
  return useMutation({ mutationFn: write, onSuccess: (guest) => storeGuest(client, guest) });
}

/** The guest as they were when their invitation was shared: the server refuses the mark if the code has changed since. */
type Shared = Pick<Guest, 'id' | 'inviteCode'>;

export const useMarkSent = () =>
  useGuestWrite(({ id, inviteCode }: Shared) => send('POST', `/guests/${id}/sent`, { inviteCode }));

export const useUnmarkSent = () => useGuestWrite((guestId: string) => send('DELETE', `/guests/${guestId}/sent`));

export const useMarkReminded = () =>
  useGuestWrite(({ id, inviteCode }: Shared) => send('POST', `/guests/${id}/reminded`, { inviteCode }));

/** Takes the guest as they were before the reminder, so that an earlier one keeps its time. */
export const useUnmarkReminded = () =>
  useGuestWrite(({ id, remindedAt }: Pick<Guest, 'id' | 'remindedAt'>) =>
    send('DELETE', `/guests/${id}/reminded`, undefined, { params: { backTo: remindedAt } }),
  );
