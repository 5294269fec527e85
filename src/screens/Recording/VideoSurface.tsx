import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Video from 'react-native-video';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { SlideImage } from '../../components/SlideImage';
import { ColorSchemeProvider } from '../../contexts/ColorSchemeProvider';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useVideoUrlQuery } from '../../hooks/useRecordings';
import { fixedColors, palettes, radius, space, type Palette } from '../../styles/designTokens';
import { useThemedStyles } from '../../styles/useThemedStyles';
import type { Playback } from './usePlayback';

interface VideoSurfaceProps {
  videoPath: string;
  posterUrl: string | null;
  playback: Playback;
}

export function VideoSurface({ videoPath, posterUrl, playback }: VideoSurfaceProps) {
  const { t } = useTranslation(['recording', 'common']);
  const styles = useThemedStyles(createStyles);
  const isOnline = useIsOnline();
  const urlQuery = useVideoUrlQuery(videoPath);
  const source = useMemo(() => ({ uri: urlQuery.data }), [urlQuery.data]);
  const [hasPlayerFailed, setHasPlayerFailed] = useState(false);
  const hasFailed = hasPlayerFailed || urlQuery.isError;

  const isPosterShown = !playback.isLoaded || (!playback.isPlaying && playback.positionMs === 0);

  async function reloadVideo() {
    await urlQuery.refetch();
    setHasPlayerFailed(false);
  }

  return (
    <View style={styles.surface}>
      {source.uri !== undefined && !hasFailed && (
        <Video
          {...playback.videoProps}
          source={source}
          resizeMode="contain"
          onError={() => setHasPlayerFailed(true)}
          style={styles.video}
          testID="recording-video"
        />
      )}
      {isPosterShown && <SlideImage uri={posterUrl} style={styles.poster} />}
      {!playback.isLoaded && playback.isPlaying && !hasFailed && (
        <View style={styles.overlay}>
          <ActivityIndicator aria-label={t('common:loading')} color={fixedColors.white} />
        </View>
      )}
      {hasFailed && (
        <ColorSchemeProvider scheme="dark">
          <View role="alert" style={[styles.overlay, styles.failure]}>
            <AppText variant="bodyBold" align="center">
              {t(isOnline ? 'player.failed' : 'player.offline')}
            </AppText>
            <Button
              size="small"
              label={t('common:tryAgain')}
              isLoading={urlQuery.isFetching}
              onPress={reloadVideo}
            />
          </View>
        </ColorSchemeProvider>
      )}
      <View style={styles.outline} />
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    surface: {
      aspectRatio: 16 / 9,
      overflow: 'hidden',
      borderRadius: radius.md,
      backgroundColor: palette.surface,
    },
    video: { width: '100%', height: '100%' },
    poster: { position: 'absolute', width: '100%', borderWidth: 0, borderRadius: 0 },
    failure: { backgroundColor: palettes.dark.surface },
    outline: {
      ...StyleSheet.absoluteFill,
      borderRadius: radius.md,
      borderWidth: StyleSheet.hairlineWidth,
      borderColor: palette.line,
      pointerEvents: 'none',
    },
    overlay: {
      ...StyleSheet.absoluteFill,
      alignItems: 'center',
      justifyContent: 'center',
      gap: space.sm,
      padding: space.lg,
      backgroundColor: palettes.dark.backdrop,
    },
  });
