import { screen } from '@testing-library/react-native';
import { confirmPasswordReset } from 'firebase/auth';

import { createClient } from '../../../test/support/clients';
import {
  fillField,
  findLibraryHeading,
  pressButton,
  renderSignInScreen,
} from '../../../test/support/jest/signInSteps';
import { waitForAuthActionCode } from '../../../test/support/mail';
import { createAccount, createEmailAddress } from '../../../test/support/presenters';

async function requestReset(email: string) {
  await renderSignInScreen();
  await fillField('E-mail', email);
  await pressButton('Forgot password?');
  await pressButton('Send reset link');
}

describe('resetting a password', () => {
  it('lets the user sign in with the new password', async () => {
    const { email } = await createAccount();
    await requestReset(email);
    await pressButton('Back to sign in');
    const actionCode = await waitForAuthActionCode(email, 'PASSWORD_RESET');
    await confirmPasswordReset(createClient().auth, actionCode, 'a-new-password');

    await fillField('Password', 'a-new-password');
    await pressButton('Sign in');
    expect(await findLibraryHeading()).toBeOnTheScreen();
  });

  it('does not reveal that an address has no account', async () => {
    const email = createEmailAddress();
    await requestReset(email);
    expect(await screen.findByText(new RegExp(`^If ${email} has an account`))).toBeOnTheScreen();
  });
});
