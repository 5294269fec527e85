import { screen } from '@testing-library/react-native';

import { getAdminAuth } from '../../../functions/src/core/firebaseAdmin';
import { renderApp } from '../../../test/support/jest/renderApp';
import { fillField, pressButton } from '../../../test/support/jest/signInSteps';
import { waitForSignInMail } from '../../../test/support/mail';
import { createAccount, signInPresenter } from '../../../test/support/presenters';

async function submitNewPassword(password: string) {
  const account = await createAccount();
  await renderApp({ account, route: { name: 'ChangePassword' } });
  await fillField('Password', account.password);
  await pressButton('Continue');
  await fillField('New password', password);
  await pressButton('Save password');
  return account;
}

describe('changing the password', () => {
  it('lets the user sign in with the new password', async () => {
    const account = await submitNewPassword('a-new-password');
    await screen.findByText('Password saved');
    const { auth } = await signInPresenter({ ...account, password: 'a-new-password' });
    expect(auth.currentUser?.uid).toBe(account.uid);
  });

  it('asks for the new password once when a code removed an unverified one', async () => {
    const account = await createAccount();
    await getAdminAuth().updateUser(account.uid, { emailVerified: false });
    await renderApp({ account, route: { name: 'ChangePassword' } });
    await pressButton('No password? E-mail me a code');
    await fillField('Code', (await waitForSignInMail(account.email)).code);
    await pressButton('Continue');

    await fillField('New password', 'a-new-password');
    await pressButton('Save password');

    await screen.findByRole('heading', { name: 'Library' });
    expect(screen.queryByText('Choose a new password')).toBeNull();
  });

  it('refuses a short password', async () => {
    await submitNewPassword('short');
    expect(await screen.findByText('Use at least 8 characters.')).toBeOnTheScreen();
  });
});
