import {
  getAudienceMetricsPath,
  getResponsesPath,
  getSessionPath,
} from '@cuelight/domain/firestorePaths';
import { audienceMetricsSchema } from '@cuelight/domain/sessions';
import { FieldValue, Timestamp } from 'firebase-admin/firestore';
import { getDocument } from '../../functions/src/core/documents';
import { getAdminFirestore } from '../../functions/src/core/firebaseAdmin';
import { getSessionCollection } from '../../functions/src/sessions/sessionLookup';
import { createId } from './clients';
import { createPoll, createPollSet, type PollFields } from './polls';
import { createPresenter } from './presenters';
import { openPoll, startSession, type StartedSession } from './sessions';

/** The caller of a handler that a test runs in its own process. */
export function createAudienceCaller(uid = createId()) {
  return { uid, ipAddress: '127.0.0.1' };
}

/** A Pro presenter's live session with no deck. */
export async function startLiveSession(options?: Parameters<typeof startSession>[2]) {
  const presenter = await createPresenter({ plan: 'pro' });
  const pollSetId = await createPollSet(presenter);
  const session = await startSession(presenter, pollSetId, options);
  return { presenter, pollSetId, session, sessionId: session.sessionId };
}

export async function startSessionWithOpenPoll(pollFields?: PollFields) {
  const liveSession = await startLiveSession();
  const { presenter, pollSetId, session } = liveSession;
  const poll = await createPoll(presenter, pollSetId, pollFields);
  return { ...liveSession, poll, runId: await openPoll(presenter, session, poll.id) };
}

export async function updateSessionAsServer({ sessionId }: StartedSession, fields: object) {
  await getAdminFirestore().doc(getSessionPath(sessionId)).update(fields);
}

export async function expirePresence({ sessionId }: StartedSession, participantId: string) {
  await getSessionCollection(sessionId, 'participants')
    .doc(participantId)
    .update({ lastSeenAt: Timestamp.fromMillis(0) });
}

export function getAudienceMetrics({ sessionId }: StartedSession) {
  return getDocument(audienceMetricsSchema, getAudienceMetricsPath(sessionId));
}

/** Stores one response for each answer, without a client for each participant. */
export async function storeResponses(
  sessionId: string,
  runId: string,
  answers: (number[] | string)[],
) {
  const responses = getAdminFirestore().collection(getResponsesPath(sessionId, runId));
  const batch = getAdminFirestore().batch();
  for (const answer of answers) {
    batch.create(responses.doc(), {
      choices: typeof answer === 'string' ? null : answer,
      text: typeof answer === 'string' ? answer : null,
      idempotencyKey: createId(),
      isPublished: false,
      createdAt: FieldValue.serverTimestamp(),
    });
  }
  await batch.commit();
}
