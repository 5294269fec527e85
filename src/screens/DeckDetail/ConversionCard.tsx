import type { PendingRevision } from '@cuelight/domain/decks';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ProgressBar } from '../../components/ProgressBar';
import { usePalette } from '../../contexts/ColorSchemeProvider';
import { space } from '../../styles/designTokens';

interface ConversionCardProps {
  revision: PendingRevision;
  isReplacement: boolean;
  onCancel: () => void;
}

export function ConversionCard({ revision, isReplacement, onCancel }: ConversionCardProps) {
  const { t } = useTranslation(['prepare', 'common']);
  const palette = usePalette();
  const { pageCount, convertedPageCount: convertedCount } = revision;

  return (
    <Card variant="filled" style={styles.card}>
      <View style={styles.row}>
        <ActivityIndicator aria-hidden color={palette.accent} />
        <AppText variant="bodyBold" isTabular style={styles.title}>
          {pageCount > 0
            ? t('status.processingPages', { convertedCount, pageCount })
            : t('status.processing')}
        </AppText>
        <Button
          variant="text"
          size="small"
          label={t('common:cancel')}
          accessibilityLabel={t('upload.cancelImport')}
          onPress={onCancel}
        />
      </View>
      <ProgressBar
        fraction={pageCount > 0 ? convertedCount / pageCount : 0}
        accessibilityLabel={t('deck.conversionProgress')}
      />
      <AppText variant="caption" color="mutedText">
        {t(isReplacement ? 'deck.slidesKept' : 'deck.processingMessage')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, paddingTop: space.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm, marginEnd: -space.sm },
  title: { flex: 1 },
});
