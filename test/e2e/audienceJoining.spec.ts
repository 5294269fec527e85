import { gzipSync } from 'node:zlib';
import {
  createPermanentLinkOperation,
  revokePermanentLinkOperation,
} from '@cuelight/domain/operations/decks';
import {
  expectAnswerAccepted,
  getSlideImage,
  selectTab,
  sendChoices,
  submitFeedbackForm,
  submitJoinForm,
  submitLeadForm,
  waitUntilJoined,
} from '../support/audiencePage';
import { listSessionDocuments, openNewPoll, startTalk } from '../support/audienceSessions';
import { expectNoAxeViolations } from '../support/browser/accessibility';
import { expect, test } from '../support/browser/fixtures';
import { expirePresence, updateSessionAsServer } from '../support/liveServer';
import { joinSession } from '../support/participants';
import {
  createReadyRecording,
  shareRecording,
  startRecordableSession,
} from '../support/recordings';
import { endSession, startSession } from '../support/sessions';

const MAX_ENTRY_GZIP_BYTES = 25_000;

test('joins with a code typed in lower case with spaces and a dash, under the given name', async ({
  openWebPage,
}) => {
  const talk = await startTalk();
  const page = await openWebPage('/');

  await page
    .getByLabel('Join code')
    .pressSequentially(` ${talk.code.slice(0, 3)}-${talk.code.slice(3)} `.toLowerCase());
  await page.getByLabel('Your name (optional)').fill('Team Otter');
  await page.keyboard.press('Enter');

  await waitUntilJoined(page);
  expect(await listSessionDocuments(talk, 'participants')).toMatchObject([
    { displayName: 'Team Otter' },
  ]);
});

test('joins with a whole link in the code field', async ({ openWebPage }) => {
  const talk = await startTalk();
  const page = await openWebPage('/');

  await submitJoinForm(page, `https://cuelight.example${talk.joinPath}?from=chat`);

  await expect(getSlideImage(page, 1)).toBeVisible();
});

test('keeps the typed name when the code is unknown', async ({ openWebPage }) => {
  const page = await openWebPage('/');

  await submitJoinForm(page, 'ZZZZZZ', 'Team Otter');

  await expect(page.getByRole('alert')).toContainText('No session has this code');
  await expect(page.getByLabel('Your name (optional)')).toHaveValue('Team Otter');
  await expectNoAxeViolations(page);
});

test('requests at most 25,000 gzip bytes of HTML, CSS and scripts before the first slide', async ({
  openWebPage,
}) => {
  const talk = await startTalk();
  const page = await openWebPage('about:blank');
  // Only the HTML's own references can load; whatever a script imports is held back.
  const html = await (await page.request.get(talk.joinPath)).text();
  const assetPaths = html.match(/\/assets\/[\w.-]+/g) ?? [];
  await page.route('**/assets/*', (route) =>
    assetPaths.includes(new URL(route.request().url()).pathname) ? route.continue() : undefined,
  );

  await page.goto(talk.joinPath, { waitUntil: 'commit' });

  await expect(page.getByRole('img', { name: 'Ship smaller' })).not.toHaveJSProperty(
    'naturalWidth',
    0,
  );
  const assets = await Promise.all(
    assetPaths.map(async (path) => (await page.request.get(path)).text()),
  );
  const gzipByteCount = [html, ...assets].reduce((sum, text) => sum + gzipSync(text).length, 0);
  expect(gzipByteCount).toBeLessThanOrEqual(MAX_ENTRY_GZIP_BYTES);
});

test('signs in with a token when anonymous sign-up is over its quota', async ({ openWebPage }) => {
  const talk = await startTalk();
  await openNewPoll(talk);
  const page = await openWebPage('about:blank');
  await page.route('**/accounts:signUp*', (route) =>
    route.fulfill({ status: 400, json: { error: { message: 'TOO_MANY_ATTEMPTS_TRY_LATER' } } }),
  );

  await page.goto(talk.joinPath);
  await sendChoices(page, 'Every day');

  await expectAnswerAccepted(page);
});

