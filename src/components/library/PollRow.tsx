import type { Poll } from '@cuelight/domain/polls';
import { POLL_TYPE_TRAITS } from '@cuelight/domain/pollTypes';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { IconTile } from '../IconTile';
import { ListRow, type ListRowProps } from '../ListRow';
import { getPollIcon } from './pollTypeIcons';

interface PollRowProps extends Pick<
  ListRowProps,
  'onPress' | 'trailing' | 'hasChevron' | 'isDisabled'
> {
  poll: Poll;
  isSlideShown?: boolean;
}

export function PollRow({ poll, isSlideShown = false, ...rowProps }: PollRowProps) {
  const { t } = useTranslation('prepare');
  const { formatDuration } = useFormatters();
  const timeLimitSeconds = poll.quiz?.timeLimitSeconds;
  const slideText =
    poll.afterSlideIndex === null
      ? t('poll.noSlide')
      : t('poll.afterSlide', { number: poll.afterSlideIndex + 1 });
  const typeText = poll.isWordCloud ? t('poll.wordCloud') : t(`poll.type.${poll.type}`);
  const details = [
    isSlideShown && slideText,
    poll.quiz ? t('quiz.label') : typeText,
    POLL_TYPE_TRAITS[poll.type].fixedOptions === null &&
      t('poll.optionCount', { count: poll.options.length }),
    timeLimitSeconds && formatDuration(timeLimitSeconds * 1000),
  ];

  return (
    <ListRow
      {...rowProps}
      title={poll.question}
      subtitle={details.filter(Boolean).join(' · ')}
      leading={<IconTile icon={getPollIcon(poll)} iconSize={22} />}
      testID="poll-row"
    />
  );
}
