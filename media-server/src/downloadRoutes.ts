import { extname } from 'node:path';

import { isPublicMediaPath } from '@cuelight/domain/mediaPaths';
import { mediaPathSchema } from '@cuelight/domain/mediaTokens';
import { Router } from 'express';
import { LRUCache } from 'lru-cache';

import type { Configuration } from './configuration';
import { HttpError } from './errors';
import type { MediaStorage } from './MediaStorage';
import { assertFileExists } from './requestChecks';
import { verifyToken } from './tokens';

const PUBLIC_CACHE_CONTROL = 'public, max-age=31536000, immutable';
const PRIVATE_CACHE_CONTROL = 'private, no-cache';
const IMAGE_CACHE_BYTES = 8 * 1024 * 1024;

function assertDownloadAllowed(path: string, token: unknown, secret: string): void {
  const claims = verifyToken(typeof token === 'string' ? token : '', secret);
  if (claims.scope !== 'download' || claims.path !== path) {
    throw new HttpError(403, `token does not permit a download of path ${path}`);
  }
}

export function createDownloadRoutes(storage: MediaStorage, { secret }: Configuration): Router {
  // A whole room requests the same slide at once. Its responses share one buffer, where a file
  // stream for each would allocate a thousand. Images are immutable, so an entry is never stale.
  const imageCache = new LRUCache<string, Buffer>({
    maxSize: IMAGE_CACHE_BYTES,
    sizeCalculation: (image) => Math.max(image.length, 1),
    fetchMethod: (path) => storage.readFile(path),
    // Eviction must not fail the requests that wait for an entry.
    ignoreFetchAbort: true,
  });

  return Router().get('/files/*segments', async (request, response) => {
    const path = mediaPathSchema.parse(request.path.slice('/files/'.length));
    const isPublic = isPublicMediaPath(path);
    if (!isPublic) {
      assertDownloadAllowed(path, request.query.token, secret);
    }
    await assertFileExists(storage, path);

    if (isPublic && request.get('range') === undefined) {
      const image = await imageCache.forceFetch(path);
      response.type(extname(path)).set('Cache-Control', PUBLIC_CACHE_CONTROL).end(image);
    } else {
      storage.sendFile(path, response, isPublic ? PUBLIC_CACHE_CONTROL : PRIVATE_CACHE_CONTROL);
    }
  });
}
