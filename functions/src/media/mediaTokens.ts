import { createSecretKey } from 'node:crypto';
import { MEDIA_TOKEN_ALGORITHM, type MediaTokenClaims } from '@cuelight/domain/mediaTokens';
import jsonwebtoken from 'jsonwebtoken';
import { getMediaSecret } from './mediaConfiguration';

const SERVICE_TOKEN_LIFETIME_SECONDS = 5 * 60;
// A client renews it during a longer upload, which checks the deck or recording again.
const UPLOAD_TOKEN_LIFETIME_SECONDS = 15 * 60;
// Covers the longest recording, watched at half speed with breaks.
const DOWNLOAD_TOKEN_LIFETIME_SECONDS = 6 * 60 * 60;

function signToken(claims: MediaTokenClaims, lifetimeSeconds: number): string {
  return jsonwebtoken.sign(claims, createSecretKey(getMediaSecret(), 'utf8'), {
    algorithm: MEDIA_TOKEN_ALGORITHM,
    expiresIn: lifetimeSeconds,
  });
}

export function createServiceToken(): string {
  return signToken({ scope: 'service' }, SERVICE_TOKEN_LIFETIME_SECONDS);
}

export function createUploadToken(path: string, size: number): string {
  return signToken({ scope: 'upload', path, size }, UPLOAD_TOKEN_LIFETIME_SECONDS);
}

export function createDownloadToken(
  path: string,
  lifetimeSeconds = DOWNLOAD_TOKEN_LIFETIME_SECONDS,
): string {
  return signToken({ scope: 'download', path }, lifetimeSeconds);
}
