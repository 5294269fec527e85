import * as z from 'zod';

import { parseMediaPath } from './mediaPaths';

export const MEDIA_TOKEN_ALGORITHM = 'HS256';

export const mediaSecretSchema = z.string().min(32);

export const mediaPathSchema = z
  .string()
  .refine((path) => parseMediaPath(path) !== null, 'path is not a media file path');

/** The claims of the JSON Web Tokens that functions sign and the media server verifies. */
export const mediaTokenClaimsSchema = z.discriminatedUnion('scope', [
  z.object({ scope: z.literal('upload'), path: mediaPathSchema, size: z.int().positive() }),
  z.object({ scope: z.literal('download'), path: mediaPathSchema }),
  z.object({ scope: z.literal('service') }),
]);

export type MediaTokenClaims = z.infer<typeof mediaTokenClaimsSchema>;
