import { PageFailure, renderPage } from './renderPage';
import type { ComponentType } from 'preact';
import type { FirebaseServices } from '../../../src/services/firebaseServices';
import type { FirebaseAppName, WebEnvironment } from './WebEnvironment';

/** Renders a page that needs Firebase from the start, or an error if the SDK does not load. */
export async function renderConnectedPage(
  environment: WebEnvironment,
  appName: FirebaseAppName,
  Page: ComponentType<{ firebase: FirebaseServices }>,
): Promise<void> {
  try {
    renderPage(environment, <Page firebase={await environment.connectFirebase(appName)} />);
  } catch (error) {
    console.error(error);
    renderPage(environment, <PageFailure />);
  }
}
