import { OperationError } from '@cuelight/domain/errors';
import { replaceEqualDeep, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useMemo, useState } from 'react';

import type { SubscriptionObserver } from '../services/subscriptions';
import { SNAPSHOT_QUERY_KEY } from '../store/queryCache';
import { useIsOnline } from './useIsOnline';

const OFFLINE_ERROR = new OperationError('unavailable', 'The device is offline');

export type Subscribe<Data> = (observer: SubscriptionObserver<Data>) => () => void;

export interface SubscriptionOptions {
  /** Keeps the latest data on the device under this key, and shows it until the server replies. */
  cacheKey?: string;
}

export interface SubscriptionResult<Data> {
  /** `undefined` until there is a result. It is kept when an error follows. */
  data: Data | undefined;
  error: unknown;
  /** There is neither data nor an error yet. */
  isLoading: boolean;
  /** The server has not confirmed that `data` is current. */
  isFromCache: boolean;
  retry: () => void;
}

interface SubscriptionState<Data> {
  source: Subscribe<Data>;
  data: Data | undefined;
  error: unknown;
  isFromCache: boolean;
}

/** `subscribe` must be memoised. Pass `null` to subscribe to nothing. */
export function useSubscription<Data>(
  subscribe: Subscribe<Data> | null,
  { cacheKey }: SubscriptionOptions = {},
): SubscriptionResult<Data> {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const [state, setState] = useState<SubscriptionState<Data> | null>(null);
  const [attemptCount, setAttemptCount] = useState(0);

  const cachedData = useMemo(
    () => (cacheKey ? queryClient.getQueryData<Data>([SNAPSHOT_QUERY_KEY, cacheKey]) : undefined),
    [queryClient, cacheKey],
  );

  useEffect(() => {
    if (!subscribe) {
      return;
    }
    const getOwnState = (previous: SubscriptionState<Data> | null) =>
      previous?.source === subscribe ? previous : undefined;

    return subscribe({
      onData(receivedData, isFromCache) {
        if (cacheKey) {
          queryClient.setQueryData([SNAPSHOT_QUERY_KEY, cacheKey], receivedData);
        }
        setState((previous) => ({
          source: subscribe,
          data: shareStructure(getOwnState(previous)?.data, receivedData),
          error: null,
          isFromCache,
        }));
      },
      onError(error) {
        setState((previous) => ({
          source: subscribe,
          data: getOwnState(previous)?.data,
          error,
          isFromCache: true,
        }));
      },
    });
  }, [subscribe, cacheKey, queryClient, attemptCount]);

  const retry = useCallback(() => {
    setState((previous) => previous && { ...previous, error: null });
    setAttemptCount((count) => count + 1);
  }, []);

  if (!subscribe) {
    return { data: undefined, error: null, isLoading: false, isFromCache: false, retry };
  }
  const current = state?.source === subscribe ? state : undefined;
  const data = current?.data === undefined ? cachedData : current.data;
  const error = current?.error ?? (data === undefined && !isOnline ? OFFLINE_ERROR : null);
  const isLoading = data === undefined && error === null;
  return { data, error, isLoading, isFromCache: current?.isFromCache ?? true, retry };
}

/** Reuses the unchanged parts of `previous`, so that memoised components skip them. */
function shareStructure<Data>(previous: Data | undefined, next: Data): Data {
  if (Array.isArray(previous) && Array.isArray(next)) {
    // A list's items already keep their identity, which comparing by index would break on a move.
    const isUnchanged =
      previous.length === next.length && next.every((item, index) => item === previous[index]);
    return isUnchanged ? previous : next;
  }
  return replaceEqualDeep(previous, next);
}
