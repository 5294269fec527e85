import {
  getMediaFileUrl,
  getSlideImageUrl,
  type SlideImageWidth,
} from '@cuelight/domain/mediaPaths';
import {
  authorizeDownloadOperation,
  authorizeUploadOperation,
  deleteUploadedFileOperation,
} from '@cuelight/domain/operations/media';
import type { Functions } from 'firebase/functions';
import * as z from 'zod';
import { callOperation } from '../callOperation';
import type { FileSystem } from '../device/FileSystem';
import type { NetworkMonitor } from '../device/NetworkMonitor';
import { UploadError, type MediaStore, type UploadProgressListener } from './MediaStore';
import { uploadWithRetries } from './uploadWithRetries';

/** AsyncStorage and localStorage both fit. */
export interface QueueStorage {
  getItem(key: string): Promise<string | null> | string | null;
  setItem(key: string, value: string): Promise<void> | void;
  removeItem(key: string): Promise<void> | void;
}

export interface TusMediaStoreOptions {
  mediaUrl: string;
  functions: Functions;
  fileSystem: Pick<FileSystem, 'documentDirectory' | 'getFileSize' | 'uploadRange'>;
  networkMonitor: NetworkMonitor;
  queueStorage: QueueStorage;
}

interface RunningUpload {
  completion: Promise<void>;
  listeners: Set<UploadProgressListener>;
  stop: (code: 'cancelled' | 'paused') => void;
}

const queueEntrySchema = z.object({ localPath: z.string(), documentDirectory: z.string() });

const getQueueKey = (uploadId: string) => `uploadQueue:${uploadId}`;

/** Uploads to the media server over tus, with tokens from Cloud Functions. */
export class TusMediaStore implements MediaStore {
  private readonly runningUploads = new Map<string, RunningUpload>();

  constructor(private readonly options: TusMediaStoreOptions) {}

  startUpload(
    localPath: string,
    remotePath: string,
    onProgress?: UploadProgressListener,
  ): Promise<void> {
    return this.joinUpload(remotePath, () => this.enqueue(localPath, remotePath), onProgress);
  }

  resume(uploadId: string, onProgress?: UploadProgressListener): Promise<void> {
    return this.joinUpload(uploadId, () => this.getQueuedLocalPath(uploadId), onProgress);
  }

  async cancel(uploadId: string): Promise<void> {
    this.runningUploads.get(uploadId)?.stop('cancelled');
    await this.options.queueStorage.removeItem(getQueueKey(uploadId));
  }

  pauseAll(): void {
    this.runningUploads.forEach((upload) => upload.stop('paused'));
  }

  async getUrl(path: string): Promise<string> {
    const { functions, mediaUrl } = this.options;
    const { token } = await callOperation(functions, authorizeDownloadOperation, { path });
    return getMediaFileUrl(mediaUrl, path, token);
  }

  getImageUrl(imagePath: string, width: SlideImageWidth): string {
    return getSlideImageUrl(this.options.mediaUrl, imagePath, width);
  }

  async delete(path: string): Promise<void> {
    await this.cancel(path);
    await callOperation(this.options.functions, deleteUploadedFileOperation, { path });
  }

  private async enqueue(localPath: string, remotePath: string): Promise<string> {
    const { queueStorage, fileSystem } = this.options;
    const entry = { localPath, documentDirectory: fileSystem.documentDirectory };
    await queueStorage.setItem(getQueueKey(remotePath), JSON.stringify(entry));
    return localPath;
  }

  private async getQueuedLocalPath(uploadId: string): Promise<string> {
    const { queueStorage, fileSystem } = this.options;
    const json = await queueStorage.getItem(getQueueKey(uploadId));
    if (json === null) {
      throw new UploadError('notQueued', `uploadId ${uploadId} is not queued`);
    }
    // iOS moves the document directory when the app is updated.
    const { localPath, documentDirectory } = queueEntrySchema.parse(JSON.parse(json));
    return localPath.startsWith(documentDirectory)
      ? fileSystem.documentDirectory + localPath.slice(documentDirectory.length)
      : localPath;
  }

  private joinUpload(
    remotePath: string,
    getLocalPath: () => Promise<string>,
    onProgress?: UploadProgressListener,
  ): Promise<void> {
    const upload = this.runningUploads.get(remotePath) ?? this.runUpload(remotePath, getLocalPath);
    if (onProgress) {
      upload.listeners.add(onProgress);
    }
    return upload.completion;
  }

  private runUpload(remotePath: string, getLocalPath: () => Promise<string>): RunningUpload {
    const controller = new AbortController();
    const listeners = new Set<UploadProgressListener>();
    let rejectCompletion: (error: UploadError) => void;

    const unregister = () => {
      listeners.clear();
      if (this.runningUploads.get(remotePath) === upload) {
        this.runningUploads.delete(remotePath);
      }
    };
    const upload: RunningUpload = {
      listeners,
      completion: new Promise((resolve, reject) => {
        rejectCompletion = reject;
        getLocalPath()
          .then((localPath) => this.transfer(localPath, remotePath, listeners, controller.signal))
          .finally(unregister)
          .then(resolve, reject);
      }),
      // Rejects at once, because a token request in flight cannot be aborted.
      stop: (code) => {
        unregister();
        controller.abort();
        rejectCompletion(new UploadError(code, `The upload to ${remotePath} was ${code}`));
      },
    };
    this.runningUploads.set(remotePath, upload);
    return upload;
  }

  private async transfer(
    localPath: string,
    remotePath: string,
    listeners: Set<UploadProgressListener>,
    signal: AbortSignal,
  ): Promise<void> {
    const { functions, queueStorage, ...connection } = this.options;
    await uploadWithRetries({
      ...connection,
      localPath,
      remotePath,
      signal,
      onProgress: (progress) => listeners.forEach((listener) => listener(progress)),
      authorize: async (size) => {
        const input = { path: remotePath, size };
        return (await callOperation(functions, authorizeUploadOperation, input)).token;
      },
    });
    await queueStorage.removeItem(getQueueKey(remotePath));
  }
}
