import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';

export function AxisLabels({ start, end }: { start: string; end: string }) {
  return (
    <View aria-hidden style={styles.axis}>
      <AppText variant="caption" color="mutedText" isTabular>
        {start}
      </AppText>
      <AppText variant="caption" color="mutedText" isTabular>
        {end}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { flexDirection: 'row', justifyContent: 'space-between', marginTop: -6 },
});
