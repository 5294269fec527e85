import { useTranslation } from 'react-i18next';

import { LoadingOrError } from '../../../components/LoadingOrError';
import { useOpenAnswers } from '../../../hooks/usePollRuns';
import { EntryList } from './EntryList';

const PAGE_SIZE = 100;

export function OpenAnswerList({ sessionId, runId }: { sessionId: string; runId: string }) {
  const { t } = useTranslation('summary');
  const { items: answers, error, retry, loadMore } = useOpenAnswers(sessionId, runId, PAGE_SIZE);
  if (!answers) return <LoadingOrError error={error} onRetry={retry} />;

  const entries = answers.map(({ id, text, displayName, isHidden }) => ({
    id,
    text,
    caption: [displayName, isHidden && t('questionStates.hidden')].filter(Boolean).join(' · '),
  }));
  return <EntryList entries={entries} onEndReached={loadMore} />;
}
