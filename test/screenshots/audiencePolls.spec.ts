import { revealQuizOperation } from '@cuelight/domain/operations/polls';
import {
  expectAnswerAccepted,
  sendChoices,
  sendTextAnswer,
  waitUntilJoined,
} from '../support/audiencePage';
import { openNewPoll, startSurvey, startTalk } from '../support/audienceSessions';
import { captureScene } from '../support/browser/captureScene';
import { test } from '../support/browser/fixtures';
import { cutNetwork, restoreNetwork } from '../support/browser/network';
import { storeResponses } from '../support/liveServer';
import { answerPoll, joinSession } from '../support/participants';
import { showSlide } from '../support/sessions';

const CLOUD_TERM_COUNTS = {
  confidence: 12,
  speed: 9,
  feedback: 8,
  'small batches': 6,
  calm: 5,
  focus: 4,
  trust: 4,
  '🚀': 3,
  automation: 3,
  安心: 2,
  learning: 1,
  'fewer meetings': 1,
  אמון: 1,
};

function repeat<Value>(value: Value, count: number): Value[] {
  return Array.from({ length: count }, () => value);
}

test('polls', async ({ openWebPage }) => {
  const talk = await startTalk({ pageCount: 10 });
  const { sessionId } = talk;
  await showSlide(talk.presenter, talk, 2);
  const page = await waitUntilJoined(await openWebPage(talk.joinPath));

  const choiceRun = await openNewPoll(talk);
  await page.getByLabel('Every week').check();
  await captureScene(page, 'poll-open', 'web');
  await captureScene(page, 'poll-open-tablet', 'tablet');
  await captureScene(page, 'poll-open-landscape', 'appLandscape');
  await storeResponses(sessionId, choiceRun.runId, [
    ...repeat([0], 4),
    ...repeat([1], 9),
    ...repeat([2], 5),
  ]);
  await sendChoices(page);
  await page.getByText('19 answers').waitFor();
  await captureScene(page, 'poll-results', 'web');

  const ratingRun = await openNewPoll(talk, {
    type: 'rating',
    question: 'How safe does a release feel?',
  });
  await page.getByLabel('4 stars').check();
  await captureScene(page, 'rating-open', 'web');
  await storeResponses(sessionId, ratingRun.runId, [[1], [2], [2], [3], [3], [3], [4], [4]]);
  await sendChoices(page);
  await page.getByText('9 answers').waitFor();
  await captureScene(page, 'rating-results', 'web');

  const question = 'What do small releases give you?';
  const cloudRun = await openNewPoll(talk, { type: 'open', isWordCloud: true, question });
  await page.getByRole('textbox', { name: 'Your answer' }).fill('Confidence');
  await captureScene(page, 'open-poll', 'web');
  const terms = Object.entries(CLOUD_TERM_COUNTS).flatMap(([term, count]) => repeat(term, count));
  await storeResponses(sessionId, cloudRun.runId, terms);
  await sendTextAnswer(page, 'Confidence');
  await page.getByText('automation: 3 answers').waitFor();
  await captureScene(page, 'word-cloud', 'web');

  const openRun = await openNewPoll(talk, { type: 'open', question: 'What slows you down?' });
  await storeResponses(sessionId, openRun.runId, [
    'Waiting two days for a review',
    'Flaky tests',
    'בדיקות ידניות',
  ]);
  await page.getByRole('heading', { name: 'What slows you down?' }).waitFor();
  await cutNetwork(page);
  await sendTextAnswer(page, 'A staging server that everyone shares');
  await captureScene(page, 'connection-lost', 'web');
  await restoreNetwork(page);
  await page.getByText('4 answers').waitFor();
  await captureScene(page, 'open-answers', 'web');
});

test('quiz', async ({ openWebPage }) => {
  const talk = await startTalk({ pageCount: 0, title: 'Release quiz' });
  const page = await waitUntilJoined(await openWebPage(talk.joinPath));
  await captureScene(page, 'waiting-without-deck', 'web');

  const run = await openNewPoll(talk, {
    question: 'Which change is the easiest to roll back?',
    options: ['A dropped column', 'A feature flag', 'A renamed queue'],
    quiz: { correctChoices: [1], timeLimitSeconds: 300 },
  });
  await page.getByRole('button', { name: 'Add your name' }).click();
  await page.getByLabel('Your name').fill('Team Otter');
  await captureScene(page, 'name-dialog', 'web');
  await page.getByRole('button', { name: 'Save name' }).click();
  await page.getByRole('button', { name: 'Change name' }).waitFor();
  await captureScene(page, 'quiz-open', 'web');

  await answerPoll(await joinSession(talk, 'Team Heron'), run.runId, [1]);
  await answerPoll(await joinSession(talk, 'Team Badger'), run.runId, [0]);
  await sendChoices(page, 'A feature flag');
  await expectAnswerAccepted(page);
  await captureScene(page, 'quiz-answered', 'web');
  await talk.presenter.call(revealQuizOperation, run);
  await page.getByText('You got it!').waitFor();
  await captureScene(page, 'quiz-revealed', 'web');
});

test('survey', async ({ openWebPage }) => {
  const survey = await startSurvey([
    {},
    { type: 'truefalse', question: 'We can release on a Friday.' },
    { type: 'rating' },
  ]);
  const page = await waitUntilJoined(await openWebPage(survey.joinPath));
  await sendChoices(page, 'Every day');
  await page.getByRole('button', { name: 'Next' }).click();
  await captureScene(page, 'survey', 'web');
  await page.getByRole('button', { name: 'Skip' }).click();
  await page.getByRole('button', { name: 'Skip' }).click();
  await page.getByText('Thanks for taking part').waitFor();
  await captureScene(page, 'survey-end', 'web');
});
