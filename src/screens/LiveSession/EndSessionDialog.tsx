import { endSessionOperation } from '@cuelight/domain/operations/sessions';
import type { Session } from '@cuelight/domain/sessions';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationDialog } from '../../components/ConfirmationDialog';
import { PausedRecordingBanner } from '../../components/recording/PausedRecordingBanner';
import { useDependencies } from '../../contexts/DependenciesProvider';
import { useStopRecording } from '../../hooks/useRecorder';
import { callOperation } from '../../services/callOperation';
import { useAppSelector } from '../../store/hooks';

export function useEndSession(sessionId: string) {
  const { functions } = useDependencies().firebase;
  const deviceId = useAppSelector((state) => state.remote.deviceId);
  const stopRecording = useStopRecording(sessionId);
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const mutation = useMutation({
    mutationFn: async () => {
      const { hasPendingRecording } = await stopRecording();
      await callOperation(functions, endSessionOperation, {
        sessionId,
        hasPendingRecording,
        deviceId,
      });
    },
    onSuccess: () => setIsDialogVisible(false),
  });

  return {
    mutation,
    isDialogVisible,
    openDialog: () => {
      mutation.reset();
      setIsDialogVisible(true);
    },
    closeDialog: () => {
      // The request cannot be taken back, so the dialog stays to show its outcome.
      if (!mutation.isPending) {
        setIsDialogVisible(false);
      }
    },
  };
}

interface EndSessionDialogProps {
  session: Session;
  ending: ReturnType<typeof useEndSession>;
  /** Called once the dialog has gone, so that it can navigate. */
  onEnded: () => void;
}

export function EndSessionDialog({ session, ending, onEnded }: EndSessionDialogProps) {
  const { t } = useTranslation('remote');
  const { mode } = session;
  const { mutation } = ending;
  return (
    <ConfirmationDialog
      isVisible={ending.isDialogVisible}
      title={t(`end.${mode}.title`)}
      message={t(`end.${mode}.message`)}
      confirmLabel={t(`end.${mode}.confirm`)}
      cancelLabel={t(`end.${mode}.cancel`)}
      isDestructive
      isPending={mutation.isPending}
      error={mutation.error}
      onConfirm={() => mutation.mutate()}
      onClose={ending.closeDialog}
      onHidden={mutation.isSuccess ? onEnded : undefined}
    >
      {mutation.isError && <PausedRecordingBanner sessionId={session.id} />}
    </ConfirmationDialog>
  );
}
