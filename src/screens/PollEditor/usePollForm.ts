import { pollDraftSchema, type PollDefinition } from '@cuelight/domain/polls';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';

import { createDraft } from './pollDraft';

const DRAFT_FIELDS = [
  'type',
  'options',
  'allowMultiple',
  'hasAnonymousResults',
  'showResultsToAudience',
  'isWordCloud',
  'quiz',
] as const;

export type DraftChange = Partial<Pick<PollDefinition, (typeof DRAFT_FIELDS)[number]>>;

/** The question is a registered field; everything else changes through `updateDraft`. */
export function usePollForm(poll: PollDefinition | undefined) {
  const { control, formState, getValues, setValue, trigger, handleSubmit } = useForm({
    defaultValues: createDraft(poll),
    resolver: zodResolver(pollDraftSchema),
  });
  const draft = useWatch({ control, compute: (values: PollDefinition) => values });
  const { errors, isDirty, isSubmitted } = formState;

  function updateDraft(change: DraftChange) {
    const nextDraft = { ...getValues(), ...change };
    for (const field of DRAFT_FIELDS) {
      setValue(field, nextDraft[field], { shouldDirty: true });
    }
    // One edit can clear or cause another field's error, as with duplicate options.
    if (isSubmitted) {
      void trigger();
    }
  }

  return { control, draft, errors, isDirty, updateDraft, handleSubmit };
}

export type PollFormState = ReturnType<typeof usePollForm>;
