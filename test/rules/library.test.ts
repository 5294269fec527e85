import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
  writeBatch,
} from 'firebase/firestore';
import { describe, it } from 'vitest';
import { setUpRulesEnvironment } from './rulesEnvironment';
import { NEW_POLL_SET, POLL } from './rulesFixtures';

const { firestoreByRole, describePermission, describeServerOnlyWrite } =
  setUpRulesEnvironment('library');

const SLIDE_PATH = 'decks/deck/revisions/revision/slides/0';

const updateAsOwner = (path, fields) => updateDoc(doc(firestoreByRole.owner, path), fields);

describe('reading', () => {
  for (const path of [
    'users/owner',
    'decks/deck',
    SLIDE_PATH,
    'decks/deleted/revisions/retired/slides/0',
    'pollSets/set',
    'pollSets/set/polls/poll',
    'leads/lead',
    'recordings/recording',
  ]) {
    describePermission(path, ['owner'], (firestore) => getDoc(doc(firestore, path)));
  }

  for (const name of ['decks', 'pollSets', 'sessions', 'leads', 'recordings']) {
    describePermission(`the owner's ${name}`, ['owner'], (firestore) =>
      getDocs(query(collection(firestore, name), where('ownerId', '==', 'owner'))),
    );
    describePermission(`all ${name}`, [], (firestore) => getDocs(collection(firestore, name)));
  }

  describePermission('a missing deck', ['owner', 'otherPresenter'], (firestore) =>
    getDoc(doc(firestore, 'decks/missing')),
  );
  describePermission('all users', [], (firestore) => getDocs(collection(firestore, 'users')));
  describePermission('a projector', ['projector'], (firestore) =>
    getDoc(doc(firestore, 'projectors/projector')),
  );
});

describe('server-only collections', () => {
  for (const name of [
    'joinCodes',
    'pairingCodes',
    'permanentLinks',
    'signInCodes',
    'purchases',
    'purchaseAccounts',
    'accountDeletions',
    'locks',
    'rateLimits',
    'conversionJobs',
    'retiredRevisions',
  ]) {
    describePermission(`reading ${name}`, [], (firestore) => getDoc(doc(firestore, name, 'owner')));
    describeServerOnlyWrite(`${name}/owner`);
  }
  for (const path of [
    'users/owner',
    'decks/new',
    'leads/lead',
    'recordings/recording',
    'projectors/projector',
  ]) {
    describeServerOnlyWrite(path);
  }
  for (const path of [
    'users/owner',
    'decks/deck',
    'pollSets/set',
    'leads/lead',
    'recordings/recording',
  ]) {
    describePermission(`deleting ${path}`, [], (firestore) => deleteDoc(doc(firestore, path)));
  }
});

describe('users', () => {
  describePermission('changing displayName', ['owner'], (firestore) =>
    updateDoc(doc(firestore, 'users/owner'), { displayName: 'New name' }),
  );

  it.each([{ plan: 'pro' }, { planExpiresAt: new Date(2100, 0) }, { role: 'admin' }])(
    'denies the owner writing %o',
    (fields) => assertFails(updateAsOwner('users/owner', fields)),
  );
});

describe('decks', () => {
  describePermission('renaming', ['owner'], (firestore) =>
    updateDoc(doc(firestore, 'decks/deck'), { title: 'Renamed' }),
  );
  describePermission('editing speaker notes', ['owner'], (firestore) =>
    updateDoc(doc(firestore, SLIDE_PATH), { speakerNotes: 'Pause' }),
  );

  it.each([{ status: 'ready' }, { ownerId: 'otherPresenter' }, { title: ' ' }])(
    'denies the owner writing %o',
    (fields) => assertFails(updateAsOwner('decks/deck', fields)),
  );

  it('denies attaching a video that the server has not validated', () =>
    assertFails(updateAsOwner(SLIDE_PATH, { video: { url: 'https://example.com' } })));

  it("denies changing a recording's status", () =>
    assertFails(updateAsOwner('recordings/recording', { status: 'ready' })));
});

describe('poll sets', () => {
  describePermission('creating', ['owner'], (firestore) =>
    setDoc(doc(firestore, 'pollSets/new'), NEW_POLL_SET),
  );
  describePermission('renaming', ['owner'], (firestore) =>
    updateDoc(doc(firestore, 'pollSets/set'), { title: 'Renamed' }),
  );

  it.each([{ deckId: 'deck' }, { permanentLinkSlug: 'slug' }])(
    'denies creating one with %o',
    (fields) =>
      assertFails(
        setDoc(doc(firestoreByRole.owner, 'pollSets/new'), { ...NEW_POLL_SET, ...fields }),
      ),
  );

  it('denies an audience identity a poll set of its own', () =>
    assertFails(
      setDoc(doc(firestoreByRole.participant, 'pollSets/new'), {
        ...NEW_POLL_SET,
        ownerId: 'participant',
      }),
    ));

  it('allows one batch to create a poll set with 30 polls', () => {
    const firestore = firestoreByRole.owner;
    const batch = writeBatch(firestore).set(doc(firestore, 'pollSets/new'), NEW_POLL_SET);
    for (let index = 0; index < 30; index += 1)
      batch.set(doc(firestore, `pollSets/new/polls/${index}`), POLL);
    return assertSucceeds(batch.commit());
  });
});

describe('polls', () => {
  const createPoll = (fields) =>
    setDoc(doc(firestoreByRole.owner, 'pollSets/set/polls/new'), { ...POLL, ...fields });
  const quiz = { correctChoices: [2], timeLimitSeconds: 20 };

  describePermission('creating', ['owner'], (firestore) =>
    setDoc(doc(firestore, 'pollSets/set/polls/new'), POLL),
  );
  describePermission('editing', ['owner'], (firestore) =>
    updateDoc(doc(firestore, 'pollSets/set/polls/poll'), { question: 'When?' }),
  );
  describePermission('deleting', ['owner'], (firestore) =>
    deleteDoc(doc(firestore, 'pollSets/set/polls/poll')),
  );

  it("denies adding one's own poll to another presenter's set", () =>
    assertFails(
      setDoc(doc(firestoreByRole.otherPresenter, 'pollSets/set/polls/new'), {
        ...POLL,
        ownerId: 'otherPresenter',
      }),
    ));

  it.each([
    ['true/false', { type: 'truefalse', options: ['True', 'False'] }],
    ['rating', { type: 'rating', options: ['1', '2', '3', '4', '5'] }],
    ['word cloud', { type: 'open', options: [], isWordCloud: true }],
    ['quiz', { quiz, hasAnonymousResults: false }],
  ])('allows a %s poll', (_, fields) => assertSucceeds(createPoll(fields)));

  it.each([
    ['an empty option', { options: ['Daily', ' '] }],
    ['one option', { options: ['Daily'] }],
    ['other true/false options', { type: 'truefalse', options: ['Yes', 'No'] }],
    ['an unknown type', { type: 'ranking' }],
    ['an unknown field', { counts: [1] }],
    ['an anonymous quiz', { quiz }],
    [
      'a correct choice past the options',
      { quiz: { ...quiz, correctChoices: [3] }, hasAnonymousResults: false },
    ],
  ])('denies a poll with %s', (_, fields) => assertFails(createPoll(fields)));
});
