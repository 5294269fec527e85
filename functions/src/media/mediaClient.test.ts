import { randomBytes } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import {
  getImageFilePath,
  getImagePath,
  getMediaFileUrl,
  getSlideImageUrl,
} from '@cuelight/domain/mediaPaths';
import { afterEach, expect, it, vi } from 'vitest';
import {
  FULL_DISK_ENVIRONMENT,
  TEST_MEDIA_SECRET,
  createTemporaryDirectory,
  listFiles,
  startTestMediaServer,
} from '../../../test/support/mediaServer';
import {
  copyImage,
  deleteMediaPrefix,
  downloadMediaFile,
  getMediaFileSize,
  putMediaFile,
  uploadMediaFile,
} from './mediaClient';
import { createDownloadToken } from './mediaTokens';

const PATH = 'owner/recordings/recording/video.mp4';
const CONTENT = Buffer.from('content');

afterEach(() => void vi.unstubAllEnvs());

async function connectToNewServer(environment?: Record<string, string>) {
  const server = await startTestMediaServer(environment);
  vi.stubEnv('MEDIA_URL', server.url);
  vi.stubEnv('MEDIA_SECRET', TEST_MEDIA_SECRET);
  return server;
}

it('downloads the bytes that it uploaded', async () => {
  await connectToNewServer();
  const directory = await createTemporaryDirectory();
  const content = randomBytes(1_000_000);
  await writeFile(join(directory, 'original'), content);

  await uploadMediaFile(PATH, join(directory, 'original'));
  await downloadMediaFile(PATH, join(directory, 'copy'));

  expect(content.equals(await readFile(join(directory, 'copy')))).toBe(true);
});

it('gives the size of a stored file and null for a missing one', async () => {
  await connectToNewServer();
  await putMediaFile(PATH, CONTENT);

  expect(await getMediaFileSize(PATH)).toBe(CONTENT.length);
  expect(await getMediaFileSize('owner/recordings/other/video.mp4')).toBeNull();
});

it('signs download tokens that the server accepts', async () => {
  const { url } = await connectToNewServer();
  await putMediaFile(PATH, CONTENT);

  const response = await fetch(getMediaFileUrl(url, PATH, createDownloadToken(PATH)));

  expect(await response.text()).toBe('content');
});

it('copies a thumbnail that outlives its deck', async () => {
  const { url } = await connectToNewServer();
  const imagePath = getImagePath('owner/decks/deck/revision', 'a'.repeat(22));
  await putMediaFile(getImageFilePath(imagePath, 480), CONTENT);

  const copiedPath = await copyImage(imagePath, 'owner/sessions/session');
  await deleteMediaPrefix('owner/decks/deck');

  expect(await (await fetch(getSlideImageUrl(url, copiedPath, 480))).text()).toBe('content');
});

it('deletes a directory without touching one whose name starts alike', async () => {
  const { dataDirectory } = await connectToNewServer();
  await putMediaFile('owner/decks/deck/source', CONTENT);
  await putMediaFile('owner2/decks/deck/source', CONTENT);

  await deleteMediaPrefix('owner');

  expect(await listFiles(dataDirectory)).toEqual(['files/owner2/decks/deck/source']);
});

it.each(['', 'owner/..', 'owner/../other'])('refuses to delete the prefix "%s"', async (prefix) => {
  await connectToNewServer();

  await expect(deleteMediaPrefix(prefix)).rejects.toMatchObject({ code: 'invalidInput' });
});

it('fails with storageFull on a full disk', async () => {
  await connectToNewServer(FULL_DISK_ENVIRONMENT);

  await expect(putMediaFile(PATH, Buffer.alloc(20_000_000))).rejects.toMatchObject({
    code: 'storageFull',
  });
});

it('fails with notFound when downloading a missing file', async () => {
  await connectToNewServer();
  const localPath = join(await createTemporaryDirectory(), 'copy');

  await expect(downloadMediaFile(PATH, localPath)).rejects.toMatchObject({ code: 'notFound' });
});
