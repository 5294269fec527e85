import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ProgressRing } from '../../components/ProgressRing';
import { useUploadProgress } from '../../contexts/DeckUploadProvider';
import { useDeckUploadQueue } from '../../hooks/useDeckUploadQueue';
import { useFormatters } from '../../hooks/useFormatters';
import type { DeckUpload } from '../../store/deckUploadsSlice';
import { space } from '../../styles/designTokens';

interface UploadCardProps {
  /** Absent when this device does not have the file. */
  upload: DeckUpload | undefined;
  onChooseFile: () => void;
  onCancel: () => void;
}

export function UploadCard({ upload, onChooseFile, onCancel }: UploadCardProps) {
  const { t } = useTranslation(['prepare', 'common']);
  const { retryUpload } = useDeckUploadQueue();
  const canRetry = !!upload?.failure && upload.failure !== 'unreadableFile';
  const needsFile = !upload || upload.failure === 'unreadableFile';

  return (
    <Card variant="filled" style={styles.card}>
      {upload && !upload.failure ? (
        <UploadProgress upload={upload} />
      ) : (
        <>
          <Icon name="progress-alert" size={44} color={upload ? 'danger' : 'warning'} />
          <AppText role="heading" variant="heading" align="center">
            {t(upload ? 'status.uploadStopped' : 'status.waitingForFile')}
          </AppText>
          <AppText color="mutedText" align="center">
            {upload?.failure ? t(`upload.failure.${upload.failure}`) : t('upload.elsewhere')}
          </AppText>
        </>
      )}
      <View style={styles.actions}>
        {canRetry && (
          <Button
            size="small"
            label={t('common:tryAgain')}
            onPress={() => retryUpload(upload.target)}
          />
        )}
        {needsFile && <Button size="small" label={t('import.chooseFile')} onPress={onChooseFile} />}
        <Button size="small" variant="outline" label={t('upload.cancel')} onPress={onCancel} />
      </View>
    </Card>
  );
}

function UploadProgress({ upload }: { upload: DeckUpload }) {
  const { t } = useTranslation('prepare');
  const { formatFileSize } = useFormatters();
  const { sentBytes, percentage, isWaitingForNetwork } = useUploadProgress(upload.target);

  return (
    <>
      <ProgressRing
        percentage={percentage}
        size="large"
        color={isWaitingForNetwork ? 'warning' : 'accent'}
        accessibilityLabel={t('upload.progress')}
      />
      <AppText role="heading" aria-live="polite" variant="heading" align="center">
        {t(isWaitingForNetwork ? 'status.waitingForNetwork' : 'status.uploading')}
      </AppText>
      <View style={styles.file}>
        <AppText variant="caption" align="center" numberOfLines={2}>
          {upload.file.fileName}
        </AppText>
        <AppText variant="caption" color="mutedText" align="center" isTabular>
          {t('upload.sentSize', {
            sentSize: formatFileSize(sentBytes),
            totalSize: formatFileSize(upload.file.sizeBytes),
          })}
        </AppText>
      </View>
      <AppText variant="caption" color="mutedText" align="center">
        {t(isWaitingForNetwork ? 'upload.resumes' : 'upload.continues')}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: space.md, paddingTop: space.xxl },
  file: { alignSelf: 'stretch' },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: space.sm,
  },
});
