import { deleteRecordingOperation } from '@cuelight/domain/operations/recordings';
import { screen } from '@testing-library/react-native';
import { signInWithEmailAndPassword, signOut } from 'firebase/auth';
import { disableNetwork } from 'firebase/firestore';

import { waitUntil } from '../../../dev/waitUntil';
import {
  countLocalRecordings,
  endSessionOnRemote,
  renderRecordingRemote,
  startCapture,
  waitForLocalAudioDeletion,
} from '../../../test/support/jest/recordingSteps';
import { chooseMenuAction } from '../../../test/support/jest/remoteSteps';
import { renderApp } from '../../../test/support/jest/renderApp';
import { pressControl } from '../../../test/support/jest/screenSteps';
import { readAudio } from '../../../test/support/recordingMedia';
import {
  getVideoUrl,
  listSessionRecordings,
  waitForRenderResult,
} from '../../../test/support/recordings';
import { endSession, showSlide, type StartedSession } from '../../../test/support/sessions';
import { getRemoteRoute, startTalk } from '../../../test/support/talks';

function waitForSubmission(session: StartedSession) {
  return waitUntil(async () => (await listSessionRecordings(session))[0]);
}

/** Records five seconds, ends the session, and resolves once the upload has begun and is held. */
async function recordUntilUploadIsHeld() {
  const app = await renderRecordingRemote();
  app.fakeMediaStore.holdUploads();
  app.audioRecorder.captureAudio(5_000);
  await endSessionOnRemote();
  await waitUntil(() => app.fakeMediaStore.startedPaths.length === 1);
  return app;
}

describe('a recorded talk', () => {
  it('becomes a ready video with its slide changes, and then leaves the phone', async () => {
    const app = await renderRecordingRemote({ hasRealMediaStore: true });
    app.audioRecorder.captureAudio(20_000);
    await pressControl('Next slide');
    await screen.findByText('2 / 3');
    app.audioRecorder.captureAudio(40_000);

    await endSessionOnRemote();

    const { status, durationMs, chapters } = await waitForRenderResult(app.talk);
    expect(status).toBe('ready');
    expect(Math.abs(durationMs - 60_000)).toBeLessThan(100);
    expect(chapters.map(({ slideIndex }) => slideIndex)).toEqual([0, 1]);
    expect(Math.abs(chapters[1].atMs - 20_000)).toBeLessThan(100);
    await waitForLocalAudioDeletion(app);
  });

  it('starts and logs slides with no network, and is submitted when it returns', async () => {
    const talk = await startTalk({ plan: 'pro' });
    const route = getRemoteRoute(talk);
    const { dependencies: device } = await renderApp({ account: talk.presenter, route });
    await screen.findByRole('button', { name: 'Next slide', disabled: false });
    device.networkMonitor.setOnline(false);
    await disableNetwork(device.firebase.firestore);

    await startCapture(device);
    device.audioRecorder.captureAudio(3_000);
    await pressControl('Next slide');
    await screen.findByText('2 / 3');
    await endSession(talk.presenter, talk);
    device.networkMonitor.setOnline(true);

    expect((await waitForSubmission(talk)).segments[0].slideTimeline).toEqual([
      { index: 0, atMs: 0 },
      { index: 1, atMs: 3_000 },
    ]);
  });

  it('follows slides that another device shows while the remote is closed', async () => {
    const { talk, audioRecorder } = await renderRecordingRemote();
    await chooseMenuAction('Leave the remote');
    await screen.findByText('You’re live');
    audioRecorder.captureAudio(3_000);

    await showSlide(talk.presenter, talk, 2);
    await endSession(talk.presenter, talk);

    const { segments } = await waitForSubmission(talk);
    expect(segments[0].slideTimeline.map(({ index }) => index)).toEqual([0, 2]);
  });

  it('keeps all of its audio when the app is killed and the presenter resumes', async () => {
    const app = await renderRecordingRemote({ hasRealMediaStore: true });
    app.audioRecorder.captureAudio(8_000);
    await screen.findByRole('button', { name: 'Recording, 0:08' });

    app.audioRecorder.killCapture();
    await app.restartApp();
    await pressControl(/Resume/);
    expect(await screen.findByText(/^The app closed while recording/)).toBeOnTheScreen();
    await startCapture(app, 'Resume recording');
    app.audioRecorder.captureAudio(4_000);
    await endSessionOnRemote();

    const { durationMs } = await readAudio(getVideoUrl(await waitForRenderResult(app.talk)));
    expect(durationMs).toBeGreaterThan(11_900);
  });
});

describe('an unfinished upload', () => {
  it('keeps the screen awake until it is complete', async () => {
    const { wakeLock, fakeMediaStore } = await recordUntilUploadIsHeld();
    await screen.findByTestId('summary-screen');
    expect(wakeLock.isHeld).toBe(true);

    fakeMediaStore.releaseUploads();

    await waitUntil(() => !wakeLock.isHeld, { description: 'the release of the wake lock' });
  });

  it('continues after a restart, with its audio still on the phone', async () => {
    const app = await recordUntilUploadIsHeld();

    await screen.unmountAsync();
    app.fakeMediaStore.pauseAll();
    await renderApp({ account: app.talk.presenter, overrides: { ...app.dependencies } });

    await waitUntil(() => app.fakeMediaStore.startedPaths.length === 2);
    expect(await countLocalRecordings(app)).toBe(1);
  });

  it('survives a sign-out, and continues at the next sign-in', async () => {
    const { talk, firebase, fakeMediaStore, fileSystem } = await recordUntilUploadIsHeld();

    await signOut(firebase.auth);
    await screen.findByRole('button', { name: /Skip|Sign in/ });
    await signInWithEmailAndPassword(firebase.auth, talk.presenter.email, talk.presenter.password);

    await waitUntil(() => fakeMediaStore.startedPaths.length === 2);
    expect(await countLocalRecordings({ fileSystem })).toBe(1);
  });

  it('leaves the phone when the recording is deleted on another device', async () => {
    const app = await recordUntilUploadIsHeld();
    const { id: recordingId } = await waitForSubmission(app.talk);

    await app.talk.presenter.call(deleteRecordingOperation, { recordingId });

    await waitForLocalAudioDeletion(app);
  });
});
