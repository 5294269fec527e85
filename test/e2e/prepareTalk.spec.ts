import type { Page } from '@playwright/test';
import { SAMPLE_VIDEO_PATH } from '../../dev/videoProviderServer';
import { UPLOAD_CHUNK_BYTES } from '../../src/services/media/tusTransfer';
import { expect, test } from '../support/browser/fixtures';
import {
  chooseDeckFile,
  createPollSetInLibrary,
  openImportScreen,
  openLibraryItem,
} from '../support/browser/library';
import { cutNetwork, restoreNetwork } from '../support/browser/network';
import { fillPollEditor } from '../support/browser/pollEditor';
import { createPdfDeck } from '../support/conversionFixtures';
import { createReadyDeck } from '../support/decks';
import { countDecks, createListedDecks, extendDeck, updateSlide } from '../support/library';
import { createPoll } from '../support/polls';
import { createAccount, createPresenter } from '../support/presenters';
import { testStack } from '../support/testStack';

const CONVERSION = { timeout: 60_000 };

const getThumbnails = (app: Page) => app.getByTestId('slide-thumbnail');

/** A valid PDF that takes two upload chunks: readers skip the comment before its second ending. */
async function createTwoChunkPdf(): Promise<Buffer> {
  const pdf = await createPdfDeck(['One', 'Two']);
  const ending = pdf.subarray(pdf.lastIndexOf('startxref'));
  return Buffer.concat([pdf, Buffer.from(`\n%${'0'.repeat(UPLOAD_CHUNK_BYTES)}\n`), ending]);
}

/** Lets the first chunk through and fails the others. Returns the offsets of the chunks sent. */
async function failSecondChunk(app: Page) {
  const sentOffsets: number[] = [];
  let isFailing = true;
  await app.context().route(`${testStack.mediaUrl}/**`, (route) => {
    const offset = route.request().headers()['upload-offset'];
    if (offset === undefined) return route.fallback();
    if (isFailing && offset !== '0') return route.abort();
    sentOffsets.push(Number(offset));
    return route.fallback();
  });
  return { sentOffsets, stopFailing: () => (isFailing = false) };
}

async function replaceDeckFile(app: Page, content: Buffer) {
  await app.getByRole('button', { name: 'More actions', exact: true }).click();
  await app.getByRole('button', { name: 'Replace file' }).click();
  await chooseDeckFile(app, 'Revised.pdf', content);
}

test('a 5-page PDF moves from processing to ready and shows 5 thumbnails', async ({ openApp }) => {
  const app = await openApp(await createAccount());

  await openImportScreen(app);
  await chooseDeckFile(app, 'Cell biology.pdf', await createPdfDeck(['1', '2', '3', '4', '5']));

  await expect(app.getByTestId('deck-detail-screen').getByText(/^Processing/)).toBeVisible();
  await expect(app.getByRole('button', { name: 'Start session' })).toBeVisible(CONVERSION);
  await expect(getThumbnails(app).locator('img')).toHaveCount(5);
  await expect(getThumbnails(app).locator('img').last()).toHaveJSProperty('naturalWidth', 480);
});

test('a fourth import on the Free plan prompts to upgrade and uploads nothing', async ({
  openApp,
}) => {
  const account = await createAccount();
  await createListedDecks(account, 3);
  const app = await openApp(account);
  const mediaRequests: string[] = [];
  app.on('request', (request) => {
    if (request.url().startsWith(testStack.mediaUrl)) mediaRequests.push(request.url());
  });

  await openImportScreen(app);

  await expect(app.getByRole('button', { name: 'Upgrade to Pro' })).toBeVisible();
  expect(mediaRequests).toEqual([]);
  expect(await countDecks(account)).toBe(3);
});

test('an upload cut off by the network continues after a restart, from its offset', async ({
  openApp,
}) => {
  const app = await openApp(await createAccount());
  const { sentOffsets, stopFailing } = await failSecondChunk(app);
  await openImportScreen(app);
  await chooseDeckFile(app, 'Long talk.pdf', await createTwoChunkPdf());
  await expect(app.getByRole('heading', { name: 'Waiting for a connection' })).toBeVisible();

  await app.goto('about:blank');
  stopFailing();
  await app.goto(testStack.previewUrl);

  await expect(app.getByText(/^Ready · 2 slides/)).toBeVisible(CONVERSION);
  expect(sentOffsets).toEqual([0, UPLOAD_CHUNK_BYTES]);
});

