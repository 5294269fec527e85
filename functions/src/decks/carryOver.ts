import type { Slide, SourceType } from '@cuelight/domain/decks';
import { comparePolls, type Poll } from '@cuelight/domain/polls';

// What a deck keeps when its file is replaced.

export type SlideEdits = Partial<Pick<Slide, 'video' | 'speakerNotes'>>;
type PollPosition = Pick<Poll, 'id' | 'afterSlideIndex' | 'order'>;

/**
 * The fields to copy to the new slides, by slide index. A video past the new end moves to the last
 * slide; a slide holds one video, so the earliest candidate is kept. A PDF has no speaker notes, so
 * it keeps the previous ones.
 */
export function getCarriedSlideEdits(
  previousSlides: Pick<Slide, 'index' | 'video' | 'speakerNotes'>[],
  { pageCount, sourceType }: { pageCount: number; sourceType: SourceType },
): Map<number, SlideEdits> {
  const editsByIndex = new Map<number, SlideEdits>();
  const addEdits = (index: number, edits: SlideEdits) =>
    editsByIndex.set(index, { ...edits, ...editsByIndex.get(index) });

  const orderedSlides = [...previousSlides].sort((first, second) => first.index - second.index);
  for (const { index, video, speakerNotes } of orderedSlides) {
    if (video !== null) addEdits(Math.min(index, pageCount - 1), { video });
    if (sourceType === 'pdf' && speakerNotes !== '' && index < pageCount) {
      addEdits(index, { speakerNotes });
    }
  }
  return editsByIndex;
}

/** True if several videos compete for the new last slide, which keeps only one. */
export function hasDroppedVideos(
  previousSlides: Pick<Slide, 'index' | 'video'>[],
  pageCount: number,
): boolean {
  const lastIndex = pageCount - 1;
  return (
    previousSlides.filter(({ index, video }) => video !== null && index >= lastIndex).length > 1
  );
}

/** The new positions of polls past the new end: after the last slide's own polls, in order. */
export function getMovedPollPositions(polls: Poll[], pageCount: number): PollPosition[] {
  const lastIndex = pageCount - 1;
  const lastSlideOrders = polls
    .filter((poll) => poll.afterSlideIndex === lastIndex)
    .map((poll) => poll.order);
  const firstOrder = Math.max(-1, ...lastSlideOrders) + 1;
  return polls
    .filter((poll) => poll.afterSlideIndex !== null && poll.afterSlideIndex > lastIndex)
    .sort(comparePolls)
    .map((poll, index) => ({ id: poll.id, afterSlideIndex: lastIndex, order: firstOrder + index }));
}
