import { formatJoinCode } from '@cuelight/domain/joinCodes';
import { PROJECTOR_PAIRING_TIMEOUT_MS } from '@cuelight/domain/limits';
import { unpairProjectorsOperation } from '@cuelight/domain/operations/projector';
import { Timestamp } from 'firebase-admin/firestore';
import { getSlideImage } from '../support/audiencePage';
import { listSessionDocuments, startTalk } from '../support/audienceSessions';
import { expectNoAxeViolations } from '../support/browser/accessibility';
import { expect, test } from '../support/browser/fixtures';
import {
  getJoinInstructions,
  getPairingCode,
  pairProjector,
  PROJECTOR_SCREEN,
  readPairingCode,
} from '../support/projectorPage';
import { endSession } from '../support/sessions';
import { storeSessionFields } from '../support/storedResults';

test('a paired projector shows how to join, and is not part of the audience', async ({
  openWebPage,
}) => {
  const talk = await startTalk();
  const page = await openWebPage('/projector', PROJECTOR_SCREEN);
  await readPairingCode(page);
  await expectNoAxeViolations(page);

  await pairProjector(page, talk);

  await expect(getJoinInstructions(page)).toContainText(formatJoinCode(talk.code));
  await expect(page.getByRole('img', { name: 'QR code' })).toBeVisible();
  expect(await listSessionDocuments(talk, 'participants')).toEqual([]);
  await expectNoAxeViolations(page);
});

test('the pairing lasts across a reload, until the presenter disconnects', async ({
  openWebPage,
}) => {
  const talk = await startTalk();
  const page = await pairProjector(await openWebPage('/projector', PROJECTOR_SCREEN), talk);

  await page.reload();
  await expect(getSlideImage(page, 1)).toBeVisible();

  await talk.presenter.call(unpairProjectorsOperation, { sessionId: talk.sessionId });
  await expect(getPairingCode(page)).toBeVisible();
});

test('an expired pairing code is replaced', async ({ openWebPage }) => {
  const page = await openWebPage('about:blank', PROJECTOR_SCREEN);
  await page.clock.install();
  await page.goto('/projector');
  const expiredCode = await readPairingCode(page);

  await expect(async () => {
    await page.clock.fastForward(PROJECTOR_PAIRING_TIMEOUT_MS);
    await expect(getPairingCode(page)).not.toHaveText(expiredCode, { timeout: 2_000 });
  }).toPass();

  expect(await readPairingCode(page)).not.toBe(expiredCode);
});

test('after its session has ended, the projector can pair with another', async ({
  openWebPage,
}) => {
  const [firstTalk, secondTalk] = await Promise.all([startTalk(), startTalk()]);
  const page = await pairProjector(await openWebPage('/projector', PROJECTOR_SCREEN), firstTalk);

  await endSession(firstTalk.presenter, firstTalk);
  await expect(page.getByRole('heading', { name: 'This session has ended' })).toBeVisible();
  await page.getByRole('button', { name: 'Pair with another session' }).press('Enter');
  await pairProjector(page, secondTalk);

  await expect(getJoinInstructions(page)).toContainText(formatJoinCode(secondTalk.code));
});

test('a session that ended long ago gives way to a pairing code', async ({ openWebPage }) => {
  const talk = await startTalk();
  const page = await pairProjector(await openWebPage('/projector', PROJECTOR_SCREEN), talk);

  const endedAt = Timestamp.fromMillis(Date.now() - 60 * 60_000);
  await storeSessionFields(talk, { status: 'ended', endedAt });

  await expect(getPairingCode(page)).toBeVisible();
});

test('when anonymous sign-ups are refused, the join code leads to pairing', async ({
  openWebPage,
}) => {
  const talk = await startTalk();
  const page = await openWebPage('about:blank', PROJECTOR_SCREEN);
  await page.route('**/accounts:signUp*', (route) =>
    route.fulfill({ status: 400, json: { error: { message: 'TOO_MANY_ATTEMPTS_TRY_LATER' } } }),
  );
  await page.goto('/projector');

  await page.getByLabel('Join code').fill(talk.code);
  await page.getByRole('button', { name: 'Continue' }).click();
  await pairProjector(page, talk);

  await expect(getSlideImage(page, 1)).toBeVisible();
});

test('the projector uses the language of its browser', async ({ openWebPage }) => {
  const page = await openWebPage('/projector', { ...PROJECTOR_SCREEN, locale: 'de-DE' });

  await expect(page.getByRole('heading', { name: 'Diesen Bildschirm koppeln' })).toBeVisible();
});

test('the projector asks the browser to keep the screen on', async ({ openWebPage }) => {
  const page = await openWebPage('about:blank', PROJECTOR_SCREEN);
  const requestedLockTypes: string[] = [];
  await page.exposeFunction(
    'requestWakeLock',
    (type: string) => void requestedLockTypes.push(type),
  );
  await page.addInitScript('WakeLock.prototype.request = (type) => requestWakeLock(type)');

  await page.goto('/projector');

  await expect.poll(() => requestedLockTypes).toEqual(['screen']);
});
