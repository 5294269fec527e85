import { OperationError } from '@cuelight/domain/errors';
import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { FakeBilling } from '../../../dev/FakeBilling';
import { renderApp } from '../../../test/support/jest/renderApp';
import { findLibraryHeading, pressButton } from '../../../test/support/jest/signInSteps';
import { createAccount, type Account } from '../../../test/support/presenters';
import { getAccountToken, getProfile, updateStoreSubscription } from '../../../test/support/stores';
import { testStack } from '../../../test/support/testStack';

const SUBSCRIBE_MONTHLY = 'Subscribe for $9.99 a month';

async function renderPaywall(billing = new FakeBilling(), account?: Account) {
  const user = account ?? (await createAccount());
  const app = await renderApp({
    account: user,
    route: { name: 'Paywall' },
    overrides: { billing },
  });
  return { ...app, account: user, billing };
}

/** Buys the monthly product while the store's server is down, and then ends that outage. */
async function purchaseDuringOutage(billing: FakeBilling) {
  const purchaseProduct = billing.purchase.bind(billing);
  jest.spyOn(billing, 'purchase').mockImplementation(async (productId, accountToken) => {
    const result = await purchaseProduct(productId, accountToken);
    if (result.status === 'purchased') {
      await updateStoreSubscription(result.purchase, { outage: 'lookup' });
    }
    return result;
  });
  await pressButton(SUBSCRIBE_MONTHLY);
  await screen.findByText(/You’ve paid, but we couldn’t confirm it yet/);
  for (const purchase of await billing.getUnverifiedPurchases()) {
    await updateStoreSubscription(purchase, { outage: 'none' });
  }
}

describe('the paywall', () => {
  it('buys the selected period at the store’s price and returns', async () => {
    const { billing, account } = await renderPaywall();
    await fireEventAsync.press(await screen.findByRole('radio', { name: /Yearly/ }));
    await pressButton('Subscribe for $79.99 a year');

    expect(await screen.findByText('Welcome to Cuelight Pro')).toBeOnTheScreen();
    expect(await findLibraryHeading()).toBeOnTheScreen();
    expect((await getProfile(account)).plan).toBe('pro');
    expect(await billing.restore()).toMatchObject([{ productId: 'cuelight.pro.yearly' }]);
  });

  it('says nothing when the purchase is cancelled', async () => {
    const { billing } = await renderPaywall();
    billing.outcome = 'cancelled';
    const purchase = jest.spyOn(billing, 'purchase');
    await pressButton(SUBSCRIBE_MONTHLY);
    await waitFor(() => expect(purchase).toHaveBeenCalled());

    await screen.findByRole('button', { name: SUBSCRIBE_MONTHLY, disabled: false });
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('keeps the Free plan and shows an inline error when the purchase fails', async () => {
    const { billing, account } = await renderPaywall();
    billing.outcome = 'failed';
    await pressButton(SUBSCRIBE_MONTHLY);

    expect(await screen.findByRole('alert')).toHaveTextContent(/The purchase didn’t go through/);
    expect((await getProfile(account)).plan).toBe('free');
  });

  it('upgrades when a pending purchase is approved', async () => {
    const { billing, account } = await renderPaywall();
    billing.outcome = 'pending';
    await pressButton(SUBSCRIBE_MONTHLY);
    await screen.findByText(/waiting for approval or payment/);

    billing.approvePurchase('cuelight.pro.monthly', await getAccountToken(account));
    expect(await screen.findByText('Welcome to Cuelight Pro')).toBeOnTheScreen();
  });

  it('verifies a paid purchase at the next start', async () => {
    const { billing, account, restartApp } = await renderPaywall();
    await purchaseDuringOutage(billing);
    expect((await getProfile(account)).plan).toBe('free');

    await restartApp();
    await waitFor(async () => expect(await billing.getUnverifiedPurchases()).toEqual([]));
    expect((await getProfile(account)).plan).toBe('pro');
  });

  it('verifies a paid purchase on request, without selling another', async () => {
    const { billing } = await renderPaywall();
    await purchaseDuringOutage(billing);
    await pressButton('Confirm purchase now');

    await screen.findByText('Welcome to Cuelight Pro');
    expect(await billing.restore()).toHaveLength(1);
  });

  it('explains that a restored subscription belongs to another account', async () => {
    const { billing } = await renderPaywall();
    await screen.findByRole('button', { name: SUBSCRIBE_MONTHLY });
    await billing.purchase('cuelight.pro.monthly', await getAccountToken(await createAccount()));
    await pressButton('Restore purchases');

    expect(await screen.findByRole('alert')).toHaveTextContent(/another Cuelight account/);
  });

  it('loads the prices again after the store has failed', async () => {
    const billing = new FakeBilling();
    jest
      .spyOn(billing, 'getProducts')
      .mockRejectedValueOnce(new OperationError('storeUnavailable', 'Simulated outage'));
    await renderPaywall(billing);
    await screen.findByText(/Couldn’t get prices/);
    await pressButton('Try again');

    expect(await screen.findByRole('button', { name: SUBSCRIBE_MONTHLY })).toBeOnTheScreen();
  });

  it('links to the terms and the privacy policy', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await renderPaywall();
    await pressButton('Terms of use');
    await pressButton('Privacy policy');

    expect(openUrl.mock.calls).toEqual([
      [`${testStack.webUrl}/terms`],
      [`${testStack.webUrl}/privacy`],
    ]);
  });

  it('sells nothing to a subscriber', async () => {
    await renderPaywall(new FakeBilling('pro'), await createAccount({ plan: 'pro' }));
    await screen.findByText('You have Cuelight Pro');
    expect(screen.queryByRole('button', { name: SUBSCRIBE_MONTHLY })).toBeNull();
  });
});
