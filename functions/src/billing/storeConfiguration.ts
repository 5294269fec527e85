import * as z from 'zod';
import { baseUrlSchema, readEnvironment } from '../core/configuration';

const serviceAccountKeySchema = z.object({
  client_email: z.string(),
  private_key: z.string(),
  token_uri: z.url(),
});

const jsonTextSchema = z.string().transform((text, context): unknown => {
  try {
    return JSON.parse(text);
  } catch {
    context.addIssue('is not JSON');
    return z.NEVER;
  }
});

/** Null if neither App Store URL is set: this deployment sells nothing there. */
export function getAppStoreConfiguration() {
  const urls = readEnvironment({
    APP_STORE_PRODUCTION_API_URL: baseUrlSchema.optional(),
    APP_STORE_SANDBOX_API_URL: baseUrlSchema.optional(),
  });
  if (!urls.APP_STORE_PRODUCTION_API_URL && !urls.APP_STORE_SANDBOX_API_URL) return null;

  const variables = readEnvironment({
    APP_STORE_APP_ID: z.coerce.number().int().positive(),
    APP_STORE_ISSUER_ID: z.string().min(1),
    APP_STORE_KEY_ID: z.string().min(1),
    APP_STORE_PRIVATE_KEY: z.string().includes('PRIVATE KEY'),
    APP_STORE_ROOT_CERTIFICATE: z.base64().min(1),
  });
  return {
    productionUrl: urls.APP_STORE_PRODUCTION_API_URL,
    sandboxUrl: urls.APP_STORE_SANDBOX_API_URL,
    appId: variables.APP_STORE_APP_ID,
    issuerId: variables.APP_STORE_ISSUER_ID,
    keyId: variables.APP_STORE_KEY_ID,
    privateKey: variables.APP_STORE_PRIVATE_KEY,
    rootCertificate: Buffer.from(variables.APP_STORE_ROOT_CERTIFICATE, 'base64'),
  };
}

/** Null if PLAY_API_URL is not set: this deployment sells nothing there. */
export function getPlayStoreConfiguration() {
  const { PLAY_API_URL } = readEnvironment({ PLAY_API_URL: baseUrlSchema.optional() });
  if (!PLAY_API_URL) return null;

  const { PLAY_SERVICE_ACCOUNT_KEY } = readEnvironment({
    PLAY_SERVICE_ACCOUNT_KEY: jsonTextSchema.pipe(serviceAccountKeySchema),
  });
  return { apiUrl: PLAY_API_URL, serviceAccountKey: PLAY_SERVICE_ACCOUNT_KEY };
}
