import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { getAdminFirestore } from './firebaseAdmin';

export const BATCH_SIZE = 300;

/** Holds one batch in memory. `processBatch` must make its documents stop matching `query`. */
export async function processInBatches(
  query: Query,
  processBatch: (documents: QueryDocumentSnapshot[]) => Promise<unknown>,
): Promise<void> {
  let documentCount: number;
  do {
    const { docs } = await query.limit(BATCH_SIZE).get();
    documentCount = docs.length;
    if (documentCount > 0) await processBatch(docs);
  } while (documentCount === BATCH_SIZE);
}

/** Leaves the documents' subcollections. */
export function deleteMatchingDocuments(query: Query): Promise<void> {
  return processInBatches(query.select(), (documents) => {
    const batch = getAdminFirestore().batch();
    documents.forEach(({ ref }) => batch.delete(ref));
    return batch.commit();
  });
}

/** `fields` must make a document stop matching `query`. */
export function updateMatchingDocuments(
  query: Query,
  fields: Record<string, unknown>,
): Promise<void> {
  return processInBatches(query.select(), (documents) => {
    const batch = getAdminFirestore().batch();
    documents.forEach(({ ref }) => batch.update(ref, fields));
    return batch.commit();
  });
}
