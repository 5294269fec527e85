import type { OperationHandlers } from '../core/implementOperation';
import {
  closePoll,
  dismissPoll,
  openPoll,
  revealQuiz,
  setOpenAnswerHidden,
  setResultsShown,
} from './controlRuns';

export const operations: OperationHandlers = {
  presenter: [openPoll, closePoll, dismissPoll, setResultsShown, revealQuiz, setOpenAnswerHidden],
};
