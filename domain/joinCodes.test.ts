import { describe, expect, it } from 'vitest';
import { JOIN_CODE_ALPHABET, parseJoinCode } from './joinCodes';

describe('parseJoinCode', () => {
  it.each([
    ' k7m-4qx ',
    'K7M 4QX',
    '#K7M4QX',
    'K7M–4QX',
    'Ｋ７Ｍ４ＱＸ',
    'https://cuelight.example/j/K7M4QX?from=qr',
    'Join me: cuelight.example/s/k7m4qx/7',
  ])('reads %j', (text) => expect(parseJoinCode(text)).toBe('K7M4QX'));

  it.each(['', 'K7M4Q', 'K7M4QXA', 'K0M4QX', '../../'])('gives null for %j', (text) => {
    expect(parseJoinCode(text)).toBeNull();
  });
});

it('has no look-alike characters in the alphabet', () => {
  expect(JOIN_CODE_ALPHABET).not.toMatch(/[0O1I]/);
});
