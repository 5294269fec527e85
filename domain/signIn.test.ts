import { describe, expect, it } from 'vitest';
import { getSignInUrl, parseSignInCode, parseSignInFragment } from './signIn';

describe('parseSignInCode', () => {
  it('accepts any case, spaces and dashes', () => {
    expect(parseSignInCode(' k7m4-qx2b ')).toBe('K7M4QX2B');
  });

  it.each(['', 'K7M4QX2', 'K7M4QX2BB', 'K7M4QX20'])('refuses "%s"', (text) => {
    expect(parseSignInCode(text)).toBeNull();
  });
});

describe('sign-in links', () => {
  const link = { email: "o'neil+talks&more@example.com", code: 'K7M4QX2B' };

  it('keep the address and code out of the part that reaches a server', () => {
    const { pathname, search } = new URL(getSignInUrl('https://example.com', link));
    expect(pathname + search).toBe('/sign-in');
  });

  it('carry an address with reserved characters unchanged', () => {
    const { hash } = new URL(getSignInUrl('https://example.com', link));
    expect(parseSignInFragment(hash)).toEqual(link);
  });

  it('are refused when their percent-encoding is broken', () => {
    expect(parseSignInFragment('#email=%E0%A4%A&code=K7M4QX2B')).toBeNull();
  });
});
