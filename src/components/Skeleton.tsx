import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { usePalette } from '../contexts/ColorSchemeProvider';
import { useReducedMotion } from '../contexts/ReducedMotionProvider';
import { radius, space } from '../styles/designTokens';

const PULSE_DURATION_MS = 800;

export type SkeletonLayout = 'list' | 'thumbnailList' | 'grid' | 'player' | 'detail' | 'summary';

/** One grey shape. Put custom arrangements of them inside a `SkeletonGroup`. */
export function SkeletonBlock({ style }: { style: StyleProp<ViewStyle> }) {
  const palette = usePalette();
  return <View style={[styles.block, { backgroundColor: palette.line }, style]} />;
}

interface SkeletonGroupProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Pulses its blocks together and reads as "Loading". */
export function SkeletonGroup({ children, style }: SkeletonGroupProps) {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(0.7));

  useEffect(() => {
    if (isMotionReduced) {
      return;
    }
    const fadeTo = (toValue: number) =>
      Animated.timing(opacity, {
        toValue,
        duration: PULSE_DURATION_MS,
        isInteraction: false,
        useNativeDriver: true,
      });
    const pulse = Animated.loop(Animated.sequence([fadeTo(0.35), fadeTo(0.7)]));
    pulse.start();
    return () => pulse.stop();
  }, [opacity, isMotionReduced]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[style, { opacity }]}
    >
      {children}
    </Animated.View>
  );
}

function SkeletonHeading() {
  return (
    <View style={styles.lines}>
      <SkeletonBlock style={styles.titleLine} />
      <SkeletonBlock style={styles.subtitleLine} />
    </View>
  );
}

function SkeletonRows({ rowCount, hasThumbnails }: { rowCount: number; hasThumbnails: boolean }) {
  return Array.from({ length: rowCount }, (_, index) => (
    <View key={index} style={styles.row}>
      {hasThumbnails && <SkeletonBlock style={styles.thumbnail} />}
      <View style={styles.fill}>
        <SkeletonHeading />
      </View>
    </View>
  ));
}

export function Skeleton({ layout }: { layout: SkeletonLayout }) {
  switch (layout) {
    case 'list':
    case 'thumbnailList':
      return (
        <SkeletonGroup style={styles.page}>
          <SkeletonRows rowCount={6} hasThumbnails={layout === 'thumbnailList'} />
        </SkeletonGroup>
      );
    case 'grid':
      return (
        <SkeletonGroup style={[styles.page, styles.grid]}>
          {Array.from({ length: 8 }, (_, index) => (
            <SkeletonBlock key={index} style={styles.gridCell} />
          ))}
        </SkeletonGroup>
      );
    case 'player':
      return (
        <SkeletonGroup style={styles.page}>
          <SkeletonBlock style={styles.player} />
          <SkeletonRows rowCount={1} hasThumbnails />
          <SkeletonRows rowCount={3} hasThumbnails={false} />
        </SkeletonGroup>
      );
    case 'detail':
    case 'summary':
      return (
        <SkeletonGroup style={styles.page}>
          <SkeletonHeading />
          {layout === 'summary' && (
            <View style={styles.row}>
              <SkeletonBlock style={styles.tile} />
              <SkeletonBlock style={styles.tile} />
              <SkeletonBlock style={styles.tile} />
            </View>
          )}
          <SkeletonBlock style={styles.panel} />
          <SkeletonBlock style={styles.panel} />
        </SkeletonGroup>
      );
  }
}

const styles = StyleSheet.create({
  block: { borderRadius: radius.sm },
  page: { flex: 1, gap: space.xxl, padding: space.lg, overflow: 'hidden' },
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'flex-start',
    justifyContent: 'space-between',
    columnGap: 0,
  },
  gridCell: { width: '48%', aspectRatio: 16 / 9 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  thumbnail: { width: 112, height: 63 },
  lines: { gap: space.sm },
  fill: { flex: 1 },
  titleLine: { width: '70%', height: 16 },
  subtitleLine: { width: '45%', height: 12 },
  player: { aspectRatio: 16 / 9, borderRadius: radius.md },
  tile: { flex: 1, height: 68, borderRadius: radius.md },
  panel: { height: 160, borderRadius: radius.lg },
});
