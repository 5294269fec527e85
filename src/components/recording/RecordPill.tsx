import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { useRecordingMeter } from '../../hooks/useRecorder';
import type { LocalRecording } from '../../services/recording/localRecordings';
import { radius, sizes, space, type Palette, type PaletteColor } from '../../styles/designTokens';
import { useThemedStyles } from '../../styles/useThemedStyles';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { LevelMeter } from './LevelMeter';

/** The pill shares one row with the join code and End session. */
const MAX_PILL_FONT_SCALE = 1.3;

interface PillProps {
  accessibilityLabel: string;
  text: string;
  color: PaletteColor;
  symbol: ReactNode;
  onPress: () => void;
}

function Pill({ accessibilityLabel, text, color, symbol, onPress }: PillProps) {
  const styles = useThemedStyles(createStyles);
  return (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={styles.touchTarget}>
      <View style={styles.pill}>
        {symbol}
        <AppText
          variant="captionBold"
          color={color}
          isTabular
          maxFontSizeMultiplier={MAX_PILL_FONT_SCALE}
        >
          {text}
        </AppText>
      </View>
    </Touchable>
  );
}

export function StartRecordingPill({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation('recording');
  return (
    <Pill
      accessibilityLabel={t('toggle.start')}
      text={t('toggle.shortLabel')}
      color="text"
      symbol={<Icon name="record-circle-outline" size={16} color="danger" />}
      onPress={onPress}
    />
  );
}

export function OpenRecordingPill(props: { recording: LocalRecording; onPress: () => void }) {
  const { t } = useTranslation('recording');
  const { elapsedMs, level } = useRecordingMeter(props.recording);
  const time = useFormatters().formatClock(elapsedMs);
  const isCapturing = props.recording.phase === 'capturing';
  return (
    <Pill
      accessibilityLabel={t(isCapturing ? 'toggle.capturing' : 'toggle.paused', { time })}
      text={time}
      color={isCapturing ? 'danger' : 'warning'}
      symbol={
        isCapturing ? (
          <LevelMeter level={level} barCount={3} height={16} />
        ) : (
          <Icon name="pause" size={16} color="warning" />
        )
      }
      onPress={props.onPress}
    />
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    touchTarget: { minHeight: sizes.minTouchTarget, justifyContent: 'center' },
    pill: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.xs,
      minHeight: 36,
      paddingHorizontal: 10,
      borderRadius: radius.pill,
      borderWidth: 1,
      borderColor: palette.line,
    },
  });
