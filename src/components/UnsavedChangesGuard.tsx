import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationDialog } from './ConfirmationDialog';

/**
 * Asks before the screen is left by any means: the back button, a swipe or Android's back. To
 * leave after saving, navigate from an effect once `hasUnsavedChanges` has become false.
 */
export function UnsavedChangesGuard({ hasUnsavedChanges }: { hasUnsavedChanges: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const confirmedAction = useRef<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));

  return (
    <ConfirmationDialog
      isVisible={blockedAction !== null}
      title={t('unsavedChanges.title')}
      message={t('unsavedChanges.message')}
      confirmLabel={t('unsavedChanges.discard')}
      cancelLabel={t('unsavedChanges.keepEditing')}
      isDestructive
      onConfirm={() => {
        confirmedAction.current = blockedAction;
        setBlockedAction(null);
      }}
      onClose={() => setBlockedAction(null)}
      onHidden={() => {
        if (confirmedAction.current) {
          navigation.dispatch(confirmedAction.current);
        }
      }}
    />
  );
}
