import { MAX_RECORDING_DURATION_MS } from '@cuelight/domain/plans';
import {
  audioSegmentListSchema,
  MAX_SEGMENT_COUNT,
  sumDurationsMs,
} from '@cuelight/domain/recordings';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { FakeAudioRecorder } from '../../../dev/fakes/FakeAudioRecorder';
import { FakeFileSystem } from '../../../dev/fakes/FakeFileSystem';
import type { LocalRecording, LocalRecordingStore } from './localRecordings';
import {
  CHECKPOINT_INTERVAL_MS,
  LIMIT_WARNING_MS,
  MIN_FREE_BYTES,
  RecordingController,
} from './RecordingController';

const SESSION = { id: 'session', ownerId: 'owner', deckId: 'deck', title: 'Talk' };

function createStore(): LocalRecordingStore {
  let recordings: LocalRecording[] = [];
  return {
    listRecordings: () => recordings,
    addRecording: (recording) => (recordings = [...recordings, recording]),
    updateRecording: (id, changes) =>
      (recordings = recordings.map((item) => (item.id === id ? { ...item, ...changes } : item))),
    removeRecording: (id) => (recordings = recordings.filter((item) => item.id !== id)),
  };
}

function createPhone({ isAppActive = true } = {}) {
  const fileSystem = new FakeFileSystem();
  const audioRecorder = new FakeAudioRecorder(fileSystem);
  const store = createStore();
  let idCount = 0;
  const createController = () =>
    new RecordingController({
      audioRecorder,
      fileSystem,
      store,
      createId: () => `id${idCount++}`,
      getNotificationTitle: () => 'Recording',
      isAppActive: () => isAppActive,
      logError: () => undefined,
    });
  const controller = createController();
  return {
    fileSystem,
    audioRecorder,
    store,
    controller,
    createController,
    getPhases: () => store.listRecordings().map(({ phase }) => phase),
    getSegments: () => store.listRecordings().flatMap(({ segments }) => segments),
    getNoticeKind: () => controller.notice.getValue()?.kind,
  };
}

async function startRecording(options?: Parameters<typeof createPhone>[0]) {
  const phone = createPhone(options);
  await phone.controller.startCapture(SESSION);
  return phone;
}

