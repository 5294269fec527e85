import { MAX_RECORDING_DURATION_MS } from '@cuelight/domain/plans';
import { sumDurationsMs } from '@cuelight/domain/recordings';
import type { Session } from '@cuelight/domain/sessions';
import type { ActiveSegment, AudioRecorder, SegmentProgress } from '../device/AudioRecorder';
import type { FileSystem } from '../device/FileSystem';
import {
  advanceLastSegment,
  getLocalAudioDirectory,
  getLocalSegmentPath,
  isFull,
  isOpen,
  type LocalRecording,
  type LocalRecordingStore,
} from './localRecordings';
import { ObservableValue } from './ObservableValue';

export const LIMIT_WARNING_MS = 5 * 60_000;
export const CHECKPOINT_INTERVAL_MS = 5_000;
/** Recorders fail silently on a full disk, and the timeline must still be saved. */
export const MIN_FREE_BYTES = 20 * 1024 * 1024;

export type RecordedSession = Pick<Session, 'id' | 'ownerId' | 'deckId' | 'title'>;

export interface RecorderNotice {
  sessionId: string;
  kind: 'appClosed' | 'interrupted' | 'storageFull' | 'startFailed' | 'limitNear' | 'limitReached';
}

export interface RecordingControllerOptions {
  audioRecorder: AudioRecorder;
  fileSystem: FileSystem;
  store: LocalRecordingStore;
  createId(): string;
  getNotificationTitle(): string;
  /** Neither platform lets an app open the microphone from the background. */
  isAppActive(): boolean;
  /** Receives failures that lose nothing and need no action from the presenter. */
  logError(error: unknown): void;
}

interface Capture {
  session: RecordedSession;
  recordingId: string;
  segment: ActiveSegment;
  /** The length of the recording before this segment. */
  offsetMs: number;
  checkpointMs: number;
}

/** Owns the microphone and the local recordings that are still open. It needs no network. */
export class RecordingController {
  /** Null unless audio is being captured. `elapsedMs` counts the whole recording. */
  readonly meter = new ObservableValue<{ elapsedMs: number; level: number } | null>(null);
  readonly notice = new ObservableValue<RecorderNotice | null>(null);

  private capture: Capture | null = null;
  private readonly slideIndexBySessionId = new Map<string, number>();
  private pendingTask: Promise<void> = Promise.resolve();

  constructor(private readonly options: RecordingControllerOptions) {}

  /** Marks as paused what the previous process was capturing when it was killed. */
  recoverAfterRestart(): Promise<void> {
    return this.enqueueTask(async () => {
      const { store } = this.options;
      for (const { id, sessionId, phase } of store.listRecordings()) {
        if (phase !== 'capturing' || id === this.capture?.recordingId) continue;
        store.updateRecording(id, { phase: 'paused' });
        this.notice.setValue({ sessionId, kind: 'appClosed' });
      }
    });
  }

  /** Starts a recording of `session`, or resumes its paused one. A failure becomes a notice. */
  startCapture(session: RecordedSession): Promise<void> {
    return this.enqueueTask(async () => {
      if (this.capture?.session.id === session.id) return;
      this.notice.setValue(null);
      await this.closeSegment();
      await this.openSegment(session);
    });
  }

  pauseCapture(): Promise<void> {
    return this.enqueueTask(() => this.closeSegment());
  }

  /** Closes the open recording of the session, if there is one, so that it is uploaded. */
  finishRecording(sessionId: string): Promise<void> {
    return this.enqueueTask(async () => {
      if (this.capture?.session.id === sessionId) await this.closeSegment();
      const recording = this.findOpenRecording(sessionId);
      if (recording) this.options.store.updateRecording(recording.id, { phase: 'finished' });
    });
  }

  /** Call it for every slide that is shown, also while nothing is being captured. */
  logSlide(sessionId: string, slideIndex: number): void {
    if (this.slideIndexBySessionId.get(sessionId) === slideIndex) return;
    this.slideIndexBySessionId.set(sessionId, slideIndex);
    const { capture } = this;
    if (capture?.session.id !== sessionId) return;
    this.savePosition(capture);

    // A new file costs a moment of audio, so it begins where a speaker usually draws breath.
    if (this.isRotationDue(capture) && this.options.isAppActive()) {
      void this.enqueueTask(async () => {
        if (this.capture !== capture) return;
        await this.closeSegment();
        await this.openSegment(capture.session);
      });
    }
  }

  /** Tasks run one at a time, so a double tap cannot open the microphone twice. */
  private enqueueTask(task: () => Promise<void>): Promise<void> {
    this.pendingTask = this.pendingTask.then(task).catch(this.options.logError);
    return this.pendingTask;
  }

  private findOpenRecording(sessionId: string): LocalRecording | undefined {
    return this.options.store
      .listRecordings()
      .find((recording) => recording.sessionId === sessionId && isOpen(recording));
  }

