import { mediaSecretSchema } from '@cuelight/domain/mediaTokens';
import { baseUrlSchema, readEnvironment } from '../core/configuration';

export function getMediaUrl(): string {
  return readEnvironment({ MEDIA_URL: baseUrlSchema }).MEDIA_URL;
}

export function getMediaSecret(): string {
  return readEnvironment({ MEDIA_SECRET: mediaSecretSchema }).MEDIA_SECRET;
}
