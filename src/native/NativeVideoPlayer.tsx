import { parseVideoLink } from '@cuelight/domain/videoLinks';
import { StyleSheet } from 'react-native';
import Video from 'react-native-video';

import type { EmbeddedVideoPlayerProps } from '../services/device/EmbeddedVideoPlayer';
import { WebViewVideoPlayer } from './WebViewVideoPlayer';

/** Plays a direct video file in the system player, and a YouTube or Vimeo page in a web view. */
export function NativeVideoPlayer(props: EmbeddedVideoPlayerProps) {
  const { embedUrl, title, onError } = props;
  if (parseVideoLink(embedUrl)?.provider !== 'file') {
    return <WebViewVideoPlayer {...props} />;
  }
  return (
    <Video
      source={{ uri: embedUrl }}
      accessibilityLabel={title}
      style={styles.video}
      resizeMode="contain"
      controls
      onError={() => onError()}
    />
  );
}

const styles = StyleSheet.create({
  video: { flex: 1 },
});
