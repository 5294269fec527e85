import { StyleSheet } from 'react-native';

import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { sizes } from '../../styles/designTokens';

interface CorrectChoiceToggleProps {
  label: string;
  isCorrect: boolean;
  onPress: () => void;
}

export function CorrectChoiceToggle({ label, isCorrect, onPress }: CorrectChoiceToggleProps) {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isCorrect}
      onPress={onPress}
      style={styles.toggle}
    >
      <Icon
        name={isCorrect ? 'check-circle' : 'checkbox-blank-circle-outline'}
        color={isCorrect ? 'success' : 'mutedText'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  toggle: {
    width: sizes.minTouchTarget,
    height: sizes.minTouchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
