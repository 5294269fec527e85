import type { Session } from '@cuelight/domain/sessions';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { BottomSheet } from '../../../components/BottomSheet';
import { SessionSettingsFields } from '../../../components/live/SessionSettingsFields';
import type { ModalProps } from '../../../components/ModalLayer';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import { useSessionSettingsMutation } from '../../../hooks/useSessionSettings';

interface SettingsSheetProps extends ModalProps {
  session: Session;
  isReconnecting: boolean;
}

export function SettingsSheet({ session, isReconnecting, ...modalProps }: SettingsSheetProps) {
  const { t } = useTranslation('remote');
  const getErrorMessage = useErrorMessage();
  const { mutate: updateSettings, error, reset } = useSessionSettingsMutation(session.id);

  return (
    <BottomSheet {...modalProps} title={t('settings.title')} isPadded={false} onHidden={reset}>
      {isReconnecting && <Banner icon="wifi-off" message={t('settings.needsConnection')} />}
      {!!error && (
        <Banner tone="danger" icon="alert-circle-outline" message={getErrorMessage(error)} />
      )}
      <SessionSettingsFields
        settings={session}
        hasSlides={session.pageCount > 0}
        isDisabled={isReconnecting}
        onChange={updateSettings}
      />
    </BottomSheet>
  );
}
