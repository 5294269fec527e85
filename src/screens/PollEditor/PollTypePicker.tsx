import { POLL_TYPES, type PollType } from '@cuelight/domain/pollTypes';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { POLL_TYPE_ICONS } from '../../components/library/pollTypeIcons';
import { Touchable } from '../../components/Touchable';
import { radius, sizes, space, type Palette } from '../../styles/designTokens';
import { useThemedStyles } from '../../styles/useThemedStyles';

interface PollTypePickerProps {
  value: PollType;
  onChange: (type: PollType) => void;
}

/** Two columns, because the types do not fit on one line of a phone. */
export function PollTypePicker({ value, onChange }: PollTypePickerProps) {
  const { t } = useTranslation('prepare');
  const styles = useThemedStyles(createStyles);

  return (
    <View role="radiogroup" aria-label={t('poll.typeLabel')} style={styles.grid}>
      {POLL_TYPES.map((type) => {
        const isSelected = type === value;
        const label = t(`poll.type.${type}`);
        return (
          <Touchable
            key={type}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            onPress={() => onChange(type)}
            style={[styles.choice, isSelected && styles.selectedChoice]}
          >
            <Icon
              name={isSelected ? 'check' : POLL_TYPE_ICONS[type]}
              size={18}
              color={isSelected ? 'accent' : 'mutedText'}
            />
            <AppText variant="bodyBold" color={isSelected ? 'accent' : 'text'} style={styles.label}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, paddingTop: space.xs },
    choice: {
      flexBasis: '45%',
      flexGrow: 1,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 6,
      minHeight: sizes.minTouchTarget,
      paddingHorizontal: 6,
      borderWidth: 1,
      borderColor: palette.line,
      borderRadius: radius.pill,
    },
    selectedChoice: { borderColor: palette.accentTint, backgroundColor: palette.accentTint },
    label: { flexShrink: 1, fontSize: 14 },
  });
