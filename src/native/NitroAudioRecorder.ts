import { AppRegistry, Platform } from 'react-native';
import {
  AudioEncoderAndroidType,
  AudioSourceAndroidType,
  createSound,
  OutputFormatAndroidType,
  type AudioSet,
} from 'react-native-nitro-sound';
import type {
  ActiveSegment,
  AudioRecorder,
  SegmentOptions,
} from '../services/device/AudioRecorder';
import { convertDecibelsToLevel } from '../services/recording/inputLevel';
import mainRunLoop from './specs/NativeMainRunLoop';
import recordingService from './specs/NativeRecordingService';

// React Native provides this monotonic clock but no type for it.
declare const performance: { now(): number };

const AUDIO_SETTINGS: AudioSet = {
  AudioChannels: 1,
  AudioSamplingRate: 44_100,
  AudioEncodingBitRate: 64_000,
  AudioSourceAndroid: AudioSourceAndroidType.MIC,
  AudioEncoderAndroid: AudioEncoderAndroidType.AAC,
  // Every ADTS frame has its own header, so a file stays readable when the process is killed.
  OutputFormatAndroid: OutputFormatAndroidType.AAC_ADTS,
  AVFormatIDKeyIOS: 'aac',
};

const PROGRESS_INTERVAL_MS = 200;
const WATCHDOG_INTERVAL_MS = 1_000;
/** Counted in ticks, not elapsed time, so a blocked JavaScript thread is not taken for a call. */
const MAX_TICKS_WITHOUT_PROGRESS = 3;
const DIGITAL_SILENCE_DBFS = -160;
const IOS_SEGMENT_ROTATION_MS = 3 * 60_000;

// Android's recordingService starts and finishes this task, which keeps timers running while the
// screen is locked. Without timers, Firestore delivers no slide change and no end of the session.
AppRegistry.registerHeadlessTask('Recording', () => () => new Promise(() => undefined));

/** On iOS, nitro-sound's progress timer pauses during scrolling while the recorder continues. */
function isProgressTimerPaused(): boolean {
  return mainRunLoop?.isInTrackingMode() ?? false;
}

export class NitroAudioRecorder implements AudioRecorder {
  readonly fileExtension = 'aac';
  // AVAudioRecorder does not document what a killed process leaves in its file.
  readonly segmentRotationMs = Platform.OS === 'ios' ? IOS_SEGMENT_ROTATION_MS : null;

  async startSegment(options: SegmentOptions): Promise<ActiveSegment> {
    const sound = createSound();
    sound.setSubscriptionDuration(PROGRESS_INTERVAL_MS / 1000);
    await recordingService?.start(options.notificationTitle);
    try {
      await sound.startRecorder(options.filePath, AUDIO_SETTINGS, true);
    } catch (error) {
      recordingService?.stop();
      throw error;
    }

    const startedAtMs = performance.now();
    let lastProgress = { positionMs: 0, receivedAtMs: startedAtMs };
    let ticksWithoutProgress = 0;

    sound.addRecordBackListener(({ currentPosition, currentMetering = -Infinity }) => {
      // Android keeps recording during a call, but delivers samples that are all zero.
      if (currentMetering <= DIGITAL_SILENCE_DBFS && recordingService?.isAnyCaptureSilenced()) {
        options.onInterruption();
        return;
      }
      const receivedAtMs = performance.now();
      // On Android currentPosition follows the wall clock, which jumps when it is corrected.
      const positionMs = Platform.OS === 'android' ? receivedAtMs - startedAtMs : currentPosition;
      if (positionMs > lastProgress.positionMs) ticksWithoutProgress = 0;
      lastProgress = { positionMs, receivedAtMs };
      options.onProgress({ positionMs, level: convertDecibelsToLevel(currentMetering) });
    });

    // nitro-sound reports no interruption: on iOS its progress events stop when a call begins.
    const watchdog = setInterval(() => {
      if (isProgressTimerPaused()) return;
      ticksWithoutProgress += 1;
      if (ticksWithoutProgress >= MAX_TICKS_WITHOUT_PROGRESS) options.onInterruption();
    }, WATCHDOG_INTERVAL_MS);

    return {
      getPositionMs: () => {
        const elapsedMs = performance.now() - lastProgress.receivedAtMs;
        const maxElapsedMs = isProgressTimerPaused() ? Infinity : WATCHDOG_INTERVAL_MS;
        return lastProgress.positionMs + Math.min(elapsedMs, maxElapsedMs);
      },
      stop: async () => {
        clearInterval(watchdog);
        sound.removeRecordBackListener();
        try {
          await sound.stopRecorder();
        } finally {
          recordingService?.stop();
        }
      },
    };
  }
}
