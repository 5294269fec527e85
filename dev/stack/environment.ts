import { PROJECT_ID } from './addresses';
import type { LocalStack } from './localStack';

export const MEDIA_SECRET = 'local-media-secret-not-for-production';

/** The functions' configuration, which points them at the stack's own servers. */
export function getFunctionsEnvironment(stack: LocalStack): Record<string, string> {
  return {
    WEB_URL: stack.webUrl,
    MEDIA_URL: stack.mediaUrl,
    MEDIA_SECRET,
    SMTP_URL: `smtp://${stack.host}:${stack.ports.smtp}`,
    MAIL_FROM: 'Cuelight <hello@cuelight.test>',
    YOUTUBE_OEMBED_URL: `${stack.videoProviderUrl}/youtube/oembed`,
    VIMEO_OEMBED_URL: `${stack.videoProviderUrl}/vimeo/oembed`,
    VIDEO_TRUSTED_ORIGINS: stack.videoProviderUrl,
  };
}

export function getMediaServerEnvironment(stack: LocalStack): Record<string, string> {
  return {
    MEDIA_HOST: stack.host,
    MEDIA_PORT: String(stack.ports.media),
    MEDIA_DATA_DIRECTORY: stack.mediaDirectory,
    MEDIA_SECRET,
  };
}

/** Points the Admin SDK at the emulators. */
export function getAdminEnvironment(stack: LocalStack): Record<string, string> {
  return {
    GCLOUD_PROJECT: PROJECT_ID,
    FIREBASE_AUTH_EMULATOR_HOST: `${stack.host}:${stack.ports.auth}`,
    FIRESTORE_EMULATOR_HOST: `${stack.host}:${stack.ports.firestore}`,
    METADATA_SERVER_DETECTION: 'none',
  };
}

/** Tells a child process, such as Vite or the seed, which stack it belongs to. */
export function getSelectionEnvironment(stack: LocalStack): Record<string, string> {
  return {
    CUELIGHT_HOST: stack.host,
    CUELIGHT_PORT_OFFSET: String(stack.portOffset),
    CUELIGHT_VITE_CACHE_DIRECTORY: stack.viteCacheDirectory,
  };
}
