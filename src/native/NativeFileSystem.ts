import * as fs from '@dr.pogodin/react-native-fs';
import { nanoid } from 'nanoid/non-secure';

import type {
  DownloadRequest,
  FileEntry,
  FileRange,
  FileSystem,
  RangeUploadRequest,
  RangeUploadResponse,
} from '../services/device/FileSystem';
import { convertPathToUri } from './fileUris';
import { uploadFile } from './uploadFile';

export class NativeFileSystem implements FileSystem {
  readonly documentDirectory = fs.DocumentDirectoryPath;
  readonly cacheDirectory = fs.CachesDirectoryPath;

  hasPath(path: string): Promise<boolean> {
    return fs.exists(path);
  }

  async getFileSize(path: string): Promise<number> {
    const fileStatus = await fs.stat(path);
    if (!fileStatus.isFile()) {
      throw new Error(`path ${path} is not a regular file`);
    }
    return fileStatus.size;
  }

  async getFreeBytes(): Promise<number> {
    return (await fs.getFSInfo()).freeSpace;
  }

  async getFileUri(path: string): Promise<string> {
    return convertPathToUri(path);
  }

  createDirectory(path: string): Promise<void> {
    // These directories hold cached or soon uploaded media, which must not fill an iCloud backup.
    return fs.mkdir(path, { NSURLIsExcludedFromBackupKey: true });
  }

  async listDirectory(path: string): Promise<FileEntry[]> {
    const entries = (await fs.exists(path)) ? await fs.readDir(path) : [];
    return entries.map((entry) => ({
      name: entry.name,
      path: `${path}/${entry.name}`,
      isDirectory: entry.isDirectory(),
      sizeBytes: entry.size,
    }));
  }

  async deletePath(path: string): Promise<void> {
    try {
      await fs.unlink(path);
    } catch (error) {
      // The error code for a missing path differs between the platforms.
      if (await fs.exists(path)) {
        throw error;
      }
    }
  }

  async moveFile(sourcePath: string, destinationPath: string): Promise<void> {
    if (!(await fs.exists(sourcePath))) {
      throw new Error(`sourcePath ${sourcePath} does not exist`);
    }
    if (sourcePath !== destinationPath) {
      // iOS refuses to move onto an existing file.
      await this.deletePath(destinationPath);
      await fs.moveFile(sourcePath, destinationPath);
    }
  }

  readTextFile(path: string): Promise<string> {
    return fs.readFile(path, 'utf8');
  }

  async writeTextFile(path: string, text: string): Promise<void> {
    await fs.writeFile(path, text, 'utf8');
  }

  /** A request body can only be a whole file, so the range is first copied to a chunk file. */
  async uploadRange(request: RangeUploadRequest): Promise<RangeUploadResponse> {
    const chunkPath = this.createTemporaryPath('chunk');
    try {
      await fs.writeFile(chunkPath, await this.readRangeAsBase64(request), 'base64');
      return await uploadFile({ ...request, path: chunkPath });
    } finally {
      await this.deletePath(chunkPath);
    }
  }

  async downloadFile({ url, destinationPath, signal }: DownloadRequest): Promise<void> {
    const partialPath = this.createTemporaryPath('download');
    try {
      const status = await runDownload({ url, destinationPath: partialPath, signal });
      if (status !== 200) {
        throw new Error(`The download returned status ${status}, expected 200`);
      }
      await this.moveFile(partialPath, destinationPath);
    } finally {
      await this.deletePath(partialPath);
    }
  }

  private createTemporaryPath(prefix: string): string {
    return `${this.cacheDirectory}/${prefix}-${nanoid()}`;
  }

  private async readRangeAsBase64({ path, offset, length }: FileRange): Promise<string> {
    // `read` fails at the end of a file on Android, and reads to the end for length 0 on iOS.
    const availableLength = Math.min(length, (await this.getFileSize(path)) - offset);
    return availableLength > 0 ? fs.read(path, availableLength, offset, 'base64') : '';
  }
}

/** Resolves to the HTTP status. */
function runDownload({ url, destinationPath, signal }: DownloadRequest): Promise<number> {
  return new Promise((resolve, reject) => {
    const rejectAsAborted = () => reject(new Error('The download was aborted'));
    if (signal?.aborted) {
      rejectAsAborted();
      return;
    }
    const { jobId, promise } = fs.downloadFile({ fromUrl: url, toFile: destinationPath });
    // On iOS, stopDownload does not settle the promise of a task that is not running.
    const abortDownload = () => {
      fs.stopDownload(jobId);
      rejectAsAborted();
    };
    signal?.addEventListener('abort', abortDownload);
    promise
      .finally(() => signal?.removeEventListener('abort', abortDownload))
      .then(({ statusCode }) => resolve(statusCode), reject);
  });
}
