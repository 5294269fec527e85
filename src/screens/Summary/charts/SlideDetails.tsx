import { COUNTED_REACTION_KINDS, type CountedReactionKind } from '@cuelight/domain/reactions';
import type { SlideSummary } from '@cuelight/domain/summaries';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon, type IconName } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { useFormatters } from '../../../hooks/useFormatters';
import { radius, space, type Palette } from '../../../styles/designTokens';
import { useThemedStyles } from '../../../styles/useThemedStyles';

const REACTION_ICONS: Record<CountedReactionKind, IconName> = {
  like: 'thumb-up-outline',
  love: 'heart-outline',
  insight: 'lightbulb-on-outline',
  confused: 'help-circle-outline',
  share: 'share-variant-outline',
};

interface SlideDetailsProps {
  slide: SlideSummary;
  pageCount: number;
  onSelect: (index: number) => void;
}

export function SlideDetails({ slide, pageCount, onSelect }: SlideDetailsProps) {
  const { t } = useTranslation('summary');
  const styles = useThemedStyles(createStyles);
  const { formatDuration, formatNumber } = useFormatters();
  const { index, durationMs, audienceCount } = slide;
  const facts = [
    audienceCount !== null && t('sessions.people', { count: audienceCount }),
    t('questionCount', { count: slide.questionCount }),
    slide.responseCount > 0 && t('answerCount', { count: slide.responseCount }),
  ];

  return (
    <View style={styles.details}>
      <View style={styles.stepper}>
        <IconButton
          icon="chevron-left"
          label={t('slides.previous')}
          isDisabled={index === 0}
          onPress={() => onSelect(index - 1)}
        />
        <View aria-live="polite" collapsable={false} style={styles.facts}>
          <AppText variant="bodyBold" align="center">
            {`${t('slides.number', { number: index + 1 })} · ${durationMs > 0 ? formatDuration(durationMs) : t('slides.notShown')}`}
          </AppText>
          <AppText variant="caption" color="mutedText" align="center">
            {facts.filter(Boolean).join(' · ')}
          </AppText>
        </View>
        <IconButton
          icon="chevron-right"
          label={t('slides.next')}
          isDisabled={index === pageCount - 1}
          onPress={() => onSelect(index + 1)}
        />
      </View>
      <View style={styles.reactions}>
        {COUNTED_REACTION_KINDS.map((kind) => {
          const total = formatNumber(slide.reactionCounts[kind]);
          return (
            <View
              key={kind}
              accessible
              role="img"
              aria-label={t(`slides.reactions.${kind}`, { total })}
              style={styles.reaction}
            >
              <Icon name={REACTION_ICONS[kind]} size={16} color="mutedText" />
              <AppText variant="captionBold" isTabular>
                {total}
              </AppText>
            </View>
          );
        })}
      </View>
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    details: {
      paddingVertical: space.sm,
      gap: space.sm,
      borderRadius: radius.md,
      backgroundColor: palette.surface,
    },
    stepper: { flexDirection: 'row', alignItems: 'center' },
    facts: { flex: 1 },
    reactions: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'space-evenly',
      paddingBottom: space.xs,
    },
    reaction: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  });
