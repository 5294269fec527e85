import { getSessionDocumentPath } from '@cuelight/domain/firestorePaths';
import {
  askQuestionOperation,
  reportQuestionOperation,
  setQuestionPinnedOperation,
  setQuestionStateOperation,
} from '@cuelight/domain/operations/questions';
import { setParticipantBlockedOperation } from '@cuelight/domain/operations/sessions';
import { questionSchema } from '@cuelight/domain/questions';
import { describe, expect, it } from 'vitest';
import {
  expirePresence,
  startLiveSession,
  updateSessionAsServer,
} from '../../../test/support/liveServer';
import { askQuestion, joinSession, upvoteQuestion } from '../../../test/support/participants';
import { getSession } from '../../../test/support/sessions';
import { countDocuments, getDocument } from '../core/documents';
import { getSessionCollection } from '../sessions/sessionLookup';

async function startSessionWithQuestion({ text = 'How do you roll back?', settings = {} } = {}) {
  const liveSession = await startLiveSession({ settings });
  const author = await joinSession(liveSession.session, 'Sam');
  const questionId = await askQuestion(author, text);
  const getQuestion = (id = questionId) =>
    getDocument(questionSchema, getSessionDocumentPath(liveSession.sessionId, 'questions', id));
  return { ...liveSession, author, questionId, getQuestion };
}

describe('askQuestion', () => {
  it.each([
    ['shows an ordinary question', {}, { state: 'visible', authorName: 'Sam' }],
    [
      'holds a question when approval is on',
      { settings: { requiresQuestionApproval: true } },
      { state: 'pending' },
    ],
    [
      'holds a question with a disguised abusive word',
      { text: 'What the fuuuck?' },
      { state: 'pending' },
    ],
    [
      'does not show a student id',
      { settings: { identityRequirement: 'studentId' } },
      { authorName: null },
    ],
  ])('%s', async (_, options, expectedFields) => {
    const { getQuestion } = await startSessionWithQuestion(options);
    expect(await getQuestion()).toMatchObject(expectedFields);
  });

  it('does not show a student id that is no longer required', async () => {
    const { session, author, getQuestion } = await startSessionWithQuestion({
      settings: { identityRequirement: 'studentId' },
    });
    await updateSessionAsServer(session, { identityRequirement: 'none' });
    const questionId = await askQuestion(author, 'Is this recorded?');
    expect((await getQuestion(questionId)).authorName).toBeNull();
  });

  it('stores a question once when it is resent', async () => {
    const { session, sessionId } = await startLiveSession();
    const author = await joinSession(session);
    const sendQuestion = () =>
      author.call(askQuestionOperation, { sessionId, idempotencyKey: 'same-key', text: 'Why?' });
    await Promise.all([sendQuestion(), sendQuestion()]);
    await sendQuestion();
    expect(await countDocuments(getSessionCollection(sessionId, 'questions'))).toBe(1);
  });

  it('refuses a sixth question in a minute', async () => {
    const { author } = await startSessionWithQuestion();
    for (const number of [2, 3, 4, 5]) await askQuestion(author, `Question ${number}`);
    await expect(askQuestion(author, 'Question 6')).rejects.toMatchObject({ code: 'rateLimited' });
  });

  it('refuses someone whose presence has expired', async () => {
    const { session, author } = await startSessionWithQuestion();
    await expirePresence(session, author.uid);
    await expect(askQuestion(author, 'Still there?')).rejects.toMatchObject({
      code: 'presenceExpired',
    });
  });
});

it('counts upvotes', async () => {
  const { session, author, questionId, getQuestion } = await startSessionWithQuestion();
  await upvoteQuestion(author, questionId);
  await upvoteQuestion(await joinSession(session), questionId);
  await expect.poll(() => getQuestion()).toMatchObject({ upvotes: 2 });
});

it("counts a participant's report once", async () => {
  const { sessionId, author, questionId, getQuestion } = await startSessionWithQuestion();
  await author.call(reportQuestionOperation, { sessionId, questionId });
  await author.call(reportQuestionOperation, { sessionId, questionId });
  expect((await getQuestion()).reportCount).toBe(1);
});

describe('moderation', () => {
  it('moves the pin to the question that was pinned last', async () => {
    const { presenter, session, sessionId, author, questionId, getQuestion } =
      await startSessionWithQuestion();
    const secondId = await askQuestion(author, 'And then?');
    await presenter.call(setQuestionPinnedOperation, { sessionId, questionId, pinned: true });
    await presenter.call(setQuestionPinnedOperation, {
      sessionId,
      questionId: secondId,
      pinned: true,
    });
    expect((await getQuestion()).pinned).toBe(false);
    expect((await getSession(session)).pinnedQuestion).toEqual({ id: secondId, text: 'And then?' });
  });

  it('takes a hidden question off the projector', async () => {
    const { presenter, session, sessionId, questionId } = await startSessionWithQuestion();
    await presenter.call(setQuestionPinnedOperation, { sessionId, questionId, pinned: true });
    await presenter.call(setQuestionStateOperation, { sessionId, questionId, state: 'hidden' });
    expect((await getSession(session)).pinnedQuestion).toBeNull();
  });

  it("hides a blocked author's questions and refuses new ones", async () => {
    const { presenter, sessionId, author, getQuestion } = await startSessionWithQuestion();
    await presenter.call(setParticipantBlockedOperation, {
      sessionId,
      participantId: author.uid,
      isBlocked: true,
    });
    expect((await getQuestion()).state).toBe('hidden');
    await expect(askQuestion(author, 'Why me?')).rejects.toMatchObject({
      code: 'participantBlocked',
    });
  });
});
