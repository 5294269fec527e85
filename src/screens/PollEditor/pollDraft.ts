import { MIN_POLL_OPTION_COUNT } from '@cuelight/domain/limits';
import type { PollDefinition } from '@cuelight/domain/polls';
import { POLL_TYPE_TRAITS, type PollType } from '@cuelight/domain/pollTypes';

import { moveItem } from '../../utils/moveItem';

// Edits that touch several fields of a poll. `quiz.correctChoices` holds option indexes, so it has
// to follow every change of the options.

const BLANK_OPTIONS = Array<string>(MIN_POLL_OPTION_COUNT).fill('');

const BLANK_POLL: PollDefinition = {
  type: 'multi',
  question: '',
  options: BLANK_OPTIONS,
  allowMultiple: false,
  hasAnonymousResults: true,
  showResultsToAudience: true,
  isWordCloud: false,
  quiz: null,
};

/** A draft's `options` are always the presenter's own, so they survive a change of type. */
export function createDraft(poll: PollDefinition = BLANK_POLL): PollDefinition {
  const hasFixedOptions = POLL_TYPE_TRAITS[poll.type].fixedOptions !== null;
  return { ...poll, options: hasFixedOptions ? BLANK_OPTIONS : poll.options };
}

function setCorrectChoices(draft: PollDefinition, correctChoices: number[]): PollDefinition {
  return { ...draft, quiz: draft.quiz && { ...draft.quiz, correctChoices } };
}

export function changeType(draft: PollDefinition, type: PollType): PollDefinition {
  return type === draft.type ? draft : setCorrectChoices({ ...draft, type }, []);
}

/** True/false has one correct answer; multiple choice can have several. */
export function toggleCorrectChoice(draft: PollDefinition, index: number): PollDefinition {
  if (!POLL_TYPE_TRAITS[draft.type].canAllowMultiple) {
    return setCorrectChoices(draft, [index]);
  }
  const choices = draft.quiz?.correctChoices ?? [];
  return setCorrectChoices(
    draft,
    choices.includes(index) ? choices.filter((choice) => choice !== index) : [...choices, index],
  );
}

/** Keeps the options at `indexes`, in that order. */
function selectOptions(draft: PollDefinition, indexes: number[]): PollDefinition {
  const correctChoices = indexes.flatMap((oldIndex, newIndex) =>
    draft.quiz?.correctChoices.includes(oldIndex) ? [newIndex] : [],
  );
  const options = indexes.flatMap((index) => draft.options[index] ?? []);
  return setCorrectChoices({ ...draft, options }, correctChoices);
}

export function moveOption(draft: PollDefinition, fromIndex: number, toIndex: number) {
  return selectOptions(draft, moveItem([...draft.options.keys()], fromIndex, toIndex));
}

export function removeOption(draft: PollDefinition, removedIndex: number) {
  const indexes = [...draft.options.keys()].filter((index) => index !== removedIndex);
  return selectOptions(draft, indexes);
}
