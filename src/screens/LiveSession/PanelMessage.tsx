import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { space } from '../../styles/designTokens';

interface PanelMessageProps {
  icon: IconName;
  title: string;
  message: string;
}

/** An empty state that is small enough for the space under the slide. */
export function PanelMessage({ icon, title, message }: PanelMessageProps) {
  return (
    <View style={styles.container}>
      <Icon name={icon} size={28} color="mutedText" />
      <AppText variant="bodyBold" align="center">
        {title}
      </AppText>
      <AppText variant="caption" color="mutedText" align="center" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.xxl,
    paddingTop: space.lg,
    paddingBottom: space.xs,
  },
  message: { maxWidth: 300 },
});
