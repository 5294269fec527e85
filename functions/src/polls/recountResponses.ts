import { getResponsesPath } from '@cuelight/domain/firestorePaths';
import { pollRunSchema, type PollResults, type PollRun } from '@cuelight/domain/pollRuns';
import { POLL_TYPE_TRAITS } from '@cuelight/domain/pollTypes';
import type { Timestamp } from 'firebase-admin/firestore';
import * as z from 'zod';
import type { RecountResult } from '../core/coalesceRecount';
import { countInTransaction, hasLaterRecount } from '../core/counts';
import { findDocument, parseSnapshot } from '../core/documents';
import { getAdminFirestore } from '../core/firebaseAdmin';
import { publishOpenAnswers, readOpenAnswerResults } from './openAnswers';
import { getRunPath, writeRun } from './runDocuments';

const EXACT_PUBLIC_RESPONSE_COUNT = 20;
const PUBLIC_RESULTS_GROWTH_FACTOR = 1.05;
const MIN_BURST_RESPONSE_COUNT = 5;

const storedRunSchema = pollRunSchema.extend({ publishedResponseCount: z.int() });

/**
 * Every listener reads each update of the public results. Past the first responses they move in
 * steps of 5%, so that one answer in a large room does not cost a read for everyone.
 */
function isPublicUpdateDue(responseCount: number, publishedResponseCount: number): boolean {
  return (
    responseCount <= EXACT_PUBLIC_RESPONSE_COUNT ||
    responseCount >= publishedResponseCount * PUBLIC_RESULTS_GROWTH_FACTOR
  );
}

function readResults(sessionId: string, run: PollRun) {
  const firestore = getAdminFirestore();
  const responses = firestore.collection(getResponsesPath(sessionId, run.id));
  return firestore.runTransaction(
    async (transaction): Promise<{ results: PollResults; readTime: Timestamp }> => {
      const { counts: allCounts, readTime } = await countInTransaction(transaction, [
        responses,
        ...run.options.map((_, index) => responses.where('choices', 'array-contains', index)),
      ]);
      const [responseCount = 0, ...counts] = allCounts;
      const openAnswerResults = await readOpenAnswerResults(transaction, sessionId, run);
      return { results: { responseCount, counts, ...openAnswerResults }, readTime };
    },
    { readOnly: true },
  );
}

/** `mustPublish` updates the audience's copy even if few responses have arrived since the last. */
export async function recountResponses(
  sessionId: string,
  runId: string,
  { mustPublish = false } = {},
): Promise<RecountResult> {
  const firestore = getAdminFirestore();
  const runPath = getRunPath(sessionId, runId);
  const run = await findDocument(pollRunSchema, runPath);
  if (run === null) return { readTimeMs: Date.now(), isBurst: false };

  if (POLL_TYPE_TRAITS[run.type].answerKind === 'text') await publishOpenAnswers(sessionId, run);
  const { results, readTime } = await readResults(sessionId, run);

  await firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(firestore.doc(runPath));
    if (!snapshot.exists) return;
    const { publishedResponseCount, ...storedRun } = parseSnapshot(storedRunSchema, snapshot);
    const isSuperseded = hasLaterRecount(snapshot, readTime);
    const currentRun = isSuperseded ? storedRun : { ...storedRun, ...results };
    const isPublished =
      mustPublish ||
      currentRun.state === 'closed' ||
      isPublicUpdateDue(currentRun.responseCount, publishedResponseCount);
    writeRun(transaction, sessionId, currentRun, {
      isPublished,
      countedAt: isSuperseded ? undefined : readTime,
    });
  });

  const isBurst = results.responseCount - run.responseCount >= MIN_BURST_RESPONSE_COUNT;
  return { readTimeMs: readTime.toMillis(), isBurst };
}
