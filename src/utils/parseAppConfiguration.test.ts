import { describe, expect, it } from 'vitest';

import { parseAppConfiguration } from './parseAppConfiguration';

const variables = {
  CUELIGHT_FIREBASE_API_KEY: 'key',
  CUELIGHT_FIREBASE_PROJECT_ID: 'project',
  CUELIGHT_FIREBASE_APP_ID: 'app',
  CUELIGHT_MEDIA_ORIGIN: 'https://media.example.com/',
  CUELIGHT_WEB_HOST: 'example.com',
};

describe('parseAppConfiguration', () => {
  it('returns origins without a trailing slash', () => {
    expect(parseAppConfiguration(variables)).toMatchObject({
      mediaUrl: 'https://media.example.com',
      webUrl: 'https://example.com',
    });
  });

  it('names every missing variable', () => {
    const incomplete = { ...variables, CUELIGHT_FIREBASE_APP_ID: '', CUELIGHT_WEB_HOST: undefined };
    expect(() => parseAppConfiguration(incomplete)).toThrow(
      'CUELIGHT_FIREBASE_APP_ID is missing; CUELIGHT_WEB_HOST is missing',
    );
  });

  it('refuses a media server without TLS', () => {
    const insecure = { ...variables, CUELIGHT_MEDIA_ORIGIN: 'http://media.example.com' };
    expect(() => parseAppConfiguration(insecure)).toThrow('must be an https origin');
  });
});
