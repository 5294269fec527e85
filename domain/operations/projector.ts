import * as z from 'zod';
import { defineOperation, emptySchema } from './defineOperation';
import { codeInputSchema, sessionInputSchema } from './sessions';

/** Unpairs the calling projector and gives it a new code. */
export const createPairingCodeOperation = defineOperation({
  name: 'createPairingCode',
  access: 'audience',
  input: emptySchema,
  output: z.object({ pairingCode: z.string(), expiresAt: z.number(), serverTimeMs: z.number() }),
});

/** Fails with `pairingCodeInvalid`. */
export const pairProjectorOperation = defineOperation({
  name: 'pairProjector',
  access: 'presenter',
  input: sessionInputSchema.extend({ pairingCode: codeInputSchema }),
  output: emptySchema,
});

export const unpairProjectorsOperation = defineOperation({
  name: 'unpairProjectors',
  access: 'presenter',
  input: sessionInputSchema,
  output: emptySchema,
});

export const getServerTimeOperation = defineOperation({
  name: 'getServerTime',
  access: 'audience',
  input: emptySchema,
  output: z.object({ serverTimeMs: z.number() }),
});
