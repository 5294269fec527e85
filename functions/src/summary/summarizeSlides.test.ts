import { expect, it } from 'vitest';
import { summarizeSlides } from './summarizeSlides';

const ACTIVITY = {
  pageCount: 3,
  endedAt: 100,
  visits: [
    { slideIndex: 0, shownAt: 0 },
    { slideIndex: 1, shownAt: 10 },
    { slideIndex: 0, shownAt: 70 },
  ],
  audienceSamples: [
    { sampledAt: 5, audienceCount: 10 },
    { sampledAt: 20, audienceCount: 30 },
    { sampledAt: 80, audienceCount: 20 },
  ],
  reactionCounts: [],
  questions: [{ slideIndex: 1 }, { slideIndex: 1 }, { slideIndex: null }],
  runs: [],
};

const getColumn = (field) => summarizeSlides(ACTIVITY).map((slide) => slide[field]);

it('adds up the time of every visit to a slide', () => {
  expect(getColumn('durationMs')).toEqual([40, 60, 0]);
});

it('averages the audience samples taken while a slide was shown', () => {
  expect(getColumn('audienceCount')).toEqual([15, 30, null]);
});

it('counts the questions asked on each slide', () => {
  expect(getColumn('questionCount')).toEqual([0, 2, 0]);
});
