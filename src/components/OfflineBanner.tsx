import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '../hooks/useIsOnline';
import { space } from '../styles/designTokens';
import { Banner } from './Banner';

/** Renders nothing while the device is online. */
export function OfflineBanner({ message }: { message?: string }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (isOnline) {
    return null;
  }
  return (
    <View style={styles.banner}>
      <Banner icon="wifi-off" title={t('offline')} message={message ?? t('offlineMessage')} />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { marginBottom: space.xs },
});
