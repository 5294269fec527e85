import { formatClock } from '@cuelight/domain/formatClock';
import { getPercentage } from '@cuelight/domain/pollStatistics';
import type { SlideSummary } from '@cuelight/domain/summaries';
import { formatNumber } from '../../shared/localization';
import { ReactionCountList } from '../components/ReactionCountList';
import { t } from '../translations';

const COLUMNS = ['slide', 'time', 'audience', 'reactions', 'questions', 'shares'] as const;

export function SlideEngagementTable({ slides }: { slides: SlideSummary[] }) {
  const maxDurationMs = Math.max(...slides.map(({ durationMs }) => durationMs));
  return (
    <table class="engagement-table" aria-label={t('results.engagement')}>
      <thead>
        <tr>
          {COLUMNS.map((column) => (
            <th key={column} class="section-title" scope="col">
              {t(`results.columns.${column}`)}
            </th>
          ))}
        </tr>
      </thead>
      <tbody>
        {slides.map(({ index, durationMs, audienceCount, reactionCounts, questionCount }) => (
          <tr key={index}>
            <th scope="row">{formatNumber(index + 1)}</th>
            <td class="engagement-table__time">
              <div>
                {formatClock(durationMs)}
                <span class="progress-track">
                  <span style={{ width: `${getPercentage(durationMs, maxDurationMs)}%` }} />
                </span>
              </div>
            </td>
            <td>{audienceCount === null ? '–' : formatNumber(audienceCount)}</td>
            <td>
              <ReactionCountList counts={reactionCounts} />
            </td>
            <td>{formatNumber(questionCount)}</td>
            <td>{formatNumber(reactionCounts.share)}</td>
          </tr>
        ))}
      </tbody>
    </table>
  );
}
