// The audience page imports this file, so it must not import zod. It also avoids `URL`, which
// React Native implements only in part.

import { MAX_URL_LENGTH } from './limits';

export type VideoLink =
  | { provider: 'youtube'; videoId: string; startSeconds: number }
  | { provider: 'vimeo'; videoId: string; unlistedHash: string | null; startSeconds: number }
  | { provider: 'file'; url: string };

export type HostedVideoLink = Exclude<VideoLink, { provider: 'file' }>;

// The host class has no `@`, so a URL with credentials does not match.
const URL_PATTERN =
  /^(https?:\/\/)?([a-z0-9.-]+)(?::\d{1,5})?(\/[^\s?#\\]*)?(?:\?([^\s#]*))?(?:#(\S*))?$/i;
const YOUTUBE_HOST_PATTERN = /^((www|m|music)\.)?(youtube\.com|youtube-nocookie\.com|youtu\.be)$/;
const YOUTUBE_PATH_PATTERN = /^(?:\/(?:shorts|embed|live|v))?\/([\w-]{11})\/?$/;
const YOUTUBE_ID_PATTERN = /^[\w-]{11}$/;
const VIMEO_HOST_PATTERN = /^((www|player)\.)?vimeo\.com$/;
const VIMEO_PATH_PATTERN =
  /^(?:\/video|\/manage\/videos|\/channels\/[\w-]+|\/(?:groups|showcase|album)\/[\w-]+\/videos?)?\/(\d+)(?:\/([0-9a-f]+))?\/?$/;
const VIMEO_HASH_PATTERN = /^[0-9a-f]+$/;
const VIDEO_FILE_PATTERN = /\.(mp4|m4v|mov|webm)$/i;
const START_TIME_PATTERN = /^(?:(\d{1,3})h)?(?:(\d{1,4})m)?(?:(\d{1,6})s?)?$/;

function getParameter(parameters: string, name: string): string | null {
  const entry = parameters.split('&').find((candidate) => candidate.startsWith(`${name}=`));
  return entry?.slice(name.length + 1) ?? null;
}

/** Reads `t` or `start` in the forms `90`, `90s` and `1h2m3s`. Anything else starts at 0. */
function parseStartSeconds(parameters: string): number {
  const startTime = getParameter(parameters, 't') ?? getParameter(parameters, 'start') ?? '';
  const [, hours = 0, minutes = 0, seconds = 0] = START_TIME_PATTERN.exec(startTime) ?? [];
  return Number(hours) * 3600 + Number(minutes) * 60 + Number(seconds);
}

function parseYouTubeLink(path: string, parameters: string): VideoLink | null {
  const videoId = /^\/watch\/?$/.test(path)
    ? getParameter(parameters, 'v')
    : YOUTUBE_PATH_PATTERN.exec(path)?.[1];
  if (!videoId || !YOUTUBE_ID_PATTERN.test(videoId)) {
    return null;
  }
  return { provider: 'youtube', videoId, startSeconds: parseStartSeconds(parameters) };
}

function parseVimeoLink(path: string, parameters: string): VideoLink | null {
  const [, videoId, pathHash] = VIMEO_PATH_PATTERN.exec(path) ?? [];
  const unlistedHash = pathHash ?? getParameter(parameters, 'h');
  if (!videoId || (unlistedHash !== null && !VIMEO_HASH_PATTERN.test(unlistedHash))) {
    return null;
  }
  return { provider: 'vimeo', videoId, unlistedHash, startSeconds: parseStartSeconds(parameters) };
}

/** Parses a typed, pasted or stored link. Returns null if it names no video that can be played. */
export function parseVideoLink(text: string): VideoLink | null {
  const url = text.trim();
  const match = url.length <= MAX_URL_LENGTH ? URL_PATTERN.exec(url) : null;
  if (!match) {
    return null;
  }
  const [, scheme, host = '', path = '', query = '', fragment = ''] = match;
  const parameters = `${query}&${fragment}`;
  if (YOUTUBE_HOST_PATTERN.test(host.toLowerCase())) {
    return parseYouTubeLink(path, parameters);
  }
  if (VIMEO_HOST_PATTERN.test(host.toLowerCase())) {
    return parseVimeoLink(path, parameters);
  }
  if (VIDEO_FILE_PATTERN.test(path)) {
    return { provider: 'file', url: scheme ? url : `https://${url}` };
  }
  return null;
}

/** The canonical URL of a link, which is what a slide stores. `parseVideoLink` reverses it. */
export function getVideoPageUrl(link: VideoLink): string {
  switch (link.provider) {
    case 'youtube': {
      const start = link.startSeconds > 0 ? `&t=${link.startSeconds}` : '';
      return `https://www.youtube.com/watch?v=${link.videoId}${start}`;
    }
    case 'vimeo': {
      const hash = link.unlistedHash === null ? '' : `/${link.unlistedHash}`;
      const start = link.startSeconds > 0 ? `#t=${link.startSeconds}s` : '';
      return `https://vimeo.com/${link.videoId}${hash}${start}`;
    }
    case 'file':
      return link.url;
  }
}

/**
 * The URL for an iframe or web view. It plays at once, so load it when the user presses play.
 * YouTube refuses a request that has no Referer header (error 153).
 */
export function getVideoEmbedUrl(link: HostedVideoLink): string {
  if (link.provider === 'youtube') {
    const options = `autoplay=1&playsinline=1&rel=0&enablejsapi=1&start=${link.startSeconds}`;
    return `https://www.youtube-nocookie.com/embed/${link.videoId}?${options}`;
  }
  const hash = link.unlistedHash === null ? '' : `h=${link.unlistedHash}&`;
  const options = `${hash}autoplay=1&playsinline=1&dnt=1`;
  return `https://player.vimeo.com/video/${link.videoId}?${options}#t=${link.startSeconds}s`;
}
