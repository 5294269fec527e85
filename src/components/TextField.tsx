import { useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { useActiveColorScheme, usePalette } from '../contexts/ColorSchemeProvider';
import { radius, sizes, space, typeScale, type Palette } from '../styles/designTokens';
import { useThemedStyles } from '../styles/useThemedStyles';
import { AppText, MAX_FONT_SCALE } from './AppText';
import { IconButton } from './IconButton';
import { InlineError } from './InlineError';

export interface TextFieldProps extends Omit<TextInputProps, 'secureTextEntry'> {
  label: string;
  value: string;
  /** `section` is the upper-case style; a `hidden` label is still read by screen readers. */
  labelStyle?: 'plain' | 'section' | 'hidden';
  hint?: string;
  error?: string | null;
  /** Shows "33/200". Longer text is not cut off: the form's schema refuses it. */
  characterLimit?: number;
  isPassword?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  labelStyle = 'plain',
  hint,
  error,
  characterLimit,
  isPassword = false,
  leading,
  trailing,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps) {
  const { t } = useTranslation();
  const scheme = useActiveColorScheme();
  const palette = usePalette();
  const styles = useThemedStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);

  return (
    <View style={styles.field}>
      {labelStyle !== 'hidden' && (
        <View aria-hidden style={styles.labelRow}>
          <AppText
            variant={labelStyle === 'section' ? 'label' : 'caption'}
            color="mutedText"
            style={[styles.label, labelStyle === 'section' && styles.sectionLabel]}
          >
            {label}
          </AppText>
          {characterLimit !== undefined && (
            <AppText
              variant="caption"
              color={inputProps.value.length > characterLimit ? 'danger' : 'mutedText'}
              isTabular
            >
              {inputProps.value.length}/{characterLimit}
            </AppText>
          )}
        </View>
      )}
      <View style={[styles.box, isFocused && styles.focusedBox, !!error && styles.invalidBox]}>
        {leading}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={palette.mutedText}
          cursorColor={palette.accent}
          secureTextEntry={isPassword && !isPasswordVisible}
          {...(isPassword && { autoCapitalize: 'none', autoCorrect: false })}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multilineInput,
            !!leading && styles.inputAfterLeading,
            style,
          ]}
        />
        {isPassword && (
          <IconButton
            icon={isPasswordVisible ? 'eye-off-outline' : 'eye-outline'}
            label={t(isPasswordVisible ? 'hidePassword' : 'showPassword')}
            color="mutedText"
            size={20}
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
          />
        )}
        {trailing}
      </View>
      <InlineError message={error} />
      {!!hint && !error && (
        <AppText variant="caption" color="mutedText">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    field: { gap: 6 },
    labelRow: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
    label: { flex: 1 },
    sectionLabel: { textTransform: 'uppercase', letterSpacing: 0.6 },
    box: {
      flexDirection: 'row',
      alignItems: 'center',
      minHeight: sizes.controlHeight,
      borderWidth: 1,
      borderColor: palette.line,
      borderRadius: radius.md,
      backgroundColor: palette.surface,
    },
    focusedBox: {
      borderColor: palette.accent,
      backgroundColor: palette.page,
      boxShadow: `0 0 0 1px ${palette.accent}`,
    },
    invalidBox: { borderColor: palette.danger, boxShadow: 'none' },
    input: {
      ...typeScale.input,
      flex: 1,
      minWidth: 0,
      alignSelf: 'stretch',
      paddingHorizontal: 14,
      paddingVertical: space.md,
      color: palette.text,
      // The box draws the focus ring.
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
    multilineInput: { minHeight: 76, maxHeight: 220, textAlignVertical: 'top' },
    inputAfterLeading: { paddingStart: 0 },
  });
