import { isValidMediaPrefix } from '@cuelight/domain/mediaPaths';
import { mediaPathSchema } from '@cuelight/domain/mediaTokens';
import { Router, json, type Request } from 'express';
import * as z from 'zod';

import type { Configuration } from './configuration';
import { HttpError } from './errors';
import type { MediaStorage } from './MediaStorage';
import { assertCanStore, assertFileExists } from './requestChecks';
import { getBearerToken, verifyToken } from './tokens';

const prefixSchema = z.string().refine(isValidMediaPrefix, 'prefix is not a media path');
const copyRequestSchema = z.object({
  sourcePath: mediaPathSchema,
  destinationPath: mediaPathSchema,
});

function getRequestedPath(request: Request): string {
  return request.path.slice('/files/'.length);
}

/** The routes that Cloud Functions call. They are mounted under `/service`. */
export function createServiceRoutes(storage: MediaStorage, configuration: Configuration): Router {
  const { secret, maxFileBytes } = configuration;
  const router = Router();

  router.use((request, _response, next) => {
    const { scope } = verifyToken(getBearerToken(request.get('authorization')), secret);
    if (scope !== 'service') {
      throw new HttpError(403, `token has scope ${scope}, expected service`);
    }
    next();
  });

  router.get('/files/*segments', async (request, response) => {
    const path = mediaPathSchema.parse(getRequestedPath(request));
    await assertFileExists(storage, path);
    storage.sendFile(path, response, 'no-store');
  });

  router.put('/files/*segments', async (request, response) => {
    const path = mediaPathSchema.parse(getRequestedPath(request));
    const contentLength = request.get('content-length');
    if (contentLength === undefined) {
      throw new HttpError(411, 'Content-Length is required');
    }
    await assertCanStore(storage, Number(contentLength), maxFileBytes);
    await storage.writeFile(path, request);
    response.sendStatus(204);
  });

  router.delete('/files/*segments', async (request, response) => {
    await storage.deletePrefix(prefixSchema.parse(getRequestedPath(request)));
    response.sendStatus(204);
  });

  router.post('/copies', json({ limit: '2kb' }), async (request, response) => {
    const { sourcePath, destinationPath } = copyRequestSchema.parse(request.body);
    await assertFileExists(storage, sourcePath);
    await storage.copyFile(sourcePath, destinationPath);
    response.sendStatus(204);
  });

  return router;
}
