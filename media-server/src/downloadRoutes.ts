import { isPublicMediaPath } from '@cuelight/domain/mediaPaths';
import { mediaPathSchema } from '@cuelight/domain/mediaTokens';
import { Router } from 'express';

import type { Configuration } from './configuration';
import { HttpError } from './errors';
import type { MediaStorage } from './MediaStorage';
import { assertFileExists } from './requestChecks';
import { verifyToken } from './tokens';

const PUBLIC_CACHE_CONTROL = 'public, max-age=31536000, immutable';
const PRIVATE_CACHE_CONTROL = 'private, no-cache';

export function createDownloadRoutes(storage: MediaStorage, { secret }: Configuration): Router {
  return Router().get('/files/*segments', async (request, response) => {
    const path = mediaPathSchema.parse(request.path.slice('/files/'.length));
    const isPublic = isPublicMediaPath(path);
    if (!isPublic) {
      const { token } = request.query;
      const claims = verifyToken(typeof token === 'string' ? token : '', secret);
      if (claims.scope !== 'download' || claims.path !== path) {
        throw new HttpError(403, `token does not permit a download of path ${path}`);
      }
    }
    await assertFileExists(storage, path);
    storage.sendFile(path, response, isPublic ? PUBLIC_CACHE_CONTROL : PRIVATE_CACHE_CONTROL);
  });
}
