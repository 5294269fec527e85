import { publicSlideSchema } from '@cuelight/domain/decks';
import { getErrorCode } from '@cuelight/domain/errors';
import {
  getAudienceMetricsPath,
  getSessionDocumentPath,
  getSessionPath,
} from '@cuelight/domain/firestorePaths';
import { getSessionDirectory } from '@cuelight/domain/mediaPaths';
import { endSessionOperation } from '@cuelight/domain/operations/sessions';
import { audienceMetricsSchema, sessionSchema, type Session } from '@cuelight/domain/sessions';
import { Timestamp } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { findDocument, getDocument } from '../core/documents';
import { getAdminFirestore } from '../core/firebaseAdmin';
import { implementOperation } from '../core/implementOperation';
import { releaseUnpinnedRevisions } from '../decks/revisionPins';
import { copyImage } from '../media/mediaClient';
import { recountResponses } from '../polls/recountResponses';
import { scoreQuizRuns } from '../polls/scoreQuizRuns';
import { closeRun, listOpenRuns, listRuns, updateRuns } from '../polls/runDocuments';
import { recountAudience } from './audienceCounts';
import { getOwnedSession, listPhoneIds } from './sessionLookup';

export async function markSessionEnded(
  sessionId: string,
  hasPendingRecording: boolean | null,
  endedAtMs = Date.now(),
) {
  const firestore = getAdminFirestore();
  const path = getSessionPath(sessionId);
  await firestore.runTransaction(async (transaction) => {
    const session = await getDocument(sessionSchema, path, transaction);
    if (session.status === 'ended') return;
    const openRuns = await listOpenRuns(sessionId, transaction);
    const metrics = await getDocument(
      audienceMetricsSchema,
      getAudienceMetricsPath(sessionId),
      transaction,
    );
    updateRuns(transaction, session, openRuns.map(closeRun), {
      status: 'ended',
      endedAt: Timestamp.fromMillis(Math.min(endedAtMs, session.closesAt ?? Infinity)),
      audienceCount: metrics.audienceCount,
      peakAudience: metrics.peakAudience,
      isAwaitingRecording: session.canRecord && (hasPendingRecording ?? session.mode === 'live'),
      isFinalized: false,
    });
  });
}

async function storeFinalResults(session: Session): Promise<void> {
  const runs = await listRuns(session.id);
  await Promise.all([
    recountAudience(session),
    ...runs.map((run) => recountResponses(session.id, run.id)),
  ]);
  const unrevealedRuns = runs.filter((run) => run.quiz !== null && !run.isRevealed);
  if (unrevealedRuns.length > 0) {
    // A talk's correct choices stay secret unless its presenter reveals them: a quiz is reused.
    await scoreQuizRuns(
      session.id,
      unrevealedRuns.map((run) => run.id),
      { mustReveal: session.mode === 'survey' },
    );
  }
}

async function copyCoverImage(session: Session): Promise<string | null> {
  const firstSlidePath = getSessionDocumentPath(session.id, 'shownSlides', 0);
  const firstSlide = await findDocument(publicSlideSchema, firstSlidePath);
  if (firstSlide === null) return null;
  try {
    return await copyImage(firstSlide.imagePath, getSessionDirectory(session.ownerId, session.id));
  } catch (error) {
    // The deck was deleted or replaced after an interrupted ending, so a repeat cannot succeed.
    if (getErrorCode(error) === 'notFound') return null;
    throw error;
  }
}

/** Everything that follows the end of a session. Safe to repeat after an interruption. */
export async function finalizeSession(sessionId: string): Promise<void> {
  const reference = getAdminFirestore().doc(getSessionPath(sessionId));
  const session = await getDocument(sessionSchema, reference.path);
  await storeFinalResults(session);
  const { peakAudience } = await getDocument(
    audienceMetricsSchema,
    getAudienceMetricsPath(sessionId),
  );
  const coverImagePath = session.coverImagePath ?? (await copyCoverImage(session));
  await reference.update({ peakAudience, coverImagePath, isFinalized: true });
  if (session.deckId !== null) await releaseUnpinnedRevisions(session.ownerId, session.deckId);
}

/** `hasPendingRecording` is null when the caller cannot know whether a phone is recording. */
export async function finishSession(
  sessionId: string,
  hasPendingRecording: boolean | null,
  endedAtMs = Date.now(),
): Promise<void> {
  await markSessionEnded(sessionId, hasPendingRecording, endedAtMs);
  // The session has ended for the room, so the caller succeeds; sweepSessions repeats the rest.
  await finalizeSession(sessionId).catch((error: unknown) => {
    logger.error(`finalizeSession failed for sessionId ${sessionId}`, error);
  });
}

export const endSession = implementOperation(endSessionOperation, async (input, caller) => {
  await getOwnedSession(input.sessionId, caller.uid);
  const hasOtherPhone = (await listPhoneIds(input.sessionId)).some((id) => id !== input.deviceId);
  await finishSession(input.sessionId, hasOtherPhone ? null : input.hasPendingRecording);
  return {};
});
