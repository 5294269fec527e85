import * as z from 'zod';
import { createOptionalTextSchema, idSchema } from '../fields';
import { LANGUAGES } from '../languages';
import { MAX_FEEDBACK_COMMENT_LENGTH } from '../limits';
import { namedResponseSchema, sessionSummarySchema } from '../summaries';
import { defineOperation, emptySchema } from './defineOperation';
import { runInputSchema } from './polls';
import { codeInputSchema, sessionInputSchema } from './sessions';

/** For someone who joined the session. A repeat replaces their earlier feedback. */
export const submitFeedbackOperation = defineOperation({
  name: 'submitFeedback',
  access: 'audience',
  input: z.object({
    code: codeInputSchema,
    rating: z.int().min(1).max(5),
    comment: createOptionalTextSchema(MAX_FEEDBACK_COMMENT_LENGTH),
  }),
  output: emptySchema,
});

export const getSessionSummaryOperation = defineOperation({
  name: 'getSessionSummary',
  access: 'presenter',
  input: sessionInputSchema,
  output: sessionSummarySchema,
});

/** Who chose what. Fails with `permissionDenied` for an anonymous poll. */
export const listNamedResponsesOperation = defineOperation({
  name: 'listNamedResponses',
  access: 'presenter',
  input: runInputSchema,
  output: z.object({ responses: z.array(namedResponseSchema) }),
});

export const CSV_KINDS = [
  'results',
  'answers',
  'questions',
  'leads',
  'participants',
  'feedback',
  'slides',
] as const;
export type CsvKind = (typeof CSV_KINDS)[number];

/** Fails with `proPlanRequired`. `content` starts with a byte order mark; save it as UTF-8. */
export const exportCsvOperation = defineOperation({
  name: 'exportCsv',
  access: 'presenter',
  input: z.object({
    /** `answers` has the open answers and who chose what in polls that are not anonymous. */
    kind: z.enum(CSV_KINDS),
    /** null exports the leads of every session. */
    sessionId: idSchema.nullable(),
    /** Selects the column headings. */
    language: z.enum(LANGUAGES).default('en'),
  }),
  output: z.object({ fileName: z.string(), content: z.string() }),
});
