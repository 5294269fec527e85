import { randomBytes } from 'node:crypto';
import { appendFile, readFile, stat, truncate, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { OperationError } from '@cuelight/domain/errors';
import { getDeckSourcePath, getTusUploadId } from '@cuelight/domain/mediaPaths';
import { describe, expect, it } from 'vitest';
import { FakeNetworkMonitor } from '../../../dev/fakes/FakeNetworkMonitor';
import {
  FULL_DISK_ENVIRONMENT,
  buildMediaServer,
  createTemporaryDirectory,
  readPeakMemoryBytes,
  signMediaToken,
  spawnMediaServer,
  startTestMediaServer,
} from '../../../test/support/mediaServer';
import { diskFileSystem } from '../../../test/support/mediaUploads';
import type { RangeUploadRequest, RangeUploadResponse } from '../device/FileSystem';
import type { UploadProgress } from './MediaStore';
import { UPLOAD_CHUNK_BYTES } from './tusTransfer';
import { uploadWithRetries, type UploadRequest } from './uploadWithRetries';

const MEBIBYTE = 1024 * 1024;
const REMOTE_PATH = getDeckSourcePath('owner', 'deck', 'revision');
const CONTENT = randomBytes(2.5 * UPLOAD_CHUNK_BYTES);

type SendChunk = (request: RangeUploadRequest) => Promise<RangeUploadResponse>;

/** An upload of `CONTENT`, in three chunks. `sendSecondChunk` replaces the second request. */
async function createUpload(mediaUrl: string, sendSecondChunk?: SendChunk) {
  const localPath = join(await createTemporaryDirectory(), 'deck.pdf');
  await writeFile(localPath, CONTENT);
  const offsets: number[] = [];
  const progressEvents: UploadProgress[] = [];
  const request: UploadRequest = {
    mediaUrl,
    localPath,
    remotePath: REMOTE_PATH,
    fileSystem: {
      ...diskFileSystem,
      uploadRange: (range) => {
        offsets.push(range.offset);
        const isReplaced = sendSecondChunk && offsets.length === 2;
        return (isReplaced ? sendSecondChunk : diskFileSystem.uploadRange)(range);
      },
    },
    networkMonitor: new FakeNetworkMonitor(),
    authorize: async (size) => signMediaToken({ scope: 'upload', path: REMOTE_PATH, size }),
    onProgress: (progress) => progressEvents.push(progress),
    signal: new AbortController().signal,
  };
  return { request, offsets, progressEvents };
}

async function hasStoredContent(dataDirectory: string): Promise<boolean> {
  return CONTENT.equals(await readFile(join(dataDirectory, 'files', REMOTE_PATH)));
}

/** Sends the first chunk and then stops, as a killed app would. */
async function uploadFirstChunk(mediaUrl: string): Promise<void> {
  const controller = new AbortController();
  const { request } = await createUpload(mediaUrl, (range) => {
    controller.abort();
    return diskFileSystem.uploadRange(range);
  });
  await expect(uploadWithRetries({ ...request, signal: controller.signal })).rejects.toMatchObject({
    code: 'cancelled',
  });
}

it('sends a file in bounded chunks and reports its progress', async () => {
  const { url, dataDirectory } = await startTestMediaServer();
  const { request, progressEvents } = await createUpload(url);

  await uploadWithRetries(request);

  expect(await hasStoredContent(dataDirectory)).toBe(true);
  expect(progressEvents.map(({ sentBytes }) => sentBytes / UPLOAD_CHUNK_BYTES)).toEqual([
    0, 1, 2, 2.5,
  ]);
});

describe('continues from the stored offset', () => {
  it('after a lost network, and reports the wait', async () => {
    const { url, dataDirectory } = await startTestMediaServer();
    const { request, offsets, progressEvents } = await createUpload(url, () =>
      Promise.reject(new TypeError('Network request failed')),
    );

    await uploadWithRetries(request);

    expect(await hasStoredContent(dataDirectory)).toBe(true);
    expect(offsets.map((offset) => offset / UPLOAD_CHUNK_BYTES)).toEqual([0, 1, 1, 2]);
    expect(progressEvents.filter((progress) => progress.isWaitingForNetwork)).toHaveLength(1);
  });

  it('after a lost acknowledgement, without sending the chunk twice', async () => {
    const { url, dataDirectory } = await startTestMediaServer();
    const { request, offsets } = await createUpload(url, async (range) => {
      await diskFileSystem.uploadRange(range);
      throw new TypeError('Network request failed');
    });

    await uploadWithRetries(request);

    expect(await hasStoredContent(dataDirectory)).toBe(true);
    expect(offsets.map((offset) => offset / UPLOAD_CHUNK_BYTES)).toEqual([0, 1, 2]);
  });

  it('after a stalled connection', async () => {
    const { url, dataDirectory } = await startTestMediaServer();
    const stallUntilAborted: SendChunk = ({ signal }) =>
      new Promise((_resolve, reject) => signal?.addEventListener('abort', reject));
    const { request } = await createUpload(url, stallUntilAborted);

    await uploadWithRetries({ ...request, stallTimeoutMs: 2_000 });

    expect(await hasStoredContent(dataDirectory)).toBe(true);
  });

  it('after its token expired', async () => {
    const { url, dataDirectory } = await startTestMediaServer();
    const claims = { scope: 'upload', path: REMOTE_PATH, size: CONTENT.length } as const;
    const Authorization = `Bearer ${signMediaToken(claims, { lifetimeSeconds: -1 })}`;
    const { request } = await createUpload(url, (range) =>
      diskFileSystem.uploadRange({ ...range, headers: { ...range.headers, Authorization } }),
    );

    await uploadWithRetries(request);

    expect(await hasStoredContent(dataDirectory)).toBe(true);
  });

  it('after the app was stopped', async () => {
    const { url, dataDirectory } = await startTestMediaServer();
    await uploadFirstChunk(url);
    const { request, offsets } = await createUpload(url);

    await uploadWithRetries(request);

    expect(await hasStoredContent(dataDirectory)).toBe(true);
    expect(offsets[0]).toBe(UPLOAD_CHUNK_BYTES);
  });

  it('after the media server was killed during a chunk', async () => {
    const bundlePath = await buildMediaServer();
    const dataDirectory = await createTemporaryDirectory();
    const server = await spawnMediaServer(bundlePath, dataDirectory);
    const { request, offsets } = await createUpload(server.url, async (range) => {
      const response = diskFileSystem.uploadRange(range);
      await Promise.allSettled([response, server.kill()]);
      await spawnMediaServer(bundlePath, dataDirectory, server.port);
      return response;
    });

    await uploadWithRetries(request);

    expect(await hasStoredContent(dataDirectory)).toBe(true);
    expect(offsets[2]).toBeGreaterThanOrEqual(UPLOAD_CHUNK_BYTES);
  });

  it('after the media server stopped between the last byte and storing the file', async () => {
    const { url, dataDirectory } = await startTestMediaServer();
    await uploadFirstChunk(url);
    const partialPath = join(dataDirectory, 'uploads', getTusUploadId(REMOTE_PATH));
    await appendFile(partialPath, CONTENT.subarray(UPLOAD_CHUNK_BYTES));
    const { request, offsets } = await createUpload(url);

    await uploadWithRetries(request);

    expect(await hasStoredContent(dataDirectory)).toBe(true);
    expect(offsets).toEqual([]);
  });
});

describe('stops retrying', () => {
  it('with storageFull when the disk fills midway', async () => {
    const { url, dataDirectory } = await startTestMediaServer();
    await uploadFirstChunk(url);
    const fullServer = await startTestMediaServer({
      ...FULL_DISK_ENVIRONMENT,
      MEDIA_DATA_DIRECTORY: dataDirectory,
    });
    const { request } = await createUpload(fullServer.url);

    await expect(uploadWithRetries(request)).rejects.toMatchObject({ code: 'storageFull' });
  });

  it('with refused when the deck is gone', async () => {
    const { request } = await createUpload((await startTestMediaServer()).url);
    const authorize = () => Promise.reject(new OperationError('notFound', 'No such deck'));

    await expect(uploadWithRetries({ ...request, authorize })).rejects.toMatchObject({
      code: 'refused',
    });
  });

  it('with unreadableFile when the local file is gone', async () => {
    const { request } = await createUpload((await startTestMediaServer()).url);
    const localPath = `${request.localPath}.missing`;

    await expect(uploadWithRetries({ ...request, localPath })).rejects.toMatchObject({
      code: 'unreadableFile',
    });
  });
});

it.runIf(process.platform === 'linux')(
  'keeps the media server under 150 MB during a 200 MB upload',
  async () => {
    const dataDirectory = await createTemporaryDirectory();
    const server = await spawnMediaServer(await buildMediaServer(), dataDirectory);
    const { request } = await createUpload(server.url);
    await truncate(request.localPath, 200 * MEBIBYTE);

    await uploadWithRetries(request);

    expect((await stat(join(dataDirectory, 'files', REMOTE_PATH))).size).toBe(200 * MEBIBYTE);
    expect(await readPeakMemoryBytes(server.pid)).toBeLessThan(150_000_000);
  },
);
