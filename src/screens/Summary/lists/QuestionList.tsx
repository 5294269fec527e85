import { sortQuestions } from '@cuelight/domain/questions';
import { useTranslation } from 'react-i18next';

import { LoadingOrError } from '../../../components/LoadingOrError';
import { StatusPlaceholder } from '../../../components/StatusPlaceholder';
import { useSessionQuestions } from '../../../hooks/useSessionQuestions';
import { EntryList } from './EntryList';

export function QuestionList({ sessionId }: { sessionId: string }) {
  const { t } = useTranslation('summary');
  const { data: questions, error, retry } = useSessionQuestions(sessionId);
  if (!questions) return <LoadingOrError error={error} onRetry={retry} />;
  if (questions.length === 0) {
    return (
      <StatusPlaceholder status="empty" icon="comment-question-outline" title={t('noQuestions')} />
    );
  }

  const entries = sortQuestions(questions, 'top').map(
    ({ id, text, authorName, upvotes, slideIndex, state }) => ({
      id,
      text,
      caption: [
        authorName ?? t('anonymous'),
        t('upvoteCount', { count: upvotes }),
        slideIndex !== null && t('slides.number', { number: slideIndex + 1 }),
        state !== 'visible' && t(`questionStates.${state}`),
      ]
        .filter(Boolean)
        .join(' · '),
    }),
  );
  return <EntryList entries={entries} />;
}
