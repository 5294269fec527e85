import {
  doc,
  onSnapshot,
  type Firestore,
  type FirestoreError,
  type Query,
} from 'firebase/firestore';
import { useEffect, useMemo, useState } from 'preact/hooks';
import type * as z from 'zod';
import { parseSnapshot } from '../../../../src/services/subscriptions';

const RESUBSCRIBE_DELAY_MS = 3_000;

export interface SnapshotState<Data> {
  /** undefined until the first snapshot. */
  data: Data | undefined;
  /** True while the SDK has no connection to the server. */
  isFromCache: boolean;
  /** Set while the listener is failing; it subscribes again by itself. */
  error: FirestoreError | null;
}

type Subscribe<Data> = (
  onData: (data: Data | undefined, isFromCache: boolean) => void,
  onError: (error: FirestoreError) => void,
) => () => void;

const LOADING_STATE = { data: undefined, isFromCache: false, error: null };

/** `subscribe` must be memoized: a new function is a new subscription, with no data at first. */
function useSubscription<Data>(subscribe: Subscribe<Data> | null): SnapshotState<Data> {
  const [latest, setLatest] = useState<{ source: Subscribe<Data>; state: SnapshotState<Data> }>();

  useEffect(() => {
    if (!subscribe) return undefined;
    let unsubscribe: () => void;
    let timerId: number | undefined;
    let state: SnapshotState<Data> = LOADING_STATE;
    const updateState = (changes: Partial<SnapshotState<Data>>) => {
      state = { ...state, ...changes };
      setLatest({ source: subscribe, state });
    };
    const startListener = () => {
      unsubscribe = subscribe(
        (data, isFromCache) => updateState({ data, isFromCache, error: null }),
        (error) => {
          updateState({ error });
          timerId = window.setTimeout(startListener, RESUBSCRIBE_DELAY_MS);
        },
      );
    };
    startListener();
    return () => {
      clearTimeout(timerId);
      unsubscribe();
    };
  }, [subscribe]);

  return latest?.source === subscribe ? latest.state : LOADING_STATE;
}

/** Listens to the document at `path`, unless it is null. `data` is null if it does not exist. */
export function useDocumentSnapshot<Schema extends z.ZodType>(
  firestore: Firestore,
  path: string | null,
  schema: Schema,
): SnapshotState<z.output<Schema> | null> {
  const subscribe = useMemo<Subscribe<z.output<Schema> | null> | null>(() => {
    if (path === null) return null;
    return (onData, onError) =>
      onSnapshot(
        doc(firestore, path),
        { includeMetadataChanges: true },
        (snapshot) => {
          const { fromCache } = snapshot.metadata;
          // Absence from the cache does not show that the document is absent from the server.
          const absentData = fromCache ? undefined : null;
          onData(snapshot.exists() ? parseSnapshot(schema, snapshot) : absentData, fromCache);
        },
        onError,
      );
  }, [firestore, path, schema]);
  return useSubscription(subscribe);
}

/** Listens to a memoized `query`, unless it is null. */
export function useQuerySnapshot<Schema extends z.ZodType>(
  query: Query | null,
  schema: Schema,
): SnapshotState<z.output<Schema>[]> {
  const subscribe = useMemo<Subscribe<z.output<Schema>[]> | null>(() => {
    if (query === null) return null;
    return (onData, onError) =>
      onSnapshot(
        query,
        { includeMetadataChanges: true },
        ({ docs, metadata }) =>
          onData(
            docs.map((snapshot) => parseSnapshot(schema, snapshot)),
            metadata.fromCache,
          ),
        onError,
      );
  }, [query, schema]);
  return useSubscription(subscribe);
}
