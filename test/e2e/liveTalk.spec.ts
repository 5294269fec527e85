import type { Page } from '@playwright/test';
import {
  expectAnswerAccepted,
  getQuestionRows,
  getSlideImage,
  sendChoices,
  sendQuestion,
  submitJoinForm,
  waitUntilJoined,
} from '../support/audiencePage';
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
import { getRemoteRoute, startTalk } from '../support/talks';

const QUESTION = 'How often does your team release?';

interface Room {
  code: string;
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
    await provide({ code: talk.code, remote, participant, joinBrowser });
  },
});

talkTest('an opened poll appears in the browser with its three options', async ({ room }) => {
  await openPollOnRemote(room.remote, QUESTION);

  await expect(room.participant.getByText(QUESTION).first()).toBeVisible();
  await expect(room.participant.getByRole('radio')).toHaveCount(3);
});

talkTest('two votes for the second option show as 2 (100%) on the remote', async ({ room }) => {
  const secondParticipant = await room.joinBrowser();
  await openPollOnRemote(room.remote, QUESTION);

  await sendChoices(room.participant, 'Every week');
  await sendChoices(secondParticipant, 'Every week');

  await expect(getRemoteResultBar(room.remote, 'Every week')).toContainText('2 (100%)');
});

talkTest('a second answer from the same browser is refused and not counted', async ({ room }) => {
  await openPollOnRemote(room.remote, QUESTION);
  const secondTab = await room.participant.context().newPage();
  await secondTab.goto(`/j/${room.code}`);
  await expect(secondTab.getByRole('radio')).toHaveCount(3);
  await sendChoices(room.participant, 'Every week');
  await expectAnswerAccepted(room.participant);

  await sendChoices(secondTab, 'Every day');

  await expect(secondTab.getByText('Already answered')).toBeVisible();
  await room.remote.getByRole('button', { name: 'Close poll' }).click();
  await expect(room.remote.getByRole('button', { name: 'Back to slides' })).toBeVisible();
  await expect(getRemoteResultBar(room.remote, 'Every week')).toContainText('1 (100%)');
  await expect(getRemoteResultBar(room.remote, 'Every day')).toContainText('0 (0%)');
});

talkTest('a swipe on the remote moves the browser to slide 2', async ({ room }) => {
  await expect(getSlideImage(room.participant, 1)).toBeVisible();

  await swipeToNextSlide(room.remote);

  await expect(getSlideImage(room.participant, 2)).toBeVisible();
  await expect(room.remote.getByText('2 / 3')).toBeVisible();
});

talkTest('a question reaches the remote, and leaves the browser once hidden', async ({ room }) => {
  const text = 'How do you handle database changes?';
  await sendQuestion(room.participant, text);
  await expect(getQuestionRows(room.participant, text)).toBeVisible();

  await selectRemoteTab(room.remote, 'Questions');
  await getRemoteQuestion(room.remote, text).getByRole('button', { name: 'Hide' }).click();

  await expect(room.participant.getByText(text)).toBeHidden();
});

talkTest('the code of an ended session says that it has ended', async ({ room, openWebPage }) => {
  await endSessionOnRemote(room.remote);
  const latecomer = await openWebPage('/');
  await submitJoinForm(latecomer, room.code);

  await expect(latecomer.getByText('This session has ended')).toBeVisible();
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
