import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationDialog } from '../../components/ConfirmationDialog';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { StatusPlaceholder } from '../../components/StatusPlaceholder';
import { useDeleteRecordingMutation, useRecording } from '../../hooks/useRecordings';
import type { AppScreenProps } from '../../navigation/routes';
import { PendingRecording } from './PendingRecording';
import { ReadyRecording } from './ReadyRecording';
import { ShareRecordingButton } from './RecordingSharing';

export function RecordingScreen({ route, navigation }: AppScreenProps<'Recording'>) {
  const { t } = useTranslation(['recording', 'common', 'prepare']);
  const { recording, isLoading, error, retry } = useRecording(route.params.recordingId);
  const deletion = useDeleteRecordingMutation();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const server = recording?.server;

  function renderContent() {
    if (server?.videoPath)
      return <ReadyRecording recording={server} videoPath={server.videoPath} />;
    if (recording) return <PendingRecording recording={recording} />;
    if (error) return <StatusPlaceholder status="error" error={error} onRetry={retry} />;
    if (isLoading || !deletion.isIdle)
      return <StatusPlaceholder status="loading" layout="player" />;
    return (
      <StatusPlaceholder
        status="empty"
        icon="movie-open-off-outline"
        tone="neutral"
        title={t('missing.title')}
        message={t('missing.message')}
        primaryAction={{ label: t('prepare:library.goBack'), onPress: () => navigation.goBack() }}
      />
    );
  }

  const deleteButton = recording && (
    <IconButton
      icon="trash-can-outline"
      label={t('deletion.action')}
      onPress={() => {
        deletion.reset();
        setIsConfirmingDeletion(true);
      }}
    />
  );

  return (
    <Screen
      header={<ScreenHeader title={t('title')} actions={deleteButton} />}
      footer={server?.videoPath && <ShareRecordingButton recording={server} />}
    >
      {renderContent()}
      <ConfirmationDialog
        isVisible={isConfirmingDeletion && !deletion.isSuccess}
        title={t('deletion.title')}
        message={t(server?.shareSlug ? 'deletion.messageShared' : 'deletion.message')}
        confirmLabel={t('common:delete')}
        isDestructive
        isPending={deletion.isPending}
        error={deletion.error}
        onConfirm={() =>
          recording && deletion.mutate(recording, { onSuccess: () => navigation.goBack() })
        }
        onClose={() => setIsConfirmingDeletion(false)}
      />
    </Screen>
  );
}
