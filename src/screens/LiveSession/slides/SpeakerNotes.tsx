import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { space } from '../../../styles/designTokens';

interface SpeakerNotesProps {
  /** Absent until the slides have loaded. */
  text: string | undefined;
  /** False inside a column that has its own side padding. */
  isInset?: boolean;
}

export function SpeakerNotes({ text, isInset = true }: SpeakerNotesProps) {
  const { t } = useTranslation('remote');
  return (
    <ScrollView contentContainerStyle={isInset && styles.inset}>
      <AppText color={text ? 'text' : 'mutedText'} style={styles.text}>
        {text === '' ? t('slides.noNotes') : text}
      </AppText>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  inset: { padding: space.lg },
  // Large enough to read with the phone on a lectern.
  text: { fontSize: 20, lineHeight: 29 },
});
