import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  limit,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { beforeEach, describe, it } from 'vitest';
import { setUpRulesEnvironment, SIGNED_IN_ROLES } from './rulesEnvironment';
import { getTimestampFromNow, RESPONSE } from './rulesFixtures';

const { firestoreByRole, writeAsServer, describePermission } =
  setUpRulesEnvironment('participation');

const SESSION = 'sessions/session';
const PARTICIPANT = `${SESSION}/participants/participant`;

const sendPing = (firestore) =>
  updateDoc(doc(firestore, PARTICIPANT), { lastSeenAt: serverTimestamp() });

const sendAnswer = (firestore, fields = {}, runId = 'run') =>
  setDoc(doc(firestore, `${SESSION}/pollRuns/${runId}/responses/participant`), {
    ...RESPONSE,
    ...fields,
  });

const sendUpvote = (firestore, questionId = 'visible') =>
  setDoc(doc(firestore, `${SESSION}/questions/${questionId}/upvotes/participant`), {
    createdAt: serverTimestamp(),
  });

const sendReaction = (firestore, kind = 'like', id = `0_${kind}_participant`) =>
  setDoc(doc(firestore, `${SESSION}/reactions/${id}`), { slideIndex: 0, kind });

const sendActivity = (firestore, fields = { hasAnswered: true }) =>
  setDoc(doc(firestore, `${SESSION}/activity/participant`), fields, { merge: true });

describe.each([
  ['a ping', sendPing],
  ['an answer', sendAnswer],
  ['an upvote', sendUpvote],
  ['a reaction', sendReaction],
  ['activity', sendActivity],
])('%s', (_, sendWrite) => {
  describePermission('sending', ['participant'], sendWrite);

  it('is denied after presence has expired', async () => {
    await writeAsServer({ [PARTICIPANT]: { lastSeenAt: getTimestampFromNow(-61_000) } });
    await assertFails(sendWrite(firestoreByRole.participant));
  });

  it('is denied to a blocked participant', async () => {
    await writeAsServer({ [PARTICIPANT]: { isBlocked: true } });
    await assertFails(sendWrite(firestoreByRole.participant));
  });
});

describe.each([
  ['answer', sendAnswer],
  ['upvote', sendUpvote],
  ['reaction', sendReaction],
])('a second %s', (_, sendWrite) => {
  it('is denied to the same participant', async () => {
    await assertSucceeds(sendWrite(firestoreByRole.participant));
    await assertFails(sendWrite(firestoreByRole.participant));
  });
});

describe('participants', () => {
  it.each([{ lastSeenAt: getTimestampFromNow(3_600_000) }, { displayName: 'Someone else' }])(
    'denies a participant writing %o',
    (fields) => assertFails(updateDoc(doc(firestoreByRole.participant, PARTICIPANT), fields)),
  );

  describe('with activity that the server wrote', () => {
    beforeEach(() => writeAsServer({ [`${SESSION}/activity/participant`]: { hasAsked: true } }));

    describePermission('adding to it', ['participant'], sendActivity);
  });

  it('denies activity that only the server writes', () =>
    assertFails(sendActivity(firestoreByRole.participant, { hasAsked: true })));
});

describe('responses', () => {
  it.each([
    ['no choice', { choices: [] }],
    ['a choice past the options', { choices: [3] }],
    ['two choices in a single-choice poll', { choices: [0, 1] }],
    ['text in a choice poll', { text: 'Weekly' }],
    ["the device's own time", { createdAt: getTimestampFromNow(-5_000) }],
  ])('denies %s', (_, fields) => assertFails(sendAnswer(firestoreByRole.participant, fields)));

  it('allows several choices when the run allows them', async () => {
    await writeAsServer({ [`${SESSION}/pollRuns/run`]: { allowMultiple: true } });
    await assertSucceeds(sendAnswer(firestoreByRole.participant, { choices: [0, 2] }));
  });

  it('denies the same choice twice', async () => {
    await writeAsServer({ [`${SESSION}/pollRuns/run`]: { allowMultiple: true } });
    await assertFails(sendAnswer(firestoreByRole.participant, { choices: [1, 1] }));
  });

  it('denies a blank open answer', () =>
    assertFails(sendAnswer(firestoreByRole.participant, { choices: null, text: ' ' }, 'open')));

  it('denies an answer to a closed run', async () => {
    await writeAsServer({ [`${SESSION}/pollRuns/run`]: { state: 'closed' } });
    await assertFails(sendAnswer(firestoreByRole.participant));
  });

  it("denies an answer after the run's time limit", async () => {
    await writeAsServer({ [`${SESSION}/pollRuns/run`]: { closesAt: getTimestampFromNow(-1) } });
    await assertFails(sendAnswer(firestoreByRole.participant));
  });

  it('denies withdrawing an answer', async () => {
    await sendAnswer(firestoreByRole.participant);
    await assertFails(
      deleteDoc(doc(firestoreByRole.participant, `${SESSION}/pollRuns/run/responses/participant`)),
    );
  });
});

describe('questions', () => {
  const isPublic = where('state', 'in', ['visible', 'answered']);
  const listQuestions = (firestore, ...constraints) =>
    getDocs(query(collection(firestore, `${SESSION}/questions`), ...constraints));

  for (const [questionId, allowedRoles] of Object.entries({
    visible: SIGNED_IN_ROLES,
    hidden: ['owner'],
    pending: ['owner'],
    own: ['owner', 'participant'],
  })) {
    describePermission(`reading the ${questionId} one`, allowedRoles, (firestore) =>
      getDoc(doc(firestore, `${SESSION}/questions/${questionId}`)),
    );
  }
  describePermission('listing a page of public ones', SIGNED_IN_ROLES, (firestore) =>
    listQuestions(firestore, isPublic, limit(50)),
  );
  describePermission('listing public ones without a limit', ['owner'], (firestore) =>
    listQuestions(firestore, isPublic),
  );
  describePermission('listing all', ['owner'], (firestore) => listQuestions(firestore, limit(50)));
  describePermission("listing a participant's own", ['owner', 'participant'], (firestore) =>
    listQuestions(firestore, where('participantId', '==', 'participant')),
  );
  describePermission('changing one directly', [], (firestore) =>
    updateDoc(doc(firestore, `${SESSION}/questions/own`), { state: 'visible' }),
  );
  describePermission('reading an upvote', ['participant'], (firestore) =>
    getDoc(doc(firestore, `${SESSION}/questions/visible/upvotes/participant`)),
  );

  it('denies an upvote of a hidden question', () =>
    assertFails(sendUpvote(firestoreByRole.participant, 'hidden')));

  it('denies an upvote after the session has ended', async () => {
    await writeAsServer({ [SESSION]: { status: 'ended' } });
    await assertFails(sendUpvote(firestoreByRole.participant));
  });
});

describe('reactions', () => {
  it('denies an id of another form', () =>
    assertFails(sendReaction(firestoreByRole.participant, 'like', 'extra')));

  it('denies an unknown kind', () =>
    assertFails(sendReaction(firestoreByRole.participant, 'angry')));

  it('denies a reaction when the presenter has turned them off', async () => {
    await writeAsServer({ [SESSION]: { areReactionsEnabled: false } });
    await assertFails(sendReaction(firestoreByRole.participant));
  });

  it('allows counting a share when reactions are off', async () => {
    await writeAsServer({ [SESSION]: { areReactionsEnabled: false } });
    await assertSucceeds(sendReaction(firestoreByRole.participant, 'share'));
  });
});
