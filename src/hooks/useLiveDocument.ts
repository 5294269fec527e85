import { doc } from 'firebase/firestore';
import { useMemo } from 'react';
import type * as z from 'zod';

import { useDependencies } from '../contexts/DependenciesProvider';
import { subscribeToDocument } from '../services/subscriptions';
import { useSubscription, type Subscribe, type SubscriptionResult } from './useSubscription';

/**
 * Follows the document at `path`, or nothing if that is `null`. `data` is `null` for a missing
 * document. `schema` must be declared at module level.
 */
export function useLiveDocument<Schema extends z.ZodType>(
  path: string | null,
  schema: Schema,
  { isPersisted = false } = {},
): SubscriptionResult<z.output<Schema> | null> {
  const { firestore } = useDependencies().firebase;
  const subscribe = useMemo<Subscribe<z.output<Schema> | null> | null>(
    () => (path ? (observer) => subscribeToDocument(doc(firestore, path), schema, observer) : null),
    [firestore, path, schema],
  );
  return useSubscription(subscribe, { cacheKey: isPersisted && path ? path : undefined });
}
