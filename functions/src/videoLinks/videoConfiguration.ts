import type { HostedVideoLink } from '@cuelight/domain/videoLinks';
import * as z from 'zod';
import { readEnvironment } from '../core/configuration';

/** In production: https://www.youtube.com/oembed and https://vimeo.com/api/oembed.json. */
export function getOEmbedUrl(provider: HostedVideoLink['provider']): string {
  const variables = readEnvironment({ YOUTUBE_OEMBED_URL: z.url(), VIMEO_OEMBED_URL: z.url() });
  return provider === 'youtube' ? variables.YOUTUBE_OEMBED_URL : variables.VIMEO_OEMBED_URL;
}

/** A trusted origin may be on a private network and may use plain HTTP. By default none is. */
export function isTrustedOrigin(url: string): boolean {
  const variables = readEnvironment({ VIDEO_TRUSTED_ORIGINS: z.string().default('') });
  const origins = variables.VIDEO_TRUSTED_ORIGINS.split(',').map((origin) => origin.trim());
  return origins.includes(new URL(url).origin);
}
