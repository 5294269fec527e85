import { generateKeyPairSync } from 'node:crypto';
import { APP_STORE_API_KEY } from './appStoreRoutes';
import { createAppStoreSigner, exportPrivateKey } from './appStoreSigner';

/** Points the billing functions at the stand-in. It creates keys, so only their users call it. */
export function createStoreEnvironment(storeUrl: string): Record<string, string> {
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  return {
    APP_STORE_SANDBOX_API_URL: storeUrl,
    APP_STORE_APP_ID: '1',
    APP_STORE_ISSUER_ID: 'local-issuer',
    APP_STORE_KEY_ID: 'local-key',
    APP_STORE_PRIVATE_KEY: exportPrivateKey(APP_STORE_API_KEY),
    APP_STORE_ROOT_CERTIFICATE: createAppStoreSigner().rootCertificate,
    PLAY_API_URL: storeUrl,
    PLAY_SERVICE_ACCOUNT_KEY: JSON.stringify({
      client_email: 'billing@cuelight.test',
      private_key: exportPrivateKey(privateKey),
      token_uri: `${storeUrl}/token`,
    }),
  };
}
