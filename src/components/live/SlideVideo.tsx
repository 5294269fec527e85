import type { SlideVideo as SlideVideoDetails } from '@cuelight/domain/decks';
import { getVideoEmbedUrl, parseVideoLink } from '@cuelight/domain/videoLinks';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { StatusPill } from '../StatusPill';
import { useDependencies } from '../../contexts/DependenciesProvider';
import { fixedColors, radius, space, type Palette } from '../../styles/designTokens';
import { useThemedStyles } from '../../styles/useThemedStyles';

/** Plays over the slide's image, which shows again if the video stops or fails. */
export function SlideVideo({ video }: { video: SlideVideoDetails }) {
  const { t } = useTranslation('remote');
  const styles = useThemedStyles(createStyles);
  const { EmbeddedVideoPlayer, webUrl } = useDependencies();
  const [status, setStatus] = useState<'idle' | 'playing' | 'failed'>('idle');
  const link = parseVideoLink(video.url);

  if (link && status === 'playing') {
    return (
      <View style={styles.player}>
        <EmbeddedVideoPlayer
          embedUrl={link.provider === 'file' ? link.url : getVideoEmbedUrl(link)}
          refererUrl={webUrl}
          title={video.title}
          onError={() => setStatus('failed')}
        />
        <IconButton
          icon="close"
          label={t('video.stop')}
          size={20}
          onPress={() => setStatus('idle')}
          style={styles.stopButton}
        />
      </View>
    );
  }
  return (
    <View style={styles.controls}>
      {(status === 'failed' || !link) && (
        <StatusPill tone="warning" icon="alert-circle-outline" label={t('video.notAvailable')} />
      )}
      {link && (
        <Button
          variant="tinted"
          size="small"
          icon="play"
          label={t('video.play')}
          accessibilityLabel={`${t('video.play')}: ${video.title}`}
          onPress={() => setStatus('playing')}
        />
      )}
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    player: { ...StyleSheet.absoluteFill, backgroundColor: fixedColors.black },
    stopButton: {
      position: 'absolute',
      top: space.xs,
      right: space.xs,
      borderRadius: radius.pill,
      backgroundColor: palette.backdrop,
    },
    controls: { position: 'absolute', left: space.sm, bottom: space.xs, alignItems: 'flex-start' },
  });
