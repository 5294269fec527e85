import { afterEach, expect, it, vi } from 'vitest';
import { truncateText } from './truncateText';

afterEach(() => void vi.unstubAllGlobals());

it('counts a flag as one character', () => {
  expect(truncateText('🇪🇸🇩🇪🇬🇧', 2)).toBe('🇪🇸…');
});

it('truncates by code point in a browser without Intl.Segmenter', () => {
  vi.stubGlobal('Intl', {});

  expect(truncateText('🚀🚀🚀', 2)).toBe('🚀…');
});
