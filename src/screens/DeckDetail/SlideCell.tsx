import type { Slide } from '@cuelight/domain/decks';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { SlideImage } from '../../components/SlideImage';
import { StatusPill, type StatusPillProps } from '../../components/StatusPill';
import { Touchable } from '../../components/Touchable';
import { space } from '../../styles/designTokens';

export const CELL_SIDE_PADDING = 6;

interface SlideCellProps {
  index: number;
  /** Absent while the page is being converted or loaded. */
  slide: Slide | undefined;
  imageUri: string | undefined;
  pollCount: number;
  columnCount: number;
  /** Absent until the deck is ready. */
  onOpen: ((slideIndex: number) => void) | undefined;
}

export const SlideCell = memo(function SlideCell({
  index,
  slide,
  imageUri,
  pollCount,
  columnCount,
  onOpen,
}: SlideCellProps) {
  const { t } = useTranslation('prepare');
  const width = `${100 / columnCount}%` as const;

  const marks: StatusPillProps[] = [];
  if (pollCount > 0) {
    marks.push({ icon: 'poll', tone: 'accent', label: t('slide.pollMark', { count: pollCount }) });
  }
  if (slide?.video) {
    marks.push({ icon: 'play', label: t('slide.videoMark') });
  }
  if (slide?.isLowResolution) {
    marks.push({ tone: 'warning', label: t('slide.lowResolutionMark') });
  }
  const label = [t('slide.title', { number: index + 1 }), ...marks.map((mark) => mark.label)];

  const content = (
    <>
      <SlideImage uri={imageUri} testID={slide && 'slide-thumbnail'} />
      <View style={styles.caption}>
        <AppText variant="caption" color="mutedText" isTabular>
          {index + 1}
        </AppText>
        {marks.map((mark) => (
          <StatusPill key={mark.label} {...mark} />
        ))}
      </View>
    </>
  );

  return slide && onOpen ? (
    <Touchable
      aria-label={label.join(', ')}
      onPress={() => onOpen(index)}
      style={[styles.cell, { width }]}
    >
      {content}
    </Touchable>
  ) : (
    <View style={[styles.cell, { width }]}>{content}</View>
  );
});

const styles = StyleSheet.create({
  cell: { gap: 5, paddingHorizontal: CELL_SIDE_PADDING, paddingBottom: space.md },
  caption: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    rowGap: space.xs,
    alignContent: 'center',
    minHeight: 22,
  },
});
