import { Timestamp } from 'firebase-admin/firestore';
import { LRUCache } from 'lru-cache';
import { setTimeout as sleep } from 'node:timers/promises';
import * as z from 'zod';
import { deriveDocumentId, FIRESTORE_STATUS, findDocument, hasFirestoreStatus } from './documents';
import { getAdminFirestore } from './firebaseAdmin';

export const RECOUNT_BUCKET_MS = 500;
const LOCK_LIFETIME_MS = 24 * 60 * 60_000;
const MAX_BUCKETS_PER_EVENT = 40;

export interface RecountResult {
  readTimeMs: number;
  /** True if writes are arriving in a burst, so the next bucket will need a recount too. */
  isBurst: boolean;
}

interface RecountRequest {
  counterId: string;
  eventId: string;
  commitTimeMs: number;
  recount: () => Promise<RecountResult>;
}

interface Lock {
  ownerEventId: string;
  wasCreated: boolean;
}

const lockSchema = z.object({ eventId: z.string() });

// A lock never changes its owner, so an instance's concurrent events share one request for it.
const lockByPath = new LRUCache<string, Promise<Lock>>({ max: 10_000 });

function getBucketEndMs(timeMs: number): number {
  return (Math.floor(timeMs / RECOUNT_BUCKET_MS) + 1) * RECOUNT_BUCKET_MS;
}

async function createOrReadLock(path: string, eventId: string): Promise<Lock> {
  try {
    const expiresAt = Timestamp.fromMillis(Date.now() + LOCK_LIFETIME_MS);
    await getAdminFirestore().doc(path).create({ eventId, expiresAt });
    return { ownerEventId: eventId, wasCreated: true };
  } catch (error) {
    if (!hasFirestoreStatus(error, FIRESTORE_STATUS.alreadyExists)) throw error;
    const lock = await findDocument(lockSchema, path);
    // A lock that expired in between has no owner, and an extra recount is harmless.
    return { ownerEventId: lock?.eventId ?? eventId, wasCreated: false };
  }
}

async function acquireLock(
  { counterId, eventId }: RecountRequest,
  bucketEndMs: number,
): Promise<'acquired' | 'reacquired' | 'refused'> {
  const path = `locks/${deriveDocumentId(counterId)}_${bucketEndMs}`;
  const cachedLock = lockByPath.get(path);
  const lock =
    cachedLock ??
    createOrReadLock(path, eventId).catch((error: unknown) => {
      lockByPath.delete(path);
      throw error;
    });
  lockByPath.set(path, lock);

  const { ownerEventId, wasCreated } = await lock;
  if (ownerEventId !== eventId) return 'refused';
  return wasCreated && !cachedLock ? 'acquired' : 'reacquired';
}

async function recountAfter(
  bucketEndMs: number,
  recount: RecountRequest['recount'],
): Promise<RecountResult> {
  await sleep(Math.max(0, bucketEndMs - Date.now()));
  const result = await recount();
  if (result.readTimeMs >= bucketEndMs) return result;
  // This instance's clock is ahead of Firestore's.
  await sleep(bucketEndMs - result.readTimeMs);
  return recount();
}

/**
 * Runs `recount` once for all the writes that were committed in one 500 ms bucket. The first
 * event to lock the bucket recounts after the bucket's end; the others return at once. A recount
 * reads the stored documents, so duplicate and reordered events cannot change the result.
 */
export async function coalesceRecount(request: RecountRequest): Promise<void> {
  const firstBucketEndMs = getBucketEndMs(request.commitTimeMs);
  const lockState = await acquireLock(request, firstBucketEndMs);
  if (lockState === 'refused') return;

  // A redelivered event may also hold the locks of later buckets, up to the current one.
  let bucketEndMs =
    lockState === 'reacquired'
      ? Math.max(firstBucketEndMs, getBucketEndMs(Date.now()))
      : firstBucketEndMs;

  // During a burst the owner takes the next bucket itself, because that bucket's own events can
  // be queued behind hundreds of others.
  for (let bucketCount = 1; ; bucketCount += 1) {
    const { readTimeMs, isBurst } = await recountAfter(bucketEndMs, request.recount);
    if (!isBurst || bucketCount === MAX_BUCKETS_PER_EVENT) return;
    bucketEndMs = getBucketEndMs(readTimeMs);
    if ((await acquireLock(request, bucketEndMs)) === 'refused') return;
  }
}
