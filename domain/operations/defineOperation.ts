import * as z from 'zod';

/**
 * `presenter`: a token with an e-mail. `audience`: any signed-in identity. `public`: anyone.
 * Each level is one callable function, so an instance that is warm serves all its operations.
 */
export type AccessLevel = 'presenter' | 'audience' | 'public';

export interface Operation<
  Access extends AccessLevel = AccessLevel,
  Input extends z.ZodType = z.ZodType,
  Output extends z.ZodType = z.ZodType,
> {
  name: string;
  access: Access;
  input: Input;
  output: Output;
}

export function defineOperation<
  Access extends AccessLevel,
  Input extends z.ZodType,
  Output extends z.ZodType,
>(operation: Operation<Access, Input, Output>): Operation<Access, Input, Output> {
  return operation;
}

export function getCallableName(access: AccessLevel): string {
  return `${access}Api`;
}

/** The input or output of an operation that has none. */
export const emptySchema = z.object({});
