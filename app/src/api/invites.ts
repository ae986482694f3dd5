import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { Guest } from '@wedding/contract/schemas/guests';
import { send } from './client';

function useGuestWrite<Input>(write: (input: Input) => Promise<Guest>) {
  const client = useQueryClient();
  return useMutation({ mutationFn: write, onSuccess: () => client.invalidateQueries({ queryKey: ['guests'] }) });
}

/** The guest as they were when their invitation was shared: the server refuses the mark if the code has changed since. */
type Shared = Pick<Guest, 'id' | 'inviteCode'>;

export const useMarkSent = () =>
  useGuestWrite(({ id, inviteCode }: Shared) => send('POST', `/guests/${id}/sent`, { inviteCode }));

export const useUnmarkSent = () => useGuestWrite((guestId: string) => send('DELETE', `/guests/${guestId}/sent`));

export const useMarkReminded = () =>
  useGuestWrite(({ id, inviteCode }: Shared) => send('POST', `/guests/${id}/reminded`, { inviteCode }));
