import { getSlidesPath } from '@cuelight/domain/firestorePaths';
import { getAdminFirestore } from '../../functions/src/core/firebaseAdmin';
import { captureLoadingScene, captureSceneWithText } from '../support/browser/captureScene';
import { expect, test } from '../support/browser/fixtures';
import {
  disableLongTimeouts,
  launchAppWithStalledDocument,
} from '../support/browser/loadingStates';
import { stallNetwork } from '../support/browser/network';
import { createId } from '../support/clients';
import { createAccount, createPresenter } from '../support/presenters';
import { getRemoteRoute, startTalk } from '../support/talks';

test('a session that is loading', async ({ openWebPage }) => {
  const sessionId = createId();
  const page = await openWebPage('about:blank');
  await launchAppWithStalledDocument(page, sessionId, {
    account: await createAccount(),
    route: getRemoteRoute({ sessionId, code: '' }),
  });
  await expect(page.getByRole('button', { name: 'Back' })).toBeVisible();
  await captureLoadingScene(page, 'loading');
});

test('a session whose slides and polls are loading', async ({ openApp }) => {
  const talk = await startTalk();
  const page = await openApp(talk.presenter);
  const resumeButton = page.getByRole('button', { name: /^Resume/ });
  await expect(resumeButton).toBeVisible();
  await page.evaluate(disableLongTimeouts);
  await stallNetwork(page);
  await resumeButton.click();
  await captureLoadingScene(page, 'content-loading');
});

test('slides that cannot be loaded', async ({ openApp }) => {
  const talk = await startTalk();
  const slidePath = `${getSlidesPath(talk.deck.deckId, talk.deck.revisionId)}/1`;
  await getAdminFirestore().doc(slidePath).set({ index: 1 });
  const page = await openApp(talk.presenter, { route: getRemoteRoute(talk) });
  await captureSceneWithText(page, 'Couldn’t load the slides', 'slides-failed');
});

test('a session that cannot be loaded', async ({ openApp }) => {
  const route = getRemoteRoute({ sessionId: 'missing', code: '' });
  await captureSceneWithText(
    await openApp(await createPresenter(), { route }),
    'Couldn’t load',
    'error',
  );
});
