import { OperationError } from '@cuelight/domain/errors';
import { getPollsPath } from '@cuelight/domain/firestorePaths';
import {
  closePollOperation,
  dismissPollOperation,
  openPollOperation,
  revealQuizOperation,
  setOpenAnswerHiddenOperation,
  setResultsShownOperation,
} from '@cuelight/domain/operations/polls';
import { pollRunSchema, type PollRun } from '@cuelight/domain/pollRuns';
import { pollSchema } from '@cuelight/domain/polls';
import { countDocuments, findDocument, getOwnedDocument } from '../core/documents';
import { getAdminFirestore } from '../core/firebaseAdmin';
import { implementOperation } from '../core/implementOperation';
import {
  assertSessionIsLive,
  getOwnedSession,
  getSessionCollection,
} from '../sessions/sessionLookup';
import { storeAnswerVisibility } from './openAnswers';
import { recountResponses } from './recountResponses';
import { scoreQuizRuns } from './scoreQuizRuns';
import {
  buildRun,
  closeRun,
  getRun,
  getRunPath,
  listOpenRuns,
  serializePublicRun,
  updateRuns,
} from './runDocuments';

interface RunInput {
  sessionId: string;
  runId: string;
}

function changeRun(
  { sessionId, runId }: RunInput,
  ownerId: string,
  applyChange: (run: PollRun) => PollRun,
  { isDismissed = false } = {},
): Promise<void> {
  return getAdminFirestore().runTransaction(async (transaction) => {
    const session = await getOwnedSession(sessionId, ownerId, transaction);
    const run = await getRun(sessionId, runId, transaction);
    const runs = session.runs.filter(({ id }) => !isDismissed || id !== runId);
    updateRuns(transaction, { ...session, runs }, [applyChange(run)]);
  });
}

export const openPoll = implementOperation(openPollOperation, async (input, caller) => {
  const { sessionId, runId, pollId } = input;
  const closedRuns = await getAdminFirestore().runTransaction(async (transaction) => {
    const session = await getOwnedSession(sessionId, caller.uid, transaction);
    assertSessionIsLive(session);
    if (session.mode !== 'live') {
      throw new OperationError('invalidInput', `Session ${sessionId} has mode ${session.mode}`);
    }
    const pollPath = `${getPollsPath(session.pollSetId)}/${pollId}`;
    const [existingRun, poll, openRuns, order] = await Promise.all([
      findDocument(pollRunSchema, getRunPath(sessionId, runId), transaction),
      getOwnedDocument(pollSchema, pollPath, caller.uid, transaction),
      listOpenRuns(sessionId, transaction),
      countDocuments(getSessionCollection(sessionId, 'pollRuns'), transaction),
    ]);
    if (existingRun) return [];

    const run = buildRun(poll, { id: runId, order, slideIndex: session.slide?.index ?? null });
    updateRuns(transaction, session, [...openRuns.map(closeRun), run], {
      runs: [serializePublicRun(run)],
      activePollId: pollId,
    });
    return openRuns;
  });
  await Promise.all(closedRuns.map((run) => recountResponses(sessionId, run.id)));
  return {};
});

export const closePoll = implementOperation(closePollOperation, async (input, caller) => {
  await changeRun(input, caller.uid, closeRun);
  await recountResponses(input.sessionId, input.runId);
  return {};
});

export const dismissPoll = implementOperation(dismissPollOperation, async (input, caller) => {
  await changeRun(input, caller.uid, closeRun, { isDismissed: true });
  await recountResponses(input.sessionId, input.runId);
  return {};
});

export const setResultsShown = implementOperation(
  setResultsShownOperation,
  async (input, caller) => {
    await changeRun(input, caller.uid, (run) => ({
      ...run,
      areResultsShown: input.areResultsShown,
    }));
    return {};
  },
);

export const revealQuiz = implementOperation(revealQuizOperation, async (input, caller) => {
  await changeRun(input, caller.uid, (run) => {
    if (run.quiz === null) throw new OperationError('invalidInput', `Run ${run.id} is not a quiz`);
    return closeRun(run);
  });
  await recountResponses(input.sessionId, input.runId);
  await scoreQuizRuns(input.sessionId, [input.runId], { mustReveal: true });
  return {};
});

export const setOpenAnswerHidden = implementOperation(
  setOpenAnswerHiddenOperation,
  async ({ sessionId, runId, answerId, isHidden }, caller) => {
    await getOwnedSession(sessionId, caller.uid);
    await storeAnswerVisibility(sessionId, await getRun(sessionId, runId), answerId, isHidden);
    await recountResponses(sessionId, runId, { mustPublish: true });
    return {};
  },
);
