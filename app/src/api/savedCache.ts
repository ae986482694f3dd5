import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { PersistQueryClientOptions } from '@tanstack/react-query-persist-client';
import { identityOf, useSession } from '../store/session';

// Android can't read back a stored value above 2 MB, and the schedule would be lost along with a long feed.
const mostSavedPages = 4;

/** How an identity's saved queries are kept on the device. */
export function persistenceFor(identity: string | null): Omit<PersistQueryClientOptions, 'queryClient'> {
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
