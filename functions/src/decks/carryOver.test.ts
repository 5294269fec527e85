import type { Slide } from '@cuelight/domain/decks';
import type { Poll } from '@cuelight/domain/polls';
import { describe, expect, it } from 'vitest';
import { getCarriedSlideEdits, getMovedPollPositions } from './carryOver';

const createVideo = (title: string) => ({ url: 'https://vimeo.com/1', title, thumbnailUrl: null });

function createSlide(index: number, fields: Partial<Slide>) {
  return { index, video: null, speakerNotes: '', ...fields };
}

function createPoll(id: string, afterSlideIndex: number | null, order: number): Poll {
  return {
    id,
    ownerId: 'owner',
    afterSlideIndex,
    order,
    type: 'open',
    question: 'Why?',
    options: [],
    allowMultiple: false,
    hasAnonymousResults: true,
    showResultsToAudience: true,
    isWordCloud: false,
    quiz: null,
  };
}

describe('getCarriedSlideEdits', () => {
  it('prefers the video of the last slide to one past the end', () => {
    const slides = [
      createSlide(10, { video: createVideo('Past the end') }),
      createSlide(2, { video: createVideo('Own') }),
    ];

    expect(getCarriedSlideEdits(slides, { pageCount: 3, sourceType: 'pdf' })).toEqual(
      new Map([[2, { video: createVideo('Own') }]]),
    );
  });

  it('keeps the speaker notes of remaining slides when the new file is a PDF', () => {
    const slides = [
      createSlide(0, { speakerNotes: 'Welcome' }),
      createSlide(5, { speakerNotes: 'Thanks' }),
    ];

    expect(getCarriedSlideEdits(slides, { pageCount: 3, sourceType: 'pdf' })).toEqual(
      new Map([[0, { speakerNotes: 'Welcome' }]]),
    );
  });

  it('leaves the speaker notes of a new PPTX file alone', () => {
    const slides = [createSlide(0, { speakerNotes: 'Welcome' })];

    expect(getCarriedSlideEdits(slides, { pageCount: 3, sourceType: 'pptx' }).size).toBe(0);
  });
});

describe('getMovedPollPositions', () => {
  it("puts polls past the end after the last slide's own, in the order of the talk", () => {
    const polls = [createPoll('late', 9, 0), createPoll('early', 4, 1), createPoll('own', 2, 5)];

    expect(getMovedPollPositions(polls, 3)).toEqual([
      { id: 'early', afterSlideIndex: 2, order: 6 },
      { id: 'late', afterSlideIndex: 2, order: 7 },
    ]);
  });

  it('does not move a poll that follows no slide', () => {
    expect(getMovedPollPositions([createPoll('detached', null, 0)], 1)).toEqual([]);
  });
});
