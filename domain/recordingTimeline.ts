import type { SlideChange } from './recordings';

/** A slide that was on screen for less than this was passed on the way to another one. */
const MIN_CHAPTER_DURATION_MS = 1_500;
export const MAX_CHAPTER_COUNT = 300;
const MAX_CHAPTER_TITLE_LENGTH = 80;

/** Slide `index` is on screen from `startMs` (inclusive) to `endMs` (exclusive). */
export interface SlideSpan {
  index: number;
  startMs: number;
  endMs: number;
}

interface TimedSegment {
  durationMs: number;
  slideTimeline: readonly SlideChange[];
}

/**
 * Places each segment's slide changes on the time axis of the joined audio. The spans cover it
 * without gaps, and neighbours show different slides. Changes past the end of their segment, as a
 * truncated file leaves them, are dropped.
 */
export function buildSlideSpans(segments: readonly TimedSegment[]): SlideSpan[] {
  const spans: SlideSpan[] = [];
  let segmentStartMs = 0;
  for (const { durationMs, slideTimeline } of segments) {
    slideTimeline.forEach(({ index }, position) => {
      const previousSpan = spans.at(-1);
      const startMs = previousSpan?.endMs ?? 0;
      const nextChangeMs = slideTimeline[position + 1]?.atMs ?? durationMs;
      const endMs = Math.round(segmentStartMs + Math.min(nextChangeMs, durationMs));
      if (endMs <= startMs) return;
      if (previousSpan?.index === index) previousSpan.endMs = endMs;
      else spans.push({ index, startMs, endMs });
    });
    segmentStartMs += durationMs;
  }
  return spans;
}

export function getSpanDurationMs(span: SlideSpan): number {
  return span.endMs - span.startMs;
}

/** The spans that are worth a chapter, in order. Past the limit, the longest ones are kept. */
export function selectChapterSpans(spans: readonly SlideSpan[]): SlideSpan[] {
  return spans
    .filter((span) => getSpanDurationMs(span) >= MIN_CHAPTER_DURATION_MS)
    .filter((span, position, longSpans) => span.index !== longSpans[position - 1]?.index)
    .sort((first, second) => getSpanDurationMs(second) - getSpanDurationMs(first))
    .slice(0, MAX_CHAPTER_COUNT)
    .sort((first, second) => first.startMs - second.startMs);
}

/** The slide's first line. A line that starts in lower case is taken as the rest of a heading. */
export function getChapterTitle(slideText: string): string {
  const [heading = ''] = slideText
    .trim()
    .replace(/\n(?=\p{Ll})/gu, ' ')
    .split('\n');
  return [...heading].slice(0, MAX_CHAPTER_TITLE_LENGTH).join('');
}

/** The position in `chapters` of the one that plays at `positionMs`, or -1 before the first. */
export function findChapterIndex(
  chapters: readonly { atMs: number }[],
  positionMs: number,
): number {
  return chapters.filter((chapter) => chapter.atMs <= positionMs).length - 1;
}
