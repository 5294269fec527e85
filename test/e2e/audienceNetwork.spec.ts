import { PRESENCE_PING_INTERVAL_MS } from '@cuelight/domain/limits';
import { dismissPollOperation } from '@cuelight/domain/operations/polls';
import type { Page, Request } from '@playwright/test';
import {
  expectAnswerAccepted,
  getQuestionRows,
  getSlideImage,
  sendChoices,
  sendQuestion,
  waitUntilJoined,
} from '../support/audiencePage';
import {
  getRunCounts,
  listSessionDocuments,
  openNewPoll,
  startTalk,
  type Talk,
} from '../support/audienceSessions';
import { expect, test } from '../support/browser/fixtures';
import { cutNetwork, restoreNetwork, stallNetwork } from '../support/browser/network';
import { expirePresence } from '../support/liveServer';
import { endSession, showSlide } from '../support/sessions';

const FIRESTORE_WRITE_URL = '**/google.firestore.v1.Firestore/Write/**';

const getBanner = (page: Page) => page.getByText('Connection lost, retrying');

async function getOnlyParticipant(talk: Talk) {
  const [participant] = await listSessionDocuments(talk, 'participants');
  return participant;
}

function isResponseWrite(request: Request): boolean {
  return request.postData()?.includes('idempotencyKey') === true;
}

test('shows the banner while offline, then sends the answer and catches up', async ({
  openWebPage,
}) => {
  const talk = await startTalk();
  const run = await openNewPoll(talk);
  const page = await waitUntilJoined(await openWebPage(talk.joinPath));

  await cutNetwork(page);
  await expect(getBanner(page)).toBeVisible();
  await sendChoices(page, 'Every week');
  await showSlide(talk.presenter, talk, 2);
  await restoreNetwork(page);

  await expectAnswerAccepted(page);
  await expect(getSlideImage(page, 3)).toBeVisible();
  await expect(getBanner(page)).toBeHidden();
  await expect.poll(() => getRunCounts(run)).toEqual([0, 1, 0]);
});

test('sends a pending answer and question once after a reload', async ({ openWebPage }) => {
  const talk = await startTalk({ pageCount: 0 });
  const run = await openNewPoll(talk);
  const page = await waitUntilJoined(await openWebPage(talk.joinPath));
  await cutNetwork(page);
  await sendChoices(page, 'Every week');
  await sendQuestion(page, 'How do you roll back?');

  await page.goto('about:blank');
  await restoreNetwork(page);
  await page.goto(talk.joinPath);

  await expectAnswerAccepted(page);
  await expect.poll(() => getRunCounts(run)).toEqual([0, 1, 0]);
  await expect.poll(() => listSessionDocuments(talk, 'questions')).toHaveLength(1);
});

test('reports success for an answer that was stored but never acknowledged', async ({
  openWebPage,
}) => {
  const talk = await startTalk({ pageCount: 0 });
  const run = await openNewPoll(talk);
  const page = await waitUntilJoined(await openWebPage(talk.joinPath));
  await page.route(FIRESTORE_WRITE_URL, (route) =>
    isResponseWrite(route.request()) ? undefined : route.continue(),
  );
  const heldWrite = page.waitForRequest(isResponseWrite);
  await sendChoices(page, 'Every week');
  const write = await heldWrite;

  // The write reaches the server only when the page that sent it is gone.
  await cutNetwork(page);
  await page.goto('about:blank');
  await fetch(write.url(), { method: 'POST', headers: write.headers(), body: write.postData() });
  await expect.poll(() => getRunCounts(run)).toEqual([0, 1, 0]);
  await page.unroute(FIRESTORE_WRITE_URL);
  await restoreNetwork(page);
  await page.goto(talk.joinPath);

  await expectAnswerAccepted(page);
  expect(await getRunCounts(run)).toEqual([0, 1, 0]);
});

