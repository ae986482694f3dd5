import { QueryClient, type QueryObserverOptions } from '@tanstack/react-query';
import type { LiveType } from '@wedding/contract/live';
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

/** For a query whose readers are costly to redraw, and use nothing but its `data`, `error` and `refetch`. */
export const redrawOnResultOnly: Pick<QueryObserverOptions, 'notifyOnChangeProps'> = {
  notifyOnChangeProps: ['data', 'error'],
};

const retryEveryMs = 8000;

export function createClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // 'always': with no network a request fails and says so, where the default would wait unseen.
      queries: {
        networkMode: 'always',
        staleTime: 30_000,
        gcTime: Infinity,
        retry: false,
        // By default a screen hears only of what it has read so far, and its content is drawn a moment after it.
        notifyOnChangeProps: 'all',
        refetchOnReconnect: 'always',
        refetchInterval: (query) => isPassingFailure(query.state.error) && retryEveryMs,
      },
      mutations: { networkMode: 'always' },
    },
  });
}
