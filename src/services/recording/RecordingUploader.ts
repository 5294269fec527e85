import { getErrorCode } from '@cuelight/domain/errors';
import { getAudioSegmentPath } from '@cuelight/domain/mediaPaths';
import {
  hasRecordingOperation,
  requestRenderOperation,
  submitRecordingOperation,
} from '@cuelight/domain/operations/recordings';
import { sumByteCounts } from '@cuelight/domain/recordings';
import type { Functions } from 'firebase/functions';
import { callOperation } from '../callOperation';
import type { FileSystem } from '../device/FileSystem';
import type { MediaStore } from '../media/MediaStore';
import {
  getLocalAudioDirectory,
  getLocalSegmentPath,
  type LocalRecording,
  type LocalRecordingStore,
} from './localRecordings';
import { ObservableValue } from './ObservableValue';

export type UploadState =
  | { status: 'sending'; fraction: number; isWaitingForNetwork: boolean }
  /** The server could not be reached. The caller repeats the upload. */
  | { status: 'unreachable' }
  | { status: 'failed'; error: unknown };

interface RecordingUploaderOptions {
  fileSystem: FileSystem;
  mediaStore: MediaStore;
  functions: Functions;
  store: LocalRecordingStore;
}

/** Moves finished recordings to the server. Every step is idempotent, so a restart repeats them. */
export class RecordingUploader {
  /** By recording id. A recording that is not being uploaded has no entry. */
  readonly states = new ObservableValue<Record<string, UploadState | undefined>>({});

  constructor(private readonly options: RecordingUploaderOptions) {}

  /** Does nothing if the upload is running. A failure is published in `states`. */
  async uploadRecording(recording: LocalRecording): Promise<void> {
    const { id } = recording;
    if (this.states.getValue()[id]?.status === 'sending') return;
    this.setState(id, { status: 'sending', fraction: 0, isWaitingForNetwork: false });
    try {
      await this.submitAndSend(recording);
      this.setState(id, undefined);
    } catch (error) {
      const isUnreachable = getErrorCode(error) === 'unavailable';
      this.setState(id, isUnreachable ? { status: 'unreachable' } : { status: 'failed', error });
    }
  }

  /** The entry goes after the files, so a deletion that fails midway can be repeated. */
  async deleteLocalAudio({ id, ownerId, segments }: LocalRecording): Promise<void> {
    const { fileSystem, mediaStore, store } = this.options;
    for (const index of segments.keys()) {
      await mediaStore.cancel(getAudioSegmentPath(ownerId, id, index));
    }
    await fileSystem.deletePath(getLocalAudioDirectory(fileSystem, id));
    store.removeRecording(id);
  }

  /** For a submitted recording that the presenter has since deleted on another device. */
  async deleteLocalAudioIfOrphaned(recording: LocalRecording): Promise<void> {
    const input = { recordingId: recording.id };
    const { exists } = await callOperation(this.options.functions, hasRecordingOperation, input);
    if (!exists) await this.deleteLocalAudio(recording);
  }

  private setState(recordingId: string, state: UploadState | undefined): void {
    this.states.setValue({ ...this.states.getValue(), [recordingId]: state });
  }

  /** Leaves out segments whose recorder was killed before it wrote anything. */
  private async measureSegments({ id, segments }: LocalRecording) {
    const { fileSystem } = this.options;
    const measuredSegments = [];
    for (const segment of segments) {
      const path = getLocalSegmentPath(fileSystem, id, segment);
      const byteCount = (await fileSystem.hasPath(path)) ? await fileSystem.getFileSize(path) : 0;
      if (byteCount > 0) measuredSegments.push({ ...segment, path, byteCount });
    }
    return measuredSegments;
  }

  private async submitAndSend(recording: LocalRecording): Promise<void> {
    const { functions, mediaStore, store } = this.options;
    const { id: recordingId, ownerId, sessionId } = recording;
    const segments = await this.measureSegments(recording);

    if (recording.phase === 'finished') {
      if (segments.length === 0) return this.deleteLocalAudio(recording);
      await callOperation(functions, submitRecordingOperation, {
        recordingId,
        sessionId,
        recordedAtMs: recording.recordedAt,
        segments: segments.map(({ path, fileName, ...segment }) => segment),
      });
      store.updateRecording(recordingId, { phase: 'submitted' });
    }

    const totalBytes = sumByteCounts(segments);
    for (const [index, { path }] of segments.entries()) {
      const earlierBytes = sumByteCounts(segments.slice(0, index));
      const remotePath = getAudioSegmentPath(ownerId, recordingId, index);
      await mediaStore.startUpload(path, remotePath, ({ sentBytes, isWaitingForNetwork }) => {
        const fraction = (earlierBytes + sentBytes) / totalBytes;
        this.setState(recordingId, { status: 'sending', fraction, isWaitingForNetwork });
      });
    }

    await callOperation(functions, requestRenderOperation, { recordingId });
    store.updateRecording(recordingId, { phase: 'uploaded' });
  }
}
