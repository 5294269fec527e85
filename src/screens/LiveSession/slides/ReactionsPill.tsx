import { isRoomConfused, REACTION_KINDS, type ReactionKind } from '@cuelight/domain/reactions';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon, type IconName } from '../../../components/Icon';
import { StatusPill } from '../../../components/StatusPill';
import { useDependencies } from '../../../contexts/DependenciesProvider';
import { useAudienceMetrics } from '../../../hooks/useAudienceMetrics';
import { useFormatters } from '../../../hooks/useFormatters';
import { useReactionCounts } from '../../../hooks/useReactionCounts';
import { radius, space, type Palette } from '../../../styles/designTokens';
import { useThemedStyles } from '../../../styles/useThemedStyles';

const REACTION_ICONS: Record<ReactionKind, IconName> = {
  like: 'thumb-up',
  love: 'heart',
  insight: 'lightbulb-on',
  confused: 'help-circle',
};

interface ReactionsPillProps {
  sessionId: string;
  slideIndex: number;
  /** `inline` has room for one pill, so the warning replaces the counts. */
  placement: 'slideCorner' | 'inline';
}

/** The slide's reactions as still figures. Only a confused room gets the presenter's attention. */
export function ReactionsPill({ sessionId, slideIndex, placement }: ReactionsPillProps) {
  const { t } = useTranslation('remote');
  const styles = useThemedStyles(createStyles);
  const { haptics } = useDependencies();
  const { formatNumber } = useFormatters();
  const counts = useReactionCounts(sessionId, slideIndex);
  const metrics = useAudienceMetrics(sessionId);
  const isConfused = metrics !== null && isRoomConfused(counts.confused, metrics.audienceCount);
  const kinds = REACTION_KINDS.filter((kind) => counts[kind] > 0);
  const showsCounts = placement === 'slideCorner' || !isConfused;

  useEffect(() => {
    if (isConfused) {
      haptics.play('warning');
      AccessibilityInfo.announceForAccessibility(t('reactions.roomIsConfused'));
    }
  }, [isConfused, haptics, t]);

  if (kinds.length === 0) {
    return null;
  }
  return (
    <View style={styles[placement]}>
      {showsCounts && (
        <View style={styles.pill}>
          {kinds.map((kind) => (
            <View
              key={kind}
              accessible
              role="group"
              aria-label={t(`reactions.${kind}`, { total: formatNumber(counts[kind]) })}
              style={styles.reaction}
            >
              <Icon
                name={REACTION_ICONS[kind]}
                size={13}
                color={kind === 'confused' && isConfused ? 'warning' : 'mutedText'}
              />
              <AppText variant="label" maxFontSizeMultiplier={1.3} isTabular>
                {formatNumber(counts[kind])}
              </AppText>
            </View>
          ))}
        </View>
      )}
      {isConfused && (
        <View>
          <StatusPill tone="warning" label={t('reactions.roomIsConfused')} />
        </View>
      )}
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    inline: { alignItems: 'flex-start' },
    slideCorner: {
      position: 'absolute',
      top: space.sm,
      left: space.sm,
      right: space.sm,
      alignItems: 'flex-end',
      gap: space.xs,
      pointerEvents: 'none',
    },
    pill: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      columnGap: space.sm,
      paddingHorizontal: 9,
      paddingVertical: 3,
      borderRadius: radius.md,
      backgroundColor: palette.surface,
    },
    reaction: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  });
