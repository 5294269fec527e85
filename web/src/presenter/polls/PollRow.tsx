import type { Poll } from '@cuelight/domain/polls';
import { ActionButton } from '../components/ActionButton';
import { useLiveSession } from '../live/LiveSessionContext';
import { t } from '../translations';
import { describePollKind } from './describePollKind';
import { useRunOperations } from './useRunOperations';

interface PollRowProps {
  poll: Poll;
  hasRun: boolean;
  /** The poll that is due now. It is highlighted, and never opens by itself. */
  isOffered?: boolean;
}

export function PollRow({ poll, hasRun, isOffered = false }: PollRowProps) {
  const { session, isReconnecting } = useLiveSession();
  const { openPoll } = useRunOperations();
  const buttonText = t(hasRun ? 'polls.runAgain' : 'polls.openPoll');

  const details = [describePollKind(poll)];
  if (isOffered) {
    details.unshift(t(session.slide ? 'polls.forThisSlide' : 'polls.upNext'));
  } else if (poll.afterSlideIndex !== null) {
    details.push(t('polls.afterSlide', { slideNumber: poll.afterSlideIndex + 1 }));
  }

  return (
    <div class="poll-row" data-offered={isOffered}>
      <div class="list-row__text">
        <p class="poll-row__question" dir="auto">
          {poll.question}
        </p>
        <p class="caption">{details.join(' · ')}</p>
      </div>
      <ActionButton
        variant={isOffered ? 'primary' : 'tinted'}
        label={`${buttonText}: ${poll.question}`}
        disabled={isReconnecting}
        action={() => openPoll(poll.id)}
      >
        {buttonText}
      </ActionButton>
    </div>
  );
}
