import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { FakeBilling } from '../../../dev/FakeBilling';
import { createReadyDeck } from '../../../test/support/decks';
import { renderRecordingRemote } from '../../../test/support/jest/recordingSteps';
import { renderApp } from '../../../test/support/jest/renderApp';
import { pressControl } from '../../../test/support/jest/screenSteps';
import { fillField, pressButton } from '../../../test/support/jest/signInSteps';
import { createAccount, createPresenter, type Account } from '../../../test/support/presenters';
import { getAccountToken, getProfile } from '../../../test/support/stores';

async function renderSettings(account: Account) {
  const billing = new FakeBilling();
  const app = await renderApp({ account, overrides: { billing } });
  await fireEventAsync.press(await screen.findByLabelText('Settings'));
  return { ...app, billing };
}

async function pressText(text: string): Promise<void> {
  await fireEventAsync.press(await screen.findByText(text));
}

describe('Settings', () => {
  it('shows the Free plan’s usage and leads to the paywall', async () => {
    const presenter = await createPresenter();
    await createReadyDeck(presenter, { pageCount: 1 });
    await renderSettings(presenter);
    expect(await screen.findByText('1 of 3')).toBeOnTheScreen();

    await pressButton('Upgrade to Pro');
    expect(await screen.findByTestId('paywall-screen')).toBeOnTheScreen();
  });

  it('opens the store’s subscription page for a subscriber', async () => {
    const { billing } = await renderSettings(await createAccount({ plan: 'pro' }));
    await pressText('Manage subscription');
    await waitFor(() => expect(billing.managementOpenCount).toBe(1));
  });

  it('restores a subscription', async () => {
    const account = await createAccount();
    const { billing } = await renderSettings(account);
    await billing.purchase('cuelight.pro.yearly', await getAccountToken(account));
    await pressText('Restore purchases');
    expect(await screen.findByRole('heading', { name: 'Cuelight Pro' })).toBeOnTheScreen();
  });

  it('says so when there is nothing to restore', async () => {
    await renderSettings(await createAccount());
    await pressText('Restore purchases');
    expect(await screen.findByText(/has no active subscription/)).toBeOnTheScreen();
  });

  it('saves a new name', async () => {
    const account = await createAccount({ displayName: '' });
    await renderSettings(account);
    await pressText('Add your name');
    await fillField('Name', '  New Name ');
    await pressButton('Save');
    await screen.findByText('New Name');
    expect((await getProfile(account)).displayName).toBe('New Name');
  });

  it('keeps the typed name when the device is offline', async () => {
    const { dependencies } = await renderSettings(await createAccount({ displayName: '' }));
    await pressText('Add your name');
    await fillField('Name', 'New Name');
    jest.spyOn(dependencies.networkMonitor, 'isOnline').mockReturnValue(false);
    await pressButton('Save');
    await screen.findByText(/Can’t reach Cuelight/);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('New Name');
  });

  it('applies the dark appearance', async () => {
    await renderSettings(await createAccount());
    await pressText('Appearance');
    await pressText('Dark');
    expect(screen.getByTestId('settings-screen')).toHaveStyle({ backgroundColor: '#000000' });
  });

  it('gives system dialogs the chosen appearance until it follows the device again', async () => {
    const { dependencies } = await renderSettings(await createAccount());
    await pressText('Appearance');
    await pressControl('Dark', 'radio');
    expect(dependencies.systemAppearance).toMatchObject({ scheme: 'dark' });

    await pressText('Appearance');
    await pressControl('System', 'radio');
    expect(dependencies.systemAppearance).toMatchObject({ scheme: null });
  });

  it('keeps the chosen language after a restart', async () => {
    const { restartApp } = await renderSettings(await createAccount());
    await pressText('Language');
    await pressText('Deutsch');
    await screen.findByText('Free-Tarif');
    await restartApp();
    expect(await screen.findByLabelText('Einstellungen')).toBeOnTheScreen();
  });

  it('warns before signing out with a recording that is not uploaded', async () => {
    const { audioRecorder, fakeMediaStore, restartApp } = await renderRecordingRemote();
    fakeMediaStore.holdUploads();
    await audioRecorder.captureAudio(2_000);
    await restartApp();
    await fireEventAsync.press(await screen.findByLabelText('Settings'));
    await pressText('Sign out');
    expect(await screen.findByText(/A recording hasn’t finished uploading/)).toBeOnTheScreen();
  });

  it('signs out after a confirmation', async () => {
    await renderSettings(await createAccount());
    await pressText('Sign out');
    await pressButton('Yes, sign out');
    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });
});
