import * as z from 'zod';
import { idSchema } from '../fields';
import { defineOperation, emptySchema } from './defineOperation';
import { sessionInputSchema } from './sessions';

export const runInputSchema = sessionInputSchema.extend({ runId: idSchema });

/** Starts a new run and closes any other. The client picks `runId`, so a retry opens only one. */
export const openPollOperation = defineOperation({
  name: 'openPoll',
  access: 'presenter',
  input: runInputSchema.extend({ pollId: idSchema }),
  output: emptySchema,
});

/** The room keeps seeing the closed run until `dismissPoll` or the next `openPoll`. */
export const closePollOperation = defineOperation({
  name: 'closePoll',
  access: 'presenter',
  input: runInputSchema,
  output: emptySchema,
});

/** Closes the run and takes it off the room's screens. */
export const dismissPollOperation = defineOperation({
  name: 'dismissPoll',
  access: 'presenter',
  input: runInputSchema,
  output: emptySchema,
});

export const setResultsShownOperation = defineOperation({
  name: 'setResultsShown',
  access: 'presenter',
  input: runInputSchema.extend({ areResultsShown: z.boolean() }),
  output: emptySchema,
});

/** Closes a quiz, scores it and publishes the correct choices and the leaderboard. */
export const revealQuizOperation = defineOperation({
  name: 'revealQuiz',
  access: 'presenter',
  input: runInputSchema,
  output: emptySchema,
});

export const setOpenAnswerHiddenOperation = defineOperation({
  name: 'setOpenAnswerHidden',
  access: 'presenter',
  input: runInputSchema.extend({ answerId: idSchema, isHidden: z.boolean() }),
  output: emptySchema,
});
