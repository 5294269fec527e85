import { getPageUrl } from '@cuelight/domain/links';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionHeader } from '../../components/SectionHeader';
import { useDependencies } from '../../contexts/DependenciesProvider';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import type { TabScreenProps } from '../../navigation/routes';
import { PlanCard } from './PlanCard';
import { PreferenceRows } from './PreferenceRows';
import { ProfileRow } from './ProfileRow';
import { SignOutRow } from './SignOutRow';
import { SubscriptionRows } from './SubscriptionRows';

export function SettingsScreen({ navigation }: TabScreenProps<'Settings'>) {
  const { t } = useTranslation(['account', 'common']);
  const { webUrl } = useDependencies();
  const openUrl = useOpenUrl();

  return (
    <Screen
      isScrollable
      testID="settings-screen"
      header={
        <>
          <ScreenHeader variant="large" title={t('common:tabs.Settings')} />
          <OfflineBanner />
        </>
      }
    >
      <ProfileRow />
      <PlanCard onUpgrade={() => navigation.navigate('Paywall')} />
      <SubscriptionRows />

      <SectionHeader title={t('settings.preferences')} />
      <PreferenceRows />

      <SectionHeader title={t('settings.legal')} />
      <ListRow
        icon="shield-lock-outline"
        title={t('privacy')}
        onPress={() => openUrl(getPageUrl(webUrl, 'privacy'))}
      />
      <ListRow
        icon="file-document-outline"
        title={t('terms')}
        onPress={() => openUrl(getPageUrl(webUrl, 'terms'))}
      />

      <SectionHeader title={t('settings.account')} />
      <ListRow
        icon="lock-outline"
        title={t('password.title')}
        onPress={() => navigation.navigate('ChangePassword')}
      />
      <SignOutRow />
      <ListRow
        icon="trash-can-outline"
        title={t('deletion.title')}
        isDestructive
        hasDivider={false}
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </Screen>
  );
}