describe('RecordingController', () => {
  it('saves each slide change at once, at the time of the audio', async () => {
    const { controller, audioRecorder, getSegments } = await startRecording();

    audioRecorder.captureAudio(1_200);
    controller.logSlide(SESSION.id, 1);

    expect(getSegments()[0]?.slideTimeline).toEqual([
      { index: 0, atMs: 0 },
      { index: 1, atMs: 1_200 },
    ]);
  });

  it('resumes in a new segment, on the slide that was reached during the pause', async () => {
    const { controller, audioRecorder, getSegments } = await startRecording();
    audioRecorder.captureAudio(1_000);

    await controller.pauseCapture();
    controller.logSlide(SESSION.id, 4);
    await controller.startCapture(SESSION);

    expect(getSegments().map(({ slideTimeline }) => slideTimeline)).toEqual([
      [{ index: 0, atMs: 0 }],
      [{ index: 4, atMs: 0 }],
    ]);
  });

  it('counts the time on from before a pause', async () => {
    const { controller, audioRecorder } = await startRecording();
    audioRecorder.captureAudio(1_000);
    await controller.pauseCapture();
    await controller.startCapture(SESSION);

    audioRecorder.captureAudio(500, 0.8);

    expect(controller.meter.getValue()).toEqual({ elapsedMs: 1_500, level: 0.8 });
  });

  it('opens the microphone once on a double tap', async () => {
    const { controller, getSegments } = createPhone();

    await Promise.all([controller.startCapture(SESSION), controller.startCapture(SESSION)]);

    expect(getSegments()).toHaveLength(1);
  });

  it('pauses with the audio kept when a call takes the microphone', async () => {
    const { audioRecorder, getNoticeKind, getPhases, getSegments } = await startRecording();
    audioRecorder.captureAudio(2_000);

    audioRecorder.interruptCapture();

    await expect.poll(getNoticeKind).toBe('interrupted');
    expect(getPhases()).toEqual(['paused']);
    expect(getSegments()).toMatchObject([{ durationMs: 2_000 }]);
  });

  it('keeps earlier audio when the microphone cannot be opened again', async () => {
    const { controller, audioRecorder, getNoticeKind, getSegments } = await startRecording();
    audioRecorder.captureAudio(2_000);
    await controller.pauseCapture();
    audioRecorder.isMicrophoneBusy = true;

    await controller.startCapture(SESSION);

    expect(getNoticeKind()).toBe('startFailed');
    expect(getSegments()).toMatchObject([{ durationMs: 2_000 }]);
  });

  it('leaves no recording behind when the first start fails', async () => {
    const { controller, audioRecorder, getPhases } = createPhone();
    audioRecorder.isMicrophoneBusy = true;

    await controller.startCapture(SESSION);

    expect(getPhases()).toEqual([]);
  });

  it('finds a killed recording paused, with its length at the last checkpoint', async () => {
    const { audioRecorder, createController, getPhases, getSegments } = await startRecording();
    audioRecorder.captureAudio(CHECKPOINT_INTERVAL_MS);
    audioRecorder.killCapture();

    const restartedController = createController();
    await restartedController.recoverAfterRestart();

    expect(restartedController.notice.getValue()?.kind).toBe('appClosed');
    expect(getPhases()).toEqual(['paused']);
    expect(getSegments()).toMatchObject([{ durationMs: CHECKPOINT_INTERVAL_MS }]);
  });

  it('pauses before the disk is full', async () => {
    const { audioRecorder, fileSystem, getNoticeKind, getPhases } = await startRecording();
    fileSystem.freeBytes = MIN_FREE_BYTES - 1;

    audioRecorder.captureAudio(CHECKPOINT_INTERVAL_MS);

    await expect.poll(getNoticeKind).toBe('storageFull');
    expect(getPhases()).toEqual(['paused']);
  });

  it('does not start on a full disk', async () => {
    const { controller, audioRecorder, fileSystem, getNoticeKind } = createPhone();
    fileSystem.freeBytes = 0;

    await controller.startCapture(SESSION);

    expect(getNoticeKind()).toBe('storageFull');
    expect(audioRecorder.isCapturing).toBe(false);
  });

  it('warns before 90 minutes and goes on recording', async () => {
    const { audioRecorder, getNoticeKind } = await startRecording();

    audioRecorder.captureAudio(MAX_RECORDING_DURATION_MS - LIMIT_WARNING_MS);

    expect(getNoticeKind()).toBe('limitNear');
    expect(audioRecorder.isCapturing).toBe(true);
  });

  it('finishes the recording at 90 minutes', async () => {
    const { audioRecorder, getNoticeKind, getPhases, getSegments } = await startRecording();

    audioRecorder.captureAudio(MAX_RECORDING_DURATION_MS + 150);

    await expect.poll(getPhases).toEqual(['finished']);
    expect(getNoticeKind()).toBe('limitReached');
    expect(getSegments()).toMatchObject([{ durationMs: MAX_RECORDING_DURATION_MS }]);
  });

  it('starts a new file at the first slide change after the rotation time', async () => {
    const { controller, audioRecorder, getSegments } = await startRecording();
    audioRecorder.segmentRotationMs = 1_000;
    audioRecorder.captureAudio(1_500);

    controller.logSlide(SESSION.id, 1);

    await expect.poll(() => getSegments()[1]?.slideTimeline).toEqual([{ index: 1, atMs: 0 }]);
  });

  it('keeps its file in the background, where it could not open another', async () => {
    const { controller, audioRecorder, getSegments } = await startRecording({ isAppActive: false });
    audioRecorder.segmentRotationMs = 1_000;
    audioRecorder.captureAudio(1_500);

    controller.logSlide(SESSION.id, 1);
    await controller.pauseCapture();

    expect(getSegments()).toHaveLength(1);
  });

  it('continues in a new recording when the server would take no further segment', async () => {
    const { controller, store } = await startRecording();

    for (let pauseCount = 0; pauseCount < MAX_SEGMENT_COUNT; pauseCount++) {
      await controller.pauseCapture();
      await controller.startCapture(SESSION);
    }

    const recordings = store.listRecordings();
    expect(recordings.map(({ phase, segments }) => [phase, segments.length])).toEqual([
      ['finished', MAX_SEGMENT_COUNT],
      ['capturing', 1],
    ]);
  });

  it('keeps every captured millisecond in segments that the server accepts', async () => {
    const stepArbitrary = fc.record({
      durationMs: fc.integer({ min: 1, max: 8_000 }),
      slideIndex: fc.nat(5),
      isFollowedByPause: fc.boolean(),
    });
    const property = fc.asyncProperty(fc.array(stepArbitrary, { minLength: 1 }), async (steps) => {
      const { controller, audioRecorder, getSegments } = createPhone();
      for (const { durationMs, slideIndex, isFollowedByPause } of steps) {
        await controller.startCapture(SESSION);
        audioRecorder.captureAudio(durationMs);
        controller.logSlide(SESSION.id, slideIndex);
        if (isFollowedByPause) await controller.pauseCapture();
      }
      await controller.finishRecording(SESSION.id);

      const segments = getSegments().map((segment) => ({ ...segment, byteCount: 1 }));
      expect(sumDurationsMs(audioSegmentListSchema.parse(segments))).toBe(sumDurationsMs(steps));
    });
    await fc.assert(property, { seed: 5, numRuns: 100 });
  });
});
