import { describe, expect, it } from 'vitest';
import { parseWebConfiguration } from './parseWebConfiguration';

const VARIABLES = {
  CUELIGHT_FIREBASE_API_KEY: 'api-key',
  CUELIGHT_FIREBASE_PROJECT_ID: 'project-id',
  CUELIGHT_FIREBASE_APP_ID: 'app-id',
  CUELIGHT_MEDIA_ORIGIN: 'https://media.example/',
  CUELIGHT_OPERATOR_NAME: 'Example Ltd',
  CUELIGHT_OPERATOR_EMAIL: 'privacy@example.com',
};

describe('parseWebConfiguration', () => {
  it('passes on only the public values', () => {
    expect(parseWebConfiguration({ ...VARIABLES, MEDIA_SECRET: 'secret' })).toEqual({
      firebaseOptions: { apiKey: 'api-key', projectId: 'project-id', appId: 'app-id' },
      mediaUrl: 'https://media.example',
      operator: { name: 'Example Ltd', email: 'privacy@example.com' },
    });
  });

  it.each(Object.keys(VARIABLES))('names %s when it is missing', (name) => {
    expect(() => parseWebConfiguration({ ...VARIABLES, [name]: undefined })).toThrow(
      `${name} is missing`,
    );
  });

  it('refuses a media address without https', () => {
    const variables = { ...VARIABLES, CUELIGHT_MEDIA_ORIGIN: 'http://127.0.0.1:9402' };
    expect(() => parseWebConfiguration(variables)).toThrow(
      'CUELIGHT_MEDIA_ORIGIN must be an https URL',
    );
  });
});
