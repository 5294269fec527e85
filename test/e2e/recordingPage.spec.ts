import { getJoinUrl, getRecordingUrl } from '@cuelight/domain/links';
import { stopSharingRecordingOperation } from '@cuelight/domain/operations/recordings';
import type { Page } from '@playwright/test';
import { expectNoAxeViolations } from '../support/browser/accessibility';
import { expect, LAPTOP, test } from '../support/browser/fixtures';
import { closeClients } from '../support/clients';
import { readVideoState, waitForPlaybackPast } from '../support/recordingPages';
import {
  createReadyRecording,
  createRenderedRecording,
  shareRecording,
  startRecordableSession,
} from '../support/recordings';
import { endSession } from '../support/sessions';
import { testStack } from '../support/testStack';

const TITLE = 'Ship <b>smaller</b> & sooner';
const VIDEO_URL_PATTERN = /video\.mp4/;

let recordingUrl: string;
let joinUrl: string;

// One render serves every test, so they run in one worker. None of them changes the recording.
test.describe.configure({ mode: 'default' });
test.beforeAll(async () => {
  const { presenter, session } = await startRecordableSession({ title: TITLE });
  await endSession(presenter, session);
  const slideTimeline = [0, 1, 2].map((index) => ({ index, atMs: index * 20_000 }));
  const { id } = await createRenderedRecording(presenter, session, {
    durationMs: 60_000,
    slideTimeline,
  });
  recordingUrl = getRecordingUrl(testStack.webUrl, await shareRecording(presenter, id));
  joinUrl = getJoinUrl(testStack.webUrl, session.code);
  await closeClients();
});

function getChapter(page: Page, slideNumber: number) {
  return page.getByRole('button', { name: `Slide ${slideNumber}` });
}

test('shows the title as text and has no axe violations', async ({ openWebPage }) => {
  const page = await openWebPage(recordingUrl, LAPTOP);

  await expect(page.getByRole('heading', { level: 1 })).toHaveText(TITLE);
  await expectNoAxeViolations(page);
});

test('plays from a chapter in 1080p, at the chosen speed', async ({ openWebPage }) => {
  const page = await openWebPage(recordingUrl);

  await page.getByRole('radio', { name: '1.5×' }).check();
  await getChapter(page, 3).click();

  await waitForPlaybackPast(page, 40_500);
  expect(await readVideoState(page)).toMatchObject({ height: 1080, rate: 1.5 });
  await expect(getChapter(page, 3)).toHaveAttribute('aria-current', 'true');
});

test('shares a link that opens at the present moment', async ({ openWebPage }) => {
  const page = await openWebPage(recordingUrl, LAPTOP);
  await getChapter(page, 2).click();

  await page.getByRole('button', { name: 'Share' }).click();
  await page.getByRole('radio', { name: /^From 0:/ }).check();
  const otherPage = await openWebPage(
    await page.getByRole('textbox', { name: 'Link' }).inputValue(),
  );

  await expect
    .poll(async () => (await readVideoState(otherPage)).positionMs)
    .toBeGreaterThan(20_000);
});

test('renews an expired video URL and keeps the position', async ({ openWebPage }) => {
  const page = await openWebPage('about:blank');
  await page.route(VIDEO_URL_PATTERN, (route) => route.fulfill({ status: 401 }), { times: 1 });

  await page.goto(`${recordingUrl}?t=30`);

  await expect.poll(() => readVideoState(page)).toMatchObject({ positionMs: 30_000, height: 1080 });
});

test('offers to try again when the video cannot be loaded', async ({ openWebPage }) => {
  const page = await openWebPage('about:blank');
  await page.route(VIDEO_URL_PATTERN, (route) => route.abort());
  await page.goto(recordingUrl);
  await expect(page.getByRole('alert')).toContainText('The video didn’t load');

  await page.unrouteAll();
  await page.getByRole('button', { name: 'Try again' }).click();

  await expect.poll(() => readVideoState(page)).toMatchObject({ height: 1080 });
});

test('is linked from the page of the ended session', async ({ openWebPage }) => {
  const page = await openWebPage(joinUrl);

  await page.getByRole('link', { name: /recording/i }).click();

  await expect(page).toHaveURL(recordingUrl);
});

test('says that a recording is not available once sharing has stopped', async ({ openWebPage }) => {
  const { presenter, deck, session } = await startRecordableSession();
  const recordingId = await createReadyRecording(presenter, session, deck);
  const shareSlug = await shareRecording(presenter, recordingId);
  await presenter.call(stopSharingRecordingOperation, { recordingId });

  const page = await openWebPage(getRecordingUrl(testStack.webUrl, shareSlug));

  await expect(page.getByRole('heading', { name: 'This recording isn’t available' })).toBeVisible();
});
