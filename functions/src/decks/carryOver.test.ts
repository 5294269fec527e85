import type { Slide } from '@cuelight/domain/decks';
import type { Poll } from '@cuelight/domain/polls';
import { describe, expect, it } from 'vitest';
import { getCarriedSlideEdits, getMovedPollPositions, hasDroppedVideos } from './carryOver';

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

describe('hasDroppedVideos', () => {
  const createVideoSlides = (indexes: number[]) =>
    indexes.map((index) => createSlide(index, { video: createVideo('Demo') }));

  it('is true when two videos are past the end', () => {
    expect(hasDroppedVideos(createVideoSlides([5, 8]), 3)).toBe(true);
  });

  it('is true when a video is past the end and the last slide has its own', () => {
    expect(hasDroppedVideos(createVideoSlides([2, 8]), 3)).toBe(true);
  });

  it('is false when one video moves to a last slide that has none', () => {
    expect(hasDroppedVideos([...createVideoSlides([1, 8]), createSlide(2, {})], 3)).toBe(false);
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
