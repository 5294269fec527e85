import {
  closePollOperation,
  dismissPollOperation,
  openPollOperation,
  revealQuizOperation,
  setOpenAnswerHiddenOperation,
  setResultsShownOperation,
} from '@cuelight/domain/operations/polls';
import {
  pairProjectorOperation,
  unpairProjectorsOperation,
} from '@cuelight/domain/operations/projector';
import {
  setQuestionPinnedOperation,
  setQuestionStateOperation,
} from '@cuelight/domain/operations/questions';
import {
  endSessionOperation,
  refreshAudienceCountOperation,
  setParticipantBlockedOperation,
} from '@cuelight/domain/operations/sessions';
import {
  getSessionSummaryOperation,
  listNamedResponsesOperation,
} from '@cuelight/domain/operations/summaries';
import { beforeAll, describe, expect, it } from 'vitest';
import { startSessionWithOpenPoll } from '../../test/support/liveServer';
import { askQuestion, joinSession } from '../../test/support/participants';
import { createPresenter } from '../../test/support/presenters';

describe("another presenter's session", () => {
  // Each operation takes the fields that it needs and ignores the others.
  let input;

  beforeAll(async () => {
    const { session, sessionId, poll, runId } = await startSessionWithOpenPoll();
    const participant = await joinSession(session);
    input = {
      sessionId,
      runId,
      pollId: poll.id,
      questionId: await askQuestion(participant, 'Is this recorded?'),
      participantId: participant.uid,
      answerId: 'answer',
      pairingCode: 'K7M4QX',
      state: 'hidden',
      pinned: true,
      isHidden: true,
      isBlocked: true,
      areResultsShown: true,
    };
  });

  it.each([
    closePollOperation,
    dismissPollOperation,
    endSessionOperation,
    getSessionSummaryOperation,
    listNamedResponsesOperation,
    openPollOperation,
    pairProjectorOperation,
    refreshAudienceCountOperation,
    revealQuizOperation,
    setOpenAnswerHiddenOperation,
    setParticipantBlockedOperation,
    setQuestionPinnedOperation,
    setQuestionStateOperation,
    setResultsShownOperation,
    unpairProjectorsOperation,
  ])('is refused by $name', async (operation) => {
    const otherPresenter = await createPresenter();

    await expect(otherPresenter.call(operation, input)).rejects.toMatchObject({
      code: 'notFound',
      message: expect.stringContaining(`${input.sessionId} does not exist for ownerId`),
    });
  });
});
