import type { Page } from '@playwright/test';
import { Timestamp } from 'firebase-admin/firestore';
import { SAMPLE_VIDEO_PATH, PRIVATE_YOUTUBE_ID } from '../../dev/videoProviderServer';
import { captureScene, captureSceneWithText } from '../support/browser/captureScene';
import { expect, test } from '../support/browser/fixtures';
import { chooseDeckFile, openImportScreen, openLibraryItem } from '../support/browser/library';
import { cutNetwork, stallNetwork } from '../support/browser/network';
import { fillPollEditor } from '../support/browser/pollEditor';
import { createReadyDeck } from '../support/decks';
import {
  createListedDecks,
  createPendingRevision,
  markDeckFailed,
  markDeckProcessing,
  updateDeck,
  updateSlide,
} from '../support/library';
import { createPoll, createPollSet } from '../support/polls';
import { createPresenter } from '../support/presenters';
import { startSession } from '../support/sessions';
import { testStack } from '../support/testStack';

const MEGABYTE = 1024 * 1024;
const LONG_TITLE =
  'Rindfleischetikettierungsüberwachung and other things that I learned in two very long years of daily releases';
const QUESTION = 'How often does your team release?';
const OPTIONS = ['Every day', 'Every week', 'Once a month'];

const clickButton = (app: Page, name: string) =>
  app.getByRole('button', { name, exact: true }).click();

test('Library', async ({ openApp }) => {
  const presenter = await createPresenter({ plan: 'pro' });
  const app = await openApp(presenter);
  await captureSceneWithText(app, 'Bring your first talk', 'library-empty');

  const failedDeck = await createReadyDeck(presenter, { title: 'Board update', pageCount: 1 });
  await markDeckFailed(failedDeck, 'passwordProtected');
  await createPoll(presenter, await createPollSet(presenter));
  const longDeck = await createReadyDeck(presenter, { title: LONG_TITLE });
  await updateDeck(longDeck.deckId, { lastUsedAt: Timestamp.fromMillis(Date.now() - 4 * 864e5) });
  await markDeckProcessing(await createReadyDeck(presenter, { title: 'Q1 roadmap' }), 40);
  await startSession(presenter, (await createReadyDeck(presenter, { pageCount: 10 })).deckId);
  await captureSceneWithText(app, 'Resume', 'library');

  await clickButton(app, 'New');
  await captureSceneWithText(app, 'Add to your library', 'library-new');
  await clickButton(app, 'Close');
  await clickButton(app, 'More actions for Board update');
  await app.getByRole('button', { name: 'Delete deck' }).click();
  await captureSceneWithText(app, 'Delete this deck?', 'library-delete');
  await clickButton(app, 'Cancel');

  await cutNetwork(app);
  await captureSceneWithText(app, 'Offline', 'library-offline');
  await clickButton(app, 'Search library');
  await app.getByPlaceholder('Search library').fill('quantum');
  await captureSceneWithText(app, 'Nothing found', 'library-no-match');
});

for (const { sceneName, breakNetwork, getPlaceholder } of [
  {
    sceneName: 'poll-set-loading',
    breakNetwork: stallNetwork,
    getPlaceholder: (app: Page) => app.getByRole('progressbar', { name: 'Loading' }),
  },
  {
    sceneName: 'poll-set-unreachable',
    breakNetwork: cutNetwork,
    getPlaceholder: (app: Page) => app.getByText('No connection'),
  },
]) {
  test(sceneName, async ({ openApp }) => {
    const presenter = await createPresenter();
    await createPoll(presenter, await createPollSet(presenter, 'Team retro'));
    const app = await openApp(presenter);
    await expect(app.getByText('Poll set · 1 poll')).toBeVisible();

    await breakNetwork(app);
    await openLibraryItem(app, 'Team retro');
    await expect(getPlaceholder(app)).toBeVisible();
    await captureScene(app, sceneName);
  });
}

test('Import', async ({ openApp }) => {
  const presenter = await createPresenter();
  const app = await openApp(presenter);
  await openImportScreen(app);
  await captureSceneWithText(app, 'Choose your slides', 'import');
  await chooseDeckFile(app, 'Annual report.pptx', Buffer.alloc(31 * MEGABYTE));
  await captureSceneWithText(app, 'This file is too large', 'import-too-large');
  await clickButton(app, 'Back');

  let chunkCount = 0;
  await app.route(`${testStack.mediaUrl}/**`, async (route) => {
    const isChunk = route.request().method() === 'PATCH';
    // Only the first chunk is let through, so the progress stands still.
    if (!isChunk || ++chunkCount === 1) await route.fallback();
  });
  await openImportScreen(app);
  await chooseDeckFile(app, 'Q1 roadmap.pptx', Buffer.alloc(18 * MEGABYTE));
  await captureSceneWithText(app, /^[1-9]\d?%$/, 'deck-uploading');

  await clickButton(app, 'Back');
  await createListedDecks(presenter, 2);
  await expect(app.getByText('Lecture 2')).toBeVisible();
  await openImportScreen(app);
  await captureSceneWithText(app, 'Your library is full', 'import-deck-limit');
});

