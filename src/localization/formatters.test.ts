import type { Language } from '@cuelight/domain/languages';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { createI18n } from './createI18n';
import { createFormatters } from './formatters';

const MINUTE_MS = 60_000;

function getFormatters(language: Language) {
  return createFormatters(language, createI18n(language).t);
}

describe('formatDuration', () => {
  it.each([
    [45_000, '45 s'],
    [59_800, '1 min'],
    [59.9 * MINUTE_MS, '1 h'],
    [65 * MINUTE_MS, '1 h 5 min'],
    [72 * 60 * MINUTE_MS, '3 days'],
  ])('shows %i ms as %s', (durationMs, expectedText) => {
    expect(getFormatters('en').formatDuration(durationMs)).toBe(expectedText);
  });
});

describe('formatDateTime', () => {
  beforeEach(() => void vi.setSystemTime(new Date(2030, 2, 10, 18)));
  afterEach(() => void vi.useRealTimers());

  it.each([
    ['en', new Date(2030, 2, 10, 14), 'Today, 14:00'],
    ['es', new Date(2030, 2, 9, 14), 'Ayer, 14:00'],
    ['en', new Date(2030, 0, 6, 14), '6 Jan, 14:00'],
    ['de', new Date(2029, 11, 18, 14), '18. Dez. 2029, 14:00'],
  ] as const)('in %s shows %s as %s', (language, date, expectedText) => {
    expect(getFormatters(language).formatDateTime(date.getTime())).toBe(expectedText);
  });
});

describe('formatFileSize', () => {
  it('uses the decimal separator of the language', () => {
    expect(getFormatters('de').formatFileSize(8.2 * 1024 * 1024)).toBe('8,2 MB');
  });

  it('never shows a small file as empty', () => {
    expect(getFormatters('en').formatFileSize(10)).toBe('1 KB');
  });
});
