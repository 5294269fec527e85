import { deriveDocumentId } from '../../functions/src/core/documents';
import { getAdminFirestore } from '../../functions/src/core/firebaseAdmin';

/** Counts `requestCount` requests for `key` in one write, where sending them would take seconds. */
export async function storeRateLimitRequests(key: string, requestCount: number): Promise<void> {
  const requests = Array.from({ length: requestCount }, (_, index) => ({
    id: String(index),
    receivedAtMs: Date.now(),
  }));
  await getAdminFirestore()
    .doc(`rateLimits/${deriveDocumentId(key)}`)
    .set({ requests });
}
