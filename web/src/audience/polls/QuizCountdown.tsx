import { mdiTimerOutline } from '@mdi/js';
import { Icon } from '../../shared/components/Icon';
import { t } from '../translations';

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
      <Icon path={mdiTimerOutline} size={18} />
      <span class="progress-track">
        <span style={{ width: `${(remainingMs / durationMs) * 100}%` }} />
      </span>
      {t('quiz.secondsLeft', { count: secondCount })}
    </div>
  );
}
