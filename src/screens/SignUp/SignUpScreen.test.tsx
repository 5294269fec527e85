import { screen } from '@testing-library/react-native';

import { fillField, pressButton, renderSignInScreen } from '../../../test/support/jest/signInSteps';
import { waitForAuthActionCode } from '../../../test/support/mail';
import { createAccount, createEmailAddress } from '../../../test/support/presenters';

async function signUp(email: string, password = 'a-long-password') {
  await renderSignInScreen();
  await pressButton('Create an account');
  await fillField('E-mail', email);
  await fillField('Password', password);
  await pressButton('Create account');
}

describe('signing up', () => {
  it('opens an empty Library that offers "Import deck"', async () => {
    await signUp(createEmailAddress());
    expect(await screen.findByRole('button', { name: 'Import deck' })).toBeOnTheScreen();
  });

  it('sends a mail to verify the address', async () => {
    const email = createEmailAddress();
    await signUp(email);
    expect(await screen.findByText(/link to confirm your address/)).toBeOnTheScreen();
    expect(await waitForAuthActionCode(email, 'VERIFY_EMAIL')).toEqual(expect.any(String));
  });

  it('refuses a short password', async () => {
    await signUp(createEmailAddress(), 'seven77');
    expect(await screen.findByText('Use at least 8 characters.')).toBeOnTheScreen();
  });

  it('says when the address already has an account', async () => {
    const { email } = await createAccount();
    await signUp(email);
    expect(await screen.findByText(/already has an account/)).toBeOnTheScreen();
  });
});
