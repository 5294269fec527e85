import { randomBytes } from 'node:crypto';
import { rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, it, vi } from 'vitest';
import { FakeNetworkMonitor } from '../../../dev/fakes/FakeNetworkMonitor';
import { deleteDeck } from '../../../functions/src/decks/deleteDeck';
import { getMediaFileSize } from '../../../functions/src/media/mediaClient';
import { getCaller, listDeckFiles, startImport } from '../../../test/support/deckImports';
import { createTemporaryDirectory } from '../../../test/support/mediaServer';
import { diskFileSystem } from '../../../test/support/mediaUploads';
import { createPresenter } from '../../../test/support/presenters';
import { testStack } from '../../../test/support/testStack';
import type { UploadProgress } from './MediaStore';
import { TusMediaStore } from './TusMediaStore';
import { UPLOAD_CHUNK_BYTES } from './tusTransfer';

const CONTENT = randomBytes(1.5 * UPLOAD_CHUNK_BYTES);

/** A phone with a deck file to upload. Each `startApp` call is a new launch of the app. */
async function createDevice() {
  const presenter = await createPresenter();
  const directory = await createTemporaryDirectory();
  const localPath = join(directory, 'deck.pdf');
  await writeFile(localPath, CONTENT);
  const storedItems = new Map<string, string>();
  const uploadRange = vi.fn(diskFileSystem.uploadRange);
  const startApp = (documentDirectory = directory) =>
    new TusMediaStore({
      mediaUrl: testStack.mediaUrl,
      functions: presenter.functions,
      fileSystem: { ...diskFileSystem, documentDirectory, uploadRange },
      networkMonitor: new FakeNetworkMonitor(),
      queueStorage: {
        getItem: (key) => storedItems.get(key) ?? null,
        setItem: (key, value) => void storedItems.set(key, value),
        removeItem: (key) => void storedItems.delete(key),
      },
    });
  const upload = await startImport(presenter, CONTENT.length);
  return { ...upload, presenter, localPath, uploadRange, startApp };
}

function runAfterFirstChunk(action: () => unknown) {
  return ({ sentBytes }: UploadProgress) => sentBytes === UPLOAD_CHUNK_BYTES && action();
}

it('uploads a file that its signed URL then serves', async () => {
  const { localPath, remotePath, startApp } = await createDevice();
  const store = startApp();

  await store.startUpload(localPath, remotePath);

  const response = await fetch(await store.getUrl(remotePath));
  expect(CONTENT.equals(Buffer.from(await response.arrayBuffer()))).toBe(true);
});

it('sends each chunk once, however often the upload is started', async () => {
  const { localPath, remotePath, uploadRange, startApp } = await createDevice();
  const store = startApp();

  await Promise.all([1, 2].map(() => store.startUpload(localPath, remotePath)));
  await store.startUpload(localPath, remotePath);

  expect(uploadRange).toHaveBeenCalledTimes(2);
});

it('resumes by id after an app update that moved the document directory', async () => {
  const { localPath, remotePath, startApp } = await createDevice();
  const store = startApp();
  const pause = runAfterFirstChunk(() => store.pauseAll());
  await expect(store.startUpload(localPath, remotePath, pause)).rejects.toMatchObject({
    code: 'paused',
  });
  const movedDirectory = await createTemporaryDirectory();
  await rename(localPath, join(movedDirectory, 'deck.pdf'));
  const onProgress = vi.fn();

  await startApp(movedDirectory).resume(remotePath, onProgress);

  expect(onProgress.mock.calls[0]).toMatchObject([{ sentBytes: UPLOAD_CHUNK_BYTES }]);
  expect(await getMediaFileSize(remotePath)).toBe(CONTENT.length);
});

it('removes a cancelled upload from the queue', async () => {
  const { localPath, remotePath, startApp } = await createDevice();
  const store = startApp();
  const cancel = runAfterFirstChunk(() => store.cancel(remotePath));

  await expect(store.startUpload(localPath, remotePath, cancel)).rejects.toMatchObject({
    code: 'cancelled',
  });

  await expect(store.resume(remotePath)).rejects.toMatchObject({ code: 'notQueued' });
  expect(await getMediaFileSize(remotePath)).toBeNull();
});

it('is refused, and stores nothing, when the deck is deleted midway', async () => {
  const { presenter, deckId, localPath, remotePath, uploadRange, startApp } = await createDevice();
  uploadRange.mockImplementationOnce(async (request) => {
    const response = await diskFileSystem.uploadRange(request);
    await deleteDeck.run({ deckId }, getCaller(presenter));
    return response;
  });

  await expect(startApp().startUpload(localPath, remotePath)).rejects.toMatchObject({
    code: 'refused',
  });

  expect(await listDeckFiles(presenter, deckId)).toEqual([]);
});

it('deletes an uploaded file', async () => {
  const { localPath, remotePath, startApp } = await createDevice();
  const store = startApp();
  await store.startUpload(localPath, remotePath);

  await store.delete(remotePath);

  expect(await getMediaFileSize(remotePath)).toBeNull();
});
