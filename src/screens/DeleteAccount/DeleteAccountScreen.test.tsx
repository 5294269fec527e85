import { screen } from '@testing-library/react-native';

import { getAdminAuth } from '../../../functions/src/core/firebaseAdmin';
import { findAuthUser } from '../../../functions/src/signIn/authUsers';
import { renderApp } from '../../../test/support/jest/renderApp';
import { failHttpRequests, fillField, pressButton } from '../../../test/support/jest/signInSteps';
import { waitForSignInMail } from '../../../test/support/mail';
import { createAccount, type Account } from '../../../test/support/presenters';

async function renderDeleteAccount(): Promise<Account> {
  const account = await createAccount();
  await renderApp({ account, route: { name: 'DeleteAccount' } });
  return account;
}

async function submitPassword(password: string): Promise<void> {
  await fillField('Password', password);
  await pressButton('Delete my account');
}

describe('deleting the account', () => {
  it('warns that the store keeps billing', async () => {
    await renderDeleteAccount();
    expect(await screen.findByText(/the store will keep charging you/)).toBeOnTheScreen();
  });

  it('deletes the account and signs out after the password and a confirmation', async () => {
    const { uid, password } = await renderDeleteAccount();
    await submitPassword(password);
    await pressButton('Delete for good');

    expect(await screen.findByText('Your account has been deleted.')).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
    expect(await findAuthUser({ uid })).toBeUndefined();
  });

  it('accepts an e-mailed code in place of the password', async () => {
    const { uid, email } = await renderDeleteAccount();
    await pressButton('No password? E-mail me a code');
    await fillField('Code', (await waitForSignInMail(email)).code);
    await pressButton('Delete my account');
    await pressButton('Delete for good');

    await screen.findByText('Your account has been deleted.');
    expect(await findAuthUser({ uid })).toBeUndefined();
  });

  it('offers to replace a password that the code removed only after leaving', async () => {
    const { uid, email } = await renderDeleteAccount();
    await getAdminAuth().updateUser(uid, { emailVerified: false });
    await pressButton('No password? E-mail me a code');
    await fillField('Code', (await waitForSignInMail(email)).code);
    await pressButton('Delete my account');
    await screen.findByText('Delete for good');
    expect(screen.queryByText('Choose a new password')).toBeNull();

    await pressButton('Keep my account');
    await pressButton('Back');

    expect(await screen.findByText('Choose a new password')).toBeOnTheScreen();
  });

  it('goes no further with a wrong password', async () => {
    await renderDeleteAccount();
    await submitPassword('wrong-password');
    await screen.findByText('That e-mail and password don’t match.');
    expect(screen.queryByRole('button', { name: 'Delete for good' })).toBeNull();
  });

  it('shows the failure and keeps the account when the server is unreachable', async () => {
    const { uid, password } = await renderDeleteAccount();
    await submitPassword(password);
    await screen.findByRole('button', { name: 'Delete for good' });
    const outage = failHttpRequests();
    await pressButton('Delete for good');
    await screen.findByText(/Can’t reach Cuelight/);
    outage.mockRestore();

    expect(await findAuthUser({ uid })).toBeDefined();
  });
});
