import { queryEqual, type Query } from 'firebase/firestore';
import { useMemo, useState } from 'react';
import type * as z from 'zod';

import { subscribeToQuery } from '../services/subscriptions';
import {
  useSubscription,
  type Subscribe,
  type SubscriptionOptions,
  type SubscriptionResult,
} from './useSubscription';

function useStableQuery(query: Query | null): Query | null {
  const [stableQuery, setStableQuery] = useState(query);
  const isEqual = query && stableQuery ? queryEqual(query, stableQuery) : query === stableQuery;
  if (!isEqual) {
    setStableQuery(query);
  }
  return isEqual ? stableQuery : query;
}

/**
 * Follows `query`, which may be rebuilt on every render, or nothing if it is `null`. `schema` must
 * be declared at module level.
 */
export function useLiveQuery<Schema extends z.ZodType>(
  query: Query | null,
  schema: Schema,
  options?: SubscriptionOptions,
): SubscriptionResult<z.output<Schema>[]> {
  const stableQuery = useStableQuery(query);
  const subscribe = useMemo<Subscribe<z.output<Schema>[]> | null>(
    () => stableQuery && ((observer) => subscribeToQuery(stableQuery, schema, observer)),
    [stableQuery, schema],
  );
  return useSubscription(subscribe, options);
}
