import { renderAsync, screen } from '@testing-library/react-native';
import { App } from '../../../App';
import { createDevDependencies } from '../../../dev/createDevDependencies';
import { FakeMediaStore } from '../../../dev/FakeMediaStore';
import { createFakeDeviceDependencies } from '../../../dev/fakes/createFakeDeviceDependencies';
import { getInitialNavigationState, type LaunchOptions } from '../../../dev/preview/launchOptions';
import type { AppDependencies } from '../../../src/dependencies';
import { createClient } from '../clients';
import { signInPresenter, type Account } from '../presenters';
import { testStack } from '../testStack';

interface RenderAppOptions extends Pick<LaunchOptions, 'route'> {
  /** The app gets a client of its own, so a `Presenter` stays usable as a second device. */
  account?: Account;
  /** Uploads to the real media server, which a test needs if it converts or renders. */
  hasRealMediaStore?: boolean;
  /** Pass fakes that were set up before the app starts. */
  device?: ReturnType<typeof createFakeDeviceDependencies>;
  overrides?: Partial<AppDependencies>;
}

/** Renders the real app with fake devices, against the test stack's emulators. */
export async function renderApp({
  account,
  route,
  hasRealMediaStore = false,
  device = createFakeDeviceDependencies(),
  overrides,
}: RenderAppOptions = {}) {
  const firebase = account ? await signInPresenter(account) : createClient();
  const devDependencies = createDevDependencies(device, firebase, testStack);
  const fakeMediaStore = new FakeMediaStore(device.fileSystem, testStack.mediaUrl);
  const dependencies = {
    ...devDependencies,
    mediaStore: hasRealMediaStore ? devDependencies.mediaStore : fakeMediaStore,
    ...overrides,
  };
  await renderAsync(
    <App
      dependencies={dependencies}
      initialNavigationState={getInitialNavigationState({ route })}
    />,
  );

  /** Starts the app anew. Its storage, files and sign-in stay, as on a phone. */
  async function restartApp(): Promise<void> {
    await screen.unmountAsync();
    await renderAsync(<App dependencies={dependencies} />);
  }

  return { dependencies, fakeMediaStore, restartApp };
}
