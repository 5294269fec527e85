import {
  Timestamp,
  type DocumentSnapshot,
  type Query,
  type Transaction,
} from 'firebase-admin/firestore';
import { getAdminFirestore } from './firebaseAdmin';

export interface Counts {
  counts: number[];
  readTime: Timestamp;
}

export async function countInTransaction(
  transaction: Transaction,
  queries: [Query, ...Query[]],
): Promise<Counts> {
  const [firstQuery, ...otherQueries] = queries;
  const snapshots = await Promise.all([
    transaction.get(firstQuery.count()),
    ...otherQueries.map((query) => transaction.get(query.count())),
  ]);
  return {
    counts: snapshots.map((snapshot) => snapshot.data().count),
    readTime: snapshots[0].readTime,
  };
}

/** Counts every query at the same instant, and takes no locks. */
export function countAtSameTime(queries: [Query, ...Query[]]): Promise<Counts> {
  return getAdminFirestore().runTransaction(
    (transaction) => countInTransaction(transaction, queries),
    { readOnly: true },
  );
}

/** True if `snapshot` holds a recount that was read after `readTime`. */
export function hasLaterRecount(snapshot: DocumentSnapshot, readTime: Timestamp): boolean {
  const countedAt: unknown = snapshot.get('countedAt');
  return countedAt instanceof Timestamp && countedAt > readTime;
}

/**
 * Stores the fields of a recount unless a later one is stored. `getFields` returns null to
 * store nothing.
 */
export async function storeRecount(
  path: string,
  readTime: Timestamp,
  getFields: (stored: DocumentSnapshot) => object | null,
): Promise<void> {
  const firestore = getAdminFirestore();
  const reference = firestore.doc(path);
  await firestore.runTransaction(async (transaction) => {
    const stored = await transaction.get(reference);
    const fields = hasLaterRecount(stored, readTime) ? null : getFields(stored);
    if (fields) transaction.set(reference, { ...fields, countedAt: readTime }, { merge: true });
  });
}
