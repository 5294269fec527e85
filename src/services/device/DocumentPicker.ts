export interface PickedDocument {
  /** The name that the user knows the file by, with its extension. */
  fileName: string;
  /** A copy under `FileSystem.cacheDirectory`. The caller moves or deletes it. */
  path: string;
  /** Measured on the copy, because cloud providers may report no size. */
  sizeBytes: number;
}

export interface DocumentPicker {
  /**
   * Offers PDF, PowerPoint and Keynote files, but providers may ignore the filter. Resolves to
   * `null` if the user cancels, and rejects if the file cannot be copied.
   */
  pickDeckFile(): Promise<PickedDocument | null>;
}
