import {
  onDocumentCreated,
  type FirestoreEvent,
  type QueryDocumentSnapshot,
} from 'firebase-functions/firestore';
import type { ParamsOf } from 'firebase-functions/core';
import { coalesceRecount, type RecountResult } from './coalesceRecount';

interface Counter {
  counterId: string;
  recount: () => Promise<RecountResult>;
}

/** A trigger that recounts the counter to which each new document under `document` belongs. */
export function createRecountTrigger<Path extends string>(
  document: Path,
  getCounter: (params: ParamsOf<Path>) => Counter,
) {
  return onDocumentCreated(
    { document, retry: true },
    (event: FirestoreEvent<QueryDocumentSnapshot | undefined, ParamsOf<Path>>) =>
      coalesceRecount({
        ...getCounter(event.params),
        eventId: event.id,
        commitTimeMs: event.data?.createTime.toMillis() ?? Date.parse(event.time),
      }),
  );
}
