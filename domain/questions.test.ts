import { expect, it } from 'vitest';
import { sortQuestions } from './questions';

const QUESTIONS = [
  { id: 'answered', state: 'answered', upvotes: 9, createdAt: 4 },
  { id: 'popular', state: 'visible', upvotes: 5, createdAt: 2 },
  { id: 'recent', state: 'visible', upvotes: 1, createdAt: 3 },
  { id: 'pinned', state: 'visible', upvotes: 0, createdAt: 1, pinned: true },
].map((question) => ({ pinned: false, ...question }));

it.each([
  ['top', ['pinned', 'popular', 'recent', 'answered']],
  ['newest', ['pinned', 'recent', 'popular', 'answered']],
])('sorts by %s between the pinned and the answered questions', (order, expectedIds) => {
  expect(sortQuestions(QUESTIONS, order).map(({ id }) => id)).toEqual(expectedIds);
});
