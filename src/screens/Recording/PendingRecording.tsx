import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ProgressRing } from '../../components/ProgressRing';
import {
  STAGE_APPEARANCES,
  useRecordingStage,
  type RecordingStage,
} from '../../components/recording/recordingStage';
import { ScreenFooter } from '../../components/ScreenFooter';
import { usePalette } from '../../contexts/ColorSchemeProvider';
import { useRecordingServices } from '../../contexts/RecordingProvider';
import { useUploadState } from '../../hooks/useLocalRecordings';
import { useRetryRecordingMutation } from '../../hooks/useRecordings';
import { useAppNavigation } from '../../navigation/routes';
import type { RecordingOverview } from '../../services/recording/recordingOverviews';
import { radius, space } from '../../styles/designTokens';
import { ProcessingSteps } from './ProcessingSteps';
import { RecordingHeading } from './RecordingHeading';

const SYMBOL_SIZE = 72;

interface StageProps {
  recording: RecordingOverview;
  stage: RecordingStage;
}

function isFailedStage(stage: RecordingStage): boolean {
  return stage === 'failed' || stage === 'uploadFailed';
}

function UploadProgress({ recordingId }: { recordingId: string }) {
  const { t } = useTranslation('recording');
  const upload = useUploadState(recordingId);
  const percentage = upload?.status === 'sending' ? Math.floor(upload.fraction * 100) : 0;
  return (
    <ProgressRing percentage={percentage} size="small" accessibilityLabel={t('status.uploading')} />
  );
}

function StageSymbol({ recording, stage }: StageProps) {
  const palette = usePalette();
  if (stage === 'uploading') return <UploadProgress recordingId={recording.id} />;
  if (stage === 'rendering') {
    return (
      <ActivityIndicator aria-hidden size="large" color={palette.accent} style={styles.symbol} />
    );
  }
  return <IconTile {...STAGE_APPEARANCES[stage]} iconSize={32} style={styles.symbol} />;
}

function StageActions({ recording, stage }: StageProps) {
  const { t } = useTranslation('recording');
  const navigation = useAppNavigation();
  const { controller } = useRecordingServices();
  const retry = useRetryRecordingMutation(recording);
  const { sessionId } = recording;

  if (isFailedStage(stage)) {
    return (
      <ScreenFooter>
        <Button
          icon="refresh"
          label={t('retry')}
          isLoading={retry.isPending}
          onPress={() => retry.mutate()}
        />
      </ScreenFooter>
    );
  }
  if (recording.status !== 'recording') return null;
  return (
    <ScreenFooter>
      <Button
        label={t('openRemote')}
        onPress={() => navigation.navigate('LiveSession', { sessionId })}
      />
      <Button
        variant="outline"
        label={t('finish')}
        onPress={() => void controller.finishRecording(sessionId)}
      />
    </ScreenFooter>
  );
}

/** A recording that has no video yet: where it is, that its audio is safe, and the way on. */
export function PendingRecording({ recording }: { recording: RecordingOverview }) {
  const { t } = useTranslation('recording');
  const stage = useRecordingStage(recording);
  const isAudioUnreadable = stage === 'failed' && recording.server?.error === 'audioUnreadable';
  return (
    <>
      <ScrollView contentContainerStyle={styles.content}>
        <Card variant="filled" aria-live="polite" collapsable={false} style={styles.stage}>
          <StageSymbol recording={recording} stage={stage} />
          <View style={styles.stageText}>
            <AppText variant="heading" align="center">
              {t(`status.${stage}`)}
            </AppText>
            <AppText color="mutedText" align="center">
              {isAudioUnreadable ? t('audioUnreadable') : t(`explanations.${stage}`)}
            </AppText>
          </View>
        </Card>
        <RecordingHeading recording={recording} />
        <ProcessingSteps status={recording.status} hasFailed={isFailedStage(stage)} />
      </ScrollView>
      <StageActions recording={recording} stage={stage} />
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.lg, padding: space.lg, paddingTop: space.xs },
  stage: { alignItems: 'center', justifyContent: 'center', gap: space.md, minHeight: 200 },
  stageText: { gap: space.xs, maxWidth: 360 },
  symbol: { width: SYMBOL_SIZE, height: SYMBOL_SIZE, borderRadius: radius.pill },
});
