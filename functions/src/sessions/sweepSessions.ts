import { getSessionPath } from '@cuelight/domain/firestorePaths';
import { SESSION_IDLE_TIMEOUT_MS } from '@cuelight/domain/limits';
import { questionSchema } from '@cuelight/domain/questions';
import { sessionSchema } from '@cuelight/domain/sessions';
import { Timestamp, type Query } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { getDocument, queryDocuments } from '../core/documents';
import { getAdminFirestore } from '../core/firebaseAdmin';
import { finalizeSession, finishSession } from './finishSession';
import { getSessionCollection } from './sessionLookup';

const MAX_SESSIONS_PER_SWEEP = 200;

async function processSessions(query: Query, process: (sessionId: string) => Promise<void>) {
  const snapshot = await query.select().limit(MAX_SESSIONS_PER_SWEEP).get();
  for (const { id } of snapshot.docs) {
    // One failing session must not keep the others from being processed.
    await process(id).catch((error: unknown) => {
      logger.error(`sweepSessions failed for sessionId ${id}`, error);
    });
  }
}

/** A question is activity too, but leaves `lastActiveAt` alone: the whole room would read that. */
async function endSessionIfIdle(sessionId: string): Promise<void> {
  const questions = getSessionCollection(sessionId, 'questions');
  const [session, [newestQuestion]] = await Promise.all([
    getDocument(sessionSchema, getSessionPath(sessionId)),
    queryDocuments(questionSchema, questions.orderBy('createdAt', 'desc').limit(1)),
  ]);
  const lastActivityMs = Math.max(session.lastActiveAt, newestQuestion?.createdAt ?? 0);
  if (lastActivityMs < Date.now() - SESSION_IDLE_TIMEOUT_MS) {
    await finishSession(sessionId, null, lastActivityMs);
  }
}

/** Ends idle talks and surveys past their closing date, and completes interrupted endings. */
export async function sweepSessions(): Promise<void> {
  const sessions = getAdminFirestore().collection('sessions');
  const liveSessions = sessions.where('status', '==', 'live');
  const idleSince = Timestamp.fromMillis(Date.now() - SESSION_IDLE_TIMEOUT_MS);

  await processSessions(sessions.where('isFinalized', '==', false), finalizeSession);
  await processSessions(
    liveSessions.where('mode', '==', 'live').where('lastActiveAt', '<', idleSince),
    endSessionIfIdle,
  );
  await processSessions(liveSessions.where('closesAt', '<=', Timestamp.now()), (sessionId) =>
    finishSession(sessionId, null),
  );
}
