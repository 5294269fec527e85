import type { SessionSummary } from '@cuelight/domain/summaries';
import { useTranslation } from 'react-i18next';

import { RatingResults } from '../../../components/pollResults/RatingResults';
import { EntryList } from '../lists/EntryList';
import { ListLink } from '../lists/ListLink';
import { ChartCard } from './ChartCard';

export function FeedbackCard({ feedback }: Pick<SessionSummary, 'feedback'>) {
  const { t } = useTranslation(['summary', 'remote']);
  const { ratingCounts, comments } = feedback;
  const ratingCount = ratingCounts.reduce((sum, count) => sum + count, 0);
  if (ratingCount === 0) return null;

  const entries = comments.map(({ rating, text }, index) => ({
    id: String(index),
    text,
    caption: t('remote:results.stars', { count: rating }),
  }));
  return (
    <ChartCard
      title={t('feedback.title')}
      subtitle={t('feedback.ratingCount', { count: ratingCount })}
      footer={
        comments.length > 0 && (
          <ListLink
            label={t('feedback.comments', { count: comments.length })}
            title={t('feedback.title')}
          >
            <EntryList entries={entries} />
          </ListLink>
        )
      }
    >
      <RatingResults counts={ratingCounts} />
    </ChartCard>
  );
}
