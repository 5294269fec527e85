import type { Duration } from 'date-fns';
import { add } from 'date-fns/add';
import { startOfHour } from 'date-fns/startOfHour';
import { sub } from 'date-fns/sub';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { radius, space, type Palette } from '../../styles/designTokens';
import { useThemedStyles } from '../../styles/useThemedStyles';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { SwitchRow } from '../SwitchRow';

const DEFAULT_OPEN_DURATION: Duration = { weeks: 1, hours: 1 };

interface ClosingDateFieldProps {
  /** Epoch milliseconds, or `null` for no closing date. */
  value: number | null;
  onChange: (value: number | null) => void;
}

export function ClosingDateField({ value, onChange }: ClosingDateFieldProps) {
  const { t } = useTranslation('remote');
  const styles = useThemedStyles(createStyles);
  const { formatDate, formatTime } = useFormatters();

  function renderStepper(timeMs: number, unit: 'days' | 'hours', text: string) {
    const earlierMs = sub(timeMs, { [unit]: 1 }).getTime();
    return (
      <View style={styles.stepper}>
        <IconButton
          icon="minus"
          size={20}
          label={t(`start.earlier.${unit}`)}
          isDisabled={earlierMs <= Date.now()}
          onPress={() => onChange(earlierMs)}
        />
        <AppText variant="bodyBold" align="center" aria-live="polite" isTabular style={styles.text}>
          {text}
        </AppText>
        <IconButton
          icon="plus"
          size={20}
          label={t(`start.later.${unit}`)}
          onPress={() => onChange(add(timeMs, { [unit]: 1 }).getTime())}
        />
      </View>
    );
  }

  return (
    <>
      <SwitchRow
        label={t('start.closingDate')}
        description={t('start.closingDateDescription')}
        value={value !== null}
        onValueChange={(hasDate) =>
          onChange(hasDate ? startOfHour(add(Date.now(), DEFAULT_OPEN_DURATION)).getTime() : null)
        }
      />
      {value !== null && (
        <View style={styles.steppers}>
          {renderStepper(value, 'days', formatDate(value))}
          {renderStepper(value, 'hours', formatTime(value))}
        </View>
      )}
    </>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    steppers: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      gap: space.sm,
      paddingHorizontal: space.lg,
      paddingVertical: space.md,
      borderBottomWidth: StyleSheet.hairlineWidth,
      borderBottomColor: palette.line,
    },
    stepper: {
      flexGrow: 1,
      flexDirection: 'row',
      alignItems: 'center',
      borderRadius: radius.md,
      backgroundColor: palette.surface,
    },
    text: { flexGrow: 1 },
  });
