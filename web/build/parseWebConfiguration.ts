import * as z from 'zod';
import type { WebConfiguration } from '../src/shared/WebEnvironment';

const requiredTextSchema = z.string('is missing').min(1, 'is missing');

const variablesSchema = z.object({
  CUELIGHT_FIREBASE_API_KEY: requiredTextSchema,
  CUELIGHT_FIREBASE_PROJECT_ID: requiredTextSchema,
  CUELIGHT_FIREBASE_APP_ID: requiredTextSchema,
  CUELIGHT_MEDIA_ORIGIN: requiredTextSchema.pipe(
    z.url({ protocol: /^https$/, error: 'must be an https URL' }),
  ),
  CUELIGHT_OPERATOR_NAME: requiredTextSchema,
  CUELIGHT_OPERATOR_EMAIL: requiredTextSchema.pipe(z.email('must be an e-mail address')),
});

/** Reads the production configuration, and throws an error that names each invalid variable. */
export function parseWebConfiguration(
  variables: Record<string, string | undefined>,
): WebConfiguration {
  const result = variablesSchema.safeParse(variables);
  if (!result.success) {
    const problems = result.error.issues.map((issue) => `${issue.path.join('.')} ${issue.message}`);
    throw new Error(`Invalid web configuration: ${problems.join('; ')}`);
  }
  return {
    firebaseOptions: {
      apiKey: result.data.CUELIGHT_FIREBASE_API_KEY,
      projectId: result.data.CUELIGHT_FIREBASE_PROJECT_ID,
      appId: result.data.CUELIGHT_FIREBASE_APP_ID,
    },
    mediaUrl: result.data.CUELIGHT_MEDIA_ORIGIN.replace(/\/$/, ''),
    operator: {
      name: result.data.CUELIGHT_OPERATOR_NAME,
      email: result.data.CUELIGHT_OPERATOR_EMAIL,
    },
  };
}
