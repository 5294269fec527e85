import { getJoinUrl, getPermanentUrl, getSlideUrl } from '@cuelight/domain/links';
import { describe, expect, it } from 'vitest';
import { parseLinkPath } from './parseLinkPath';

describe('parseLinkPath', () => {
  it.each([
    [getJoinUrl('', 'K7M4QX'), { kind: 'session', code: 'K7M4QX' }],
    ['/j/k7m%204qx/', { kind: 'session', code: 'K7M4QX' }],
    ['/j/K7M4Q0', { kind: 'session', code: null }],
    [getSlideUrl('', 'K7M4QX', 6), { kind: 'slide', code: 'K7M4QX', slideIndex: 6 }],
    [getPermanentUrl('', 'ABCdef23'), { kind: 'permanent', slug: 'abcdef23' }],
  ])('parses %s', (path, expectedLink) => {
    expect(parseLinkPath(path)).toEqual(expectedLink);
  });

  it.each([
    '/j',
    '/s/K7M4QX',
    '/s/K7M4QX/0',
    '/s/K7M4QX/1e2',
    '/j/K7M4QX/1/2',
    '/p/..',
    '/p/a%2Fb',
  ])('refuses %s', (path) => {
    expect(parseLinkPath(path)).toBeNull();
  });
});
