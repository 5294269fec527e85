import { expect, type Locator, type Page } from '@playwright/test';

export const MICROPHONE = { permissions: ['microphone'] };
/** Chromium denies every permission that a context's list omits. */
export const DENIED_MICROPHONE = { permissions: [] };

/** The remote's record toggle while audio is being captured. */
export function getRecordingClock(page: Page): Locator {
  return page.getByRole('button', { name: /^Recording, / });
}

export async function readRecordedSeconds(page: Page): Promise<number> {
  const [minutes, seconds] = (await getRecordingClock(page).innerText()).split(':').map(Number);
  return minutes * 60 + seconds;
}

export async function waitForRecordedSeconds(page: Page, seconds: number): Promise<void> {
  await expect
    .poll(() => readRecordedSeconds(page), { intervals: [200], timeout: seconds * 1000 + 30_000 })
    .toBeGreaterThanOrEqual(seconds);
}

export async function startRecordingOnRemote(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Start recording' }).click();
  await expect(getRecordingClock(page)).toBeVisible();
}

export function readVideoState(page: Page) {
  return page.locator('video').evaluate((video: HTMLVideoElement) => ({
    positionMs: video.currentTime * 1000,
    rate: video.playbackRate,
    isPlaying: !video.paused,
    height: video.videoHeight,
  }));
}

/** Resolves once the page's video has played past `positionMs`. */
export async function waitForPlaybackPast(page: Page, positionMs: number): Promise<void> {
  await expect
    .poll(async () => (await readVideoState(page)).positionMs, { intervals: [100] })
    .toBeGreaterThan(positionMs);
}
