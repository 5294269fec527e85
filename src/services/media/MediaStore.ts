import type { SlideImageWidth } from '@cuelight/domain/mediaPaths';

export interface UploadProgress {
  sentBytes: number;
  totalBytes: number;
  /** True while the network or the server is unreachable; the upload continues by itself. */
  isWaitingForNetwork: boolean;
}

export type UploadProgressListener = (progress: UploadProgress) => void;

export type UploadErrorCode =
  /** `cancel` or `pauseAll` was called. */
  | 'cancelled'
  | 'paused'
  /** The local file is missing or cannot be read. */
  | 'unreadableFile'
  /** The server's disk is full. The bytes sent so far are kept, and `resume` continues. */
  | 'storageFull'
  /** The server refuses this path or size, for example because the deck was deleted. */
  | 'refused'
  /** `resume` was given an id that is not queued. */
  | 'notQueued';

export class UploadError extends Error {
  constructor(
    readonly code: UploadErrorCode,
    message: string,
    options?: { cause: unknown },
  ) {
    super(message, options);
    this.name = 'UploadError';
  }
}

/** Remote paths come from `@cuelight/domain/mediaPaths`. An upload's id is its remote path. */
export interface MediaStore {
  /**
   * Queues the upload and resolves once the server has stored the whole file. Network failures are
   * retried without limit; any other failure rejects with an `UploadError`. The call is idempotent:
   * repeating it joins the running upload or continues from the server's offset.
   */
  startUpload(
    localPath: string,
    remotePath: string,
    onProgress?: UploadProgressListener,
  ): Promise<void>;

  /** Continues a queued upload after a restart or a failure. Settles as `startUpload` does. */
  resume(uploadId: string, onProgress?: UploadProgressListener): Promise<void>;

  /** Stops the upload and removes it from the queue. Works offline. */
  cancel(uploadId: string): Promise<void>;

  /** Stops every running upload and leaves it queued, as needed at sign-out. */
  pauseAll(): void;

  /** The URL of one of the user's files. For a private file it is signed and expires. */
  getUrl(path: string): Promise<string>;

  /** The permanent URL of a slide image or thumbnail. Needs no network. */
  getImageUrl(imagePath: string, width: SlideImageWidth): string;

  /** Deletes an uploaded file that its deck or recording has not started processing. */
  delete(path: string): Promise<void>;
}
