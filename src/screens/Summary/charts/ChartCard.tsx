import { useMutation } from '@tanstack/react-query';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { useDependencies } from '../../../contexts/DependenciesProvider';
import { useErrorToast } from '../../../hooks/useErrorToast';
import { sizes, space, type Palette } from '../../../styles/designTokens';
import { useThemedStyles } from '../../../styles/useThemedStyles';

interface ChartCardProps {
  title: string;
  subtitle?: string;
  children: ReactNode;
  /** Controls under the chart, which are left out of the shared image. */
  footer?: ReactNode;
}

/** A titled chart that can be shared as an image. */
export function ChartCard({ title, subtitle, children, footer }: ChartCardProps) {
  const { t } = useTranslation('summary');
  const styles = useThemedStyles(createStyles);
  const { chartImageCapture, shareSheet } = useDependencies();
  const chartRef = useRef<View>(null);
  const imageShare = useMutation({
    mutationFn: async (view: View) => {
      const path = await chartImageCapture.captureView(view);
      await shareSheet.shareFile({ path, mimeType: 'image/png', title });
    },
    onError: useErrorToast(),
  });

  return (
    <Card style={styles.card}>
      <View ref={chartRef} collapsable={false} style={styles.chart}>
        <View style={styles.heading}>
          <AppText variant="bodyBold" role="heading">
            {title}
          </AppText>
          {subtitle !== undefined && (
            <AppText variant="caption" color="mutedText">
              {subtitle}
            </AppText>
          )}
        </View>
        {children}
      </View>
      <IconButton
        icon="share-variant-outline"
        label={t('shareChart', { title })}
        color="mutedText"
        size={20}
        isDisabled={imageShare.isPending}
        onPress={() => chartRef.current && imageShare.mutate(chartRef.current)}
        style={styles.shareButton}
      />
      {footer}
    </Card>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    card: { padding: 0, overflow: 'hidden' },
    chart: { padding: space.lg, gap: space.md, backgroundColor: palette.page },
    heading: { gap: 2, marginEnd: sizes.minTouchTarget - space.md },
    shareButton: { position: 'absolute', top: space.xs, end: space.xs },
  });
