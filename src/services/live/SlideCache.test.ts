import type { Slide } from '@cuelight/domain/decks';
import { describe, expect, it, vi } from 'vitest';

import { FakeFileSystem } from '../../../dev/fakes/FakeFileSystem';
import { SlideCache } from './SlideCache';

const slides: Slide[] = [0, 1, 2].map((index) => ({
  id: String(index),
  index,
  ownerId: 'owner',
  imagePath: `image-${index}`,
  width: 1920,
  height: 1080,
  text: 'zażółć 速い',
  speakerNotes: '',
  video: null,
  isLowResolution: false,
}));

function createCache() {
  const fileSystem = new FakeFileSystem();
  const failingUrls = new Set<string>();
  const downloadFile = vi
    .spyOn(fileSystem, 'downloadFile')
    .mockImplementation(async ({ url, destinationPath }) => {
      await fileSystem.writeTextFile(destinationPath, url);
      if (failingUrls.has(url)) {
        throw new Error(`The download of ${url} was interrupted`);
      }
    });
  const mediaStore = { getImageUrl: (imagePath: string) => imagePath };
  const cache = new SlideCache(fileSystem, mediaStore, '/documents/slides');
  return { cache, failingUrls, downloadFile };
}

describe('SlideCache', () => {
  it('reads back the slides with a file for each', async () => {
    const { cache } = createCache();
    await cache.saveRevision('revision', slides);

    const saved = await cache.readRevision('revision');

    expect(saved?.slides).toEqual(slides);
    expect(saved?.imageUris.size).toBe(3);
  });

  it('never offers an image whose download was interrupted', async () => {
    const { cache, failingUrls } = createCache();
    failingUrls.add('image-1');

    await expect(cache.saveRevision('revision', slides)).rejects.toThrow('interrupted');

    expect((await cache.readRevision('revision'))?.imageUris.has(1)).toBe(false);
  });

  it('saves the other images when one cannot be downloaded', async () => {
    const { cache, failingUrls } = createCache();
    failingUrls.add('image-1');

    await expect(cache.saveRevision('revision', slides)).rejects.toThrow('interrupted');

    expect((await cache.readRevision('revision'))?.imageUris.has(2)).toBe(true);
  });

  it('downloads only the missing images on a second attempt', async () => {
    const { cache, failingUrls, downloadFile } = createCache();
    failingUrls.add('image-2');
    await expect(cache.saveRevision('revision', slides)).rejects.toThrow('interrupted');
    failingUrls.clear();
    downloadFile.mockClear();

    await cache.saveRevision('revision', slides);

    expect(downloadFile.mock.calls.map(([request]) => request.url)).toEqual(['image-2']);
  });

  it('deletes the revisions that are not kept', async () => {
    const { cache } = createCache();
    await cache.saveRevision('old', slides);
    await cache.saveRevision('live', slides);

    await cache.deleteRevisionsExcept(['live']);

    expect(await cache.readRevision('old')).toBeNull();
    expect(await cache.readRevision('live')).not.toBeNull();
  });
});
