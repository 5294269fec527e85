import type { NextFunction, Request, Response } from 'express';
import * as z from 'zod';

export class HttpError extends Error {
  constructor(
    readonly status: number,
    message: string,
  ) {
    super(message);
    this.name = 'HttpError';
  }
}

export function createStorageFullError(): HttpError {
  return new HttpError(507, 'The data directory has no space left; stored files are intact');
}

export function hasErrorCode(error: unknown, ...codes: string[]): boolean {
  return error instanceof Error && 'code' in error && codes.includes(String(error.code));
}

// Express and its middleware mark a client's mistake with a 4xx `status`.
const clientErrorSchema = z.object({ status: z.int().min(400).max(499), name: z.string() });

/** Returns null for an unexpected error, whose message must not reach the client. */
export function toHttpError(error: unknown): HttpError | null {
  if (error instanceof HttpError) {
    return error;
  }
  if (error instanceof z.ZodError) {
    return new HttpError(400, z.prettifyError(error));
  }
  if (hasErrorCode(error, 'ENOSPC', 'EDQUOT')) {
    return createStorageFullError();
  }
  const clientError = clientErrorSchema.safeParse(error).data;
  return clientError ? new HttpError(clientError.status, clientError.name) : null;
}

export function sendErrorResponse(
  error: unknown,
  request: Request,
  response: Response,
  next: NextFunction,
): void {
  if (response.headersSent) {
    next(error);
    return;
  }
  const httpError = toHttpError(error) ?? new HttpError(500, 'Internal server error');
  if (httpError.status >= 500) {
    console.error(`${request.method} ${request.path} failed`, error);
  }
  response
    .status(httpError.status)
    .set('Cache-Control', 'no-store')
    .type('text')
    .send(httpError.message);
}
