import { describe, expect, it } from 'vitest';
import { testStack } from '../support/testStack';

const STATIC_PAGES = ['/', '/sign-in', '/delete-account', '/privacy', '/terms', '/projector'];

const fetchPath = (urlPath: string) => fetch(`${testStack.webUrl}${urlPath}`);

describe('Hosting', () => {
  it.each([...STATIC_PAGES, '/j/ZZZZZZ'])(
    'sends a content security policy with %s',
    async (page) => {
      const policy = (await fetchPath(page)).headers.get('Content-Security-Policy');
      expect(policy).toMatch(/^default-src 'self';.*frame-ancestors 'none'/);
      expect(policy).not.toContain('unsafe-');
    },
  );

  it.each(STATIC_PAGES)('has %s revalidated on each visit', async (page) => {
    const response = await fetchPath(page);
    expect([response.status, response.headers.get('Cache-Control')]).toEqual([200, 'no-cache']);
  });

  it('never caches the reply for a join code', async () => {
    expect((await fetchPath('/j/ZZZZZZ')).headers.get('Cache-Control')).toBe('no-store');
  });

  it('caches a hashed asset for a year', async () => {
    const [assetPath] = /\/assets\/[^"]+/.exec(await (await fetchPath('/privacy')).text()) ?? [''];
    expect((await fetchPath(assetPath)).headers.get('Cache-Control')).toBe(
      'public, max-age=31536000, immutable',
    );
  });
});
