import type { WebEnvironment } from './WebEnvironment';

export const productionEnvironment: WebEnvironment = {
  mediaUrl: WEB_CONFIGURATION.mediaUrl,
  async connectFirebase(appName) {
    const { createFirebaseServices } = await import('./createFirebaseServices');
    return createFirebaseServices(WEB_CONFIGURATION.firebaseOptions, appName);
  },
};
