import type { Deck } from '@cuelight/domain/decks';
import { THUMBNAIL_WIDTH } from '@cuelight/domain/mediaPaths';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { useDependencies } from '../../contexts/DependenciesProvider';
import { useSlides } from '../../hooks/useSlides';
import { truncateText } from '../../utils/truncateText';
import { BottomSheet } from '../BottomSheet';
import { ListRow } from '../ListRow';
import { SlideImage } from '../SlideImage';

/** The start of a slide's text is enough to recognise it, also for a screen reader. */
const EXCERPT_LENGTH = 60;

interface SlideChoicesProps {
  deck: Deck;
  /** When set, the list marks this slide and also offers "Not on a slide", as `null`. */
  selectedIndex?: number | null;
  onSelect: (slideIndex: number | null) => void;
}

interface SlidePickerSheetProps extends SlideChoicesProps {
  isVisible: boolean;
  onClose: () => void;
}

/** Asks which slide a poll follows. `onSelect` is called after the sheet has gone. */
export function SlidePickerSheet({
  isVisible,
  onClose,
  onSelect,
  ...choicesProps
}: SlidePickerSheetProps) {
  const { t } = useTranslation('prepare');
  const choice = useRef<{ slideIndex: number | null } | null>(null);

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('slide.pickerHeading')}
      isScrollable={false}
      isPadded={false}
      onClose={onClose}
      onHidden={() => {
        if (choice.current) {
          onSelect(choice.current.slideIndex);
        }
        choice.current = null;
      }}
    >
      <SlideChoices
        {...choicesProps}
        onSelect={(slideIndex) => {
          choice.current = { slideIndex };
          onClose();
        }}
      />
    </BottomSheet>
  );
}

// Lists slide numbers, so it also works while the thumbnails cannot be loaded.
function SlideChoices({ deck, selectedIndex, onSelect }: SlideChoicesProps) {
  const { t } = useTranslation('prepare');
  const { mediaStore } = useDependencies();
  const slides = useSlides(deck.id, deck.revisionId).data;
  const hasSelection = selectedIndex !== undefined;

  return (
    <FlatList
      data={Array.from({ length: deck.pageCount }, (_, index) => slides?.[index])}
      keyExtractor={(_, index) => String(index)}
      windowSize={5}
      ListHeaderComponent={
        hasSelection ? (
          <ListRow
            title={t('poll.noSlide')}
            isChecked={selectedIndex === null}
            onPress={() => onSelect(null)}
          />
        ) : null
      }
      renderItem={({ item: slide, index }) => (
        <ListRow
          title={t('poll.afterSlide', { number: index + 1 })}
          subtitle={slide && truncateText(slide.text.replace(/\n[^]*/, ''), EXCERPT_LENGTH)}
          leading={
            <SlideImage
              uri={slide && mediaStore.getImageUrl(slide.imagePath, THUMBNAIL_WIDTH)}
              style={styles.thumbnail}
            />
          }
          isChecked={hasSelection ? index === selectedIndex : undefined}
          onPress={() => onSelect(index)}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 96 },
});
