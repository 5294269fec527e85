import { describe, expect, it } from 'vitest';
import { calculatePoints, calculateScores } from './quizScores';

const createRun = (quizFields = {}, allowMultiple = false) => ({
  id: 'run',
  openedAt: 0,
  allowMultiple,
  quiz: { correctChoices: [0, 2], timeLimitSeconds: null, ...quizFields },
});

describe('calculatePoints', () => {
  it('accepts any correct choice in a single-choice quiz', () => {
    expect(calculatePoints(createRun(), { choices: [2] })).toBe(1_000);
  });

  it.each([
    [[2, 0], 1_000],
    [[0], 0],
    [[0, 1, 2], 0],
  ])('gives the choices %j of a multiple-answer quiz %i', (choices, expectedPoints) => {
    expect(calculatePoints(createRun({}, true), { choices })).toBe(expectedPoints);
  });

  it('gives 750 halfway through the time limit', () => {
    expect(
      calculatePoints(createRun({ timeLimitSeconds: 20 }), { choices: [0], createdAt: 10_000 }),
    ).toBe(750);
  });
});

it('gives equal scores the same rank', () => {
  const responses = [
    { id: 'a', choices: [1] },
    { id: 'b', choices: [0] },
    { id: 'c', choices: [0] },
  ];
  const scores = calculateScores([{ run: createRun(), responses }]);
  expect(scores.map(({ id, rank }) => [id, rank])).toEqual([
    ['b', 1],
    ['c', 1],
    ['a', 3],
  ]);
});
