export interface EmbeddedVideoPlayerProps {
  /** The address of a YouTube or Vimeo player page. */
  embedUrl: string;
  /** Sent as the Referer, without which YouTube refuses to play. */
  refererUrl: string;
  /** The video's title, for screen readers. */
  title: string;
  /** The player page could not be loaded. */
  onError: () => void;
}
