import { setSlideVideoOperation } from '@cuelight/domain/operations/decks';
import { expect, it } from 'vitest';
import { PRIVATE_YOUTUBE_ID, SAMPLE_VIDEO_TITLE } from '../../../dev/videoProviderServer';
import { getCaller, getSlides, startImport } from '../../../test/support/deckImports';
import { createReadyDeck } from '../../../test/support/decks';
import { createAccount, createPresenter } from '../../../test/support/presenters';
import { MAX_VIDEO_LOOKUPS_PER_MINUTE, setSlideVideo } from './setSlideVideo';

const VIDEO_URL = 'https://www.youtube.com/watch?v=aBc_123-xYz';

async function createDeckWithVideo() {
  const account = await createAccount();
  const deck = await createReadyDeck(account, { pageCount: 1 });
  const setVideo = (url: string | null, slideIndex = 0) =>
    setSlideVideo.run({ deckId: deck.deckId, slideIndex, url }, getCaller(account));
  await setVideo(VIDEO_URL);
  return { deck, setVideo };
}

it('attaches a video with its title to one slide', async () => {
  const presenter = await createPresenter();
  const deck = await createReadyDeck(presenter, { pageCount: 2 });

  await presenter.call(setSlideVideoOperation, {
    deckId: deck.deckId,
    slideIndex: 1,
    url: VIDEO_URL,
  });

  expect(await getSlides(deck)).toMatchObject([
    { video: null },
    { video: { url: VIDEO_URL, title: SAMPLE_VIDEO_TITLE } },
  ]);
});

it('detaches the video when url is null', async () => {
  const { deck, setVideo } = await createDeckWithVideo();

  await setVideo(null);

  expect(await getSlides(deck)).toMatchObject([{ video: null }]);
});

it('keeps the attached video when a new link is private', async () => {
  const { deck, setVideo } = await createDeckWithVideo();

  await expect(setVideo(`https://youtu.be/${PRIVATE_YOUTUBE_ID}`)).rejects.toMatchObject({
    code: 'videoNotAvailable',
  });
  expect(await getSlides(deck)).toMatchObject([{ video: { url: VIDEO_URL } }]);
});

it('refuses a slideIndex past the last slide', async () => {
  const { setVideo } = await createDeckWithVideo();

  await expect(setVideo(VIDEO_URL, 1)).rejects.toMatchObject({ code: 'notFound' });
});

it('refuses a deck that has no slides yet', async () => {
  const account = await createAccount();
  const { deckId } = await startImport(account);

  await expect(
    setSlideVideo.run({ deckId, slideIndex: 0, url: VIDEO_URL }, getCaller(account)),
  ).rejects.toMatchObject({ code: 'deckNotReady' });
});

it("refuses another user's deck", async () => {
  const { deckId } = (await createDeckWithVideo()).deck;

  await expect(
    setSlideVideo.run({ deckId, slideIndex: 0, url: null }, getCaller(await createAccount())),
  ).rejects.toMatchObject({ code: 'notFound' });
});

it('limits the lookups of one presenter', async () => {
  const { setVideo } = await createDeckWithVideo();
  for (let lookupCount = 1; lookupCount < MAX_VIDEO_LOOKUPS_PER_MINUTE; lookupCount++) {
    await setVideo(VIDEO_URL);
  }

  await expect(setVideo(VIDEO_URL)).rejects.toMatchObject({ code: 'rateLimited' });
});
