import { getErrorCode, type ErrorCode } from '@cuelight/domain/errors';
import type * as z from 'zod';
import en from '../localization/en/common.json';
import { tCommon } from './localization';

function isKeyOf<Messages extends object>(
  messages: Messages,
  key: string,
): key is Extract<keyof Messages, string> {
  return Object.hasOwn(messages, key);
}

/** Codes that only the phone app can receive, such as purchase failures, read as `internal`. */
export function getErrorCodeMessage(code: ErrorCode): string {
  return tCommon(`errors.${isKeyOf(en.errors, code) ? code : 'internal'}`);
}

export function getErrorMessage(error: unknown): string {
  return getErrorCodeMessage(getErrorCode(error));
}

/** The text for the first validation issue of `field`, or of any field if `field` is omitted. */
export function getValidationMessage(
  error: z.ZodError | undefined,
  field?: string,
): string | undefined {
  const issue = error?.issues.find(({ path }) => field === undefined || path[0] === field);
  if (!issue) return undefined;
  return tCommon(`validation.${isKeyOf(en.validation, issue.message) ? issue.message : 'invalid'}`);
}
