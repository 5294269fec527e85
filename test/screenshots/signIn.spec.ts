import type { Page } from '@playwright/test';
import { getPreviewLaunchUrl } from '../../dev/preview/launchOptions';
import { getAdminAuth } from '../../functions/src/core/firebaseAdmin';
import {
  captureLoadingScene,
  captureScene,
  captureSceneWithText,
} from '../support/browser/captureScene';
import { test } from '../support/browser/fixtures';
import { launchAppWithStalledDocument } from '../support/browser/loadingStates';
import { cutNetwork } from '../support/browser/network';
import { waitForSignInMail } from '../support/mail';
import { createAccount, createEmailAddress } from '../support/presenters';
import { testStack } from '../support/testStack';

const getField = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

function pressButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).click();
}

test('introduction and sign-up', async ({ openApp }) => {
  const app = await openApp();
  await captureSceneWithText(app, 'Your phone is the remote', 'introduction-remote');
  await pressButton(app, 'Next');
  await captureSceneWithText(app, 'Hear from the whole room', 'introduction-polls');
  await pressButton(app, 'Next');
  await captureSceneWithText(app, 'Take it all home', 'introduction-summary');
  await pressButton(app, 'Get started');
  await captureSceneWithText(app, 'Create your account', 'sign-up');
  await pressButton(app, 'Create account');
  await captureSceneWithText(app, 'Use at least', 'sign-up-invalid');
});

test('sign-in and password reset', async ({ openApp }) => {
  const app = await openApp();
  await pressButton(app, 'Skip');
  await captureSceneWithText(app, 'Forgot password?', 'sign-in');
  await getField(app, 'E-mail').fill('you@example.com');
  await getField(app, 'Password').fill('wrong-password');
  await pressButton(app, 'Sign in');
  await captureSceneWithText(app, 'don’t match', 'sign-in-wrong-password');
  await pressButton(app, 'Forgot password?');
  await captureSceneWithText(app, 'Reset your password', 'reset-password');
  await pressButton(app, 'Send reset link');
  await captureSceneWithText(app, 'is on its way', 'reset-password-sent');
  await pressButton(app, 'Back to sign in');
  await cutNetwork(app);
  await pressButton(app, 'Sign in');
  await captureSceneWithText(app, 'Check your connection', 'sign-in-offline');
});

test('sign-in in German', async ({ openApp }) => {
  const app = await openApp(undefined, { locale: 'de-DE' });
  await captureSceneWithText(app, 'Überspringen', 'introduction-german');
  await pressButton(app, 'Überspringen');
  await captureSceneWithText(app, 'Passwort vergessen?', 'sign-in-german');
});

test('sign-in link', async ({ openApp, openWebPage }) => {
  const email = `a.very.long.name.that.has.to.wrap.${createEmailAddress()}`;
  const { uid } = await createAccount({ email });
  await getAdminAuth().updateUser(uid, { emailVerified: false });
  const app = await openApp();
  await pressButton(app, 'Skip');
  await getField(app, 'E-mail').fill(email);
  await pressButton(app, 'E-mail me a sign-in link');
  await captureSceneWithText(app, 'Check your e-mail', 'code');
  await getField(app, 'Code').fill('2222 2222');
  await pressButton(app, 'Sign in');
  await captureSceneWithText(app, 'wrong or has expired', 'code-wrong');

  const { url, code, html } = await waitForSignInMail(email);
  await captureScene(await openWebPage(url), 'landing-page', 'web');
  await captureScene(await openWebPage('/sign-in'), 'landing-page-incomplete', 'web');
  const mailPage = await openWebPage('about:blank');
  await mailPage.setContent(html);
  await captureScene(mailPage, 'mail');

  await getField(app, 'Code').fill(code);
  await pressButton(app, 'Sign in');
  await captureSceneWithText(app, 'Choose a new password', 'new-password');
});

test('launch', async ({ openWebPage }) => {
  const account = await createAccount();
  const app = await openWebPage('about:blank');
  await launchAppWithStalledDocument(app, account.uid, { account });
  await captureLoadingScene(app, 'launch');
});

// Uses `page`, because `openApp` fails a test whose page reports an error.
test('a screen that throws', async ({ page }) => {
  // The screen reads a parameter that this route lacks.
  const launchOptions = { account: await createAccount(), route: { name: 'Summary' } };
  await page.goto(getPreviewLaunchUrl(testStack.previewUrl, launchOptions));
  await captureSceneWithText(page, 'Your decks are safe', 'crash');
});

test('account that cannot be opened', async ({ openApp }) => {
  const app = await openApp();
  await app.route(`${testStack.functionsUrl}/**`, (route) => route.abort());
  await pressButton(app, 'Skip');
  await pressButton(app, 'Create an account');
  await getField(app, 'E-mail').fill(createEmailAddress());
  await getField(app, 'Password').fill('a-long-password');
  await pressButton(app, 'Create account');
  await captureSceneWithText(app, 'Couldn’t open your account', 'profile-failed');
});
