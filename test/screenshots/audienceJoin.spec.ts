import { createPermanentLinkOperation } from '@cuelight/domain/operations/decks';
import { submitJoinForm } from '../support/audiencePage';
import { changeSettings, startTalk } from '../support/audienceSessions';
import { captureScene } from '../support/browser/captureScene';
import { test } from '../support/browser/fixtures';
import { updateSessionAsServer } from '../support/liveServer';
import {
  createRenderedRecording,
  shareRecording,
  startRecordableSession,
} from '../support/recordings';
import { endSession } from '../support/sessions';

test('joining', async ({ openWebPage }) => {
  const page = await openWebPage('/');
  await page.getByLabel('Join code').fill('K7M4');
  await captureScene(page, 'join', 'web');
  await submitJoinForm(page, 'ZZZZZZ');
  await page.getByText('No session has this code').waitFor();
  await captureScene(page, 'join-unknown-code', 'web');

  const talk = await startTalk({ settings: { identityRequirement: 'studentId' } });
  await page.goto(talk.joinPath);
  await page.getByLabel('Your student ID').waitFor();
  await captureScene(page, 'join-student-id', 'web');

  await changeSettings(talk, { identityRequirement: 'none' });
  await updateSessionAsServer(talk, { audienceLimit: 0 });
  await page.reload();
  await page.getByText('Session full').waitFor();
  await captureScene(page, 'session-full', 'web');

  const { pollSetId } = talk;
  const { slug } = await talk.presenter.call(createPermanentLinkOperation, { pollSetId });
  await endSession(talk.presenter, talk);
  await page.goto(`/p/${slug}`);
  await page.getByText('Waiting for the presenter').waitFor();
  await captureScene(page, 'permanent-link-waiting', 'web');

  await page.goto('/p/revoked');
  await page.getByText('This link doesn’t work').waitFor();
  await captureScene(page, 'link-not-found', 'web');

  await page.goto('/unavailable');
  await page.getByText('Cuelight is busy right now').waitFor();
  await captureScene(page, 'page-retry', 'web');
});

test('ended with a recording', async ({ openWebPage }) => {
  const { presenter, session } = await startRecordableSession();
  await shareRecording(presenter, (await createRenderedRecording(presenter, session)).id);
  await endSession(presenter, session);
  const page = await openWebPage(`/j/${session.code}`);
  await page.getByText('Watch the recording').waitFor();
  await captureScene(page, 'ended-with-recording', 'web');
});
