import * as z from 'zod';
import { createRequiredTextSchema, timestampSchema, type ValidationCode } from './fields';
import {
  MAX_POLL_OPTION_COUNT,
  MAX_POLL_OPTION_LENGTH,
  MAX_POLL_QUESTION_LENGTH,
  MAX_QUIZ_TIME_LIMIT_SECONDS,
  MIN_POLL_OPTION_COUNT,
  MIN_QUIZ_TIME_LIMIT_SECONDS,
} from './limits';
import { POLL_TYPE_TRAITS, POLL_TYPES, type PollType } from './pollTypes';

/** `pollSets/{pollSetId}`. A deck's poll set has the deck's id. */
export const pollSetSchema = z.object({
  id: z.string(),
  ownerId: z.string(),
  title: z.string(),
  deckId: z.string().nullable(),
  pollCount: z.int(),
  permanentLinkSlug: z.string().nullable(),
  createdAt: timestampSchema,
  lastUsedAt: timestampSchema.nullable(),
});
export type PollSet = z.infer<typeof pollSetSchema>;

const quizSchema = z.object({
  correctChoices: z.array(z.int()),
  timeLimitSeconds: z
    .int()
    .min(MIN_QUIZ_TIME_LIMIT_SECONDS)
    .max(MAX_QUIZ_TIME_LIMIT_SECONDS)
    .nullable(),
});

/** What a poll asks. A run stores a copy, so editing the poll never changes a summary. */
export const pollDefinitionSchema = z.object({
  type: z.enum(POLL_TYPES),
  question: z.string(),
  options: z.array(z.string()),
  allowMultiple: z.boolean(),
  hasAnonymousResults: z.boolean(),
  showResultsToAudience: z.boolean(),
  isWordCloud: z.boolean(),
  quiz: quizSchema.nullable(),
});
export type PollDefinition = z.infer<typeof pollDefinitionSchema>;

/** `pollSets/{pollSetId}/polls/{pollId}` */
export const pollSchema = pollDefinitionSchema.extend({
  id: z.string(),
  ownerId: z.string(),
  afterSlideIndex: z.int().nullable(),
  order: z.number(),
});
export type Poll = z.infer<typeof pollSchema>;

/** Resets the settings that the poll's type does not have; an editor keeps them while typing. */
function applyPollTypeTraits(poll: PollDefinition): PollDefinition {
  const traits = POLL_TYPE_TRAITS[poll.type];
  const quiz = traits.canBeQuiz ? poll.quiz : null;
  return {
    ...poll,
    options: traits.fixedOptions ?? poll.options.map((option) => option.trim()),
    allowMultiple: traits.canAllowMultiple && poll.allowMultiple,
    // The leaderboard shows names.
    hasAnonymousResults: quiz === null && poll.hasAnonymousResults,
    isWordCloud: traits.answerKind === 'text' && poll.isWordCloud,
    quiz,
  };
}

function validateOptionsAndQuiz(poll: PollDefinition, context: z.RefinementCtx) {
  const addIssue = (message: ValidationCode, ...path: (string | number)[]) =>
    context.addIssue({ code: 'custom', message, path });
  const traits = POLL_TYPE_TRAITS[poll.type];

  if (traits.fixedOptions === null) {
    const options = poll.options.map((option) => option.trim());
    if (options.length < MIN_POLL_OPTION_COUNT) addIssue('tooFewOptions', 'options');
    if (options.length > MAX_POLL_OPTION_COUNT) addIssue('tooManyOptions', 'options');
    options.forEach((option, index) => {
      if (option === '') addIssue('required', 'options', index);
      else if (option.length > MAX_POLL_OPTION_LENGTH) addIssue('tooLong', 'options', index);
      else if (options.indexOf(option) < index) addIssue('duplicateOption', 'options', index);
    });
  }

  if (traits.canBeQuiz && poll.quiz) {
    const optionCount = (traits.fixedOptions ?? poll.options).length;
    const { correctChoices } = poll.quiz;
    const isInRange = correctChoices.every((choice) => choice >= 0 && choice < optionCount);
    if (correctChoices.length === 0 || !isInRange) {
      addIssue('correctChoiceRequired', 'quiz', 'correctChoices');
    }
  }
}

/** Validates what a presenter typed and parses it to the definition to store. */
export const pollDraftSchema = pollDefinitionSchema
  .extend({ question: createRequiredTextSchema(MAX_POLL_QUESTION_LENGTH) })
  .superRefine(validateOptionsAndQuiz)
  .transform(applyPollTypeTraits);

/** What a presenter's list calls the poll: its type, unless it is a quiz or a word cloud. */
export function getPollKind(
  poll: Pick<PollDefinition, 'type' | 'quiz' | 'isWordCloud'>,
): PollType | 'quiz' | 'wordCloud' {
  if (poll.quiz) return 'quiz';
  return poll.isWordCloud ? 'wordCloud' : poll.type;
}

/** Sorts by slide, then by `order`; polls that follow no slide come last. */
export function comparePolls(first: Poll, second: Poll): number {
  const getSlideIndex = (poll: Poll) => poll.afterSlideIndex ?? Number.MAX_SAFE_INTEGER;
  return getSlideIndex(first) - getSlideIndex(second) || first.order - second.order;
}
