import { getAverageRating } from '@cuelight/domain/pollStatistics';
import { mdiStar } from '@mdi/js';
import { Icon } from '../components/Icon';
import { formatNumber, tCommon } from '../localization';
import { ResultBars } from './ResultBars';

interface RatingResultsProps {
  counts: number[];
  responseCount: number;
  ownChoices?: number[] | null;
  hidesCounts?: boolean;
}

function Stars({ count }: { count: number }) {
  return (
    <>
      {Array.from({ length: count }, (_, index) => (
        <Icon key={index} path={mdiStar} size="1.6em" />
      ))}
    </>
  );
}

export function RatingResults(props: RatingResultsProps) {
  const { counts } = props;
  const average = getAverageRating(counts);
  const fractionDigits = { minimumFractionDigits: 1, maximumFractionDigits: 1 };
  return (
    <div class="rating-results">
      <p class="rating-results__summary">
        <strong>{average === null ? '–' : formatNumber(average, fractionDigits)}</strong>
        <span class="rating-results__stars">
          <Stars count={counts.length} />
          <span style={{ width: `${((average ?? 0) / counts.length) * 100}%` }}>
            <Stars count={counts.length} />
          </span>
        </span>
        <span class="muted">{tCommon('poll.average', { maxRating: counts.length })}</span>
      </p>
      <ResultBars
        {...props}
        labels={counts.map((_, index) => tCommon('poll.stars', { count: index + 1 }))}
      />
    </div>
  );
}
