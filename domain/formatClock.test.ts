import { describe, expect, it } from 'vitest';
import { formatClock } from './formatClock';

describe('formatClock', () => {
  it.each([
    [-5, '0:00'],
    [61_999, '1:01'],
    [62 * 60_000, '1:02:00'],
  ])('shows %i ms as %s', (durationMs, expectedText) => {
    expect(formatClock(durationMs)).toBe(expectedText);
  });
});
