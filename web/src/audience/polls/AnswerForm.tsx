import { MAX_OPEN_ANSWER_LENGTH } from '@cuelight/domain/limits';
import { openAnswerTextSchema, type PublicRun } from '@cuelight/domain/pollRuns';
import { POLL_TYPE_TRAITS } from '@cuelight/domain/pollTypes';
import type { ComponentChildren } from 'preact';
import { useState } from 'preact/hooks';
import { Button } from '../../shared/components/Button';
import { Form, TextArea } from '../../shared/components/Fields';
import { getOptionLabels } from '../../shared/pollResults/optionLabels';
import { StarRatingInput } from '../forms/StarRatingInput';
import { useLiveSession } from '../live/LiveSessionContext';
import { createIdempotencyKey } from '../participant/outboxEntries';
import { t } from '../translations';
import { ChoiceList } from './ChoiceList';

interface Draft {
  choices: number[];
  text: string;
}

interface AnswerInputProps {
  run: PublicRun;
  draft: Draft;
  onChange: (draft: Draft) => void;
}

function AnswerInput({ run, draft, onChange }: AnswerInputProps) {
  switch (run.type) {
    case 'multi':
    case 'truefalse':
      return (
        <ChoiceList
          label={run.question}
          optionLabels={getOptionLabels(run)}
          allowMultiple={run.allowMultiple}
          choices={draft.choices}
          onChange={(choices) => onChange({ ...draft, choices })}
        />
      );
    case 'rating':
      return (
        <StarRatingInput
          label={run.question}
          rating={draft.choices[0] === undefined ? null : draft.choices[0] + 1}
          onChange={(rating) => onChange({ ...draft, choices: [rating - 1] })}
        />
      );
    case 'open':
      return (
        <TextArea
          label={t('poll.answerLabel')}
          maxLength={MAX_OPEN_ANSWER_LENGTH}
          value={draft.text}
          onChange={(text) => onChange({ ...draft, text })}
        />
      );
  }
}

/** The fields of the response to send; null while the draft is not a valid answer. */
function parseDraft(run: PublicRun, { choices, text }: Draft) {
  if (POLL_TYPE_TRAITS[run.type].answerKind === 'choices') {
    return choices.length > 0 ? { choices, text: null } : null;
  }
  const result = openAnswerTextSchema.safeParse(text);
  return result.success ? { choices: null, text: result.data } : null;
}

interface AnswerFormProps {
  run: PublicRun;
  /** Shown beside the send button. */
  secondaryAction?: ComponentChildren;
  onSent: () => void;
}

export function AnswerForm({ run, secondaryAction, onSent }: AnswerFormProps) {
  const { participant, admission } = useLiveSession();
  const [draft, setDraft] = useState<Draft>({ choices: [], text: '' });
  const answer = admission.isBlocked ? null : parseDraft(run, draft);

  function sendAnswer() {
    if (!answer) return;
    participant.answers.add(run.id, {
      ...answer,
      status: 'pending',
      question: run.question,
      idempotencyKey: createIdempotencyKey(),
    });
    onSent();
  }

  return (
    <Form class="poll-body" onSubmit={sendAnswer}>
      <div class="panel-content">
        <AnswerInput run={run} draft={draft} onChange={setDraft} />
      </div>
      <div class="panel-footer poll-actions">
        {secondaryAction}
        <Button type="submit" disabled={!answer}>
          {t('poll.send')}
        </Button>
      </div>
    </Form>
  );
}
