import type { SessionSummary } from '@cuelight/domain/summaries';
import { mdiStarOutline } from '@mdi/js';
import { StatusMessage } from '../../shared/components/StatusMessage';
import { tCommon } from '../../shared/localization';
import { RatingResults } from '../../shared/pollResults/RatingResults';
import { usePagination } from '../components/usePagination';
import { t } from '../translations';

const PAGE_SIZE = 50;

export function FeedbackResults({ feedback }: { feedback: SessionSummary['feedback'] }) {
  const { ratingCounts, comments } = feedback;
  const { maxRowCount, moreButton } = usePagination(PAGE_SIZE);
  const ratingCount = ratingCounts.reduce((sum, count) => sum + count, 0);
  if (ratingCount === 0) {
    return (
      <StatusMessage
        tone="neutral"
        iconPath={mdiStarOutline}
        title={t('results.noFeedbackTitle')}
        description={t('results.noFeedbackMessage')}
      />
    );
  }

  return (
    <div class="card-grid">
      <div class="card">
        <RatingResults counts={ratingCounts} responseCount={ratingCount} />
      </div>
      {comments.length > 0 && (
        <section class="card">
          <h2 class="list-row__title">{t('results.comments')}</h2>
          <ul class="stack plain-list">
            {comments.slice(0, maxRowCount).map(({ rating, text }, index) => (
              <li key={index}>
                <p dir="auto">{text}</p>
                <p class="caption">{tCommon('poll.stars', { count: rating })}</p>
              </li>
            ))}
          </ul>
          {comments.length > maxRowCount && moreButton}
        </section>
      )}
    </div>
  );
}
