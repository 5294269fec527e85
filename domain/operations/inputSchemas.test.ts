import fc from 'fast-check';
import { expect, it } from 'vitest';
import * as z from 'zod';
import * as accounts from './accounts';
import * as billing from './billing';
import * as decks from './decks';
import * as leads from './leads';
import * as media from './media';
import * as polls from './polls';
import * as projector from './projector';
import * as questions from './questions';
import * as recordings from './recordings';
import * as sessions from './sessions';
import * as signIn from './signIn';
import * as summaries from './summaries';

const operations = [
  accounts,
  billing,
  decks,
  leads,
  media,
  polls,
  projector,
  questions,
  recordings,
  sessions,
  signIn,
  summaries,
]
  .flatMap((module) => Object.values(module))
  .filter((value) => typeof value === 'object' && 'access' in value);

const fieldValue = fc.oneof(fc.jsonValue(), fc.string({ unit: 'binary' }), fc.webUrl());

/** Objects with the keys of `schema`, so that parsing reaches its refinements and transforms. */
function createInputArbitrary(schema: z.ZodType): fc.Arbitrary<unknown> {
  if (schema instanceof z.ZodPipe) return createInputArbitrary(schema.in);
  if (schema instanceof z.ZodArray) return fc.array(createInputArbitrary(schema.element));
  if (!(schema instanceof z.ZodObject)) return fieldValue;
  const entries = Object.entries(schema.shape).map(([key, fieldSchema]) => [
    key,
    fc.oneof(createInputArbitrary(fieldSchema), fieldValue),
  ]);
  return fc.record(Object.fromEntries(entries));
}

it.each(operations)('$name accepts or refuses any input without throwing', (operation) => {
  fc.assert(
    fc.property(createInputArbitrary(operation.input), (input) => {
      expect(() => operation.input.safeParse(input)).not.toThrow();
    }),
    { seed: 1, numRuns: 50 },
  );
});
