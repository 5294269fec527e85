import type { Page } from '@playwright/test';
import { getResultBar, getSlideImage } from '../support/audiencePage';
import { startSurvey } from '../support/audienceSessions';
import { expectNoAxeViolations, getAnnouncement } from '../support/browser/accessibility';
import { expect, LAPTOP, test } from '../support/browser/fixtures';
import { cutNetwork, restoreNetwork } from '../support/browser/network';
import { answerPoll, askQuestion, joinSession } from '../support/participants';
import {
  endSessionOnWeb,
  getModeratedQuestion,
  getPresenterSessionPath,
  getResultCard,
  openPollOnWeb,
  selectPresenterTab,
  signInOnWeb,
  submitPairingCodeOnWeb,
} from '../support/presenterPage';
import type { Presenter } from '../support/presenters';
import { PROJECTOR_SCREEN, readPairingCode } from '../support/projectorPage';
import { pressNextSlide, waitForRemote } from '../support/remotePage';
import { getSession, openPoll, type StartedSession } from '../support/sessions';
import { getRemoteRoute, startTalk, storeQuestions, waitForRoomSlide } from '../support/talks';

const QUESTION = 'How often does your team release?';
const MARKUP = '<img src=x onerror=alert(1)><b>bold</b>';

type OwnedSession = StartedSession & { presenter: Presenter };

const sessionTest = test.extend<{ openSession(session: OwnedSession): Promise<Page> }>({
  openSession: ({ openWebPage }, provide) =>
    provide(async (session) => {
      const page = await openWebPage(getPresenterSessionPath(session), LAPTOP);
      await signInOnWeb(page, session.presenter);
      await expect(page.getByRole('img', { name: 'connected' })).toBeVisible();
      return page;
    }),
});

async function getShownRunId(session: StartedSession): Promise<string> {
  return (await getSession(session)).runs[0].id;
}

sessionTest('the laptop and the phone follow each other', async ({ openSession, openApp }) => {
  const talk = await startTalk();
  const [page, remote] = await Promise.all([
    openSession(talk),
    openApp(talk.presenter, { route: getRemoteRoute(talk) }).then(waitForRemote),
  ]);

  await page.keyboard.press('PageDown');
  await expect(remote.getByText('2 / 3')).toBeVisible();
  await pressNextSlide(remote);

  await expect(getSlideImage(page, 3)).toBeVisible();
  await expect(page.getByText(talk.deck.slides[2].speakerNotes)).toBeVisible();
});

sessionTest('announces a poll that the phone opens to screen readers', async ({ openSession }) => {
  const talk = await startTalk({ polls: [{ question: 'Tabs or spaces?' }] });
  const page = await openSession(talk);

  await openPoll(talk.presenter, talk, talk.polls[0].id);

  await expect(getAnnouncement(page, 'New poll: Tabs or spaces?')).toBeAttached();
});

sessionTest('clicker keys move the slides after a click on a tab', async ({ openSession }) => {
  const talk = await startTalk();
  const page = await openSession(talk);
  await selectPresenterTab(page, 'Questions');

  await page.keyboard.press('ArrowRight');
  await page.keyboard.press('Space');
  await waitForRoomSlide(talk, 2);
  await page.keyboard.press('PageUp');

  await waitForRoomSlide(talk, 1);
  await expect(page.getByRole('tab', { selected: true })).toHaveText('Questions');
});

sessionTest('arrow keys move the slides while a tab has the focus', async ({ openSession }) => {
  const talk = await startTalk();
  const page = await openSession(talk);
  await expect(getSlideImage(page, 1)).toBeVisible();
  await page.getByRole('tab', { name: 'Polls' }).press('Tab');
  await page.keyboard.press('Enter');

  await page.keyboard.press('ArrowRight');

  await waitForRoomSlide(talk, 1);
  await expect(page.getByRole('tab', { name: 'Questions', selected: true })).toBeFocused();
});

