import type { PublicSlide } from '@cuelight/domain/decks';
import type { Page } from '@playwright/test';
import { getSlideImage, waitUntilJoined } from '../support/audiencePage';
import {
  changeSettings,
  listSessionDocuments,
  openNewPoll,
  startTalk,
  type Talk,
} from '../support/audienceSessions';
import { expectNoAxeViolations } from '../support/browser/accessibility';
import { expect, LAPTOP, test } from '../support/browser/fixtures';
import { updateSessionAsServer } from '../support/liveServer';
import { getSession, showSlide } from '../support/sessions';

async function changeCurrentSlide(talk: Talk, fields: Partial<PublicSlide>): Promise<void> {
  const { slide } = await getSession(talk);
  await updateSessionAsServer(talk, { slide: { ...slide, ...fields } });
}

async function getSlideWidth(page: Page): Promise<number> {
  const box = await page.getByRole('dialog').getByRole('img').boundingBox();
  return box?.width ?? 0;
}

test('pages back through shown slides only, and returns with "Back to live"', async ({
  openWebPage,
}) => {
  const talk = await startTalk({ pageCount: 4 });
  await showSlide(talk.presenter, talk, 2);
  const page = await waitUntilJoined(await openWebPage(talk.joinPath));

  await page.getByRole('button', { name: 'Previous slide' }).click();
  await expect(getSlideImage(page, 1)).toBeVisible();
  await showSlide(talk.presenter, talk, 3);
  await page.getByRole('button', { name: 'Next slide' }).click();
  await expect(getSlideImage(page, 3)).toBeVisible();
  await page.getByRole('button', { name: 'Back to live' }).click();

  await expect(getSlideImage(page, 4)).toBeVisible();
});

test('hides the slide while the screen is blank', async ({ openWebPage }) => {
  const talk = await startTalk();
  const page = await waitUntilJoined(await openWebPage(talk.joinPath));

  await changeSettings(talk, { isScreenBlank: true });

  await expect(page.getByText('The presenter has paused the slides')).toBeVisible();
  await expect(getSlideImage(page, 1)).toBeHidden();
});

test('shows the title and code while a session without a deck waits', async ({ openWebPage }) => {
  const talk = await startTalk({ pageCount: 0, title: 'Team retro' });

  const panel = (await openWebPage(talk.joinPath)).getByRole('tabpanel');

  await expect(panel.getByRole('heading', { name: 'Team retro' })).toBeVisible();
  await expect(panel).toContainText(`${talk.code.slice(0, 3)} ${talk.code.slice(3)}`);
});

test('fits a 4:3 page whole, left of the tabs, on a laptop', async ({ openWebPage }) => {
  const talk = await startTalk();
  await changeCurrentSlide(talk, { width: 1920, height: 1440 });

  const page = await waitUntilJoined(await openWebPage(talk.joinPath, LAPTOP));

  await expect(getSlideImage(page, 1)).toBeInViewport({ ratio: 1 });
  const slideBox = await getSlideImage(page, 1).evaluate((image) => image.getBoundingClientRect());
  const tabsBox = await page.getByRole('tablist').evaluate((tabs) => tabs.getBoundingClientRect());
  expect(slideBox.width / slideBox.height).toBeCloseTo(4 / 3, 1);
  expect(slideBox.right).toBeLessThan(tabsBox.left);
});

test('zooms in full screen, and leaves it when a poll opens', async ({ openWebPage }) => {
  const talk = await startTalk();
  const page = await waitUntilJoined(await openWebPage(talk.joinPath));
  await page.getByRole('button', { name: 'Full screen' }).click();
  const fittedWidth = await getSlideWidth(page);

  await page.getByRole('button', { name: 'Zoom in' }).click();
  await expect.poll(() => getSlideWidth(page)).toBeGreaterThan(fittedWidth * 1.5);
  await openNewPoll(talk);

  await expect(page.getByRole('dialog')).toBeHidden();
});

test('keeps the slide image when its video fails', async ({ openWebPage }) => {
  const talk = await startTalk();
  const video = { url: 'https://videos.example/demo.mp4', title: 'Demo', thumbnailUrl: null };
  await changeCurrentSlide(talk, { video });
  const page = await waitUntilJoined(await openWebPage(talk.joinPath));
  await page.route(video.url, (route) => route.fulfill({ status: 404 }));

  await page.getByRole('button', { name: 'Play: Demo' }).click();

  await expect(page.getByText('Video not available')).toBeVisible();
  await expect(getSlideImage(page, 1)).toBeVisible();
});

