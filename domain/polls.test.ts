import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { getPollKind, pollDraftSchema } from './polls';
import { POLL_TYPES } from './pollTypes';

const DRAFT = {
  type: 'multi',
  question: 'How often?',
  options: ['Daily', 'Weekly'],
  allowMultiple: false,
  hasAnonymousResults: true,
  showResultsToAudience: true,
  isWordCloud: false,
  quiz: null,
};

const parseDraft = (fields) => pollDraftSchema.safeParse({ ...DRAFT, ...fields });

describe('pollDraftSchema', () => {
  it.each([
    [{ options: ['Daily', ' '] }, 'required', ['options', 1]],
    [{ options: ['Daily', 'Daily '] }, 'duplicateOption', ['options', 1]],
    [{ options: ['Daily'] }, 'tooFewOptions', ['options']],
    [{ question: '😀'.repeat(101) }, 'tooLong', ['question']],
    [
      { quiz: { correctChoices: [], timeLimitSeconds: null } },
      'correctChoiceRequired',
      ['quiz', 'correctChoices'],
    ],
  ])('refuses case %# beside its field', (fields, message, path) => {
    expect(parseDraft(fields).error?.issues).toMatchObject([{ message, path }]);
  });

  it('replaces the typed options of a true/false poll', () => {
    expect(parseDraft({ type: 'truefalse', options: [''] }).data?.options).toEqual([
      'True',
      'False',
    ]);
  });

  it('makes a quiz show names', () => {
    const { data } = parseDraft({ quiz: { correctChoices: [0], timeLimitSeconds: 20 } });
    expect(data?.hasAnonymousResults).toBe(false);
  });

  it('accepts its own output unchanged', () => {
    const drafts = fc.record({
      type: fc.constantFrom(...POLL_TYPES),
      question: fc.string({ unit: 'grapheme', minLength: 1 }),
      options: fc.array(fc.string({ unit: 'grapheme', minLength: 1 }), {
        minLength: 2,
        maxLength: 8,
      }),
      allowMultiple: fc.boolean(),
      isWordCloud: fc.boolean(),
    });
    fc.assert(
      fc.property(drafts, (fields) => {
        const { data } = parseDraft(fields);
        fc.pre(data !== undefined);
        expect(pollDraftSchema.parse(data)).toEqual(data);
      }),
      { seed: 1 },
    );
  });
});

describe('getPollKind', () => {
  it('is the type of a plain poll', () => {
    expect(getPollKind({ type: 'open', quiz: null, isWordCloud: false })).toBe('open');
  });

  it('names a word cloud', () => {
    expect(getPollKind({ type: 'open', quiz: null, isWordCloud: true })).toBe('wordCloud');
  });

  it('names a quiz', () => {
    const quiz = { correctChoices: [0], timeLimitSeconds: null };
    expect(getPollKind({ type: 'multi', quiz, isWordCloud: false })).toBe('quiz');
  });
});
