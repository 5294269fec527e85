import { MAX_RECORDING_DURATION_MS } from '@cuelight/domain/plans';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { useRecordingMeter } from '../../hooks/useRecorder';
import type { LocalRecording } from '../../services/recording/localRecordings';
import { space } from '../../styles/designTokens';
import { AppText } from '../AppText';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import type { ModalProps } from '../ModalLayer';
import { StatusPill } from '../StatusPill';
import { LevelMeter } from './LevelMeter';

const METER_HEIGHT = 44;

interface RecorderSheetProps extends ModalProps {
  recording: LocalRecording | undefined;
  onPause: () => void;
  onResume: () => void;
  onFinish: () => void;
}

function RecorderReadout({ recording }: { recording: LocalRecording }) {
  const { t } = useTranslation('recording');
  const { formatClock, formatDuration } = useFormatters();
  const { elapsedMs, level } = useRecordingMeter(recording);
  return (
    <View style={styles.readout}>
      <AppText variant="display" isTabular style={styles.clock}>
        {formatClock(elapsedMs)}
      </AppText>
      <View style={styles.meter}>
        {recording.phase === 'capturing' ? (
          <LevelMeter level={level} barCount={31} height={METER_HEIGHT} />
        ) : (
          <StatusPill tone="warning" icon="pause" label={t('status.paused')} />
        )}
      </View>
      <AppText variant="caption" color="mutedText" align="center">
        {t('sheet.hint', { remaining: formatDuration(MAX_RECORDING_DURATION_MS - elapsedMs) })}
      </AppText>
    </View>
  );
}

export function RecorderSheet({
  recording,
  onPause,
  onResume,
  onFinish,
  ...modalProps
}: RecorderSheetProps) {
  const { t } = useTranslation('recording');
  const footer = (
    <>
      {recording?.phase === 'capturing' ? (
        <Button icon="pause" label={t('pause')} onPress={onPause} />
      ) : (
        <Button icon="microphone" label={t('resume')} onPress={onResume} />
      )}
      <Button variant="outline" icon="stop" label={t('finish')} onPress={onFinish} />
    </>
  );
  return (
    <BottomSheet {...modalProps} title={t('title')} footer={footer}>
      {recording && <RecorderReadout recording={recording} />}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  readout: { alignItems: 'center', gap: space.md, paddingBottom: space.sm },
  clock: { fontSize: 48, lineHeight: 56 },
  meter: { minHeight: METER_HEIGHT, justifyContent: 'center' },
});
