export const POLL_TYPES = ['multi', 'truefalse', 'open', 'rating'] as const;
export type PollType = (typeof POLL_TYPES)[number];

export interface PollTypeTraits {
  answerKind: 'choices' | 'text';
  /** null when the presenter writes the options. Clients translate the true/false labels. */
  fixedOptions: string[] | null;
  canAllowMultiple: boolean;
  canBeQuiz: boolean;
}

/** Validation, counting and export read a poll type's behaviour from this table. */
export const POLL_TYPE_TRAITS: Record<PollType, PollTypeTraits> = {
  multi: { answerKind: 'choices', fixedOptions: null, canAllowMultiple: true, canBeQuiz: true },
  truefalse: {
    answerKind: 'choices',
    fixedOptions: ['True', 'False'],
    canAllowMultiple: false,
    canBeQuiz: true,
  },
  open: { answerKind: 'text', fixedOptions: [], canAllowMultiple: false, canBeQuiz: false },
  rating: {
    answerKind: 'choices',
    fixedOptions: ['1', '2', '3', '4', '5'],
    canAllowMultiple: false,
    canBeQuiz: false,
  },
};
