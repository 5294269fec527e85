import { getResponsesPath } from '@cuelight/domain/firestorePaths';
import { responseSchema, type PollResponse } from '@cuelight/domain/pollRuns';
import { queryDocuments } from '../core/documents';
import { getAdminFirestore } from '../core/firebaseAdmin';

/** Oldest first. */
export async function listResponses(sessionId: string, runId: string): Promise<PollResponse[]> {
  const query = getAdminFirestore().collection(getResponsesPath(sessionId, runId));
  const responses = await queryDocuments(responseSchema, query);
  // createdAt has no index, since an indexed timestamp would cap the rate of responses.
  return responses.sort((first, second) => first.createdAt - second.createdAt);
}
