import { PLAN_LIMITS } from '@cuelight/domain/plans';
import type { Session } from '@cuelight/domain/sessions';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { Banner } from '../../components/Banner';
import { useDependencies } from '../../contexts/DependenciesProvider';
import { useAudienceMetrics } from '../../hooks/useAudienceMetrics';
import { useAppNavigation } from '../../navigation/routes';
import { space } from '../../styles/designTokens';

interface RemoteBannersProps {
  session: Session;
  roomSlideIndex: number;
  isReconnecting: boolean;
}

/** At most one banner: without a connection, the waiting count is out of date anyway. */
export function RemoteBanners({ session, roomSlideIndex, isReconnecting }: RemoteBannersProps) {
  const { t } = useTranslation('remote');
  const { haptics } = useDependencies();
  const navigation = useAppNavigation();
  const waitingCount = useAudienceMetrics(session.id)?.waitingCount ?? 0;

  // The presenter is looking at the room, not at the phone.
  useEffect(() => {
    if (isReconnecting) {
      haptics.play('warning');
      AccessibilityInfo.announceForAccessibility(t('banner.reconnecting'));
    }
  }, [isReconnecting, haptics, t]);

  if (isReconnecting) {
    return (
      <View style={styles.banner}>
        <Banner
          icon="wifi-off"
          title={t('banner.reconnecting')}
          message={
            session.pageCount > 0
              ? t('banner.roomSeesSlide', { slideNumber: roomSlideIndex + 1 })
              : t('banner.resultsMayBeStale')
          }
        />
      </View>
    );
  }
  if (waitingCount === 0) {
    return null;
  }
  const upgradeAction = {
    label: t('banner.upgrade'),
    onPress: () => navigation.navigate('Paywall', { reason: 'audienceLimit' }),
  };
  return (
    <View style={styles.banner}>
      <Banner
        tone="accent"
        icon="account-clock-outline"
        title={t('banner.full')}
        message={t('banner.waiting', { count: waitingCount })}
        action={session.audienceLimit < PLAN_LIMITS.pro.audienceLimit ? upgradeAction : undefined}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { marginBottom: space.sm },
});
