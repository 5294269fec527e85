import { getAudienceMetricsPath, getSessionPath } from '@cuelight/domain/firestorePaths';
import { EMPTY_REACTION_COUNTS } from '@cuelight/domain/reactions';
import { Timestamp } from 'firebase-admin/firestore';
import { getAdminFirestore } from '../../functions/src/core/firebaseAdmin';
import { getSessionCollection } from '../../functions/src/sessions/sessionLookup';
import { captureLoadingScene, captureScene } from '../support/browser/captureScene';
import { expect, test } from '../support/browser/fixtures';
import { cutNetwork, stallNetwork } from '../support/browser/network';
import { createEndedTalk, getSummaryRoute, storeLeads } from '../support/endedTalks';
import { createPollSet } from '../support/polls';
import { createAccount } from '../support/presenters';
import { endSession, startSession } from '../support/sessions';
import { startTalk } from '../support/talks';

const SLIDE_DURATION_MS = 95_000;
const AUDIENCE_BY_SLIDE = [
  120, 180, 205, 214, 219, 221, 221, 220, 218, 216, 198, 196, 196, 195, 195, 194, 194, 193, 193,
  192, 192, 190, 188, 185,
];

/** Makes the talk look like 38 minutes in a full room, which no test can wait for. */
async function storeTalkHistory({ sessionId }) {
  const firestore = getAdminFirestore();
  const pageCount = AUDIENCE_BY_SLIDE.length;
  const getTime = (slideIndex) =>
    Timestamp.fromMillis(Date.now() - (pageCount - slideIndex) * SLIDE_DURATION_MS);
  await firestore.recursiveDelete(getSessionCollection(sessionId, 'audienceSamples'));
  const batch = firestore
    .batch()
    .update(firestore.doc(getSessionPath(sessionId)), {
      pageCount,
      startedAt: getTime(0),
      peakAudience: 221,
    })
    .update(firestore.doc(getAudienceMetricsPath(sessionId)), {
      peakAudience: 221,
      joinedCount: 236,
      engagedCount: 191,
    });
  AUDIENCE_BY_SLIDE.forEach((audienceCount, slideIndex) => {
    const counts = {
      ...EMPTY_REACTION_COUNTS,
      like: 4 + ((slideIndex * 7) % 19),
      insight: slideIndex === 6 ? 31 : 3,
      confused: slideIndex === 10 ? 17 : 0,
    };
    batch
      .create(getSessionCollection(sessionId, 'slideVisits').doc(), {
        slideIndex,
        shownAt: getTime(slideIndex),
      })
      .create(getSessionCollection(sessionId, 'audienceSamples').doc(), {
        audienceCount,
        sampledAt: getTime(slideIndex + 0.5),
      })
      .set(getSessionCollection(sessionId, 'reactionCounts').doc(String(slideIndex)), { counts });
  });
  await batch.commit();
}

async function captureAt(page, text, sceneName) {
  await page
    .getByText(text)
    .filter({ visible: true })
    .first()
    .evaluate((element) => element.scrollIntoView());
  await captureScene(page, sceneName);
}

const pressButton = (page, name) => page.getByRole('button', { name, exact: true }).last().click();
const selectTab = (page, name) => page.getByRole('tab', { name }).click();

test('a talk with an audience', async ({ openApp }) => {
  const talk = await createEndedTalk();
  await storeTalkHistory(talk);
  const page = await openApp(talk.presenter, { route: getSummaryRoute(talk) });
  await captureAt(page, 'Ship smaller', 'summary');
  await captureAt(page, 'How often does', 'polls');
  await captureAt(page, 'Leaderboard', 'audience-and-feedback');
  for (const [buttonName, text, sceneName] of [
    ['Who chose what', 'Sam', 'who-chose-what'],
    ['Questions: 1', 'How do you roll back?', 'questions'],
    ['Export CSV', 'Poll results', 'export'],
  ]) {
    await pressButton(page, buttonName);
    await expect(page.getByRole('dialog').getByText(text).first()).toBeVisible();
    await captureScene(page, sceneName);
    await pressButton(page, 'Close');
    await expect(page.getByRole('dialog')).toHaveCount(0);
  }

  await pressButton(page, 'Leads: 1');
  await captureAt(page, 'sam@example.com', 'session-leads');
  await pressButton(page, 'Back');

  await startSession(talk.presenter, await createPollSet(talk.presenter));
  await storeLeads(talk.presenter, [
    { phone: '+442079460000' },
    {
      name: 'An attendee whose name fills the whole field to its very end',
      email: `${'long.address.'.repeat(5)}x@example.com`,
    },
    { name: 'משתתף', email: null, phone: '0301234567' },
  ]);
  await pressButton(page, 'Back');
  await selectTab(page, 'Sessions');
  await captureAt(page, '221 people', 'sessions');
  await selectTab(page, 'Leads');
  await captureAt(page, 'Attendee 1', 'leads');
  await page.getByLabel('Search leads').fill('zzzz');
  await captureAt(page, 'No matching leads', 'leads-no-match');
  await page.getByLabel('Search leads').fill('');
  await pressButton(page, /Attendee 1/);
  await captureAt(page, 'Send e-mail', 'lead-actions');
  await pressButton(page, 'Delete lead');
  await captureAt(page, 'Delete Attendee 1?', 'lead-delete');
});

test('empty and offline states', async ({ openApp }) => {
  const talk = await startTalk();
  await endSession(talk.presenter, talk);
  const page = await openApp(talk.presenter, { route: getSummaryRoute(talk) });
  await captureAt(page, 'Ship smaller', 'summary-no-audience');
  await pressButton(page, 'Back');
  await selectTab(page, 'Leads');
  await captureAt(page, 'No leads yet', 'leads-empty');
  await cutNetwork(page);
  await selectTab(page, 'Sessions');
  await captureAt(page, /No connection|Offline/, 'sessions-offline');
});

test('an account without sessions', async ({ openApp }) => {
  const page = await openApp(await createAccount());
  await selectTab(page, 'Sessions');
  await captureAt(page, 'No sessions yet', 'sessions-empty');
});

test('loading and failed states', async ({ openApp }) => {
  const talk = await startTalk();
  await endSession(talk.presenter, talk);
  const page = await openApp(talk.presenter);
  await selectTab(page, 'Sessions');
  const sessionRow = page.getByTestId('sessions-screen').getByText(talk.deck.title);
  await expect(sessionRow).toBeVisible();

  const resumeNetwork = await stallNetwork(page);
  await selectTab(page, 'Leads');
  await captureLoadingScene(page, 'leads-loading');
  await selectTab(page, 'Sessions');
  await sessionRow.click();
  await expect(page.getByTestId('summary-screen')).toBeVisible();
  await captureLoadingScene(page, 'summary-loading');

  await cutNetwork(page);
  resumeNetwork();
  await expect(page.getByTestId('summary-screen').getByText('No connection')).toBeVisible();
  await captureScene(page, 'summary-offline');
});
