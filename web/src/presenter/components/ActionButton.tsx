import { useState } from 'preact/hooks';
import {
  Button,
  IconButton,
  type ButtonProps,
  type IconButtonProps,
} from '../../shared/components/Button';
import { showErrorToast } from './toasts';

interface ActionProps {
  /** A failure shows a toast. */
  action: () => Promise<unknown>;
}

function useToastedAction(action: ActionProps['action']) {
  const [isRunning, setIsRunning] = useState(false);
  function run() {
    if (isRunning) return;
    setIsRunning(true);
    void action()
      .catch(showErrorToast)
      .finally(() => setIsRunning(false));
  }
  return { isRunning, run };
}

/** A button that is busy while its request runs. */
export function ActionButton({ action, ...props }: ActionProps & ButtonProps) {
  const { isRunning, run } = useToastedAction(action);
  return <Button size="small" {...props} isBusy={isRunning} onClick={run} />;
}

export function ActionIconButton({ action, ...props }: ActionProps & IconButtonProps) {
  const { isRunning, run } = useToastedAction(action);
  return <IconButton {...props} isBusy={isRunning} onClick={run} />;
}
