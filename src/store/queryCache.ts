import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import {
  removeOldestQuery,
  type PersistedClient,
  type PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';

import { isNetworkError } from '../services/errorCodes';

/** Increase when the shape of a persisted query's data changes. */
const CACHE_VERSION = '1';

/** Android cannot read back an AsyncStorage value of more than 2 MB. */
export const MAX_PERSISTED_CACHE_LENGTH = 1_000_000;

/** The first key segment of the snapshots that `useSubscription` keeps for offline use. */
export const SNAPSHOT_QUERY_KEY = 'snapshot';

/**
 * Spread into a query's options to keep its data on the device. Leave large lists out: past
 * `MAX_PERSISTED_CACHE_LENGTH`, the queries that were updated longest ago are not saved.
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

function serializeCache(client: PersistedClient): string {
  const text = JSON.stringify(client);
  if (text.length > MAX_PERSISTED_CACHE_LENGTH) {
    throw new RangeError(`Cache length ${text.length} exceeds ${MAX_PERSISTED_CACHE_LENGTH}`);
  }
  return text;
}

export function createPersistOptions(): Omit<PersistQueryClientOptions, 'queryClient'> {
  return {
    persister: createAsyncStoragePersister({
      storage: AsyncStorage,
      key: 'queryCache',
      serialize: serializeCache,
      retry: removeOldestQuery,
    }),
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
