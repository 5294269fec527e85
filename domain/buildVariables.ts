import * as z from 'zod';

export const requiredVariableSchema = z.string('is missing').min(1, 'is missing');

/** The variables that the release builds of both the phone app and the web pages need. */
export const firebaseVariablesSchema = z.object({
  CUELIGHT_FIREBASE_API_KEY: requiredVariableSchema,
  CUELIGHT_FIREBASE_PROJECT_ID: requiredVariableSchema,
  CUELIGHT_FIREBASE_APP_ID: requiredVariableSchema,
});

export function getFirebaseOptions(variables: z.infer<typeof firebaseVariablesSchema>) {
  return {
    apiKey: variables.CUELIGHT_FIREBASE_API_KEY,
    projectId: variables.CUELIGHT_FIREBASE_PROJECT_ID,
    appId: variables.CUELIGHT_FIREBASE_APP_ID,
  };
}

/** Throws an error that names each invalid variable. */
export function parseBuildVariables<Schema extends z.ZodType>(
  clientName: 'app' | 'web',
  schema: Schema,
  environment: Record<string, string | undefined>,
): z.output<Schema> {
  const result = schema.safeParse(environment);
  if (!result.success) {
    const problems = result.error.issues.map((issue) => `${issue.path.join('.')} ${issue.message}`);
    throw new Error(`Invalid ${clientName} configuration: ${problems.join('; ')}`);
  }
  return result.data;
}