test('Deck detail', async ({ openApp }) => {
  const presenter = await createPresenter({ plan: 'pro' });
  const deck = await createReadyDeck(presenter, { pageCount: 10 });
  const { deckId } = deck;
  await createPoll(presenter, deckId, { afterSlideIndex: 2 });
  await updateSlide(deck, 3, {
    video: { url: 'https://vimeo.com/1', title: 'How tides work', thumbnailUrl: null },
  });
  const app = await openApp(presenter, { route: { name: 'DeckDetail', params: { deckId } } });
  await captureSceneWithText(app, 'Video', 'deck');

  await clickButton(app, 'Add poll after slide');
  await captureSceneWithText(app, 'After slide 2', 'deck-slide-picker');
  await clickButton(app, 'Close');
  await clickButton(app, 'More actions');
  await app.getByRole('button', { name: 'Permanent link' }).click();
  await captureSceneWithText(app, 'Create link', 'permanent-link-none');
  await clickButton(app, 'Create link');
  await captureSceneWithText(app, 'Revoke link', 'permanent-link');
  await clickButton(app, 'Close');

  await createPoll(presenter, deckId, { type: 'rating', question: 'How useful was this talk?' });
  await updateSlide(deck, 0, { isLowResolution: true });
  await updateDeck(deckId, {
    title: LONG_TITLE,
    sourceType: 'key',
    notices: ['animationsFlattened', 'lowResolutionSlides'],
  });
  await captureSceneWithText(app, 'Animations and transitions', 'deck-notices');
  await updateDeck(deckId, { title: deck.title, notices: ['videoLinksDropped'] });
  await captureSceneWithText(app, 'some video links were removed', 'deck-video-links-dropped');
  await updateDeck(deckId, {
    notices: [],
    pendingRevision: createPendingRevision({ status: 'failed', error: 'corrupt' }),
  });
  await captureSceneWithText(app, 'Keep current slides', 'deck-replacement-failed');
  await clickButton(app, 'Show');
  await captureSceneWithText(app, 'Not on a slide', 'deck-polls');
});

test('Deck detail during an import', async ({ openApp }) => {
  const presenter = await createPresenter();
  const deck = await createReadyDeck(presenter, { title: 'Q1 roadmap' });
  await markDeckProcessing(deck, 8);
  const app = await openApp(presenter);
  await openLibraryItem(app, deck.title);
  await expect(app.getByTestId('slide-thumbnail')).toHaveCount(3);
  await captureScene(app, 'deck-processing');
  await markDeckFailed(deck, 'passwordProtected');
  await captureSceneWithText(app, 'Save a copy without the password', 'deck-failed');
});

test('Slide editor', async ({ openApp }) => {
  const presenter = await createPresenter();
  const { deckId } = await createReadyDeck(presenter, { pageCount: 5 });
  await createPoll(presenter, deckId, { afterSlideIndex: 2 });
  await createPoll(presenter, deckId, { type: 'open', question: 'What slows you down?' });
  const app = await openApp(presenter, {
    route: { name: 'SlideEditor', params: { deckId, slideIndex: 2 } },
  });
  await captureSceneWithText(app, QUESTION, 'slide');

  await clickButton(app, 'Attach a poll');
  await captureSceneWithText(app, 'Move a poll to this slide', 'slide-attach-poll');
  await clickButton(app, 'Close');

  const linkField = app.getByRole('textbox', { name: 'Video link' });
  await linkField.fill(`https://youtu.be/${PRIVATE_YOUTUBE_ID}`);
  await clickButton(app, 'Attach video');
  await captureSceneWithText(app, 'Video not available', 'slide-video-unavailable');
  await linkField.fill(`${testStack.videoProviderUrl}${SAMPLE_VIDEO_PATH}`);
  await clickButton(app, 'Attach video');
  await captureSceneWithText(app, 'Play video', 'slide-video');
});

test('Poll editor', async ({ openApp }) => {
  const presenter = await createPresenter();
  const pollSetId = await createPollSet(presenter);
  const app = await openApp(presenter, { route: { name: 'PollEditor', params: { pollSetId } } });
  await clickButton(app, 'Save poll');
  await captureSceneWithText(app, 'Write your question.', 'poll-errors');
  await fillPollEditor(app, { question: QUESTION, options: OPTIONS });
  await captureScene(app, 'poll');

  await app.getByRole('switch', { name: 'Quiz' }).click();
  await app.getByRole('checkbox', { name: 'Option 2 is correct' }).click();
  await captureScene(app, 'poll-quiz');
  for (const [label, sceneName] of [
    ['True/false', 'poll-true-false'],
    ['Open', 'poll-open'],
    ['Rating', 'poll-rating'],
  ]) {
    await app.getByRole('radio', { name: label }).click();
    await captureScene(app, sceneName);
  }

  await cutNetwork(app);
  await clickButton(app, 'Save poll');
  await captureSceneWithText(app, 'Not saved yet', 'poll-offline');
  await clickButton(app, 'Back');
  await captureSceneWithText(app, 'Discard your changes?', 'poll-discard');
});

test('Poll set', async ({ openApp }) => {
  const presenter = await createPresenter();
  const pollSetId = await createPollSet(presenter);
  const app = await openApp(presenter, { route: { name: 'PollSet', params: { pollSetId } } });
  await captureSceneWithText(app, 'Ask your first question', 'poll-set-empty');

  await createPoll(presenter, pollSetId);
  await createPoll(presenter, pollSetId, { type: 'open', isWordCloud: true, question: LONG_TITLE });
  await createPoll(presenter, pollSetId, {
    type: 'truefalse',
    question: 'Smaller releases fail less often',
    quiz: { correctChoices: [0], timeLimitSeconds: 20 },
  });
  await createPoll(presenter, pollSetId, { type: 'rating', question: 'How was this sprint?' });
  await captureSceneWithText(app, 'How was this sprint?', 'poll-set');
});
