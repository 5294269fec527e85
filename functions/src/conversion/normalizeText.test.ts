import { describe, expect, it } from 'vitest';
import { normalizeText } from './normalizeText';

describe('normalizeText', () => {
  it('turns every kind of line break into a line feed', () => {
    expect(normalizeText('a\r\nb\rc\u2028d\ve', 100)).toBe('a\nb\nc\nd\ne');
  });

  it('removes control characters and object markers, and keeps tabs and emoji', () => {
    expect(normalizeText('\uF0B7 a\0\uFFFC\tb 🎉', 100)).toBe('a\tb 🎉');
  });

  it('does not split an emoji at maxLength', () => {
    expect(normalizeText('ab🎉', 3)).toBe('ab');
  });
});
