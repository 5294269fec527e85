import * as fs from '@dr.pogodin/react-native-fs';
import { beforeEach, describe, expect, it, vi } from 'vitest';

import { NativeFileSystem } from './NativeFileSystem';
import { uploadFile } from './uploadFile';

const files = vi.hoisted(() => new Map<string, Buffer>());

vi.mock('./uploadFile');
// Reproduces the stricter platform's behaviour for each call.
vi.mock('@dr.pogodin/react-native-fs', () => {
  function readFile(path: string): Buffer {
    const contents = files.get(path);
    if (!contents) {
      throw new Error(`ENOENT: ${path}`);
    }
    return contents;
  }
  return {
    DocumentDirectoryPath: '/documents',
    CachesDirectoryPath: '/cache',
    exists: async (path: string) => files.has(path),
    stat: async (path: string) => ({ size: readFile(path).length, isFile: () => true }),
    unlink: async (path: string) => readFile(path) && files.delete(path),
    writeFile: async (path: string, text: string, encoding: BufferEncoding) =>
      files.set(path, Buffer.from(text, encoding)),
    read: async (path: string, length: number, offset: number, encoding: BufferEncoding) => {
      const bytes = readFile(path).subarray(offset, offset + length);
      if (bytes.length === 0) {
        throw new Error(`offset ${offset} is at the end of ${path}`);
      }
      return bytes.toString(encoding);
    },
    moveFile: async (sourcePath: string, destinationPath: string) => {
      if (files.has(destinationPath)) {
        throw new Error(`EEXIST: ${destinationPath}`);
      }
      files.set(destinationPath, readFile(sourcePath));
      files.delete(sourcePath);
    },
    downloadFile: vi.fn(),
    stopDownload: vi.fn(),
  };
});

const fileSystem = new NativeFileSystem();
const DECK_PATH = '/documents/deck';
const DECK_BYTES = Buffer.from([0, 127, 128, 255, 1]);
const DOWNLOAD = { url: 'https://media.example/slide', destinationPath: '/cache/slide' };
const UPLOAD = {
  path: DECK_PATH,
  offset: 1,
  length: 3,
  url: 'https://media.example/uploads/1',
  method: 'PATCH',
  headers: {},
} as const;

function mockDownload(status: Promise<number>): void {
  vi.mocked(fs.downloadFile).mockImplementation(({ toFile }) => {
    files.set(toFile, Buffer.from('body'));
    const promise = status.then((statusCode) => ({ jobId: 7, statusCode, bytesWritten: 4 }));
    return { jobId: 7, promise };
  });
}

beforeEach(() => {
  files.clear();
  files.set(DECK_PATH, DECK_BYTES);
});

describe('NativeFileSystem', () => {
  it('accepts a missing path in deletePath', async () => {
    await expect(fileSystem.deletePath('/documents/missing')).resolves.toBeUndefined();
  });

  it('replaces the destination of a move', async () => {
    files.set('/cache/old', Buffer.from('old'));
    await fileSystem.moveFile(DECK_PATH, '/cache/old');
    expect([...files]).toEqual([['/cache/old', DECK_BYTES]]);
  });

  it('keeps the destination when the source of a move is missing', async () => {
    await expect(fileSystem.moveFile('/cache/missing', DECK_PATH)).rejects.toThrow('sourcePath');
    expect(files.get(DECK_PATH)).toEqual(DECK_BYTES);
  });

  it('escapes reserved characters in a file URI', async () => {
    expect(await fileSystem.getFileUri('/cache/Q1 #2?.csv')).toBe('file:///cache/Q1%20%232%3F.csv');
  });

  it.each([
    ['only the requested range', 1, 3, '7f80ff'],
    ['the rest of the file for a range that extends past its end', 2, 10, '80ff01'],
    ['no bytes for a range at the end of the file', 5, 1, ''],
  ])('uploads %s', async (_description, offset, length, expectedHex) => {
    vi.mocked(uploadFile).mockImplementation(async ({ path }) => ({
      status: 200,
      headers: {},
      body: files.get(path)?.toString('hex') ?? 'missing',
    }));
    expect((await fileSystem.uploadRange({ ...UPLOAD, offset, length })).body).toBe(expectedHex);
  });

  it('deletes the chunk file after a failed upload', async () => {
    vi.mocked(uploadFile).mockRejectedValue(new Error('network error'));
    await expect(fileSystem.uploadRange(UPLOAD)).rejects.toThrow('network error');
    expect([...files.keys()]).toEqual([DECK_PATH]);
  });

  it('moves a complete download to its destination', async () => {
    mockDownload(Promise.resolve(200));
    await fileSystem.downloadFile(DOWNLOAD);
    expect([...files.keys()]).toEqual([DECK_PATH, '/cache/slide']);
  });

  it('leaves no file after a download with an error status', async () => {
    mockDownload(Promise.resolve(404));
    await expect(fileSystem.downloadFile(DOWNLOAD)).rejects.toThrow('404');
    expect([...files.keys()]).toEqual([DECK_PATH]);
  });

  it('stops an aborted download', async () => {
    mockDownload(new Promise(vi.fn()));
    const controller = new AbortController();
    const download = fileSystem.downloadFile({ ...DOWNLOAD, signal: controller.signal });
    controller.abort();
    await expect(download).rejects.toThrow('aborted');
    expect(fs.stopDownload).toHaveBeenCalledWith(7);
  });
});
