import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { browserLocalPersistence, initializeAuth, inMemoryPersistence } from 'firebase/auth';
import { initializeFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import type { FirebaseServices } from '../../../src/services/firebaseServices';
import { isWebKit } from './isWebKit';
import type { FirebaseAppName } from './WebEnvironment';

export function createFirebaseServices(
  options: FirebaseOptions,
  appName: FirebaseAppName,
): FirebaseServices {
  const app = initializeApp(options, appName);
  // Unlike getAuth, this loads no popup sign-in iframe. Memory serves browsers that block storage.
  const auth = initializeAuth(app, { persistence: [browserLocalPersistence, inMemoryPersistence] });
  // From Safari 26.4, WebKit can withhold the end of a streamed message until the server's next
  // keep-alive, 30 s later, and the SDK's own detection misses it (firebase-js-sdk issue 9789).
  const firestore = initializeFirestore(app, {
    experimentalForceLongPolling: isWebKit(navigator.userAgent),
  });
  return { app, auth, firestore, functions: getFunctions(app) };
}
