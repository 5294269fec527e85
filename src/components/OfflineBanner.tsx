import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../hooks/useIsOnline';
import { Banner } from './Banner';

/** Renders nothing while the device is online. */
export function OfflineBanner({ message }: { message?: string }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (isOnline) {
    return null;
  }
  return <Banner icon="wifi-off" title={t('offline')} message={message ?? t('offlineMessage')} />;
}
