import type { PollResponse, PollRun, Score } from '@cuelight/domain/pollRuns';

const MAX_POINTS = 1_000;
const MIN_CORRECT_POINTS = 500;

export interface AnsweredRun {
  run: PollRun;
  responses: PollResponse[];
}

function isCorrect({ quiz, allowMultiple }: PollRun, { choices }: PollResponse): boolean {
  if (quiz === null || choices === null) return false;
  const hasNoWrongChoice = choices.every((choice) => quiz.correctChoices.includes(choice));
  return hasNoWrongChoice && (!allowMultiple || choices.length === quiz.correctChoices.length);
}

/** A correct answer earns 1,000 points; under a time limit that falls evenly to 500. */
export function calculatePoints(run: PollRun, response: PollResponse): number {
  if (!isCorrect(run, response)) return 0;
  const timeLimitSeconds = run.quiz?.timeLimitSeconds ?? null;
  if (timeLimitSeconds === null) return MAX_POINTS;
  const elapsedFraction = (response.createdAt - run.openedAt) / (timeLimitSeconds * 1000);
  const remainingFraction = 1 - Math.min(1, Math.max(0, elapsedFraction));
  return Math.round(MIN_CORRECT_POINTS + (MAX_POINTS - MIN_CORRECT_POINTS) * remainingFraction);
}

/** Highest score first. Equal scores share a rank. */
export function calculateScores(answeredRuns: AnsweredRun[]): Omit<Score, 'displayName'>[] {
  const scoresById = new Map<string, Omit<Score, 'displayName'>>();
  for (const { run, responses } of answeredRuns) {
    for (const response of responses) {
      const { id } = response;
      const entry = scoresById.get(id) ?? { id, score: 0, rank: 0, pointsByRunId: {} };
      const points = calculatePoints(run, response);
      entry.pointsByRunId[run.id] = points;
      entry.score += points;
      scoresById.set(id, entry);
    }
  }
  const scores = [...scoresById.values()].sort((first, second) => second.score - first.score);
  scores.forEach((entry, index) => {
    const previous = scores[index - 1];
    entry.rank = previous?.score === entry.score ? previous.rank : index + 1;
  });
  return scores;
}
