import { createPermanentLinkOperation } from '@cuelight/domain/operations/decks';
import { revealQuizOperation } from '@cuelight/domain/operations/polls';
import {
  setQuestionPinnedOperation,
  setQuestionStateOperation,
} from '@cuelight/domain/operations/questions';
import { setParticipantBlockedOperation } from '@cuelight/domain/operations/sessions';
import type { Page } from '@playwright/test';
import {
  clickUpvote,
  expectAnswerAccepted,
  getQuestionRows,
  getSlideImage,
  selectTab,
  sendChoices,
  sendQuestion,
  sendTextAnswer,
  submitJoinForm,
  submitLeadForm,
  waitUntilJoined,
} from '../support/audiencePage';
import {
  changeSettings,
  listSessionDocuments,
  openNewPoll,
  startSurvey,
  startTalk,
} from '../support/audienceSessions';
import { captureScene } from '../support/browser/captureScene';
import { expect, test } from '../support/browser/fixtures';
import { cutNetwork, restoreNetwork } from '../support/browser/network';
import { storeResponses, updateSessionAsServer } from '../support/liveServer';
import { answerPoll, askQuestion, joinSession, upvoteQuestion } from '../support/participants';
import {
  createRenderedRecording,
  shareRecording,
  startRecordableSession,
} from '../support/recordings';
import { endSession, getSession, showSlide } from '../support/sessions';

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

const captureWebScene = (page: Page, sceneName: string) => captureScene(page, sceneName, 'web');

function repeat<Value>(value: Value, count: number): Value[] {
  return Array.from({ length: count }, () => value);
}

test('joining', async ({ openWebPage }) => {
  const page = await openWebPage('/');
  await page.getByLabel('Join code').fill('K7M4');
  await captureWebScene(page, 'join');
  await submitJoinForm(page, 'ZZZZZZ');
  await page.getByText('No session has this code').waitFor();
  await captureWebScene(page, 'join-unknown-code');

  const talk = await startTalk({ settings: { identityRequirement: 'studentId' } });
  await page.goto(talk.joinPath);
  await page.getByLabel('Your student ID').waitFor();
  await captureWebScene(page, 'join-student-id');

  await changeSettings(talk, { identityRequirement: 'none' });
  await updateSessionAsServer(talk, { audienceLimit: 0 });
  await page.reload();
  await page.getByText('Session full').waitFor();
  await captureWebScene(page, 'session-full');

  const { pollSetId } = talk;
  const { slug } = await talk.presenter.call(createPermanentLinkOperation, { pollSetId });
  await endSession(talk.presenter, talk);
  await page.goto(`/p/${slug}`);
  await page.getByText('Waiting for the presenter').waitFor();
  await captureWebScene(page, 'permanent-link-waiting');

  await page.goto('/p/revoked');
  await page.getByText('This link doesn’t work').waitFor();
  await captureWebScene(page, 'link-not-found');

  await page.goto('/unavailable');
  await page.getByText('Cuelight is busy right now').waitFor();
  await captureWebScene(page, 'page-retry');
});

test('slides', async ({ openWebPage }) => {
  const talk = await startTalk({ pageCount: 10 });
  await showSlide(talk.presenter, talk, 2);
  const page = await waitUntilJoined(await openWebPage(talk.joinPath));
  await page.getByRole('button', { name: 'Love' }).click();
  await captureWebScene(page, 'live-no-poll');

  await page.getByRole('button', { name: 'Share' }).click();
  await captureWebScene(page, 'share');
  await page.keyboard.press('Escape');

  await page.getByRole('button', { name: 'Previous slide' }).click();
  await getSlideImage(page, 1).waitFor();
  await captureWebScene(page, 'earlier-slide');

  await page.getByRole('button', { name: 'Back to live' }).click();
  await changeSettings(talk, { isScreenBlank: true });
  await page.getByText('The presenter has paused the slides').waitFor();
  await captureWebScene(page, 'blank-screen');

  await page.route('**/assets/connectedModules-*.js', () => undefined);
  await changeSettings(talk, { isScreenBlank: false });
  await page.reload({ waitUntil: 'commit' });
  await page.getByRole('status', { name: 'Loading' }).waitFor();
  await captureWebScene(page, 'loading');

  // A browser that is really in full screen cannot be resized.
  await page.addInitScript(() =>
    Object.defineProperty(document, 'fullscreenEnabled', { value: false }),
  );
  await page.goto(`/s/${talk.code}/3`);
  await page.getByText('Live now').waitFor();
  await captureWebScene(page, 'slide-link');
  await page.getByRole('button', { name: 'Full screen' }).click();
  await captureWebScene(page, 'full-screen');

  await page.goto(`/s/${talk.code}/9`);
  await page.getByText('This slide isn’t available').waitFor();
  await captureWebScene(page, 'slide-link-unavailable');
});

