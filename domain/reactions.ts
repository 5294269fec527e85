import * as z from 'zod';

export const REACTION_KINDS = ['like', 'love', 'insight', 'confused'] as const;
export type ReactionKind = (typeof REACTION_KINDS)[number];

/** Sharing a slide is stored and counted like a reaction: once per person and slide. */
export const COUNTED_REACTION_KINDS = [...REACTION_KINDS, 'share'] as const;
export type CountedReactionKind = (typeof COUNTED_REACTION_KINDS)[number];

/** `sessions/{sessionId}/reactionCounts/{slideIndex}`; absent until the slide's first reaction. */
export const reactionCountsSchema = z.record(z.enum(COUNTED_REACTION_KINDS), z.int());
export const reactionCountsDocumentSchema = z.object({
  id: z.string(),
  counts: reactionCountsSchema,
});
export type ReactionCounts = z.infer<typeof reactionCountsSchema>;

export const EMPTY_REACTION_COUNTS: ReactionCounts = {
  like: 0,
  love: 0,
  insight: 0,
  confused: 0,
  share: 0,
};

/** The id in `sessions/{sessionId}/reactions`; rules require this form. */
export function getReactionId(
  slideIndex: number,
  kind: CountedReactionKind,
  participantId: string,
): string {
  return `${slideIndex}_${kind}_${participantId}`;
}

const MIN_CONFUSED_COUNT = 2;
const MIN_CONFUSED_FRACTION = 0.15;

export function isRoomConfused(confusedCount: number, audienceCount: number): boolean {
  return confusedCount >= Math.max(MIN_CONFUSED_COUNT, audienceCount * MIN_CONFUSED_FRACTION);
}
