import type { FirebaseOptions } from 'firebase/app';
import type { FirebaseServices } from '../../../src/services/firebaseServices';

export interface WebConfiguration {
  firebaseOptions: FirebaseOptions;
  mediaUrl: string;
  /** Who runs this deployment, as the privacy policy and the terms name them. */
  operator: { name: string; email: string };
}

declare global {
  /** Validated and inlined by the build. */
  const WEB_CONFIGURATION: WebConfiguration;
}

/** Auth stores one user per app name, so a sign-in on one page never replaces another's. */
export type FirebaseAppName = 'audience' | 'projector' | 'presenter' | 'account';

/** What a page's entry point hands to its `start…Page` function. */
export interface WebEnvironment {
  mediaUrl: string;
  /** Downloads the Firebase SDK and creates the named app. Call it once per page load. */
  connectFirebase(appName: FirebaseAppName): Promise<FirebaseServices>;
}
