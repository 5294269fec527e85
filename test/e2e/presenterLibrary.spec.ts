import { PLAN_LIMITS } from '@cuelight/domain/plans';
import type { Page } from '@playwright/test';
import { getSlideImage } from '../support/audiencePage';
import { expectNoAxeViolations } from '../support/browser/accessibility';
import { expect, LAPTOP, test } from '../support/browser/fixtures';
import { createPdfDeck } from '../support/conversionFixtures';
import { createReadyDeck } from '../support/decks';
import { countDecks, createListedDecks } from '../support/library';
import { waitForSignInMail } from '../support/mail';
import { createPoll, createPollSet } from '../support/polls';
import {
  dropFile,
  getLibraryRow,
  getPresenterSessionPath,
  getResultCard,
  importDeckOnWeb,
  PRESENTER_PATH,
  signInOnWeb,
} from '../support/presenterPage';
import {
  createAccount,
  createEmailAddress,
  createPresenter,
  type Account,
} from '../support/presenters';
import { startTalk } from '../support/talks';
import { testStack } from '../support/testStack';

const CONVERSION = { timeout: 120_000 };

const libraryTest = test.extend<{ openLibrary(account: Account): Promise<Page> }>({
  openLibrary: ({ openWebPage }, provide) =>
    provide(async (account) => signInOnWeb(await openWebPage(PRESENTER_PATH, LAPTOP), account)),
});

async function blockUploads(page: Page): Promise<void> {
  await page.route(`${testStack.mediaUrl}/**`, (route) => route.abort());
}

test('a typed e-mail code signs a new presenter in', async ({ openWebPage }) => {
  const email = createEmailAddress();
  const page = await openWebPage(PRESENTER_PATH, LAPTOP);
  await page.getByLabel('E-mail').fill(email);
  await expectNoAxeViolations(page);

  await page.getByRole('button', { name: 'E-mail me a code' }).click();
  await page.getByLabel('Code').fill((await waitForSignInMail(email)).code);
  await page.keyboard.press('Enter');

  await expect(page.getByText('Bring your first talk')).toBeVisible();
});

libraryTest('a presenter stays signed in until signing out', async ({ openLibrary }) => {
  const page = await openLibrary(await createAccount());
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Library' })).toBeVisible();

  await page.getByRole('button', { name: 'Sign out' }).click();

  await expect(page.getByLabel('Password')).toBeVisible();
});

libraryTest('a picked PDF is converted and can be presented', async ({ openLibrary }) => {
  const page = await openLibrary(await createAccount());

  await importDeckOnWeb(page, 'Spring_review.PDF', await createPdfDeck(['One', 'Two']));
  await expect(getLibraryRow(page, 'Spring review')).toContainText('2 slides', CONVERSION);
  await expectNoAxeViolations(page);
  await page.getByRole('button', { name: 'Start session: Spring review' }).click();

  await expect(getSlideImage(page, 1)).toBeVisible();
});

libraryTest('a dropped file that is no deck fails with its reason', async ({ openLibrary }) => {
  const page = await openLibrary(await createAccount());

  await dropFile(page, 'Notes.pdf', Buffer.from('These are not slides'));

  const row = getLibraryRow(page, 'Notes');
  await expect(row).toContainText('Corrupt file', CONVERSION);
  await expect(row.getByRole('button', { name: 'Retry' })).toBeVisible();
});

libraryTest('an upload waits for the network and then finishes', async ({ openLibrary }) => {
  const page = await openLibrary(await createAccount());
  await blockUploads(page);

  await importDeckOnWeb(page, 'Tides.pdf', await createPdfDeck(['One']));
  await expect(page.getByRole('progressbar', { name: 'when you’re back online' })).toBeAttached();
  await page.unrouteAll();

  await expect(getLibraryRow(page, 'Tides')).toContainText('1 slide', CONVERSION);
});

libraryTest('a cancelled upload leaves no deck', async ({ openLibrary }) => {
  const account = await createAccount();
  const page = await openLibrary(account);
  await blockUploads(page);
  await importDeckOnWeb(page, 'Tides.pdf', await createPdfDeck(['One']));

  await page.getByRole('button', { name: 'Cancel the import of Tides' }).click();
  await page.getByRole('button', { name: 'Yes, cancel it' }).click();

  await expect(page.getByText('Bring your first talk')).toBeVisible();
  expect(await countDecks(account)).toBe(0);
});

libraryTest('an upload that a reload interrupted takes the file again', async ({ openLibrary }) => {
  const page = await openLibrary(await createAccount());
  const buffer = await createPdfDeck(['One']);
  await blockUploads(page);
  await importDeckOnWeb(page, 'Tides.pdf', buffer);
  await expect(page.getByRole('progressbar')).toBeAttached();
  page.once('dialog', (dialog) => void dialog.accept());
  await page.reload();
  await page.unrouteAll();

  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a file' }).click();
  await (await fileChooser).setFiles({ name: 'Tides.pdf', mimeType: 'application/pdf', buffer });

  await expect(getLibraryRow(page, 'Tides')).toContainText('1 slide', CONVERSION);
});

libraryTest('a file above the plan’s size is refused', async ({ openLibrary }) => {
  const account = await createAccount();
  const page = await openLibrary(account);

  await importDeckOnWeb(page, 'Large.key', Buffer.alloc(PLAN_LIMITS.free.maxUploadBytes + 1));

  await expect(page.getByRole('alert')).toContainText('The Free plan takes files up to 25 MB');
  expect(await countDecks(account)).toBe(0);
});

libraryTest('a fourth deck on the Free plan is refused', async ({ openLibrary }) => {
  const account = await createAccount();
  await createListedDecks(account, 3);
  const page = await openLibrary(account);

  await importDeckOnWeb(page, 'Fourth.pdf', await createPdfDeck(['One']));

  await expect(page.getByRole('alert')).toContainText('no room for another deck');
  expect(await countDecks(account)).toBe(3);
});

libraryTest('a deck is deleted after a confirmation that names it', async ({ openLibrary }) => {
  const account = await createAccount();
  const title = '<img src=x onerror=alert(1)> $t(loadFailed)';
  await createReadyDeck(account, { title });
  const page = await openLibrary(account);

  await page.getByRole('button', { name: `Delete ${title}` }).click();
  await page.getByRole('dialog', { name: title }).getByRole('button', { name: 'Delete' }).click();

  await expect(page.getByText('Bring your first talk')).toBeVisible();
});

libraryTest('search finds a deck beyond the first page of 500', async ({ openLibrary }) => {
  const account = await createAccount({ plan: 'pro' });
  await createListedDecks(account, 500);
  const page = await openLibrary(account);
  await expect(getLibraryRow(page, 'Lecture')).toHaveCount(50);

  await page.getByRole('searchbox').fill('Lecture 123');

  await expect(getLibraryRow(page, 'Lecture').first()).toContainText('Lecture 123');
});

libraryTest('a poll set opens as a survey', async ({ openLibrary }) => {
  const presenter = await createPresenter();
  const poll = await createPoll(presenter, await createPollSet(presenter, 'Retro'));
  const page = await openLibrary(presenter);

  await page.getByRole('button', { name: 'Open survey: Retro' }).click();

  await expect(getResultCard(page, poll.question)).toContainText('0 answers');
});

libraryTest('another presenter’s session is not found', async ({ openLibrary }) => {
  const [talk, page] = await Promise.all([startTalk(), createAccount().then(openLibrary)]);

  await page.goto(getPresenterSessionPath(talk));

  await expect(page.getByRole('heading', { name: 'Session not found' })).toBeVisible();
});
