import { publicRunSchema, type PublicRun } from '@cuelight/domain/pollRuns';
import type { Poll } from '@cuelight/domain/polls';
import { describe, expect, it } from 'vitest';

import { findOfferedPoll } from './pollSelection';

function createPoll(id: string, afterSlideIndex: number | null): Poll {
  return {
    id,
    afterSlideIndex,
    ownerId: 'owner',
    order: 0,
    type: 'open',
    question: 'What slowed us down?',
    options: [],
    allowMultiple: false,
    hasAnonymousResults: true,
    showResultsToAudience: true,
    isWordCloud: false,
    quiz: null,
  };
}

const polls = [createPoll('first', 2), createPoll('second', 2), createPoll('later', 5)];

function findOfferAfterFirstRun(slideIndex: number | null, runFields: Partial<PublicRun>) {
  const shownRun = publicRunSchema.parse({
    ...polls[0],
    id: 'run',
    pollId: 'first',
    openedAt: { toMillis: () => 0 },
    closesAt: null,
    areResultsShown: true,
    isQuiz: false,
    correctChoices: null,
    ...runFields,
  });
  return findOfferedPoll({ polls, latestRunIds: { first: 'run' }, shownRun, slideIndex })?.id;
}

describe('findOfferedPoll', () => {
  it('offers nothing on a slide without polls', () => {
    expect(findOfferAfterFirstRun(3, { state: 'closed' })).toBeUndefined();
  });

  it('holds back the second poll of a slide while the first is open', () => {
    expect(findOfferAfterFirstRun(2, { state: 'open' })).toBeUndefined();
  });

  it('holds back the second poll of a slide until a quiz is revealed', () => {
    expect(findOfferAfterFirstRun(2, { state: 'closed', isQuiz: true })).toBeUndefined();
  });

  it('offers the second poll of a slide once the first is closed', () => {
    expect(findOfferAfterFirstRun(2, { state: 'closed' })).toBe('second');
  });

  it('offers a later slide’s poll although an earlier one is still open', () => {
    expect(findOfferAfterFirstRun(5, { state: 'open' })).toBe('later');
  });

  it('offers the polls in turn in a session without slides', () => {
    expect(findOfferAfterFirstRun(null, { state: 'closed' })).toBe('second');
  });
});
