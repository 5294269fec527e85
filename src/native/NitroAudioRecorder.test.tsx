import { Platform } from 'react-native';
import type { RecordBackType } from 'react-native-nitro-sound';

import { NitroAudioRecorder } from './NitroAudioRecorder';
import mainRunLoop from './specs/NativeMainRunLoop';
import recordingService from './specs/NativeRecordingService';

// These stand-ins follow nitro-sound's Kotlin and Swift source. They show how the adapter reacts to
// its events, not that a device sends them.
const mockSound = {
  setSubscriptionDuration: jest.fn(),
  startRecorder: jest.fn(),
  stopRecorder: jest.fn(),
  addRecordBackListener: jest.fn(),
  removeRecordBackListener: jest.fn(),
};
jest.mock('react-native-nitro-sound', () => ({
  createSound: () => mockSound,
  AudioSourceAndroidType: {},
  AudioEncoderAndroidType: {},
  OutputFormatAndroidType: {},
}));
jest.mock('./specs/NativeRecordingService', () => ({
  __esModule: true,
  default: { start: jest.fn(), stop: jest.fn(), isAnyCaptureSilenced: jest.fn() },
}));
jest.mock('./specs/NativeMainRunLoop', () => ({
  __esModule: true,
  default: { isInTrackingMode: jest.fn() },
}));

const runLoop = jest.mocked(mainRunLoop);
const service = jest.mocked(recordingService);

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers();
});
afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

async function startSegment(platform: 'ios' | 'android') {
  jest.replaceProperty(Platform, 'OS', platform);
  const listener = { onProgress: jest.fn(), onInterruption: jest.fn() };
  const options = { filePath: '/segment.aac', notificationTitle: 'Recording', ...listener };
  const segment = await new NitroAudioRecorder().startSegment(options);
  const emitProgress: (event: RecordBackType) => void =
    mockSound.addRecordBackListener.mock.lastCall[0];
  return { segment, emitProgress, ...listener };
}

describe('NitroAudioRecorder', () => {
  it('estimates the position between two progress events', async () => {
    const { segment, emitProgress } = await startSegment('ios');

    emitProgress({ currentPosition: 4_000, currentMetering: -30 });
    jest.advanceTimersByTime(120);

    expect(segment.getPositionMs()).toBe(4_120);
  });

  it('reports an interruption on iOS when the progress events stop', async () => {
    const { emitProgress, onInterruption } = await startSegment('ios');
    emitProgress({ currentPosition: 200, currentMetering: -30 });

    jest.advanceTimersByTime(3_000);

    expect(onInterruption).toHaveBeenCalled();
  });

  it('reports no interruption on iOS while scrolling pauses the progress events', async () => {
    const { emitProgress, onInterruption } = await startSegment('ios');
    emitProgress({ currentPosition: 200, currentMetering: -30 });

    runLoop?.isInTrackingMode.mockReturnValue(true);
    jest.advanceTimersByTime(10_000);

    expect(onInterruption).not.toHaveBeenCalled();
  });

  it('advances the position on iOS while scrolling pauses the progress events', async () => {
    const { segment, emitProgress } = await startSegment('ios');
    emitProgress({ currentPosition: 200, currentMetering: -30 });

    runLoop?.isInTrackingMode.mockReturnValue(true);
    jest.advanceTimersByTime(10_000);

    expect(segment.getPositionMs()).toBe(10_200);
  });

  it.each([
    [true, 1],
    [false, 0],
  ])(
    'takes silence on Android for an interruption only if the system silenced it (%s)',
    async (isSilenced, expectedCallCount) => {
      const { emitProgress, onInterruption } = await startSegment('android');
      service?.isAnyCaptureSilenced.mockReturnValue(isSilenced);

      emitProgress({ currentPosition: 200, currentMetering: -160 });

      expect(onInterruption).toHaveBeenCalledTimes(expectedCallCount);
    },
  );

  it('ignores a jump of the wall clock on Android', async () => {
    const { emitProgress, onProgress } = await startSegment('android');

    jest.advanceTimersByTime(200);
    emitProgress({ currentPosition: 3_600_200, currentMetering: -30 });

    expect(onProgress).toHaveBeenCalledWith({ positionMs: 200, level: 0.5 });
  });

  it('stops the foreground service when the recorder fails to start', async () => {
    mockSound.startRecorder.mockRejectedValue(new Error('The microphone is in use'));

    await expect(startSegment('android')).rejects.toThrow('The microphone is in use');

    expect(service?.stop).toHaveBeenCalled();
  });
});
