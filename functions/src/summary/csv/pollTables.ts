import { getOpenAnswersPath } from '@cuelight/domain/firestorePaths';
import { openAnswerSchema, scoreSchema, type PollRun } from '@cuelight/domain/pollRuns';
import { getAverageRating, getPercentage } from '@cuelight/domain/pollStatistics';
import { POLL_TYPE_TRAITS } from '@cuelight/domain/pollTypes';
import { participantSchema, type Session } from '@cuelight/domain/sessions';
import type { NamedResponse, RunSummary } from '@cuelight/domain/summaries';
import { queryDocuments } from '../../core/documents';
import { getAdminFirestore } from '../../core/firebaseAdmin';
import { listRuns } from '../../polls/runDocuments';
import { getSessionCollection } from '../../sessions/sessionLookup';
import { buildSummary } from '../buildSummary';
import { readNamedResponses } from '../namedResponses';
import type { CsvLabels } from './csvLabels';
import type { CsvCell } from './formatCsv';

function getNameHeading(session: Session, labels: CsvLabels): string {
  return session.identityRequirement === 'studentId' ? labels.studentId : labels.name;
}

function formatAnswer(run: PollRun, { choices, text }: NamedResponse): string {
  const chosenOptions = run.options.filter((_, index) => choices?.includes(index));
  return text ?? chosenOptions.join('; ');
}

function buildResultRows(run: RunSummary, pollNumber: number, labels: CsvLabels): CsvCell[][] {
  const averageRating = run.type === 'rating' ? getAverageRating(run.counts) : null;
  const runCells = [
    run.responseCount,
    run.responseRatePercent,
    averageRating && Number(averageRating.toFixed(2)),
  ];
  const entries = [
    ...run.options.map((text, index) => ({ text, count: run.counts[index] ?? 0 })),
    ...run.terms,
  ];
  if (entries.length === 0)
    return [[pollNumber, run.question, null, null, null, null, ...runCells]];
  return entries.map(({ text, count }, index) => [
    pollNumber,
    run.question,
    text,
    count,
    getPercentage(count, run.responseCount),
    run.quiz && (run.quiz.correctChoices.includes(index) ? labels.yes : labels.no),
    ...runCells,
  ]);
}

export async function buildResultsTable(session: Session, labels: CsvLabels): Promise<CsvCell[][]> {
  const { runs } = await buildSummary(session);
  return [
    [
      labels.pollNumber,
      labels.question,
      labels.option,
      labels.count,
      labels.percent,
      labels.isCorrect,
      labels.responses,
      labels.responseRate,
      labels.averageRating,
    ],
    ...runs.flatMap((run, index) => buildResultRows(run, index + 1, labels)),
  ];
}

async function readAnswers(sessionId: string, run: PollRun) {
  if (POLL_TYPE_TRAITS[run.type].answerKind === 'text') {
    const openAnswers = getAdminFirestore().collection(getOpenAnswersPath(sessionId, run.id));
    return queryDocuments(openAnswerSchema, openAnswers.orderBy('createdAt'));
  }
  const responses = run.hasAnonymousResults ? [] : await readNamedResponses(sessionId, run);
  return responses.map((response) => ({
    ...response,
    text: formatAnswer(run, response),
    isHidden: false,
  }));
}

export async function buildAnswersTable(session: Session, labels: CsvLabels): Promise<CsvCell[][]> {
  const runs = await listRuns(session.id);
  const rowsByRun = await Promise.all(
    runs.map(async (run, index) =>
      (await readAnswers(session.id, run)).map(({ displayName, text, isHidden }) => [
        index + 1,
        run.question,
        displayName,
        text,
        isHidden ? labels.yes : labels.no,
      ]),
    ),
  );
  return [
    [
      labels.pollNumber,
      labels.question,
      getNameHeading(session, labels),
      labels.answer,
      labels.isHidden,
    ],
    ...rowsByRun.flat(),
  ];
}

async function readAnswerColumn(sessionId: string, run: PollRun) {
  const responses = await readNamedResponses(sessionId, run);
  return {
    heading: `${run.order + 1}. ${run.question}`,
    answerByParticipantId: new Map(
      responses.map((response) => [response.participantId, formatAnswer(run, response)]),
    ),
  };
}

export async function buildParticipantsTable(
  session: Session,
  labels: CsvLabels,
): Promise<CsvCell[][]> {
  const [participants, scores, runs] = await Promise.all([
    queryDocuments(participantSchema, getSessionCollection(session.id, 'participants')),
    queryDocuments(scoreSchema, getSessionCollection(session.id, 'scores')),
    listRuns(session.id),
  ]);
  const columns = await Promise.all(
    runs.filter((run) => !run.hasAnonymousResults).map((run) => readAnswerColumn(session.id, run)),
  );
  const scoreByParticipantId = new Map(scores.map(({ id, score }) => [id, score]));
  const defaultScore = runs.some((run) => run.quiz !== null) ? 0 : null;
  return [
    [
      getNameHeading(session, labels),
      labels.joinedAt,
      ...columns.map(({ heading }) => heading),
      labels.score,
    ],
    ...participants
      .sort((first, second) => first.joinedAt - second.joinedAt)
      .map(({ id, displayName, joinedAt }) => [
        displayName,
        new Date(joinedAt),
        ...columns.map(({ answerByParticipantId }) => answerByParticipantId.get(id) ?? null),
        scoreByParticipantId.get(id) ?? defaultScore,
      ]),
  ];
}
