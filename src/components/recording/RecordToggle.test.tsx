import { MAX_RECORDING_DURATION_MS } from '@cuelight/domain/plans';
import { screen, waitFor } from '@testing-library/react-native';

import {
  endSessionOnRemote,
  renderRecordingRemote,
  startCapture,
} from '../../../test/support/jest/recordingSteps';
import { renderRemote } from '../../../test/support/jest/remoteSteps';
import { pressControl } from '../../../test/support/jest/screenSteps';
import { setPlan } from '../../../test/support/presenters';
import { endSession, getSession } from '../../../test/support/sessions';
import { startTalk, waitForRoomSlide } from '../../../test/support/talks';
import { LIMIT_WARNING_MS } from '../../services/recording/RecordingController';

describe('with the microphone denied', () => {
  async function pressRecordWithoutPermission() {
    const talk = await startTalk({ plan: 'pro' });
    const device = await renderRemote(talk);
    device.microphonePermission.status = 'blocked';
    await pressControl('Start recording');
    return { talk, ...device };
  }

  it('explains why, and the session goes on without recording', async () => {
    const { talk, audioRecorder } = await pressRecordWithoutPermission();

    expect(await screen.findByText('Microphone access is off')).toBeOnTheScreen();
    await pressControl('Not now');
    await pressControl('Next slide');

    await waitForRoomSlide(talk, 1);
    expect(audioRecorder.isCapturing).toBe(false);
  });

  it('links to the system settings', async () => {
    const { microphonePermission } = await pressRecordWithoutPermission();

    await pressControl('Open settings');

    await waitFor(() => expect(microphonePermission.openSettingsCount).toBe(1));
  });
});

describe('the plan', () => {
  it('offers Pro on the Free plan, without asking for the microphone', async () => {
    const { microphonePermission } = await renderRemote(await startTalk());

    await pressControl('Start recording');

    expect(await screen.findByText('Record with Pro')).toBeOnTheScreen();
    expect(microphonePermission.requestCount).toBe(0);
  });

  it('does not stop a talk from being recorded by ending during it', async () => {
    const talk = await startTalk({ plan: 'pro' });
    await setPlan(talk.presenter, 'free');
    const device = await renderRemote(talk);

    await startCapture(device);

    expect(device.audioRecorder.isCapturing).toBe(true);
  });
});

describe('while recording', () => {
  it('pauses and resumes, and the time goes on from where it was', async () => {
    const app = await renderRecordingRemote();
    app.audioRecorder.captureAudio(61_000);

    await pressControl('Recording, 1:01');
    await pressControl('Pause recording');
    await screen.findByText('Paused');
    await pressControl('Resume recording');
    await screen.findByRole('button', { name: 'Pause recording' });
    await waitFor(() => app.audioRecorder.captureAudio(2_000));

    expect(await screen.findAllByText('1:03')).not.toHaveLength(0);
  });

  it('tells the presenter when a call takes the microphone, and can resume', async () => {
    const app = await renderRecordingRemote();
    app.audioRecorder.captureAudio(7_000);

    app.audioRecorder.interruptCapture();

    expect(await screen.findByText(/^A call or another app took/)).toBeOnTheScreen();
    await startCapture(app, 'Resume recording');
    expect(screen.getByRole('button', { name: 'Recording, 0:07' })).toBeOnTheScreen();
  });

  it('pauses on a full disk, and goes on once there is space', async () => {
    const app = await renderRecordingRemote();
    const { freeBytes } = app.fileSystem;
    app.fileSystem.freeBytes = 100_000;

    app.audioRecorder.captureAudio(6_000);

    expect(await screen.findByText('This phone is out of space')).toBeOnTheScreen();
    app.fileSystem.freeBytes = freeBytes;
    await startCapture(app, 'Try again');
    expect(screen.getByRole('button', { name: 'Recording, 0:06' })).toBeOnTheScreen();
  });

  it('says that the recording is paused when End session fails', async () => {
    await renderRecordingRemote();
    const fetchSpy = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('Network failed'));

    await pressControl('End session');
    await pressControl('End now');

    const banner = screen.findByText(/^The recording is paused and saved/);
    expect(await banner.finally(() => fetchSpy.mockRestore())).toBeOnTheScreen();
  });

  it('warns five minutes before the limit, and stops at it', async () => {
    const { audioRecorder, fakeMediaStore } = await renderRecordingRemote();
    fakeMediaStore.holdUploads();

    audioRecorder.captureAudio(MAX_RECORDING_DURATION_MS - LIMIT_WARNING_MS);
    expect(await screen.findByText('Recording stops in 5 minutes.')).toBeOnTheScreen();
    audioRecorder.captureAudio(LIMIT_WARNING_MS);

    expect(await screen.findByText(/^It reached the limit of 90 minutes/)).toBeOnTheScreen();
    expect(audioRecorder.isCapturing).toBe(false);
  });
});

describe('the end of a session that can be recorded', () => {
  /** The slide change is written after the phone's registration, so the server has both. */
  async function presentOnPhone() {
    const talk = await startTalk({ plan: 'pro' });
    await renderRemote(talk);
    await pressControl('Next slide');
    await waitForRoomSlide(talk, 1);
    return talk;
  }

  it('awaits a recording when a second phone, which has none, ends it', async () => {
    const talk = await presentOnPhone();

    await endSession(talk.presenter, talk);

    expect((await getSession(talk)).isAwaitingRecording).toBe(true);
  });

  it('awaits no recording when its only phone, which has none, ends it', async () => {
    const talk = await presentOnPhone();

    await endSessionOnRemote();

    expect((await getSession(talk)).isAwaitingRecording).toBe(false);
  });
});
