import { getDeckSourcePath } from '@cuelight/domain/mediaPaths';
import { deleteDeckOperation } from '@cuelight/domain/operations/decks';
import { screen, waitFor, within } from '@testing-library/react-native';
import { Image } from 'react-native';

import { createFakeDeviceDependencies } from '../../../dev/fakes/createFakeDeviceDependencies';
import { waitUntil } from '../../../dev/waitUntil';
import { putMediaFile } from '../../../functions/src/media/mediaClient';
import { createPdfDeck } from '../../../test/support/conversionFixtures';
import { createReadyDeck } from '../../../test/support/decks';
import { answerDialog, chooseAction, typeText } from '../../../test/support/jest/librarySteps';
import { renderApp } from '../../../test/support/jest/renderApp';
import { pressControl, waitForTextToGo } from '../../../test/support/jest/screenSteps';
import {
  countDecks,
  createPendingRevision,
  extendDeck,
  getPollSet,
  markDeckFailed,
  markDeckProcessing,
  updateDeck,
  updateSlide,
} from '../../../test/support/library';
import { createPoll } from '../../../test/support/polls';
import { createPresenter } from '../../../test/support/presenters';
import { testStack } from '../../../test/support/testStack';

async function renderDeck() {
  const presenter = await createPresenter();
  const deck = await createReadyDeck(presenter, { pageCount: 3 });
  const device = createFakeDeviceDependencies();
  const route = { name: 'DeckDetail', params: { deckId: deck.deckId } };
  await renderApp({ account: presenter, device, route });
  await screen.findByRole('button', { name: 'Slide 3' });
  return { presenter, deck, device };
}

async function createPermanentLink(deckId: string): Promise<string> {
  await chooseAction('More actions', 'Permanent link');
  await pressControl('Create link');
  await screen.findByText('Revoke link');
  return `${testStack.webUrl}/p/${(await getPollSet(deckId)).permanentLinkSlug}`;
}

const getThumbnailImages = () =>
  screen.getAllByTestId('slide-thumbnail').map((frame) => within(frame).UNSAFE_getByType(Image));

test('fits each page whole inside its thumbnail', async () => {
  await renderDeck();

  const resizeModes = getThumbnailImages().map((image) => image.props.resizeMode);

  expect(resizeModes).toEqual(['contain', 'contain', 'contain']);
});

test('marks slides that have polls, a video or a low resolution', async () => {
  const { presenter, deck } = await renderDeck();

  await createPoll(presenter, deck.deckId, { afterSlideIndex: 0 });
  await updateSlide(deck, 1, {
    video: { url: 'https://vimeo.com/1', title: 'Tides', thumbnailUrl: null },
  });
  await updateSlide(deck, 2, { isLowResolution: true });

  for (const name of ['Slide 1, Poll', 'Slide 2, Video', 'Slide 3, Low resolution']) {
    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  }
});

test('tells the presenter what the conversion could not keep', async () => {
  const { deck } = await renderDeck();

  await updateDeck(deck.deckId, { notices: ['animationsFlattened', 'lowResolutionSlides'] });

  expect(await screen.findByText(/became still slides/)).toBeOnTheScreen();
  expect(screen.getByText(/A PDF export from Keynote is exact/)).toBeOnTheScreen();
});

test('shows the finished pages while the rest are being converted', async () => {
  const { deck } = await renderDeck();

  await markDeckProcessing(deck, 8);

  expect(await screen.findByText('Processing · 3 of 8')).toBeOnTheScreen();
  expect(screen.getAllByTestId('slide-thumbnail')).toHaveLength(3);
  expect(screen.queryByRole('button', { name: 'Start session' })).toBeNull();
});

test('renders only the first thumbnails of 300 slides', async () => {
  const { deck } = await renderDeck();

  await extendDeck(deck, 300);

  await screen.findByRole('button', { name: 'Slide 4' });
  expect(screen.getByText(/^300 slides/)).toBeOnTheScreen();
  expect(screen.getAllByTestId('slide-thumbnail').length).toBeLessThan(60);
});

