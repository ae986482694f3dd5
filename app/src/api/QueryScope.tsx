import { QueryClientProvider, type QueryClient } from '@tanstack/react-query';
import { persistQueryClientRestore, persistQueryClientSubscribe } from '@tanstack/react-query-persist-client';
import type { ReactNode } from 'react';
import { create } from 'zustand';
import { identityOf, useSession } from '../store/session';
import { createClient } from './queryClient';
import { persistenceFor } from './savedCache';
import { eventsQuery, guestViewQuery } from './wedding';

// One cache for one identity. It is restored outside React, so that the first screen is drawn once, with its data.
const useCache = create<{ identity: string | null; client: QueryClient } | null>(() => null);

/** Asks for a new guest's Home before the screens are drawn, so that the wait and the work overlap. */
async function headStart(client: QueryClient): Promise<void> {
  if (useSession.getState().role !== 'guest' || client.getQueryState(eventsQuery.queryKey)) return;
  void client.prefetchQuery(guestViewQuery);
  void client.prefetchQuery(eventsQuery);
  // A browser sends each request in a task of its own, and drawing would hold them back.
  await new Promise((resolve) => setTimeout(resolve, 15));
}

/** Returns the function that closes it. */
function openCache(identity: string | null): () => void {
  const client = createClient();
  const saving = { queryClient: client, ...persistenceFor(identity) };
  let isOpen = true;
  let stopSaving: (() => void) | undefined;
  void persistQueryClientRestore(saving)
    // What can't be read is dropped, and saving starts afresh.
    .catch(() => undefined)
    .then(async () => {
      if (!isOpen) return;
      stopSaving = persistQueryClientSubscribe(saving);
      await headStart(client);
      if (isOpen) useCache.setState({ identity, client }, true);
    });
  return () => {
    isOpen = false;
    useCache.setState(null, true);
    stopSaving?.();
    void client.cancelQueries();
  };
}

let closeCache = openCache(identityOf(useSession.getState()));
useSession.subscribe((now, before) => {
  if (identityOf(now) === identityOf(before)) return;
  closeCache();
  closeCache = openCache(identityOf(now));
});

/** Gives its children the cache of whoever is on screen, and mounts them anew for each identity. */
export function QueryScope({ children }: { children: ReactNode }) {
  const cache = useCache();
  return (
    cache && (
      <QueryClientProvider key={cache.identity} client={cache.client}>
        {children}
      </QueryClientProvider>
    )
  );
}
