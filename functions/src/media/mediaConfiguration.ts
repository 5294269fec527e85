import { mediaSecretSchema } from '@cuelight/domain/mediaTokens';
import * as z from 'zod';

const environmentSchema = z.object({
  MEDIA_URL: z.url().transform((url) => url.replace(/\/$/, '')),
  MEDIA_SECRET: mediaSecretSchema,
});

/** Read on use, because secrets are absent while the Firebase CLI analyses the code. */
export function getMediaConfiguration(): { mediaUrl: string; secret: string } {
  const variables = environmentSchema.parse(process.env);
  return { mediaUrl: variables.MEDIA_URL, secret: variables.MEDIA_SECRET };
}
