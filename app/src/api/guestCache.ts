import { queryOptions, type QueryClient } from '@tanstack/react-query';
import { limits } from '@wedding/contract/limits';
import type { LivePayloads } from '@wedding/contract/live';
import type { Guest } from '@wedding/contract/schemas/guests';
import { batched } from '../utils/batched';
import { nameKey } from '../utils/guestSearch';
import { readAll } from './client';
import { redrawOnResultOnly } from './queryClient';

function byName(a: Guest, b: Guest): number {
  const [first, second] = [nameKey(a), nameKey(b)];
  return (first === second ? a.id < b.id : first < second) ? -1 : 1;
}

/** Not saved on the device: it is large, and holds every invite code. */
export const guestsQuery = queryOptions({
  ...redrawOnResultOnly,
  queryKey: ['guests'],
  queryFn: async ({ signal }) => (await readAll<Guest>('/guests', { signal })).sort(byName),
  staleTime: 5 * 60_000,
  // Changes are followed only while a screen shows guests, so the first such screen reads them afresh.
  refetchOnMount: (query) => query.getObserversCount() > 1 || 'always',
  structuralSharing: false,
  meta: { refreshOn: ['wedding.changed'] },
});

const { queryKey } = guestsQuery;

export const rereadGuests = (client: QueryClient): Promise<void> => client.invalidateQueries({ queryKey, exact: true });

/** Puts `fresh` in the place of the guests with these ids. Other rows keep their identity, so they don't redraw. */
export function replaceGuests(client: QueryClient, ids: readonly string[], fresh: readonly Guest[]): void {
  const wasBehind = client.getQueryState(queryKey)?.status === 'error';
  const replaced = new Set(ids);
  client.setQueryData(queryKey, (guests) =>
    guests
      ?.filter(({ id }) => !replaced.has(id))
      .concat(fresh)
      .sort(byName),
  );
  if (wasBehind) void rereadGuests(client);
}

const anyGuest = '*';

/** Brings these guests up to date, by reading the whole list only where that is the shorter way. */
export async function readAgain(client: QueryClient, ids: string[]): Promise<void> {
  if (ids.includes(anyGuest) || ids.length > limits.pageSize) return rereadGuests(client);
  try {
    const fresh: Guest[] = [];
    for (let from = 0; from < ids.length; from += limits.idsPerRead) {
      const params = { ids: ids.slice(from, from + limits.idsPerRead).join() };
      fresh.push(...(await readAll<Guest>('/guests', { params })));
    }
    replaceGuests(client, ids, fresh);
  } catch {
    await rereadGuests(client);
  }
}

async function catchUp(client: QueryClient, ids: string[]): Promise<void> {
  const query = client.getQueryCache().find({ queryKey });
  // A read that is under way may have started before the change, and would overwrite it.
  await query?.promise?.catch(() => undefined);
  if (query?.isActive()) await readAgain(client, ids);
}

const queues = new WeakMap<QueryClient, ReturnType<typeof batched<string[]>>>();
const queued = new WeakSet<object>();

/** Every mounted screen passes on the same message. Its guests are read once. */
export function followChange(client: QueryClient, change: LivePayloads['guests.changed']): void {
  if (queued.has(change)) return;
  queued.add(change);
  const queue = queues.get(client) ?? batched<string[]>(700, (lists) => catchUp(client, [...new Set(lists.flat())]));
  queues.set(client, queue);
  queue.add(change.guestIds ?? [anyGuest]);
}
