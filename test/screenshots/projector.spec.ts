import {
  closePollOperation,
  revealQuizOperation,
  setResultsShownOperation,
} from '@cuelight/domain/operations/polls';
import { pairProjectorOperation } from '@cuelight/domain/operations/projector';
import type { Page } from '@playwright/test';
import { PARTICIPANT_NAMES } from '../../dev/seed/sampleTalk';
import { getSlideImage } from '../support/audiencePage';
import { changeSettings, openNewPoll, startSurvey, startTalk } from '../support/audienceSessions';
import { captureScene } from '../support/browser/captureScene';
import { expect, test } from '../support/browser/fixtures';
import { cutNetwork, restoreNetwork } from '../support/browser/network';
import { answerPoll, joinSession } from '../support/participants';
import {
  getJoinInstructions,
  getPinnedQuestion,
  pairProjector,
  PROJECTOR_SCREEN,
  readPairingCode,
} from '../support/projectorPage';
import { endSession, getSession, showSlide } from '../support/sessions';
import {
  LONGEST_OPTIONS,
  LONGEST_QUESTION,
  storeMetrics,
  storeResults,
  storeSessionFields,
} from '../support/storedResults';

test.use({ deviceScaleFactor: 1 });

const OPEN_ANSWERS = [
  'Waiting two days for a review',
  'Flaky end-to-end tests',
  'The change board only meets on Thursdays, so everything that misses it waits a week',
  'Manual QA',
  'Fear of breaking billing',
  'المراجعات البطيئة',
  'Database migrations that lock the orders table',
  'Nobody owns the pipeline',
  'App store review 🐢',
  'Too many approvals',
  'Staging is always broken or booked by another team',
  'Slow builds',
];
const TERMS = Object.entries({
  ...{ reviews: 31, 'flaky tests': 24, approvals: 18, 'manual qa': 12, fear: 9, migrations: 8 },
  ...{ meetings: 6, staging: 5, 'slow builds': 4, legacy: 3, audits: 2, '🐢': 2, 手作業: 1 },
}).map(([text, count]) => ({ text, count }));

/**
 * Call it before storing the results of a run. The Firestore emulator can miss a write that commits
 * while a listener is being added, and then sends that listener nothing more.
 */
async function waitForFirstResults(page: Page, question: string): Promise<void> {
  await expect(page.getByRole('heading', { name: question })).toBeVisible();
  await expect(page.getByText(/^0 of \d+ answered/)).toBeVisible();
}

test('pairing and slides', async ({ openWebPage }) => {
  const talk = await startTalk({ pageCount: 10 });
  const page = await openWebPage('/projector', PROJECTOR_SCREEN);
  await readPairingCode(page);
  await captureScene(page, 'pairing', 'projector');

  await pairProjector(page, talk);
  await captureScene(page, 'first-slide', 'projector');

  await showSlide(talk.presenter, talk, 2);
  await expect(getSlideImage(page, 3)).toBeVisible();
  await page.keyboard.press('Tab');
  await cutNetwork(page);
  await expect(page.getByText('Connection lost')).toBeVisible();
  await captureScene(page, 'slide-offline-with-controls', 'projector');
  await restoreNetwork(page);
  await page.getByRole('main').click();

  const text = 'How do you handle database changes when you release every day?';
  await storeSessionFields(talk, { pinnedQuestion: { id: 'question', text } });
  await expect(getPinnedQuestion(page)).toBeVisible();
  await captureScene(page, 'pinned-question', 'projector');

  await changeSettings(talk, { isScreenBlank: true });
  await expect(getJoinInstructions(page)).toBeHidden();
  await captureScene(page, 'blank', 'projector');

  await endSession(talk.presenter, talk);
  await expect(page.getByText('This session has ended')).toBeVisible();
  await captureScene(page, 'ended', 'projector');
});

test('join code on a crowded network', async ({ openWebPage }) => {
  const page = await openWebPage('about:blank', PROJECTOR_SCREEN);
  await page.route('**/accounts:signUp*', (route) =>
    route.fulfill({ status: 400, json: { error: { message: 'TOO_MANY_ATTEMPTS_TRY_LATER' } } }),
  );
  await page.goto('/projector');
  await expect(page.getByLabel('Join code')).toBeVisible();
  await captureScene(page, 'join-code-sign-in', 'projector');
});