test('a shorter file takes over the polls and videos of the slides that it replaces', async ({
  openApp,
}) => {
  const presenter = await createPresenter();
  const deck = await createReadyDeck(presenter, { pageCount: 4 });
  await createPoll(presenter, deck.deckId, { afterSlideIndex: 3 });
  await updateSlide(deck, 0, {
    video: { url: 'https://vimeo.com/1', title: 'Tides', thumbnailUrl: null },
  });
  const app = await openApp(presenter);
  await openLibraryItem(app, deck.title);

  await replaceDeckFile(app, await createPdfDeck(['One', 'Two']));

  await expect(app.getByRole('button', { name: 'Slide 2, Poll' })).toBeVisible(CONVERSION);
  await expect(app.getByRole('button', { name: 'Slide 1, Video' })).toBeVisible();
  await expect(getThumbnails(app)).toHaveCount(2);
});

test('a corrupt replacement keeps the old slides', async ({ openApp }) => {
  const account = await createAccount();
  const deck = await createReadyDeck(account, { pageCount: 3 });
  const app = await openApp(account);
  await openLibraryItem(app, deck.title);

  await replaceDeckFile(app, Buffer.from('This is not a deck'));

  await expect(app.getByText('The new file failed: Corrupt file')).toBeVisible(CONVERSION);
  await expect(getThumbnails(app)).toHaveCount(3);
});

test('scrolling reaches the last of 300 slides with few thumbnails mounted', async ({
  openApp,
}) => {
  const account = await createAccount();
  const deck = await createReadyDeck(account, { pageCount: 2 });
  await extendDeck(deck, 300);
  const app = await openApp(account);
  await openLibraryItem(app, deck.title);

  await expect(async () => {
    await app.getByTestId('slide-grid').evaluate((grid) => (grid.scrollTop = grid.scrollHeight));
    expect(await app.getByRole('button', { name: 'Slide 300' }).count()).toBe(1);
  }).toPass({ intervals: [100] });

  await expect.poll(() => getThumbnails(app).count()).toBeLessThan(100);
});

test('a video link is validated and plays in place of the slide', async ({ openApp }) => {
  const videoUrl = `${testStack.videoProviderUrl}${SAMPLE_VIDEO_PATH}`;
  // The first request encodes the video, which can outlast the timeout of the link's validation.
  await fetch(videoUrl, { method: 'HEAD' });
  const account = await createAccount();
  const { deckId } = await createReadyDeck(account, { pageCount: 1 });
  const app = await openApp(account, {
    route: { name: 'SlideEditor', params: { deckId, slideIndex: 0 } },
  });

  await app.getByLabel('Video link').fill(videoUrl);
  await app.getByRole('button', { name: 'Attach video' }).click();
  await app.getByRole('button', { name: 'Play video' }).click();

  const video = app.frameLocator('iframe').locator('video');
  await expect
    .poll(() => video.evaluate((element: HTMLVideoElement) => element.currentTime))
    .toBeGreaterThan(0);
});

test('dragging an option reorders it, and the poll survives a failed save', async ({ openApp }) => {
  const app = await openApp(await createAccount());
  await createPollSetInLibrary(app, 'Friday quiz');
  await app.getByRole('button', { name: 'Add poll' }).click();
  await fillPollEditor(app, { question: 'Drink?', options: ['Tea', 'Coffee', 'Water'] });
  const getHandle = (number: number) =>
    app.getByRole('button', { name: `Reorder option ${number}` });

  await getHandle(1).dragTo(getHandle(3), { steps: 12, force: true });
  await expect(app.getByRole('textbox', { name: 'Option 3' })).toHaveValue('Tea');

  await cutNetwork(app);
  await app.getByRole('button', { name: 'Save poll' }).click();
  await expect(app.getByText('Not saved yet')).toBeVisible();
  await restoreNetwork(app);
  await expect(app.getByText('Saving needs a connection')).toBeHidden();
  await app.getByRole('button', { name: 'Save poll' }).click();
  await expect(app.getByTestId('poll-row')).toContainText('Drink?');
});
