import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { sumDurationsMs } from './recordings';
import {
  buildSlideSpans,
  findChapterIndex,
  getChapterTitle,
  MAX_CHAPTER_COUNT,
  selectChapterSpans,
} from './recordingTimeline';

const PROPERTY_OPTIONS = { seed: 5, numRuns: 300 };

const slideChangeArbitrary = fc.record({ index: fc.nat(4), atMs: fc.nat(12_000) });

/** Includes unordered changes, changes past the end, and empty or fractional durations. */
const untrustedSegmentsArbitrary = fc.array(
  fc.record({
    durationMs: fc.oneof(fc.constant(0), fc.double({ min: 0, max: 10_000, noNaN: true })),
    slideTimeline: fc.array(slideChangeArbitrary, { minLength: 1 }),
  }),
);

const orderedSegmentsArbitrary = fc.array(
  fc.record({
    durationMs: fc.integer({ min: 1, max: 10_000 }),
    slideTimeline: fc
      .tuple(fc.nat(4), fc.array(slideChangeArbitrary))
      .map(([index, changes]) => [{ index, atMs: 0 }, ...changes.sort((a, b) => a.atMs - b.atMs)]),
  }),
  { minLength: 1 },
);

function createSpans(...slides: [index: number, durationMs: number][]) {
  return buildSlideSpans(
    slides.map(([index, durationMs]) => ({ durationMs, slideTimeline: [{ index, atMs: 0 }] })),
  );
}

describe('buildSlideSpans', () => {
  it('covers the audio exactly, with no gap, overlap or empty span', () => {
    const property = fc.property(untrustedSegmentsArbitrary, (segments) => {
      const spans = buildSlideSpans(segments);

      const boundariesMs = [0, ...spans.map((span) => span.endMs)];
      expect(spans.map((span) => span.startMs)).toEqual(boundariesMs.slice(0, -1));
      expect(spans.filter((span) => span.endMs <= span.startMs)).toEqual([]);
      expect(boundariesMs.at(-1)).toBe(Math.round(sumDurationsMs(segments)));
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('never puts two spans of one slide next to each other', () => {
    const property = fc.property(untrustedSegmentsArbitrary, (segments) =>
      buildSlideSpans(segments).every(
        (span, position, spans) => span.index !== spans[position - 1]?.index,
      ),
    );
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('shows at every moment the slide that was on screen when it was recorded', () => {
    const property = fc.property(orderedSegmentsArbitrary, fc.nat(), (segments, randomMs) => {
      const spans = buildSlideSpans(segments);

      segments.forEach(({ durationMs, slideTimeline }, position) => {
        const offsetMs = randomMs % durationMs;
        const videoMs = sumDurationsMs(segments.slice(0, position)) + offsetMs;
        const expected = slideTimeline.filter((change) => change.atMs <= offsetMs).at(-1);
        expect(spans.find((span) => videoMs < span.endMs)?.index).toBe(expected?.index);
      });
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('selectChapterSpans', () => {
  it('leaves out slides that were only passed', () => {
    const chapters = selectChapterSpans(createSpans([0, 9_000], [1, 300], [2, 9_000]));

    expect(chapters.map((chapter) => chapter.index)).toEqual([0, 2]);
  });

  it('makes no new chapter when the presenter goes one too far and comes back', () => {
    const chapters = selectChapterSpans(createSpans([0, 9_000], [1, 300], [0, 9_000]));

    expect(chapters.map((chapter) => chapter.startMs)).toEqual([0]);
  });

  it('drops the shortest chapters past the limit', () => {
    const slides = Array.from({ length: MAX_CHAPTER_COUNT }, (_, index): [number, number] => [
      index + 1,
      5_000,
    ]);

    const chapters = selectChapterSpans(createSpans([0, 2_000], ...slides));

    expect(chapters.map((chapter) => chapter.index)).toEqual(slides.map(([index]) => index));
  });
});

describe('getChapterTitle', () => {
  it.each([
    ['Three habits\nSmall changes', 'Three habits'],
    ['Ship smaller,\nship sooner\nA year of releases', 'Ship smaller, ship sooner'],
    ['🎉'.repeat(100), '🎉'.repeat(80)],
    ['', ''],
  ])('takes the heading of %j', (slideText, expectedTitle) => {
    expect(getChapterTitle(slideText)).toBe(expectedTitle);
  });
});

describe('findChapterIndex', () => {
  it.each([
    [0, -1],
    [500, 0],
    [3_999, 0],
    [4_000, 1],
  ])('maps %i ms to chapter %i', (positionMs, expectedIndex) => {
    expect(findChapterIndex([{ atMs: 500 }, { atMs: 4_000 }], positionMs)).toBe(expectedIndex);
  });
});
