import { setQuestionPinnedOperation } from '@cuelight/domain/operations/questions';
import { createPastSession } from '../../dev/seed/createPastSession';
import { PARTICIPANT_NAMES } from '../../dev/seed/sampleTalk';
import { getSlideImage } from '../support/audiencePage';
import { startSurvey } from '../support/audienceSessions';
import { captureScene } from '../support/browser/captureScene';
import { expect, LAPTOP, test } from '../support/browser/fixtures';
import { cutNetwork, restoreNetwork } from '../support/browser/network';
import { createReadyDeck } from '../support/decks';
import { markDeckFailed, markDeckProcessing } from '../support/library';
import { answerPoll, joinSession, reactToSlide } from '../support/participants';
import { createPoll, createPollSet } from '../support/polls';
import {
  getPresenterSessionPath,
  getResultCard,
  importDeckOnWeb,
  PRESENTER_PATH,
  selectPresenterTab,
  signInOnWeb,
} from '../support/presenterPage';
import { createAccount, createPresenter } from '../support/presenters';
import { endSession, getSession, openPoll, showSlide, startSession } from '../support/sessions';
import { LONGEST_QUESTION } from '../support/storedResults';
import { startTalk, storeQuestions } from '../support/talks';

test.use({ deviceScaleFactor: 1 });

test('sign-in and empty lists', async ({ openWebPage }) => {
  const page = await openWebPage(PRESENTER_PATH, LAPTOP);
  await expect(page.getByLabel('Password')).toBeVisible();
  await captureScene(page, 'sign-in', 'web');

  await signInOnWeb(page, await createAccount());
  await expect(page.getByText('Bring your first talk')).toBeVisible();
  await importDeckOnWeb(page, 'Keynote with videos.key', Buffer.alloc(26 * 1024 * 1024));
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScene(page, 'library-empty-file-refused', 'web');

  await page.getByRole('link', { name: 'Sessions' }).click();
  await expect(page.getByText('No sessions yet')).toBeVisible();
  await captureScene(page, 'sessions-empty', 'web');

  await page.goto(getPresenterSessionPath({ sessionId: 'missing' }));
  await expect(page.getByText('Session not found')).toBeVisible();
  await captureScene(page, 'session-not-found', 'web');

  await cutNetwork(page);
  await page.goto(getPresenterSessionPath({ sessionId: 'unreachable' }));
  await expect(page.getByText('This didn’t load')).toBeVisible();
  await captureScene(page, 'offline', 'web');
});

test('library', async ({ openWebPage }) => {
  const presenter = await createPresenter({ plan: 'pro' });
  await createPoll(presenter, await createPollSet(presenter));
  await createReadyDeck(presenter, { title: LONGEST_QUESTION.slice(0, 120) });
  await markDeckFailed(await createReadyDeck(presenter, { title: 'Board' }), 'passwordProtected');
  await markDeckProcessing(await createReadyDeck(presenter, { title: 'Onboarding week' }), 8);
  await startSession(presenter, (await createReadyDeck(presenter)).deckId);

  const page = await signInOnWeb(await openWebPage(PRESENTER_PATH, LAPTOP), presenter);
  await expect(page.getByText('Live now')).toBeVisible();
  await captureScene(page, 'library', 'web');
  await page.getByRole('searchbox').fill('Board');
  await captureScene(page, 'library-search', 'web');
  await page.getByRole('button', { name: 'Delete Board' }).click();
  await captureScene(page, 'dialog-delete', 'web');
});

