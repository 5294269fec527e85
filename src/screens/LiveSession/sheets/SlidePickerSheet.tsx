import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { BottomSheet } from '../../../components/BottomSheet';
import type { ModalProps } from '../../../components/ModalLayer';
import { SlideImage } from '../../../components/SlideImage';
import { Touchable } from '../../../components/Touchable';
import type { CachedSlides } from '../../../hooks/useCachedSlides';
import { radius, space, type Palette } from '../../../styles/designTokens';
import { useThemedStyles } from '../../../styles/useThemedStyles';

const MIN_CELL_WIDTH = 170;
const CELL_PADDING = 6;
const LABEL_HEIGHT = 26;

interface SlideGridProps {
  deck: CachedSlides;
  slideIndex: number;
  onSelect: (slideIndex: number) => void;
}

export function SlidePickerSheet({
  deck,
  slideIndex,
  onSelect,
  ...modalProps
}: ModalProps & SlideGridProps) {
  const { t } = useTranslation('remote');
  const styles = useThemedStyles(createStyles);
  const [width, setWidth] = useState(0);

  function selectSlide(index: number) {
    onSelect(index);
    modalProps.onClose();
  }

  return (
    <BottomSheet {...modalProps} title={t('menu.goToSlide')} isScrollable={false} isPadded={false}>
      <View
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        style={styles.grid}
        testID="slide-grid"
      >
        {width > 0 && (
          // FlatList cannot change its number of columns, so a rotation remounts it.
          <SlideGrid
            key={width}
            width={width}
            deck={deck}
            slideIndex={slideIndex}
            onSelect={selectSlide}
          />
        )}
      </View>
    </BottomSheet>
  );
}

function SlideGrid({ width, deck, slideIndex, onSelect }: SlideGridProps & { width: number }) {
  const { t } = useTranslation('remote');
  const styles = useThemedStyles(createStyles);
  const columnCount = Math.max(2, Math.floor(width / MIN_CELL_WIDTH));
  const cellWidth = width / columnCount;
  const rowHeight = ((cellWidth - 2 * CELL_PADDING) * 9) / 16 + LABEL_HEIGHT + CELL_PADDING;

  return (
    <FlatList
      data={deck.slides}
      keyExtractor={(slide) => slide.id}
      numColumns={columnCount}
      getItemLayout={(_, index) => ({ index, length: rowHeight, offset: rowHeight * index })}
      initialScrollIndex={Math.max(0, Math.floor(slideIndex / columnCount) - 1)}
      windowSize={5}
      renderItem={({ item: slide }) => {
        const isCurrent = slide.index === slideIndex;
        return (
          <Touchable
            aria-label={t('slides.slideNumber', { slideNumber: slide.index + 1 })}
            aria-selected={isCurrent}
            onPress={() => onSelect(slide.index)}
            style={[styles.cell, { width: cellWidth, height: rowHeight }]}
          >
            <SlideImage uri={deck.getImageUri(slide)} style={isCurrent && styles.currentImage} />
            <AppText
              variant={isCurrent ? 'captionBold' : 'caption'}
              color={isCurrent ? 'accent' : 'mutedText'}
              maxFontSizeMultiplier={1.2}
              isTabular
            >
              {slide.index + 1}
            </AppText>
          </Touchable>
        );
      }}
    />
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    grid: { flex: 1, marginHorizontal: space.lg - CELL_PADDING },
    cell: { gap: space.xs, paddingHorizontal: CELL_PADDING, paddingTop: CELL_PADDING },
    currentImage: { borderWidth: 3, borderRadius: radius.sm, borderColor: palette.accent },
  });
