import { signInWithEmailAndPassword } from 'firebase/auth';
import { createRoot } from 'react-dom/client';
import { App } from '../../App';
import { createFirebaseServices } from '../../web/src/shared/createFirebaseServices';
import { connectToEmulators } from '../connectToEmulators';
import { createDevDependencies } from '../createDevDependencies';
import { FIREBASE_OPTIONS, getStackAddresses } from '../stack/addresses';
import { createBrowserDeviceDependencies } from './adapters/createBrowserDeviceDependencies';
import { getInitialNavigationState, parsePreviewLaunchUrl } from './launchOptions';

/** Inlined by vite.config.mts. */
declare const PORT_OFFSET: number;

async function startPreview(): Promise<void> {
  const addresses = getStackAddresses(location.hostname, PORT_OFFSET);
  const firebase = connectToEmulators(
    createFirebaseServices(FIREBASE_OPTIONS, 'presenter'),
    addresses,
  );

  const launchOptions = parsePreviewLaunchUrl(location.href);
  if (launchOptions.account) {
    const { email, password } = launchOptions.account;
    await signInWithEmailAndPassword(firebase.auth, email, password);
  }
  // Without the options in the address, a reload behaves like a restart of the app.
  const url = new URL(location.href);
  url.searchParams.delete('launch');
  history.replaceState(null, '', url);

  const dependencies = createDevDependencies(
    createBrowserDeviceDependencies(),
    firebase,
    addresses,
  );
  Object.assign(dependencies.billing, launchOptions.billing);

  const rootElement = document.createElement('div');
  rootElement.id = 'root';
  document.body.append(rootElement);
  // A crash that the app's error boundary catches should still fail a browser test.
  createRoot(rootElement, { onCaughtError: (error) => reportError(error) }).render(
    <App
      dependencies={dependencies}
      initialNavigationState={getInitialNavigationState(launchOptions)}
    />,
  );
}

void startPreview();
