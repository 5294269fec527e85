import { getMediaFileUrl } from '@cuelight/domain/mediaPaths';
import { getPosterFilePath, type Chapter, type Recording } from '@cuelight/domain/recordings';
import { findChapterIndex } from '@cuelight/domain/recordingTimeline';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { Banner } from '../../components/Banner';
import { SectionHeader } from '../../components/SectionHeader';
import { useDependencies } from '../../contexts/DependenciesProvider';
import { useReducedMotion } from '../../contexts/ReducedMotionProvider';
import { space } from '../../styles/designTokens';
import { ChapterRow } from './ChapterRow';
import { PlaybackControls } from './PlaybackControls';
import { RecordingHeading } from './RecordingHeading';
import { SharingCard } from './RecordingSharing';
import { usePlayback } from './usePlayback';
import { VideoSurface } from './VideoSurface';

interface ReadyRecordingProps {
  recording: Recording;
  videoPath: string;
}

export function ReadyRecording({ recording, videoPath }: ReadyRecordingProps) {
  const { t } = useTranslation('recording');
  const { mediaUrl } = useDependencies();
  const isMotionReduced = useReducedMotion();
  const listRef = useRef<FlatList<Chapter>>(null);
  const playback = usePlayback(recording.durationMs);
  const { playFrom } = playback;
  const { chapters, posterImagePath, unreadableSegmentCount } = recording;
  const currentChapterIndex = findChapterIndex(chapters, playback.positionMs);

  const playChapter = useCallback(
    (atMs: number) => {
      playFrom(atMs);
      listRef.current?.scrollToOffset({ offset: 0, animated: !isMotionReduced });
    },
    [playFrom, isMotionReduced],
  );

  const header = (
    <>
      <View style={styles.header}>
        <View>
          <VideoSurface
            videoPath={videoPath}
            posterUrl={
              posterImagePath && getMediaFileUrl(mediaUrl, getPosterFilePath(posterImagePath))
            }
            playback={playback}
          />
          <PlaybackControls playback={playback} />
        </View>
        <RecordingHeading recording={recording} />
        {unreadableSegmentCount > 0 && (
          <Banner
            isRounded
            icon="alert-outline"
            message={t('unreadableSegments', { count: unreadableSegmentCount })}
          />
        )}
        <SharingCard recording={recording} />
      </View>
      {chapters.length > 0 && <SectionHeader title={t('chapters')} />}
    </>
  );

  return (
    <FlatList
      ref={listRef}
      data={chapters}
      keyExtractor={({ atMs }) => String(atMs)}
      // Android would detach the video, and stop it, when the header scrolls out of view.
      removeClippedSubviews={false}
      ListHeaderComponent={header}
      renderItem={({ item, index }) => (
        <ChapterRow
          chapter={item}
          isCurrent={index === currentChapterIndex}
          onSelect={playChapter}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: space.lg, paddingHorizontal: space.lg, paddingTop: space.xs },
});
