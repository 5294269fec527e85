import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { space } from '../styles/designTokens';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

interface SearchFieldProps {
  /** The placeholder, and the name that screen readers announce. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchField({ label, value, onChangeText, autoFocus }: SearchFieldProps) {
  const { t } = useTranslation();
  return (
    <TextField
      label={label}
      labelStyle="hidden"
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      autoFocus={autoFocus}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      leading={
        <View style={styles.icon}>
          <Icon name="magnify" size={20} color="mutedText" />
        </View>
      }
      trailing={
        value !== '' && (
          <IconButton
            icon="close-circle"
            label={t('clearSearch')}
            size={18}
            color="mutedText"
            onPress={() => onChangeText('')}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  icon: { paddingStart: space.md, paddingEnd: space.sm },
});
