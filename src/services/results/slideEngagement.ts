import type { SlideSummary } from '@cuelight/domain/summaries';

export const SLIDE_METRICS = ['activity', 'time', 'audience', 'confused'] as const;
export type SlideMetric = (typeof SLIDE_METRICS)[number];

export function getSlideMetric(slide: SlideSummary, metric: SlideMetric): number {
  switch (metric) {
    case 'activity':
      return Object.values(slide.reactionCounts).reduce(
        (sum, count) => sum + count,
        slide.questionCount + slide.responseCount,
      );
    case 'time':
      return slide.durationMs;
    case 'audience':
      return slide.audienceCount ?? 0;
    case 'confused':
      return slide.reactionCounts.confused;
  }
}

/** The slide during which the audience fell most from the slide measured before it. */
export function findLargestAudienceDrop(slides: readonly SlideSummary[]) {
  let largestDrop: { slideIndex: number; leftCount: number } | null = null;
  let previousCount = 0;
  for (const { index, audienceCount } of slides) {
    if (audienceCount === null) continue;
    const leftCount = previousCount - audienceCount;
    if (leftCount > (largestDrop?.leftCount ?? 0)) largestDrop = { slideIndex: index, leftCount };
    previousCount = audienceCount;
  }
  return largestDrop;
}
