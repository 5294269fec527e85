import type { Question } from '@cuelight/domain/questions';
import {
  mdiAccountCancelOutline,
  mdiCheck,
  mdiCheckCircle,
  mdiChevronUp,
  mdiEyeOffOutline,
  mdiPin,
  mdiPinOutline,
} from '@mdi/js';
import {
  getUndoModeration,
  moderateQuestion,
  type Moderation,
} from '../../../../src/services/live/questionModeration';
import { Pill } from '../../shared/components/Banner';
import { IconButton } from '../../shared/components/Button';
import { Icon } from '../../shared/components/Icon';
import { formatNumber, tCommon } from '../../shared/localization';
import { ActionButton, ActionIconButton } from '../components/ActionButton';
import { showToast } from '../components/toasts';
import { usePresenter } from '../PresenterContext';
import { t } from '../translations';

interface QuestionRowProps {
  sessionId: string;
  question: Question;
  isOffline: boolean;
  isReadOnly: boolean;
  onBlockAuthor: () => void;
}

function ModerationButtons({ sessionId, question, isOffline, onBlockAuthor }: QuestionRowProps) {
  const { functions } = usePresenter();
  const { state, pinned } = question;
  const isAnswered = state === 'answered';
  const moderate = (moderation: Moderation) =>
    moderateQuestion(functions, sessionId, question.id, moderation);

  async function hideQuestion() {
    await moderate({ state: 'hidden' });
    showToast({
      message: t('questions.hiddenToast'),
      action: { label: t('questions.undo'), run: () => moderate(getUndoModeration(question)) },
    });
  }

  return (
    <div class="moderated-question__actions">
      {state === 'pending' || state === 'hidden' ? (
        <ActionButton
          variant="plain"
          disabled={isOffline}
          action={() => moderate({ state: 'visible' })}
        >
          {t(state === 'pending' ? 'questions.approve' : 'questions.restore')}
        </ActionButton>
      ) : (
        <>
          <ActionIconButton
            label={t(isAnswered ? 'questions.markUnanswered' : 'questions.markAnswered')}
            iconPath={isAnswered ? mdiCheckCircle : mdiCheck}
            disabled={isOffline}
            action={() => moderate({ state: isAnswered ? 'visible' : 'answered' })}
          />
          <ActionIconButton
            label={t(pinned ? 'questions.unpin' : 'questions.pin')}
            iconPath={pinned ? mdiPin : mdiPinOutline}
            disabled={isOffline}
            action={() => moderate({ pinned: !pinned })}
          />
        </>
      )}
      {state !== 'hidden' && (
        <ActionIconButton
          label={t('questions.hide')}
          iconPath={mdiEyeOffOutline}
          disabled={isOffline}
          action={hideQuestion}
        />
      )}
      <IconButton
        label={t('block.action')}
        iconPath={mdiAccountCancelOutline}
        disabled={isOffline}
        onClick={onBlockAuthor}
      />
    </div>
  );
}

export function QuestionRow(props: QuestionRowProps) {
  const { text, state, pinned, upvotes, reportCount, slideIndex } = props.question;
  const { authorName, hasAbusiveWords } = props.question;
  return (
    <li class="moderated-question" data-state={state}>
      <span
        class={`moderated-question__upvotes ${pinned ? 'tone-accent' : 'tone-neutral'}`}
        role="img"
        aria-label={t('questions.upvotes', { count: upvotes })}
      >
        <Icon path={mdiChevronUp} size={18} />
        {formatNumber(upvotes)}
      </span>
      <div class="moderated-question__body">
        <p class="moderated-question__text" dir="auto">
          {text}
        </p>
        <div class="action-row">
          <p class="caption">
            <bdi>{authorName ?? tCommon('anonymous')}</bdi>
            {slideIndex !== null && ` · ${t('questions.onSlide', { slideNumber: slideIndex + 1 })}`}
          </p>
          {pinned && <Pill tone="accent">{t('questions.pinned')}</Pill>}
          {state === 'answered' && <Pill tone="success">{t('questions.answered')}</Pill>}
          {hasAbusiveWords && <Pill tone="warning">{t('questions.abusiveWords')}</Pill>}
          {reportCount > 0 && (
            <Pill tone="danger">{t('questions.reported', { count: reportCount })}</Pill>
          )}
          {!props.isReadOnly && <ModerationButtons {...props} />}
        </div>
      </div>
    </li>
  );
}
