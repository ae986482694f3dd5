import { useMutation, useQueryClient, type QueryClient } from '@tanstack/react-query';
import type { HostedWedding, WeddingChange } from '@wedding/contract/schemas/weddings';
import { useSession } from '../store/session';
import { send } from './client';
import { eventsQuery, hostedWeddingsQuery } from './wedding';

async function changeSavedWeddings(client: QueryClient, change: (weddings: HostedWedding[]) => HostedWedding[]) {
  // A read that began before the write would put the old list back.
  await client.cancelQueries(hostedWeddingsQuery);
  client.setQueryData(hostedWeddingsQuery.queryKey, (weddings) => weddings && change(weddings));
}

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
