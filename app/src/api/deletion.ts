import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { Departure } from '@wedding/contract/schemas/deletion';
import { notifyFailure } from '../store/feedback';
import { currentAccess, endSession } from '../store/session';
import { readAll, send } from './client';

const departuresKey = ['departures'] as const;

/** Signs out too, which wipes what this device kept. */
export async function deleteMyData(): Promise<void> {
  const access = currentAccess();
  await send('POST', '/deletion-requests');
  if (access) endSession(access.token);
}

export const useDepartures = () =>
  useQuery({
    queryKey: departuresKey,
    queryFn: ({ signal }) => readAll<Departure>('/departures', { signal }),
    meta: { refreshOn: ['guests.changed'] },
  });

export function useDismissDeparture() {
  const client = useQueryClient();
  return useMutation({
    mutationFn: (id: string) => send('DELETE', `/departures/${id}`),
    onError: notifyFailure,
    onSettled: () => client.invalidateQueries({ queryKey: departuresKey }),
  });
}
