import { REACTION_KINDS } from '@cuelight/domain/reactions';
import type { Session } from '@cuelight/domain/sessions';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { SlideImage } from '../../../components/SlideImage';
import { Touchable } from '../../../components/Touchable';
import type { CachedSlides } from '../../../hooks/useCachedSlides';
import { useIosAnnouncement } from '../../../hooks/useIosAnnouncement';
import { useReactionCounts } from '../../../hooks/useReactionCounts';
import { sizes, space } from '../../../styles/designTokens';
import { ElapsedTime } from '../ElapsedTime';
import { ReactionsPill } from './ReactionsPill';

const MAX_ROW_FONT_SCALE = 1.4;

interface SlideInfoRowProps {
  session: Session;
  deck: CachedSlides;
  slideIndex: number;
  /** A slide's reactions, if it has any, replace the second line of the notes. */
  showsReactions: boolean;
  areNotesExpanded: boolean;
  onNextSlidePress: () => void;
  /** Absent where the notes are shown in full, which hides their preview. */
  onNotesPress: (() => void) | undefined;
}

export function SlideInfoRow({
  session,
  deck,
  slideIndex,
  showsReactions,
  areNotesExpanded,
  onNextSlidePress,
  onNotesPress,
}: SlideInfoRowProps) {
  const { t } = useTranslation('remote');
  const nextSlide = deck.slides?.[slideIndex + 1];
  const slide = deck.slides?.[slideIndex];
  const notesText = slide && (slide.speakerNotes || t('slides.noNotes'));
  const isLastSlide = slideIndex === session.pageCount - 1;
  const counterText = `${slideIndex + 1} / ${session.pageCount}`;
  const reactionCounts = useReactionCounts(session.id, showsReactions ? slideIndex : null);
  const hasReactions = REACTION_KINDS.some((kind) => reactionCounts[kind] > 0);
  useIosAnnouncement(counterText);

  return (
    <View style={styles.row}>
      <Touchable aria-label={t('menu.goToSlide')} onPress={onNextSlidePress}>
        <SlideImage
          uri={nextSlide && deck.getImageUri(nextSlide)}
          style={styles.nextSlide}
          testID="next-slide"
        />
        {isLastSlide && (
          <View style={styles.lastSlide}>
            <AppText variant="label" color="mutedText" align="center" maxFontSizeMultiplier={1.2}>
              {t('slides.lastSlide')}
            </AppText>
          </View>
        )}
      </Touchable>
      <View style={styles.details}>
        <View style={styles.counterRow}>
          <AppText
            variant="bodyBold"
            aria-live="polite"
            maxFontSizeMultiplier={MAX_ROW_FONT_SCALE}
            isTabular
          >
            {counterText}
          </AppText>
          <ElapsedTime startedAt={session.startedAt} />
        </View>
        {onNotesPress && (
          <Touchable
            aria-label={t('slides.speakerNotes')}
            aria-expanded={areNotesExpanded}
            onPress={onNotesPress}
            style={styles.notes}
          >
            <AppText
              variant="caption"
              color={areNotesExpanded ? 'accent' : 'mutedText'}
              numberOfLines={hasReactions ? 1 : 2}
              maxFontSizeMultiplier={MAX_ROW_FONT_SCALE}
              style={styles.notesText}
            >
              {areNotesExpanded ? t('slides.hideNotes') : notesText}
            </AppText>
            <Icon
              name={areNotesExpanded ? 'chevron-up' : 'chevron-down'}
              size={18}
              color={areNotesExpanded ? 'accent' : 'mutedText'}
            />
          </Touchable>
        )}
        {hasReactions && (
          <View style={onNotesPress && styles.reactionsOverNotes}>
            <ReactionsPill sessionId={session.id} slideIndex={slideIndex} placement="inline" />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.md },
  nextSlide: { width: 96, marginTop: 2 },
  lastSlide: { position: 'absolute', top: 2, width: 96, height: 54, justifyContent: 'center' },
  details: { flex: 1 },
  counterRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  notes: { flexDirection: 'row', alignItems: 'flex-start', minHeight: sizes.minTouchTarget },
  notesText: { flex: 1 },
  // Overlaps the empty half of the notes' touch target, so the row keeps its height.
  reactionsOverNotes: { marginTop: -sizes.minTouchTarget / 2, pointerEvents: 'none' },
});
