import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space, type Palette } from '../styles/designTokens';
import { useThemedStyles } from '../styles/useThemedStyles';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  /** Muted text at the end of the row, such as a setting's current value. */
  value?: string;
  icon?: IconName;
  /** A thumbnail or tile in place of `icon`. A row that has one gets a bold title. */
  leading?: ReactNode;
  /** Replaces the chevron. It is outside the row's touch target, so it can hold buttons. */
  trailing?: ReactNode;
  /** Shown under the subtitle, such as a status pill. */
  children?: ReactNode;
  onPress?: () => void;
  onLongPress?: () => void;
  /** Makes the row one choice of a list, ticked when true. */
  isChecked?: boolean;
  isTitleBold?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
  hasChevron?: boolean;
  hasDivider?: boolean;
  testID?: string;
}

/** A full-width row with its own side padding. */
export function ListRow({
  title,
  subtitle,
  value,
  icon,
  leading,
  trailing,
  children,
  onPress,
  onLongPress,
  isChecked,
  isTitleBold = !!leading,
  isDestructive = false,
  isDisabled,
  hasChevron = !!onPress && !trailing && !isDestructive && isChecked === undefined,
  hasDivider = true,
  testID,
}: ListRowProps) {
  const styles = useThemedStyles(createStyles);

  const content = (
    <>
      {icon && <Icon name={icon} size={22} color={isDestructive ? 'danger' : 'mutedText'} />}
      {leading}
      <View style={styles.text}>
        <AppText
          variant={isTitleBold ? 'bodyBold' : 'body'}
          color={isDestructive ? 'danger' : 'text'}
          numberOfLines={2}
          style={styles.title}
        >
          {title}
        </AppText>
        {!!subtitle && (
          <AppText variant="caption" color="mutedText" numberOfLines={3}>
            {subtitle}
          </AppText>
        )}
        {children}
      </View>
      {!!value && (
        <AppText color="mutedText" numberOfLines={1} style={styles.value}>
          {value}
        </AppText>
      )}
      {isChecked && <Icon name="check" size={22} color="accent" />}
      {hasChevron && <Icon name="chevron-right" size={20} color="mutedText" />}
    </>
  );

  return (
    <View style={[styles.row, hasDivider && styles.divider]} testID={testID}>
      {onPress ? (
        <Touchable
          role={isChecked === undefined ? 'button' : 'radio'}
          aria-checked={isChecked}
          disabled={isDisabled}
          onPress={onPress}
          onLongPress={onLongPress}
          style={[styles.content, !!trailing && styles.contentBeforeTrailing]}
        >
          {content}
        </Touchable>
      ) : (
        <View style={[styles.content, !!trailing && styles.contentBeforeTrailing]}>{content}</View>
      )}
      {!!trailing && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center' },
    divider: { borderBottomWidth: StyleSheet.hairlineWidth, borderBottomColor: palette.line },
    content: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.md,
      minHeight: 52,
      paddingHorizontal: space.lg,
      paddingVertical: space.md,
    },
    contentBeforeTrailing: { paddingEnd: space.xs },
    text: { flex: 1, gap: 3 },
    // As wide as its text, so that a right-to-left title starts beside the leading element too.
    title: { alignSelf: 'flex-start', maxWidth: '100%' },
    value: { maxWidth: '50%' },
    trailing: { flexDirection: 'row', alignItems: 'center', paddingEnd: space.sm },
  });
