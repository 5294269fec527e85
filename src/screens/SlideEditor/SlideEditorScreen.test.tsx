import { MAX_SPEAKER_NOTES_LENGTH } from '@cuelight/domain/limits';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeDeviceDependencies } from '../../../dev/fakes/createFakeDeviceDependencies';
import { PRIVATE_YOUTUBE_ID, SAMPLE_VIDEO_TITLE } from '../../../dev/videoProviderServer';
import { createReadyDeck } from '../../../test/support/decks';
import { answerDialog, chooseAction, typeText } from '../../../test/support/jest/librarySteps';
import { renderApp } from '../../../test/support/jest/renderApp';
import { pressControl, waitForTextToGo } from '../../../test/support/jest/screenSteps';
import { getPolls, getSlide } from '../../../test/support/library';
import { createPoll } from '../../../test/support/polls';
import { createPresenter } from '../../../test/support/presenters';

const VIDEO_ID = 'aqz-KE-bpKQ';

async function renderSecondSlide() {
  const presenter = await createPresenter();
  const deck = await createReadyDeck(presenter, { pageCount: 3 });
  const device = createFakeDeviceDependencies();
  const route = { name: 'SlideEditor', params: { deckId: deck.deckId, slideIndex: 1 } };
  await renderApp({ account: presenter, device, route });
  await screen.findByLabelText('Speaker notes');
  return { presenter, deck, device };
}

async function attachVideo(url: string) {
  await typeText('Video link', url);
  await pressControl('Attach video');
}

test('saves speaker notes', async () => {
  const { deck } = await renderSecondSlide();

  await typeText('Speaker notes', 'Pause here.\nThen ask the room.');
  await pressControl('Save notes');

  await screen.findByText('Notes saved');
  expect((await getSlide(deck, 1)).speakerNotes).toBe('Pause here.\nThen ask the room.');
});

test('keeps the notes when saving fails offline', async () => {
  const { device } = await renderSecondSlide();
  await typeText('Speaker notes', 'Pause here.');

  device.networkMonitor.setOnline(false);
  await pressControl('Save notes');

  expect(await screen.findByText(/^Not saved yet/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Pause here.')).toBeOnTheScreen();
});

test('refuses notes over the limit beside the field', async () => {
  await renderSecondSlide();

  await typeText('Speaker notes', 'a'.repeat(MAX_SPEAKER_NOTES_LENGTH + 1));

  expect(await screen.findByText('Use at most 10,000 characters.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save notes' })).toBeDisabled();
});

test('asks before moving to the next slide with unsaved notes', async () => {
  const { deck } = await renderSecondSlide();
  await typeText('Speaker notes', 'Pause here.');

  await pressControl('Next slide');
  await answerDialog('Discard your changes?', 'Discard');

  expect(await screen.findByText('Slide 3 of 3')).toBeOnTheScreen();
  expect(screen.getByDisplayValue(deck.slides[2].speakerNotes)).toBeOnTheScreen();
});

test('shows an attached video’s title and thumbnail', async () => {
  await renderSecondSlide();

  await attachVideo(` https://youtu.be/${VIDEO_ID} `);

  expect(await screen.findByText(SAMPLE_VIDEO_TITLE)).toBeOnTheScreen();
  expect(screen.getByTestId('video-thumbnail')).toBeOnTheScreen();
});

test.each([`https://youtu.be/${PRIVATE_YOUTUBE_ID}`, 'not a link'])(
  'says "Video not available" for %s and keeps the text',
  async (url) => {
    await renderSecondSlide();

    await attachVideo(url);

    expect(await screen.findByText('Video not available')).toBeOnTheScreen();
    expect(screen.getByDisplayValue(url)).toBeOnTheScreen();
  },
);

test('plays the video in place, and shows the slide again if playback fails', async () => {
  await renderSecondSlide();
  await attachVideo(`https://youtu.be/${VIDEO_ID}`);

  await pressControl(/^Play video/);
  fireEvent(await screen.findByTestId(new RegExp(`/embed/${VIDEO_ID}`)), 'error');

  expect(await screen.findByText('Video not available')).toBeOnTheScreen();
  expect(screen.getByTestId('slide-preview')).toBeOnTheScreen();
});

test('removing a video can be undone', async () => {
  await renderSecondSlide();
  await attachVideo(`https://youtu.be/${VIDEO_ID}`);

  await pressControl('Remove video');
  await waitForTextToGo(SAMPLE_VIDEO_TITLE);
  await pressControl('Undo');

  expect(await screen.findByText(SAMPLE_VIDEO_TITLE)).toBeOnTheScreen();
});

test('attaches a poll from another slide', async () => {
  const { presenter, deck } = await renderSecondSlide();
  await createPoll(presenter, deck.deckId, { question: 'Ready', afterSlideIndex: 0 });

  await chooseAction('Attach a poll', 'Ready');

  await waitFor(async () =>
    expect(await getPolls(deck.deckId)).toMatchObject([{ afterSlideIndex: 1 }]),
  );
});

test('a detached poll stays in the deck', async () => {
  const { presenter, deck } = await renderSecondSlide();
  const poll = await createPoll(presenter, deck.deckId, { afterSlideIndex: 1 });

  await chooseAction('More actions for poll 1', 'Detach from slide');

  await waitForTextToGo(poll.question);
  expect(await getPolls(deck.deckId)).toEqual([{ ...poll, afterSlideIndex: null }]);
});