test('shows an embedded player over the slide once the player answers', async ({ openWebPage }) => {
  const talk = await startTalk();
  const video = { url: 'https://vimeo.com/76979871', title: 'Demo', thumbnailUrl: null };
  await changeCurrentSlide(talk, { video });
  const page = await waitUntilJoined(await openWebPage(talk.joinPath));
  await page.route('https://player.vimeo.com/**', (route) =>
    route.fulfill({
      contentType: 'text/html',
      body: `<script>onmessage = (event) => event.source.postMessage({ method: 'ping' }, '*')</script>`,
    }),
  );

  await page.getByRole('button', { name: 'Play: Demo' }).click();

  await expect(page.getByTitle('Demo')).toHaveCSS('opacity', '1');
});

test('stores a reaction once and remembers it after a reload', async ({ openWebPage }) => {
  const talk = await startTalk();
  const page = await waitUntilJoined(await openWebPage(talk.joinPath));

  await page.getByRole('button', { name: 'Confused' }).dblclick();
  await page.reload();

  await expect(page.getByRole('button', { name: 'Confused', pressed: true })).toBeVisible();
  await expect
    .poll(() => listSessionDocuments(talk, 'reactions'))
    .toMatchObject([{ slideIndex: 0, kind: 'confused' }]);
  await expect
    .poll(() => listSessionDocuments(talk, 'activity'))
    .toMatchObject([{ hasReacted: true }]);
});

test('copies a slide link that shows that slide without joining', async ({ openWebPage }) => {
  const talk = await startTalk();
  const page = await openWebPage(talk.joinPath, {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await page.getByRole('button', { name: 'Share' }).click();
  await page.getByLabel('This slide', { exact: true }).check();
  await page.getByRole('button', { name: 'Copy link' }).click();
  await expect(page.getByText('Link copied')).toBeVisible();
  await expectNoAxeViolations(page);
  await showSlide(talk.presenter, talk, 1);

  const visitor = await openWebPage(await page.evaluate(() => navigator.clipboard.readText()));

  await expect(getSlideImage(visitor, 1)).toBeVisible();
  expect(await listSessionDocuments(talk, 'participants')).toHaveLength(1);
  await expect
    .poll(() => listSessionDocuments(talk, 'reactions'))
    .toMatchObject([{ kind: 'share' }]);
});

test('offers neither slide links nor reactions once the presenter turns them off', async ({
  openWebPage,
}) => {
  const talk = await startTalk({
    settings: { isSlideSharingEnabled: false, areReactionsEnabled: false },
  });
  const page = await waitUntilJoined(await openWebPage(talk.joinPath));
  await expect(page.getByRole('button', { name: 'Confused' })).toBeHidden();

  await page.getByRole('button', { name: 'Share' }).click();

  await expect(page.getByRole('button', { name: 'Copy link' })).toBeVisible();
  await expect(page.getByLabel('This slide', { exact: true })).toBeHidden();
});

test('hands the session link to the system share sheet on a phone', async ({ openWebPage }) => {
  const talk = await startTalk({ pageCount: 0, title: 'Team retro' });
  const page = await openWebPage(talk.joinPath, { isMobile: true, hasTouch: true });
  const sharedItems = await page.evaluateHandle(() => {
    const items: unknown[] = [];
    navigator.share = async (item) => void items.push(item);
    return items;
  });

  await page.getByRole('button', { name: 'Share' }).click();
  await page.getByRole('button', { name: 'Share with an app' }).click();

  expect(await sharedItems.jsonValue()).toEqual([{ title: 'Team retro', url: page.url() }]);
});

test('returns the keyboard focus to the button that opened a dialog', async ({ openWebPage }) => {
  const talk = await startTalk();
  const page = await waitUntilJoined(await openWebPage(talk.joinPath));

  for (const [openerName, closerName] of [
    ['Share', 'Close'],
    ['Full screen', 'Exit full screen'],
  ]) {
    const opener = page.getByRole('button', { name: openerName, exact: true });
    await opener.press('Enter');
    await page.getByRole('button', { name: closerName }).press('Enter');
    await expect(opener).toBeFocused();
  }
});
