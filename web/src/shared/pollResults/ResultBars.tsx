import { getPercentage } from '@cuelight/domain/pollStatistics';
import { mdiCheckCircle } from '@mdi/js';
import { Pill } from '../components/Banner';
import { Icon } from '../components/Icon';
import { formatNumber, formatPercentage, tCommon } from '../localization';

interface ResultBarsProps {
  labels: string[];
  counts: number[];
  responseCount: number;
  ownChoices?: number[] | null;
  /** A revealed quiz highlights these instead of the leading option. */
  correctChoices?: number[] | null;
  /** Shows only percentages. */
  hidesCounts?: boolean;
}

export function ResultBars(props: ResultBarsProps) {
  const { counts, ownChoices, correctChoices } = props;
  const leadingCount = Math.max(1, ...counts);
  return (
    <ul class="result-bars plain-list" dir="auto">
      {props.labels.map((label, index) => {
        const count = counts[index] ?? 0;
        const percentage = getPercentage(count, props.responseCount);
        const isCorrect = correctChoices?.includes(index) ?? false;
        const isLeading = !correctChoices && count === leadingCount;
        return (
          <li key={index} class="result-bar" data-leading={isLeading} data-correct={isCorrect}>
            <span class="result-bar__label">
              <span class="option-label">{label}</span>
              {ownChoices?.includes(index) && (
                <span class="result-bar__own" role="img" aria-label={tCommon('poll.ownAnswer')}>
                  <Icon path={mdiCheckCircle} size="1.1em" />
                </span>
              )}
              {isCorrect && <Pill tone="success">{tCommon('poll.correct')}</Pill>}
            </span>
            <span class="result-bar__figures">
              <bdi>
                {props.hidesCounts
                  ? formatPercentage(percentage)
                  : `${formatNumber(count)} (${formatPercentage(percentage)})`}
              </bdi>
            </span>
            <span class="result-bar__track">
              <span class="result-bar__fill" style={{ width: `${percentage}%` }} />
            </span>
          </li>
        );
      })}
    </ul>
  );
}
