import { mdiTimerOutline } from '@mdi/js';
import { Icon } from '../components/Icon';
import { tCommon } from '../localization';
import './QuizCountdown.css';

const URGENT_SECOND_COUNT = 5;

interface QuizCountdownProps {
  openedAt: number;
  closesAt: number;
  serverTimeMs: number;
}

export function QuizCountdown({ openedAt, closesAt, serverTimeMs }: QuizCountdownProps) {
  const durationMs = closesAt - openedAt;
  const remainingMs = Math.min(durationMs, closesAt - serverTimeMs);
  const secondCount = Math.ceil(remainingMs / 1000);
  return (
    <div class="countdown" role="timer" data-urgent={secondCount <= URGENT_SECOND_COUNT}>
      <Icon path={mdiTimerOutline} size="1.4em" />
      <span class="progress-track">
        <span style={{ width: `${(remainingMs / durationMs) * 100}%` }} />
      </span>
      {tCommon('poll.secondsLeft', { count: secondCount })}
    </div>
  );
}
