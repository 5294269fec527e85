import type { PollDefinition } from '@cuelight/domain/polls';
import { expect, test } from 'vitest';

import { changeType, createDraft, removeOption, toggleCorrectChoice } from './pollDraft';

function createQuiz(correctChoices: number[]): PollDefinition {
  const quiz = { correctChoices, timeLimitSeconds: null };
  return { ...createDraft(), options: ['A', 'B', 'C'], quiz };
}

test('removing an option shifts the correct answers after it', () => {
  expect(removeOption(createQuiz([0, 2]), 1)).toMatchObject({
    options: ['A', 'C'],
    quiz: { correctChoices: [0, 1] },
  });
});

test('removing the correct option marks no other', () => {
  expect(removeOption(createQuiz([1]), 1).quiz?.correctChoices).toEqual([]);
});

test('changing the type keeps the typed options and clears the correct answers', () => {
  expect(changeType(createQuiz([1]), 'truefalse')).toMatchObject({
    options: ['A', 'B', 'C'],
    quiz: { correctChoices: [] },
  });
});

test('true and false cannot both be correct', () => {
  const draft = { ...createQuiz([0]), type: 'truefalse' } as const;

  expect(toggleCorrectChoice(draft, 1).quiz?.correctChoices).toEqual([1]);
});

test('a stored poll’s fixed options do not become typed options', () => {
  const poll = { ...createDraft(), type: 'truefalse' as const, options: ['True', 'False'] };

  expect(createDraft(poll).options).toEqual(['', '']);
});
