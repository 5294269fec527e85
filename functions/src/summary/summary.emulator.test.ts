import {
  exportCsvOperation,
  getSessionSummaryOperation,
  listNamedResponsesOperation,
  submitFeedbackOperation,
} from '@cuelight/domain/operations/summaries';
import { parse } from 'csv-parse/sync';
import { beforeAll, describe, expect, it } from 'vitest';
import { createReadyDeck } from '../../../test/support/decks';
import { startSessionWithOpenPoll, storeResponses } from '../../../test/support/liveServer';
import {
  answerPoll,
  askQuestion,
  createAudienceClient,
  joinSession,
  reactToSlide,
  submitLead,
} from '../../../test/support/participants';
import { createPoll } from '../../../test/support/polls';
import { createPresenter, setPlan, signInPresenter } from '../../../test/support/presenters';
import { endSession, openPoll, showSlide, startSession } from '../../../test/support/sessions';

/** Two participants; one answers an anonymous poll and a quiz, asks, reacts and leaves details. */
async function runTalk() {
  const presenter = await createPresenter({ plan: 'pro' });
  const { deckId } = await createReadyDeck(presenter, { pageCount: 2, title: 'Q1 / "plan"' });
  const session = await startSession(presenter, deckId);
  const participant = await joinSession(session, 'Sam');
  await joinSession(session, 'Quiet');
  await showSlide(presenter, session, 1);

  const poll = await createPoll(presenter, deckId, { question: 'Secret?' });
  const anonymousRunId = await openPoll(presenter, session, poll.id);
  await answerPoll(participant, anonymousRunId, [2]);
  const quiz = await createPoll(presenter, deckId, {
    question: 'Quiz?',
    quiz: { correctChoices: [1], timeLimitSeconds: null },
  });
  const quizRunId = await openPoll(presenter, session, quiz.id);
  await answerPoll(participant, quizRunId, [1]);

  await askQuestion(participant, '=SUM(A1), "really"?');
  await reactToSlide(participant, 1, 'confused');
  await submitLead(participant, { name: 'Sam', phone: '+44 (0)20 7946-0000' });
  await endSession(presenter, session);
  await participant.call(submitFeedbackOperation, {
    code: session.code,
    rating: 4,
    comment: 'Useful',
  });
  return { account: presenter, ...session, anonymousRunId, quizRunId };
}

describe('an ended talk', () => {
  let talk;
  beforeAll(async () => {
    talk = await runTalk();
  });

  const callAsOwner = async (operation, input) =>
    (await signInPresenter(talk.account)).call(operation, { sessionId: talk.sessionId, ...input });
  const exportRows = async (kind) =>
    parse((await callAsOwner(exportCsvOperation, { kind })).content, { bom: true, columns: true });

  it('has its totals and response rates in the summary', async () => {
    expect(await callAsOwner(getSessionSummaryOperation)).toMatchObject({
      peakAudience: 2,
      engagedCount: 1,
      questionCount: 1,
      leadCount: 1,
      runs: [{ counts: [0, 0, 1], responseRatePercent: 50 }, { counts: [0, 1, 0] }],
      feedback: { ratingCounts: [0, 0, 0, 1, 0], comments: [{ rating: 4, text: 'Useful' }] },
    });
  });

  it('has the engagement of each slide in the summary', async () => {
    await expect
      .poll(async () => (await callAsOwner(getSessionSummaryOperation)).slides[1])
      .toMatchObject({ questionCount: 1, responseCount: 2, reactionCounts: { confused: 1 } });
  });

  it('lists who chose what in a poll that is not anonymous', async () => {
    const { responses } = await callAsOwner(listNamedResponsesOperation, { runId: talk.quizRunId });
    expect(responses).toMatchObject([{ displayName: 'Sam', choices: [1] }]);
  });

  it('refuses to list who chose what in an anonymous poll', async () => {
    await expect(
      callAsOwner(listNamedResponsesOperation, { runId: talk.anonymousRunId }),
    ).rejects.toMatchObject({ code: 'permissionDenied' });
  });

  it('exports one row a participant, without anonymous answers', async () => {
    const joinedAt = expect.stringMatching(/^\d{4}-\d\d-\d\d \d\d:\d\d:\d\d$/);
    expect(await exportRows('participants')).toEqual([
      { Name: 'Sam', 'Joined (UTC)': joinedAt, '2. Quiz?': 'Every week', Score: '1000' },
      { Name: 'Quiet', 'Joined (UTC)': joinedAt, '2. Quiz?': '', Score: '0' },
    ]);
  });

  it.each([
    [
      'results',
      { Question: 'Quiz?', Option: 'Every week', Count: '1', Percent: '100', Correct: 'Yes' },
    ],
    ['answers', { Question: 'Quiz?', Name: 'Sam', Answer: 'Every week' }],
    ['questions', { Question: `'=SUM(A1), "really"?`, Slide: '2' }],
    ['leads', { Name: 'Sam', Phone: '(+44) 2079460000' }],
    ['feedback', { Rating: '4', Comment: 'Useful' }],
    ['slides', { Slide: '2', Questions: '1' }],
  ])('exports %s', async (kind, expectedRow) => {
    expect(await exportRows(kind)).toContainEqual(expect.objectContaining(expectedRow));
  });

  it('names the file without the characters that a path forbids', async () => {
    const { fileName } = await callAsOwner(exportCsvOperation, { kind: 'results' });
    expect(fileName).toMatch(/^q1-plan-results-[\d-]{10}\.csv$/);
  });

  it('is not exported to another presenter', async () => {
    const otherPresenter = await createPresenter({ plan: 'pro' });
    await expect(
      otherPresenter.call(exportCsvOperation, { kind: 'leads', sessionId: talk.sessionId }),
    ).rejects.toMatchObject({ code: 'notFound' });
  });

  it('takes no feedback from someone who never joined', async () => {
    const visitor = await createAudienceClient();
    await expect(
      visitor.call(submitFeedbackOperation, { code: talk.code, rating: 1 }),
    ).rejects.toMatchObject({ code: 'permissionDenied' });
  });
});

it('shows a response rate of at most 100% when answers outnumber the peak', async () => {
  const { presenter, session, sessionId, runId } = await startSessionWithOpenPoll();
  await joinSession(session);
  await storeResponses(sessionId, runId, [[0], [0]]);
  await endSession(presenter, session);
  const { runs } = await presenter.call(getSessionSummaryOperation, { sessionId });
  expect(runs).toMatchObject([{ responseCount: 2, responseRatePercent: 100 }]);
});

it('refuses CSV on the Free plan', async () => {
  const { presenter, sessionId } = await startSessionWithOpenPoll();
  await setPlan(presenter, 'free');
  await expect(
    presenter.call(exportCsvOperation, { kind: 'results', sessionId }),
  ).rejects.toMatchObject({ code: 'proPlanRequired' });
});