  /** A recording that is full is finished, and the talk continues in a new one. */
  private prepareRecording(session: RecordedSession): LocalRecording {
    const { store, createId } = this.options;
    const openRecording = this.findOpenRecording(session.id);
    if (openRecording && !isFull(openRecording)) return openRecording;
    if (openRecording) store.updateRecording(openRecording.id, { phase: 'finished' });

    const { id: sessionId, ownerId, deckId, title } = session;
    const identity = { id: createId(), ownerId, sessionId, deckId, title, recordedAt: Date.now() };
    const recording: LocalRecording = { ...identity, phase: 'paused', segments: [] };
    store.addRecording(recording);
    return recording;
  }

  private async openSegment(session: RecordedSession): Promise<void> {
    const { audioRecorder, fileSystem, store, createId } = this.options;
    if (await this.isStorageFull()) {
      this.notice.setValue({ sessionId: session.id, kind: 'storageFull' });
      return;
    }
    const { id: recordingId, segments } = this.prepareRecording(session);
    const newSegment = {
      fileName: `${createId()}.${audioRecorder.fileExtension}`,
      durationMs: 0,
      slideTimeline: [{ index: this.slideIndexBySessionId.get(session.id) ?? 0, atMs: 0 }],
    };
    // Stored before the file exists, so that a kill cannot leave audio that nothing refers to.
    store.updateRecording(recordingId, { phase: 'capturing', segments: [...segments, newSegment] });
    try {
      await fileSystem.createDirectory(getLocalAudioDirectory(fileSystem, recordingId));
      const segment = await audioRecorder.startSegment({
        filePath: getLocalSegmentPath(fileSystem, recordingId, newSegment),
        notificationTitle: this.options.getNotificationTitle(),
        onProgress: (progress) => this.handleProgress(progress),
        onInterruption: () => this.stopWithNotice('interrupted'),
      });
      const offsetMs = sumDurationsMs(segments);
      this.capture = { session, recordingId, segment, offsetMs, checkpointMs: 0 };
      this.meter.setValue({ elapsedMs: offsetMs, level: 0 });
      // The slide may have changed while the microphone was opening.
      this.savePosition(this.capture);
    } catch (error) {
      this.options.logError(error);
      if (segments.length === 0) store.removeRecording(recordingId);
      else store.updateRecording(recordingId, { phase: 'paused', segments });
      this.notice.setValue({ sessionId: session.id, kind: 'startFailed' });
    }
  }

  private async closeSegment(): Promise<void> {
    const { capture } = this;
    if (!capture) return;
    this.savePosition(capture);
    this.capture = null;
    this.meter.setValue(null);
    // If closing fails, the frames that are already written are uploaded all the same.
    await capture.segment.stop().catch(this.options.logError);
    this.options.store.updateRecording(capture.recordingId, { phase: 'paused' });
  }

  private savePosition({ session, segment, offsetMs }: Capture): void {
    const recording = this.findOpenRecording(session.id);
    if (!recording) return;
    const positionMs = Math.min(segment.getPositionMs(), MAX_RECORDING_DURATION_MS - offsetMs);
    const slideIndex = isFull(recording) ? undefined : this.slideIndexBySessionId.get(session.id);
    const segments = advanceLastSegment(recording.segments, positionMs, slideIndex);
    this.options.store.updateRecording(recording.id, { segments });
  }

  private isRotationDue({ session, segment }: Capture): boolean {
    const recording = this.findOpenRecording(session.id);
    const rotationMs = this.options.audioRecorder.segmentRotationMs ?? Infinity;
    return segment.getPositionMs() >= rotationMs || (!!recording && isFull(recording));
  }

  private handleProgress({ positionMs, level }: SegmentProgress): void {
    const { capture } = this;
    if (!capture) return;
    const elapsedMs = capture.offsetMs + positionMs;
    const previousElapsedMs = this.meter.getValue()?.elapsedMs ?? 0;
    const warningTimeMs = MAX_RECORDING_DURATION_MS - LIMIT_WARNING_MS;
    this.meter.setValue({ elapsedMs, level });

    if (elapsedMs >= MAX_RECORDING_DURATION_MS) {
      this.stopWithNotice('limitReached');
      void this.finishRecording(capture.session.id);
    } else if (previousElapsedMs < warningTimeMs && elapsedMs >= warningTimeMs) {
      this.notice.setValue({ sessionId: capture.session.id, kind: 'limitNear' });
    }
    if (positionMs - capture.checkpointMs >= CHECKPOINT_INTERVAL_MS) {
      capture.checkpointMs = positionMs;
      this.savePosition(capture);
      void this.isStorageFull().then((isOut) => isOut && this.stopWithNotice('storageFull'));
    }
  }

  /** If the free space is unknown, recording goes on. */
  private async isStorageFull(): Promise<boolean> {
    try {
      return (await this.options.fileSystem.getFreeBytes()) < MIN_FREE_BYTES;
    } catch (error) {
      this.options.logError(error);
      return false;
    }
  }

  private stopWithNotice(kind: RecorderNotice['kind']): void {
    const { capture } = this;
    void this.enqueueTask(async () => {
      if (!capture || this.capture !== capture) return;
      await this.closeSegment();
      this.notice.setValue({ sessionId: capture.session.id, kind });
    });
  }
}
