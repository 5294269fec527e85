import type { Question } from '@cuelight/domain/questions';
import { mdiChevronUp, mdiFlagOutline } from '@mdi/js';
import { Pill } from '../../shared/components/Banner';
import { IconButton } from '../../shared/components/Button';
import { Icon } from '../../shared/components/Icon';
import { formatNumber, tCommon } from '../../shared/localization';
import { useLiveSession } from '../live/LiveSessionContext';
import { t } from '../translations';

function formatAge(ageMs: number): string {
  const minuteCount = Math.floor(ageMs / 60_000);
  const hourCount = Math.floor(minuteCount / 60);
  if (minuteCount < 1) return t('questions.justNow');
  if (hourCount < 1) return formatNumber(minuteCount, { style: 'unit', unit: 'minute' });
  if (hourCount < 24) return formatNumber(hourCount, { style: 'unit', unit: 'hour' });
  return formatNumber(Math.floor(hourCount / 24), { style: 'unit', unit: 'day' });
}

function StatePill({ question }: { question: Question }) {
  if (question.state === 'pending') return <Pill tone="warning">{t('questions.held')}</Pill>;
  if (question.state === 'answered') return <Pill tone="success">{t('questions.answered')}</Pill>;
  return question.pinned ? <Pill tone="accent">{t('questions.pinned')}</Pill> : null;
}

interface QuestionRowProps {
  question: Question;
  serverTimeMs: number;
  onReport: () => void;
}

export function QuestionRow({ question, serverTimeMs, onReport }: QuestionRowProps) {
  const { participant, admission } = useLiveSession();
  const upvote = participant.upvotes.entries.value.get(question.id);
  const upvoteCount = Math.max(question.upvotes, upvote?.expectedCount ?? 0);
  const isOwn = question.participantId === admission.participantId;
  const textId = `question-${question.id}`;

  return (
    <li class="question">
      <button
        class="upvote"
        type="button"
        aria-label={t('questions.upvote', { count: upvoteCount })}
        aria-describedby={textId}
        aria-pressed={upvote !== undefined}
        disabled={question.state === 'pending' || admission.isBlocked}
        onClick={() =>
          participant.upvotes.add(question.id, {
            status: 'pending',
            expectedCount: upvoteCount + 1,
          })
        }
      >
        <Icon path={mdiChevronUp} size={18} />
        {formatNumber(upvoteCount)}
      </button>
      <div class="question__content">
        <p id={textId} class="question__text" dir="auto">
          {question.text}
        </p>
        <div class="question__details caption">
          <span>
            <bdi>{isOwn ? tCommon('you') : (question.authorName ?? tCommon('anonymous'))}</bdi> ·{' '}
            {formatAge(serverTimeMs - question.createdAt)}
          </span>
          <StatePill question={question} />
        </div>
      </div>
      {!isOwn && !admission.isBlocked && (
        <IconButton label={t('questions.report')} iconPath={mdiFlagOutline} onClick={onReport} />
      )}
    </li>
  );
}