test('slide with a video', async ({ openWebPage }) => {
  const talk = await startTalk();
  const video = { url: 'https://videos.example/demo.mp4', title: 'Demo', thumbnailUrl: null };
  const { slide } = await getSession(talk);
  await updateSessionAsServer(talk, { slide: { ...slide, video } });
  const page = await waitUntilJoined(await openWebPage(talk.joinPath));
  await captureWebScene(page, 'video');

  await page.route(video.url, (route) => route.fulfill({ status: 404 }));
  await page.getByRole('button', { name: 'Play: Demo' }).click();
  await page.getByText('Video not available').waitFor();
  await captureWebScene(page, 'video-unavailable');
});

test('polls', async ({ openWebPage }) => {
  const talk = await startTalk({ pageCount: 10 });
  const { sessionId } = talk;
  await showSlide(talk.presenter, talk, 2);
  const page = await waitUntilJoined(await openWebPage(talk.joinPath));

  const choiceRun = await openNewPoll(talk);
  await page.getByLabel('Every week').check();
  await captureWebScene(page, 'poll-open');
  await captureScene(page, 'poll-open-tablet', 'tablet');
  await captureScene(page, 'poll-open-landscape', 'appLandscape');
  await storeResponses(sessionId, choiceRun.runId, [
    ...repeat([0], 4),
    ...repeat([1], 9),
    ...repeat([2], 5),
  ]);
  await sendChoices(page);
  await page.getByText('19 answers').waitFor();
  await captureWebScene(page, 'poll-results');

  const ratingRun = await openNewPoll(talk, {
    type: 'rating',
    question: 'How safe does a release feel?',
  });
  await page.getByLabel('4 stars').check();
  await captureWebScene(page, 'rating-open');
  await storeResponses(sessionId, ratingRun.runId, [[1], [2], [2], [3], [3], [3], [4], [4]]);
  await sendChoices(page);
  await page.getByText('9 answers').waitFor();
  await captureWebScene(page, 'rating-results');

  const question = 'What do small releases give you?';
  const cloudRun = await openNewPoll(talk, { type: 'open', isWordCloud: true, question });
  await page.getByRole('textbox', { name: 'Your answer' }).fill('Confidence');
  await captureWebScene(page, 'open-poll');
  const terms = Object.entries(CLOUD_TERM_COUNTS).flatMap(([term, count]) => repeat(term, count));
  await storeResponses(sessionId, cloudRun.runId, terms);
  await sendTextAnswer(page, 'Confidence');
  await page.getByText('automation: 3 answers').waitFor();
  await captureWebScene(page, 'word-cloud');

  const openRun = await openNewPoll(talk, { type: 'open', question: 'What slows you down?' });
  await storeResponses(sessionId, openRun.runId, [
    'Waiting two days for a review',
    'Flaky tests',
    'בדיקות ידניות',
  ]);
  await page.getByRole('heading', { name: 'What slows you down?' }).waitFor();
  await cutNetwork(page);
  await sendTextAnswer(page, 'A staging server that everyone shares');
  await captureWebScene(page, 'connection-lost');
  await restoreNetwork(page);
  await page.getByText('4 answers').waitFor();
  await captureWebScene(page, 'open-answers');
});

