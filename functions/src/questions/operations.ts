import type { OperationHandlers } from '../core/implementOperation';
import { askQuestion } from './askQuestion';
import { setParticipantBlocked, setQuestionPinned, setQuestionState } from './moderateQuestions';
import { reportQuestion } from './reportQuestion';

export const operations: OperationHandlers = {
  presenter: [setQuestionState, setQuestionPinned, setParticipantBlocked],
  audience: [askQuestion, reportQuestion],
};
