import {
  getAudienceMetricsPath,
  getOpenAnswersPath,
  getSessionPath,
} from '@cuelight/domain/firestorePaths';
import type { PollResults } from '@cuelight/domain/pollRuns';
import type { AudienceMetrics } from '@cuelight/domain/sessions';
import { Timestamp } from 'firebase-admin/firestore';
import { getAdminFirestore } from '../../functions/src/core/firebaseAdmin';
import { getRun, writeRun } from '../../functions/src/polls/runDocuments';
import type { StartedSession } from './sessions';

// Stores what a full room would produce, without its participants.

export const LONGEST_QUESTION =
  'Looking back at the last twelve months of releases across all of your teams, which of these changes did the most to shorten the time from a merged pull request to running in production for customers?';

export const LONGEST_OPTIONS = [
  'Splitting large pull requests into small ones that are reviewed on the same day',
  'Moving every schema change behind an expand and contract migration with backfill',
  'Replacing the weekly release train with automatic deploys from the main branch',
  'Putting unfinished work behind feature flags that expire after a couple of weeks',
  'Quarantining flaky tests at once and fixing them before any new feature work',
  'Letting the team that wrote a change watch it in production and roll it back',
  'Caching dependencies and build outputs so that the pipeline ends in ten minutes',
  'Dropping the change advisory board in favour of peer review and audit logging',
];

export async function storeResults(
  { sessionId, runId }: { sessionId: string; runId: string },
  results: Partial<PollResults>,
): Promise<void> {
  await getAdminFirestore().runTransaction(async (transaction) => {
    const run = await getRun(sessionId, runId, transaction);
    writeRun(transaction, sessionId, { ...run, ...results });
  });
}

export async function storeOpenAnswers(
  { sessionId, runId }: { sessionId: string; runId: string },
  answerCount: number,
): Promise<void> {
  const firestore = getAdminFirestore();
  const collection = firestore.collection(getOpenAnswersPath(sessionId, runId));
  const batch = firestore.batch();
  for (let index = 0; index < answerCount; index += 1) {
    batch.create(collection.doc(), {
      text: `Answer ${index + 1}`,
      displayName: null,
      isHidden: false,
      createdAt: Timestamp.now(),
    });
  }
  await batch.commit();
}

/** It lasts until the next recount, which a join or an open presenter page causes. */
export async function storeMetrics(
  { sessionId }: StartedSession,
  metrics: Partial<AudienceMetrics>,
): Promise<void> {
  await getAdminFirestore().doc(getAudienceMetricsPath(sessionId)).update(metrics);
}

export async function storeSessionFields(
  { sessionId }: StartedSession,
  fields: Record<string, unknown>,
): Promise<void> {
  await getAdminFirestore().doc(getSessionPath(sessionId)).update(fields);
}
