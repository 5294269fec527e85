import { getRecordingUrl } from '@cuelight/domain/links';
import { MAX_TITLE_LENGTH } from '@cuelight/domain/limits';
import { MAX_RECORDING_DURATION_MS } from '@cuelight/domain/plans';
import type { Page } from '@playwright/test';
import { LIMIT_WARNING_MS } from '../../src/services/recording/RecordingController';
import {
  captureLoadingScene,
  captureScene,
  captureSceneWithText,
} from '../support/browser/captureScene';
import { expect, test } from '../support/browser/fixtures';
import {
  disableLongTimeouts,
  launchAppWithStalledDocument,
} from '../support/browser/loadingStates';
import { cutNetwork, restoreNetwork } from '../support/browser/network';
import { createId } from '../support/clients';
import { createPoll, createPollSet } from '../support/polls';
import { createAccount, createPresenter } from '../support/presenters';
import {
  DENIED_MICROPHONE,
  getRecordingClock,
  MICROPHONE,
  startRecordingOnRemote,
  waitForRecordedSeconds,
} from '../support/recordingPages';
import {
  createRenderedRecording,
  setRecordingFields,
  shareRecording,
  startRecordableSession,
  uploadRecording,
} from '../support/recordings';
import { endSessionOnRemote, waitForRemote } from '../support/remotePage';
import { startSession } from '../support/sessions';
import { getRemoteRoute, startTalk } from '../support/talks';
import { testStack } from '../support/testStack';

const LONG_TITLE = 'What we learned from shipping smaller releases, much more often, '
  .repeat(2)
  .slice(0, MAX_TITLE_LENGTH);

const getRecordingRoute = (recordingId: string) => ({ name: 'Recording', params: { recordingId } });
const getListRoute = (deckId: string) => ({ name: 'RecordingList', params: { deckId } });

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

/** Makes the recorder fail, which it reports as it does a call that takes the microphone. */
async function interruptNextRecorder(page: Page) {
  await page.evaluate(() => {
    const OriginalRecorder = MediaRecorder;
    window.MediaRecorder = class extends OriginalRecorder {
      constructor(stream: MediaStream, options?: MediaRecorderOptions) {
        super(stream, options);
        window.MediaRecorder = OriginalRecorder;
        this.addEventListener('dataavailable', () => this.dispatchEvent(new Event('error')));
      }
    };
  });
}

async function exhaustStorageQuota(page: Page) {
  await page.evaluate(() => {
    navigator.storage.estimate = async () => ({ quota: 0, usage: 0 });
  });
}

/** The preview's recorder measures its position with `performance.now`. */
async function advanceRecorderClock(page: Page, durationMs: number) {
  await page.evaluate((offsetMs) => {
    const getTimeMs = performance.now.bind(performance);
    performance.now = () => getTimeMs() + offsetMs;
  }, durationMs);
}

test('refusals', async ({ openApp }) => {
  const freeTalk = await startTalk();
  const freeRemote = await openApp(freeTalk.presenter, { route: getRemoteRoute(freeTalk) });
  await pressButton(freeRemote, 'Start recording');
  await captureSceneWithText(freeRemote, 'Record with Pro', 'pro-required');

  const list = await openApp(freeTalk.presenter, { route: getListRoute(freeTalk.deck.deckId) });
  await captureSceneWithText(list, 'No recordings yet', 'list-empty');

  const talk = await startTalk({ plan: 'pro' });
  const remote = await openApp(talk.presenter, {
    route: getRemoteRoute(talk),
    ...DENIED_MICROPHONE,
  });
  await pressButton(remote, 'Start recording');
  await captureSceneWithText(remote, 'Microphone access is off', 'microphone-denied');
});

