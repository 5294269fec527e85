import { getSessionDocumentPath } from '@cuelight/domain/firestorePaths';
import { openAnswerSchema, pollRunSchema } from '@cuelight/domain/pollRuns';
import { useCallback } from 'react';

import { useDependencies } from '../contexts/DependenciesProvider';
import { createOpenAnswersQuery, subscribeToLatestRunIds } from '../services/live/sessionQueries';
import { useGrowingList } from './useGrowingList';
import { useLiveDocument } from './useLiveDocument';
import { useSubscription, type Subscribe } from './useSubscription';

/** Changes with every recount, so call it in the component that draws the results. */
export function usePollRun(sessionId: string, runId: string) {
  return useLiveDocument(getSessionDocumentPath(sessionId, 'pollRuns', runId), pollRunSchema);
}

/** The id of each poll's latest run in the session, by poll id. */
export function useLatestRunIds(sessionId: string) {
  const { firestore } = useDependencies().firebase;
  const subscribe = useCallback<Subscribe<Record<string, string>>>(
    (observer) => subscribeToLatestRunIds(firestore, sessionId, observer),
    [firestore, sessionId],
  );
  return useSubscription(subscribe);
}

export function useOpenAnswers(sessionId: string, runId: string, pageSize: number) {
  const { firestore } = useDependencies().firebase;
  return useGrowingList(
    (maxCount) => createOpenAnswersQuery(firestore, { sessionId, runId, maxCount }),
    openAnswerSchema,
    pageSize,
  );
}
