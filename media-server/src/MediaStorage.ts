import type { Readable } from 'node:stream';

import type { DataStore } from '@tus/server';
import type { Response } from 'express';

/** All storage access of the routes, so that an object store can replace the disk. */
export interface MediaStorage {
  /** Holds unfinished uploads, under the ids that `getTusUploadId` gives. */
  readonly uploadStore: DataStore;

  /** Durably moves the finished upload to `path`. Accepts an upload that was already moved. */
  commitUpload(path: string): Promise<void>;
  deleteAbandonedUploads(modifiedBeforeMs: number): Promise<void>;

  hasSpaceFor(byteCount: number): Promise<boolean>;
  hasFile(path: string): Promise<boolean>;
  readFile(path: string): Promise<Buffer>;
  /** Atomic: a failure leaves the previous file, or none. */
  writeFile(path: string, content: Readable): Promise<void>;
  copyFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Answers GET and HEAD, including `Range` and conditional requests. */
  sendFile(path: string, response: Response, cacheControl: string): void;
  /** Deletes the file or directory `prefix`, and the unfinished uploads to it. */
  deletePrefix(prefix: string): Promise<void>;
}
