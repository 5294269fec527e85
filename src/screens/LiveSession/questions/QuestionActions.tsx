import { setParticipantBlockedOperation } from '@cuelight/domain/operations/sessions';
import type { Question } from '@cuelight/domain/questions';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetAction } from '../../../components/ActionSheet';
import { ConfirmationDialog } from '../../../components/ConfirmationDialog';
import { useDependencies } from '../../../contexts/DependenciesProvider';
import { useToast } from '../../../contexts/ToastProvider';
import { useErrorToast } from '../../../hooks/useErrorToast';
import { useModal, type ModalState } from '../../../hooks/useModal';
import { useOperationMutation } from '../../../hooks/useOperationMutation';
import { useBlockedParticipants } from '../../../hooks/useParticipants';

interface QuestionActionsProps {
  sessionId: string;
  sheet: ModalState<Question>;
}

/** A question's less frequent actions, with the confirmation for blocking its author. */
export function QuestionActions({ sessionId, sheet }: QuestionActionsProps) {
  const { t } = useTranslation('remote');
  const { clipboard } = useDependencies();
  const showToast = useToast();
  const showError = useErrorToast();
  const blockedParticipants = useBlockedParticipants(sessionId).data;
  const question = sheet.subject;
  const blockDialog = useModal();
  const block = useOperationMutation(setParticipantBlockedOperation, {
    onSuccess: () => {
      blockDialog.close();
      showToast({ message: t('block.blockedToast') });
    },
  });
  const unblock = useOperationMutation(setParticipantBlockedOperation, {
    onSuccess: () => showToast({ message: t('block.unblockedToast') }),
    onError: showError,
  });

  if (!question) {
    return null;
  }
  const { participantId } = question;
  const copyAction: SheetAction = {
    icon: 'content-copy',
    label: t('questions.copy'),
    onPress: () => void clipboard.copyText(question.text).catch(showError),
  };
  const blockAction: SheetAction = {
    icon: 'account-cancel-outline',
    label: t('block.action'),
    isDestructive: true,
    onPress: () => blockDialog.open(),
  };
  const unblockAction: SheetAction = {
    icon: 'account-check-outline',
    label: t('block.unblockAction'),
    onPress: () => unblock.mutate({ sessionId, participantId, isBlocked: false }),
  };
  const isBlocked = blockedParticipants?.some(({ id }) => id === participantId);

  return (
    <>
      <ActionSheet
        isVisible={sheet.isVisible}
        title={question.text}
        actions={[copyAction, isBlocked ? unblockAction : blockAction]}
        onClose={sheet.close}
      />
      <ConfirmationDialog
        isVisible={blockDialog.isVisible}
        title={t('block.title')}
        message={t('block.message')}
        confirmLabel={t('block.confirm')}
        isDestructive
        isPending={block.isPending}
        error={block.error}
        onConfirm={() => block.mutate({ sessionId, participantId, isBlocked: true })}
        onClose={blockDialog.close}
        onHidden={block.reset}
      />
    </>
  );
}
