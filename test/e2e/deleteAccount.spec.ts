import { getAdminAuth } from '../../functions/src/core/firebaseAdmin';
import { findAuthUser } from '../../functions/src/signIn/authUsers';
import { expect, test } from '../support/browser/fixtures';
import { waitForSignInMail } from '../support/mail';
import { createPollSet } from '../support/polls';
import { createEmailAddress, createPresenter } from '../support/presenters';
import { startSession } from '../support/sessions';

test('deleting an account on the web ends its talk for the room', async ({ openWebPage }) => {
  const presenter = await createPresenter();
  const { code } = await startSession(presenter, await createPollSet(presenter));
  const audiencePage = await openWebPage(`/j/${code}`);
  await audiencePage.getByRole('tab', { name: /Questions/ }).waitFor();

  const page = await openWebPage('/delete-account');
  await page.getByLabel('E-mail').fill(presenter.email);
  await page.getByLabel('Password').fill('wrong-password');
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByRole('alert')).toHaveText('That e-mail and password don’t match.');
  await page.getByLabel('Password').fill(presenter.password);
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: 'Delete for good' }).click();

  await expect(page.getByRole('heading', { name: 'Your account has been deleted' })).toBeVisible();
  await expect(audiencePage.getByText('This session has ended')).toBeVisible();
});

test('a user without a password deletes the account with a code', async ({ openWebPage }) => {
  const email = createEmailAddress();
  const { uid } = await getAdminAuth().createUser({ email, emailVerified: true });

  const page = await openWebPage('/delete-account');
  await page.getByLabel('E-mail').fill(email);
  await page.getByRole('button', { name: 'E-mail me a code' }).click();
  await page.getByLabel('Code').fill((await waitForSignInMail(email)).code);
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: 'Delete for good' }).click();

  await expect(page.getByRole('heading', { name: 'Your account has been deleted' })).toBeVisible();
  expect(await findAuthUser({ uid })).toBeUndefined();
});