test('stores a question once when its acknowledgement is lost', async ({ openWebPage }) => {
  const talk = await startTalk({ pageCount: 0 });
  const page = await waitUntilJoined(await openWebPage(talk.joinPath));
  await page.route('**/audienceApi', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  const retryResponse = page.waitForResponse('**/audienceApi');

  await sendQuestion(page, 'How do you roll back?');
  await retryResponse;

  await expect(getQuestionRows(page)).toHaveCount(1);
  expect(await listSessionDocuments(talk, 'questions')).toHaveLength(1);
});

test('notices a stalled connection by the acknowledgement timeout', async ({ openWebPage }) => {
  const talk = await startTalk({ pageCount: 0 });
  const run = await openNewPoll(talk);
  const page = await waitUntilJoined(await openWebPage(talk.joinPath));
  await page.clock.install();
  const resumeNetwork = await stallNetwork(page);

  await sendChoices(page, 'Every week');
  await page.clock.fastForward(10_000);
  await expect(getBanner(page)).toBeVisible();
  resumeNetwork();

  await expectAnswerAccepted(page);
  await expect(getBanner(page)).toBeHidden();
  await expect.poll(() => getRunCounts(run)).toEqual([0, 1, 0]);
});

test('says so when an answer arrives after its poll has left the screen', async ({
  openWebPage,
}) => {
  const talk = await startTalk({ pageCount: 0 });
  const run = await openNewPoll(talk, { question: 'Ready?' });
  const page = await waitUntilJoined(await openWebPage(talk.joinPath));
  await cutNetwork(page);
  await sendChoices(page, 'Every week');

  await talk.presenter.call(dismissPollOperation, run);
  await restoreNetwork(page);

  await expect(
    page.getByText('“\u2068Ready?\u2069” closed before your answer arrived.'),
  ).toBeVisible();
  expect(await getRunCounts(run)).toEqual([0, 0, 0]);
});

test('says so when the session ends before a question arrives', async ({ openWebPage }) => {
  const talk = await startTalk({ pageCount: 0 });
  const page = await waitUntilJoined(await openWebPage(talk.joinPath));
  await cutNetwork(page);
  await sendQuestion(page, 'One more?');

  await endSession(talk.presenter, talk);
  await restoreNetwork(page);

  await expect(
    page.getByText('Your question “\u2068One more?\u2069” wasn’t confirmed in time.'),
  ).toBeVisible();
});

test('rejoins by itself to answer after presence has expired', async ({ openWebPage }) => {
  const talk = await startTalk({ pageCount: 0 });
  await openNewPoll(talk);
  const page = await waitUntilJoined(await openWebPage(talk.joinPath));
  await expirePresence(talk, (await getOnlyParticipant(talk)).id);

  await sendChoices(page, 'Every week');

  await expectAnswerAccepted(page);
});

test('pings after 20 s', async ({ openWebPage }) => {
  const talk = await startTalk({ pageCount: 0 });
  const page = await openWebPage('about:blank');
  await page.clock.install();
  await page.goto(talk.joinPath);
  await waitUntilJoined(page);
  const { lastSeenAt } = await getOnlyParticipant(talk);

  await page.clock.fastForward(PRESENCE_PING_INTERVAL_MS);

  await expect
    .poll(async () => (await getOnlyParticipant(talk)).lastSeenAt)
    .not.toEqual(lastSeenAt);
});

test('takes an answer in a browser that blocks storage', async ({ openWebPage }) => {
  const talk = await startTalk({ pageCount: 0 });
  await openNewPoll(talk);
  const page = await openWebPage('about:blank');
  await page.addInitScript(() =>
    Object.defineProperty(window, 'localStorage', {
      get() {
        throw new DOMException('Storage is blocked', 'SecurityError');
      },
    }),
  );

  await page.goto(talk.joinPath);
  await sendChoices(page, 'Every week');

  await expectAnswerAccepted(page);
});

test('recovers from a failed script download when the network returns', async ({ openWebPage }) => {
  const talk = await startTalk({ pageCount: 0 });
  const page = await openWebPage('about:blank');
  const scriptUrl = '**/assets/connectedModules-*.js';
  await page.route(scriptUrl, (route) => cutNetwork(page).then(() => route.abort()), { times: 1 });
  await page.goto(talk.joinPath, { waitUntil: 'commit' });
  await expect(getBanner(page)).toBeVisible();

  await restoreNetwork(page);

  await waitUntilJoined(page);
});
