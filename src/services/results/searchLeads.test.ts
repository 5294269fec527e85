import { expect, it } from 'vitest';
import { searchLeads } from './searchLeads';

const LEADS = [
  { name: 'José Núñez', email: 'jose@example.com', phone: null, sessionTitle: 'Ship smaller' },
  { name: 'Katharina Weber', email: null, phone: '+442079460000', sessionTitle: 'Team retro' },
];

it.each([
  ['a name without its accents, in any word order', ' nunez JOSE', 'José Núñez'],
  ['part of an address', 'jose@', 'José Núñez'],
  ['a phone number in its national form', '020 7946-0', 'Katharina Weber'],
  ['a session title', 'retro', 'Katharina Weber'],
  ['a misspelt name', 'Katarina', 'Katharina Weber'],
])('finds %s', async (_, text, expectedName) => {
  expect((await searchLeads(LEADS, text)).map(({ name }) => name)).toEqual([expectedName]);
});

it('finds nothing for unrelated text', async () => {
  expect(await searchLeads(LEADS, 'zzzz')).toEqual([]);
});
