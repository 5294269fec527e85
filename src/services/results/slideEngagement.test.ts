import { expect, it } from 'vitest';
import { findLargestAudienceDrop } from './slideEngagement';

const createSlides = (audienceCounts) =>
  audienceCounts.map((audienceCount, index) => ({ index, audienceCount }));

it('finds the largest drop, skipping slides that have no sample', () => {
  expect(findLargestAudienceDrop(createSlides([50, 48, null, 30, 29]))).toEqual({
    slideIndex: 3,
    leftCount: 18,
  });
});

it('finds no drop in a room that only grew', () => {
  expect(findLargestAudienceDrop(createSlides([10, 20, 20]))).toBeNull();
});
