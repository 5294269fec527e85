import { THUMBNAIL_WIDTH } from '@cuelight/domain/mediaPaths';
import type { Chapter } from '@cuelight/domain/recordings';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { SlideImage } from '../../components/SlideImage';
import { Touchable } from '../../components/Touchable';
import { useDependencies } from '../../contexts/DependenciesProvider';
import { useFormatters } from '../../hooks/useFormatters';
import { space, type Palette } from '../../styles/designTokens';
import { useThemedStyles } from '../../styles/useThemedStyles';

interface ChapterRowProps {
  chapter: Chapter;
  isCurrent: boolean;
  onSelect: (atMs: number) => void;
}

export const ChapterRow = memo(function ChapterRow({
  chapter,
  isCurrent,
  onSelect,
}: ChapterRowProps) {
  const { t } = useTranslation('recording');
  const styles = useThemedStyles(createStyles);
  const { mediaStore } = useDependencies();
  const { formatClock } = useFormatters();
  const slideName = t('slideNumber', { number: chapter.slideIndex + 1 });
  return (
    <Touchable
      aria-selected={isCurrent}
      onPress={() => onSelect(chapter.atMs)}
      style={[styles.row, isCurrent && styles.current]}
    >
      <SlideImage
        uri={mediaStore.getImageUrl(chapter.imagePath, THUMBNAIL_WIDTH)}
        style={styles.thumbnail}
      />
      <View style={styles.text}>
        <AppText variant="bodyBold" color={isCurrent ? 'accent' : 'text'} numberOfLines={2}>
          {chapter.title || slideName}
        </AppText>
        <AppText variant="caption" color="mutedText" isTabular>
          {formatClock(chapter.atMs)} · {slideName}
        </AppText>
      </View>
    </Touchable>
  );
});

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.md,
      paddingHorizontal: space.lg,
      paddingVertical: space.sm,
    },
    current: { backgroundColor: palette.accentTint },
    thumbnail: { width: 88 },
    text: { flex: 1, gap: 2 },
  });
