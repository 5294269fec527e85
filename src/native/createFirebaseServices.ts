import AsyncStorage from '@react-native-async-storage/async-storage';
import { initializeApp, type FirebaseOptions } from 'firebase/app';
import {
  getReactNativePersistence,
  initializeAuth,
  type Persistence,
  type ReactNativeAsyncStorage,
} from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';

import type { FirebaseServices } from '../services/firebaseServices';

// The package exports this function to React Native, but its shared typings leave it out.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}

/**
 * `getFunctions` takes a region or a URL, and detects a region by `new URL()` throwing. React
 * Native's `URL` does not throw, so with a region, even the default one, requests have no host.
 */
function getFunctionsOrigin({ projectId }: FirebaseOptions): string {
  return `https://us-central1-${projectId}.cloudfunctions.net`;
}

export function createFirebaseServices(options: FirebaseOptions): FirebaseServices {
  const app = initializeApp(options);
  return {
    app,
    auth: initializeAuth(app, { persistence: getReactNativePersistence(AsyncStorage) }),
    firestore: getFirestore(app),
    functions: getFunctions(app, getFunctionsOrigin(options)),
  };
}
