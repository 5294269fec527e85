import { useRef } from 'react';

import { BottomSheet } from './BottomSheet';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';

export interface SheetAction {
  label: string;
  description?: string;
  icon?: IconName;
  isChecked?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

interface ActionSheetProps {
  isVisible: boolean;
  title: string;
  actions: readonly SheetAction[];
  onClose: () => void;
}

/**
 * Runs the chosen action after the sheet has gone, so that the action can open a dialog, a picker
 * or the share sheet on iOS. Keep it mounted and close it through `isVisible`.
 */
export function ActionSheet({ isVisible, title, actions, onClose }: ActionSheetProps) {
  const chosenAction = useRef<SheetAction | null>(null);

  function runChosenAction() {
    const action = chosenAction.current;
    chosenAction.current = null;
    action?.onPress();
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title={title}
      isPadded={false}
      onClose={onClose}
      onHidden={runChosenAction}
    >
      {actions.map((action, index) => (
        <ListRow
          key={index}
          title={action.label}
          subtitle={action.description}
          icon={action.icon}
          isChecked={action.isChecked}
          isDestructive={action.isDestructive}
          isDisabled={action.isDisabled}
          hasChevron={false}
          hasDivider={false}
          onPress={() => {
            chosenAction.current = action;
            onClose();
          }}
        />
      ))}
    </BottomSheet>
  );
}
