import { OperationError } from '@cuelight/domain/errors';
import { getSessionPath } from '@cuelight/domain/firestorePaths';
import { submitRecordingOperation } from '@cuelight/domain/operations/recordings';
import { MAX_RECORDINGS_PER_SESSION, sumDurationsMs } from '@cuelight/domain/recordings';
import { sessionSchema, type Session } from '@cuelight/domain/sessions';
import { FieldValue, Timestamp, type Transaction } from 'firebase-admin/firestore';
import { countDocuments, getOwnedDocument } from '../core/documents';
import { getAdminFirestore } from '../core/firebaseAdmin';
import { implementOperation } from '../core/implementOperation';
import { listPhoneIds } from '../sessions/sessionLookup';
import { findRecording, getRecordingCollection, type RecordingFields } from './recordingDocuments';

/** The session keeps the right that it started with, whatever has become of it or of the plan. */
async function assertRecordingAllowed(
  { id: sessionId, canRecord }: Session,
  transaction: Transaction,
): Promise<void> {
  if (!canRecord) {
    throw new OperationError('proPlanRequired', `sessionId ${sessionId} has canRecord false`);
  }
  const sessionRecordings = getRecordingCollection().where('sessionId', '==', sessionId);
  if ((await countDocuments(sessionRecordings, transaction)) >= MAX_RECORDINGS_PER_SESSION) {
    const message = `sessionId ${sessionId} already has ${MAX_RECORDINGS_PER_SESSION} recordings`;
    throw new OperationError('rateLimited', message);
  }
}

function clampToSession(timeMs: number, { startedAt, endedAt }: Session): number {
  return Math.max(startedAt, Math.min(timeMs, endedAt ?? Date.now()));
}

export const submitRecording = implementOperation(
  submitRecordingOperation,
  async ({ recordingId, sessionId, recordedAtMs, segments }, { uid }) => {
    const firestore = getAdminFirestore();
    const sessionPath = getSessionPath(sessionId);
    await firestore.runTransaction(async (transaction) => {
      const existingRecording = await findRecording(recordingId, transaction);
      if (existingRecording?.ownerId === uid) return;
      if (existingRecording) {
        throw new OperationError('permissionDenied', `recordingId ${recordingId} is taken`);
      }
      const session = await getOwnedDocument(sessionSchema, sessionPath, uid, transaction);
      await assertRecordingAllowed(session, transaction);

      const fields: RecordingFields = {
        ownerId: uid,
        sessionId,
        deckId: session.deckId,
        revisionId: session.revisionId,
        title: session.title,
        status: 'uploading',
        error: null,
        segments,
        durationMs: sumDurationsMs(segments),
        renderId: null,
        isRenderClaimed: false,
        videoPath: null,
        posterImagePath: null,
        chapters: [],
        unreadableSegmentCount: 0,
        shareSlug: null,
      };
      transaction.create(getRecordingCollection().doc(recordingId), {
        ...fields,
        recordedAt: Timestamp.fromMillis(clampToSession(recordedAtMs, session)),
        updatedAt: FieldValue.serverTimestamp(),
      });
      // From here on the recording pins the revision itself. A second phone may hold another one.
      if (session.isAwaitingRecording && (await listPhoneIds(sessionId)).length <= 1) {
        transaction.update(firestore.doc(sessionPath), { isAwaitingRecording: false });
      }
    });
    return {};
  },
);
