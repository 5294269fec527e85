import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import type { FirebaseServices } from '../src/services/firebaseServices';
import type { StackAddresses } from './stack/addresses';

/** Call it straight after creating `services`, before anything uses them. */
export function connectToEmulators(
  services: FirebaseServices,
  { authUrl, host, ports }: StackAddresses,
): FirebaseServices {
  connectAuthEmulator(services.auth, authUrl, { disableWarnings: true });
  connectFirestoreEmulator(services.firestore, host, ports.firestore);
  connectFunctionsEmulator(services.functions, host, ports.functions);
  return services;
}
