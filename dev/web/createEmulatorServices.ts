import type { FirebaseServices } from '../../src/services/firebaseServices';
import { createFirebaseServices } from '../../web/src/shared/createFirebaseServices';
import type { FirebaseAppName } from '../../web/src/shared/WebEnvironment';
import { connectToEmulators } from '../connectToEmulators';
import type { StackAddresses } from '../stack/addresses';

/** Inlined by vite.config.ts. */
declare const STACK_ADDRESSES: StackAddresses;

export function createEmulatorServices(appName: FirebaseAppName): FirebaseServices {
  const services = createFirebaseServices(WEB_CONFIGURATION.firebaseOptions, appName);
  return connectToEmulators(services, STACK_ADDRESSES);
}
