import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import type { PersistQueryClientOptions } from '@tanstack/react-query-persist-client';

import { isNetworkError } from '../services/errorCodes';

/** Increase when the shape of a persisted query's data changes. */
const CACHE_VERSION = '1';

/** The first key segment of the snapshots that `useSubscription` keeps for offline use. */
export const SNAPSHOT_QUERY_KEY = 'snapshot';

/**
 * Spread into a query's options to keep its data on the device. Leave large lists out: all
 * persisted queries share one AsyncStorage value, which Android limits to 2 MB.
 */
export const PERSISTED_QUERY_OPTIONS = { meta: { isPersisted: true }, gcTime: Infinity } as const;

export function createQueryClient(): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      // Offline, a request fails and says so, where the default would pause it without a word.
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: (failureCount, error) => isNetworkError(error) && failureCount < 1,
      },
      mutations: { networkMode: 'always' },
    },
  });
  queryClient.setQueryDefaults([SNAPSHOT_QUERY_KEY], PERSISTED_QUERY_OPTIONS);
  return queryClient;
}

export function createPersistOptions(): Omit<PersistQueryClientOptions, 'queryClient'> {
  return {
    persister: createAsyncStoragePersister({ storage: AsyncStorage, key: 'queryCache' }),
    buster: CACHE_VERSION,
    maxAge: Infinity,
    dehydrateOptions: {
      shouldDehydrateMutation: () => false,
      // Data whose last refetch failed is kept too, since that is the normal state offline.
      shouldDehydrateQuery: (query) =>
        query.meta?.isPersisted === true && query.state.data !== undefined,
    },
  };
}
