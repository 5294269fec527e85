import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, space } from '../../styles/designTokens';

const STAGE_ASPECT_RATIO = 16 / 9;
/** The header and the row under the slide. */
const LANDSCAPE_RESERVED_HEIGHT = 136;
/** All that portrait needs besides the slide, with a panel that is still usable. */
const PORTRAIT_RESERVED_HEIGHT = 420;
const MIN_STAGE_WIDTH = 200;
const MIN_STAGE_WIDTH_FOR_REACTIONS = 320;
const MIN_PANEL_WIDTH = 320;
const LANDSCAPE_OVERVIEW_FRACTION = 0.52;
const MIN_NOTES_HEIGHT = 120;

export interface OverviewLayout {
  stageWidth: number;
  /** True where the reactions would cover too much of the slide. */
  isStageSmall: boolean;
  /** True on a tablet in landscape, where the column continues below the slide. */
  showsFullNotes: boolean;
}

interface RemoteLayoutProps {
  header: ReactNode;
  banners: ReactNode;
  /** The slides, or the title of a session without any. */
  renderOverview: (layout: OverviewLayout) => ReactNode;
  renderPanels: (layout: OverviewLayout) => ReactNode;
  footer: ReactNode;
}

/** Only the panels give way to a banner, so `footer` stays where the thumb expects it. */
export function RemoteLayout({
  header,
  banners,
  renderOverview,
  renderPanels,
  footer,
}: RemoteLayoutProps) {
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const width = window.width - insets.left - insets.right;
  const height = window.height - insets.top - insets.bottom;
  const isLandscape = width > height;

  const columnWidth = isLandscape
    ? Math.min(width * LANDSCAPE_OVERVIEW_FRACTION, width - MIN_PANEL_WIDTH)
    : Math.min(width, sizes.maxContentWidth);
  const freeHeight = height - (isLandscape ? LANDSCAPE_RESERVED_HEIGHT : PORTRAIT_RESERVED_HEIGHT);
  const stageWidth = Math.max(
    MIN_STAGE_WIDTH,
    Math.min(columnWidth - 2 * space.lg, freeHeight * STAGE_ASPECT_RATIO),
  );
  const showsFullNotes =
    isLandscape && freeHeight - stageWidth / STAGE_ASPECT_RATIO >= MIN_NOTES_HEIGHT;
  const isStageSmall = stageWidth < MIN_STAGE_WIDTH_FOR_REACTIONS;
  const layout = { stageWidth, isStageSmall, showsFullNotes };

  // Both orientations have one tree, so a rotation keeps the state of every part.
  return (
    <View style={[styles.fill, !isLandscape && styles.portrait]}>
      {header}
      {banners}
      <View style={[styles.fill, isLandscape && styles.columns]}>
        <View style={[styles.overview, { width: columnWidth }]}>{renderOverview(layout)}</View>
        <View style={styles.fill}>
          <View style={styles.fill}>{renderPanels(layout)}</View>
          {footer}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  portrait: { width: '100%', maxWidth: sizes.maxContentWidth, alignSelf: 'center' },
  columns: { flexDirection: 'row' },
  overview: { gap: space.sm, paddingHorizontal: space.lg, overflow: 'hidden' },
});
