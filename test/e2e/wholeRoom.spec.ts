import type { Page } from '@playwright/test';
import {
  clickUpvote,
  expectAnswerAccepted,
  getQuestionRows,
  getSlideImage,
  selectTab,
  sendChoices,
  sendQuestion,
  submitLeadForm,
  waitUntilJoined,
} from '../support/audiencePage';
import { expect, test } from '../support/browser/fixtures';
import { cutNetwork, restoreNetwork } from '../support/browser/network';
import {
  getPinnedQuestion,
  getProjectedOption,
  PROJECTOR_SCREEN,
  readPairingCode,
} from '../support/projectorPage';
import {
  endSessionOnRemote,
  getRemoteQuestion,
  getRemoteResultBar,
  openPollOnRemote,
  pairProjectorOnRemote,
  pressNextSlide,
  readJoinCode,
  selectRemoteTab,
  waitForRemote,
} from '../support/remotePage';
import { getRemoteRoute, startTalk } from '../support/talks';

const POLL_QUESTION = 'How often does your team release?';
const AUDIENCE_QUESTION = 'How do you handle database changes?';
const CONNECTION_LOST = 'Connection lost, retrying';

test.use({ contextOptions: { reducedMotion: 'no-preference' } });

async function expectSlide(pages: Page[], slideNumber: number): Promise<void> {
  await Promise.all(pages.map((page) => expect(getSlideImage(page, slideNumber)).toBeVisible()));
}

test('a talk with a projector and three participants survives an outage on each side', async ({
  openApp,
  openWebPage,
}) => {
  test.slow();
  const talk = await startTalk({
    pageCount: 5,
    polls: [{ question: POLL_QUESTION, afterSlideIndex: 3 }],
  });
  const [remote, projector] = await Promise.all([
    openApp(talk.presenter, { route: getRemoteRoute(talk) }).then(waitForRemote),
    openWebPage('/projector', PROJECTOR_SCREEN),
  ]);
  await pairProjectorOnRemote(remote, await readPairingCode(projector));
  const joinPath = `/j/${await readJoinCode(remote)}`;
  const joinBrowser = async () => waitUntilJoined(await openWebPage(joinPath));
  const participants = await Promise.all([joinBrowser(), joinBrowser(), joinBrowser()]);
  const [firstParticipant, secondParticipant, thirdParticipant] = participants;
  const room = [projector, ...participants];

  await test.step('everyone follows the slides, and the projector is not counted', async () => {
    await pressNextSlide(remote);
    await expectSlide(room, 2);
    await expect(remote.getByRole('group', { name: '3 people connected' })).toBeVisible();
  });

  await test.step('the presenter moves on offline, and the room catches up', async () => {
    await cutNetwork(remote);
    await expect(remote.getByText('The room still sees slide 2.')).toBeVisible();
    await pressNextSlide(remote);
    await expect(remote.getByText('3 / 5')).toBeVisible();
    await expectSlide(room, 2);

    await restoreNetwork(remote);
    await expectSlide(room, 3);
  });

  await test.step('the projector keeps its slide offline, and catches up', async () => {
    await cutNetwork(projector);
    await expect(projector.getByText(CONNECTION_LOST)).toBeVisible();
    await expectSlide([projector], 3);
    await pressNextSlide(remote);
    await expectSlide(participants, 4);

    await restoreNetwork(projector);
    await expectSlide([projector], 4);
    await expect(projector.getByText(CONNECTION_LOST)).toBeHidden();
  });

  await test.step('an answer given offline counts once', async () => {
    await openPollOnRemote(remote, POLL_QUESTION);
    await expect(thirdParticipant.getByLabel('Every day')).toBeAttached();
    await cutNetwork(thirdParticipant);
    await sendChoices(thirdParticipant, 'Every day');
    await expect(thirdParticipant.getByText(CONNECTION_LOST).first()).toBeVisible();
    await sendChoices(firstParticipant, 'Every week');
    await sendChoices(secondParticipant, 'Every week');
    await expect(projector.getByText('2 of 3 answered')).toBeVisible();

    await restoreNetwork(thirdParticipant);
    await expectAnswerAccepted(thirdParticipant);
    await remote.getByRole('button', { name: 'Close poll' }).click();
    await expect(projector.getByText('Closed')).toBeVisible();
    await expect(projector.getByText('3 of 3 answered')).toBeVisible();
    await expect(getProjectedOption(projector, 'Every week')).toContainText('67%');
    await expect(getRemoteResultBar(remote, 'Every day')).toContainText('1 (33%)');
  });

  await test.step('the next slide takes the closed poll off the projector', async () => {
    await pressNextSlide(remote);
    await expectSlide(room, 5);
  });

  await test.step('a question asked offline is upvoted and pinned', async () => {
    await cutNetwork(firstParticipant);
    await sendQuestion(firstParticipant, AUDIENCE_QUESTION);
    await restoreNetwork(firstParticipant);
    await selectTab(secondParticipant, 'Questions');
    await clickUpvote(secondParticipant, AUDIENCE_QUESTION);

    await selectRemoteTab(remote, 'Questions');
    const question = getRemoteQuestion(remote, AUDIENCE_QUESTION);
    await expect(question.getByLabel('1 upvote')).toBeVisible();
    await question.getByRole('button', { name: 'Pin' }).click();
    await expect(getPinnedQuestion(projector)).toHaveText(AUDIENCE_QUESTION);
    await expect(getQuestionRows(secondParticipant)).toHaveCount(1);
  });

  await test.step('a lead reaches the presenter', async () => {
    await selectTab(thirdParticipant, 'Keep in touch');
    await submitLeadForm(thirdParticipant, { name: 'Amara', email: 'amara@example.com' });
    await selectRemoteTab(remote, 'Audience');
    await remote.getByRole('radio', { name: 'Leads' }).click();
    await expect(remote.getByText('amara@example.com')).toBeVisible();
  });

  await test.step('the session ends for everyone', async () => {
    await endSessionOnRemote(remote);
    for (const page of room) {
      await expect(page.getByRole('heading', { name: 'This session has ended' })).toBeVisible();
    }
  });
});
