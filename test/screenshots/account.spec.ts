import { getUserPath } from '@cuelight/domain/firestorePaths';
import { Timestamp } from 'firebase-admin/firestore';
import { getPreviewLaunchUrl, type LaunchOptions } from '../../dev/preview/launchOptions';
import { getAdminFirestore } from '../../functions/src/core/firebaseAdmin';
import { captureScene, captureSceneWithText } from '../support/browser/captureScene';
import { test } from '../support/browser/fixtures';
import { cutNetwork } from '../support/browser/network';
import { createId } from '../support/clients';
import { createReadyDeck } from '../support/decks';
import { createAccount, createPresenter } from '../support/presenters';
import { getTimeInDays } from '../support/stores';
import { testStack } from '../support/testStack';

test('settings and upgrade', async ({ openApp }) => {
  const presenter = await createPresenter();
  await createReadyDeck(presenter, { pageCount: 1 });
  const page = await openApp(presenter);
  await page.getByLabel('Settings').click();
  await page.getByText('1 of 3').waitFor();
  await captureScene(page, 'settings-free');

  await page.getByRole('button', { name: 'Upgrade to Pro' }).click();
  await page.getByRole('radio', { name: /Yearly/ }).waitFor();
  await captureScene(page, 'paywall');

  await page.getByRole('button', { name: /^Subscribe/ }).click();
  await page.getByText('Welcome to Cuelight Pro').waitFor();
  await captureScene(page, 'settings-pro');

  await page.getByText('Language').click();
  await page.getByRole('radio', { name: 'Deutsch' }).waitFor();
  await captureScene(page, 'settings-language');
});

test('lapsed plan with long text, in German', async ({ openApp }) => {
  const account = await createAccount({
    email: `a.very.long.address.${createId()}@department.example.com`,
    displayName: 'Ein ausgesprochen langer Name für eine vortragende Person',
  });
  await getAdminFirestore()
    .doc(getUserPath(account.uid))
    .update({ plan: 'pro', planExpiresAt: Timestamp.fromMillis(getTimeInDays(-3)) });
  const page = await openApp(account, { locale: 'de-DE' });
  await page.getByLabel('Einstellungen').click();
  await page.getByText('0 von 3').waitFor();
  await cutNetwork(page);
  await captureScene(page, 'settings-lapsed-offline');

  await page.getByRole('button', { name: 'Zu Pro wechseln' }).click();
  await page.getByRole('button', { name: /abonnieren$/ }).click();
  await page.getByRole('alert').waitFor();
  await captureScene(page, 'paywall-failure');
});

test('paywall for a limit', async ({ openApp }) => {
  const route = { name: 'Paywall', params: { reason: 'recording' } } as const;
  const page = await openApp(await createAccount(), { route });
  await page.getByRole('radio', { name: /Yearly/ }).waitFor();
  await page.route('**/presenterApi', (request) =>
    request.request().postData()?.includes('verifyPurchase') ? request.abort() : request.continue(),
  );
  await page.getByRole('button', { name: /^Subscribe/ }).click();
  await page.getByText(/You’ve paid/).waitFor();
  await captureScene(page, 'paywall-unverified');
});

test('paywall with a slow, unreachable or deferring store', async ({ openWebPage }) => {
  const account = await createAccount();
  const route = { name: 'Paywall' };
  const openPaywall = (billing: LaunchOptions['billing']) =>
    openWebPage(getPreviewLaunchUrl(testStack.previewUrl, { account, route, billing }));

  const stalledPage = await openPaywall({ isStoreStalled: true });
  await captureSceneWithText(stalledPage, 'Getting prices', 'paywall-loading');

  const unreachablePage = await openPaywall({ isStoreReachable: false });
  await captureSceneWithText(unreachablePage, 'Couldn’t get prices', 'paywall-no-prices');

  const pendingPage = await openPaywall({ outcome: 'pending' });
  await pendingPage.getByRole('button', { name: /^Subscribe/ }).click();
  await captureSceneWithText(pendingPage, 'waiting for approval', 'paywall-pending');
});

test('paywall on the Pro plan', async ({ openApp }) => {
  const page = await openApp(await createAccount({ plan: 'pro' }), { route: { name: 'Paywall' } });
  await captureSceneWithText(page, 'You have Cuelight Pro', 'paywall-already-pro');
});

test('account actions', async ({ openApp }) => {
  const account = await createAccount();
  const page = await openApp(account);
  await page.getByLabel('Settings').click();
  await page.getByText('Test Presenter').click();
  await captureSceneWithText(page, 'Your name', 'settings-name');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await page.getByText('Sign out').click();
  await page.getByText('Sign out of Cuelight?').waitFor();
  await captureScene(page, 'sign-out');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await page.getByText('Change password').click();
  await page.getByRole('button', { name: /E-mail me a code/ }).click();
  await page.getByLabel('Code', { exact: true }).waitFor();
  await captureScene(page, 'change-password-code');
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByText('Delete account').click();
  await page.getByLabel('Password', { exact: true }).waitFor();
  await captureScene(page, 'delete-account');
  await page.getByLabel('Password', { exact: true }).fill(account.password);
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByText('Delete everything?').waitFor();
  await captureScene(page, 'delete-account-confirmation');
});

test('web deletion', async ({ openWebPage }) => {
  const account = await createAccount();
  const page = await openWebPage('/delete-account');
  await page.getByLabel('E-mail').waitFor();
  await captureScene(page, 'web-delete-account', 'web');

  await page.getByLabel('E-mail').fill(account.email);
  await page.getByLabel('Password').fill(account.password);
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: 'Delete for good' }).waitFor();
  await captureScene(page, 'web-delete-account-confirmation', 'web');

  await page.getByRole('button', { name: 'Delete for good' }).click();
  await page.getByText('Your account has been deleted').waitFor();
  await captureScene(page, 'web-delete-account-done', 'web');
});

test('legal pages', async ({ openWebPage }) => {
  const privacyPage = await openWebPage('/privacy');
  await privacyPage.getByRole('heading', { name: 'Privacy policy' }).waitFor();
  await captureScene(privacyPage, 'privacy', 'web');

  const termsPage = await openWebPage('/terms', { locale: 'de-DE' });
  await termsPage.getByRole('heading', { name: 'Nutzungsbedingungen' }).waitFor();
  await captureScene(termsPage, 'terms', 'web');
});
