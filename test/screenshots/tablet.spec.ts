import { getSlidesPath } from '@cuelight/domain/firestorePaths';
import { getAdminFirestore } from '../../functions/src/core/firebaseAdmin';
import { captureSceneWithText } from '../support/browser/captureScene';
import { test } from '../support/browser/fixtures';
import { openLibraryItem } from '../support/browser/library';
import { createEndedTalk, getSummaryRoute } from '../support/endedTalks';
import { createPoll, createPollSet } from '../support/polls';
import { chooseRemoteMenuAction, waitForRemote } from '../support/remotePage';
import { openPoll } from '../support/sessions';
import { getRemoteRoute, startTalk } from '../support/talks';

// The small size is a tablet in portrait, and the large size one in landscape.
test.use({ deviceScaleFactor: 1 });

test('the introduction and sign-in', async ({ openApp }) => {
  const page = await openApp();
  await captureSceneWithText(page, 'Your phone is the remote', 'introduction', 'tablet');
  await page.getByRole('button', { name: 'Skip' }).click();
  await captureSceneWithText(page, 'Forgot password?', 'sign-in', 'tablet');
});

test('from the Library to the remote', async ({ openApp }) => {
  const talk = await startTalk({ pageCount: 10, polls: [{ afterSlideIndex: 0 }] });
  await createPoll(talk.presenter, await createPollSet(talk.presenter));
  await openPoll(talk.presenter, talk, talk.polls[0].id);
  const page = await openApp(talk.presenter);
  await captureSceneWithText(page, 'You’re live', 'library', 'tablet');

  await openLibraryItem(page, talk.deck.title);
  await captureSceneWithText(page, '10 slides · 1 poll', 'deck', 'tablet');

  await page.getByRole('button', { name: 'Resume session' }).click();
  await captureSceneWithText(page, 'Every week', 'remote', 'tablet');
  await chooseRemoteMenuAction(page, 'Invite the audience');
  await captureSceneWithText(page, 'Scan, or go to', 'invite', 'tablet');
});

test('speaker notes that are open during a rotation', async ({ openApp }) => {
  const talk = await startTalk({ pageCount: 10, polls: [{ afterSlideIndex: 4 }] });
  const speakerNotes = 'Pause on the last bar. Ask the room before you explain the jump. '.repeat(
    8,
  );
  await getAdminFirestore()
    .doc(`${getSlidesPath(talk.deck.deckId, talk.deck.revisionId)}/0`)
    .update({ speakerNotes });
  const page = await waitForRemote(await openApp(talk.presenter, { route: getRemoteRoute(talk) }));
  await page.getByRole('button', { name: 'Speaker notes' }).click();
  await captureSceneWithText(page, 'Pause on the last bar', 'notes', 'tablet');
});

test('the summary', async ({ openApp }) => {
  const talk = await createEndedTalk();
  const page = await openApp(talk.presenter, { route: getSummaryRoute(talk) });
  await captureSceneWithText(page, 'Engagement by slide', 'summary', 'tablet');
});
