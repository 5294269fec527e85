import { queryEqual, type Query } from 'firebase/firestore';
import { useEffect, useRef, useState } from 'preact/hooks';
import type * as z from 'zod';
import { subscribeToQuery } from '../../../src/services/subscriptions';

export interface LiveQueryState<Item> {
  /** undefined until the server has replied, so a lost connection never looks like an empty list. */
  data: Item[] | undefined;
  error: unknown;
}

/**
 * Listens to `query`, which need not be memoized. Unchanged documents keep their identity, and the
 * previous result stays while a changed query, such as one with a higher limit, loads.
 */
export function useLiveQuery<Schema extends z.ZodType>(
  query: Query,
  schema: Schema,
): LiveQueryState<z.output<Schema>> {
  const queryRef = useRef(query);
  if (!queryEqual(queryRef.current, query)) queryRef.current = query;
  const stableQuery = queryRef.current;
  const [data, setData] = useState<z.output<Schema>[] | undefined>(undefined);
  const [error, setError] = useState<unknown>(null);

  useEffect(
    () =>
      subscribeToQuery(stableQuery, schema, {
        onData(items) {
          setData(items);
          setError(null);
        },
        onError: setError,
      }),
    [stableQuery, schema],
  );
  return { data, error };
}
