import { getRecordingUrl } from '@cuelight/domain/links';
import { stopSharingRecordingOperation } from '@cuelight/domain/operations/recordings';
import type { Recording } from '@cuelight/domain/recordings';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmationDialog } from '../../components/ConfirmationDialog';
import { Icon } from '../../components/Icon';
import { useDependencies } from '../../contexts/DependenciesProvider';
import { useToast } from '../../contexts/ToastProvider';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useOperationMutation } from '../../hooks/useOperationMutation';
import { useShareRecordingMutation } from '../../hooks/useRecordings';
import { space } from '../../styles/designTokens';

export function ShareRecordingButton({ recording }: { recording: Recording }) {
  const { t } = useTranslation('recording');
  const sharing = useShareRecordingMutation(recording);
  return (
    <Button
      icon="share-variant-outline"
      label={t('sharing.action')}
      isLoading={sharing.isPending}
      onPress={() => sharing.mutate()}
    />
  );
}

/** Says who can watch, and holds the link of a shared recording. */
export function SharingCard({ recording }: { recording: Recording }) {
  const { t } = useTranslation(['recording', 'common']);
  const { clipboard, webUrl } = useDependencies();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const [isConfirmingStop, setIsConfirmingStop] = useState(false);
  const stopSharing = useOperationMutation(stopSharingRecordingOperation, {
    onSuccess: () => setIsConfirmingStop(false),
  });
  const url = recording.shareSlug === null ? null : getRecordingUrl(webUrl, recording.shareSlug);

  const copyLink = (link: string) =>
    clipboard
      .copyText(link)
      .then(() => showToast({ message: t('common:linkCopied') }), showErrorToast);

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Icon name={url ? 'link-variant' : 'lock-outline'} color={url ? 'accent' : 'mutedText'} />
        <View style={styles.text}>
          <AppText variant="bodyBold">{t(url ? 'sharing.shared' : 'sharing.private')}</AppText>
          <AppText variant="caption" color="mutedText" selectable={url !== null}>
            {url ?? t('sharing.privateHint')}
          </AppText>
        </View>
      </View>
      {url !== null && (
        <View style={styles.actions}>
          <Button
            size="small"
            variant="tinted"
            icon="content-copy"
            label={t('common:copyLink')}
            onPress={() => copyLink(url)}
          />
          <Button
            size="small"
            variant="dangerText"
            label={t('sharing.stop')}
            onPress={() => {
              stopSharing.reset();
              setIsConfirmingStop(true);
            }}
          />
        </View>
      )}
      <ConfirmationDialog
        isVisible={isConfirmingStop}
        title={t('sharing.stopTitle')}
        message={t('sharing.stopMessage')}
        confirmLabel={t('sharing.stopConfirm')}
        isDestructive
        isPending={stopSharing.isPending}
        error={stopSharing.error}
        onConfirm={() => stopSharing.mutate({ recordingId: recording.id })}
        onClose={() => setIsConfirmingStop(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, paddingVertical: space.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  text: { flex: 1, gap: 2 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
});
