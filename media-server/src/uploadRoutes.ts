import { getTusUploadId, parseMediaPath } from '@cuelight/domain/mediaPaths';
import { ERRORS, Server as TusServer } from '@tus/server';
import { Router, type RequestHandler } from 'express';

import type { Configuration } from './configuration';
import { HttpError, createStorageFullError, toHttpError } from './errors';
import type { MediaStorage } from './MediaStorage';
import { createRateLimiter } from './rateLimits';
import { assertCanStore } from './requestChecks';
import { getBearerToken, verifyToken } from './tokens';

/** The tus endpoint. An upload token permits one path and one exact size. */
export function createUploadRoutes(storage: MediaStorage, configuration: Configuration): Router {
  const { secret, maxFileBytes } = configuration;
  const limitOwnerRate = createRateLimiter(configuration.uploadRequestsPerMinute);

  function getUploadClaims(request: Request) {
    const claims = verifyToken(getBearerToken(request.headers.get('authorization')), secret);
    if (claims.scope !== 'upload') {
      throw new HttpError(403, `token has scope ${claims.scope}, expected upload`);
    }
    return claims;
  }

  const tusServer = new TusServer({
    path: '/uploads',
    datastore: storage.uploadStore,
    relativeLocation: true,
    namingFunction: (request) => getTusUploadId(getUploadClaims(request).path),

    async onIncomingRequest(request, uploadId) {
      const { path } = getUploadClaims(request);
      if (uploadId !== getTusUploadId(path)) {
        throw new HttpError(403, `token does not permit upload ${uploadId}`);
      }
      await limitOwnerRate(parseMediaPath(path)?.ownerId ?? path);
      if (request.method === 'PATCH') {
        await assertCanStore(storage, Number(request.headers.get('content-length')), maxFileBytes);
      }
    },

    async onUploadCreate(request, upload) {
      const { path, size } = getUploadClaims(request);
      if (upload.size !== size) {
        throw new HttpError(403, `Upload-Length is ${upload.size}, but token permits ${size}`);
      }
      if (await storage.hasFile(path)) {
        throw new HttpError(409, `A file already exists at path ${path}`);
      }
      await assertCanStore(storage, size, maxFileBytes);
      return {};
    },

    async onUploadFinish(request) {
      // The token may have expired while the last chunk arrived; the client then repeats the
      // request with a new token and an empty body.
      await storage.commitUpload(getUploadClaims(request).path);
      return {};
    },

    async onResponseError(request, error) {
      // FileStore reports every failed write alike, so the free space tells the cause.
      const isDiskFull = error === ERRORS.FILE_WRITE_ERROR && !(await storage.hasSpaceFor(0));
      const httpError = isDiskFull ? createStorageFullError() : toHttpError(error);
      if (httpError) {
        return { status_code: httpError.status, body: httpError.message };
      }
      if (error instanceof Error) {
        console.error(`${request.method} ${request.url} failed`, error);
        return ERRORS.UNKNOWN_ERROR;
      }
      return error;
    },
  });

  const handleTusRequest: RequestHandler = (request, response) =>
    tusServer.handle(request, response);

  // GET is not routed, because tus would serve the uploaded bytes.
  return Router()
    .post('/uploads', handleTusRequest)
    .head('/uploads/:uploadId', handleTusRequest)
    .patch('/uploads/:uploadId', handleTusRequest);
}
