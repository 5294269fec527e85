import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import {
  getMediaFileUrl,
  getSlideImageUrl,
  type SlideImageWidth,
} from '@cuelight/domain/mediaPaths';
import {
  UploadError,
  type MediaStore,
  type UploadErrorCode,
  type UploadProgress,
  type UploadProgressListener,
} from '../src/services/media/MediaStore';
import type { FakeFileSystem } from './fakes/FakeFileSystem';

interface HeldUpload {
  totalBytes: number;
  onProgress: UploadProgressListener | undefined;
  release: () => void;
  fail: (error: UploadError) => void;
}

/**
 * Keeps uploaded files in a local directory, and lets a screen test hold, advance and fail an
 * upload. Cloud Functions cannot see these files: a test that converts or renders needs
 * `TusMediaStore` and the real media server.
 */
export class FakeMediaStore implements MediaStore {
  /** The remote path of every upload that was started or resumed, in order. */
  readonly startedPaths: string[] = [];

  private readonly queuedLocalPaths = new Map<string, string>();
  private readonly completions = new Map<string, Promise<void>>();
  private readonly heldUploads = new Map<string, HeldUpload>();
  private directory: Promise<string> | undefined;
  private isHolding = false;
  private nextErrorCode: UploadErrorCode | null = null;

  constructor(
    private readonly fileSystem: FakeFileSystem,
    private readonly mediaUrl: string,
  ) {}

  startUpload(localPath: string, remotePath: string, onProgress?: UploadProgressListener) {
    this.queuedLocalPaths.set(remotePath, localPath);
    return this.resume(remotePath, onProgress);
  }

  resume(uploadId: string, onProgress?: UploadProgressListener): Promise<void> {
    const completion =
      this.completions.get(uploadId) ??
      this.transfer(uploadId, onProgress).finally(() => this.completions.delete(uploadId));
    this.completions.set(uploadId, completion);
    return completion;
  }

  async cancel(uploadId: string): Promise<void> {
    this.queuedLocalPaths.delete(uploadId);
    this.heldUploads.get(uploadId)?.fail(new UploadError('cancelled', `Cancelled ${uploadId}`));
  }

  pauseAll(): void {
    this.failHeldUploads('paused');
  }

  async getUrl(path: string): Promise<string> {
    return getMediaFileUrl(this.mediaUrl, path, 'fake');
  }

  getImageUrl(imagePath: string, width: SlideImageWidth): string {
    return getSlideImageUrl(this.mediaUrl, imagePath, width);
  }

  async delete(path: string): Promise<void> {
    await this.cancel(path);
    await rm(await this.getStoredFilePath(path), { force: true });
  }

  /** Uploads stop before their first byte until `releaseUploads`. */
  holdUploads(): void {
    this.isHolding = true;
  }

  releaseUploads(): void {
    this.isHolding = false;
    this.heldUploads.forEach((upload) => upload.release());
  }

  /** Reports `fraction` (0 to 1) of each held upload as sent. */
  reportProgress(fraction: number, isWaitingForNetwork = false): void {
    this.heldUploads.forEach(({ totalBytes, onProgress }) => {
      const sentBytes = Math.round(totalBytes * fraction);
      const progress: UploadProgress = { sentBytes, totalBytes, isWaitingForNetwork };
      onProgress?.(progress);
    });
  }

  failHeldUploads(code: UploadErrorCode): void {
    this.heldUploads.forEach((upload) => upload.fail(new UploadError(code, `Simulated ${code}`)));
  }

  failNextUpload(code: UploadErrorCode): void {
    this.nextErrorCode = code;
  }

  async getStoredFilePath(remotePath: string): Promise<string> {
    this.directory ??= mkdtemp(join(tmpdir(), 'cuelight-fake-media-'));
    return join(await this.directory, remotePath);
  }

  private async transfer(remotePath: string, onProgress?: UploadProgressListener): Promise<void> {
    const path = this.queuedLocalPaths.get(remotePath);
    if (path === undefined) {
      throw new UploadError('notQueued', `uploadId ${remotePath} is not queued`);
    }
    const totalBytes = await this.fileSystem.getFileSize(path).catch((cause: unknown) => {
      throw new UploadError('unreadableFile', `Cannot read localPath ${path}`, { cause });
    });
    this.startedPaths.push(remotePath);

    const errorCode = this.nextErrorCode;
    this.nextErrorCode = null;
    if (errorCode !== null) throw new UploadError(errorCode, `Simulated ${errorCode}`);

    onProgress?.({ sentBytes: 0, totalBytes, isWaitingForNetwork: false });
    if (this.isHolding) {
      await new Promise<void>((release, fail) => {
        this.heldUploads.set(remotePath, { totalBytes, onProgress, release, fail });
      }).finally(() => this.heldUploads.delete(remotePath));
    }

    const content = this.fileSystem.readFile(path);
    const storedFilePath = await this.getStoredFilePath(remotePath);
    await mkdir(dirname(storedFilePath), { recursive: true });
    await writeFile(storedFilePath, content);
    this.queuedLocalPaths.delete(remotePath);
    onProgress?.({ sentBytes: totalBytes, totalBytes, isWaitingForNetwork: false });
  }
}
