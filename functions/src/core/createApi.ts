import { OperationError, type ErrorCode } from '@cuelight/domain/errors';
import type { AccessLevel } from '@cuelight/domain/operations/defineOperation';
import * as logger from 'firebase-functions/logger';
import {
  HttpsError,
  onCall,
  type CallableOptions,
  type CallableRequest,
  type FunctionsErrorCode,
} from 'firebase-functions/https';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import * as z from 'zod';
import type { CallerByAccessLevel, OperationHandler } from './implementOperation';

interface ApiLimits {
  maxRequestBytes: number;
  /** For each caller on each instance. Sensitive operations add `consumeRateLimit`. */
  maxCallsPerMinute: number;
}

export const API_LIMITS: Record<AccessLevel, ApiLimits> = {
  presenter: { maxRequestBytes: 1024 * 1024, maxCallsPerMinute: 1_200 },
  audience: { maxRequestBytes: 16 * 1024, maxCallsPerMinute: 120 },
  // Counted by IP address, which a whole venue may share.
  public: { maxRequestBytes: 16 * 1024, maxCallsPerMinute: 6_000 },
};

const HTTPS_ERROR_CODES: Partial<Record<ErrorCode, FunctionsErrorCode>> = {
  unauthenticated: 'unauthenticated',
  permissionDenied: 'permission-denied',
  invalidInput: 'invalid-argument',
  notFound: 'not-found',
  rateLimited: 'resource-exhausted',
  unavailable: 'unavailable',
};

const requestSchema = z.object({ name: z.string(), input: z.unknown() });

function toHttpsError(error: unknown): HttpsError {
  if (error instanceof OperationError) {
    const httpsCode = HTTPS_ERROR_CODES[error.code] ?? 'failed-precondition';
    return new HttpsError(httpsCode, error.message, { code: error.code });
  }
  logger.error('Operation failed with an unexpected error', error);
  return new HttpsError('internal', 'Unexpected server error', { code: 'internal' });
}

/** One callable function that routes `{ name, input }` to the handler of that name. */
export function createApi<Access extends AccessLevel>(
  access: Access,
  identifyCaller: (request: CallableRequest) => CallerByAccessLevel[Access],
  handlers: OperationHandler<Access>[],
  options: CallableOptions,
) {
  const { maxRequestBytes, maxCallsPerMinute } = API_LIMITS[access];
  const handlersByName = new Map(handlers.map((handler) => [handler.name, handler]));
  const rateLimiter = new RateLimiterMemory({ points: maxCallsPerMinute, duration: 60 });

  async function routeRequest(request: CallableRequest) {
    const caller = identifyCaller(request);
    const callerKey = request.auth?.uid ?? caller.ipAddress;
    const { consumedPoints } = await rateLimiter.penalty(callerKey);
    if (consumedPoints > maxCallsPerMinute) {
      throw new OperationError('rateLimited', `More than ${maxCallsPerMinute} calls a minute`);
    }
    if (request.rawRequest.rawBody.length > maxRequestBytes) {
      throw new OperationError('invalidInput', `Request body exceeds ${maxRequestBytes} bytes`);
    }
    const body = requestSchema.safeParse(request.data).data;
    const handler = body && handlersByName.get(body.name);
    if (!body || !handler) {
      throw new OperationError('invalidInput', `Request names no ${access} operation`);
    }
    return handler.run(body.input, caller);
  }

  return onCall(options, (request) =>
    routeRequest(request).catch((error: unknown) => {
      throw toHttpsError(error);
    }),
  );
}
