import { assertFails } from '@firebase/rules-unit-testing';
import {
  addDoc,
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  serverTimestamp,
  setDoc,
  updateDoc,
} from 'firebase/firestore';
import { beforeEach, describe, it } from 'vitest';
import { setUpRulesEnvironment, SIGNED_IN_ROLES } from './rulesEnvironment';
import { PUBLIC_SLIDE } from './rulesFixtures';

const { firestoreByRole, writeAsServer, describePermission, describeServerOnlyWrite } =
  setUpRulesEnvironment('sessions');

const SLIDE_CHANGE = {
  currentSlide: 1,
  slide: PUBLIC_SLIDE,
  nextImagePath: null,
  slideVersion: 5,
  slideChangedByDeviceId: 'device',
};

function updateSession(firestore, fields) {
  return updateDoc(doc(firestore, 'sessions/session'), {
    ...fields,
    lastActiveAt: serverTimestamp(),
  });
}

describe('reading', () => {
  for (const [path, allowedRoles] of Object.entries({
    '': SIGNED_IN_ROLES,
    'shownSlides/0': SIGNED_IN_ROLES,
    'publicResults/run': SIGNED_IN_ROLES,
    'metrics/audience': ['owner', 'projector'],
    'projectorResults/run': ['owner', 'projector'],
    'participants/participant': ['owner', 'participant'],
    'scores/participant': ['owner', 'participant'],
    'pollRuns/run': ['owner'],
    'pollRuns/run/openAnswers/answer': ['owner'],
    'reactionCounts/0': ['owner'],
    'pollRuns/run/responses/participant': ['participant'],
    'activity/participant': [],
    'feedback/participant': [],
    'reactions/0_like_participant': [],
  })) {
    describePermission(`sessions/session/${path}`, allowedRoles, (firestore) =>
      getDoc(doc(firestore, `sessions/session/${path}`)),
    );
  }

  for (const [path, allowedRoles] of Object.entries({
    participants: ['owner'],
    scores: ['owner'],
    pollRuns: ['owner'],
    'pollRuns/run/responses': [],
  })) {
    describePermission(`all ${path}`, allowedRoles, (firestore) =>
      getDocs(collection(firestore, `sessions/session/${path}`)),
    );
  }

  for (const name of ['shownSlides', 'questions', 'publicResults']) {
    describePermission(`the collection group ${name}`, [], (firestore) =>
      getDocs(collectionGroup(firestore, name)),
    );
  }

  it('denies the metrics to a projector that is paired with another session', async () => {
    await writeAsServer({ 'projectors/projector': { sessionId: 'otherSession' } });
    await assertFails(getDoc(doc(firestoreByRole.projector, 'sessions/session/metrics/audience')));
  });
});

describe('server-only writes', () => {
  describeServerOnlyWrite('sessions/new');
  for (const path of [
    'metrics/audience',
    'pollRuns/run',
    'pollRuns/run/openAnswers/answer',
    'publicResults/run',
    'projectorResults/run',
    'questions/new',
    'reactionCounts/0',
    'scores/participant',
    'participants/projector',
    'feedback/participant',
  ]) {
    describeServerOnlyWrite(`sessions/session/${path}`);
  }
  describePermission('deleting a session', [], (firestore) =>
    deleteDoc(doc(firestore, 'sessions/session')),
  );

  it.each([{ audienceLimit: 1000 }, { canRecord: true }, { status: 'ended' }, { runs: [] }])(
    'denies the owner writing %o',
    (fields) => assertFails(updateSession(firestoreByRole.owner, fields)),
  );
});

describe('slide changes', () => {
  describePermission('moving', ['owner'], (firestore) => updateSession(firestore, SLIDE_CHANGE));
  describePermission('storing a shown slide', ['owner'], (firestore) =>
    setDoc(doc(firestore, 'sessions/session/shownSlides/1'), PUBLIC_SLIDE),
  );
  describePermission('storing a visit', ['owner'], (firestore) =>
    addDoc(collection(firestore, 'sessions/session/slideVisits'), {
      slideIndex: 1,
      shownAt: serverTimestamp(),
    }),
  );

  it.each([
    ['a stale slideVersion', { slideVersion: 4 }],
    ['an index past the last slide', { currentSlide: 3, slide: { ...PUBLIC_SLIDE, index: 3 } }],
    ['speaker notes', { slide: { ...PUBLIC_SLIDE, speakerNotes: 'Secret' } }],
  ])('denies a move with %s', (_, fields) =>
    assertFails(updateSession(firestoreByRole.owner, { ...SLIDE_CHANGE, ...fields })),
  );

  it('denies a move after the session has ended', async () => {
    await writeAsServer({ 'sessions/session': { status: 'ended' } });
    await assertFails(updateSession(firestoreByRole.owner, SLIDE_CHANGE));
  });
});

describe('phones', () => {
  describePermission('registering', ['owner'], (firestore) =>
    setDoc(doc(firestore, 'sessions/session/phones/device'), {}),
  );

  it('denies a registration with a field', () =>
    assertFails(setDoc(doc(firestoreByRole.owner, 'sessions/session/phones/device'), { a: 1 })));
});

describe('settings', () => {
  describePermission('changing', ['owner'], (firestore) =>
    updateSession(firestore, { isScreenBlank: true, identityRequirement: 'studentId' }),
  );

  it('denies a value of the wrong type', () =>
    assertFails(updateSession(firestoreByRole.owner, { areReactionsEnabled: 'yes' })));
});

describe('after the session has ended', () => {
  beforeEach(() => writeAsServer({ 'sessions/session': { status: 'ended' } }));

  describePermission('turning slide sharing off', ['owner'], (firestore) =>
    updateDoc(doc(firestore, 'sessions/session'), { isSlideSharingEnabled: false }),
  );

  it('denies changing another setting', () =>
    assertFails(updateSession(firestoreByRole.owner, { isScreenBlank: true })));
});
