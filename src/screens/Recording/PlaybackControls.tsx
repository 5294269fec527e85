import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { Touchable } from '../../components/Touchable';
import { usePalette } from '../../contexts/ColorSchemeProvider';
import { useLocaleSettings } from '../../contexts/LocalizationProvider';
import { useFormatters } from '../../hooks/useFormatters';
import { radius, sizes, space, type Palette } from '../../styles/designTokens';
import { useThemedStyles } from '../../styles/useThemedStyles';
import type { Playback } from './usePlayback';

const SKIP_MS = 10_000;
/** Android's default of 128 makes a step of a 90-minute recording 42 s long. */
const SCRUB_STEP_COUNT = 1_000;

function ScrubBar({ playback }: { playback: Playback }) {
  const { t } = useTranslation('recording');
  const palette = usePalette();
  const styles = useThemedStyles(createStyles);
  const { formatClock } = useFormatters();
  // While a finger holds the thumb, progress events must not move it.
  const [draggedMs, setDraggedMs] = useState<number | null>(null);
  const shownMs = draggedMs ?? playback.positionMs;

  function handleValueChange(valueMs: number) {
    // A screen reader or a keyboard changes the value without the sliding events.
    if (draggedMs === null) playback.seekTo(valueMs);
    setDraggedMs((currentMs) => (currentMs === null ? null : valueMs));
  }

  return (
    <View style={styles.scrubBar}>
      <AppText variant="caption" color="mutedText" isTabular>
        {formatClock(shownMs)}
      </AppText>
      <Slider
        accessibilityLabel={t('player.position')}
        accessibilityValue={{ text: formatClock(shownMs) }}
        value={shownMs}
        maximumValue={playback.durationMs}
        step={Math.ceil(playback.durationMs / SCRUB_STEP_COUNT)}
        tapToSeek
        minimumTrackTintColor={palette.accent}
        maximumTrackTintColor={palette.mutedBar}
        thumbTintColor={palette.accent}
        onSlidingStart={setDraggedMs}
        onValueChange={handleValueChange}
        onSlidingComplete={(valueMs) => {
          playback.seekTo(valueMs);
          setDraggedMs(null);
        }}
        style={styles.slider}
      />
      <AppText variant="caption" color="mutedText" isTabular>
        {formatClock(playback.durationMs)}
      </AppText>
    </View>
  );
}

export function PlaybackControls({ playback }: { playback: Playback }) {
  const { t } = useTranslation('recording');
  const styles = useThemedStyles(createStyles);
  const rate = playback.rate.toLocaleString(useLocaleSettings().language);
  const { isPlaying, positionMs, seekTo } = playback;
  return (
    <View>
      <ScrubBar playback={playback} />
      <View style={styles.buttons}>
        <Touchable
          aria-label={t('player.speed', { rate })}
          onPress={playback.selectNextRate}
          style={styles.rate}
        >
          <AppText variant="bodyBold" isTabular maxFontSizeMultiplier={1.2}>
            {rate}×
          </AppText>
        </Touchable>
        <IconButton
          icon="rewind-10"
          size={28}
          label={t('player.skipBack')}
          onPress={() => seekTo(positionMs - SKIP_MS)}
        />
        <IconButton
          icon={isPlaying ? 'pause' : 'play'}
          size={30}
          color="page"
          label={t(isPlaying ? 'player.pause' : 'player.play')}
          onPress={playback.togglePlaying}
          style={styles.playButton}
        />
        <IconButton
          icon="fast-forward-10"
          size={28}
          label={t('player.skipForward')}
          onPress={() => seekTo(positionMs + SKIP_MS)}
        />
        <IconButton
          icon="fullscreen"
          size={26}
          label={t('player.fullscreen')}
          isDisabled={!playback.isLoaded}
          onPress={playback.enterFullscreen}
          style={styles.sideButton}
        />
      </View>
    </View>
  );
}

const SIDE_BUTTON_WIDTH = 56;

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    scrubBar: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
    slider: { flex: 1, height: sizes.minTouchTarget },
    buttons: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
    rate: {
      width: SIDE_BUTTON_WIDTH,
      height: sizes.minTouchTarget,
      alignItems: 'center',
      justifyContent: 'center',
    },
    sideButton: { width: SIDE_BUTTON_WIDTH },
    playButton: { width: 52, height: 52, borderRadius: radius.pill, backgroundColor: palette.text },
  });