sessionTest('B blanks the room’s screen, and again shows it', async ({ openSession }) => {
  const talk = await startTalk();
  const page = await openSession(talk);
  const isScreenBlank = async () => (await getSession(talk)).isScreenBlank;

  await page.keyboard.press('b');
  await expect.poll(isScreenBlank).toBe(true);
  await page.keyboard.press('b');

  await expect.poll(isScreenBlank).toBe(false);
});

sessionTest('the keyboard alone jumps to a slide', async ({ openSession }) => {
  const talk = await startTalk();
  const page = await openSession(talk);

  await page.getByRole('button', { name: 'Go to slide' }).press('Enter');
  await expect(page.getByRole('button', { name: 'Slide 1' })).toBeFocused();
  await page.keyboard.press('Tab');
  await page.keyboard.press('Space');

  await waitForRoomSlide(talk, 1);
  await expect(page.getByRole('button', { name: 'Go to slide' })).toBeFocused();
});

sessionTest('offline, slides move locally and the room catches up', async ({ openSession }) => {
  const talk = await startTalk({ polls: [{ afterSlideIndex: 1 }] });
  const page = await openSession(talk);
  await expect(page.getByRole('img', { name: 'Preview of slide 2' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Open poll' })).toBeEnabled();

  await cutNetwork(page);
  await expect(page.getByText('The room still sees slide 1.')).toBeVisible();
  await page.keyboard.press('PageDown');
  await expect(page.getByText('2 / 3')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Open poll' })).toBeDisabled();
  await restoreNetwork(page);

  await waitForRoomSlide(talk, 1);
});

sessionTest(
  'a poll shows live results, and leaves with the slide once closed',
  async ({ openSession }) => {
    const talk = await startTalk({ polls: [{ question: QUESTION, afterSlideIndex: 0 }] });
    const [page, participant] = await Promise.all([openSession(talk), joinSession(talk)]);

    await openPollOnWeb(page, QUESTION);
    await answerPoll(participant, await getShownRunId(talk), [1]);
    await expect(getResultBar(page, 'Every week')).toContainText('1 (100%)');
    await expect(getResultCard(page, QUESTION)).toContainText('1 of 1 answered');
    await expectNoAxeViolations(page);

    await page.getByRole('button', { name: 'Close poll' }).click();
    await expect(page.getByRole('button', { name: 'Back to slides' })).toBeVisible();
    await page.keyboard.press('PageDown');

    await expect.poll(async () => (await getSession(talk)).runs).toEqual([]);
  },
);

sessionTest('revealing a quiz shows the leaderboard', async ({ openSession }) => {
  const talk = await startTalk({
    polls: [{ quiz: { correctChoices: [1], timeLimitSeconds: 300 } }],
  });
  const [page, participant] = await Promise.all([openSession(talk), joinSession(talk, 'Amara')]);
  await answerPoll(participant, await openPoll(talk.presenter, talk, talk.polls[0].id), [1]);

  await page.getByRole('button', { name: 'Reveal answer' }).click();

  await expect(page.getByRole('list', { name: 'Leaderboard' })).toContainText('Amara');
});

sessionTest('an open answer stays text and can be hidden', async ({ openSession }) => {
  const talk = await startTalk({ polls: [{ type: 'open', question: QUESTION }] });
  const [page, participant] = await Promise.all([openSession(talk), joinSession(talk)]);
  await answerPoll(participant, await openPoll(talk.presenter, talk, talk.polls[0].id), MARKUP);
  await expect(getResultCard(page, QUESTION)).toContainText(MARKUP);

  await page.getByRole('button', { name: 'Hide answer' }).click();

  await expect(page.getByText('Hidden from the room')).toBeVisible();
});

sessionTest('a survey’s ratings and word cloud update live', async ({ openSession }) => {
  const survey = await startSurvey([
    { type: 'rating', question: 'Rate the sprint' },
    { type: 'open', question: 'One word', isWordCloud: true },
  ]);
  const [page, participant] = await Promise.all([openSession(survey), joinSession(survey)]);
  const [ratingRun, cloudRun] = (await getSession(survey)).runs;

  await answerPoll(participant, ratingRun.id, [4]);
  await answerPoll(participant, cloudRun.id, 'calm');

  await expect(getResultCard(page, 'Rate the sprint')).toContainText('5.0');
  await expect(getResultCard(page, 'One word')).toContainText('calm: 1 answer');
});

sessionTest('undoing Hide brings a pinned question back pinned', async ({ openSession }) => {
  const talk = await startTalk();
  const [page, participant] = await Promise.all([openSession(talk), joinSession(talk)]);
  await askQuestion(participant, MARKUP);
  await selectPresenterTab(page, 'Questions');
  const row = getModeratedQuestion(page, MARKUP);
  await row.getByRole('button', { name: 'Pin', exact: true }).click();
  await expect(row).toContainText('On screen');
  await expectNoAxeViolations(page);

  await row.getByRole('button', { name: 'Hide' }).click();
  await expect(row).toBeHidden();
  await page.getByRole('button', { name: 'Undo' }).click();

  await expect(row).toContainText('On screen');
});

sessionTest('with approval on, a question waits until it is approved', async ({ openSession }) => {
  const talk = await startTalk();
  const [page, participant] = await Promise.all([openSession(talk), joinSession(talk)]);
  await selectPresenterTab(page, 'Audience');
  await page.getByLabel('Approve questions first').check();
  await expect.poll(async () => (await getSession(talk)).requiresQuestionApproval).toBe(true);
  await askQuestion(participant, 'Who decides?');

  await selectPresenterTab(page, 'Questions');
  await page.getByRole('radio', { name: 'To approve' }).check();
  await page.getByRole('button', { name: 'Approve' }).click();
  await page.getByRole('radio', { name: 'Top' }).check();

  await expect(getModeratedQuestion(page, 'Who decides?')).toBeVisible();
});

sessionTest('blocking an author hides their question', async ({ openSession }) => {
  const talk = await startTalk();
  const [page, participant] = await Promise.all([openSession(talk), joinSession(talk)]);
  await askQuestion(participant, 'Buy my course');
  await selectPresenterTab(page, 'Questions');

  await page.getByRole('button', { name: 'Block author' }).click();
  await page.getByRole('button', { name: 'Block', exact: true }).click();

  await expect(page.getByText('Author blocked')).toBeVisible();
  await expect(getModeratedQuestion(page, 'Buy my course')).toBeHidden();
});

sessionTest(
  'of 2,000 questions, one page is rendered with the top one first',
  async ({ openSession }) => {
    const talk = await startTalk();
    await storeQuestions(
      talk,
      Array.from({ length: 2_000 }, (_, index) => ({ upvotes: index === 700 ? 9 : 0 })),
    );
    const page = await openSession(talk);

    await selectPresenterTab(page, 'Questions');

    await expect(getModeratedQuestion(page, 'Question')).toHaveCount(50);
    await expect(getModeratedQuestion(page, 'Question').first()).toContainText('Question 701');
  },
);

sessionTest(
  'a projector pairs once its code is typed correctly',
  async ({ openSession, openWebPage }) => {
    const talk = await startTalk();
    const [page, projector] = await Promise.all([
      openSession(talk),
      openWebPage('/projector', PROJECTOR_SCREEN),
    ]);

    await submitPairingCodeOnWeb(page, 'BBB BBB');
    await expect(page.getByRole('alert')).toHaveText('That pairing code is wrong or has expired.');
    await page.keyboard.press('Escape');
    await submitPairingCodeOnWeb(page, (await readPairingCode(projector)).toLowerCase());

    await expect(getSlideImage(projector, 1)).toBeVisible();
  },
);

sessionTest('an ended session keeps its results under Sessions', async ({ openSession }) => {
  const talk = await startTalk({ polls: [{ question: QUESTION }] });
  const [page, participant] = await Promise.all([openSession(talk), joinSession(talk)]);
  await answerPoll(participant, await openPoll(talk.presenter, talk, talk.polls[0].id), [1]);

  await endSessionOnWeb(page);
  await page.getByRole('link', { name: 'Sessions' }).click();
  await page.getByRole('link', { name: talk.deck.title }).click();

  await expect(getResultCard(page, QUESTION)).toContainText('1 answer · 100% response rate');
  await expectNoAxeViolations(page);
});
