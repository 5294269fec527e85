import type { Page } from '@playwright/test';
import { expect, test } from '../support/browser/fixtures';
import { waitForSignInMail } from '../support/mail';
import { createAccount, createEmailAddress } from '../support/presenters';
import { testStack } from '../support/testStack';

const getButton = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const getField = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
const getLibraryHeading = (page: Page) => page.getByRole('heading', { name: 'Library' });

test('a new user signs up and sees the empty Library', async ({ openApp }) => {
  const app = await openApp();
  await getButton(app, 'Skip').click();
  await getButton(app, 'Create an account').click();
  await getField(app, 'E-mail').fill(createEmailAddress());
  await getField(app, 'Password').fill('a-long-password');
  await getButton(app, 'Create account').click();

  await expect(getLibraryHeading(app)).toBeVisible();
  await expect(getButton(app, 'Import deck')).toBeVisible();
});

test('a user stays signed in after a restart while Auth is unreachable', async ({ openApp }) => {
  const app = await openApp(await createAccount());
  await expect(getLibraryHeading(app)).toBeVisible();
  await app.route(`${testStack.authUrl}/**`, (route) => route.abort());

  const authFailure = app.waitForEvent('requestfailed', (request) =>
    request.url().startsWith(testStack.authUrl),
  );
  await app.reload();
  await authFailure;

  await expect(getButton(app, 'Import deck')).toBeVisible();
});

test('a link opened on another device shows a code that signs the phone in', async ({
  openApp,
  openWebPage,
}) => {
  const email = createEmailAddress();
  const app = await openApp();
  await getButton(app, 'Skip').click();
  await getField(app, 'E-mail').fill(email);
  await getButton(app, 'E-mail me a sign-in link').click();

  const landingPage = await openWebPage((await waitForSignInMail(email)).url);
  await getField(app, 'Code').fill(await landingPage.getByText(/^\w{4} \w{4}$/).innerText());
  await getButton(app, 'Sign in').click();

  await expect(getLibraryHeading(app)).toBeVisible();
});

test('the landing page hands the link to the app', async ({ openWebPage }) => {
  const fragment = '#email=name%40example.com&code=K7M4QX2B';
  const landingPage = await openWebPage(`/sign-in${fragment}`);

  await expect(landingPage.getByRole('link', { name: 'Open the app' })).toHaveAttribute(
    'href',
    `cuelight://sign-in${fragment}`,
  );
});
