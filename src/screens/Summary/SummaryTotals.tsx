import type { SessionSummary } from '@cuelight/domain/summaries';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { BottomSheet } from '../../components/BottomSheet';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useFormatters } from '../../hooks/useFormatters';
import { useModal } from '../../hooks/useModal';
import { useAppNavigation } from '../../navigation/routes';
import { radius, space, type Palette } from '../../styles/designTokens';
import { useThemedStyles } from '../../styles/useThemedStyles';
import { QuestionList } from './lists/QuestionList';

function TotalTile({
  label,
  total,
  onPress,
}: {
  label: string;
  total: number;
  onPress?: () => void;
}) {
  const styles = useThemedStyles(createStyles);
  const formattedTotal = useFormatters().formatNumber(total);
  const accessibilityLabel = `${label}: ${formattedTotal}`;
  const content = (
    <>
      <View style={styles.total}>
        <AppText variant="title" isTabular>
          {formattedTotal}
        </AppText>
        {onPress && <Icon name="chevron-right" size={18} color="mutedText" />}
      </View>
      <AppText variant="caption" color="mutedText">
        {label}
      </AppText>
    </>
  );
  return onPress ? (
    <Touchable role="button" aria-label={accessibilityLabel} onPress={onPress} style={styles.tile}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={accessibilityLabel} style={styles.tile}>
      {content}
    </View>
  );
}

export function SummaryTotals({ summary }: { summary: SessionSummary }) {
  const { t } = useTranslation('summary');
  const styles = useThemedStyles(createStyles);
  const navigation = useAppNavigation();
  const questionSheet = useModal();
  const { sessionId } = summary;
  return (
    <View style={styles.tiles}>
      {summary.mode === 'survey' ? (
        <TotalTile label={t('totals.participants')} total={summary.joinedCount} />
      ) : (
        <TotalTile label={t('totals.peakAudience')} total={summary.peakAudience} />
      )}
      <TotalTile
        label={t('totals.questions')}
        total={summary.questionCount}
        onPress={() => questionSheet.open()}
      />
      <TotalTile
        label={t('totals.leads')}
        total={summary.leadCount}
        onPress={() => navigation.navigate('SessionLeads', { sessionId })}
      />
      <BottomSheet
        title={t('totals.questions')}
        isVisible={questionSheet.isVisible}
        isScrollable={false}
        isPadded={false}
        onClose={questionSheet.close}
      >
        <QuestionList sessionId={sessionId} />
      </BottomSheet>
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
    tile: {
      flexGrow: 1,
      padding: space.md,
      borderRadius: radius.md,
      backgroundColor: palette.surface,
    },
    total: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  });
