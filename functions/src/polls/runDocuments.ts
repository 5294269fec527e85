import { getSessionDocumentPath, getSessionPath } from '@cuelight/domain/firestorePaths';
import {
  pollResultsSchema,
  pollRunSchema,
  type PollRun,
  type PublicRun,
} from '@cuelight/domain/pollRuns';
import { pollDefinitionSchema, type Poll } from '@cuelight/domain/polls';
import type { Session } from '@cuelight/domain/sessions';
import { Timestamp, type Transaction } from 'firebase-admin/firestore';
import { getDocument, queryDocuments } from '../core/documents';
import { getAdminFirestore } from '../core/firebaseAdmin';
import { getSessionCollection } from '../sessions/sessionLookup';

export const getRunPath = (sessionId: string, runId: string) =>
  getSessionDocumentPath(sessionId, 'pollRuns', runId);

export function getRun(
  sessionId: string,
  runId: string,
  transaction?: Transaction,
): Promise<PollRun> {
  return getDocument(pollRunSchema, getRunPath(sessionId, runId), transaction);
}

export function listRuns(sessionId: string): Promise<PollRun[]> {
  return queryDocuments(
    pollRunSchema,
    getSessionCollection(sessionId, 'pollRuns').orderBy('order'),
  );
}

export function listOpenRuns(sessionId: string, transaction: Transaction): Promise<PollRun[]> {
  const openRuns = getSessionCollection(sessionId, 'pollRuns').where('state', '==', 'open');
  return queryDocuments(pollRunSchema, openRuns, transaction);
}

export function buildRun(
  poll: Poll,
  position: Pick<PollRun, 'id' | 'order' | 'slideIndex'>,
): PollRun {
  const openedAt = Date.now();
  const timeLimitSeconds = poll.quiz?.timeLimitSeconds ?? null;
  return {
    ...pollDefinitionSchema.parse(poll),
    ...position,
    pollId: poll.id,
    state: 'open',
    openedAt,
    closesAt: timeLimitSeconds === null ? null : openedAt + timeLimitSeconds * 1000,
    closedAt: null,
    // A quiz's counts would hint at its answer, so they wait for the reveal.
    areResultsShown: poll.showResultsToAudience && poll.quiz === null,
    isRevealed: false,
    responseCount: 0,
    counts: poll.options.map(() => 0),
    recentAnswers: [],
    terms: [],
  };
}

export function closeRun(run: PollRun): PollRun {
  return run.state === 'closed' ? run : { ...run, state: 'closed', closedAt: Date.now() };
}

function toTimestamp(timeMs: number | null): Timestamp | null {
  return timeMs === null ? null : Timestamp.fromMillis(timeMs);
}

function serializeRunTimes<Run extends PublicRun | PollRun>(run: Run) {
  return { ...run, openedAt: toTimestamp(run.openedAt), closesAt: toTimestamp(run.closesAt) };
}

/** The entry of `session.runs` for `run`. It names each field, so none reaches the room by accident. */
export function serializePublicRun(run: PollRun) {
  return serializeRunTimes<PublicRun>({
    id: run.id,
    pollId: run.pollId,
    type: run.type,
    question: run.question,
    options: run.options,
    allowMultiple: run.allowMultiple,
    hasAnonymousResults: run.hasAnonymousResults,
    isWordCloud: run.isWordCloud,
    state: run.state,
    openedAt: run.openedAt,
    closesAt: run.closesAt,
    areResultsShown: run.areResultsShown,
    isQuiz: run.quiz !== null,
    correctChoices: run.isRevealed ? (run.quiz?.correctChoices ?? null) : null,
  });
}

/** Writes the run and its copies for the projector and, if `isPublished`, for the audience. */
export function writeRun(
  transaction: Transaction,
  sessionId: string,
  run: PollRun,
  { isPublished = true, countedAt }: { isPublished?: boolean; countedAt?: Timestamp } = {},
): void {
  const { id: runId, ...fields } = serializeRunTimes(run);
  const { responseCount } = run;
  const results = run.areResultsShown ? pollResultsSchema.parse(run) : null;
  transaction.set(
    getSessionCollection(sessionId, 'pollRuns').doc(runId),
    {
      ...fields,
      closedAt: toTimestamp(run.closedAt),
      ...(countedAt && { countedAt }),
      ...(isPublished && { publishedResponseCount: responseCount }),
    },
    { merge: true },
  );
  transaction.set(getSessionCollection(sessionId, 'projectorResults').doc(runId), {
    responseCount,
    results,
  });
  if (isPublished) {
    transaction.set(getSessionCollection(sessionId, 'publicResults').doc(runId), { results });
  }
}

/** Writes `changedRuns`, their entries in `session.runs`, and `sessionFields`. */
export function updateRuns(
  transaction: Transaction,
  session: Session,
  changedRuns: PollRun[],
  sessionFields: object = {},
): void {
  for (const run of changedRuns) writeRun(transaction, session.id, run);
  const runs = session.runs.map((shownRun) => {
    const changedRun = changedRuns.find((run) => run.id === shownRun.id);
    return changedRun ? serializePublicRun(changedRun) : serializeRunTimes(shownRun);
  });
  const activeRun = session.mode === 'live' ? runs.find((run) => run.state === 'open') : undefined;
  transaction.update(getAdminFirestore().doc(getSessionPath(session.id)), {
    runs,
    activePollId: activeRun?.pollId ?? null,
    lastActiveAt: Timestamp.now(),
    ...sessionFields,
  });
}
