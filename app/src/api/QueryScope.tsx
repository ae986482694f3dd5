import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import { PersistQueryClientProvider, type PersistQueryClientOptions } from '@tanstack/react-query-persist-client';
import { useEffect, useState, type ReactNode } from 'react';
import type { LiveType } from '@wedding/contract/live';
import { identityOf, useSession } from '../store/session';
import { isPassingFailure } from './failure';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** Kept on the device, for reading offline. */
      saved?: boolean;
      /** The socket messages that make it stale. */
      refreshOn?: LiveType[];
    };
  }
}

const retryEveryMs = 8000;
// Android can't read back a stored value above 2 MB, and the schedule would be lost along with a long feed.
const mostSavedPages = 4;

function createClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // 'always': with no network a request fails and says so, where the default would wait unseen.
      queries: {
        networkMode: 'always',
        staleTime: 30_000,
        gcTime: Infinity,
        retry: false,
        refetchOnReconnect: 'always',
        refetchInterval: (query) => isPassingFailure(query.state.error) && retryEveryMs,
      },
      mutations: { networkMode: 'always' },
    },
  });
}

function persistenceFor(identity: string | null): Omit<PersistQueryClientOptions, 'queryClient'> {
  const storage = identity && {
    getItem: (key: string) => AsyncStorage.getItem(key),
    removeItem: (key: string) => AsyncStorage.removeItem(key),
    // A delayed write must not bring back the cache of someone who has just been signed out.
    setItem: (key: string, value: string) =>
      identityOf(useSession.getState()) === identity && AsyncStorage.setItem(key, value),
  };
  return {
    persister: createAsyncStoragePersister({
      storage: storage || null,
      key: `${identity}cache`,
      throttleTime: 300,
      // What failed to refresh is still the last good data.
      serialize: (saved) =>
        JSON.stringify(saved, function (this: { dataUpdatedAt?: number }, key, value: unknown) {
          if (key === 'pages' || key === 'pageParams') return (value as unknown[]).slice(0, mostSavedPages);
          if (this.dataUpdatedAt === undefined) return value;
          if (key === 'status') return 'success';
          if (key === 'isInvalidated') return true;
          return key === 'error' || key === 'fetchFailureReason' ? null : value;
        }),
    }),
    maxAge: Infinity,
    dehydrateOptions: {
      shouldDehydrateQuery: (query) => query.meta?.saved === true && query.state.data !== undefined,
      shouldDehydrateMutation: () => false,
    },
  };
}

/** One cache for one identity. Mount it with the identity as its key. */
export function QueryScope({ identity, children }: { identity: string | null; children: ReactNode }) {
  const [client] = useState(createClient);
  const [persistence] = useState(() => persistenceFor(identity));
  useEffect(() => () => void client.cancelQueries(), [client]);
  return (
    <PersistQueryClientProvider client={client} persistOptions={persistence}>
      {children}
    </PersistQueryClientProvider>
  );
}
