import { queryOptions, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { List } from '@wedding/contract/schemas/common';
import type { LineupItem, NewLineupItem } from '@wedding/contract/schemas/lineup';
import { notifyFailure } from '../store/feedback';
import { create, readAll, send } from './client';
import { useRefreshAfter } from './refreshAfter';

const lineupUrl = (eventId: string) => `/events/${encodeURIComponent(eventId)}/lineup`;

const lineupQuery = (eventId: string) =>
  queryOptions({
    queryKey: ['lineup', eventId],
    queryFn: ({ signal }) => readAll<LineupItem>(lineupUrl(eventId), { signal }),
    meta: { saved: true, refreshOn: ['lineup.changed'] },
  });

export const useLineup = (eventId: string) => useQuery(lineupQuery(eventId));

export function useLineupWrites(eventId: string) {
  const refreshAfter = useRefreshAfter(lineupQuery(eventId).queryKey);
  return {
    add: (item: NewLineupItem) => refreshAfter(create(lineupUrl(eventId), item)),
    change: (id: string, item: NewLineupItem) => refreshAfter(send('PATCH', `/lineup/${id}`, item)),
    remove: (id: string) => refreshAfter(send('DELETE', `/lineup/${id}`)),
  };
}

/** A new order shows at once, and gives way to the saved one if the server refuses it. */
export function useLineupOrder(eventId: string, saved: LineupItem[]) {
  const client = useQueryClient();
  const { queryKey } = lineupQuery(eventId);
  const { isPending, variables, mutate } = useMutation({
    // Quick moves reach the server one after another.
    scope: { id: `lineup ${eventId}` },
    mutationFn: (items: LineupItem[]) =>
      send<List<LineupItem>>('PUT', `${lineupUrl(eventId)}/order`, { ids: items.map(({ id }) => id) }),
    async onSuccess({ items }) {
      await client.cancelQueries({ queryKey });
      client.setQueryData(queryKey, items);
    },
    onError(error) {
      notifyFailure(error);
      void client.invalidateQueries({ queryKey });
    },
  });
  return { items: isPending ? variables : saved, reorder: mutate };
}
