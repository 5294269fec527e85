import type { RunSummary } from '@cuelight/domain/summaries';
import { useTranslation } from 'react-i18next';

import { LoadingOrError } from '../../../components/LoadingOrError';
import { useNamedResponsesQuery } from '../../../hooks/useSessionSummary';
import { EntryList } from './EntryList';

export function NamedResponseList({ sessionId, run }: { sessionId: string; run: RunSummary }) {
  const { t } = useTranslation(['summary', 'remote']);
  const { data: responses, error, refetch } = useNamedResponsesQuery(sessionId, run.id);
  if (!responses) return <LoadingOrError error={error} onRetry={() => void refetch()} />;

  const labels =
    run.type === 'truefalse' ? [t('remote:results.true'), t('remote:results.false')] : run.options;
  const entries = responses.map(({ participantId, displayName, choices }) => ({
    id: participantId,
    text: displayName ?? t('anonymous'),
    caption: labels.filter((_, index) => choices?.includes(index)).join(', '),
  }));
  return <EntryList entries={entries} />;
}
