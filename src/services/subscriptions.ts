import { OperationError } from '@cuelight/domain/errors';
import {
  onSnapshot,
  type DocumentReference,
  type DocumentSnapshot,
  type Query,
  type Unsubscribe,
} from 'firebase/firestore';
import type * as z from 'zod';

export interface SubscriptionObserver<Data> {
  onData(data: Data, isFromCache: boolean): void;
  /** After an `unavailable` error the subscription goes on, and data may still follow. */
  onError(error: unknown): void;
}

export function parseSnapshot<Schema extends z.ZodType>(
  schema: Schema,
  snapshot: DocumentSnapshot,
): z.output<Schema> {
  return schema.parse({ ...snapshot.data({ serverTimestamps: 'estimate' }), id: snapshot.id });
}

export function createUnreachableError(): OperationError {
  return new OperationError('unavailable', 'Firestore is unreachable and has no cached result');
}

function deliverData<Data>(
  observer: SubscriptionObserver<Data>,
  parseData: () => Data,
  isFromCache: boolean,
) {
  let data: Data;
  try {
    data = parseData();
  } catch (error) {
    observer.onError(error);
    return;
  }
  observer.onData(data, isFromCache);
}

/** Delivers `null` for a missing document, but never because the server was unreachable. */
export function subscribeToDocument<Schema extends z.ZodType>(
  reference: DocumentReference,
  schema: Schema,
  observer: SubscriptionObserver<z.output<Schema> | null>,
): Unsubscribe {
  let hasSynchronized = false;

  return onSnapshot(
    reference,
    { includeMetadataChanges: true },
    (snapshot) => {
      const isFromCache = snapshot.metadata.fromCache;
      hasSynchronized ||= !isFromCache;
      if (!hasSynchronized && !snapshot.exists()) {
        observer.onError(createUnreachableError());
        return;
      }
      const parseData = () => (snapshot.exists() ? parseSnapshot(schema, snapshot) : null);
      deliverData(observer, parseData, isFromCache);
    },
    (error) => observer.onError(error),
  );
}

/**
 * Delivers nothing before the server's first reply, since the SDK's memory cache may hold only a
 * part of the result. Only changed documents are parsed again, so the others keep their identity.
 */
export function subscribeToQuery<Schema extends z.ZodType>(
  query: Query,
  schema: Schema,
  observer: SubscriptionObserver<z.output<Schema>[]>,
): Unsubscribe {
  let hasSynchronized = false;
  let documentsById = new Map<string, z.output<Schema>>();

  return onSnapshot(
    query,
    { includeMetadataChanges: true },
    (snapshot) => {
      const isFromCache = snapshot.metadata.fromCache;
      hasSynchronized ||= !isFromCache;
      if (!hasSynchronized) {
        // The SDK raises an empty cached snapshot only once it has given up connecting.
        if (snapshot.empty) {
          observer.onError(createUnreachableError());
        }
        return;
      }
      for (const change of snapshot.docChanges()) {
        documentsById.delete(change.doc.id);
      }
      const parseData = () => {
        documentsById = new Map(
          snapshot.docs.map((document) => [
            document.id,
            documentsById.get(document.id) ?? parseSnapshot(schema, document),
          ]),
        );
        return [...documentsById.values()];
      };
      deliverData(observer, parseData, isFromCache);
    },
    (error) => observer.onError(error),
  );
}
