import type { PollSet } from '@cuelight/domain/polls';
import type { Session } from '@cuelight/domain/sessions';
import { mdiPoll } from '@mdi/js';
import { Thumbnail } from '../components/Thumbnail';
import { SessionStatusPill } from '../sessions/SessionStatusPill';
import { t } from '../translations';
import { describeLastUse } from './describeLastUse';
import { ResumeButton, StartButton } from './SessionButtons';

interface PollSetRowProps {
  pollSet: PollSet;
  liveSession: Session | undefined;
}

export function PollSetRow({ pollSet, liveSession }: PollSetRowProps) {
  return (
    <li class="list-row">
      <Thumbnail imagePath={null} iconPath={mdiPoll} />
      <div class="list-row__text">
        <h2 class="list-row__title" dir="auto">
          {pollSet.title}
        </h2>
        <p class="caption">
          {t('pollCount', { count: pollSet.pollCount })} · {describeLastUse(pollSet)}
        </p>
        {liveSession && <SessionStatusPill session={liveSession} />}
      </div>
      <div class="action-row">
        {liveSession ? (
          <ResumeButton session={liveSession} />
        ) : (
          <>
            {pollSet.pollCount > 0 && <StartButton item={pollSet} mode="survey" />}
            <StartButton item={pollSet} mode="live" />
          </>
        )}
      </div>
    </li>
  );
}