test('a microphone that does not start, and none', async ({ openApp }) => {
  const talk = await startTalk({ plan: 'pro' });
  const page = await openApp(talk.presenter, { route: getRemoteRoute(talk), ...MICROPHONE });
  await waitForRemote(page);
  await page.evaluate(() => {
    MediaRecorder.prototype.start = () => {
      throw new DOMException('The microphone is in use', 'NotSupportedError');
    };
  });
  await pressButton(page, 'Start recording');
  await captureSceneWithText(page, 'Couldn’t start the microphone', 'start-failed');

  await page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException('No audio input exists', 'NotFoundError'));
  });
  await pressButton(page, 'Try again');
  await captureSceneWithText(page, 'No microphone found', 'microphone-unavailable');
});

test('recorder and upload', async ({ openApp }) => {
  const talk = await startTalk({ plan: 'pro' });
  const page = await openApp(talk.presenter, { route: getRemoteRoute(talk), ...MICROPHONE });
  await startRecordingOnRemote(await waitForRemote(page));
  await waitForRecordedSeconds(page, 2);
  await captureScene(page, 'capturing');
  await getRecordingClock(page).click();
  await captureSceneWithText(page, 'Pause recording', 'sheet-capturing');

  await page.reload();
  await pressButton(page, /Resume/);
  await captureSceneWithText(page, /^The app closed while recording/, 'recovered');
  await pressButton(page, 'Not now');
  await pressButton(page, /^Recording paused/);
  await captureSceneWithText(page, 'Stop and save', 'sheet-paused');
  await pressButton(page, 'Close');

  let uploadStatus: number | null = null;
  await page.route(/~audio~/, (route) =>
    uploadStatus === null ? undefined : route.fulfill({ status: uploadStatus }),
  );
  await endSessionOnRemote(page);
  await pressButton(page, /Uploading/);
  await captureSceneWithText(page, /^Keep the app open/, 'uploading');
  await cutNetwork(page);
  await captureSceneWithText(page, /^Your audio is safe on this phone/, 'waiting-for-network');
  uploadStatus = 507;
  await restoreNetwork(page);
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible({ timeout: 90_000 });
  await captureScene(page, 'upload-failed');
});

test('an interrupted recorder, and a full phone', async ({ openApp }) => {
  const talk = await startTalk({ plan: 'pro' });
  const page = await openApp(talk.presenter, { route: getRemoteRoute(talk), ...MICROPHONE });
  await interruptNextRecorder(await waitForRemote(page));
  await pressButton(page, 'Start recording');
  await captureSceneWithText(page, 'took the microphone', 'interrupted');

  await exhaustStorageQuota(page);
  await pressButton(page, 'Resume recording');
  await captureSceneWithText(page, 'This phone is out of space', 'storage-full');
});

for (const { sceneName, elapsedMs, text } of [
  {
    sceneName: 'limit-near',
    elapsedMs: MAX_RECORDING_DURATION_MS - LIMIT_WARNING_MS,
    text: 'Recording stops in 5 minutes',
  },
  {
    sceneName: 'limit-reached',
    elapsedMs: MAX_RECORDING_DURATION_MS,
    text: 'It reached the limit',
  },
]) {
  test(sceneName, async ({ openApp }) => {
    const talk = await startTalk({ plan: 'pro' });
    const page = await openApp(talk.presenter, { route: getRemoteRoute(talk), ...MICROPHONE });
    await startRecordingOnRemote(await waitForRemote(page));
    await waitForRecordedSeconds(page, 1);
    // The upload never completes, so the server renders no video of this length.
    await page.route(/~audio~/, () => undefined);
    await page.evaluate(disableLongTimeouts);
    await advanceRecorderClock(page, elapsedMs);
    await captureSceneWithText(page, text, sceneName);
  });
}

test('a session that fails to end while recording', async ({ openApp }) => {
  const talk = await startTalk({ plan: 'pro' });
  const page = await openApp(talk.presenter, { route: getRemoteRoute(talk), ...MICROPHONE });
  await startRecordingOnRemote(await waitForRemote(page));
  await waitForRecordedSeconds(page, 1);
  await cutNetwork(page);
  await pressButton(page, 'End session');
  await pressButton(page, 'End now');
  await captureSceneWithText(page, 'The recording is paused and saved', 'paused-for-ending');
});

