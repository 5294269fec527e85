import * as z from 'zod';
import { displayNameSchema, idSchema } from '../fields';
import { parseJoinCode } from '../joinCodes';
import { MAX_URL_LENGTH } from '../limits';
import { sessionModeSchema, sessionSettingsSchema } from '../sessions';
import { defineOperation, emptySchema } from './defineOperation';

/** A join or pairing code as typed; parses to null if it cannot be one. */
export const codeInputSchema = z.string().max(MAX_URL_LENGTH).transform(parseJoinCode);

export const sessionInputSchema = z.object({ sessionId: idSchema });

/** If the poll set already has a session in progress, returns that one. */
export const startSessionOperation = defineOperation({
  name: 'startSession',
  access: 'presenter',
  input: z.object({
    /** For a deck, the deck's id. */
    pollSetId: idSchema,
    mode: sessionModeSchema.default('live'),
    /** A survey's closing date in epoch milliseconds. */
    closesAt: z.int().max(Date.UTC(3000)).nullable().default(null),
    settings: sessionSettingsSchema.partial().default({}),
  }),
  output: z.object({ sessionId: z.string(), code: z.string() }),
});

export const endSessionOperation = defineOperation({
  name: 'endSession',
  access: 'presenter',
  input: sessionInputSchema.extend({
    /** Whether the calling phone holds audio that it has not submitted. null from the web page. */
    hasPendingRecording: z.boolean().nullable().default(null),
    /** The calling phone's id in the session's `phones`. */
    deviceId: z.string().max(64).nullable().default(null),
  }),
  output: emptySchema,
});

export const refreshAudienceCountOperation = defineOperation({
  name: 'refreshAudienceCount',
  access: 'presenter',
  input: sessionInputSchema,
  output: z.object({ serverTimeMs: z.number() }),
});

/** Fails with `unknownCode`, `sessionEnded`, `sessionFull` or `identityRequired`. */
export const joinSessionOperation = defineOperation({
  name: 'joinSession',
  access: 'audience',
  /** Without `displayName`, a returning participant keeps the stored name. */
  input: z.object({ code: codeInputSchema, displayName: displayNameSchema }),
  output: z.object({
    sessionId: z.string(),
    displayName: z.string().nullable(),
    isStudentId: z.boolean(),
    isBlocked: z.boolean(),
    serverTimeMs: z.number(),
  }),
});

/** The fallback when anonymous sign-up is refused because a venue shares one IP address. */
export const createAudienceTokenOperation = defineOperation({
  name: 'createAudienceToken',
  access: 'public',
  input: z.object({ code: codeInputSchema }),
  output: z.object({ customToken: z.string() }),
});

export const setParticipantBlockedOperation = defineOperation({
  name: 'setParticipantBlocked',
  access: 'presenter',
  /** Blocking also hides the participant's questions. */
  input: sessionInputSchema.extend({ participantId: idSchema, isBlocked: z.boolean() }),
  output: emptySchema,
});
