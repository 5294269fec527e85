import { OperationError } from '@cuelight/domain/errors';
import type { Language } from '@cuelight/domain/languages';
import type { CsvKind } from '@cuelight/domain/operations/summaries';
import type { Session } from '@cuelight/domain/sessions';
import {
  buildFeedbackTable,
  buildLeadsTable,
  buildQuestionsTable,
  buildSlidesTable,
} from './audienceTables';
import { CSV_LABELS, type CsvLabels } from './csvLabels';
import { formatCsv, type CsvCell } from './formatCsv';
import { buildAnswersTable, buildParticipantsTable, buildResultsTable } from './pollTables';

const MAX_FILE_TITLE_LENGTH = 50;

const TABLE_BUILDERS: Record<
  CsvKind,
  (session: Session, labels: CsvLabels) => Promise<CsvCell[][]>
> = {
  results: buildResultsTable,
  answers: buildAnswersTable,
  participants: buildParticipantsTable,
  questions: buildQuestionsTable,
  feedback: buildFeedbackTable,
  slides: buildSlidesTable,
  leads: (session, labels) =>
    buildLeadsTable({ ownerId: session.ownerId, sessionId: session.id }, labels),
};

/** Keeps only letters and digits of `title`, so that the name is valid on every file system. */
function getFileName(title: string, kind: CsvKind, timeMs: number): string {
  const shortTitle = Array.from(title).slice(0, MAX_FILE_TITLE_LENGTH).join('');
  const words = shortTitle.toLowerCase().match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  return `${[...words, kind, new Date(timeMs).toISOString().slice(0, 10)].join('-')}.csv`;
}

export async function buildCsvFile(
  ownerId: string,
  session: Session | null,
  kind: CsvKind,
  language: Language,
) {
  const labels = CSV_LABELS[language];
  if (session) {
    const table = await TABLE_BUILDERS[kind](session, labels);
    return {
      fileName: getFileName(session.title, kind, session.startedAt),
      content: formatCsv(table),
    };
  }
  if (kind !== 'leads') throw new OperationError('invalidInput', `kind ${kind} needs a sessionId`);
  const table = await buildLeadsTable({ ownerId, sessionId: null }, labels);
  return { fileName: getFileName('Cuelight', kind, Date.now()), content: formatCsv(table) };
}
