import { OperationError } from '@cuelight/domain/errors';
import { Timestamp } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';
import * as z from 'zod';
import { deriveDocumentId, findDocument } from './documents';
import { getAdminFirestore } from './firebaseAdmin';

const rateLimitSchema = z.object({
  requests: z.array(z.object({ id: z.string(), receivedAtMs: z.number() })),
});

interface RateLimit {
  /** Names the action and who does it. Stored only as a hash. */
  key: string;
  maxRequestCount: number;
  windowMs: number;
  /** Repeats of one `requestId` count once. */
  requestId?: string;
}

/** A sliding window that all instances share. Throws `rateLimited` when it is full. */
export async function consumeRateLimit({
  key,
  maxRequestCount,
  windowMs,
  requestId = randomUUID(),
}: RateLimit): Promise<void> {
  const firestore = getAdminFirestore();
  const path = `rateLimits/${deriveDocumentId(key)}`;
  await firestore.runTransaction(async (transaction) => {
    const nowMs = Date.now();
    const stored = await findDocument(rateLimitSchema, path, transaction);
    const requests = (stored?.requests ?? []).filter(
      (request) => request.receivedAtMs > nowMs - windowMs,
    );
    if (requests.some((request) => request.id === requestId)) return;
    if (requests.length >= maxRequestCount) {
      throw new OperationError('rateLimited', `Over ${maxRequestCount} requests in ${windowMs} ms`);
    }
    transaction.set(firestore.doc(path), {
      requests: [...requests, { id: requestId, receivedAtMs: nowMs }],
      expiresAt: Timestamp.fromMillis(nowMs + windowMs),
    });
  });
}
