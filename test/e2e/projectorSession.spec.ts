import { formatJoinCode } from '@cuelight/domain/joinCodes';
import { revealQuizOperation, setResultsShownOperation } from '@cuelight/domain/operations/polls';
import { setQuestionPinnedOperation } from '@cuelight/domain/operations/questions';
import type { Page } from '@playwright/test';
import { BROKEN_VIDEO_PATH, SAMPLE_VIDEO_PATH } from '../../dev/videoProviderServer';
import { getSlideImage } from '../support/audiencePage';
import {
  changeSettings,
  openNewPoll,
  startSurvey,
  startTalk,
  type Talk,
} from '../support/audienceSessions';
import { expectNoAxeViolations, getAnnouncement } from '../support/browser/accessibility';
import { expect, test } from '../support/browser/fixtures';
import { answerPoll, askQuestion, joinSession } from '../support/participants';
import {
  getJoinInstructions,
  getPinnedQuestion,
  getProjectedOption,
  pairProjector,
  PROJECTOR_SCREEN,
} from '../support/projectorPage';
import { getSession, showSlide } from '../support/sessions';
import { LONGEST_OPTIONS, LONGEST_QUESTION, storeSessionFields } from '../support/storedResults';
import { testStack } from '../support/testStack';

const MARKUP = '<img src=x onerror=alert(1)><b>bold</b>';
const SCREEN_SIZES = [
  { width: 1024, height: 768 },
  { width: 1280, height: 720 },
  { width: 1920, height: 1080 },
  { width: 3840, height: 2160 },
];
/** Text below this share of the screen's height is hard to read from the back of a room. */
const MIN_RELATIVE_FONT_SIZE = 0.025;

const projectorTest = test.extend<{ openProjector(talk: Talk): Promise<Page> }>({
  openProjector: ({ openWebPage }, provide) =>
    provide(async (talk) => pairProjector(await openWebPage('/projector', PROJECTOR_SCREEN), talk)),
});

function attachVideo(talk: Talk, videoPath: string): Promise<void> {
  const video = { url: testStack.videoProviderUrl + videoPath, title: 'Tides', thumbnailUrl: null };
  return storeSessionFields(talk, { 'slide.video': video });
}

projectorTest('announces a new poll to screen readers', async ({ openProjector }) => {
  const talk = await startTalk();
  const page = await openProjector(talk);

  await openNewPoll(talk, { question: 'Tabs or spaces?' });

  await expect(getAnnouncement(page, 'Tabs or spaces?')).toBeAttached();
});

projectorTest('the next slide is downloaded before it is shown', async ({ openProjector }) => {
  const talk = await startTalk();
  const page = await openProjector(talk);
  const { nextImagePath } = await getSession(talk);

  const listRequestedUrls = async () => (await page.requests()).map((request) => request.url());

  await expect.poll(listRequestedUrls).toContainEqual(expect.stringContaining(`${nextImagePath}`));
});

projectorTest('a slide stays until the next image has arrived', async ({ openProjector }) => {
  const talk = await startTalk();
  const page = await openProjector(talk);
  await page.route(`${testStack.mediaUrl}/**`, (route) => route.abort());

  await showSlide(talk.presenter, talk, 2);
  await expect(page.getByText('Slide 3 of 3')).toBeAttached();
  await expect(getSlideImage(page, 1)).toBeVisible();

  await page.unrouteAll();
  await expect(getSlideImage(page, 3)).toBeVisible();
});

projectorTest('a slide fits whole on screens of either shape', async ({ openProjector }) => {
  const talk = await startTalk();
  const page = await openProjector(talk);
  await showSlide(talk.presenter, talk, 1);

  for (const size of [...SCREEN_SIZES, { width: 2560, height: 720 }]) {
    await page.setViewportSize(size);
    await expect(getSlideImage(page, 2)).toBeInViewport({ ratio: 1 });
    await expect(getSlideImage(page, 2)).toHaveCSS('object-fit', 'contain');
  }
});

projectorTest('a blank screen shows neither slide nor code', async ({ openProjector }) => {
  const talk = await startTalk();
  const page = await openProjector(talk);

  await changeSettings(talk, { isScreenBlank: true });

  await expect(getSlideImage(page, 1)).toBeHidden();
  await expect(getJoinInstructions(page)).toBeHidden();
});

projectorTest(
  'a slide’s video plays, and the image stays if it fails',
  async ({ openProjector }) => {
    const talk = await startTalk();
    const page = await openProjector(talk);

    await attachVideo(talk, SAMPLE_VIDEO_PATH);
    await expect(page.locator('video')).not.toHaveJSProperty('currentTime', 0);

    await attachVideo(talk, BROKEN_VIDEO_PATH);
    await expect(page.getByText('Video not available')).toBeVisible();
    await expect(getSlideImage(page, 1)).toBeVisible();
  },
);

projectorTest('F enters full screen and Q toggles the QR code', async ({ openProjector }) => {
  const page = await openProjector(await startTalk());

  await page.keyboard.press('f');
  await page.keyboard.press('q');

  await expect(page.locator('html:fullscreen')).toBeAttached();
  await expect(page.getByRole('img', { name: 'QR code' })).toBeHidden();
});

