import { screen } from '@testing-library/react-native';

import {
  failHttpRequests,
  fillField,
  findLibraryHeading,
  pressButton,
  renderSignInScreen,
} from '../../../test/support/jest/signInSteps';
import { createAccount, createEmailAddress } from '../../../test/support/presenters';

const MISMATCH_MESSAGE = 'That e-mail and password don’t match.';

async function submitCredentials(email: string, password: string) {
  await fillField('E-mail', email);
  await fillField('Password', password);
  await pressButton('Sign in');
}

describe('signing in with a password', () => {
  it('accepts an address with capitals and a trailing space', async () => {
    const { email, password } = await createAccount();
    await renderSignInScreen();
    await submitCredentials(`${email.toUpperCase()} `, password);
    expect(await findLibraryHeading()).toBeOnTheScreen();
  });

  it('says what is missing beside each field', async () => {
    await renderSignInScreen();
    await pressButton('Sign in');
    expect(await screen.findByText(/^Enter an e-mail address/)).toBeOnTheScreen();
    expect(screen.getByText('Enter your password.')).toBeOnTheScreen();
  });

  it('shows a wrong password inline and keeps what was typed', async () => {
    const { email } = await createAccount();
    await renderSignInScreen();
    await submitCredentials(email, 'wrong-password');
    expect(await screen.findByText(MISMATCH_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(email);
  });

  it('does not reveal that an address has no account', async () => {
    await renderSignInScreen();
    await submitCredentials(createEmailAddress(), 'any-password');
    expect(await screen.findByText(MISMATCH_MESSAGE)).toBeOnTheScreen();
  });

  it('asks to try again while Auth is unreachable, and then succeeds', async () => {
    const { email, password } = await createAccount();
    await renderSignInScreen();
    const outage = failHttpRequests();
    await submitCredentials(email, password);
    expect(await screen.findByText(/Check your connection and try again/)).toBeOnTheScreen();

    outage.mockRestore();
    await pressButton('Sign in');
    expect(await findLibraryHeading()).toBeOnTheScreen();
  });

  it('reveals the password on request', async () => {
    await renderSignInScreen();
    expect(await screen.findByLabelText('Password')).toHaveProp('secureTextEntry', true);
    await pressButton('Show password');
    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });
});
