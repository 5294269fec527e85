import { randomUUID } from 'node:crypto';
import { createReadStream, createWriteStream } from 'node:fs';
import { mkdir, open, readdir, readFile, rename, rm, stat, statfs } from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

import { getTusUploadId } from '@cuelight/domain/mediaPaths';
import { FileStore } from '@tus/file-store';
import type { Response } from 'express';

import { hasErrorCode } from './errors';
import type { MediaStorage } from './MediaStorage';

async function statIfPresent(filePath: string) {
  try {
    return await stat(filePath);
  } catch (error) {
    if (hasErrorCode(error, 'ENOENT', 'ENOTDIR')) {
      return null;
    }
    throw error;
  }
}

async function flushFile(filePath: string): Promise<void> {
  const handle = await open(filePath, 'r+');
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

/**
 * Keeps finished files under `files/` and incomplete ones under `uploads/`. A file reaches `files/`
 * only by a rename, so neither a crash nor a full disk leaves a truncated file there.
 */
export class DiskStorage implements MediaStorage {
  readonly uploadStore: FileStore;

  private constructor(
    private readonly fileDirectory: string,
    private readonly uploadDirectory: string,
    private readonly reservedBytes: number,
  ) {
    this.uploadStore = new FileStore({ directory: uploadDirectory });
  }

  static async create(dataDirectory: string, reservedBytes: number): Promise<DiskStorage> {
    const fileDirectory = resolve(dataDirectory, 'files');
    const uploadDirectory = resolve(dataDirectory, 'uploads');
    await mkdir(fileDirectory, { recursive: true });
    await mkdir(uploadDirectory, { recursive: true });
    return new DiskStorage(fileDirectory, uploadDirectory, reservedBytes);
  }

  async commitUpload(path: string): Promise<void> {
    const uploadId = getTusUploadId(path);
    try {
      await this.publishFile(join(this.uploadDirectory, uploadId), path);
      await this.uploadStore.configstore.delete(uploadId);
    } catch (error) {
      const wasCommittedConcurrently = hasErrorCode(error, 'ENOENT') && (await this.hasFile(path));
      if (!wasCommittedConcurrently) {
        throw error;
      }
    }
  }

  // FileStore.deleteExpired skips what a crash leaves: complete, unpaired and temporary files.
  async deleteAbandonedUploads(modifiedBeforeMs: number): Promise<void> {
    for (const fileName of await readdir(this.uploadDirectory)) {
      const filePath = join(this.uploadDirectory, fileName);
      const stats = await statIfPresent(filePath);
      if (stats && stats.mtimeMs < modifiedBeforeMs) {
        await rm(filePath, { force: true });
      }
    }
  }

  async hasSpaceFor(byteCount: number): Promise<boolean> {
    const { bavail, bsize } = await statfs(this.fileDirectory);
    return bavail * bsize - byteCount > this.reservedBytes;
  }

  async hasFile(path: string): Promise<boolean> {
    const stats = await statIfPresent(join(this.fileDirectory, path));
    return stats?.isFile() ?? false;
  }

  readFile(path: string): Promise<Buffer> {
    return readFile(join(this.fileDirectory, path));
  }

  async writeFile(path: string, content: Readable): Promise<void> {
    const temporaryPath = join(this.uploadDirectory, `${randomUUID()}.tmp`);
    try {
      await pipeline(content, createWriteStream(temporaryPath));
      await this.publishFile(temporaryPath, path);
    } finally {
      await rm(temporaryPath, { force: true });
    }
  }

  async copyFile(sourcePath: string, destinationPath: string): Promise<void> {
    await this.writeFile(destinationPath, createReadStream(join(this.fileDirectory, sourcePath)));
  }

  sendFile(path: string, response: Response, cacheControl: string): void {
    response.sendFile(path, {
      root: this.fileDirectory,
      headers: { 'Cache-Control': cacheControl },
    });
  }

  async deletePrefix(prefix: string): Promise<void> {
    const uploadId = getTusUploadId(prefix);
    const childUploadIdPrefix = getTusUploadId(`${prefix}/`);
    for (const fileName of await readdir(this.uploadDirectory)) {
      // FileStore keeps an upload's state in `{id}.json` beside its bytes.
      const isExactMatch = fileName === uploadId || fileName === `${uploadId}.json`;
      if (isExactMatch || fileName.startsWith(childUploadIdPrefix)) {
        await rm(join(this.uploadDirectory, fileName), { force: true });
      }
    }
    await rm(join(this.fileDirectory, prefix), { recursive: true, force: true, maxRetries: 3 });
  }

  private async publishFile(temporaryPath: string, path: string): Promise<void> {
    const filePath = join(this.fileDirectory, path);
    await flushFile(temporaryPath);
    await mkdir(dirname(filePath), { recursive: true });
    await rename(temporaryPath, filePath);
  }
}
