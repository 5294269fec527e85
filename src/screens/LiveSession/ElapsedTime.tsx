import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { useFormatters } from '../../hooks/useFormatters';
import { useSecondsSince } from '../../hooks/useServerTime';
import { space } from '../../styles/designTokens';

export function ElapsedTime({ startedAt }: { startedAt: number }) {
  const { t } = useTranslation('remote');
  const { formatClock } = useFormatters();
  const seconds = useSecondsSince(startedAt);
  const time = seconds === null ? '–:––' : formatClock(seconds * 1000);

  return (
    <View accessible role="timer" aria-label={t('slides.elapsed', { time })} style={styles.row}>
      <Icon name="timer-outline" size={16} color="mutedText" />
      <AppText variant="caption" color="mutedText" maxFontSizeMultiplier={1.4} isTabular>
        {time}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
