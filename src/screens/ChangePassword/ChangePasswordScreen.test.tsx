import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/support/jest/renderApp';
import { fillField, pressButton } from '../../../test/support/jest/signInSteps';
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

  it('refuses a short password', async () => {
    await submitNewPassword('short');
    expect(await screen.findByText('Use at least 8 characters.')).toBeOnTheScreen();
  });
});
