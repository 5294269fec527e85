import * as z from 'zod';

/** An origin or base URL, parsed without its trailing slash. */
export const baseUrlSchema = z.url().transform((url) => url.replace(/\/+$/, ''));

/** Parses environment variables with `shape`. Throws an error that names each bad variable. */
export function readEnvironment<Shape extends z.ZodRawShape>(shape: Shape) {
  const result = z.object(shape).safeParse(process.env);
  if (!result.success) {
    const variableNames = result.error.issues.map((issue) => issue.path.join('.'));
    throw new Error(`Missing or invalid environment variables: ${variableNames.join(', ')}`);
  }
  return result.data;
}

export function getWebUrl(): string {
  return readEnvironment({ WEB_URL: baseUrlSchema }).WEB_URL;
}
