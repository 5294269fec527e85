import { MAX_QUESTION_LENGTH } from '@cuelight/domain/limits';
import { questionTextSchema } from '@cuelight/domain/questions';
import { mdiArrowUp } from '@mdi/js';
import { useState } from 'preact/hooks';
import { IconButton } from '../../shared/components/Button';
import { Form } from '../../shared/components/Fields';
import { useLiveSession, usePublicName } from '../live/LiveSessionContext';
import { NameNotice } from '../live/NameNotice';
import { createIdempotencyKey } from '../participant/outboxEntries';
import { t } from '../translations';
import { isSendKey } from './isSendKey';

// Below this length the name notice has the whole line, which it needs on a narrow phone.
const MIN_LENGTH_FOR_COUNTER = MAX_QUESTION_LENGTH / 2;

export function QuestionComposer({ onSent }: { onSent: () => void }) {
  const { participant } = useLiveSession();
  const name = usePublicName();
  const [text, setText] = useState('');
  const result = questionTextSchema.safeParse(text);

  function sendQuestion() {
    if (!result.success) return;
    participant.questions.add(createIdempotencyKey(), { status: 'pending', text: result.data });
    setText('');
    onSent();
  }

  return (
    <div class="panel-footer composer">
      {text !== '' && (
        <div class="composer__details caption">
          <NameNotice
            text={name ? t('questions.askingAs', { name }) : t('questions.askingAnonymously')}
          />
          {text.length >= MIN_LENGTH_FOR_COUNTER && (
            <span class="tabular" aria-hidden="true">
              {text.length}/{MAX_QUESTION_LENGTH}
            </span>
          )}
        </div>
      )}
      <Form class="composer__form" onSubmit={sendQuestion}>
        <textarea
          class="field__control"
          rows={1}
          dir="auto"
          enterkeyhint="send"
          aria-label={t('questions.ask')}
          placeholder={t('questions.ask')}
          maxLength={MAX_QUESTION_LENGTH}
          value={text}
          onInput={(event) => setText(event.currentTarget.value)}
          onKeyDown={(event) => {
            if (!isSendKey(event)) return;
            event.preventDefault();
            sendQuestion();
          }}
        />
        <IconButton
          type="submit"
          variant="filled"
          label={t('questions.send')}
          iconPath={mdiArrowUp}
          disabled={!result.success}
        />
      </Form>
    </div>
  );
}
