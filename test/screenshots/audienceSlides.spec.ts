import { getSlideImage, waitUntilJoined } from '../support/audiencePage';
import { changeSettings, startTalk } from '../support/audienceSessions';
import { captureScene } from '../support/browser/captureScene';
import { test } from '../support/browser/fixtures';
import { updateSessionAsServer } from '../support/liveServer';
import { getSession, showSlide } from '../support/sessions';

test('slides', async ({ openWebPage }) => {
  const talk = await startTalk({ pageCount: 10 });
  await showSlide(talk.presenter, talk, 2);
  const page = await waitUntilJoined(await openWebPage(talk.joinPath));
  await page.getByRole('button', { name: 'Love' }).click();
  await captureScene(page, 'live-no-poll', 'web');

  await page.getByRole('button', { name: 'Share' }).click();
  await captureScene(page, 'share', 'web');
  await page.keyboard.press('Escape');

  await page.getByRole('button', { name: 'Previous slide' }).click();
  await getSlideImage(page, 1).waitFor();
  await captureScene(page, 'earlier-slide', 'web');

  await page.getByRole('button', { name: 'Back to live' }).click();
  await changeSettings(talk, { isScreenBlank: true });
  await page.getByText('The presenter has paused the slides').waitFor();
  await captureScene(page, 'blank-screen', 'web');

  await page.route('**/assets/connectedModules-*.js', () => undefined);
  await changeSettings(talk, { isScreenBlank: false });
  await page.reload({ waitUntil: 'commit' });
  await page.getByRole('status', { name: 'Loading' }).waitFor();
  await captureScene(page, 'loading', 'web');

  // A browser that is really in full screen cannot be resized.
  await page.addInitScript(() =>
    Object.defineProperty(document, 'fullscreenEnabled', { value: false }),
  );
  await page.goto(`/s/${talk.code}/3`);
  await page.getByText('Live now').waitFor();
  await captureScene(page, 'slide-link', 'web');
  await page.getByRole('button', { name: 'Full screen' }).click();
  await captureScene(page, 'full-screen', 'web');

  await page.goto(`/s/${talk.code}/9`);
  await page.getByText('This slide isn’t available').waitFor();
  await captureScene(page, 'slide-link-unavailable', 'web');
});

test('slide with a video', async ({ openWebPage }) => {
  const talk = await startTalk();
  const video = { url: 'https://videos.example/demo.mp4', title: 'Demo', thumbnailUrl: null };
  const { slide } = await getSession(talk);
  await updateSessionAsServer(talk, { slide: { ...slide, video } });
  const page = await waitUntilJoined(await openWebPage(talk.joinPath));
  await captureScene(page, 'video', 'web');

  await page.route(video.url, (route) => route.fulfill({ status: 404 }));
  await page.getByRole('button', { name: 'Play: Demo' }).click();
  await page.getByText('Video not available').waitFor();
  await captureScene(page, 'video-unavailable', 'web');
});
