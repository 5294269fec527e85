import { createSecretKey } from 'node:crypto';

import {
  MEDIA_TOKEN_ALGORITHM,
  mediaTokenClaimsSchema,
  type MediaTokenClaims,
} from '@cuelight/domain/mediaTokens';
import jsonwebtoken from 'jsonwebtoken';

import { HttpError } from './errors';

export function getBearerToken(authorizationHeader: string | null | undefined): string {
  return /^Bearer (.+)$/.exec(authorizationHeader ?? '')?.[1] ?? '';
}

/** Throws a 401 error unless `token` is unexpired and signed with `secret`. */
export function verifyToken(token: string, secret: string): MediaTokenClaims {
  try {
    const payload = jsonwebtoken.verify(token, createSecretKey(secret, 'utf8'), {
      algorithms: [MEDIA_TOKEN_ALGORITHM],
    });
    return mediaTokenClaimsSchema.parse(payload);
  } catch {
    throw new HttpError(401, 'token is missing, invalid or expired');
  }
}
