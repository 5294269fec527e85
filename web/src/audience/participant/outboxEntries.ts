import { ERROR_CODES } from '@cuelight/domain/errors';
import { COUNTED_REACTION_KINDS } from '@cuelight/domain/reactions';
import * as z from 'zod';
import { StoredValues } from '../storage';

const answerStatusSchema = z.enum(['pending', 'accepted', 'alreadyAnswered', 'late']);

/** Keyed by run id. */
const answerEntrySchema = z.object({
  // Only stored entries are parsed, and after a reload an accepted answer is an earlier one.
  status: answerStatusSchema.overwrite((status) =>
    status === 'accepted' ? 'alreadyAnswered' : status,
  ),
  /** Names the poll after it has left the screen. */
  question: z.string(),
  choices: z.array(z.int()).nullable(),
  text: z.string().nullable(),
  idempotencyKey: z.string(),
});
export type AnswerEntry = z.infer<typeof answerEntrySchema>;

/** Keyed by idempotency key, and removed once it is accepted. */
const questionEntrySchema = z.object({
  status: z.enum(['pending', ...ERROR_CODES]),
  text: z.string(),
});
export type QuestionEntry = z.infer<typeof questionEntrySchema>;

const writeStatusSchema = z.enum(['pending', 'accepted']);

/** Keyed by question id. `expectedCount` is shown until the server's recount reaches it. */
const upvoteEntrySchema = z.object({ status: writeStatusSchema, expectedCount: z.int() });
export type UpvoteEntry = z.infer<typeof upvoteEntrySchema>;

/** Keyed by `getReactionKey`. */
const reactionEntrySchema = z.object({
  status: writeStatusSchema,
  slideIndex: z.int(),
  kind: z.enum(COUNTED_REACTION_KINDS),
});
export type ReactionEntry = z.infer<typeof reactionEntrySchema>;

export function getReactionKey(slideIndex: number, kind: ReactionEntry['kind']): string {
  return `${slideIndex}_${kind}`;
}

/** Keyed by a field of the participant's activity document. */
const activityEntrySchema = z.object({ status: writeStatusSchema });
export type ActivityEntry = z.infer<typeof activityEntrySchema>;

export function getStoredEntries(code: string) {
  return {
    answers: new StoredValues(`${code}:answer`, answerEntrySchema),
    questions: new StoredValues(`${code}:question`, questionEntrySchema),
    upvotes: new StoredValues(`${code}:upvote`, upvoteEntrySchema),
    reactions: new StoredValues(`${code}:reaction`, reactionEntrySchema),
    activity: new StoredValues(`${code}:activity`, activityEntrySchema),
  };
}

export function isAnswerCounted(answer: AnswerEntry | null | undefined): boolean {
  return answer?.status === 'accepted' || answer?.status === 'alreadyAnswered';
}

// `crypto.randomUUID` needs https, which a phone on a development network does not have.
export function createIdempotencyKey(): string {
  return crypto.getRandomValues(new Uint32Array(4)).join('-');
}