test('quiz', async ({ openWebPage }) => {
  const talk = await startTalk({ pageCount: 0, title: 'Release quiz' });
  const page = await waitUntilJoined(await openWebPage(talk.joinPath));
  await captureWebScene(page, 'waiting-without-deck');

  const run = await openNewPoll(talk, {
    question: 'Which change is the easiest to roll back?',
    options: ['A dropped column', 'A feature flag', 'A renamed queue'],
    quiz: { correctChoices: [1], timeLimitSeconds: 300 },
  });
  await page.getByRole('button', { name: 'Add your name' }).click();
  await page.getByLabel('Your name').fill('Team Otter');
  await captureWebScene(page, 'name-dialog');
  await page.getByRole('button', { name: 'Save name' }).click();
  await page.getByRole('button', { name: 'Change name' }).waitFor();
  await captureWebScene(page, 'quiz-open');

  await answerPoll(await joinSession(talk, 'Team Heron'), run.runId, [1]);
  await answerPoll(await joinSession(talk, 'Team Badger'), run.runId, [0]);
  await sendChoices(page, 'A feature flag');
  await expectAnswerAccepted(page);
  await captureWebScene(page, 'quiz-answered');
  await talk.presenter.call(revealQuizOperation, run);
  await page.getByText('You got it!').waitFor();
  await captureWebScene(page, 'quiz-revealed');
});

test('questions and contact', async ({ openWebPage }) => {
  const talk = await startTalk({ pageCount: 10 });
  const { presenter, sessionId } = talk;
  await showSlide(presenter, talk, 2);
  const page = await waitUntilJoined(await openWebPage(talk.joinPath));
  await selectTab(page, 'Questions');
  await page.getByText('No questions yet').waitFor();
  await captureWebScene(page, 'questions-empty');

  const author = await joinSession(talk);
  const pinnedId = await askQuestion(author, 'How do you handle database changes?');
  const answeredId = await askQuestion(author, 'What would you change first on a team of five?');
  await askQuestion(author, 'האם זה עובד גם באפליקציות מובייל?');
  await upvoteQuestion(author, pinnedId);
  await presenter.call(setQuestionPinnedOperation, {
    sessionId,
    questionId: pinnedId,
    pinned: true,
  });
  await presenter.call(setQuestionStateOperation, {
    sessionId,
    questionId: answeredId,
    state: 'answered',
  });
  await changeSettings(talk, { requiresQuestionApproval: true });
  await sendQuestion(page, 'Did support tickets go up at first?');
  await expect(getQuestionRows(page)).toHaveCount(4);
  await clickUpvote(page, 'database');
  await page.getByRole('button', { name: 'Upvote, 2 votes' }).waitFor();
  await page.getByLabel('Ask a question').fill('And on Fridays?');
  await captureWebScene(page, 'questions');

  await page.getByRole('button', { name: 'Report question' }).first().click();
  await captureWebScene(page, 'report-question');
  await page.keyboard.press('Escape');

  await selectTab(page, 'Keep in touch');
  await page.getByRole('button', { name: 'Send my details' }).click();
  await captureWebScene(page, 'keep-in-touch-errors');
  await submitLeadForm(page, { name: 'Test Participant', email: 'participant@example.com' });
  await page.getByText('Details sent').waitFor();
  await captureWebScene(page, 'keep-in-touch-sent');

  await endSession(presenter, talk);
  await page.getByText('This session has ended').waitFor();
  await page.getByLabel('4 stars').check();
  await captureWebScene(page, 'ended');
});