test('live session', async ({ openWebPage }) => {
  const talk = await startTalk({
    pageCount: 10,
    polls: [
      { afterSlideIndex: 2 },
      { type: 'open', question: 'What slows your releases down?', afterSlideIndex: 7 },
      {
        type: 'truefalse',
        question: 'Smaller changes are reviewed faster.',
        afterSlideIndex: 6,
        quiz: { correctChoices: [0], timeLimitSeconds: 120 },
      },
    ],
  });
  const { presenter, sessionId } = talk;
  await showSlide(presenter, talk, 2);
  const [pinnedQuestionId] = await storeQuestions(talk, [
    { text: 'How do you handle database changes?', upvotes: 41, slideIndex: 1 },
    { text: 'Did support tickets go up at first?', upvotes: 17, authorName: 'Amara' },
    { text: LONGEST_QUESTION, upvotes: 4, reportCount: 2 },
    { text: 'Will you share the slides?', upvotes: 9, state: 'answered' },
    { text: 'Who approves a rollback?', state: 'pending' },
  ]);
  await presenter.call(setQuestionPinnedOperation, {
    sessionId,
    questionId: pinnedQuestionId,
    pinned: true,
  });
  const page = await signInOnWeb(
    await openWebPage(getPresenterSessionPath(talk), LAPTOP),
    presenter,
  );
  await expect(page.getByText('Poll for this slide')).toBeVisible();
  await captureScene(page, 'live-poll-offered', 'web');

  const participants = await Promise.all(
    PARTICIPANT_NAMES.slice(0, 6).map((name) => joinSession(talk, name)),
  );
  const runId = await openPoll(presenter, talk, talk.polls[0].id);
  await Promise.all(
    participants.map(async (participant, index) => {
      await answerPoll(participant, runId, [[1, 1, 0, 1, 2, 1][index]]);
      await reactToSlide(participant, 2, index < 2 ? 'confused' : 'like');
    }),
  );
  await expect(page.getByText('6 of 6 answered')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Like: 4' })).toBeVisible();
  await captureScene(page, 'live-poll-open', 'web');
  await captureScene(page, 'live-poll-open-tablet', 'tablet');

  await openPoll(presenter, talk, talk.polls[2].id);
  await expect(page.getByRole('button', { name: 'Reveal answer' })).toBeVisible();
  await page.keyboard.press('b');
  await captureScene(page, 'live-quiz-blank', 'web');
  await page.keyboard.press('b');

  await selectPresenterTab(page, 'Audience');
  await captureScene(page, 'live-audience', 'web');

  await selectPresenterTab(page, 'Questions');
  await cutNetwork(page);
  await page.keyboard.press('PageDown');
  await expect(getSlideImage(page, 4)).toBeVisible();
  await captureScene(page, 'live-offline', 'web');
  await restoreNetwork(page);
  await expect(page.getByText('Reconnecting')).toBeHidden();
  await page.getByText('Will you share the slides?').scrollIntoViewIfNeeded();
  await captureScene(page, 'live-questions', 'web');

  for (const [buttonName, sceneName] of [
    ['Join code', 'dialog-join'],
    ['Projector', 'dialog-projector'],
    ['Go to slide', 'dialog-slides'],
    ['End session', 'dialog-end'],
  ]) {
    await page.getByRole('button', { name: buttonName }).click();
    await captureScene(page, sceneName, 'web');
    await page.keyboard.press('Escape');
  }
});

test('survey', async ({ openWebPage }) => {
  const question = 'What should we try next?';
  const survey = await startSurvey([
    {},
    { type: 'rating', question: 'How was the sprint?' },
    { type: 'open', question },
  ]);
  const { runs } = await getSession(survey);
  for (const [index, text] of [
    'Pairing on reviews',
    'A quiet Friday',
    'Fewer meetings',
  ].entries()) {
    const participant = await joinSession(survey);
    await answerPoll(participant, runs[0].id, [index % 2]);
    await answerPoll(participant, runs[1].id, [2 + index]);
    await answerPoll(participant, runs[2].id, text);
  }
  const page = await openWebPage(getPresenterSessionPath(survey), LAPTOP);
  await signInOnWeb(page, survey.presenter);
  await expect(getResultCard(page, question)).toContainText('3 of 3 answered');
  await captureScene(page, 'survey', 'web');
});

test('past session', async ({ openWebPage }) => {
  const presenter = await createPresenter({ plan: 'pro' });
  const { deckId, title } = await createReadyDeck(presenter, { pageCount: 10 });
  await createPastSession(presenter, deckId);
  await startSession(presenter, await createPollSet(presenter));
  const page = await signInOnWeb(await openWebPage(PRESENTER_PATH, LAPTOP), presenter);
  await page.getByRole('link', { name: 'Sessions' }).click();
  await expect(page.getByRole('link', { name: title })).toBeVisible();
  await captureScene(page, 'sessions', 'web');

  await page.getByRole('link', { name: title }).click();
  await expect(page.getByText('Peak audience')).toBeVisible();
  await captureScene(page, 'results', 'web');
  for (const tabName of ['Questions', 'Slides', 'Feedback'] as const) {
    await selectPresenterTab(page, tabName);
    await captureScene(page, `results-${tabName.toLowerCase()}`, 'web');
  }
});

for (const { language, locale, questionsTab, slidesTab } of [
  { language: 'German', locale: 'de-DE', questionsTab: /^Fragen/, slidesTab: 'Folien' },
  { language: 'Spanish', locale: 'es-ES', questionsTab: /^Preguntas/, slidesTab: 'Diapositivas' },
]) {
  test(language, async ({ openWebPage }) => {
    const suffix = language.toLowerCase();
    const quiz = { correctChoices: [1], timeLimitSeconds: 300 };
    const talk = await startTalk({ polls: [{ quiz }, { afterSlideIndex: 1 }] });
    await openPoll(talk.presenter, talk, talk.polls[0].id);
    await storeQuestions(talk, [
      { text: 'هل يعمل هذا مع iOS؟', authorName: 'ليلى', upvotes: 3, reportCount: 1 },
      { text: 'Who approves a rollback?', state: 'pending' },
    ]);
    const page = await openWebPage(PRESENTER_PATH, { ...LAPTOP, locale });
    await page.locator('input[type=email]').fill(talk.presenter.email);
    await page.locator('input[type=password]').fill(talk.presenter.password);
    await page.keyboard.press('Enter');
    await expect(page.getByRole('heading', { name: talk.deck.title })).toBeVisible();
    await captureScene(page, `library-${suffix}`, 'web');

    await page.goto(getPresenterSessionPath(talk));
    await expect(page.getByText('Every week')).toBeVisible();
    await captureScene(page, `live-${suffix}`, 'web');
    await page.getByRole('tab', { name: questionsTab }).click();
    await captureScene(page, `live-questions-${suffix}-tablet`, 'tablet');

    await endSession(talk.presenter, talk);
    await page.getByRole('tab', { name: slidesTab }).click();
    await expect(page.getByRole('table')).toBeVisible();
    await captureScene(page, `results-${suffix}`, 'web');
  });
}
