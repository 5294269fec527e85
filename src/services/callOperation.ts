import { ERROR_CODES, OperationError } from '@cuelight/domain/errors';
import {
  getCallableName,
  type AccessLevel,
  type Operation,
} from '@cuelight/domain/operations/defineOperation';
import { FunctionsError, httpsCallable, type Functions } from 'firebase/functions';
import * as z from 'zod';

const DEFAULT_TIMEOUT_MS = 30_000;

const errorDetailsSchema = z.object({ code: z.enum(ERROR_CODES) });

function toOperationError(operationName: string, error: unknown): OperationError {
  const details = errorDetailsSchema.safeParse(error instanceof FunctionsError && error.details);
  // The server attaches a code to every failure, so one without a code never got a reply.
  const code = details.success ? details.data.code : 'unavailable';
  return new OperationError(code, `${operationName} failed: ${String(error)}`, { cause: error });
}

/** Runs `operation` on the server. Rejects with an `OperationError`. */
export async function callOperation<Input extends z.ZodType, Output extends z.ZodType>(
  functions: Functions,
  operation: Operation<AccessLevel, Input, Output>,
  input: z.input<Input>,
  { timeoutMs = DEFAULT_TIMEOUT_MS } = {},
): Promise<z.output<Output>> {
  const callable = httpsCallable(functions, getCallableName(operation.access), {
    timeout: timeoutMs,
  });
  // The SDK encodes undefined as null, which an optional field would refuse; JSON drops the key.
  const request: unknown = JSON.parse(JSON.stringify({ name: operation.name, input }));
  const response = await callable(request).catch((error: unknown) => {
    throw toOperationError(operation.name, error);
  });
  return operation.output.parse(response.data);
}
