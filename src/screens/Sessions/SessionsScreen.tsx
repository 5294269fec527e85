import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { LoadingOrError } from '../../components/LoadingOrError';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { StatusPlaceholder } from '../../components/StatusPlaceholder';
import { useSessionHistory } from '../../hooks/useSessionHistory';
import type { TabScreenProps } from '../../navigation/routes';
import { SessionRow } from './SessionRow';

export function SessionsScreen({ navigation }: TabScreenProps<'Sessions'>) {
  const { t } = useTranslation(['summary', 'common']);
  const { items: sessions, error, retry, loadMore } = useSessionHistory();
  return (
    <Screen
      header={<ScreenHeader variant="large" title={t('common:tabs.Sessions')} />}
      testID="sessions-screen"
    >
      {!sessions && <LoadingOrError error={error} onRetry={retry} layout="thumbnailList" />}
      {sessions?.length === 0 && (
        <StatusPlaceholder
          status="empty"
          icon="chart-box-outline"
          title={t('sessions.emptyTitle')}
          message={t('sessions.emptyMessage')}
          primaryAction={{
            label: t('sessions.openLibrary'),
            onPress: () => navigation.navigate('Library'),
          }}
        />
      )}
      {!!sessions?.length && (
        <>
          <OfflineBanner />
          <FlatList
            data={sessions}
            keyExtractor={(session) => session.id}
            renderItem={({ item }) => <SessionRow session={item} />}
            onEndReached={loadMore}
            windowSize={7}
          />
        </>
      )}
    </Screen>
  );
}
