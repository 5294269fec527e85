import { describe, expect, it } from 'vitest';
import { parseConfiguration } from './configuration';

const ENVIRONMENT = {
  MEDIA_PORT: '8080',
  MEDIA_DATA_DIRECTORY: '/data',
  MEDIA_SECRET: 's'.repeat(32),
};

describe('parseConfiguration', () => {
  it('listens on loopback and trusts no proxy by default', () => {
    expect(parseConfiguration(ENVIRONMENT)).toMatchObject({
      host: '127.0.0.1',
      trustedProxyCount: 0,
    });
  });

  it.each([
    ['MEDIA_SECRET', 'short'],
    ['MEDIA_PORT', undefined],
    ['MEDIA_PORT', 'eighty'],
    ['MEDIA_DATA_DIRECTORY', ''],
  ])('names %s when it is %s', (name, value) => {
    expect(() => parseConfiguration({ ...ENVIRONMENT, [name]: value })).toThrow(name);
  });
});
