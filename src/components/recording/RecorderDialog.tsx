import { MAX_RECORDING_DURATION_MS } from '@cuelight/domain/plans';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { RecorderNotice } from '../../services/recording/RecordingController';
import { ConfirmationDialog } from '../ConfirmationDialog';

export type RecorderDialogKind =
  | Exclude<RecorderNotice['kind'], 'limitNear'>
  | 'proRequired'
  | 'microphoneDenied'
  | 'microphoneUnavailable';

interface RecorderDialogProps {
  /** Null hides the dialog. */
  kind: RecorderDialogKind | null;
  onClose: () => void;
  /** Called once the dialog is hidden, because iOS cannot present anything before that. */
  onConfirm: (kind: RecorderDialogKind) => void;
}

/** Explains why nothing is being recorded, and offers the way on. */
export function RecorderDialog({ kind, onClose, onConfirm }: RecorderDialogProps) {
  const { t } = useTranslation('recording');
  const [isConfirmed, setIsConfirmed] = useState(false);
  // The text stays during the closing animation.
  const [shownKind, setShownKind] = useState(kind);
  if (kind !== null && kind !== shownKind) setShownKind(kind);
  if (shownKind === null) return null;

  const minutes = MAX_RECORDING_DURATION_MS / 60_000;
  return (
    <ConfirmationDialog
      isVisible={kind !== null}
      waitsForOtherModals
      title={t(`notices.${shownKind}.title`)}
      message={t(`notices.${shownKind}.message`, { minutes })}
      confirmLabel={t(`notices.${shownKind}.action`)}
      cancelLabel={t('notNow')}
      onClose={onClose}
      onConfirm={() => {
        setIsConfirmed(true);
        onClose();
      }}
      onHidden={() => {
        setIsConfirmed(false);
        if (isConfirmed) onConfirm(shownKind);
      }}
    />
  );
}
