import { timestampSchema } from '@cuelight/domain/fields';
import { getSlidesPath } from '@cuelight/domain/firestorePaths';
import { getRevisionDirectory } from '@cuelight/domain/mediaPaths';
import { sessionSchema } from '@cuelight/domain/sessions';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import * as z from 'zod';
import { queryDocuments } from '../core/documents';
import { getAdminFirestore } from '../core/firebaseAdmin';
import { deleteMediaPrefix } from '../media/mediaClient';

/** How long after a session's end a phone may still submit its recording. */
export const RECORDING_SUBMISSION_TIMEOUT_MS = 30 * 24 * 60 * 60_000;
/** Exceeds an upload token's lifetime and a converter's run, which may both still write files. */
export const RETIREMENT_RETENTION_MS = 60 * 60_000;

/**
 * `retiredRevisions/{revisionId}`: a revision that its deck no longer uses. It is written together
 * with the change to the deck, so the sweep finishes any deletion that is interrupted.
 */
export const retiredRevisionSchema = z.object({
  id: z.string(),
  ownerId: z.string(),
  deckId: z.string(),
  retiredAt: timestampSchema,
});

const pinningSessionSchema = sessionSchema.pick({
  status: true,
  isAwaitingRecording: true,
  endedAt: true,
});
const pinningRecordingSchema = z.object({ status: z.string() });

export const getRetiredRevisionCollection = () =>
  getAdminFirestore().collection('retiredRevisions');

export function retireRevision(
  transaction: Transaction,
  deck: { id: string; ownerId: string },
  revisionId: string | null | undefined,
): void {
  if (!revisionId) return;
  transaction.set(getRetiredRevisionCollection().doc(revisionId), {
    ownerId: deck.ownerId,
    deckId: deck.id,
    retiredAt: FieldValue.serverTimestamp(),
  });
}

async function isRevisionPinned(revisionId: string, nowMs: number): Promise<boolean> {
  const queryByRevision = (collection: string) =>
    getAdminFirestore().collection(collection).where('revisionId', '==', revisionId);

  // A pin passes from the session to its recording, so sessions are read first.
  const sessions = await queryDocuments(pinningSessionSchema, queryByRevision('sessions'));
  const isPinnedBySession = sessions.some(
    ({ status, isAwaitingRecording, endedAt }) =>
      status === 'live' ||
      (isAwaitingRecording && nowMs < (endedAt ?? nowMs) + RECORDING_SUBMISSION_TIMEOUT_MS),
  );
  if (isPinnedBySession) return true;

  const recordings = await queryDocuments(pinningRecordingSchema, queryByRevision('recordings'));
  return recordings.some((recording) => recording.status !== 'ready');
}

export async function deleteSlideDocuments(deckId: string, revisionId: string): Promise<void> {
  const firestore = getAdminFirestore();
  await firestore.recursiveDelete(firestore.collection(getSlidesPath(deckId, revisionId)));
}

async function deleteUnpinnedRevisions(ownerId: string, deckId: string, nowMs: number) {
  const retiredRevisions = await queryDocuments(
    retiredRevisionSchema,
    getRetiredRevisionCollection().where('ownerId', '==', ownerId).where('deckId', '==', deckId),
  );
  for (const revision of retiredRevisions) {
    if (await isRevisionPinned(revision.id, nowMs)) continue;
    await deleteSlideDocuments(deckId, revision.id);
    await deleteMediaPrefix(getRevisionDirectory(ownerId, deckId, revision.id));
    if (nowMs >= revision.retiredAt + RETIREMENT_RETENTION_MS) {
      await getRetiredRevisionCollection().doc(revision.id).delete();
    }
  }
}

/**
 * Deletes the slides and files of the deck's retired revisions that no session or recording pins.
 * The deck may be deleted. A failure is logged, not thrown, because the sweep repeats the work.
 */
export async function releaseUnpinnedRevisions(
  ownerId: string,
  deckId: string,
  nowMs = Date.now(),
): Promise<void> {
  try {
    await deleteUnpinnedRevisions(ownerId, deckId, nowMs);
  } catch (error) {
    logger.error(`Releasing the revisions of deckId ${deckId} failed`, error);
  }
}
