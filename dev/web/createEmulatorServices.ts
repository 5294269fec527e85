import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import type { FirebaseServices } from '../../src/services/firebaseServices';
import { createFirebaseServices } from '../../web/src/shared/createFirebaseServices';
import type { FirebaseAppName } from '../../web/src/shared/WebEnvironment';
import type { StackAddresses } from '../stack/addresses';

/** Inlined by vite.config.ts. */
declare const STACK_ADDRESSES: StackAddresses;

export function createEmulatorServices(appName: FirebaseAppName): FirebaseServices {
  const { host, ports, authUrl } = STACK_ADDRESSES;
  const services = createFirebaseServices(WEB_CONFIGURATION.firebaseOptions, appName);
  connectAuthEmulator(services.auth, authUrl, { disableWarnings: true });
  connectFirestoreEmulator(services.firestore, host, ports.firestore);
  connectFunctionsEmulator(services.functions, host, ports.functions);
  return services;
}