test('polls', async ({ openWebPage }) => {
  const talk = await startTalk({ pageCount: 0, title: 'Engineering all-hands, spring edition' });
  await storeMetrics(talk, { audienceCount: 214 });
  const page = await pairProjector(await openWebPage('/projector', PROJECTOR_SCREEN), talk);
  await expect(page.getByText('214 people are here')).toBeVisible();
  await captureScene(page, 'waiting', 'projector');

  const choiceQuestion = 'How often does your team release?';
  const choice = await openNewPoll(talk, {
    question: choiceQuestion,
    showResultsToAudience: false,
  });
  await waitForFirstResults(page, choiceQuestion);
  await storeResults(choice, { counts: [38, 97, 45], responseCount: 180 });
  await expect(page.getByText('180 of 214 answered')).toBeVisible();
  await captureScene(page, 'poll-results-hidden', 'projector');
  await talk.presenter.call(setResultsShownOperation, { ...choice, areResultsShown: true });
  await expect(page.getByText('54%')).toBeVisible();
  await captureScene(page, 'poll-results', 'projector');

  const longPoll = await openNewPoll(talk, {
    question: LONGEST_QUESTION,
    options: LONGEST_OPTIONS,
  });
  await waitForFirstResults(page, LONGEST_QUESTION);
  await storeResults(longPoll, { counts: [52, 9, 41, 22, 17, 8, 29, 13], responseCount: 191 });
  await expect(page.getByText('191 of 214 answered')).toBeVisible();
  await captureScene(page, 'poll-longest', 'projector');

  const rating = await openNewPoll(talk, { type: 'rating', question: 'How useful was today?' });
  await waitForFirstResults(page, 'How useful was today?');
  await storeResults(rating, { counts: [2, 6, 21, 74, 69], responseCount: 172 });
  await expect(page.getByText('172 of 214 answered')).toBeVisible();
  await captureScene(page, 'rating', 'projector');

  const question = 'What slows your releases down?';
  const openPoll = await openNewPoll(talk, { type: 'open', question });
  await waitForFirstResults(page, question);
  await captureScene(page, 'open-answers-empty', 'projector');
  const recentAnswers = OPEN_ANSWERS.map((text) => ({ id: text, text }));
  await storeResults(openPoll, { recentAnswers, responseCount: 96 });
  await expect(page.getByText('96 of 214 answered')).toBeVisible();
  await captureScene(page, 'open-answers', 'projector');

  const cloud = await openNewPoll(talk, { type: 'open', question, isWordCloud: true });
  await waitForFirstResults(page, question);
  await storeResults(cloud, { terms: TERMS, responseCount: 125 });
  await expect(page.getByText('125 of 214 answered')).toBeVisible();
  await captureScene(page, 'word-cloud', 'projector');

  const hiddenRating = await openNewPoll(talk, {
    type: 'rating',
    question: 'How useful was today?',
    showResultsToAudience: false,
  });
  await waitForFirstResults(page, 'How useful was today?');
  await talk.presenter.call(closePollOperation, hiddenRating);
  await expect(page.getByText('Closed')).toBeVisible();
  await captureScene(page, 'rating-closed-hidden', 'projector');
});

test('quiz', async ({ openWebPage }) => {
  const talk = await startTalk();
  const page = await pairProjector(await openWebPage('/projector', PROJECTOR_SCREEN), talk);
  const names = ['Maximiliane von Hohenberg-Lindqvist', ...PARTICIPANT_NAMES.slice(0, 7)];
  const participants = await Promise.all(names.map((name) => joinSession(talk, name)));
  const quiz = await openNewPoll(talk, {
    question: 'Which figure predicts a stable release best?',
    options: ['Lines of code', 'Size of the change', 'Number of approvals', 'Day of the week'],
    quiz: { correctChoices: [1], timeLimitSeconds: 120 },
  });
  await waitForFirstResults(page, 'Which figure');
  for (const [index, participant] of participants.entries()) {
    await answerPoll(participant, quiz.runId, [index % 4 === 3 ? 2 : 1]);
  }
  await expect(page.getByText('8 of 8 answered')).toBeVisible();
  await captureScene(page, 'quiz-countdown', 'projector');

  await talk.presenter.call(revealQuizOperation, quiz);
  await expect(page.getByRole('heading', { name: 'Leaderboard' })).toBeVisible();
  await captureScene(page, 'quiz-revealed', 'projector');

  await storeSessionFields(talk, { pinnedQuestion: { id: 'question', text: LONGEST_QUESTION } });
  await expect(getPinnedQuestion(page)).toBeVisible();
  await captureScene(page, 'quiz-with-long-pinned-question', 'projector');
});

test('survey', async ({ openWebPage }) => {
  const survey = await startSurvey([{}, { type: 'rating', question: 'How was the sprint?' }]);
  const [firstRun] = (await getSession(survey)).runs;
  await storeMetrics(survey, { joinedCount: 31 });
  await storeResults({ ...survey, runId: firstRun.id }, { counts: [6, 15, 3], responseCount: 24 });
  const page = await pairProjector(await openWebPage('/projector', PROJECTOR_SCREEN), survey);
  await page.getByRole('button', { name: 'Stay on this poll' }).click();
  await expect(page.getByText('24 of 31 answered')).toBeVisible();
  await captureScene(page, 'survey', 'projector');
});

test('German, with right-to-left text', async ({ openWebPage }) => {
  const talk = await startTalk({ pageCount: 0 });
  await storeMetrics(talk, { audienceCount: 1_000 });
  const quiz = await openNewPoll(talk, {
    question: 'كم مرة يصدر فريقك نسخة جديدة؟',
    options: ['كل يوم!', 'كل أسبوع (Scrum)', 'مرة في الشهر'],
    quiz: { correctChoices: [1], timeLimitSeconds: 300 },
  });
  await storeResults(quiz, { counts: [212, 540, 133], responseCount: 885 });
  const page = await openWebPage('/projector', { ...PROJECTOR_SCREEN, locale: 'de-DE' });
  const pairingCode = page.getByRole('status', { name: 'Kopplungscode' });
  await expect(pairingCode).toHaveText(/^\w{3} \w{3}$/);
  await captureScene(page, 'pairing-german', 'projector');

  await talk.presenter.call(pairProjectorOperation, {
    sessionId: talk.sessionId,
    pairingCode: await pairingCode.innerText(),
  });
  await expect(page.getByText('885 von')).toBeVisible();
  await captureScene(page, 'quiz-german-right-to-left', 'projector');

  await talk.presenter.call(setResultsShownOperation, { ...quiz, areResultsShown: true });
  await expect(page.getByText('61 %')).toBeVisible();
  await captureScene(page, 'results-german-right-to-left', 'projector');
});
