import type { Query } from 'firebase/firestore';
import { useState } from 'react';
import type * as z from 'zod';

import { useLiveQuery } from './useLiveQuery';

/** A live query whose limit grows by `pageSize` on request. The items stay while it reloads. */
export function useGrowingList<Schema extends z.ZodType>(
  createQuery: (maxCount: number) => Query,
  schema: Schema,
  pageSize: number,
) {
  const [maxCount, setMaxCount] = useState(pageSize);
  const { data, error, retry } = useLiveQuery(createQuery(maxCount), schema);
  const [items, setItems] = useState(data);
  if (data !== undefined && data !== items) {
    setItems(data);
  }

  const hasMore = data?.length === maxCount;
  const loadMore = () => {
    if (hasMore) {
      setMaxCount(maxCount + pageSize);
    }
  };
  return { items, error, retry, hasMore, loadMore };
}
