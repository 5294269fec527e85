import type {
  ActiveSegment,
  AudioRecorder,
  SegmentOptions,
} from '../../../src/services/device/AudioRecorder';
import { convertDecibelsToLevel } from '../../../src/services/recording/inputLevel';
import type { BrowserFileSystem } from './BrowserFileSystem';

/** A closed or reloaded tab loses at most this much audio. */
const CHUNK_DURATION_MS = 500;
const PROGRESS_INTERVAL_MS = 200;

function waitForEvent(target: EventTarget, type: string): Promise<unknown> {
  return new Promise((resolve) => target.addEventListener(type, resolve, { once: true }));
}

function createLevelReader(audioContext: AudioContext, stream: MediaStream): () => number {
  const analyser = new AnalyserNode(audioContext, { fftSize: 8192 });
  const samples = new Float32Array(analyser.fftSize);
  audioContext.createMediaStreamSource(stream).connect(analyser);
  return () => {
    analyser.getFloatTimeDomainData(samples);
    const peak = samples.reduce((maximum, sample) => Math.max(maximum, Math.abs(sample)), 0);
    return convertDecibelsToLevel(20 * Math.log10(peak));
  };
}

/** Appends MediaRecorder's chunks to a file as they arrive; each prefix of it can be decoded. */
export class BrowserAudioRecorder implements AudioRecorder {
  readonly fileExtension = 'webm';
  readonly segmentRotationMs = null;

  constructor(private readonly fileSystem: BrowserFileSystem) {}

  async startSegment(options: SegmentOptions): Promise<ActiveSegment> {
    const stream = await navigator.mediaDevices.getUserMedia({ audio: { channelCount: 1 } });
    const audioContext = new AudioContext();
    const readLevel = createLevelReader(audioContext, stream);
    const recorder = new MediaRecorder(stream, { audioBitsPerSecond: 64_000 });

    let pendingWrite = Promise.resolve();
    recorder.addEventListener('dataavailable', ({ data }) => {
      pendingWrite = pendingWrite.then(() => this.fileSystem.appendBlob(options.filePath, data));
      // `stop` rejects with the cause.
      pendingWrite.catch(options.onInterruption);
    });
    recorder.addEventListener('error', options.onInterruption);
    stream.getTracks().forEach((track) => track.addEventListener('ended', options.onInterruption));

    const stopped = waitForEvent(recorder, 'stop');
    recorder.start(CHUNK_DURATION_MS);
    const startedAtMs = performance.now();
    const getPositionMs = () => performance.now() - startedAtMs;
    const progressTimer = setInterval(
      () => options.onProgress({ positionMs: getPositionMs(), level: readLevel() }),
      PROGRESS_INTERVAL_MS,
    );

    return {
      getPositionMs,
      stop: async () => {
        clearInterval(progressTimer);
        recorder.stop();
        await stopped;
        stream.getTracks().forEach((track) => track.stop());
        await Promise.all([pendingWrite, audioContext.close()]);
      },
    };
  }
}
