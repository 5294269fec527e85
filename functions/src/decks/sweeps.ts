import { deckSchema, type Deck } from '@cuelight/domain/decks';
import { Timestamp } from 'firebase-admin/firestore';
import { queryDocuments } from '../core/documents';
import { getAdminFirestore } from '../core/firebaseAdmin';
import { conversionJobSchema, failJob, getJobCollection } from './conversionJobs';
import { discardImport, runDeckRemoval } from './deleteDeck';
import {
  getRetiredRevisionCollection,
  releaseUnpinnedRevisions,
  retiredRevisionSchema,
} from './revisionPins';

export const ABANDONED_UPLOAD_TIMEOUT_MS = 7 * 24 * 60 * 60_000;

/** Gives Retry to the imports whose converter died or never started. */
export async function failExpiredJobs(nowMs: number): Promise<void> {
  const query = getJobCollection().where('leaseExpiresAt', '<', Timestamp.fromMillis(nowMs));
  for (const job of await queryDocuments(conversionJobSchema, query)) {
    await failJob(job.id, job.isClaimed ? 'conversionFailed' : 'converterUnavailable');
  }
}

export async function discardAbandonedUploads(nowMs: number): Promise<void> {
  const isAbandoned = ({ pendingRevision }: Deck) =>
    pendingRevision?.status === 'uploading' &&
    pendingRevision.updatedAt < nowMs - ABANDONED_UPLOAD_TIMEOUT_MS;

  const query = getAdminFirestore()
    .collection('decks')
    .where('pendingRevision.status', '==', 'uploading');
  const uploadingDecks = await queryDocuments(deckSchema, query);
  for (const { ownerId, id } of uploadingDecks.filter(isAbandoned)) {
    await runDeckRemoval(ownerId, id, async (transaction, deck) => {
      // The upload may have finished since the query.
      if (isAbandoned(deck)) await discardImport(transaction, deck);
    });
  }
}

export async function releaseRetiredRevisions(nowMs: number): Promise<void> {
  const revisions = await queryDocuments(retiredRevisionSchema, getRetiredRevisionCollection());
  const ownerIdsByDeckId = new Map(revisions.map(({ deckId, ownerId }) => [deckId, ownerId]));
  for (const [deckId, ownerId] of ownerIdsByDeckId) {
    await releaseUnpinnedRevisions(ownerId, deckId, nowMs);
  }
}