test('keeps a required student id through "Session full" and joins once a seat is free', async ({
  openWebPage,
}) => {
  const talk = await startTalk({ settings: { identityRequirement: 'studentId' } });
  await updateSessionAsServer(talk, { audienceLimit: 1 });
  const seatHolder = await joinSession(talk, 's-1');
  const page = await openWebPage(talk.joinPath);
  await page.getByLabel('Your student ID').fill('s-2');
  await page.getByRole('button', { name: 'Join' }).click();
  await expect(page.getByRole('heading', { name: 'Session full' })).toBeVisible();

  await expirePresence(talk, seatHolder.uid);

  await waitUntilJoined(page);
  expect(await listSessionDocuments(talk, 'participants')).toContainEqual(
    expect.objectContaining({ displayName: 's-2' }),
  );
});

test('keeps the seat of a participant who reloads in a full room', async ({ openWebPage }) => {
  const talk = await startTalk();
  await updateSessionAsServer(talk, { audienceLimit: 1 });
  const page = await waitUntilJoined(await openWebPage(talk.joinPath));

  await page.reload();

  await expect(getSlideImage(page, 1)).toBeVisible();
});

test('waits on a permanent link and joins when the session starts', async ({ openWebPage }) => {
  const talk = await startTalk();
  const { presenter, pollSetId } = talk;
  await endSession(presenter, talk);
  const { slug } = await presenter.call(createPermanentLinkOperation, { pollSetId });
  const page = await openWebPage(`/p/${slug}`);
  await expect(page.getByText('Waiting for the presenter')).toBeVisible();

  const nextSession = await startSession(presenter, pollSetId);

  await waitUntilJoined(page);
  await expect(page).toHaveURL(`/j/${nextSession.code}`);
});

test('says that a revoked permanent link does not work', async ({ openWebPage }) => {
  const { presenter, pollSetId } = await startTalk({ pageCount: 0 });
  const { slug } = await presenter.call(createPermanentLinkOperation, { pollSetId });
  await presenter.call(revokePermanentLinkOperation, { pollSetId });

  const page = await openWebPage(`/p/${slug}`);

  await expect(page.getByRole('heading', { name: 'This link doesn’t work' })).toBeVisible();
});

test('takes feedback and contact details after the session ends', async ({ openWebPage }) => {
  const talk = await startTalk({ pageCount: 0 });
  const page = await waitUntilJoined(await openWebPage(talk.joinPath));
  await endSession(talk.presenter, talk);

  await submitFeedbackForm(page, 4, 'More examples, please');
  await expect(page.getByText('Thanks for your feedback')).toBeVisible();
  await expectNoAxeViolations(page);
  await submitLeadForm(page, { name: 'Team Otter', email: 'otter@example.com' });

  await expect(page.getByText('Details sent')).toBeVisible();
  expect(await listSessionDocuments(talk, 'feedback')).toMatchObject([
    { rating: 4, comment: 'More examples, please' },
  ]);
});

test('keeps half-typed contact details when the session ends', async ({ openWebPage }) => {
  const talk = await startTalk({ pageCount: 0 });
  const page = await openWebPage(talk.joinPath);
  await selectTab(page, 'Keep in touch');
  await page.getByRole('textbox', { name: 'E-mail' }).fill('otter@exam');

  await endSession(talk.presenter, talk);

  await expect(page.getByRole('heading', { name: 'This session has ended' })).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'E-mail' })).toHaveValue('otter@exam');
});

test('links to a shared recording from the ended page', async ({ openWebPage }) => {
  const { presenter, session, deck } = await startRecordableSession({ pageCount: 1 });
  const recordingId = await createReadyRecording(presenter, session, deck);
  await endSession(presenter, session);
  const shareSlug = await shareRecording(presenter, recordingId);

  const page = await openWebPage(`/j/${session.code}`);

  await expect(page.getByRole('link', { name: 'Watch the recording' })).toHaveAttribute(
    'href',
    `/r/${shareSlug}`,
  );
});

test('speaks the browser’s language', async ({ openWebPage }) => {
  const page = await openWebPage('/', { locale: 'es-MX' });

  await expect(page.getByRole('heading', { name: 'Únete a la charla' })).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('lang', 'es');
});
