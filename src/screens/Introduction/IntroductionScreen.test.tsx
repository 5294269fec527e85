import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/support/jest/renderApp';
import { pressButton } from '../../../test/support/jest/signInSteps';

describe('the introduction', () => {
  it('leads through three pages to sign-up', async () => {
    await renderApp();
    await pressButton('Next');
    await pressButton('Next');
    expect(screen.getByLabelText('Page 3 of 3')).toBeOnTheScreen();

    await pressButton('Get started');
    expect(await screen.findByRole('heading', { name: 'Create your account' })).toBeOnTheScreen();
  });

  it('is not shown again once skipped', async () => {
    const { restartApp } = await renderApp();
    await pressButton('Skip');

    await restartApp();
    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });
});
