import { EMPTY_REACTION_COUNTS, type ReactionCounts } from '@cuelight/domain/reactions';
import type { SlideSummary } from '@cuelight/domain/summaries';

export interface SlideActivity {
  pageCount: number;
  endedAt: number;
  /** Oldest first. */
  visits: { slideIndex: number; shownAt: number }[];
  /** Oldest first. */
  audienceSamples: { sampledAt: number; audienceCount: number }[];
  reactionCounts: { id: string; counts: ReactionCounts }[];
  questions: { slideIndex: number | null }[];
  runs: { slideIndex: number | null; responseCount: number }[];
}

function getMeanAudienceBySlide({ visits, audienceSamples }: SlideActivity): Map<number, number> {
  const totals = new Map<number, { sum: number; sampleCount: number }>();
  let visitIndex = 0;
  for (const { sampledAt, audienceCount } of audienceSamples) {
    while ((visits[visitIndex + 1]?.shownAt ?? Infinity) <= sampledAt) visitIndex += 1;
    const slideIndex = visits[visitIndex]?.slideIndex ?? 0;
    const { sum, sampleCount } = totals.get(slideIndex) ?? { sum: 0, sampleCount: 0 };
    totals.set(slideIndex, { sum: sum + audienceCount, sampleCount: sampleCount + 1 });
  }
  return new Map(
    [...totals].map(([slideIndex, { sum, sampleCount }]) => [
      slideIndex,
      Math.round(sum / sampleCount),
    ]),
  );
}

export function summarizeSlides(activity: SlideActivity): SlideSummary[] {
  const meanAudienceBySlide = getMeanAudienceBySlide(activity);
  const slides = Array.from({ length: activity.pageCount }, (_, index): SlideSummary => ({
    index,
    durationMs: 0,
    reactionCounts: EMPTY_REACTION_COUNTS,
    questionCount: 0,
    responseCount: 0,
    audienceCount: meanAudienceBySlide.get(index) ?? null,
  }));
  const findSlide = (index: number | null) => (index === null ? undefined : slides[index]);

  activity.visits.forEach(({ slideIndex, shownAt }, visitIndex) => {
    const slide = findSlide(slideIndex);
    const leftAt = activity.visits[visitIndex + 1]?.shownAt ?? activity.endedAt;
    if (slide) slide.durationMs += Math.max(0, leftAt - shownAt);
  });
  for (const { id, counts } of activity.reactionCounts) {
    const slide = findSlide(Number(id));
    if (slide) slide.reactionCounts = counts;
  }
  for (const { slideIndex } of activity.questions) {
    const slide = findSlide(slideIndex);
    if (slide) slide.questionCount += 1;
  }
  for (const { slideIndex, responseCount } of activity.runs) {
    const slide = findSlide(slideIndex);
    if (slide) slide.responseCount += responseCount;
  }
  return slides;
}
