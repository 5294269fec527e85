import type { Slide } from '@cuelight/domain/decks';
import { MAX_SPEAKER_NOTES_LENGTH } from '@cuelight/domain/limits';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { InlineError } from '../../components/InlineError';
import { MissingContent } from '../../components/library/MissingContent';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SlideImage } from '../../components/SlideImage';
import { TextField } from '../../components/TextField';
import { UnsavedChangesGuard } from '../../components/UnsavedChangesGuard';
import { ColorSchemeProvider } from '../../contexts/ColorSchemeProvider';
import { useDependencies } from '../../contexts/DependenciesProvider';
import { useToast } from '../../contexts/ToastProvider';
import { useDeck } from '../../hooks/useDecks';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useSlide } from '../../hooks/useSlides';
import type { AppScreenProps } from '../../navigation/routes';
import { radius, space } from '../../styles/designTokens';
import { SlideVideo } from '../../components/live/SlideVideo';
import { SlidePolls } from './SlidePolls';
import { useNotesDraft } from './useNotesDraft';
import { VideoLinkSection } from './VideoLinkSection';

/** A taller page is letterboxed, so that the fields stay in reach. */
const MIN_PREVIEW_ASPECT_RATIO = 4 / 3;
const MAX_PREVIEW_ASPECT_RATIO = 16 / 9;

export function SlideEditorScreen({ navigation, route }: AppScreenProps<'SlideEditor'>) {
  const { deckId, slideIndex } = route.params;
  const { t } = useTranslation('prepare');
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const deck = useDeck(deckId);
  const revisionId = deck.data?.revisionId ?? null;
  const pageCount = deck.data?.pageCount ?? 0;
  const { data: slide, error, retry } = useSlide(deckId, revisionId, slideIndex);
  const notes = useNotesDraft(deckId, revisionId, slide);
  const [typedUrl, setTypedUrl] = useState('');

  // Replacing the screen, unlike changing its params, asks about unsaved changes.
  const showSlide = (index: number) =>
    navigation.replace('SlideEditor', { deckId, slideIndex: index });

  const header = (
    <>
      <ScreenHeader
        title={t(slide ? 'slide.position' : 'slide.title', { number: slideIndex + 1, pageCount })}
        actions={
          <>
            <IconButton
              icon="chevron-left"
              label={t('slide.previous')}
              isDisabled={!slide || slideIndex === 0}
              onPress={() => showSlide(slideIndex - 1)}
            />
            <IconButton
              icon="chevron-right"
              label={t('slide.next')}
              isDisabled={!slide || slideIndex >= pageCount - 1}
              onPress={() => showSlide(slideIndex + 1)}
            />
          </>
        }
      />
      {slide && <OfflineBanner message={t('poll.offline')} />}
    </>
  );

  const footer = slide && notes.hasUnsavedChanges && (
    <>
      <InlineError
        message={
          notes.saveError && t('poll.saveFailed', { reason: getErrorMessage(notes.saveError) })
        }
      />
      <Button
        label={t('slide.saveNotes')}
        isLoading={notes.isSaving}
        isDisabled={notes.isTooLong}
        onPress={() =>
          notes.saveNotes(() => {
            Keyboard.dismiss();
            showToast({ message: t('slide.notesSaved') });
          })
        }
      />
    </>
  );

  return (
    <Screen header={header} footer={footer} isScrollable={!!slide} testID="slide-editor-screen">
      {slide ? (
        <>
          <SlidePreview slide={slide} />
          <View style={styles.notes}>
            <TextField
              label={t('slide.notes')}
              labelStyle="section"
              placeholder={t('slide.notesPlaceholder')}
              value={notes.text}
              onChangeText={notes.setText}
              error={
                notes.isTooLong ? t('poll.tooLong', { maxLength: MAX_SPEAKER_NOTES_LENGTH }) : null
              }
              multiline
            />
          </View>
          <SlidePolls deckId={deckId} slideIndex={slideIndex} />
          <VideoLinkSection
            deckId={deckId}
            slide={slide}
            typedUrl={typedUrl}
            onTypedUrlChange={setTypedUrl}
          />
        </>
      ) : (
        <MissingContent
          isDeleted={deck.data === null || slide === null}
          deletedTitle={t('slide.missing')}
          error={error ?? deck.error}
          layout="detail"
          onRetry={deck.error ? deck.retry : retry}
        />
      )}
      <UnsavedChangesGuard
        hasUnsavedChanges={notes.hasUnsavedChanges || (typedUrl.trim() !== '' && !slide?.video)}
      />
    </Screen>
  );
}

function SlidePreview({ slide }: { slide: Slide }) {
  const { t } = useTranslation('prepare');
  const { mediaStore } = useDependencies();
  // A video must not go on playing under another screen.
  const isFocused = useIsFocused();
  const aspectRatio = Math.min(
    Math.max(slide.width / slide.height, MIN_PREVIEW_ASPECT_RATIO),
    MAX_PREVIEW_ASPECT_RATIO,
  );

  return (
    <View style={styles.preview}>
      <View style={styles.frame}>
        <SlideImage
          uri={mediaStore.getImageUrl(slide.imagePath, 960)}
          accessibilityLabel={slide.text || t('slide.title', { number: slide.index + 1 })}
          style={{ aspectRatio }}
          testID="slide-preview"
        />
        {slide.video && isFocused && (
          <ColorSchemeProvider scheme="dark">
            <SlideVideo key={slide.video.url} video={slide.video} />
          </ColorSchemeProvider>
        )}
      </View>
      {slide.isLowResolution && (
        <Banner isRounded icon="image-size-select-small" message={t('slide.lowResolution')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.xs },
  frame: { overflow: 'hidden', borderRadius: radius.sm },
  notes: { paddingHorizontal: space.lg, paddingTop: space.xl },
});
