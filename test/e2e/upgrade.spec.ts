import { expect, test } from '../support/browser/fixtures';
import { createAccount } from '../support/presenters';
import { getProfile } from '../support/stores';

test('a Free user upgrades from Settings and gets the Pro limits', async ({ openApp }) => {
  const account = await createAccount();
  const app = await openApp(account);
  await app.getByLabel('Settings').click();
  await app.getByRole('button', { name: 'Upgrade to Pro' }).click();
  await app.getByRole('radio', { name: /Yearly/ }).click();
  await app.getByRole('button', { name: 'Subscribe for $79.99 a year' }).click();

  await expect(app.getByTestId('settings-screen').getByText('Up to 1,000')).toBeVisible();
  expect((await getProfile(account)).plan).toBe('pro');
});
