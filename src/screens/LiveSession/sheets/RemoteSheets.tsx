import { SESSION_IDLE_TIMEOUT_MS } from '@cuelight/domain/limits';
import type { Session } from '@cuelight/domain/sessions';
import { millisecondsToHours } from 'date-fns/millisecondsToHours';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetAction } from '../../../components/ActionSheet';
import type { CachedSlides } from '../../../hooks/useCachedSlides';
import { useErrorToast } from '../../../hooks/useErrorToast';
import { useSessionSettingsMutation } from '../../../hooks/useSessionSettings';
import { useAppNavigation } from '../../../navigation/routes';
import { JoinSheet } from './JoinSheet';
import { ProjectorSheet } from './ProjectorSheet';
import { SettingsSheet } from './SettingsSheet';
import { SlidePickerSheet } from './SlidePickerSheet';

export type SheetName = 'menu' | 'join' | 'slides' | 'projector' | 'settings';

interface RemoteSheetsProps {
  session: Session;
  deck: CachedSlides;
  slideIndex: number;
  isReconnecting: boolean;
  isStageCollapsed: boolean;
  sheet: SheetName | null;
  onSheetChange: (sheet: SheetName | null) => void;
  onStageCollapsedChange: (isCollapsed: boolean) => void;
  onSlideSelect: (slideIndex: number) => void;
}

/** The remote's menu and the sheets that it leads to. */
export function RemoteSheets({
  session,
  deck,
  slideIndex,
  isReconnecting,
  isStageCollapsed,
  sheet,
  onSheetChange,
  onStageCollapsedChange,
  onSlideSelect,
}: RemoteSheetsProps) {
  const { t } = useTranslation('remote');
  const navigation = useAppNavigation();
  const settingsMutation = useSessionSettingsMutation(session.id, useErrorToast());
  const getModalProps = (name: SheetName) => ({
    isVisible: sheet === name,
    onClose: () => onSheetChange(null),
  });

  const slideActions: SheetAction[] = [
    {
      icon: 'view-grid-outline',
      label: t('menu.goToSlide'),
      onPress: () => onSheetChange('slides'),
    },
    {
      icon: session.isScreenBlank ? 'monitor' : 'monitor-off',
      label: t(session.isScreenBlank ? 'slides.showSlide' : 'menu.blankScreen'),
      isDisabled: isReconnecting,
      onPress: () => settingsMutation.mutate({ isScreenBlank: !session.isScreenBlank }),
    },
    {
      icon: isStageCollapsed ? 'arrow-expand-down' : 'arrow-collapse-up',
      label: t(isStageCollapsed ? 'menu.expandStage' : 'menu.collapseStage'),
      onPress: () => onStageCollapsedChange(!isStageCollapsed),
    },
  ];
  const sessionActions: SheetAction[] = [
    { icon: 'qrcode', label: t('join.title'), onPress: () => onSheetChange('join') },
    { icon: 'projector', label: t('projector.title'), onPress: () => onSheetChange('projector') },
    { icon: 'cog-outline', label: t('settings.title'), onPress: () => onSheetChange('settings') },
    {
      icon: 'arrow-left',
      label: t('menu.leave'),
      description: t(`menu.leaveDescription.${session.mode}`, {
        hours: millisecondsToHours(SESSION_IDLE_TIMEOUT_MS),
      }),
      onPress: () => navigation.goBack(),
    },
  ];

  return (
    <>
      <ActionSheet
        {...getModalProps('menu')}
        title={t('menu.title')}
        actions={session.pageCount > 0 ? [...slideActions, ...sessionActions] : sessionActions}
      />
      <JoinSheet {...getModalProps('join')} session={session} />
      <SlidePickerSheet
        {...getModalProps('slides')}
        deck={deck}
        slideIndex={slideIndex}
        onSelect={onSlideSelect}
      />
      <ProjectorSheet {...getModalProps('projector')} sessionId={session.id} />
      <SettingsSheet
        {...getModalProps('settings')}
        session={session}
        isReconnecting={isReconnecting}
      />
    </>
  );
}
