import { MAX_QUESTIONS_PER_MINUTE } from '@cuelight/domain/limits';
import { mdiAlertCircleOutline, mdiClockOutline } from '@mdi/js';
import { Button } from '../../shared/components/Button';
import { FieldError } from '../../shared/components/Fields';
import { Icon } from '../../shared/components/Icon';
import { getErrorCodeMessage } from '../../shared/errorMessages';
import { tCommon } from '../../shared/localization';
import { useLiveSession } from '../live/LiveSessionContext';
import type { QuestionEntry } from '../participant/outboxEntries';
import { t } from '../translations';

function UnsentQuestion({ id, question }: { id: string; question: QuestionEntry }) {
  const { questions } = useLiveSession().participant;
  const { status, text } = question;

  function sendAgain() {
    questions.remove(id);
    questions.add(id, { status: 'pending', text });
  }

  return (
    <li class="question">
      <span class="upvote">
        <Icon path={status === 'pending' ? mdiClockOutline : mdiAlertCircleOutline} />
      </span>
      <div class="question__content">
        <p class="question__text" dir="auto">
          {text}
        </p>
        {status === 'pending' ? (
          <p class="caption">{t('questions.sending')}</p>
        ) : (
          <>
            <FieldError
              message={
                status === 'rateLimited'
                  ? t('questions.rateLimited', { maxCount: MAX_QUESTIONS_PER_MINUTE })
                  : getErrorCodeMessage(status)
              }
            />
            <div class="question__actions">
              <Button variant="plain" onClick={sendAgain}>
                {tCommon('retry')}
              </Button>
              <Button variant="plain" onClick={() => questions.remove(id)}>
                {t('questions.discard')}
              </Button>
            </div>
          </>
        )}
      </div>
    </li>
  );
}

/** Questions that are on their way or were refused. Their text is kept until it is discarded. */
export function UnsentQuestions({ entries }: { entries: [string, QuestionEntry][] }) {
  if (entries.length === 0) return null;
  return (
    <ul class="plain-list" aria-label={t('questions.unsentLabel')}>
      {entries.map(([id, question]) => (
        <UnsentQuestion key={id} id={id} question={question} />
      ))}
    </ul>
  );
}
