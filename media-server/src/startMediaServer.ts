import { once } from 'node:events';
import { createServer, type Server } from 'node:http';

import cors from 'cors';
import express, { type Express } from 'express';

import type { Configuration } from './configuration';
import { DiskStorage } from './DiskStorage';
import { createDownloadRoutes } from './downloadRoutes';
import { sendErrorResponse } from './errors';
import type { MediaStorage } from './MediaStorage';
import { createRateLimiter } from './rateLimits';
import { createServiceRoutes } from './serviceRoutes';
import { createUploadRoutes } from './uploadRoutes';

const HOUR_MS = 60 * 60 * 1000;
export const UPLOAD_EXPIRY_MS = 7 * 24 * HOUR_MS;

// Longer than the idle timeout of clients and proxies, so they never reuse a closing connection.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
// A whole room connects at once; Node's default of 511 would make the rest wait for a retransmit.
const CONNECTION_BACKLOG = 4_096;

function createApp(storage: MediaStorage, configuration: Configuration): Express {
  const limitAddressRate = createRateLimiter(configuration.addressRequestsPerMinute);
  const app = express();
  app.disable('x-powered-by');
  app.set('trust proxy', configuration.trustedProxyCount);

  // Every origin is allowed, because tokens authorise requests and no cookie is used.
  app.use(cors({ exposedHeaders: ['Content-Range', 'Accept-Ranges'], maxAge: 86_400 }));
  app.use(async (request, response, next) => {
    response.set('X-Content-Type-Options', 'nosniff');
    await limitAddressRate(request.ip ?? 'disconnected');
    next();
  });

  app.get('/health', (_request, response) => {
    response.sendStatus(200);
  });
  app.use(createDownloadRoutes(storage, configuration));
  app.use(createUploadRoutes(storage, configuration));
  app.use('/service', createServiceRoutes(storage, configuration));
  app.use(sendErrorResponse);
  return app;
}

export async function startMediaServer(configuration: Configuration): Promise<Server> {
  const { dataDirectory, reservedDiskBytes, port, host } = configuration;
  const storage = await DiskStorage.create(dataDirectory, reservedDiskBytes);
  const sweepUploads = () =>
    storage
      .deleteAbandonedUploads(Date.now() - UPLOAD_EXPIRY_MS)
      .catch((error: unknown) => console.error('Deleting abandoned uploads failed', error));
  await sweepUploads();

  const server = createServer(
    { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    createApp(storage, configuration),
  );
  await once(server.listen({ port, host, backlog: CONNECTION_BACKLOG }), 'listening');

  const sweepTimer = setInterval(sweepUploads, HOUR_MS);
  server.on('close', () => clearInterval(sweepTimer));
  return server;
}
