import { mdiCheck } from '@mdi/js';
import { useEffect, useRef } from 'preact/hooks';
import { Button } from '../../shared/components/Button';
import { StatusMessage } from '../../shared/components/StatusMessage';

interface SentConfirmationProps {
  title: string;
  description: string;
  editLabel: string;
  onEdit: () => void;
}

/** Replaces a form that was sent, and takes over the focus that the form's button had. */
export function SentConfirmation({ editLabel, onEdit, ...message }: SentConfirmationProps) {
  const elementRef = useRef<HTMLDivElement>(null);
  useEffect(() => elementRef.current?.focus(), []);
  return (
    <div ref={elementRef} class="focus-target" tabIndex={-1}>
      <StatusMessage tone="success" iconPath={mdiCheck} {...message}>
        <Button variant="plain" onClick={onEdit}>
          {editLabel}
        </Button>
      </StatusMessage>
    </div>
  );
}
