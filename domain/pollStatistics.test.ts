import fc from 'fast-check';
import { expect, it } from 'vitest';
import { getAverageRating, getPercentage, getResponseTotal, isRunOpen } from './pollStatistics';

it('rounds a percentage to a whole number', () => {
  expect(getPercentage(97, 180)).toBe(54);
});

it('keeps a percentage within 0..100 for any counts', () => {
  fc.assert(
    fc.property(fc.nat(5_000), fc.nat(5_000), (count, total) => {
      expect(getPercentage(count, total)).toSatisfy((percent) => percent >= 0 && percent <= 100);
    }),
    { seed: 1 },
  );
});

it('weights the average rating by its counts', () => {
  expect(getAverageRating([1, 0, 0, 0, 3])).toBe(4);
});

it('has no average without ratings', () => {
  expect(getAverageRating([0, 0, 0, 0, 0])).toBeNull();
});

it('treats a run as closed from its closing time on', () => {
  expect(isRunOpen({ state: 'open', closesAt: 1_000 }, 1_000)).toBe(false);
});

it('compares the responses with the audience count', () => {
  expect(getResponseTotal(180, 214)).toBe(214);
});

it('never gives a total below the response count', () => {
  expect(getResponseTotal(180, 150)).toBe(180);
});

it.each([0, undefined])('gives no total for an audience count of %s', (audienceCount) => {
  expect(getResponseTotal(180, audienceCount)).toBeNull();
});
