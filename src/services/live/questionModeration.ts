import {
  setQuestionPinnedOperation,
  setQuestionStateOperation,
} from '@cuelight/domain/operations/questions';
import type { Question, QuestionState } from '@cuelight/domain/questions';
import type { Functions } from 'firebase/functions';

import { callOperation } from '../callOperation';
import { LIVE_OPERATION_TIMEOUT_MS } from './operationTimeout';

export type Moderation = { state: QuestionState } | { pinned: boolean };

export async function moderateQuestion(
  functions: Functions,
  sessionId: string,
  questionId: string,
  moderation: Moderation,
): Promise<void> {
  const input = { sessionId, questionId };
  const options = { timeoutMs: LIVE_OPERATION_TIMEOUT_MS };
  await ('state' in moderation
    ? callOperation(functions, setQuestionStateOperation, { ...input, ...moderation }, options)
    : callOperation(functions, setQuestionPinnedOperation, { ...input, ...moderation }, options));
}

/** Restores `question` after it is hidden. Pinning also makes it visible, so one call does both. */
export function getUndoModeration(question: Question): Moderation {
  return question.pinned ? { pinned: true } : { state: question.state };
}
