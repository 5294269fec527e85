import {
  setQuestionPinnedOperation,
  setQuestionStateOperation,
} from '@cuelight/domain/operations/questions';
import type { Question, QuestionState } from '@cuelight/domain/questions';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useDependencies } from '../../../contexts/DependenciesProvider';
import { useToast } from '../../../contexts/ToastProvider';
import { useErrorToast } from '../../../hooks/useErrorToast';
import { callOperation } from '../../../services/callOperation';
import { LIVE_OPERATION_TIMEOUT_MS } from '../operationTimeout';

type Moderation = { state: QuestionState } | { pinned: boolean };

export function useQuestionModeration(sessionId: string, question: Question) {
  const { t } = useTranslation(['remote', 'common']);
  const { firebase, haptics } = useDependencies();
  const showToast = useToast();
  const showError = useErrorToast();

  async function sendModeration(moderation: Moderation): Promise<void> {
    const input = { sessionId, questionId: question.id };
    const options = { timeoutMs: LIVE_OPERATION_TIMEOUT_MS };
    const { functions } = firebase;
    await ('state' in moderation
      ? callOperation(functions, setQuestionStateOperation, { ...input, ...moderation }, options)
      : callOperation(functions, setQuestionPinnedOperation, { ...input, ...moderation }, options));
  }

  const mutation = useMutation({
    mutationFn: async (moderation: Moderation) => {
      haptics.play('selection');
      // Pinning also makes a question visible, so one call restores both.
      const undoModeration = question.pinned ? { pinned: true } : { state: question.state };
      await sendModeration(moderation);
      if ('state' in moderation && moderation.state === 'hidden') {
        const undo = () => void sendModeration(undoModeration).catch(showError);
        showToast({
          message: t('questions.hiddenToast'),
          action: { label: t('common:undo'), onPress: undo },
        });
      }
    },
    onError: showError,
  });

  return { moderate: mutation.mutate, isPending: mutation.isPending };
}
