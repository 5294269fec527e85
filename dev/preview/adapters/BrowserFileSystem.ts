import type {
  DownloadRequest,
  FileEntry,
  FileSystem,
  RangeUploadRequest,
  RangeUploadResponse,
} from '../../../src/services/device/FileSystem';
import { sendBlob } from '../../../web/src/shared/sendBlob';

function splitPath(path: string) {
  const separatorIndex = path.lastIndexOf('/');
  return { parentPath: path.slice(0, separatorIndex), name: path.slice(separatorIndex + 1) };
}

async function getDirectoryHandle(path: string, { create = false } = {}) {
  let handle = await navigator.storage.getDirectory();
  for (const [depth, name] of path.split('/').filter(Boolean).entries()) {
    // The document and cache directories always exist on a phone.
    handle = await handle.getDirectoryHandle(name, { create: create || depth === 0 });
  }
  return handle;
}

async function getFileHandle(path: string, options?: FileSystemGetFileOptions) {
  const { parentPath, name } = splitPath(path);
  return (await getDirectoryHandle(parentPath)).getFileHandle(name, options);
}

function isDomException(error: unknown, name: string): boolean {
  return error instanceof DOMException && error.name === name;
}

function rethrowUnlessMissing(error: unknown): undefined {
  if (!isDomException(error, 'NotFoundError')) {
    throw error;
  }
}

/** Uses the origin private file system, so files survive a reload as they survive a restart. */
export class BrowserFileSystem implements FileSystem {
  readonly documentDirectory = '/documents';
  readonly cacheDirectory = '/cache';

  async hasPath(path: string): Promise<boolean> {
    const handle = await getFileHandle(path)
      .catch((error: unknown) =>
        isDomException(error, 'TypeMismatchError')
          ? getDirectoryHandle(path)
          : Promise.reject(error),
      )
      .catch(rethrowUnlessMissing);
    return handle !== undefined;
  }

  async getFileSize(path: string): Promise<number> {
    return (await this.readFile(path)).size;
  }

  async getFreeBytes(): Promise<number> {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  }

  async getFileUri(path: string): Promise<string> {
    return URL.createObjectURL(await this.readFile(path));
  }

  async createDirectory(path: string): Promise<void> {
    await getDirectoryHandle(path, { create: true });
  }

  async listDirectory(directoryPath: string): Promise<FileEntry[]> {
    const directory = await getDirectoryHandle(directoryPath).catch(rethrowUnlessMissing);
    const entries: FileEntry[] = [];
    for await (const [name, handle] of directory?.entries() ?? []) {
      const path = `${directoryPath}/${name}`;
      const isDirectory = handle.kind === 'directory';
      const sizeBytes = isDirectory ? 0 : await this.getFileSize(path);
      entries.push({ name, path, isDirectory, sizeBytes });
    }
    return entries;
  }

  async deletePath(path: string): Promise<void> {
    const { parentPath, name } = splitPath(path);
    await getDirectoryHandle(parentPath)
      .then((parent) => parent.removeEntry(name, { recursive: true }))
      .catch(rethrowUnlessMissing);
  }

  async moveFile(sourcePath: string, destinationPath: string): Promise<void> {
    await this.writeFile(destinationPath, await this.readFile(sourcePath));
    await this.deletePath(sourcePath);
  }

  async readTextFile(path: string): Promise<string> {
    return (await this.readFile(path)).text();
  }

  writeTextFile(path: string, text: string): Promise<void> {
    return this.writeFile(path, new Blob([text]));
  }

  async uploadRange(request: RangeUploadRequest): Promise<RangeUploadResponse> {
    const file = await this.readFile(request.path);
    return sendBlob(file.slice(request.offset, request.offset + request.length), request);
  }

  async downloadFile({ url, destinationPath, signal }: DownloadRequest): Promise<void> {
    const response = await fetch(url, { signal });
    if (response.status !== 200) {
      throw new Error(`GET ${url} returned status ${response.status}`);
    }
    await this.writeFile(destinationPath, await response.blob());
  }

  async readFile(path: string): Promise<File> {
    return (await getFileHandle(path)).getFile();
  }

  async writeFile(path: string, content: Blob): Promise<void> {
    const handle = await getFileHandle(path, { create: true });
    const stream = await handle.createWritable();
    await stream.write(content);
    await stream.close();
  }

  /** Creates the file if it is missing. Await each call before the next one for the same path. */
  async appendBlob(path: string, content: Blob): Promise<void> {
    const handle = await getFileHandle(path, { create: true });
    const { size } = await handle.getFile();
    const stream = await handle.createWritable({ keepExistingData: true });
    await stream.write({ type: 'write', position: size, data: content });
    await stream.close();
  }
}
