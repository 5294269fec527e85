import {
  PUBLIC_QUESTION_STATES,
  type Question,
  type QuestionOrder,
} from '@cuelight/domain/questions';

export type QuestionFilter = QuestionOrder | 'held' | 'reported' | 'hidden';

const isPublic = (question: Question) => PUBLIC_QUESTION_STATES.includes(question.state);

export const QUESTION_FILTERS: Record<
  QuestionFilter,
  { order: QuestionOrder; matches: (question: Question) => boolean }
> = {
  top: { order: 'top', matches: isPublic },
  newest: { order: 'newest', matches: isPublic },
  held: { order: 'newest', matches: (question) => question.state === 'pending' },
  reported: {
    order: 'newest',
    matches: (question) => isPublic(question) && question.reportCount > 0,
  },
  hidden: { order: 'newest', matches: (question) => question.state === 'hidden' },
};

/** Not yet approved, answered or hidden. */
export function isAwaitingPresenter(question: Question): boolean {
  return question.state === 'visible' || question.state === 'pending';
}
