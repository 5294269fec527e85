import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  getAudioSegmentPath,
  getCopiedImagePath,
  getDeckSourcePath,
  getImageFilePath,
  getImagePath,
  getRecordingVideoPath,
  getSessionDirectory,
  isPublicMediaPath,
  isValidMediaPrefix,
  parseMediaPath,
} from './mediaPaths';

const IMAGE_TOKEN = 'a'.repeat(22);
const IMAGE_PATH = getImagePath('owner/decks/deck/revision', IMAGE_TOKEN);

describe('parseMediaPath', () => {
  it('names the owner and the document of a file', () => {
    expect(parseMediaPath(getDeckSourcePath('owner', 'deck', 'revision'))).toEqual({
      ownerId: 'owner',
      collection: 'decks',
      documentId: 'deck',
    });
  });

  it.each([
    'owner/decks/deck',
    'owner/other/deck/file',
    '/owner/decks/deck/file',
    'owner/decks/deck//file',
    'owner/decks/deck/../file',
    'owner/decks/deck/a~b',
    `owner/decks/deck/${'a'.repeat(240)}`,
  ])('rejects %s', (path) => {
    expect(parseMediaPath(path)).toBeNull();
  });
});

describe('isValidMediaPrefix', () => {
  it('never accepts an empty or relative segment', () => {
    const segments = fc.array(fc.constantFrom('', '.', '..', 'a', 'a.b'), { minLength: 1 });
    fc.assert(
      fc.property(segments, (parts) => {
        const areAllNames = parts.every((part) => part.startsWith('a'));
        expect(isValidMediaPrefix(parts.join('/'))).toBe(areAllNames);
      }),
      { seed: 1 },
    );
  });
});

describe('isPublicMediaPath', () => {
  it('is true for a slide image and for its copy in a session', () => {
    const copiedPath = getCopiedImagePath(getSessionDirectory('owner', 'session'), IMAGE_PATH);

    expect(isPublicMediaPath(getImageFilePath(IMAGE_PATH, 1920))).toBe(true);
    expect(isPublicMediaPath(getImageFilePath(copiedPath, 480))).toBe(true);
  });

  it.each([
    getDeckSourcePath('owner', 'deck', 'revision'),
    getAudioSegmentPath('owner', 'recording', 0),
    getRecordingVideoPath('owner', 'recording'),
    'owner/decks/deck/revision/images/1-480.webp',
  ])('is false for %s', (path) => {
    expect(isPublicMediaPath(path)).toBe(false);
  });
});
