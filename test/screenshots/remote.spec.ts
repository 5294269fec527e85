import {
  getSessionDocumentPath,
  getSessionPath,
  getSlidesPath,
} from '@cuelight/domain/firestorePaths';
import type { PollResults } from '@cuelight/domain/pollRuns';
import type { Page } from '@playwright/test';
import { getAdminFirestore } from '../../functions/src/core/firebaseAdmin';
import { captureScene, captureSceneWithText } from '../support/browser/captureScene';
import { expect, test } from '../support/browser/fixtures';
import { disableLongTimeouts } from '../support/browser/loadingStates';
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
import { LONGEST_OPTIONS, LONGEST_QUESTION } from '../support/storedResults';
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
  await captureSceneWithText(page, 'Poll for this slide', 'poll-offer');

  const runId = await openPoll(talk.presenter, talk, talk.polls[0].id);
  await storeResults(talk, runId, { counts: [38, 97, 45], responseCount: 180 });
  await captureSceneWithText(page, '97 (54%)', 'poll-open');
  await captureScene(page, 'landscape', 'appLandscape');

  await selectRemoteTab(page, 'Questions');
  await captureScene(page, 'questions');
  await page.getByRole('radio', { name: 'To approve' }).click();
  await captureScene(page, 'questions-held');

  await page.getByRole('radio', { name: 'Top' }).click();
  await cutNetwork(page);
  await pressNextSlide(page);
  await captureSceneWithText(page, 'Reconnecting', 'offline');
  await chooseRemoteMenuAction(page, 'Hide the slide on this phone');
  await captureScene(page, 'slide-collapsed');
});

test('the sheets of the remote', async ({ openApp }) => {
  const talk = await startTalk({ pageCount: 24 });
  const page = await waitForRemote(await openApp(talk.presenter, { route: getRemoteRoute(talk) }));
  await captureSceneWithText(page, 'No polls yet', 'polls-empty');
  await page.getByRole('button', { name: 'Speaker notes' }).click();
  await captureScene(page, 'notes');

  await page.getByRole('button', { name: 'Session menu' }).click();
  await captureSceneWithText(page, 'Blank the screen', 'menu');
  await page.getByRole('button', { name: 'Blank the screen' }).click();
  await selectRemoteTab(page, 'Questions');
  await captureSceneWithText(page, 'screen is blank', 'blank-screen');

  await captureSheet(page, 'Invite the audience', 'invite');
  await captureSheet(page, 'Go to slide', 'slide-picker');
  await captureSheet(page, 'Pair a projector', 'projector');
  await captureSheet(page, 'Session settings', 'settings');

  await page.getByRole('button', { name: 'End session' }).click();
  await captureSceneWithText(page, 'End this session?', 'end-confirmation');
  await endSession(talk.presenter, talk);
  await captureSceneWithText(page, 'This session has ended', 'ended-elsewhere');
});

test('the longest poll, and every kind of reaction', async ({ openApp }) => {
  const talk = await startTalk({
    polls: [{ question: LONGEST_QUESTION, options: LONGEST_OPTIONS }],
  });
  await getAdminFirestore()
    .doc(getSessionDocumentPath(talk.sessionId, 'reactionCounts', 0))
    .set({ counts: { like: 128, love: 46, insight: 31, confused: 1, share: 0 } });
  await openPoll(talk.presenter, talk, talk.polls[0].id);
  const page = await waitForRemote(await openApp(talk.presenter, { route: getRemoteRoute(talk) }));
  await captureSceneWithText(page, '128', 'poll-longest');
  await captureScene(page, 'poll-longest-landscape', 'appLandscape');

  await page.setViewportSize({ width: 320, height: 568 });
  await expect(page.getByRole('button', { name: 'Close poll' })).toBeInViewport({ ratio: 1 });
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
  await expect(page.getByText('100%')).toBeVisible();
  await captureSceneWithText(page, 'Session full', 'audience-full');
  await page.getByRole('radio', { name: 'Leads' }).click();
  await captureSceneWithText(page, 'maya@example.com', 'leads');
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
  await captureSceneWithText(page, 'Up next', 'no-deck');

  const participants = [await joinSession(session, 'Maya'), await joinSession(session, 'משתתף')];
  const openRunId = await openPoll(presenter, session, openPollId);
  await answerPoll(participants[0], openRunId, 'Waiting two days for every code review');
  await answerPoll(participants[1], openRunId, 'Flaky tests');
  await captureSceneWithText(page, '2 of 2 answered', 'open-answers');
  await page.getByRole('button', { name: 'All answers' }).click();
  await expect(page.getByRole('dialog').getByText('Flaky tests')).toBeVisible();
  await captureScene(page, 'all-answers');
  await page.getByRole('button', { name: 'Close', exact: true }).click();

  const quizRunId = await openPoll(presenter, session, quizPollId);
  await answerPoll(participants[0], quizRunId, [1]);
  await answerPoll(participants[1], quizRunId, [0]);
  await captureSceneWithText(page, '1 (50%)', 'quiz');
  await page.getByRole('button', { name: 'Reveal answer' }).click();
  await captureSceneWithText(page, 'Leaderboard', 'quiz-revealed');

  const words = 'focused hectic 速い productive 🚀 calm مرهق rewarding messy fun long'.split(' ');
  await storeResults(session, await openPoll(presenter, session, cloudPollId), {
    responseCount: 80,
    recentAnswers: [{ id: 'newest', text: words[0] }],
    terms: words.map((text, index) => ({ text, count: Math.ceil(24 / (index + 1)) })),
  });
  await captureSceneWithText(page, 'hectic', 'word-cloud');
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
  await captureSceneWithText(page, '21 (45%)', 'survey');

  await captureSceneWithText(await openApp(presenter), 'You’re live', 'library-cards');
});

test('moderating a question', async ({ openApp }) => {
  const talk = await startTalk();
  await storeQuestions(talk, [
    { text: LONG_QUESTION },
    { text: 'איך מתמודדים עם שינויים במסד הנתונים?', authorName: 'משתתף', upvotes: 2 },
  ]);
  const page = await waitForRemote(await openApp(talk.presenter, { route: getRemoteRoute(talk) }));
  await selectRemoteTab(page, 'Questions');
  await page.getByText(LONG_QUESTION).click();
  await captureSceneWithText(page, 'Copy question', 'question-actions');
  await page.getByRole('button', { name: 'Block author' }).click();
  await captureSceneWithText(page, 'Block this person?', 'block-confirmation');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await page.evaluate(disableLongTimeouts);
  await page.getByRole('button', { name: `Hide: ${LONG_QUESTION}` }).click();
  await captureSceneWithText(page, 'Question hidden', 'question-hidden-toast');
});

test('writing a poll on stage, and the last slide', async ({ openApp }) => {
  const talk = await startTalk();
  await showSlide(talk.presenter, talk, 2);
  const page = await waitForRemote(await openApp(talk.presenter, { route: getRemoteRoute(talk) }));
  await captureSceneWithText(page, 'End of deck', 'last-slide');
  await page.getByRole('button', { name: 'New poll' }).click();
  await captureSceneWithText(page, 'Save poll', 'poll-editor');
});
