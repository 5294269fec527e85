import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { useFormatters } from '../../hooks/useFormatters';
import type { RecordingOverview } from '../../services/recording/recordingOverviews';
import { space } from '../../styles/designTokens';

interface RecordingHeadingProps {
  recording: Pick<RecordingOverview, 'title' | 'recordedAt' | 'durationMs'>;
}

export function RecordingHeading({ recording }: RecordingHeadingProps) {
  const { formatClock, formatDateTime } = useFormatters();
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="title">
        {recording.title}
      </AppText>
      <AppText variant="caption" color="mutedText" isTabular>
        {formatDateTime(recording.recordedAt)} · {formatClock(recording.durationMs)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: space.xs },
});
