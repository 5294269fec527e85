import { getSessionPath, getSlidesPath } from '@cuelight/domain/firestorePaths';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { waitUntil } from '../../../../dev/waitUntil';
import { getAdminFirestore } from '../../../../functions/src/core/firebaseAdmin';
import {
  chooseMenuAction,
  renderRemote,
  swipeSlide,
  tapSlide,
} from '../../../../test/support/jest/remoteSteps';
import { pressControl } from '../../../../test/support/jest/screenSteps';
import { getSession, showSlide } from '../../../../test/support/sessions';
import { startTalk, waitForRoomSlide } from '../../../../test/support/talks';

describe('on a tablet in landscape', () => {
  const originalWindow = Dimensions.get('window');
  beforeAll(() => Dimensions.set({ window: { ...originalWindow, width: 1180, height: 820 } }));
  afterAll(() => Dimensions.set({ window: originalWindow }));

  it('shows the speaker notes in full, in place of their preview', async () => {
    const talk = await startTalk();

    await renderRemote(talk);

    expect(await screen.findByText(talk.deck.slides[0].speakerNotes)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Speaker notes' })).toBeNull();
  });

  it('gives the notes panel back to the polls after a rotation from portrait', async () => {
    const talk = await startTalk();
    const landscapeWindow = Dimensions.get('window');
    Dimensions.set({ window: { ...landscapeWindow, width: 820, height: 1180 } });
    await renderRemote(talk);
    await pressControl('Speaker notes');

    await act(async () => Dimensions.set({ window: landscapeWindow }));

    expect(await screen.findByRole('tab', { name: /^Polls/, selected: true })).toBeOnTheScreen();
  });
});

describe('moving slides', () => {
  it('shows the room slide 2 after a swipe forward', async () => {
    const talk = await startTalk();
    await renderRemote(talk);

    swipeSlide(-120);

    expect(await screen.findByText('2 / 3')).toBeOnTheScreen();
    await waitForRoomSlide(talk, 1);
  });

  it('goes forward on a tap, and back on a tap at the left edge', async () => {
    await renderRemote(await startTalk());

    tapSlide(400);
    tapSlide(400);
    tapSlide(10);

    expect(await screen.findByText('2 / 3')).toBeOnTheScreen();
  });

  it('stops at the last slide, with a haptic tick for each real move only', async () => {
    const device = await renderRemote(await startTalk({ pageCount: 2 }));

    await pressControl('Next slide');
    swipeSlide(-120);

    expect(await screen.findByText('2 / 2')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Next slide' })).toBeDisabled();
    expect(device.haptics.playedEffects.filter((effect) => effect === 'selection')).toHaveLength(1);
  });

  it('jumps to a slide from the grid', async () => {
    const talk = await startTalk();
    await renderRemote(talk);

    await pressControl('Go to slide');
    fireEvent(await screen.findByTestId('slide-grid'), 'layout', {
      nativeEvent: { layout: { width: 370 } },
    });
    await pressControl('Slide 3');

    await waitForRoomSlide(talk, 2);
  });

  it('follows a second phone', async () => {
    const talk = await startTalk();
    await renderRemote(talk);

    await showSlide(talk.presenter, talk, 2);

    expect(await screen.findByText('3 / 3')).toBeOnTheScreen();
  });

  it('shows the speaker notes, and never sends them to the room', async () => {
    const talk = await startTalk();
    const notes = talk.deck.slides[1].speakerNotes;
    await renderRemote(talk);

    await pressControl('Next slide');
    await waitForRoomSlide(talk, 1);

    expect(await screen.findByText(notes)).toBeOnTheScreen();
    const storedSession = await getAdminFirestore().doc(getSessionPath(talk.sessionId)).get();
    expect(JSON.stringify(storedSession.data())).not.toContain(notes);
  });

  it('blanks the screen until the next slide', async () => {
    const talk = await startTalk();
    await renderRemote(talk);

    await chooseMenuAction('Blank the screen');
    await waitUntil(async () => (await getSession(talk)).isScreenBlank);
    await pressControl('Next slide');
    await waitForRoomSlide(talk, 1);

    expect((await getSession(talk)).isScreenBlank).toBe(false);
  });
});

describe('a slide’s video', () => {
  const video = { url: 'https://example.com/demo.mp4', title: 'Demo', thumbnailUrl: null };

  async function renderPlayingVideo() {
    const talk = await startTalk();
    const slidesPath = getSlidesPath(talk.deck.deckId, talk.deck.revisionId);
    await getAdminFirestore().doc(`${slidesPath}/0`).update({ video });
    await renderRemote(talk);
    await pressControl('Play video: Demo');
    return screen.findByTestId(video.url);
  }

  it('returns to the slide image when it fails', async () => {
    fireEvent(await renderPlayingVideo(), 'error');

    expect(await screen.findByText('Video not available')).toBeOnTheScreen();
    expect(screen.queryByTestId(video.url)).toBeNull();
  });

  it('stops when another screen covers the remote', async () => {
    await renderPlayingVideo();

    await pressControl('New poll');

    await screen.findByTestId('poll-editor-screen');
    expect(screen.queryByTestId(video.url, { includeHiddenElements: true })).toBeNull();
  });
});
