import { getOpenAnswersPath, getResponsesPath } from '@cuelight/domain/firestorePaths';
import {
  openAnswerSchema,
  pollResultsSchema,
  responseSchema,
  type PollResults,
  type PollRun,
} from '@cuelight/domain/pollRuns';
import { POLL_TYPE_TRAITS } from '@cuelight/domain/pollTypes';
import {
  FieldValue,
  Timestamp,
  type QueryDocumentSnapshot,
  type Transaction,
} from 'firebase-admin/firestore';
import {
  deriveDocumentId,
  FIRESTORE_STATUS,
  getDocument,
  hasFirestoreStatus,
  parseSnapshot,
  queryDocuments,
} from '../core/documents';
import { getAdminFirestore } from '../core/firebaseAdmin';
import { hasAbusiveWords } from '../core/hasAbusiveWords';
import { getDisplayNames } from '../sessions/participantNames';
import { parseTerm } from './parseTerm';
import { getRunPath } from './runDocuments';

const PUBLISH_BATCH_SIZE = 150;
const MAX_RECENT_ANSWER_COUNT = 50;
const MAX_TERM_COUNT = 60;

function getTermsCollection(sessionId: string, runId: string) {
  return getAdminFirestore().collection(`${getRunPath(sessionId, runId)}/terms`);
}

function buildTermChange(
  sessionId: string,
  runId: string,
  answerText: string,
  countChange: number,
) {
  const { key, text } = parseTerm(answerText);
  return {
    reference: getTermsCollection(sessionId, runId).doc(deriveDocumentId(key)),
    fields: { text, count: FieldValue.increment(countChange) },
  };
}

async function publishBatch(sessionId: string, run: PollRun, snapshots: QueryDocumentSnapshot[]) {
  const firestore = getAdminFirestore();
  const openAnswers = firestore.collection(getOpenAnswersPath(sessionId, run.id));
  const namedParticipantIds = run.hasAnonymousResults ? [] : snapshots.map(({ id }) => id);
  const displayNames = await getDisplayNames(sessionId, namedParticipantIds);

  const batch = firestore.batch();
  for (const snapshot of snapshots) {
    const response = parseSnapshot(responseSchema, snapshot);
    const text = response.text?.trim() ?? '';
    const isHidden = hasAbusiveWords(text);
    // The presenter cannot read idempotencyKey, so the id cannot be traced to a participant.
    batch.create(openAnswers.doc(deriveDocumentId(response.id, response.idempotencyKey)), {
      text,
      displayName: displayNames.get(response.id) ?? null,
      isHidden,
      createdAt: Timestamp.fromMillis(response.createdAt),
    });
    batch.update(snapshot.ref, { isPublished: true });
    if (run.isWordCloud && !isHidden) {
      const { reference, fields } = buildTermChange(sessionId, run.id, text, 1);
      batch.set(reference, fields, { merge: true });
    }
  }
  await batch.commit();
}

/** Copies each new response to `openAnswers` and counts its term, exactly once. */
export async function publishOpenAnswers(sessionId: string, run: PollRun): Promise<void> {
  const unpublishedResponses = getAdminFirestore()
    .collection(getResponsesPath(sessionId, run.id))
    .where('isPublished', '==', false)
    .limit(PUBLISH_BATCH_SIZE);
  const { docs: snapshots } = await unpublishedResponses.get();
  if (snapshots.length === 0) return;
  try {
    await publishBatch(sessionId, run, snapshots);
    if (snapshots.length < PUBLISH_BATCH_SIZE) return;
  } catch (error) {
    // A concurrent recount published some of them, and the whole batch was refused.
    if (!hasFirestoreStatus(error, FIRESTORE_STATUS.alreadyExists)) throw error;
  }
  await publishOpenAnswers(sessionId, run);
}

export async function readOpenAnswerResults(
  transaction: Transaction,
  sessionId: string,
  run: PollRun,
): Promise<Pick<PollResults, 'recentAnswers' | 'terms'>> {
  if (POLL_TYPE_TRAITS[run.type].answerKind !== 'text') return { recentAnswers: [], terms: [] };
  const answersQuery = getAdminFirestore()
    .collection(getOpenAnswersPath(sessionId, run.id))
    .where('isHidden', '==', false)
    .orderBy('createdAt', 'desc')
    .limit(MAX_RECENT_ANSWER_COUNT);
  const termsQuery = getTermsCollection(sessionId, run.id)
    .where('count', '>', 0)
    .orderBy('count', 'desc')
    .limit(MAX_TERM_COUNT);
  const [recentAnswers, terms] = await Promise.all([
    queryDocuments(pollResultsSchema.shape.recentAnswers.element, answersQuery, transaction),
    queryDocuments(pollResultsSchema.shape.terms.element, termsQuery, transaction),
  ]);
  return { recentAnswers, terms };
}

export async function storeAnswerVisibility(
  sessionId: string,
  run: PollRun,
  answerId: string,
  isHidden: boolean,
): Promise<void> {
  const firestore = getAdminFirestore();
  const path = `${getOpenAnswersPath(sessionId, run.id)}/${answerId}`;
  await firestore.runTransaction(async (transaction) => {
    const answer = await getDocument(openAnswerSchema, path, transaction);
    if (answer.isHidden === isHidden) return;
    transaction.update(firestore.doc(path), { isHidden });
    if (run.isWordCloud) {
      const { reference, fields } = buildTermChange(
        sessionId,
        run.id,
        answer.text,
        isHidden ? -1 : 1,
      );
      transaction.set(reference, fields, { merge: true });
    }
  });
}