projectorTest('a session without a deck shows its title and code', async ({ openProjector }) => {
  const talk = await startTalk({ pageCount: 0, title: MARKUP });
  const page = await openProjector(talk);

  await expect(page.getByRole('heading', { name: MARKUP })).toBeVisible();
  await expect(getJoinInstructions(page)).toContainText(formatJoinCode(talk.code));
});

projectorTest(
  'a poll counts its answers, and has results only once shown',
  async ({ openProjector }) => {
    const talk = await startTalk();
    const page = await openProjector(talk);
    const [voter] = await Promise.all([joinSession(talk), joinSession(talk)]);
    const run = await openNewPoll(talk, { showResultsToAudience: false });

    await answerPoll(voter, run.runId, [1]);
    await expect(page.getByText('1 of 2 answered')).toBeVisible();
    await expect(getProjectedOption(page, 'Every week')).toHaveText('Every week');

    await talk.presenter.call(setResultsShownOperation, { ...run, areResultsShown: true });
    await expect(getProjectedOption(page, 'Every week')).toContainText('100%');
    await expectNoAxeViolations(page);
  },
);

projectorTest(
  'eight options of the greatest length fit, in large text',
  async ({ openProjector }) => {
    const talk = await startTalk();
    const page = await openProjector(talk);
    await openNewPoll(talk, { question: LONGEST_QUESTION, options: LONGEST_OPTIONS });
    const lastOption = getProjectedOption(page, LONGEST_OPTIONS[7]);

    for (const size of SCREEN_SIZES) {
      await page.setViewportSize(size);
      await expect(async () => {
        const { bottom, fontSize } = await lastOption.evaluate((element) => ({
          bottom: element.getBoundingClientRect().bottom,
          fontSize: parseFloat(getComputedStyle(element).fontSize),
        }));
        expect((await page.getByText('0 answers').boundingBox())?.y).toBeGreaterThan(bottom);
        expect(fontSize / size.height).toBeGreaterThan(MIN_RELATIVE_FONT_SIZE);
      }).toPass({ timeout: 15_000 });
    }
  },
);

projectorTest(
  'ratings, open answers and word clouds show their results',
  async ({ openProjector }) => {
    const talk = await startTalk();
    const page = await openProjector(talk);
    const participant = await joinSession(talk);

    await answerPoll(participant, (await openNewPoll(talk, { type: 'rating' })).runId, [3]);
    await expect(page.getByText('4.0')).toBeVisible();

    await answerPoll(participant, (await openNewPoll(talk, { type: 'open' })).runId, MARKUP);
    await expect(page.getByText(MARKUP)).toBeVisible();

    const cloud = await openNewPoll(talk, { type: 'open', isWordCloud: true });
    await answerPoll(participant, cloud.runId, 'reviews');
    await expect(page.locator('svg').getByText('reviews')).toBeVisible();
  },
);

projectorTest(
  'a quiz counts down by the server’s clock, not the laptop’s',
  async ({ openProjector }) => {
    const talk = await startTalk();
    const page = await openProjector(talk);
    await page.clock.setSystemTime(Date.now() + 60 * 60_000);
    await page.reload();

    await openNewPoll(talk, { quiz: { correctChoices: [1], timeLimitSeconds: 300 } });

    await expect(page.getByRole('timer')).toContainText(/2\d\d/);
  },
);

projectorTest(
  'a revealed quiz marks the answer and lists the leaders',
  async ({ openProjector }) => {
    const talk = await startTalk();
    const page = await openProjector(talk);
    const participant = await joinSession(talk, 'Amara');
    const run = await openNewPoll(talk, { quiz: { correctChoices: [1], timeLimitSeconds: null } });
    await answerPoll(participant, run.runId, [1]);
    await expect(getProjectedOption(page, 'Every week')).toHaveText('Every week');

    await talk.presenter.call(revealQuizOperation, run);

    await expect(getProjectedOption(page, 'Every week')).toContainText('Correct');
    await expect(page.getByRole('list', { name: 'Leaderboard' })).toContainText('Amara');
  },
);

projectorTest(
  'a survey’s results update, and arrow keys page through it',
  async ({ openProjector }) => {
    const survey = await startSurvey([{ question: 'First poll' }, { question: 'Second poll' }]);
    const page = await openProjector(survey);
    const [, secondRun] = (await getSession(survey)).runs;

    await page.keyboard.press('ArrowRight');
    await answerPoll(await joinSession(survey), secondRun.id, [2]);

    await expect(page.getByRole('heading', { name: 'Second poll' })).toBeVisible();
    await expect(getProjectedOption(page, 'Once a month')).toContainText('100%');
  },
);

projectorTest('a pinned question shows as text beside the slide', async ({ openProjector }) => {
  const talk = await startTalk();
  const page = await openProjector(talk);
  const questionId = await askQuestion(await joinSession(talk), MARKUP);

  const pin = { sessionId: talk.sessionId, questionId, pinned: true };
  await talk.presenter.call(setQuestionPinnedOperation, pin);

  await expect(getPinnedQuestion(page)).toHaveText(MARKUP);
  await expect(getSlideImage(page, 1)).toBeInViewport({ ratio: 1 });
});
