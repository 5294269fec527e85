import * as z from 'zod';
import { createRequiredTextSchema, timestampSchema } from './fields';
import { MAX_QUESTION_LENGTH } from './limits';

export const questionTextSchema = createRequiredTextSchema(MAX_QUESTION_LENGTH);

export const questionStateSchema = z.enum(['pending', 'visible', 'answered', 'hidden']);
export type QuestionState = z.infer<typeof questionStateSchema>;

/** The states in which the whole audience can read a question. */
export const PUBLIC_QUESTION_STATES: QuestionState[] = ['visible', 'answered'];

/** `sessions/{sessionId}/questions/{questionId}` */
export const questionSchema = z.object({
  id: z.string(),
  participantId: z.string(),
  /** null if the author gave no name or joined with a student id. */
  authorName: z.string().nullable(),
  text: z.string(),
  state: questionStateSchema,
  hasAbusiveWords: z.boolean(),
  pinned: z.boolean(),
  upvotes: z.int(),
  reportCount: z.int(),
  slideIndex: z.int().nullable(),
  createdAt: timestampSchema,
});
export type Question = z.infer<typeof questionSchema>;

export type QuestionOrder = 'top' | 'newest';

/** The pinned question first, then those that are not answered yet, each group in `order`. */
export function sortQuestions(questions: readonly Question[], order: QuestionOrder): Question[] {
  return [...questions].sort(
    (first, second) =>
      Number(second.pinned) - Number(first.pinned) ||
      Number(first.state === 'answered') - Number(second.state === 'answered') ||
      (order === 'top' ? second.upvotes - first.upvotes : 0) ||
      second.createdAt - first.createdAt,
  );
}
