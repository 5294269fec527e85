import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { space } from '../../../styles/designTokens';

export function SpeakerNotes({ text }: { text: string }) {
  const { t } = useTranslation('remote');
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <AppText color={text ? 'text' : 'mutedText'} style={styles.text}>
        {text || t('slides.noNotes')}
      </AppText>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { padding: space.lg },
  // Large enough to read with the phone on a lectern.
  text: { fontSize: 20, lineHeight: 29 },
});
