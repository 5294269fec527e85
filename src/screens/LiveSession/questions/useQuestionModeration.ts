import type { Question } from '@cuelight/domain/questions';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useDependencies } from '../../../contexts/DependenciesProvider';
import { useToast } from '../../../contexts/ToastProvider';
import { useErrorToast } from '../../../hooks/useErrorToast';
import {
  getUndoModeration,
  moderateQuestion,
  type Moderation,
} from '../../../services/live/questionModeration';

export function useQuestionModeration(sessionId: string, question: Question) {
  const { t } = useTranslation(['remote', 'common']);
  const { firebase, haptics } = useDependencies();
  const showToast = useToast();
  const showError = useErrorToast();
  const sendModeration = (moderation: Moderation) =>
    moderateQuestion(firebase.functions, sessionId, question.id, moderation);

  const mutation = useMutation({
    mutationFn: async (moderation: Moderation) => {
      haptics.play('selection');
      await sendModeration(moderation);
      if ('state' in moderation && moderation.state === 'hidden') {
        const undo = () => void sendModeration(getUndoModeration(question)).catch(showError);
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
