import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import type { QueryClient } from '@tanstack/react-query';

import {
  createPersistOptions,
  createQueryClient,
  MAX_PERSISTED_CACHE_LENGTH,
  SNAPSHOT_QUERY_KEY,
} from './queryCache';

/** Returns the last key segment of each query that a restarted app would find. */
async function listRestoredQueries(queryClient: QueryClient) {
  await persistQueryClientSave({ queryClient, ...createPersistOptions() });
  queryClient.clear();
  await persistQueryClientRestore({ queryClient, ...createPersistOptions() });
  const queries = queryClient.getQueryCache().getAll();
  return queries.map(({ queryKey }) => queryKey.at(-1));
}

describe('the persisted query cache', () => {
  it('keeps only the queries that ask for it', async () => {
    const queryClient = createQueryClient();
    queryClient.setQueryData([SNAPSHOT_QUERY_KEY, 'decks'], []);
    queryClient.setQueryData(['leads'], []);
    expect(await listRestoredQueries(queryClient)).toEqual(['decks']);
  });

  it('drops the oldest query when it is too large to read back', async () => {
    const queryClient = createQueryClient();
    const largeText = 'x'.repeat(MAX_PERSISTED_CACHE_LENGTH * 0.6);
    queryClient.setQueryData([SNAPSHOT_QUERY_KEY, 'older'], largeText, { updatedAt: 1 });
    queryClient.setQueryData([SNAPSHOT_QUERY_KEY, 'newer'], largeText, { updatedAt: 2 });
    expect(await listRestoredQueries(queryClient)).toEqual(['newer']);
  });
});
