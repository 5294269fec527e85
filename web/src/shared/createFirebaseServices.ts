import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { browserLocalPersistence, initializeAuth, inMemoryPersistence } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import type { FirebaseServices } from '../../../src/services/firebaseServices';
import type { FirebaseAppName } from './WebEnvironment';

export function createFirebaseServices(
  options: FirebaseOptions,
  appName: FirebaseAppName,
): FirebaseServices {
  const app = initializeApp(options, appName);
  // Unlike getAuth, this loads no popup sign-in iframe. Memory serves browsers that block storage.
  const auth = initializeAuth(app, { persistence: [browserLocalPersistence, inMemoryPersistence] });
  return { app, auth, firestore: getFirestore(app), functions: getFunctions(app) };
}
