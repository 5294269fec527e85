import type { Poll } from '@cuelight/domain/polls';

import { Button, type ButtonVariant } from '../../../components/Button';
import type { PollControls } from './usePollControls';

interface OpenPollButtonProps {
  poll: Pick<Poll, 'id' | 'question'>;
  label: string;
  variant: ButtonVariant;
  controls: PollControls;
  onOpen?: () => void;
}

/** The only way that a poll opens. */
export function OpenPollButton({ poll, label, variant, controls, onOpen }: OpenPollButtonProps) {
  return (
    <Button
      size="small"
      variant={variant}
      label={label}
      accessibilityLabel={`${label}: ${poll.question}`}
      isLoading={controls.openingPollId === poll.id}
      isDisabled={controls.isOffline || controls.openingPollId !== null}
      onPress={() => {
        controls.openPoll(poll.id);
        onOpen?.();
      }}
    />
  );
}
