import { getRecordingUrl } from '@cuelight/domain/links';
import Slider from '@react-native-community/slider';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { NativeModules } from 'react-native';
import Video from 'react-native-video';

import { waitUntil } from '../../../dev/waitUntil';
import {
  countLocalRecordings,
  endSessionOnRemote,
  renderRecordingRemote,
} from '../../../test/support/jest/recordingSteps';
import { renderApp } from '../../../test/support/jest/renderApp';
import { pressControl } from '../../../test/support/jest/screenSteps';
import { createPresenter, type Presenter } from '../../../test/support/presenters';
import {
  createReadyRecording,
  getRecording,
  listSessionRecordings,
  setRecordingFields,
  shareRecording,
  startRecordableSession,
  uploadRecording,
} from '../../../test/support/recordings';
import { testStack } from '../../../test/support/testStack';

function renderRecording(account: Presenter, recordingId: string) {
  return renderApp({ account, route: { name: 'Recording', params: { recordingId } } });
}

/** Three chapters of one minute. */
async function renderReadyRecording() {
  const { presenter, deck, session } = await startRecordableSession();
  const recordingId = await createReadyRecording(presenter, session, deck);
  const { dependencies } = await renderRecording(presenter, recordingId);
  await waitFor(getVideo);
  return { presenter, session, recordingId, ...dependencies };
}

function getLastSeekSeconds(): number {
  return NativeModules.VideoManager.seekCmd.mock.lastCall[1];
}

function getVideo() {
  return screen.UNSAFE_getByType(Video);
}

describe('before the video is ready', () => {
  async function openHeldUpload() {
    const app = await renderRecordingRemote();
    app.fakeMediaStore.holdUploads();
    app.audioRecorder.captureAudio(5_000);
    await endSessionOnRemote();
    await waitUntil(() => app.fakeMediaStore.startedPaths.length === 1);
    await pressControl(/Uploading · 0:05/);
    return app;
  }

  it('is reached from the summary, and shows how far the upload is', async () => {
    const { fakeMediaStore } = await openHeldUpload();

    fakeMediaStore.reportProgress(0.5);

    expect(await screen.findByText(/^(49|50)%$/)).toBeOnTheScreen();
  });

  it('says that the audio is safe while there is no network', async () => {
    const { fakeMediaStore } = await openHeldUpload();

    fakeMediaStore.reportProgress(0.5, true);

    expect(await screen.findByText(/^Your audio is safe on this phone/)).toBeOnTheScreen();
  });

  it("keeps the audio when the server's disk is full, and sends it again on Retry", async () => {
    const app = await openHeldUpload();

    app.fakeMediaStore.failHeldUploads('storageFull');
    await pressControl('Retry');

    await waitUntil(() => app.fakeMediaStore.startedPaths.length === 2);
    expect(await countLocalRecordings(app)).toBe(1);
  });

  it('turns a failed render into the player on Retry', async () => {
    const { presenter, session } = await startRecordableSession();
    const recordingId = await uploadRecording(presenter, session);
    await setRecordingFields(recordingId, { status: 'failed', error: 'renderFailed' });
    await renderRecording(presenter, recordingId);

    await pressControl('Retry');

    expect(await screen.findByRole('button', { name: 'Play' })).toBeOnTheScreen();
  });

  it('says so when the recording no longer exists', async () => {
    await renderRecording(await createPresenter(), 'deleted');

    expect(await screen.findByText('This recording is gone')).toBeOnTheScreen();
  });
});

describe('the player', () => {
  it('plays from the start of a chapter', async () => {
    await renderReadyRecording();

    await pressControl(/Topic 3/);

    await waitFor(() => expect(getVideo().props.paused).toBe(false));
    expect(getLastSeekSeconds()).toBe(120);
  });

  it('moves to the position at which the scrub bar is released', async () => {
    await renderReadyRecording();

    fireEvent(screen.UNSAFE_getByType(Slider), 'slidingComplete', 75_000);

    expect(
      await screen.findByRole('button', { name: /Topic 2/, selected: true }),
    ).toBeOnTheScreen();
    expect(getLastSeekSeconds()).toBe(75);
  });

  it('moves to the position that a screen reader sets on the scrub bar', async () => {
    await renderReadyRecording();

    fireEvent(screen.UNSAFE_getByType(Slider), 'valueChange', 45_000);

    expect(getLastSeekSeconds()).toBe(45);
  });

  it('stays in position while the scrub bar is being dragged', async () => {
    await renderReadyRecording();
    await pressControl(/Topic 3/);

    fireEvent(screen.UNSAFE_getByType(Slider), 'slidingStart', 120_000);
    fireEvent(screen.UNSAFE_getByType(Slider), 'valueChange', 45_000);

    expect(getLastSeekSeconds()).toBe(120);
  });

  it('offers to load the video again after it fails', async () => {
    await renderReadyRecording();

    fireEvent(getVideo(), 'error', { error: {} });
    await pressControl('Try again');

    expect(await waitFor(getVideo)).toBeTruthy();
  });
});

describe('sharing', () => {
  it('is private until the presenter shares its link', async () => {
    const { recordingId, shareSheet } = await renderReadyRecording();
    expect(screen.getByText('Only you can watch')).toBeOnTheScreen();

    await pressControl('Share recording');

    const { url } = await waitUntil(() => shareSheet.sharedLinks[0]);
    const { shareSlug } = await getRecording(recordingId);
    expect(url).toBe(getRecordingUrl(testStack.webUrl, String(shareSlug)));
  });

  it('is private again after Stop sharing', async () => {
    const { presenter, recordingId } = await renderReadyRecording();
    await shareRecording(presenter, recordingId);

    await pressControl('Stop sharing');
    await pressControl('Turn off the link');

    expect(await screen.findByText('Only you can watch')).toBeOnTheScreen();
  });

  it('says that deleting ends the link, and deletes after that is confirmed', async () => {
    const { presenter, session, recordingId } = await renderReadyRecording();
    await shareRecording(presenter, recordingId);

    await pressControl('Delete recording');
    await screen.findByText(/and its link stops working/);
    await pressControl('Delete');

    await waitFor(async () => expect(await listSessionRecordings(session)).toEqual([]));
  });
});
