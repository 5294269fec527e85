import type { Lead } from '@cuelight/domain/leads';
import Fuse from 'fuse.js';

/** Fuse is synchronous, so it gets this many leads at a time and typing goes on in between. */
const FUZZY_BATCH_SIZE = 250;
const MAX_FUZZY_QUERY_LENGTH = 32;
const PHONE_QUERY_PATTERN = /^[\d\s()+.-]+$/;

const FUSE_OPTIONS = {
  keys: ['name', 'email'],
  threshold: 0.3,
  ignoreLocation: true,
  ignoreDiacritics: true,
  includeScore: true,
};

const searchTextByLead = new WeakMap<Lead, string>();

function normalizeText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

function getSearchText(lead: Lead): string {
  const searchText =
    searchTextByLead.get(lead) ??
    normalizeText([lead.name, lead.email, lead.phone, lead.sessionTitle].join('\n'));
  searchTextByLead.set(lead, searchText);
  return searchText;
}

function findExactMatches(leads: readonly Lead[], queryText: string): Lead[] {
  // A national number starts with a 0 that the stored international form does not have.
  const digits = queryText.replace(/\D/g, '').replace(/^0+(?=\d)/, '');
  const isPhone = digits !== '' && PHONE_QUERY_PATTERN.test(queryText);
  const words = isPhone ? [digits] : normalizeText(queryText).split(/\s+/);
  return leads.filter((lead) => words.every((word) => getSearchText(lead).includes(word)));
}

async function findFuzzyMatches(leads: readonly Lead[], queryText: string, signal?: AbortSignal) {
  const matches = [];
  for (let start = 0; start < leads.length && !signal?.aborted; start += FUZZY_BATCH_SIZE) {
    const fuse = new Fuse(leads.slice(start, start + FUZZY_BATCH_SIZE), FUSE_OPTIONS);
    matches.push(...fuse.search(queryText.slice(0, MAX_FUZZY_QUERY_LENGTH)));
    await new Promise<void>((resolve) => setTimeout(resolve, 0));
  }
  return matches
    .sort((first, second) => (first.score ?? 0) - (second.score ?? 0))
    .map(({ item }) => item);
}

/** Leads that contain every word of `text` or, if there are none, those that nearly match it. */
export async function searchLeads(
  leads: readonly Lead[],
  text: string,
  signal?: AbortSignal,
): Promise<Lead[]> {
  const queryText = text.trim();
  const exactMatches = findExactMatches(leads, queryText);
  return exactMatches.length > 0 ? exactMatches : findFuzzyMatches(leads, queryText, signal);
}
