import * as z from 'zod';

const requiredTextSchema = z.string('is missing').min(1, 'is missing');

// These use patterns because React Native's URL class, which z.url() relies on, accepts any text.
const variablesSchema = z.object({
  CUELIGHT_FIREBASE_API_KEY: requiredTextSchema,
  CUELIGHT_FIREBASE_PROJECT_ID: requiredTextSchema,
  CUELIGHT_FIREBASE_APP_ID: requiredTextSchema,
  CUELIGHT_MEDIA_ORIGIN: requiredTextSchema.pipe(
    z.string().regex(/^https:\/\/[\w.-]+(:\d+)?\/?$/, 'must be an https origin'),
  ),
  CUELIGHT_WEB_HOST: requiredTextSchema.pipe(
    z.string().regex(/^[\w.-]+$/, 'must be a host name without a scheme or path'),
  ),
});

/** Reads the production configuration, and throws an error that names each invalid variable. */
export function parseAppConfiguration(variables: Record<string, string | undefined>) {
  const result = variablesSchema.safeParse(variables);
  if (!result.success) {
    const problems = result.error.issues.map((issue) => `${issue.path.join('.')} ${issue.message}`);
    throw new Error(`Invalid app configuration: ${problems.join('; ')}`);
  }
  return {
    firebaseOptions: {
      apiKey: result.data.CUELIGHT_FIREBASE_API_KEY,
      projectId: result.data.CUELIGHT_FIREBASE_PROJECT_ID,
      appId: result.data.CUELIGHT_FIREBASE_APP_ID,
    },
    mediaUrl: result.data.CUELIGHT_MEDIA_ORIGIN.replace(/\/$/, ''),
    webUrl: `https://${result.data.CUELIGHT_WEB_HOST}`,
  };
}
