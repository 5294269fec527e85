import { expect, it } from 'vitest';
import { parseTerm } from './parseTerm';

it.each([
  ['Team  Work', ' team work.'],
  ['teamwork', 'team work'],
  ['café', 'cafe\u0301'],
  ['Straße', 'STRASSE'],
  ['ＡＩ', 'ai'],
  ['❤️', '❤'],
])('merges %j and %j', (first, second) => {
  expect(parseTerm(first).key).toBe(parseTerm(second).key);
});

it.each(['c++', 'c#', '信頼', 'שלום', '👩‍💻', '?'])('keeps %j as typed', (answer) => {
  expect(parseTerm(answer).text).toBe(answer);
});

it('shortens a long answer between graphemes', () => {
  expect(parseTerm('👩‍💻'.repeat(50)).text).toBe(`${'👩‍💻'.repeat(40)}…`);
});
