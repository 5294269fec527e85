import { once } from 'node:events';
import type { Server } from 'node:http';
import express from 'express';
import { createAppStoreRoutes } from './appStoreRoutes';
import { createPlayStoreRoutes } from './playStoreRoutes';
import {
  parseFakePurchaseToken,
  storeSubscriptionSchema,
  type StoreSubscription,
} from './storeSubscriptions';

/**
 * Stands in for the server APIs of both stores. It knows every purchase of `FakeBilling`, and
 * `PUT /subscriptions/{purchaseToken}` adds or changes a subscription.
 */
export async function startStoreServer(address: { host: string; port: number }): Promise<Server> {
  const subscriptions = new Map<string, StoreSubscription>();

  function findSubscription(purchaseToken: string): StoreSubscription | undefined {
    const subscription = subscriptions.get(purchaseToken) ?? parseFakePurchaseToken(purchaseToken);
    if (subscription) subscriptions.set(purchaseToken, subscription);
    return subscription;
  }

  const app = express();
  app.use(createAppStoreRoutes(findSubscription), createPlayStoreRoutes(findSubscription));
  // The App Store's production environment, which knows no sandbox purchase.
  app.use(
    '/production',
    createAppStoreRoutes(() => undefined),
  );
  // The same environment before the app's first release.
  app.use('/unreleased', (_request, response) => response.sendStatus(401));
  app.get('/subscriptions/:purchaseToken', (request, response) => {
    response.json(findSubscription(request.params.purchaseToken) ?? null);
  });
  app.put('/subscriptions/:purchaseToken', express.json(), (request, response) => {
    subscriptions.set(request.params.purchaseToken, storeSubscriptionSchema.parse(request.body));
    response.sendStatus(204);
  });

  const server = app.listen(address.port, address.host);
  await once(server, 'listening');
  return server;
}
