// The emulator runs any query, so a missing index would first fail in production.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { describe, expect, it } from 'vitest';
import { PROJECT_DIRECTORY } from '../../dev/stack/localStack';
import { fieldOverrides, indexes } from '../../firestore.indexes.json';

/**
 * Every query with a range filter or an order, by source file: the collection, the equality fields,
 * then after `|` the sorted fields, with `-` for descending. Queries with equality filters alone
 * need only the automatic indexes.
 */
const SORTED_QUERIES: Record<string, string[]> = {
  'functions/src/accounts/sweeps.ts': ['accountDeletions | requestedAt', 'locks | expiresAt'],
  'functions/src/billing/recheckPurchases.ts': ['purchases | nextCheckAt'],
  'functions/src/decks/sweeps.ts': ['conversionJobs | leaseExpiresAt'],
  'functions/src/polls/openAnswers.ts': ['openAnswers isHidden | -createdAt', 'terms | -count'],
  'functions/src/polls/runDocuments.ts': ['pollRuns | order'],
  'functions/src/sessions/presence.ts': [
    'participants | lastSeenAt',
    'waitingParticipants | lastSeenAt',
  ],
  'functions/src/sessions/startSession.ts': ['slides | index'],
  'functions/src/sessions/sweepSessions.ts': [
    'sessions status mode | lastActiveAt',
    'sessions status | closesAt',
    'questions | -createdAt',
  ],
  'functions/src/summary/buildSummary.ts': [
    'slideVisits | shownAt',
    'audienceSamples | sampledAt',
    'scores | rank',
  ],
  'functions/src/summary/csv/audienceTables.ts': ['questions | createdAt'],
  'functions/src/summary/csv/pollTables.ts': ['openAnswers | createdAt'],
  'src/services/library/libraryQueries.ts': ['slides | index'],
  'src/services/live/sessionHistory.ts': ['sessions ownerId | -startedAt'],
  'src/services/live/sessionQueries.ts': [
    'pollRuns | order',
    'openAnswers | -createdAt',
    'participants | displayName',
  ],
  'src/services/results/leadQueries.ts': ['leads ownerId | -createdAt'],
  'web/src/audience/questions/useQuestions.ts': [
    'questions state | -pinned -upvotes -createdAt',
    'questions state | -pinned -createdAt',
    'questions participantId | -createdAt',
  ],
  'web/src/audience/slides/useSlidePaging.ts': ['shownSlides | index'],
};

const SORTED_FIELD_PATTERN =
  /\borderBy\(\s*'([\w.]+)'|\bwhere\(\s*'([\w.]+)',\s*'(?:[<>]=?|!=|not-in)'/g;
const FILTERED_FIELD_PATTERN = /\bwhere\(\s*'([\w.]+)',\s*'(?:==|in|array-contains[\w-]*)'/g;

const sourceFiles = ['functions/src', 'src', 'web/src'].flatMap((directory) =>
  readdirSync(path.join(PROJECT_DIRECTORY, directory), { recursive: true, encoding: 'utf8' })
    .filter((fileName) => /(?<!\.test)\.tsx?$/.test(fileName))
    .map((fileName) => `${directory}/${fileName}`)
    .map((filePath) => ({
      filePath,
      text: readFileSync(path.join(PROJECT_DIRECTORY, filePath), 'utf8'),
    })),
);

function matchFields(text: string, pattern: RegExp): string[] {
  return Array.from(text.matchAll(pattern), ([, first, second]) => first ?? second ?? '');
}

function parseQuery(query: string) {
  const [filters = '', order = ''] = query.split(' | ');
  const [collection = '', ...equalityFields] = filters.split(' ');
  return { collection, equalityFields, sortedFields: order.split(' ') };
}

const removeDirection = (field: string) => field.replace(/^-/, '');
const queries = Object.values(SORTED_QUERIES).flat().map(parseQuery);

describe('firestore.indexes.json', () => {
  it('knows each sorted field in the source from SORTED_QUERIES', () => {
    const fieldsInSource = sourceFiles.flatMap(({ filePath, text }) =>
      matchFields(text, SORTED_FIELD_PATTERN).map((field) => `${filePath}: ${field}`),
    );
    const listedFields = Object.entries(SORTED_QUERIES).flatMap(([filePath, fileQueries]) =>
      fileQueries
        .flatMap((query) => parseQuery(query).sortedFields)
        .map((field) => `${filePath}: ${removeDirection(field)}`),
    );
    expect(new Set(listedFields)).toEqual(new Set(fieldsInSource));
  });

  it('has a composite index for exactly the sorted queries of several fields', () => {
    const requiredIndexes = queries
      .filter(({ equalityFields, sortedFields }) => equalityFields.length + sortedFields.length > 1)
      .map(({ collection, equalityFields, sortedFields }) =>
        [collection, ...equalityFields, ...sortedFields].join(' '),
      );
    const declaredIndexes = indexes.map(({ collectionGroup, fields }) =>
      [
        collectionGroup,
        ...fields.map(({ fieldPath, order }) => `${order === 'DESCENDING' ? '-' : ''}${fieldPath}`),
      ].join(' '),
    );
    expect(new Set(declaredIndexes)).toEqual(new Set(requiredIndexes));
  });

  it('exempts no field that a query sorts by alone', () => {
    const singleFields = queries
      .filter(
        ({ equalityFields, sortedFields }) => equalityFields.length + sortedFields.length === 1,
      )
      .map(
        ({ collection, sortedFields }) => `${collection}.${removeDirection(sortedFields.join())}`,
      );
    const exemptFields = fieldOverrides.map(
      (field) => `${field.collectionGroup}.${field.fieldPath}`,
    );
    expect(exemptFields.filter((field) => singleFields.includes(field))).toEqual([]);
  });

  it('exempts no field that an equality filter names', () => {
    const filteredFields = sourceFiles.flatMap(({ text }) =>
      matchFields(text, FILTERED_FIELD_PATTERN),
    );
    expect(fieldOverrides.filter(({ fieldPath }) => filteredFields.includes(fieldPath))).toEqual(
      [],
    );
  });
});
