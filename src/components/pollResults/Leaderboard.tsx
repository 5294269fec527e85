import type { LeaderboardEntry } from '@cuelight/domain/pollRuns';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { radius, space, type Palette } from '../../styles/designTokens';
import { useThemedStyles } from '../../styles/useThemedStyles';
import { AppText } from '../AppText';

/** Has no side padding of its own. */
export function Leaderboard({ entries }: { entries: readonly LeaderboardEntry[] }) {
  const { t } = useTranslation('remote');
  const styles = useThemedStyles(createStyles);
  const { formatNumber } = useFormatters();

  return (
    <View role="list" style={styles.list}>
      {entries.map(({ id, rank, displayName, score }) => {
        const name = displayName ?? t('anonymous');
        const isLeader = rank === 1;
        return (
          <View
            key={id}
            accessible
            role="listitem"
            aria-label={t('results.leaderboardEntry', { rank, name, count: score })}
            style={styles.row}
          >
            <View style={[styles.rank, isLeader && styles.leaderRank]}>
              <AppText variant="captionBold" color={isLeader ? 'onAccent' : 'mutedText'} isTabular>
                {formatNumber(rank)}
              </AppText>
            </View>
            <AppText variant={isLeader ? 'bodyBold' : 'body'} numberOfLines={1} style={styles.name}>
              {name}
            </AppText>
            <AppText variant="bodyBold" color={isLeader ? 'accent' : 'mutedText'} isTabular>
              {formatNumber(score)}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    list: { gap: space.sm },
    row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
    rank: {
      minWidth: 28,
      minHeight: 28,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.pill,
      backgroundColor: palette.surface,
    },
    leaderRank: { backgroundColor: palette.accent },
    name: { flexShrink: 1, marginEnd: 'auto' },
  });
