import type { PublicRun } from '@cuelight/domain/pollRuns';
import { mdiCellphoneText, mdiCheckCircle, mdiStarOutline } from '@mdi/js';
import { Icon } from '../../shared/components/Icon';
import { tCommon } from '../../shared/localization';
import { getOptionLabels } from '../../shared/pollResults/optionLabels';
import { t } from '../translations';

function ChoiceList({ run }: { run: PublicRun }) {
  return (
    <>
      <ul class="poll-options plain-list" dir="auto">
        {getOptionLabels(run).map((label, index) => {
          const isCorrect = run.correctChoices?.includes(index);
          return (
            <li key={index} data-correct={isCorrect}>
              <span class="option-label">{label}</span>
              {isCorrect && (
                <span role="img" aria-label={tCommon('poll.correct')}>
                  <Icon path={mdiCheckCircle} size="1.2em" />
                </span>
              )}
            </li>
          );
        })}
      </ul>
      {run.allowMultiple && run.state === 'open' && (
        <p class="poll-options__hint">{t('poll.chooseSeveral')}</p>
      )}
    </>
  );
}

/** What the room can answer, while the results are hidden. */
export function PollOptions({ run }: { run: PublicRun }) {
  const isOpen = run.state === 'open';
  switch (run.type) {
    case 'multi':
    case 'truefalse':
      return <ChoiceList run={run} />;
    case 'rating':
      return (
        <p class="poll-prompt">
          <span class="poll-prompt__stars">
            {run.options.map((option) => (
              <Icon key={option} path={mdiStarOutline} size="3em" />
            ))}
          </span>
          {isOpen ? t('poll.rate', { maxRating: run.options.length }) : t('poll.thanks')}
        </p>
      );
    case 'open':
      return (
        <p class="poll-prompt">
          <Icon path={mdiCellphoneText} size="3em" />
          {t(isOpen ? 'poll.type' : 'poll.thanks')}
        </p>
      );
  }
}
