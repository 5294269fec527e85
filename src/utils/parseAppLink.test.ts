import { getSignInAppUrl, getSignInUrl } from '@cuelight/domain/signIn';
import { describe, expect, it } from 'vitest';

import { parseAppLink } from './parseAppLink';

const link = { email: 'name@example.com', code: 'K7M4QX2B' };

describe('parseAppLink', () => {
  it('reads the universal link from the e-mail', () => {
    expect(parseAppLink(getSignInUrl('https://example.com', link))).toEqual(link);
  });

  it('reads the custom-scheme link from the web page', () => {
    expect(parseAppLink(getSignInAppUrl(link))).toEqual(link);
  });

  it('ignores a query that a mail service added', () => {
    const url =
      'https://example.com/sign-in?utm_source=mail#email=name%40example.com&code=K7M4QX2B';
    expect(parseAppLink(url)).toEqual(link);
  });

  it.each([
    '',
    'https://example.com/j/K7M4QX',
    'cuelight://sign-in',
    'cuelight://sign-in#email=name%40example.com&code=K7M4',
    'cuelight://sign-in#email=not-an-address&code=K7M4QX2B',
    'other://sign-in#email=name%40example.com&code=K7M4QX2B',
  ])('returns null for "%s"', (url) => {
    expect(parseAppLink(url)).toBeNull();
  });
});
