import { StyleSheet, View } from 'react-native';

import { space } from '../../styles/designTokens';
import { AppText } from '../AppText';

/** The title of a deck or poll set, over a line of facts about it. */
export function DetailHeading({ title, facts }: { title: string; facts: readonly string[] }) {
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      <AppText variant="caption" color="mutedText">
        {facts.join(' · ')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: space.xs, paddingHorizontal: space.lg, paddingVertical: space.sm },
});
