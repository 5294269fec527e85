import { mdiClose } from '@mdi/js';
import { signal } from '@preact/signals';
import { useEffect } from 'preact/hooks';
import { Button, IconButton } from '../../shared/components/Button';
import { getErrorMessage } from '../../shared/errorMessages';
import { tCommon } from '../../shared/localization';
import './toasts.css';

const TOAST_DURATION_MS = 10_000;

interface Toast {
  message: string;
  action?: { label: string; run: () => Promise<unknown> };
}

const currentToast = signal<Toast | null>(null);

export function showToast(toast: Toast): void {
  currentToast.value = toast;
}

export function showErrorToast(error: unknown): void {
  showToast({ message: getErrorMessage(error) });
}

function dismissToast(): void {
  currentToast.value = null;
}

export function ToastRegion() {
  const toast = currentToast.value;
  const action = toast?.action;
  useEffect(() => {
    const timerId = setTimeout(dismissToast, TOAST_DURATION_MS);
    return () => clearTimeout(timerId);
  }, [toast]);

  return (
    <div class="toast-region" role="status">
      {toast && (
        <div class="toast" data-color-scheme="dark">
          <p>{toast.message}</p>
          {action && (
            <Button
              variant="plain"
              onClick={() => {
                dismissToast();
                action.run().catch(showErrorToast);
              }}
            >
              {action.label}
            </Button>
          )}
          <IconButton label={tCommon('close')} iconPath={mdiClose} onClick={dismissToast} />
        </div>
      )}
    </div>
  );
}
