import type { Deck, Slide } from '@cuelight/domain/decks';
import { THUMBNAIL_WIDTH } from '@cuelight/domain/mediaPaths';
import type { Poll } from '@cuelight/domain/polls';
import { useCallback, useMemo, type ReactElement } from 'react';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';

import { StatusPlaceholder } from '../../components/StatusPlaceholder';
import { useDependencies } from '../../contexts/DependenciesProvider';
import { useSavedRevision } from '../../hooks/useCachedSlides';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSlides } from '../../hooks/useSlides';
import { useAppNavigation } from '../../navigation/routes';
import { space } from '../../styles/designTokens';
import { CELL_SIDE_PADDING, SlideCell } from './SlideCell';

const MIN_THREE_COLUMN_WIDTH = 600;

/** The deck's slides or, during its first conversion, those that are being made. */
function getShownRevision({ revisionId, pageCount, pendingRevision }: Deck) {
  if (revisionId !== null) {
    return { id: revisionId, pageCount };
  }
  return pendingRevision?.status === 'processing' ? pendingRevision : { id: null, pageCount: 0 };
}

interface SlideGridProps {
  deck: Deck;
  polls: readonly Poll[];
  header: ReactElement;
}

export function SlideGrid({ deck, polls, header }: SlideGridProps) {
  const { mediaStore } = useDependencies();
  const navigation = useAppNavigation();
  const columnCount = useWindowDimensions().width >= MIN_THREE_COLUMN_WIDTH ? 3 : 2;
  const { id: revisionId, pageCount } = getShownRevision(deck);
  const isOnline = useIsOnline();
  const { data: serverSlides, error, retry } = useSlides(deck.id, revisionId);
  const savedRevision = useSavedRevision(deck.revisionId);
  const slides = serverSlides ?? savedRevision.data?.slides;
  const hasFailed = !slides && !!error && !savedRevision.isPending;

  // Saved images are several times larger than thumbnails, so they serve only offline.
  const getImageUri = (slide: Slide) =>
    (isOnline ? undefined : savedRevision.data?.imageUris.get(slide.index)) ??
    mediaStore.getImageUrl(slide.imagePath, THUMBNAIL_WIDTH);

  const cells = useMemo(() => {
    const slidesByIndex = new Map(slides?.map((slide) => [slide.index, slide]));
    return Array.from({ length: pageCount }, (_, index) => ({
      index,
      slide: slidesByIndex.get(index),
    }));
  }, [slides, pageCount]);

  const openSlide = useCallback(
    (slideIndex: number) => navigation.navigate('SlideEditor', { deckId: deck.id, slideIndex }),
    [navigation, deck.id],
  );

  return (
    <FlatList
      // FlatList cannot change numColumns while mounted.
      key={columnCount}
      numColumns={columnCount}
      data={hasFailed ? [] : cells}
      keyExtractor={({ index }) => String(index)}
      renderItem={({ item: { index, slide } }) => (
        <SlideCell
          index={index}
          slide={slide}
          imageUri={slide && getImageUri(slide)}
          pollCount={polls.filter((poll) => poll.afterSlideIndex === index).length}
          columnCount={columnCount}
          onOpen={deck.status === 'ready' ? openSlide : undefined}
        />
      )}
      initialNumToRender={6}
      windowSize={5}
      ListHeaderComponent={header}
      ListEmptyComponent={
        hasFailed ? <StatusPlaceholder status="error" error={error} onRetry={retry} /> : null
      }
      columnWrapperStyle={styles.row}
      testID="slide-grid"
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.lg - CELL_SIDE_PADDING },
});