test('late answer and blocked participant', async ({ openWebPage }) => {
  const talk = await startTalk({ pageCount: 0 });
  const { presenter, sessionId } = talk;
  const page = await waitUntilJoined(await openWebPage(talk.joinPath));
  const question = 'האם לשחרר ביום שישי?';
  await openNewPoll(talk, { question, options: ['כן!', 'רק עם Feature flag', 'לא'] });
  await page.getByLabel('כן!').check();
  await captureWebScene(page, 'poll-right-to-left');

  await cutNetwork(page);
  await sendChoices(page);
  const quiz = await openNewPoll(talk, { quiz: { correctChoices: [0], timeLimitSeconds: 300 } });
  await restoreNetwork(page);
  await page.getByText('closed before your answer arrived.').waitFor();
  await sendChoices(page, 'Once a month');
  await expectAnswerAccepted(page);
  await presenter.call(revealQuizOperation, quiz);
  await page.getByText('Not this time').waitFor();
  await captureWebScene(page, 'late-answer-and-wrong-answer');

  const [{ id: participantId }] = await listSessionDocuments(talk, 'participants');
  await presenter.call(setParticipantBlockedOperation, {
    sessionId,
    participantId,
    isBlocked: true,
  });
  await sendQuestion(page, 'Can I still ask?');
  await page.getByRole('alert').waitFor();
  await captureWebScene(page, 'blocked');
});

test('Spanish', async ({ openWebPage }) => {
  const talk = await startTalk({ pageCount: 10, settings: { requiresQuestionApproval: true } });
  await showSlide(talk.presenter, talk, 2);
  const page = await openWebPage(talk.joinPath, { locale: 'es-ES' });
  await page.getByRole('button', { name: 'Diapositiva anterior' }).click();
  await page.getByRole('button', { name: 'Volver al directo' }).waitFor();
  await page.getByRole('tab', { name: 'Preguntas' }).click();
  await page.getByLabel('Haz una pregunta').fill('¿Cómo migráis la base de datos?');
  await page.getByRole('button', { name: 'Enviar pregunta' }).click();
  await page.getByRole('list', { name: 'Preguntas' }).getByText('¿Cómo migráis').waitFor();
  await captureWebScene(page, 'questions-spanish');

  await endSession(talk.presenter, talk);
  await page.getByText('¿Qué te ha parecido?').waitFor();
  await captureScene(page, 'ended-spanish-tablet', 'tablet');

  const survey = await startSurvey([{}, { type: 'rating' }]);
  await page.goto(survey.joinPath);
  await page.getByLabel('Every week').check();
  await captureWebScene(page, 'survey-spanish');
});

test('ended with a recording', async ({ openWebPage }) => {
  const { presenter, session } = await startRecordableSession();
  await shareRecording(presenter, (await createRenderedRecording(presenter, session)).id);
  await endSession(presenter, session);
  const page = await openWebPage(`/j/${session.code}`);
  await page.getByText('Watch the recording').waitFor();
  await captureWebScene(page, 'ended-with-recording');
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
  await captureWebScene(page, 'survey');
  await page.getByRole('button', { name: 'Skip' }).click();
  await page.getByRole('button', { name: 'Skip' }).click();
  await page.getByText('Thanks for taking part').waitFor();
  await captureWebScene(page, 'survey-end');
});

test('long text in German', async ({ openWebPage }) => {
  const longWord = 'Donaudampfschifffahrtsgesellschaftskapitänsmütze';
  const talk = await startTalk({
    title: `${longWord} und andere sehr lange Wörter im Titel eines Vortrags`,
  });
  await openNewPoll(talk, {
    question: `${longWord} `.repeat(4).trim(),
    options: Array.from({ length: 8 }, (_, index) => `${index + 1}. ${longWord} mit langem Zusatz`),
    allowMultiple: true,
    hasAnonymousResults: false,
  });
  const page = await openWebPage(talk.joinPath, { locale: 'de-DE' });
  await page.getByRole('checkbox').first().check();
  await captureWebScene(page, 'long-text-poll');
  await page.getByRole('button', { name: 'Antwort senden' }).click();
  await page.getByText('1 Antwort').waitFor();
  await captureWebScene(page, 'long-text-results');
});
