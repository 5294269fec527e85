import {
  getSessionSummaryOperation,
  listNamedResponsesOperation,
} from '@cuelight/domain/operations/summaries';
import { useQuery } from '@tanstack/react-query';

import { useDependencies } from '../contexts/DependenciesProvider';
import { callOperation } from '../services/callOperation';
import { PERSISTED_QUERY_OPTIONS } from '../store/queryCache';

/** Feedback and leads arrive in the minutes after a talk, while the presenter reads its summary. */
const RECENT_END_MS = 10 * 60_000;
const RECENT_REFETCH_INTERVAL_MS = 10_000;

export function useSessionSummaryQuery(sessionId: string, isScreenFocused: boolean) {
  const { functions } = useDependencies().firebase;
  return useQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: ['sessionSummary', sessionId],
    queryFn: () => callOperation(functions, getSessionSummaryOperation, { sessionId }),
    enabled: isScreenFocused,
    refetchInterval: ({ state }) =>
      Date.now() - (state.data?.endedAt ?? 0) < RECENT_END_MS && RECENT_REFETCH_INTERVAL_MS,
  });
}

export function useNamedResponsesQuery(sessionId: string, runId: string) {
  const { functions } = useDependencies().firebase;
  return useQuery({
    queryKey: ['namedResponses', sessionId, runId],
    queryFn: () => callOperation(functions, listNamedResponsesOperation, { sessionId, runId }),
    select: ({ responses }) => responses,
  });
}
