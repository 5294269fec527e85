export interface FileEntry {
  name: string;
  path: string;
  isDirectory: boolean;
  sizeBytes: number;
}

export interface FileRange {
  path: string;
  offset: number;
  length: number;
}

export interface RangeUploadRequest extends FileRange {
  url: string;
  method: 'PATCH' | 'POST' | 'PUT';
  headers: Record<string, string>;
  /** `sentBytes` counts from the start of the range. */
  onProgress?: (sentBytes: number) => void;
  signal?: AbortSignal;
}

export interface RangeUploadResponse {
  status: number;
  /** Header names are lower case. */
  headers: Record<string, string>;
  body: string;
}

export interface DownloadRequest {
  url: string;
  destinationPath: string;
  signal?: AbortSignal;
}

/** The app's private files. Paths are absolute, use `/`, and have no `file://` prefix. */
export interface FileSystem {
  /**
   * Kept until the app deletes it. iOS moves this directory when the app is updated, so persist
   * paths relative to it.
   */
  readonly documentDirectory: string;
  /** The operating system may empty this directory while the app is not running. */
  readonly cacheDirectory: string;

  hasPath(path: string): Promise<boolean>;
  /** Rejects if the file is missing. */
  getFileSize(path: string): Promise<number>;
  getFreeBytes(): Promise<number>;
  /** A URI that `Image` and the video player can load. */
  getFileUri(path: string): Promise<string>;

  /** Creates missing parent directories too, and accepts an existing directory. */
  createDirectory(path: string): Promise<void>;
  /** Resolves to an empty list if the directory is missing. */
  listDirectory(path: string): Promise<FileEntry[]>;
  /** Deletes a file, or a directory with its contents. Accepts a missing path. */
  deletePath(path: string): Promise<void>;
  /** Replaces any file at `destinationPath`, whose directory must exist. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;

  /** Reads UTF-8. Rejects if the file is missing. */
  readTextFile(path: string): Promise<string>;
  /** Writes UTF-8, replacing any existing file. The directory must exist. */
  writeTextFile(path: string, text: string): Promise<void>;

  /**
   * Sends one range of a file as the raw request body, without loading the rest of the file.
   * Resolves for every HTTP status; rejects on a network failure or an abort.
   */
  uploadRange(request: RangeUploadRequest): Promise<RangeUploadResponse>;
  /**
   * Rejects unless the status is 200, and then leaves no partial file at `destinationPath`, whose
   * directory must exist.
   */
  downloadFile(request: DownloadRequest): Promise<void>;
}
