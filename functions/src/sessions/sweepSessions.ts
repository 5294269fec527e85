import { SESSION_IDLE_TIMEOUT_MS } from '@cuelight/domain/limits';
import { Timestamp, type Query } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { getAdminFirestore } from '../core/firebaseAdmin';
import { finalizeSession, finishSession } from './finishSession';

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

/** Ends idle talks and surveys past their closing date, and completes interrupted endings. */
export async function sweepSessions(): Promise<void> {
  const sessions = getAdminFirestore().collection('sessions');
  const liveSessions = sessions.where('status', '==', 'live');
  const idleSince = Timestamp.fromMillis(Date.now() - SESSION_IDLE_TIMEOUT_MS);
  const endUnattendedSession = (sessionId: string) => finishSession(sessionId, null);

  await processSessions(sessions.where('isFinalized', '==', false), finalizeSession);
  await processSessions(
    liveSessions.where('mode', '==', 'live').where('lastActiveAt', '<', idleSince),
    endUnattendedSession,
  );
  await processSessions(
    liveSessions.where('closesAt', '<=', Timestamp.now()),
    endUnattendedSession,
  );
}
