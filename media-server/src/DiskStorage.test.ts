import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { expect, it } from 'vitest';
import { createTemporaryDirectory, listFiles } from '../../test/support/mediaServer';
import { DiskStorage } from './DiskStorage';

const PATH = 'owner/recordings/recording/video.mp4';

it('keeps the previous file, and no partial one, when a write fails midway', async () => {
  const dataDirectory = await createTemporaryDirectory();
  const storage = await DiskStorage.create(dataDirectory, 0);
  await storage.writeFile(PATH, Readable.from(['previous']));
  async function* failMidway() {
    yield 'partial';
    throw new Error('Connection lost');
  }

  await expect(storage.writeFile(PATH, Readable.from(failMidway()))).rejects.toThrow('lost');

  expect(await listFiles(dataDirectory)).toEqual([`files/${PATH}`]);
  expect(await readFile(join(dataDirectory, 'files', PATH), 'utf8')).toBe('previous');
});
