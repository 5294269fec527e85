import { Linking, StyleSheet } from 'react-native';
import { WebView, type WebViewProps } from 'react-native-webview';

import type { EmbeddedVideoPlayerProps } from '../services/device/EmbeddedVideoPlayer';

function removeQueryAndFragment(url: string): string {
  return url.replace(/[?#].*$/, '');
}

export function WebViewVideoPlayer({
  embedUrl,
  refererUrl,
  title,
  onError,
}: EmbeddedVideoPlayerProps) {
  // Links in the player, such as "Watch on YouTube", open outside the app.
  const shouldStartLoad: WebViewProps['onShouldStartLoadWithRequest'] = ({ url, isTopFrame }) => {
    // Android omits `isTopFrame`, and does not ask about a subframe's http or https URLs.
    const isSubframe = isTopFrame === false;
    if (isSubframe || removeQueryAndFragment(url) === removeQueryAndFragment(embedUrl)) {
      return true;
    }
    if (url.startsWith('https://')) {
      Linking.openURL(url).catch(onError);
    }
    return false;
  };

  return (
    <WebView
      source={{ uri: embedUrl, headers: { Referer: refererUrl } }}
      accessibilityLabel={title}
      style={styles.webView}
      // The library hands other origins to the operating system before it calls shouldStartLoad.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={shouldStartLoad}
      allowsFullscreenVideo
      allowsInlineMediaPlayback
      mediaPlaybackRequiresUserAction={false}
      scrollEnabled={false}
      onError={() => onError()}
      onHttpError={() => onError()}
      onContentProcessDidTerminate={() => onError()}
      onRenderProcessGone={() => onError()}
    />
  );
}

const styles = StyleSheet.create({
  // The slide image stays visible until the player has painted.
  webView: { backgroundColor: 'transparent' },
});
