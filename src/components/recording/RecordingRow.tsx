import { THUMBNAIL_WIDTH } from '@cuelight/domain/mediaPaths';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useDependencies } from '../../contexts/DependenciesProvider';
import { useFormatters } from '../../hooks/useFormatters';
import { useAppNavigation } from '../../navigation/routes';
import type { RecordingOverview } from '../../services/recording/recordingOverviews';
import { IconTile } from '../IconTile';
import { ListRow } from '../ListRow';
import { SlideImage } from '../SlideImage';
import { STAGE_APPEARANCES, useRecordingStage } from './recordingStage';

interface RecordingRowProps {
  recording: RecordingOverview;
  title: string;
  hasDivider: boolean;
}

export function RecordingRow({ recording, title, hasDivider }: RecordingRowProps) {
  const { t } = useTranslation('recording');
  const { formatClock } = useFormatters();
  const { mediaStore } = useDependencies();
  const navigation = useAppNavigation();
  const stage = useRecordingStage(recording);
  const { posterImagePath, shareSlug } = recording.server ?? {};

  const details = [t(`status.${stage}`), formatClock(recording.durationMs)];
  if (shareSlug) details.push(t('status.shared'));

  return (
    <ListRow
      title={title}
      subtitle={details.join(' · ')}
      leading={
        posterImagePath ? (
          <SlideImage
            uri={mediaStore.getImageUrl(posterImagePath, THUMBNAIL_WIDTH)}
            style={styles.thumbnail}
          />
        ) : (
          <IconTile {...STAGE_APPEARANCES[stage]} style={styles.thumbnail} />
        )
      }
      hasDivider={hasDivider}
      onPress={() => navigation.navigate('Recording', { recordingId: recording.id })}
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 80, height: 45 },
});
