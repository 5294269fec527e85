import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../hooks/useFormatters';
import { space, type Palette } from '../styles/designTokens';
import { useThemedStyles } from '../styles/useThemedStyles';
import { AppText } from './AppText';
import { StatusPill } from './StatusPill';
import { Touchable } from './Touchable';

const MAX_TAB_FONT_SCALE = 1.4;

interface UnderlinedTabsProps<Value> {
  /** A `badgeCount` of zero shows no badge. */
  tabs: readonly { value: Value; label: string; badgeCount?: number }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function UnderlinedTabs<Value extends string>({
  tabs,
  value,
  onChange,
}: UnderlinedTabsProps<Value>) {
  const styles = useThemedStyles(createStyles);
  const { formatNumber } = useFormatters();

  return (
    <View role="tablist" style={styles.tabList}>
      {tabs.map(({ value: tabValue, label, badgeCount = 0 }) => {
        const isSelected = tabValue === value;
        return (
          <Touchable
            key={tabValue}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(tabValue)}
            style={[styles.tab, isSelected && styles.selectedTab]}
          >
            <AppText
              variant="bodyBold"
              color={isSelected ? 'text' : 'mutedText'}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_TAB_FONT_SCALE}
              style={styles.label}
            >
              {label}
            </AppText>
            {badgeCount > 0 && (
              <View>
                <StatusPill label={formatNumber(badgeCount)} tone="accent" />
              </View>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    tabList: {
      flexDirection: 'row',
      borderBottomWidth: StyleSheet.hairlineWidth,
      borderBottomColor: palette.line,
    },
    tab: {
      flexGrow: 1,
      flexShrink: 1,
      minWidth: 64,
      minHeight: 46,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 6,
      paddingHorizontal: space.xs,
      borderBottomWidth: 2,
      borderBottomColor: 'transparent',
    },
    selectedTab: { borderBottomColor: palette.accent },
    label: { flexShrink: 1 },
  });
