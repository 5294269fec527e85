import {
  getSessionDocumentPath,
  getSessionPath,
  getSlidesPath,
} from '@cuelight/domain/firestorePaths';
import type { PollResults } from '@cuelight/domain/pollRuns';
import type { Page } from '@playwright/test';
import { getAdminFirestore } from '../../functions/src/core/firebaseAdmin';
import { captureScene } from '../support/browser/captureScene';
import { expect, test } from '../support/browser/fixtures';
import { cutNetwork } from '../support/browser/network';
import { createReadyDeck } from '../support/decks';
import { answerPoll, joinSession, reactToSlide, submitLead } from '../support/participants';
import { createPoll, createPollSet } from '../support/polls';
import { createPresenter } from '../support/presenters';
import {
  chooseRemoteMenuAction,
  pressNextSlide,
  selectRemoteTab,
  waitForRemote,
} from '../support/remotePage';
import {
  endSession,
  openPoll,
  showSlide,
  startSession,
  type StartedSession,
} from '../support/sessions';
import { getRemoteRoute, startTalk, storeQuestions } from '../support/talks';

const LONG_QUESTION =
  'If you could change exactly one thing about the way that your team plans, reviews, tests and ' +
  'releases its software, without asking anybody for a budget, what would you change first?';

function storeResults({ sessionId }: StartedSession, runId: string, results: Partial<PollResults>) {
  const path = getSessionDocumentPath(sessionId, 'pollRuns', runId);
  return getAdminFirestore().doc(path).update(results);
}

/** They count as connected for ten minutes without a ping. */
async function storeParticipants({ sessionId }: StartedSession, count: number) {
  const firestore = getAdminFirestore();
  const batch = firestore.batch();
  const lastSeenAt = new Date(Date.now() + 10 * 60_000);
  for (let index = 0; index < count; index++) {
    const reference = firestore.doc(getSessionDocumentPath(sessionId, 'participants', index));
    batch.create(reference, {
      displayName: null,
      isBlocked: false,
      joinedAt: new Date(),
      lastSeenAt,
    });
  }
  await batch.commit();
}

async function captureWithText(page: Page, text: string, sceneName: string) {
  await expect(page.getByText(text).first()).toBeVisible();
  await captureScene(page, sceneName);
}

async function captureSheet(page: Page, menuAction: string, sceneName: string) {
  await chooseRemoteMenuAction(page, menuAction);
  await expect(page.getByRole('heading', { name: menuAction })).toBeVisible();
  await captureScene(page, sceneName);
  await page.getByRole('button', { name: 'Close', exact: true }).click();
  await expect(page.getByRole('heading', { name: menuAction })).toBeHidden();
}

test('a talk with a poll and questions', async ({ openApp }) => {
  const talk = await startTalk({
    plan: 'pro',
    pageCount: 24,
    polls: [{ afterSlideIndex: 2 }, { afterSlideIndex: 8, type: 'open', question: LONG_QUESTION }],
  });
  await showSlide(talk.presenter, talk, 2);
  await storeParticipants(talk, 214);
  await storeQuestions(talk, [
    { text: 'How do you handle database changes?', upvotes: 41, slideIndex: 4, pinned: true },
    { text: 'Did support tickets go up at first?', upvotes: 17, authorName: 'Maya' },
    { text: LONG_QUESTION, upvotes: 3, reportCount: 2 },
    { text: 'Will the slides be shared?', upvotes: 12, state: 'answered' },
    { text: 'Why is this so damn slow?', state: 'pending', hasAbusiveWords: true },
  ]);
  const page = await waitForRemote(await openApp(talk.presenter, { route: getRemoteRoute(talk) }));
  await page.getByText('After slide 9').click();
  await captureWithText(page, 'Poll for this slide', 'poll-offer');

  const runId = await openPoll(talk.presenter, talk, talk.polls[0].id);
  await storeResults(talk, runId, { counts: [38, 97, 45], responseCount: 180 });
  await captureWithText(page, '97 (54%)', 'poll-open');
  await captureScene(page, 'landscape', 'appLandscape');

  await selectRemoteTab(page, 'Questions');
  await captureScene(page, 'questions');
  await page.getByRole('radio', { name: 'To approve' }).click();
  await captureScene(page, 'questions-held');

  await page.getByRole('radio', { name: 'Top' }).click();
  await cutNetwork(page);
  await pressNextSlide(page);
  await captureWithText(page, 'Reconnecting', 'offline');
  await chooseRemoteMenuAction(page, 'Hide the slide on this phone');
  await captureScene(page, 'slide-collapsed');
});

test('the sheets of the remote', async ({ openApp }) => {
  const talk = await startTalk({ pageCount: 24 });
  const page = await waitForRemote(await openApp(talk.presenter, { route: getRemoteRoute(talk) }));
  await captureWithText(page, 'No polls yet', 'polls-empty');
  await page.getByRole('button', { name: 'Speaker notes' }).click();
  await captureScene(page, 'notes');

  await page.getByRole('button', { name: 'Session menu' }).click();
  await captureWithText(page, 'Blank the screen', 'menu');
  await page.getByRole('button', { name: 'Blank the screen' }).click();
  await selectRemoteTab(page, 'Questions');
  await captureWithText(page, 'screen is blank', 'blank-screen');

  await captureSheet(page, 'Invite the audience', 'invite');
  await captureSheet(page, 'Go to slide', 'slide-picker');
  await captureSheet(page, 'Pair a projector', 'projector');
  await captureSheet(page, 'Session settings', 'settings');

  await page.getByRole('button', { name: 'End session' }).click();
  await captureWithText(page, 'End this session?', 'end-confirmation');
  await endSession(talk.presenter, talk);
  await captureWithText(page, 'This session has ended', 'ended-elsewhere');
});

