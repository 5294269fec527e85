import { getSessionCollectionPath } from '@cuelight/domain/firestorePaths';
import { deleteDeckOperation } from '@cuelight/domain/operations/decks';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { setLogLevel, waitForPendingWrites } from 'firebase/firestore';

import { waitUntil } from '../../../dev/waitUntil';
import { getAdminFirestore } from '../../../functions/src/core/firebaseAdmin';
import { startFirestoreProxy, type FirestoreProxy } from '../../../test/support/firestoreProxy';
import { renderRemote, waitForSavedSlideImage } from '../../../test/support/jest/remoteSteps';
import { renderApp } from '../../../test/support/jest/renderApp';
import { pressControl, waitForTextToGo } from '../../../test/support/jest/screenSteps';
import { signInPresenter } from '../../../test/support/presenters';
import { getSession, openPoll, showSlide } from '../../../test/support/sessions';
import { startTalk, waitForRoomSlide, type Talk } from '../../../test/support/talks';

const PAGE_COUNT = 5;
const HOUR_MS = 60 * 60_000;

const getRealTime = Date.now;
let proxy: FirestoreProxy;

// The SDK logs every connection that these tests break.
beforeAll(() => setLogLevel('silent'));
beforeEach(async () => {
  proxy = await startFirestoreProxy();
});
afterEach(async () => {
  Date.now = getRealTime;
  await proxy.close();
});

async function createProxiedClient({ presenter }: Talk) {
  const client = await signInPresenter(presenter);
  await proxy.routeClient(client);
  return client;
}

/** A talk whose remote has saved its slides and reaches Firestore through the proxy. */
async function renderProxiedTalk() {
  const talk = await startTalk({ pageCount: PAGE_COUNT, polls: [{ afterSlideIndex: 0 }] });
  const client = await createProxiedClient(talk);
  const device = await renderRemote(talk, { firebase: client });
  await waitForSavedSlideImage();

  function setOnline(isOnline: boolean) {
    proxy.setMode(isOnline ? 'open' : 'down');
    device.networkMonitor.setOnline(isOnline);
  }
  /** A new process has the device's storage and files, but nothing that the SDK had in memory. */
  async function killAndResume() {
    // The profile is persisted up to a second after the first sign-in.
    await waitUntil(async () => (await AsyncStorage.getItem('queryCache'))?.includes(client.email));
    await screen.unmountAsync();
    const firebase = await createProxiedClient(talk);
    await renderApp({ account: talk.presenter, device, overrides: { firebase } });
    await pressControl(`Resume: ${talk.deck.title}`);
  }
  return { talk, client, setOnline, killAndResume };
}

async function pressNext(pressCount: number) {
  for (let index = 0; index < pressCount; index++) {
    await pressControl('Next slide');
  }
}

async function listVisitedSlides({ sessionId }: Talk): Promise<number[]> {
  const visits = getAdminFirestore().collection(getSessionCollectionPath(sessionId, 'slideVisits'));
  return (await visits.orderBy('shownAt').get()).docs.map((visit) => visit.get('slideIndex'));
}

it('moves offline, and says which slide the room still sees', async () => {
  const { setOnline } = await renderProxiedTalk();

  setOnline(false);
  await pressNext(2);

  expect(await screen.findByText('3 / 5')).toBeOnTheScreen();
  expect(screen.getByText(/The room still sees slide 1\./)).toBeOnTheScreen();
});

it('shows the room only the latest slide on reconnection', async () => {
  const { talk, setOnline } = await renderProxiedTalk();
  setOnline(false);
  await pressNext(3);

  setOnline(true);
  await waitForRoomSlide(talk, 3);
  await waitForTextToGo(/Reconnecting/);

  expect(await listVisitedSlides(talk)).toEqual([0, 3]);
});

it('cannot open a poll offline', async () => {
  const { setOnline } = await renderProxiedTalk();
  await screen.findByText('Poll for this slide');

  setOnline(false);

  expect(await screen.findByText('Polls need a connection')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Open poll/ })).toBeDisabled();
});

it('resumes offline from its saved files after the app was killed', async () => {
  const { setOnline, killAndResume } = await renderProxiedTalk();
  setOnline(false);
  await pressNext(1);

  await killAndResume();
  await pressNext(1);

  expect(await screen.findByText('3 / 5')).toBeOnTheScreen();
  expect(await waitForSavedSlideImage()).toMatch(/\/2\.webp$/);
});

it('sends the position that was queued before the app was killed', async () => {
  const { talk, setOnline, killAndResume } = await renderProxiedTalk();
  setOnline(false);
  await pressNext(2);
  await killAndResume();

  setOnline(true);

  await waitForRoomSlide(talk, 2);
  expect(await listVisitedSlides(talk)).toEqual([0, 2]);
});

it('drops its queued position when a second phone moved meanwhile', async () => {
  const { talk, setOnline } = await renderProxiedTalk();
  setOnline(false);
  await pressNext(1);
  await showSlide(talk.presenter, talk, 4);

  setOnline(true);

  expect(await screen.findByText('5 / 5')).toBeOnTheScreen();
  await waitForTextToGo(/Reconnecting/);
  expect(await listVisitedSlides(talk)).toEqual([0, 4]);
});

it('notices a stalled connection, and catches up when it clears', async () => {
  const { talk } = await renderProxiedTalk();

  proxy.setMode('stalled');
  await pressNext(3);
  expect(await screen.findByText(/The room still sees slide 1\./)).toBeOnTheScreen();
  proxy.setMode('open');

  await waitForRoomSlide(talk, 3);
  expect(await listVisitedSlides(talk)).toEqual([0, 1, 3]);
});

it('continues after a write whose acknowledgement was lost', async () => {
  const { talk, client } = await renderProxiedTalk();
  // The first write opens the stream, whose handshake needs a reply.
  await pressNext(1);
  await waitForRoomSlide(talk, 1);
  await waitForPendingWrites(client.firestore);

  proxy.setMode('losingReplies');
  await pressNext(2);
  await waitForRoomSlide(talk, 2);
  proxy.setMode('open');

  await waitForRoomSlide(talk, 3);
  expect(await listVisitedSlides(talk)).toEqual([0, 1, 2, 3]);
});

it('goes on from its saved slides when the deck is deleted during the talk', async () => {
  const { talk, killAndResume } = await renderProxiedTalk();
  await talk.presenter.call(deleteDeckOperation, { deckId: talk.deck.deckId });
  await killAndResume();

  await pressNext(1);

  await waitForRoomSlide(talk, 1);
  expect((await getSession(talk)).slide?.imagePath).toBe(talk.deck.slides[1].imagePath);
});

it('times the talk and a quiz by the server when the device clock is an hour ahead', async () => {
  const quiz = { correctChoices: [0], timeLimitSeconds: 300 };
  const talk = await startTalk({ polls: [{ quiz }] });
  await openPoll(talk.presenter, talk, talk.polls[0].id);
  Date.now = () => getRealTime() + HOUR_MS;

  await renderRemote(talk);

  expect(await screen.findByLabelText(/^Elapsed time \d:\d\d$/)).toBeOnTheScreen();
  expect(await screen.findByLabelText(/^\d{3} seconds left$/)).toBeOnTheScreen();
});
