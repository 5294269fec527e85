import type { SlideSummary } from '@cuelight/domain/summaries';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChipGroup } from '../../../components/ChipGroup';
import { ListRow } from '../../../components/ListRow';
import { ScrollingRow } from '../../../components/ScrollingRow';
import {
  findLargestAudienceDrop,
  getSlideMetric,
  SLIDE_METRICS,
  type SlideMetric,
} from '../../../services/results/slideEngagement';
import { space } from '../../../styles/designTokens';
import { ChartCard } from './ChartCard';
import { SlideBars } from './SlideBars';
import { SlideDetails } from './SlideDetails';

export function SlideEngagementCard({ slides }: { slides: readonly SlideSummary[] }) {
  const { t } = useTranslation('summary');
  const hasActivity = slides.some((slide) => getSlideMetric(slide, 'activity') > 0);
  const [metric, setMetric] = useState<SlideMetric>(hasActivity ? 'activity' : 'time');
  // `null` follows the top slide of the metric.
  const [chosenIndex, setChosenIndex] = useState<number | null>(null);

  const values = slides.map((slide) => getSlideMetric(slide, metric));
  const maxValue = Math.max(...values);
  const topIndex = values.indexOf(maxValue);
  const selectedSlide = slides[chosenIndex ?? topIndex];
  const drop = findLargestAudienceDrop(slides);

  function showMetric(nextMetric: SlideMetric, slideIndex: number | null = null) {
    setMetric(nextMetric);
    setChosenIndex(slideIndex);
  }

  return (
    <ChartCard
      title={t('slides.title')}
      subtitle={
        maxValue > 0 ? t(`slides.top.${metric}`, { number: topIndex + 1 }) : t('slides.noData')
      }
      footer={
        <>
          <View style={styles.controls}>
            <ScrollingRow>
              <ChipGroup
                label={t('slides.metricLabel')}
                size="compact"
                options={SLIDE_METRICS.map((value) => ({
                  value,
                  label: t(`slides.metrics.${value}`),
                }))}
                value={metric}
                onChange={(value) => showMetric(value)}
              />
            </ScrollingRow>
            {selectedSlide && (
              <View style={styles.details}>
                <SlideDetails
                  slide={selectedSlide}
                  pageCount={slides.length}
                  onSelect={setChosenIndex}
                />
              </View>
            )}
          </View>
          {drop && (
            <ListRow
              icon="trending-down"
              title={t('slides.drop', { count: drop.leftCount, number: drop.slideIndex + 1 })}
              hasDivider={false}
              onPress={() => showMetric('audience', drop.slideIndex)}
            />
          )}
        </>
      }
    >
      <SlideBars
        values={values}
        selectedIndex={chosenIndex ?? topIndex}
        onSelect={setChosenIndex}
      />
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  controls: { marginTop: -space.md, paddingBottom: space.md, gap: space.xs },
  details: { paddingHorizontal: space.lg },
});
