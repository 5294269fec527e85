import { describe, expect, it } from 'vitest';
import { createMomentLink, parseMomentMs } from './momentLinks';

describe('moment links', () => {
  it('open no earlier than the moment that they were made at', () => {
    const { search } = new URL(createMomentLink('https://example.com/r/slug', 61_200).url);

    expect(parseMomentMs(search, 120_000)).toBe(62_000);
  });

  it.each(['', '?t=', '?t=soon', '?t=-5', '?t=121', '?t=Infinity'])(
    'open at the start for the query "%s"',
    (search) => {
      expect(parseMomentMs(search, 120_000)).toBe(0);
    },
  );
});
