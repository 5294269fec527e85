export interface SegmentProgress {
  /** Audio time since the start of the segment. */
  positionMs: number;
  /** Input level from 0 (silence) to 1 (full scale). */
  level: number;
}

export interface SegmentOptions {
  /** Path of the file to create. Its directory must exist. */
  filePath: string;
  /** Text of the notification that Android shows while the microphone is in use. */
  notificationTitle: string;
  /** Called several times a second, also while the app is in the background. */
  onProgress(progress: SegmentProgress): void;
  /** Called when capture cannot continue, as during a call. The caller must still call `stop`. */
  onInterruption(): void;
}

/** One uninterrupted capture into one file. */
export interface ActiveSegment {
  /** Audio time at the moment of the call, between progress events too. */
  getPositionMs(): number;
  /** Closes the file and releases the microphone. */
  stop(): Promise<void>;
}

/**
 * Captures the microphone in segments. A pause ends a segment and a resume starts the next one,
 * so timing errors cannot accumulate across pauses and a damaged file affects one segment only.
 */
export interface AudioRecorder {
  /**
   * Segment length after which the caller should start a new file at the next slide change, or
   * null when a file is known to stay readable after the process is killed.
   */
  readonly segmentRotationMs: number | null;
  /** File name extension without the dot. On iOS it selects the container format. */
  readonly fileExtension: string;
  startSegment(options: SegmentOptions): Promise<ActiveSegment>;
}