test('a recording that is loading', async ({ openWebPage }) => {
  const recordingId = createId();
  const page = await openWebPage('about:blank');
  await launchAppWithStalledDocument(page, recordingId, {
    account: await createAccount(),
    route: getRecordingRoute(recordingId),
  });
  await expect(page.getByRole('heading', { name: 'Recording' })).toBeVisible();
  await captureLoadingScene(page, 'loading');
});

test('render states', async ({ openApp }) => {
  const { presenter, session } = await startRecordableSession({ title: LONG_TITLE });
  const recordingId = await uploadRecording(presenter, session);
  const page = await openApp(presenter, { route: getRecordingRoute(recordingId) });
  await captureSceneWithText(page, 'On another phone', 'on-another-phone-long-title');

  await setRecordingFields(recordingId, { status: 'rendering', isRenderClaimed: true });
  await captureSceneWithText(page, 'Making the video', 'rendering');
  await setRecordingFields(recordingId, { status: 'failed', error: 'renderFailed' });
  await captureSceneWithText(page, 'Couldn’t make the video', 'render-failed');

  const missingPage = await openApp(presenter, { route: getRecordingRoute('deleted') });
  await captureSceneWithText(missingPage, 'This recording is gone', 'missing');
});

test('a ready recording', async ({ openApp, openWebPage }) => {
  const { presenter, deck, session } = await startRecordableSession({ pageCount: 10 });
  const slideTimeline = deck.slides.map(({ index }) => ({ index, atMs: index * 17_000 }));
  const { id } = await createRenderedRecording(presenter, session, {
    durationMs: 172_000,
    slideTimeline,
  });
  await uploadRecording(presenter, session);

  const page = await openApp(presenter, { route: getListRoute(deck.deckId) });
  await captureSceneWithText(page, /^Ready/, 'list');
  await pressButton(page, /Ready/);
  await captureSceneWithText(page, 'Only you can watch', 'ready-private');
  const url = getRecordingUrl(testStack.webUrl, await shareRecording(presenter, id));
  await pressButton(page, /Slide 2$/);
  // react-native-video's web player leaves play() rejected and unhandled if a pause interrupts it.
  await page.waitForFunction(() => document.querySelector('video')?.played.length);
  await pressButton(page, 'Pause');
  await captureSceneWithText(page, 'Stop sharing', 'ready-shared');
  await pressButton(page, 'Delete recording');
  await captureSceneWithText(page, 'Delete this recording?', 'delete');

  const offlinePage = await openApp(presenter, { route: getListRoute(deck.deckId) });
  await expect(offlinePage.getByRole('button', { name: /Ready/ })).toBeVisible();
  await cutNetwork(offlinePage);
  await captureSceneWithText(offlinePage, 'Offline', 'list-offline');
  await pressButton(offlinePage, /Ready/);
  await captureSceneWithText(offlinePage, /Go online to watch|No connection/, 'ready-offline');

  const viewer = await openWebPage(url);
  await expect(viewer.getByRole('heading', { name: 'Chapters' })).toBeVisible();
  await captureScene(viewer, 'web', 'web');
  await pressButton(viewer, /Slide 3$/);
  await pressButton(viewer, 'Share');
  await captureScene(viewer, 'web-share', 'web');

  await viewer.route(/video\.mp4/, (route) => route.abort());
  await viewer.reload();
  await expect(viewer.getByRole('alert')).toBeVisible();
  await captureScene(viewer, 'web-failed', 'web');
});

test('web page without a deck, and without a recording', async ({ openWebPage }) => {
  const presenter = await createPresenter({ plan: 'pro' });
  const pollSetId = await createPollSet(presenter, LONG_TITLE);
  await createPoll(presenter, pollSetId);
  const { id } = await createRenderedRecording(presenter, await startSession(presenter, pollSetId));

  const page = await openWebPage(
    getRecordingUrl(testStack.webUrl, await shareRecording(presenter, id)),
  );
  await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
  await captureScene(page, 'web-title-card-long-title', 'web');

  await page.goto(getRecordingUrl(testStack.webUrl, 'unknown'));
  await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
  await captureScene(page, 'web-unavailable', 'web');
});
