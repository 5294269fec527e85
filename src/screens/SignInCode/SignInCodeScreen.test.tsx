import { getSignInAppUrl } from '@cuelight/domain/signIn';
import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { getAdminAuth } from '../../../functions/src/core/firebaseAdmin';
import { createSignInCode } from '../../../functions/src/signIn/signInCodes';
import { renderApp } from '../../../test/support/jest/renderApp';
import {
  fillField,
  findLibraryHeading,
  pressButton,
  renderSignInScreen,
} from '../../../test/support/jest/signInSteps';
import { waitForSignInMail } from '../../../test/support/mail';
import {
  createAccount,
  createEmailAddress,
  signInPresenter,
} from '../../../test/support/presenters';

async function requestLink(email: string) {
  await renderSignInScreen();
  await fillField('E-mail', email);
  await pressButton('E-mail me a sign-in link');
  await screen.findByRole('heading', { name: 'Check your e-mail' });
  return waitForSignInMail(email);
}

async function submitCode(code: string) {
  await fillField('Code', code);
  await pressButton('Sign in');
}

async function openLink(url: string) {
  const listeners = jest
    .mocked(Linking.addEventListener)
    .mock.calls.map(([, listener]) => listener);
  await act(async () => listeners.forEach((listener) => listener({ url })));
}

async function launchAppWithLink(email: string) {
  const url = getSignInAppUrl({ email, code: await createSignInCode(email) });
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(url);
  return renderApp();
}

describe('signing in with a link', () => {
  it('accepts the code typed in lower case', async () => {
    const { code } = await requestLink(createEmailAddress());
    await submitCode(code.toLowerCase());
    expect(await findLibraryHeading()).toBeOnTheScreen();
  });

  it('signs in at once when the requested link is opened', async () => {
    const { url } = await requestLink(createEmailAddress());
    await openLink(url);
    expect(await findLibraryHeading()).toBeOnTheScreen();
  });

  it('shows a wrong code inline', async () => {
    await requestLink(createEmailAddress());
    await submitCode('2222 2222');
    expect(await screen.findByText(/^That code is wrong or has expired/)).toBeOnTheScreen();
  });

  it('sends a new code on request', async () => {
    const email = createEmailAddress();
    const firstMail = await requestLink(email);
    await pressButton('Send a new link');
    await screen.findByText('A new link is on its way.');
    expect((await waitForSignInMail(email, 1)).code).not.toBe(firstMail.code);
  });

  it('names the account and waits for a tap when a link launches the app', async () => {
    const email = createEmailAddress();
    const { dependencies } = await launchAppWithLink(email);
    await screen.findByText(`This link signs you in as ${email}.`);
    expect(dependencies.firebase.auth.currentUser).toBeNull();

    await pressButton('Sign in');
    expect(await findLibraryHeading()).toBeOnTheScreen();
  });

  it('does not switch a signed-in user to the account of a link', async () => {
    const account = await createAccount();
    await renderApp({ account });
    await findLibraryHeading();
    await openLink(getSignInAppUrl({ email: createEmailAddress(), code: '22222222' }));
    expect(screen.getByText(`You’re already signed in as ${account.email}.`)).toBeOnTheScreen();
  });

  it('offers a new password when it removed an unverified one', async () => {
    const account = await createAccount();
    await getAdminAuth().updateUser(account.uid, { emailVerified: false });
    await launchAppWithLink(account.email);
    await screen.findByRole('heading', { name: 'Is this you?' });
    await pressButton('Sign in');

    await fillField('New password', 'a-new-password');
    await pressButton('Save');
    await screen.findByText('Password saved');

    const { auth } = await signInPresenter({ ...account, password: 'a-new-password' });
    expect(auth.currentUser?.uid).toBe(account.uid);
  });
});
