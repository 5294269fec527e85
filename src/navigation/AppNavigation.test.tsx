import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { signOut } from 'firebase/auth';
import { disableNetwork } from 'firebase/firestore';

import { getAdminAuth } from '../../functions/src/core/firebaseAdmin';
import { renderApp } from '../../test/support/jest/renderApp';
import {
  failHttpRequests,
  findLibraryHeading,
  pressButton,
} from '../../test/support/jest/signInSteps';
import { createAccount, createEmailAddress } from '../../test/support/presenters';
import { getAccountDirectories } from '../services/accountDirectories';

async function readStoredText(): Promise<string> {
  const keys = await AsyncStorage.getAllKeys();
  return (await Promise.all(keys.map((key) => AsyncStorage.getItem(key)))).join();
}

async function renderAppWithStoredProfile() {
  const account = await createAccount({ displayName: 'Stored Name' });
  const app = await renderApp({ account });
  await findLibraryHeading();
  await waitFor(async () => expect(await readStoredText()).toContain('Stored Name'));
  return { ...app, account };
}

afterEach(() => jest.restoreAllMocks());

describe('a signed-in user', () => {
  it('stays signed in after a restart with no server reachable', async () => {
    const { dependencies, restartApp } = await renderAppWithStoredProfile();
    failHttpRequests();
    await act(() => disableNetwork(dependencies.firebase.firestore));

    await restartApp();
    expect(await findLibraryHeading()).toBeOnTheScreen();
  });

  it('can try again when the profile could not be created', async () => {
    const credentials = { email: createEmailAddress(), password: 'a-long-password' };
    const { uid } = await getAdminAuth().createUser(credentials);
    const realFetch = globalThis.fetch;
    const outage = jest
      .spyOn(globalThis, 'fetch')
      .mockImplementation((url, options) =>
        String(url).endsWith('/presenterApi')
          ? Promise.reject(new TypeError('Network request failed'))
          : realFetch(url, options),
      );
    await renderApp({ account: { uid, ...credentials } });
    await screen.findByText('Couldn’t open your account');

    outage.mockRestore();
    await pressButton('Try again');
    expect(await findLibraryHeading()).toBeOnTheScreen();
  });
});

describe('signing out', () => {
  it('removes the data of the account from storage', async () => {
    const { dependencies, account } = await renderAppWithStoredProfile();
    await act(() => signOut(dependencies.firebase.auth));
    await screen.findByRole('button', { name: 'Sign in' });
    await waitFor(async () => expect(await readStoredText()).not.toContain(account.uid));
  });

  it('deletes the files of the account', async () => {
    const account = await createAccount();
    const { fileSystem, firebase } = (await renderApp({ account })).dependencies;
    await findLibraryHeading();
    const { documentDirectory } = getAccountDirectories(fileSystem, account.uid);
    await fileSystem.createDirectory(documentDirectory);

    await act(() => signOut(firebase.auth));
    await waitFor(async () => expect(await fileSystem.hasPath(documentDirectory)).toBe(false));
  });
});
