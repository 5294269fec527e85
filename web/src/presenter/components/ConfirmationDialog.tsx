import { Button } from '../../shared/components/Button';
import { Dialog } from '../../shared/components/Dialog';
import { FieldError } from '../../shared/components/Fields';
import { useAsyncAction } from '../../shared/hooks/useAsyncAction';
import { tCommon } from '../../shared/localization';

interface ConfirmationDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** The dialog closes when this succeeds, and shows the error when it fails. */
  action: () => Promise<unknown>;
  onClose: () => void;
}

/** Asks before a destructive action. */
export function ConfirmationDialog(props: ConfirmationDialogProps) {
  const confirmation = useAsyncAction(() => props.action().then(props.onClose));
  return (
    <Dialog title={props.title} onClose={props.onClose}>
      <p class="muted">{props.message}</p>
      <FieldError message={confirmation.errorMessage} />
      <Button
        variant="danger"
        isBusy={confirmation.status === 'running'}
        onClick={() => void confirmation.run()}
      >
        {props.confirmLabel}
      </Button>
      <Button variant="secondary" onClick={props.onClose}>
        {props.cancelLabel ?? tCommon('cancel')}
      </Button>
    </Dialog>
  );
}
