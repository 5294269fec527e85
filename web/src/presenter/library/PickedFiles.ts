import type { RangeUploadRequest } from '../../../../src/services/device/FileSystem';
import { sendBlob } from '../../shared/sendBlob';

/** The part of `FileSystem` that an upload needs, over the files that the user picked or dropped. */
export class PickedFiles {
  readonly documentDirectory = '';
  private readonly filesByPath = new Map<string, File>();

  addFile(path: string, file: File): void {
    this.filesByPath.set(path, file);
  }

  removeFile(path: string): void {
    this.filesByPath.delete(path);
  }

  async getFileSize(path: string): Promise<number> {
    const file = this.getFile(path);
    // `size` is cached. Only a read fails for a directory, or a file changed since it was picked.
    await file.slice(0, 1).arrayBuffer();
    return file.size;
  }

  async uploadRange(request: RangeUploadRequest) {
    const { path, offset, length } = request;
    return sendBlob(this.getFile(path).slice(offset, offset + length), request);
  }

  private getFile(path: string): File {
    const file = this.filesByPath.get(path);
    if (!file) throw new Error(`No file was picked for path ${path}`);
    return file;
  }
}
