import { OperationError } from '@cuelight/domain/errors';
import type { PollRun } from '@cuelight/domain/pollRuns';
import type { NamedResponse } from '@cuelight/domain/summaries';
import { listResponses } from '../polls/listResponses';
import { getDisplayNames } from '../sessions/participantNames';

/** The only way from a response to a name, so it is where anonymity is enforced. */
export async function readNamedResponses(
  sessionId: string,
  run: PollRun,
): Promise<NamedResponse[]> {
  if (run.hasAnonymousResults) {
    throw new OperationError('permissionDenied', `Run ${run.id} has anonymous results`);
  }
  const responses = await listResponses(sessionId, run.id);
  const displayNames = await getDisplayNames(
    sessionId,
    responses.map(({ id }) => id),
  );
  return responses.map(({ id, choices, text }) => ({
    participantId: id,
    displayName: displayNames.get(id) ?? null,
    choices,
    text,
  }));
}
