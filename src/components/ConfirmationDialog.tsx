import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '../hooks/useErrorMessage';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { InlineError } from './InlineError';
import type { ModalProps } from './ModalLayer';

export interface ConfirmationDialogProps extends ModalProps {
  title: string;
  /** For a destructive action, say what is lost. */
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isPending?: boolean;
  /** The failure of the confirmed action, shown as translated text. */
  error?: unknown;
  /** Does not close the dialog. */
  onConfirm: () => void;
  children?: ReactNode;
}

export function ConfirmationDialog({
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isPending = false,
  error,
  onConfirm,
  children,
  ...dialogProps
}: ConfirmationDialogProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  return (
    <Dialog {...dialogProps}>
      {children}
      <InlineError message={error ? getErrorMessage(error) : null} />
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isLoading={isPending}
        onPress={() => onConfirm()}
      />
      <Button label={cancelLabel ?? t('cancel')} variant="outline" onPress={dialogProps.onClose} />
    </Dialog>
  );
}
