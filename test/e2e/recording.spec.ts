import type { Page } from '@playwright/test';
import { expect, test } from '../support/browser/fixtures';
import { identifySlides, readAudio } from '../support/recordingMedia';
import {
  DENIED_MICROPHONE,
  getRecordingClock,
  MICROPHONE,
  readRecordedSeconds,
  startRecordingOnRemote,
  waitForPlaybackPast,
  waitForRecordedSeconds,
} from '../support/recordingPages';
import { fetchSlideImages, getVideoUrl, waitForRenderResult } from '../support/recordings';
import { endSessionOnRemote, pressNextSlide, waitForRemote } from '../support/remotePage';
import { getRemoteRoute, startTalk, waitForRoomSlide } from '../support/talks';

/** The remote's clock shows whole seconds and is redrawn a few times a second. */
const CLOCK_RESOLUTION_MS = 1_500;

/** Returns the range of recorded time in which the slide changed, by the remote's own clock. */
async function showNextSlideAt(remote: Page, seconds: number) {
  await waitForRecordedSeconds(remote, seconds);
  await pressNextSlide(remote);
  const latestMs = (await readRecordedSeconds(remote)) * 1000 + CLOCK_RESOLUTION_MS;
  return { earliestMs: seconds * 1000 - CLOCK_RESOLUTION_MS, latestMs };
}

async function pauseAndResume(remote: Page) {
  await getRecordingClock(remote).click();
  await remote.getByRole('button', { name: 'Pause recording' }).click();
  await remote.getByRole('button', { name: 'Resume recording' }).click();
  await expect(remote.getByRole('button', { name: 'Pause recording' })).toBeVisible();
  await remote.getByRole('button', { name: 'Close' }).click();
}

test('a recorded minute becomes ready, and its link plays with the slides in sync', async ({
  openApp,
  openWebPage,
}) => {
  test.slow();
  const talk = await startTalk({ plan: 'pro' });
  const remote = await openApp(talk.presenter, { route: getRemoteRoute(talk), ...MICROPHONE });
  await startRecordingOnRemote(await waitForRemote(remote));

  const firstChange = await showNextSlideAt(remote, 15);
  await pauseAndResume(remote);
  const secondChange = await showNextSlideAt(remote, 45);
  await waitForRecordedSeconds(remote, 60);
  await endSessionOnRemote(remote);

  await remote.getByRole('button', { name: /Ready · 1:/ }).click({ timeout: 120_000 });
  await remote.getByRole('button', { name: 'Share recording' }).click();
  const viewer = await openWebPage(await remote.getByText(/^http\S+$/).innerText());
  await viewer.getByRole('button', { name: 'Play the recording' }).click();
  await waitForPlaybackPast(viewer, 500);

  const videoUrl = await viewer.locator('video').evaluate((video: HTMLVideoElement) => video.src);
  const timesMs = [firstChange, secondChange].flatMap((range) => [
    range.earliestMs,
    range.latestMs,
  ]);
  const slideImages = await fetchSlideImages(talk.deck);
  expect(await identifySlides(videoUrl, slideImages, timesMs)).toEqual([0, 1, 1, 2]);
  // Chromium's fake microphone beeps, so the sound must go on into the last seconds.
  expect((await readAudio(videoUrl)).beepTimesMs.at(-1)).toBeGreaterThan(57_000);
});

test('with the microphone denied, record explains why and the session goes on', async ({
  openApp,
}) => {
  const talk = await startTalk({ plan: 'pro' });
  const remote = await waitForRemote(
    await openApp(talk.presenter, { route: getRemoteRoute(talk), ...DENIED_MICROPHONE }),
  );

  await remote.getByRole('button', { name: 'Start recording' }).click();

  await expect(remote.getByRole('heading', { name: 'Microphone access is off' })).toBeVisible();
  await expect(remote.getByRole('button', { name: 'Open settings' })).toBeVisible();
  await remote.getByRole('button', { name: 'Not now' }).click();
  await pressNextSlide(remote);
  await waitForRoomSlide(talk, 1);
});

test('the whole talk arrives although the app is killed while recording and while uploading', async ({
  openApp,
}) => {
  const talk = await startTalk({ plan: 'pro' });
  const remote = await openApp(talk.presenter, { route: getRemoteRoute(talk), ...MICROPHONE });
  await startRecordingOnRemote(await waitForRemote(remote));
  await waitForRecordedSeconds(remote, 6);

  await remote.reload();
  await remote.getByRole('button', { name: /Resume/ }).click();
  await remote.getByRole('button', { name: 'Resume recording' }).click();
  await waitForRecordedSeconds(remote, (await readRecordedSeconds(remote)) + 4);

  // The first segment is stored; the request with the second one never completes.
  const secondSegmentPattern = /~audio~1$/;
  await remote.route(secondSegmentPattern, (route) =>
    route.request().method() === 'PATCH' ? undefined : route.fallback(),
  );
  const heldUpload = remote.waitForRequest(
    (request) => request.method() === 'PATCH' && secondSegmentPattern.test(request.url()),
    { timeout: 120_000 },
  );
  await endSessionOnRemote(remote);
  await heldUpload;
  await remote.goto('about:blank');
  await remote.unrouteAll({ behavior: 'ignoreErrors' });
  await remote.goBack();

  const recording = await waitForRenderResult(talk);
  expect(recording).toMatchObject({ status: 'ready', unreadableSegmentCount: 0 });
  // The browser recorder writes twice a second, so a kill costs at most its last chunks.
  expect((await readAudio(getVideoUrl(recording))).durationMs).toBeGreaterThan(8_000);
});
