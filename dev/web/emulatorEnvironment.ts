import { productionEnvironment } from '../../web/src/shared/productionEnvironment';
import type { WebEnvironment } from '../../web/src/shared/WebEnvironment';

export const emulatorEnvironment: WebEnvironment = {
  mediaUrl: productionEnvironment.mediaUrl,
  async connectFirebase(appName) {
    const { createEmulatorServices } = await import('./createEmulatorServices');
    return createEmulatorServices(appName);
  },
};
