import { FlatList, StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { space, type Palette } from '../../../styles/designTokens';
import { useThemedStyles } from '../../../styles/useThemedStyles';

interface EntryListProps {
  entries: readonly { id: string; text: string; caption: string }[];
  onEndReached?: () => void;
}

/** What people wrote or chose, in full, each with a caption. */
export function EntryList({ entries, onEndReached }: EntryListProps) {
  const styles = useThemedStyles(createStyles);
  return (
    <FlatList
      data={entries}
      keyExtractor={(entry) => entry.id}
      renderItem={({ item }) => (
        <View accessible style={styles.entry} testID="summary-entry">
          <AppText selectable>{item.text}</AppText>
          {item.caption !== '' && (
            <AppText variant="caption" color="mutedText">
              {item.caption}
            </AppText>
          )}
        </View>
      )}
      onEndReached={onEndReached}
      windowSize={7}
    />
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    entry: {
      paddingHorizontal: space.lg,
      paddingVertical: space.md,
      gap: 2,
      borderBottomWidth: StyleSheet.hairlineWidth,
      borderBottomColor: palette.line,
    },
  });
