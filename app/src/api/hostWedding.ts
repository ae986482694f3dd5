import { useMutation, useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';
import type { HostedWedding, NewWedding, WeddingChange } from '@wedding/contract/schemas/weddings';
import { useSession } from '../store/session';
import { create, send } from './client';
import { eventsQuery, hostedWeddingsQuery } from './wedding';

async function changeSavedWeddings(client: QueryClient, change: (weddings: HostedWedding[]) => HostedWedding[]) {
  // A read that began before the write would put the old list back.
  await client.cancelQueries(hostedWeddingsQuery);
  client.setQueryData(hostedWeddingsQuery.queryKey, (weddings) => weddings && change(weddings));
}

/** Polled while on screen, since no socket tells a host that another wedding has added them. */
export const useWeddingsToOpen = () =>
  useQuery({ ...hostedWeddingsQuery, refetchOnMount: 'always', refetchInterval: 10_000 });

export const createWedding = (wedding: NewWedding) => create<HostedWedding>('/weddings', wedding);

/** Changes the wedding that the host has open. */
export function useUpdateWedding() {
  const client = useQueryClient();
  const weddingId = useSession(({ host }) => host?.weddingId);
  return useMutation({
    mutationFn: (change: WeddingChange) => send<HostedWedding>('PATCH', `/weddings/${weddingId}`, change),
    async onSuccess(saved, change) {
      await changeSavedWeddings(client, (weddings) => weddings.map((one) => (one.id === saved.id ? saved : one)));
      if (change.timeZone) void client.invalidateQueries(eventsQuery);
    },
  });
}

/** Once the wedding has left the list, `useLeaveLostWedding` moves the host on. */
export function useDeleteWedding() {
  const client = useQueryClient();
  return useMutation({
    mutationFn: (weddingId: string) => send('DELETE', `/weddings/${weddingId}`),
    onSuccess: (_, weddingId) =>
      changeSavedWeddings(client, (weddings) => weddings.filter(({ id }) => id !== weddingId)),
  });
}
