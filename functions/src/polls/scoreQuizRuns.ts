import { getSessionPath } from '@cuelight/domain/firestorePaths';
import { MAX_LEADERBOARD_ENTRY_COUNT } from '@cuelight/domain/limits';
import type { LeaderboardEntry, Score } from '@cuelight/domain/pollRuns';
import { sessionSchema, type Participant, type Session } from '@cuelight/domain/sessions';
import { getDocument } from '../core/documents';
import { getAdminFirestore } from '../core/firebaseAdmin';
import { hasAbusiveWords } from '../core/hasAbusiveWords';
import { getDisplayNames, getParticipants, hasStudentId } from '../sessions/participantNames';
import { getSessionCollection } from '../sessions/sessionLookup';
import { listResponses } from './listResponses';
import { calculateScores } from './quizScores';
import { getRun, listRuns, updateRuns } from './runDocuments';

const VISIBLE_STUDENT_ID_LENGTH = 3;

/** The whole room sees the leaderboard, so it shows no abusive name and no whole student id. */
function getPublicName(session: Session, participant: Participant | undefined): string | null {
  if (!participant?.displayName || hasAbusiveWords(participant.displayName)) return null;
  return hasStudentId(participant, session)
    ? `•••${participant.displayName.slice(-VISIBLE_STUDENT_ID_LENGTH)}`
    : participant.displayName;
}

/** Scores from the responses each time, so a repeat cannot add points twice. */
async function storeScores(sessionId: string, scoredRunIds: string[]): Promise<Score[]> {
  const runs = await listRuns(sessionId);
  const answeredRuns = await Promise.all(
    runs
      .filter((run) => run.isRevealed || scoredRunIds.includes(run.id))
      .map(async (run) => ({ run, responses: await listResponses(sessionId, run.id) })),
  );
  const unnamedScores = calculateScores(answeredRuns);
  const displayNames = await getDisplayNames(
    sessionId,
    unnamedScores.map(({ id }) => id),
  );
  const scores = unnamedScores.map((score) => ({
    ...score,
    displayName: displayNames.get(score.id) ?? null,
  }));

  const batch = getAdminFirestore().batch();
  const scoresCollection = getSessionCollection(sessionId, 'scores');
  for (const { id, ...fields } of scores) batch.set(scoresCollection.doc(id), fields);
  await batch.commit();
  return scores;
}

/** Scores closed quiz runs and updates the leaderboard. `mustReveal` shows the correct choices. */
export async function scoreQuizRuns(
  sessionId: string,
  runIds: string[],
  { mustReveal }: { mustReveal: boolean },
): Promise<void> {
  const topScores = (await storeScores(sessionId, runIds)).slice(0, MAX_LEADERBOARD_ENTRY_COUNT);
  const participants = await getParticipants(
    sessionId,
    topScores.map(({ id }) => id),
  );
  await getAdminFirestore().runTransaction(async (transaction) => {
    const session = await getDocument(sessionSchema, getSessionPath(sessionId), transaction);
    const revealedRunIds = mustReveal ? runIds : [];
    const runs = await Promise.all(
      revealedRunIds.map((runId) => getRun(sessionId, runId, transaction)),
    );
    const revealedRuns = runs.map((run) => ({
      ...run,
      isRevealed: true,
      areResultsShown: run.areResultsShown || run.showResultsToAudience,
    }));
    const leaderboard = topScores.map(({ id, score, rank }): LeaderboardEntry => ({
      id,
      score,
      rank,
      displayName: getPublicName(session, participants.get(id)),
    }));
    updateRuns(transaction, session, revealedRuns, { leaderboard });
  });
}