test('shows the slides saved on the device while offline', async () => {
  const { presenter, deck, device } = await renderDeck();
  const savedPath = `/documents/accounts/${presenter.uid}/slides/${deck.revisionId}/2.webp`;
  await waitUntil(() => device.fileSystem.hasPath(savedPath));

  device.networkMonitor.setOnline(false);

  await waitFor(() => expect(getThumbnailImages()[2].props.source.uri).toBe(`file://${savedPath}`));
});

test('a failed deck names the reason and can be deleted', async () => {
  const { presenter, deck } = await renderDeck();
  await markDeckFailed(deck, 'tooManyPages');

  expect(await screen.findByText(/up to 300 pages/)).toBeOnTheScreen();
  await pressControl('Delete');
  await answerDialog('Delete this deck?', 'Delete');

  expect(await screen.findByText('Bring your first talk')).toBeOnTheScreen();
  expect(await countDecks(presenter)).toBe(0);
});

test('Retry converts a deck whose converter died', async () => {
  const { presenter, deck } = await renderDeck();
  const sourcePath = getDeckSourcePath(presenter.uid, deck.deckId, deck.revisionId);
  await putMediaFile(sourcePath, await createPdfDeck(['1', '2', '3']));
  await markDeckFailed(deck, 'conversionFailed');

  await pressControl('Retry');

  expect(
    await screen.findByRole('button', { name: 'Start session' }, { timeout: 60_000 }),
  ).toBeOnTheScreen();
}, 90_000);

test('a failed replacement leaves the current slides ready to present', async () => {
  const { deck } = await renderDeck();
  const pendingRevision = createPendingRevision({ status: 'failed', error: 'corrupt' });

  await updateDeck(deck.deckId, { pendingRevision });
  await screen.findByText('The new file failed: Corrupt file');
  await pressControl('Keep current slides');

  await waitForTextToGo('The new file failed: Corrupt file');
  expect(screen.getAllByTestId('slide-thumbnail')).toHaveLength(3);
  expect(screen.getByRole('button', { name: 'Start session' })).toBeEnabled();
});

test('adds a poll after a chosen slide', async () => {
  await renderDeck();

  await chooseAction('Add poll after slide', 'After slide 2');
  await typeText('Question', 'Ready?');
  await pressControl('True/false', 'radio');
  await pressControl('Save poll');

  expect(await screen.findByRole('button', { name: 'Slide 2, Poll' })).toBeOnTheScreen();
});

test('lists the polls that follow no slide', async () => {
  const { presenter, deck } = await renderDeck();
  const poll = await createPoll(presenter, deck.deckId);

  await screen.findByText('1 poll isn’t on a slide.');
  await pressControl('Show');

  expect(await screen.findByText(poll.question)).toBeOnTheScreen();
});

test('shares the permanent link, its text and its QR code', async () => {
  const { deck, device } = await renderDeck();
  const url = await createPermanentLink(deck.deckId);

  await pressControl('Share link');
  await pressControl('Copy link');
  await pressControl('Share QR code');

  await waitFor(() => expect(device.shareSheet.sharedFiles).toHaveLength(1));
  expect(device.shareSheet.sharedLinks).toEqual([{ url, title: deck.title }]);
  expect(device.clipboard.text).toBe(url);
  expect(screen.getByLabelText(`QR code for ${url}`)).toBeOnTheScreen();
});

test('revokes the permanent link after confirmation', async () => {
  const { deck } = await renderDeck();
  await createPermanentLink(deck.deckId);

  await pressControl('Revoke link');
  await pressControl('Revoke');

  expect(await screen.findByText('Create link')).toBeOnTheScreen();
  expect((await getPollSet(deck.deckId)).permanentLinkSlug).toBeNull();
});

test('says so when another device deletes the deck', async () => {
  const { presenter, deck } = await renderDeck();

  await presenter.call(deleteDeckOperation, { deckId: deck.deckId });

  expect(await screen.findByText('This deck was deleted')).toBeOnTheScreen();
});
