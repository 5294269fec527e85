import * as z from 'zod';
import { idSchema } from '../fields';
import { questionStateSchema, questionTextSchema } from '../questions';
import { defineOperation, emptySchema } from './defineOperation';
import { sessionInputSchema } from './sessions';

const questionInputSchema = sessionInputSchema.extend({ questionId: idSchema });

/** Fails with `sessionEnded`, `presenceExpired`, `participantBlocked` or `rateLimited`. */
export const askQuestionOperation = defineOperation({
  name: 'askQuestion',
  access: 'audience',
  input: sessionInputSchema.extend({
    idempotencyKey: z.string().min(8).max(64),
    text: questionTextSchema,
  }),
  output: z.object({ questionId: z.string(), state: questionStateSchema }),
});

export const reportQuestionOperation = defineOperation({
  name: 'reportQuestion',
  access: 'audience',
  input: questionInputSchema,
  output: emptySchema,
});

/** Approving is setting `visible`; undo is setting the earlier state. Only `visible` stays pinned. */
export const setQuestionStateOperation = defineOperation({
  name: 'setQuestionState',
  access: 'presenter',
  input: questionInputSchema.extend({ state: questionStateSchema }),
  output: emptySchema,
});

/** Pinning makes the question visible and unpins any other. */
export const setQuestionPinnedOperation = defineOperation({
  name: 'setQuestionPinned',
  access: 'presenter',
  input: questionInputSchema.extend({ pinned: z.boolean() }),
  output: emptySchema,
});
