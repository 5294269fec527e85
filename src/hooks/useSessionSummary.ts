import {
  getSessionSummaryOperation,
  listNamedResponsesOperation,
} from '@cuelight/domain/operations/summaries';
import { useQuery } from '@tanstack/react-query';

import { useDependencies } from '../contexts/DependenciesProvider';
import { callOperation } from '../services/callOperation';
import { PERSISTED_QUERY_OPTIONS } from '../store/queryCache';

export function useSessionSummaryQuery(sessionId: string, isScreenFocused: boolean) {
  const { functions } = useDependencies().firebase;
  return useQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: ['sessionSummary', sessionId],
    queryFn: () => callOperation(functions, getSessionSummaryOperation, { sessionId }),
    enabled: isScreenFocused,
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
