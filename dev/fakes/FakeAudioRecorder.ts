import type {
  ActiveSegment,
  AudioRecorder,
  SegmentOptions,
} from '../../src/services/device/AudioRecorder';
import type { FakeFileSystem } from './FakeFileSystem';

/** One ADTS frame of silence: AAC-LC, mono, 44.1 kHz. */
const SILENT_FRAME = Buffer.from('fff15040017ffc01402007', 'hex');
const FRAME_DURATION_MS = (1024 / 44_100) * 1000;

/** Writes real, silent audio that ffmpeg can render. Time passes only when a test says so. */
export class FakeAudioRecorder implements AudioRecorder {
  readonly fileExtension = 'aac';
  segmentRotationMs: number | null = null;
  /** Makes `startSegment` fail, as it does during a call. */
  isMicrophoneBusy = false;

  private capture: { options: SegmentOptions; positionMs: number } | null = null;

  constructor(private readonly fileSystem: FakeFileSystem) {}

  get isCapturing(): boolean {
    return this.capture !== null;
  }

  async startSegment(options: SegmentOptions): Promise<ActiveSegment> {
    if (this.isMicrophoneBusy || this.capture) throw new Error('The microphone is in use');
    const capture = { options, positionMs: 0 };
    this.fileSystem.writeFile(options.filePath, new Uint8Array());
    this.capture = capture;
    return {
      getPositionMs: () => capture.positionMs,
      stop: async () => {
        // No code of a killed process runs on, so nothing may follow this call either.
        if (this.capture !== capture) await new Promise(() => undefined);
        this.capture = null;
      },
    };
  }

  /** Appends `durationMs` of audio and reports the progress. */
  captureAudio(durationMs: number, level = 0.5): void {
    const capture = this.requireCapture();
    const frames = Buffer.alloc(
      Math.round(durationMs / FRAME_DURATION_MS) * SILENT_FRAME.length,
      SILENT_FRAME,
    );
    this.fileSystem.appendBytes(capture.options.filePath, frames);
    capture.positionMs += durationMs;
    capture.options.onProgress({ positionMs: capture.positionMs, level });
  }

  interruptCapture(): void {
    this.requireCapture().options.onInterruption();
  }

  /** Leaves the file as a killed process does: open, and ending in the middle of a frame. */
  killCapture(): void {
    this.fileSystem.appendBytes(
      this.requireCapture().options.filePath,
      SILENT_FRAME.subarray(0, 8),
    );
    this.capture = null;
  }

  private requireCapture() {
    if (!this.capture) throw new Error('No segment is being captured');
    return this.capture;
  }
}
