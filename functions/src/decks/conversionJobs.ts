import {
  deckSchema,
  type ConversionError,
  type Deck,
  type PendingRevision,
} from '@cuelight/domain/decks';
import { timestampSchema } from '@cuelight/domain/fields';
import { getDeckPath } from '@cuelight/domain/firestorePaths';
import { Timestamp, type Transaction } from 'firebase-admin/firestore';
import * as z from 'zod';
import { findDocument, queryDocuments } from '../core/documents';
import { getAdminFirestore } from '../core/firebaseAdmin';
import { updateImportState } from './deckState';

/** How long a job may wait for a free converter instance. */
const QUEUE_TIMEOUT_MS = 10 * 60_000;
/** A running job renews its lease; once the lease has expired, its process counts as dead. */
export const LEASE_DURATION_MS = 90_000;

/**
 * `conversionJobs/{jobId}`: one attempt at a conversion. It exists exactly while the deck's pending
 * revision is `processing`. Every write of the converter also touches it, so deleting the job
 * stops a converter that is still running.
 */
export const conversionJobSchema = z.object({
  id: z.string(),
  ownerId: z.string(),
  deckId: z.string(),
  revisionId: z.string(),
  isClaimed: z.boolean(),
  leaseExpiresAt: timestampSchema,
});
export type ConversionJob = z.infer<typeof conversionJobSchema>;

export const getJobCollection = () => getAdminFirestore().collection('conversionJobs');

export function getRenewedLease(): { leaseExpiresAt: Timestamp } {
  return { leaseExpiresAt: Timestamp.fromMillis(Date.now() + LEASE_DURATION_MS) };
}

export function findJob(jobId: string, transaction: Transaction): Promise<ConversionJob | null> {
  return findDocument(conversionJobSchema, getJobCollection().doc(jobId).path, transaction);
}

/** A job is created and deleted together with a write to its deck, so locking the deck is enough. */
export async function findJobOfDeck(deckId: string): Promise<ConversionJob | null> {
  const query = getJobCollection().where('deckId', '==', deckId);
  const [job] = await queryDocuments(conversionJobSchema, query);
  return job ?? null;
}

export function deleteJob(transaction: Transaction, job: ConversionJob | null): void {
  if (job) transaction.delete(getJobCollection().doc(job.id));
}

/** Sets the revision to `processing` and creates the job that triggers `convertDeck`. */
export function enqueueJob(transaction: Transaction, deck: Deck, revision: PendingRevision): void {
  updateImportState(transaction, deck, { ...revision, status: 'processing', error: null });
  transaction.create(getJobCollection().doc(), {
    ownerId: deck.ownerId,
    deckId: deck.id,
    revisionId: revision.id,
    isClaimed: false,
    leaseExpiresAt: Timestamp.fromMillis(Date.now() + QUEUE_TIMEOUT_MS),
  });
}

/** Returns null if the job is gone or another delivery of its event has claimed it. */
export function claimJob(jobId: string): Promise<ConversionJob | null> {
  return getAdminFirestore().runTransaction(async (transaction) => {
    const job = await findJob(jobId, transaction);
    if (job === null || job.isClaimed) return null;
    transaction.update(getJobCollection().doc(jobId), { isClaimed: true, ...getRenewedLease() });
    return job;
  });
}

/** Does nothing if the job is gone. */
export function failJob(jobId: string, error: ConversionError): Promise<void> {
  return getAdminFirestore().runTransaction(async (transaction) => {
    const job = await findJob(jobId, transaction);
    if (job === null) return;
    const deck = await findDocument(deckSchema, getDeckPath(job.deckId), transaction);
    deleteJob(transaction, job);
    if (deck?.pendingRevision?.id === job.revisionId) {
      updateImportState(transaction, deck, { ...deck.pendingRevision, status: 'failed', error });
    }
  });
}
