import { fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { NativeVideoPlayer } from './NativeVideoPlayer';

jest.mock('react-native-video', () => 'Video');
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

const EMBED_URL = 'https://www.youtube-nocookie.com/embed/aaaaaaaaaaa?autoplay=1';
const FILE_URL = 'https://example.com/demo.mp4';
const REFERER_URL = 'https://cuelight.example';

function renderPlayer(embedUrl: string) {
  const onError = jest.fn();
  render(
    <NativeVideoPlayer
      embedUrl={embedUrl}
      refererUrl={REFERER_URL}
      title="Demo"
      onError={onError}
    />,
  );
  return { player: screen.getByLabelText('Demo'), onError };
}

describe('NativeVideoPlayer', () => {
  it('loads a hosted player with the Referer header', () => {
    const { player } = renderPlayer(EMBED_URL);
    expect(player.props.source).toEqual({ uri: EMBED_URL, headers: { Referer: REFERER_URL } });
  });

  it('plays a direct file in the system player', () => {
    expect(renderPlayer(FILE_URL).player.type).toBe('Video');
  });

  it.each([
    [EMBED_URL, 'error'],
    [EMBED_URL, 'httpError'],
    [EMBED_URL, 'contentProcessDidTerminate'],
    [EMBED_URL, 'renderProcessGone'],
    [FILE_URL, 'error'],
  ])('reports a failure of %s on the %s event', (embedUrl, eventName) => {
    const { player, onError } = renderPlayer(embedUrl);
    fireEvent(player, eventName);
    expect(onError).toHaveBeenCalledTimes(1);
  });

  it('allows navigation to the player page', () => {
    const { onShouldStartLoadWithRequest } = renderPlayer(EMBED_URL).player.props;
    expect(onShouldStartLoadWithRequest({ url: EMBED_URL, isTopFrame: true })).toBe(true);
  });

  it('opens any other page outside the app', () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
    const url = 'https://www.youtube.com/watch?v=aaaaaaaaaaa';
    const { onShouldStartLoadWithRequest } = renderPlayer(EMBED_URL).player.props;
    expect(onShouldStartLoadWithRequest({ url, isTopFrame: true })).toBe(false);
    expect(openUrl).toHaveBeenCalledWith(url);
  });

  it('refuses another page on Android, whose request has no isTopFrame', () => {
    jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
    const { onShouldStartLoadWithRequest } = renderPlayer(EMBED_URL).player.props;
    expect(onShouldStartLoadWithRequest({ url: 'https://www.youtube.com/' })).toBe(false);
  });
});
