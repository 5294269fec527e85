import type {
  DownloadRequest,
  FileEntry,
  FileSystem,
  RangeUploadRequest,
  RangeUploadResponse,
} from '../../src/services/device/FileSystem';

function getParentPath(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}

/** Keeps files in memory. Like the phone, it refuses to write into a missing directory. */
export class FakeFileSystem implements FileSystem {
  readonly documentDirectory = '/documents';
  readonly cacheDirectory = '/cache';
  freeBytes = 10 * 1024 ** 3;

  private readonly files = new Map<string, Buffer>();
  private readonly directories = new Set([this.documentDirectory, this.cacheDirectory]);

  async hasPath(path: string): Promise<boolean> {
    return this.files.has(path) || this.directories.has(path);
  }

  async getFileSize(path: string): Promise<number> {
    return this.readFile(path).length;
  }

  async getFreeBytes(): Promise<number> {
    return this.freeBytes;
  }

  async getFileUri(path: string): Promise<string> {
    return `file://${path}`;
  }

  async createDirectory(path: string): Promise<void> {
    for (let directory = path; directory !== ''; directory = getParentPath(directory)) {
      this.directories.add(directory);
    }
  }

  async listDirectory(directory: string): Promise<FileEntry[]> {
    return [...this.directories, ...this.files.keys()]
      .filter((path) => getParentPath(path) === directory)
      .map((path) => ({
        name: path.slice(directory.length + 1),
        path,
        isDirectory: this.directories.has(path),
        sizeBytes: this.files.get(path)?.length ?? 0,
      }));
  }

  async deletePath(deletedPath: string): Promise<void> {
    for (const path of [...this.directories, ...this.files.keys()]) {
      if (path === deletedPath || path.startsWith(`${deletedPath}/`)) {
        this.files.delete(path);
        this.directories.delete(path);
      }
    }
  }

  async moveFile(sourcePath: string, destinationPath: string): Promise<void> {
    this.writeFile(destinationPath, this.readFile(sourcePath));
    this.files.delete(sourcePath);
  }

  async readTextFile(path: string): Promise<string> {
    return this.readFile(path).toString('utf8');
  }

  async writeTextFile(path: string, text: string): Promise<void> {
    this.writeFile(path, Buffer.from(text));
  }

  async uploadRange(request: RangeUploadRequest): Promise<RangeUploadResponse> {
    const { path, offset, length, url, method, headers, signal } = request;
    const body = new Uint8Array(this.readFile(path).subarray(offset, offset + length));
    const response = await fetch(url, { method, headers, body, signal });
    request.onProgress?.(body.length);
    const responseHeaders: Record<string, string> = {};
    response.headers.forEach((value, name) => {
      responseHeaders[name] = value;
    });
    return { status: response.status, headers: responseHeaders, body: await response.text() };
  }

  async downloadFile({ url, destinationPath, signal }: DownloadRequest): Promise<void> {
    const response = await fetch(url, { signal });
    if (response.status !== 200) {
      throw new Error(`GET ${url} returned status ${response.status}`);
    }
    this.writeFile(destinationPath, new Uint8Array(await response.arrayBuffer()));
  }

  readFile(path: string): Buffer {
    const content = this.files.get(path);
    if (!content) {
      throw new Error(`ENOENT: no file at path ${path}`);
    }
    return content;
  }

  writeFile(path: string, content: Uint8Array): void {
    if (!this.directories.has(getParentPath(path))) {
      throw new Error(`ENOENT: the directory of path ${path} does not exist`);
    }
    if (content.length > this.freeBytes) {
      throw new Error(`ENOSPC: ${content.length} bytes exceed freeBytes ${this.freeBytes}`);
    }
    this.files.set(path, Buffer.from(content));
  }

  appendBytes(path: string, content: Uint8Array): void {
    this.writeFile(path, Buffer.concat([this.files.get(path) ?? Buffer.alloc(0), content]));
  }
}
