import type { Page } from '@playwright/test';
import { waitUntil } from '../../dev/waitUntil';
import {
  expectAnswerAccepted,
  getQuestionRows,
  getResultBar,
  getSlideImage,
  selectTab,
  sendChoices,
  sendQuestion,
  submitJoinForm,
  waitUntilJoined,
} from '../support/audiencePage';
import { getRunCounts, listSessionDocuments } from '../support/audienceSessions';
import { expectNoAxeViolations } from '../support/browser/accessibility';
import { expect, test } from '../support/browser/fixtures';
import { cutNetwork, restoreNetwork } from '../support/browser/network';
import {
  endSessionOnRemote,
  getRemoteQuestion,
  getRemoteResultBar,
  openPollOnRemote,
  pressNextSlide,
  selectRemoteTab,
  swipeToNextSlide,
  waitForRemote,
} from '../support/remotePage';
import { getSession } from '../support/sessions';
import { getRemoteRoute, startTalk, type Talk } from '../support/talks';

const QUESTION = 'How often does your team release?';

interface Room {
  talk: Talk;
  remote: Page;
  participant: Page;
  joinBrowser(): Promise<Page>;
}

/** A talk on its first slide, which has a poll, with the remote open and one browser joined. */
const talkTest = test.extend<{ room: Room }>({
  room: async ({ openApp, openWebPage }, provide) => {
    const talk = await startTalk({ polls: [{ question: QUESTION, afterSlideIndex: 0 }] });
    const joinBrowser = async () => waitUntilJoined(await openWebPage(`/j/${talk.code}`));
    const [remote, participant] = await Promise.all([
      openApp(talk.presenter, { route: getRemoteRoute(talk) }).then(waitForRemote),
      joinBrowser(),
    ]);
    await provide({ talk, remote, participant, joinBrowser });
  },
});

async function getOnlyRunCounts(talk: Talk) {
  const [run] = await listSessionDocuments(talk, 'pollRuns');
  return getRunCounts({ sessionId: talk.sessionId, runId: run.id });
}

talkTest('acceptance 4: an opened poll appears with its three options', async ({ room }) => {
  await openPollOnRemote(room.remote, QUESTION);

  await expect(room.participant.getByText(QUESTION).first()).toBeVisible();
  await expect(room.participant.getByText('Choose one · anonymous')).toBeVisible();
  await expect(room.participant.getByRole('radio')).toHaveCount(3);
  await expectNoAxeViolations(room.participant);
});

talkTest('acceptance 5: two votes for one option show as 2 (100%)', async ({ room }) => {
  const secondParticipant = await room.joinBrowser();
  await selectTab(secondParticipant, 'Questions');
  await openPollOnRemote(room.remote, QUESTION);

  await sendChoices(room.participant, 'Every week');
  await sendChoices(secondParticipant, 'Every week');

  await expect(getRemoteResultBar(room.remote, 'Every week')).toContainText('2 (100%)');
  await expect(getResultBar(room.participant, 'Every week')).toContainText('2 (100%)');
  expect(await getOnlyRunCounts(room.talk)).toEqual([0, 2, 0]);
});

talkTest('acceptance 6: a second answer from the same browser is refused', async ({ room }) => {
  await openPollOnRemote(room.remote, QUESTION);
  const secondTab = await room.participant.context().newPage();
  await secondTab.goto(`/j/${room.talk.code}`);
  await expect(secondTab.getByRole('radio')).toHaveCount(3);
  await sendChoices(room.participant, 'Every week');
  await expectAnswerAccepted(room.participant);

  await sendChoices(secondTab, 'Every day');

  await expect(secondTab.getByText('Already answered')).toBeVisible();
  await expect(getResultBar(secondTab, 'Every week').getByLabel('Your answer')).toBeVisible();
  await room.remote.getByRole('button', { name: 'Close poll' }).click();
  await expect(room.remote.getByRole('button', { name: 'Back to slides' })).toBeVisible();
  await expect(getRemoteResultBar(room.remote, 'Every week')).toContainText('1 (100%)');
  await expect(getRemoteResultBar(room.remote, 'Every day')).toContainText('0 (0%)');
  expect(await getOnlyRunCounts(room.talk)).toEqual([0, 1, 0]);
});

talkTest('acceptance 7: a swipe moves the browser to the prefetched slide 2', async ({ room }) => {
  const { nextImagePath } = await getSession(room.talk);
  const findPrefetchedUrl = async () =>
    (await room.participant.requests())
      .map((request) => request.url())
      .find((url) => url.includes(`/${nextImagePath}-`));
  await expect(getSlideImage(room.participant, 1)).toBeVisible();
  const prefetchedUrl = await waitUntil(findPrefetchedUrl, { description: 'the prefetch' });

  await swipeToNextSlide(room.remote);

  await expect(getSlideImage(room.participant, 2)).toBeVisible();
  await expect(getSlideImage(room.participant, 2)).toHaveJSProperty('currentSrc', prefetchedUrl);
  await expect(room.participant.locator('[aria-live="polite"]')).toContainText('Slide 2 of 3');
  await expect(room.remote.getByText('2 / 3')).toBeVisible();
});

talkTest('acceptance 8: a question hidden on the remote leaves the browser', async ({ room }) => {
  const text = 'How do you handle database changes?';
  await sendQuestion(room.participant, text);
  await expect(getQuestionRows(room.participant)).toContainText([text]);
  await expect(getQuestionRows(room.participant)).toHaveCount(1);

  await selectRemoteTab(room.remote, 'Questions');
  await getRemoteQuestion(room.remote, text).getByRole('button', { name: 'Hide' }).click();

  await expect(room.participant.getByText(text)).toBeHidden();
  await expect(room.participant.getByText('No questions yet')).toBeVisible();
});

talkTest("acceptance 12: an ended session's code says so", async ({ room, openWebPage }) => {
  await endSessionOnRemote(room.remote);
  const latecomer = await openWebPage('/');
  await submitJoinForm(latecomer, room.talk.code);

  await expect(latecomer.getByRole('heading', { name: 'This session has ended' })).toBeVisible();
});

talkTest('offline, Next stays in position and the room catches up later', async ({ room }) => {
  const nextButton = room.remote.getByRole('button', { name: 'Next slide' });
  const onlineBox = await nextButton.boundingBox();

  await cutNetwork(room.remote);
  await expect(room.remote.getByText('The room still sees slide 1.')).toBeVisible();
  expect(await nextButton.boundingBox()).toEqual(onlineBox);
  await pressNextSlide(room.remote);
  await pressNextSlide(room.remote);
  await restoreNetwork(room.remote);

  await expect(getSlideImage(room.participant, 3)).toBeVisible();
});
