import { mdiPin } from '@mdi/js';
import { Icon } from '../../shared/components/Icon';
import { t } from '../translations';
import './sessionViews.css';

const LONG_QUESTION_LENGTH = 110;

export function PinnedQuestion({ text }: { text: string }) {
  return (
    <section class="pinned-question" aria-label={t('pinnedQuestion')}>
      <Icon path={mdiPin} size="2em" />
      <p dir="auto" data-long={text.length > LONG_QUESTION_LENGTH}>
        {text}
      </p>
    </section>
  );
}
