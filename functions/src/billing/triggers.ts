import { onRequest } from 'firebase-functions/https';
import { onMessagePublished } from 'firebase-functions/pubsub';
import { onSchedule } from 'firebase-functions/scheduler';
import { handleAppStoreNotification, handlePlayNotification } from './notifications';
import { recheckPurchases } from './recheckPurchases';

export const receiveAppStoreNotification = onRequest(
  { maxInstances: 5 },
  async (request, response) => {
    response.sendStatus(await handleAppStoreNotification(request.body));
  },
);

export const receivePlayNotification = onMessagePublished(
  { topic: 'play-notifications', retry: true },
  (event) => handlePlayNotification(event.data.message.json),
);

export const sweepPurchases = onSchedule(
  { schedule: 'every 15 minutes', timeoutSeconds: 540 },
  recheckPurchases,
);
