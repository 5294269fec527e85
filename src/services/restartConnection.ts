import { disableNetwork, enableNetwork, type Firestore } from 'firebase/firestore';

const restartByFirestore = new WeakMap<Firestore, Promise<void>>();

/**
 * Drops the SDK's streams and opens new ones. Concurrent callers share one restart, because two
 * `enableNetwork` calls in a row open duplicate streams, whose replies fail an assertion in the SDK
 * that leaves `firestore` unusable.
 */
export function restartConnection(firestore: Firestore): Promise<void> {
  const restart =
    restartByFirestore.get(firestore) ??
    disableNetwork(firestore)
      .then(() => enableNetwork(firestore))
      .finally(() => restartByFirestore.delete(firestore));
  restartByFirestore.set(firestore, restart);
  return restart;
}
