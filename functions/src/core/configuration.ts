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

/** Calls every reader, and throws one error that names all the bad variables. */
export function assertValidConfiguration(readers: (() => unknown)[]): void {
  const problems = readers.flatMap((readConfiguration) => {
    try {
      readConfiguration();
      return [];
    } catch (error) {
      return [error instanceof Error ? error.message : String(error)];
    }
  });
  if (problems.length > 0) throw new Error(problems.join('\n'));
}

export function getWebUrl(): string {
  return readEnvironment({ WEB_URL: baseUrlSchema }).WEB_URL;
}
