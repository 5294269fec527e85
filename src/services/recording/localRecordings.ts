import {
  countSlideChanges,
  MAX_SEGMENT_COUNT,
  MAX_SLIDE_CHANGE_COUNT,
  type SlideChange,
} from '@cuelight/domain/recordings';
import type { FileSystem } from '../device/FileSystem';

export interface LocalSegment {
  fileName: string;
  /** While the segment is being captured, its length at the last checkpoint. */
  durationMs: number;
  slideTimeline: SlideChange[];
}

/**
 * `capturing` and `paused` alternate until the recording is `finished`. It is `submitted` once the
 * server has its document, and `uploaded` once the server has its audio and is asked to render.
 */
export type LocalPhase = 'capturing' | 'paused' | 'finished' | 'submitted' | 'uploaded';

/** A recording whose audio is on this phone. It is kept until the server's video is ready. */
export interface LocalRecording {
  id: string;
  ownerId: string;
  sessionId: string;
  deckId: string | null;
  title: string;
  recordedAt: number;
  phase: LocalPhase;
  segments: LocalSegment[];
}

/** Persistent storage for the signed-in account's local recordings. */
export interface LocalRecordingStore {
  listRecordings(): LocalRecording[];
  addRecording(recording: LocalRecording): void;
  /** Does nothing if the recording was removed. */
  updateRecording(id: string, changes: Partial<Pick<LocalRecording, 'phase' | 'segments'>>): void;
  removeRecording(id: string): void;
}

export function isOpen({ phase }: LocalRecording): boolean {
  return phase === 'capturing' || phase === 'paused';
}

export function isAwaitingUpload({ phase }: LocalRecording): boolean {
  return phase === 'finished' || phase === 'submitted';
}

export function isKnownToServer({ phase }: LocalRecording): boolean {
  return phase === 'submitted' || phase === 'uploaded';
}

/** True if the server would refuse one more segment or slide change. */
export function isFull({ segments }: LocalRecording): boolean {
  return (
    segments.length >= MAX_SEGMENT_COUNT || countSlideChanges(segments) >= MAX_SLIDE_CHANGE_COUNT
  );
}

/** Extends the last segment to `positionMs`, where `slideIndex` is on screen. */
export function advanceLastSegment(
  segments: LocalSegment[],
  positionMs: number,
  slideIndex?: number,
): LocalSegment[] {
  const segment = segments.at(-1);
  if (!segment) return segments;
  // A position between progress events is an estimate, and the next one can be slightly earlier.
  const durationMs = Math.max(segment.durationMs, Math.round(positionMs));
  const isNewSlide = slideIndex !== undefined && slideIndex !== segment.slideTimeline.at(-1)?.index;
  const slideTimeline = isNewSlide
    ? [...segment.slideTimeline, { index: slideIndex, atMs: durationMs }]
    : segment.slideTimeline;
  return [...segments.slice(0, -1), { ...segment, durationMs, slideTimeline }];
}

/** Outside the account directories, which are deleted at sign-out. */
export function getLocalAudioDirectory(fileSystem: FileSystem, recordingId: string): string {
  return `${fileSystem.documentDirectory}/recordings/${recordingId}`;
}

export function getLocalSegmentPath(
  fileSystem: FileSystem,
  recordingId: string,
  segment: LocalSegment,
): string {
  return `${getLocalAudioDirectory(fileSystem, recordingId)}/${segment.fileName}`;
}