test('a full room with reactions and leads', async ({ openApp }) => {
  const talk = await startTalk();
  const firestore = getAdminFirestore();
  const video = { url: 'https://example.com/demo.mp4', title: 'Demo', thumbnailUrl: null };
  await firestore
    .doc(`${getSlidesPath(talk.deck.deckId, talk.deck.revisionId)}/0`)
    .update({ video });
  const page = await waitForRemote(await openApp(talk.presenter, { route: getRemoteRoute(talk) }));
  await firestore.doc(getSessionPath(talk.sessionId)).update({ audienceLimit: 2 });
  const participants = [await joinSession(talk, 'Maya'), await joinSession(talk, 'Jonas')];
  await expect(joinSession(talk)).rejects.toThrow();
  await Promise.all(participants.map((participant) => reactToSlide(participant, 0, 'confused')));
  await reactToSlide(participants[0], 0, 'like');
  await submitLead(participants[0], { name: 'Maya', email: 'maya@example.com' });

  await selectRemoteTab(page, 'Audience');
  await expect(page.getByText('Many are confused')).toBeVisible();
  await captureWithText(page, 'Session full', 'audience-full');
  await page.getByRole('radio', { name: 'Leads' }).click();
  await captureWithText(page, 'maya@example.com', 'leads');
});

test('each kind of poll, without a deck', async ({ openApp }) => {
  const presenter = await createPresenter();
  const pollSetId = await createPollSet(presenter);
  const [openPollId, cloudPollId, quizPollId] = [
    await createPoll(presenter, pollSetId, { type: 'open', question: 'What slowed us down?' }),
    await createPoll(presenter, pollSetId, {
      type: 'open',
      isWordCloud: true,
      question: 'This sprint in one word',
    }),
    await createPoll(presenter, pollSetId, { quiz: { correctChoices: [1], timeLimitSeconds: 90 } }),
  ].map((poll) => poll.id);
  const session = await startSession(presenter, pollSetId);
  const page = await waitForRemote(await openApp(presenter, { route: getRemoteRoute(session) }));
  await captureWithText(page, 'Up next', 'no-deck');

  const participants = [await joinSession(session, 'Maya'), await joinSession(session, 'Jonas')];
  const openRunId = await openPoll(presenter, session, openPollId);
  await answerPoll(participants[0], openRunId, 'Waiting two days for every code review');
  await answerPoll(participants[1], openRunId, 'Flaky tests');
  await captureWithText(page, '2 of 2 answered', 'open-answers');

  const quizRunId = await openPoll(presenter, session, quizPollId);
  await answerPoll(participants[0], quizRunId, [1]);
  await answerPoll(participants[1], quizRunId, [0]);
  await captureWithText(page, '1 (50%)', 'quiz');
  await page.getByRole('button', { name: 'Reveal answer' }).click();
  await captureWithText(page, 'Leaderboard', 'quiz-revealed');

  const words = 'focused hectic 速い productive 🚀 calm مرهق rewarding messy fun long'.split(' ');
  await storeResults(session, await openPoll(presenter, session, cloudPollId), {
    responseCount: 80,
    recentAnswers: [{ id: 'newest', text: words[0] }],
    terms: words.map((text, index) => ({ text, count: Math.ceil(24 / (index + 1)) })),
  });
  await captureWithText(page, 'hectic', 'word-cloud');
});

test('starting a survey, its results and its card', async ({ openApp }) => {
  const presenter = await createPresenter();
  const pollSetId = await createPollSet(presenter, 'Course feedback');
  const poll = await createPoll(presenter, pollSetId, {
    type: 'rating',
    question: 'How was the pace?',
  });
  await createPoll(presenter, pollSetId);
  await startSession(presenter, (await createReadyDeck(presenter)).deckId);
  const page = await openApp(presenter, { route: { name: 'PollSet', params: { pollSetId } } });

  await page.getByRole('button', { name: 'Session options' }).click();
  await page.getByRole('radio', { name: 'Self-paced survey' }).click();
  await page.getByRole('switch', { name: 'Closing date' }).click();
  await captureScene(page, 'start-options');
  await page.getByRole('button', { name: 'Open survey' }).click();
  await waitForRemote(page);

  const survey = await startSession(presenter, pollSetId);
  await storeResults(survey, poll.id, { counts: [1, 2, 9, 21, 14], responseCount: 47 });
  await captureWithText(page, '21 (45%)', 'survey');

  await captureWithText(await openApp(presenter), 'You’re live', 'library-cards');
});

test('the remote in Spanish and German', async ({ openApp }) => {
  const talk = await startTalk({
    polls: [{ quiz: { correctChoices: [1], timeLimitSeconds: null } }],
  });
  await storeQuestions(talk, [{ text: 'How do you handle database changes?' }]);
  await openPoll(talk.presenter, talk, talk.polls[0].id);
  for (const locale of ['es-ES', 'de-DE']) {
    const page = await openApp(talk.presenter, { route: getRemoteRoute(talk), locale });
    await captureWithText(page, 'Every week', `polls-${locale}`);
    await page.getByRole('tab').nth(1).click();
    await captureScene(page, `questions-${locale}`);
  }
});

test('a session that cannot be loaded', async ({ openApp }) => {
  const route = getRemoteRoute({ sessionId: 'missing', code: '' });
  await captureWithText(
    await openApp(await createPresenter(), { route }),
    'Couldn’t load',
    'error',
  );
});
