import { OperationError } from '@cuelight/domain/errors';
import type { AccessLevel, Operation } from '@cuelight/domain/operations/defineOperation';
import * as z from 'zod';

interface PublicCaller {
  ipAddress: string;
}

interface AudienceCaller extends PublicCaller {
  uid: string;
}

interface PresenterCaller extends AudienceCaller {
  email: string;
  signedInAtMs: number;
}

export interface CallerByAccessLevel {
  public: PublicCaller;
  audience: AudienceCaller;
  presenter: PresenterCaller;
}

export interface OperationHandler<Access extends AccessLevel, Output = unknown> {
  name: string;
  /** Validates `input`, then runs the operation. Tests call it in-process. */
  run(input: unknown, caller: CallerByAccessLevel[Access]): Promise<Output>;
}

/** What a feature directory exports from its `operations.ts`. */
export type OperationHandlers = { [Access in AccessLevel]?: OperationHandler<Access>[] };

export function implementOperation<
  Access extends AccessLevel,
  Input extends z.ZodType,
  Output extends z.ZodType,
>(
  operation: Operation<Access, Input, Output>,
  handleInput: (
    input: z.output<Input>,
    caller: CallerByAccessLevel[Access],
  ) => Promise<z.input<Output>>,
): OperationHandler<Access, z.input<Output>> {
  return {
    name: operation.name,
    async run(input, caller) {
      const parsedInput = operation.input.safeParse(input);
      if (!parsedInput.success) {
        const message = `${operation.name} input: ${z.prettifyError(parsedInput.error)}`;
        throw new OperationError('invalidInput', message);
      }
      return handleInput(parsedInput.data, caller);
    },
  };
}
