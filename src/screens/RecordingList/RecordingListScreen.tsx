import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { OfflineBanner } from '../../components/OfflineBanner';
import { RecordingRow } from '../../components/recording/RecordingRow';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { StatusPlaceholder } from '../../components/StatusPlaceholder';
import { useEffectivePlan } from '../../hooks/useEffectivePlan';
import { useFormatters } from '../../hooks/useFormatters';
import { useRecordingList } from '../../hooks/useRecordings';
import { useAppNavigation, type AppScreenProps } from '../../navigation/routes';

function NoRecordings() {
  const { t } = useTranslation('recording');
  const navigation = useAppNavigation();
  const { canRecord } = useEffectivePlan().limits;
  const upgradeAction = {
    label: t('notices.proRequired.action'),
    onPress: () => navigation.navigate('Paywall', { reason: 'recording' }),
  };
  return (
    <StatusPlaceholder
      status="empty"
      icon="microphone-outline"
      title={t('list.emptyTitle')}
      message={t(canRecord ? 'list.emptyMessage' : 'list.emptyMessageFree')}
      primaryAction={canRecord ? undefined : upgradeAction}
    />
  );
}

function RecordingList({ deckId }: { deckId: string }) {
  const { formatDateTime } = useFormatters();
  const { recordings, isLoading, error, retry } = useRecordingList('deckId', deckId);

  if (recordings.length === 0) {
    if (isLoading) return <StatusPlaceholder status="loading" layout="thumbnailList" />;
    if (error) return <StatusPlaceholder status="error" error={error} onRetry={retry} />;
    return <NoRecordings />;
  }
  return (
    <>
      <OfflineBanner />
      <FlatList
        data={recordings}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <RecordingRow recording={item} title={formatDateTime(item.recordedAt)} hasDivider />
        )}
      />
    </>
  );
}

export function RecordingListScreen({ route }: AppScreenProps<'RecordingList'>) {
  const { t } = useTranslation('recording');
  return (
    <Screen header={<ScreenHeader title={t('list.title')} />}>
      <RecordingList deckId={route.params.deckId} />
    </Screen>
  );
}
