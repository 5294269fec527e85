import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { resolve } from 'node:path';
import { getSessionDocumentPath, getUpvotesPath } from '@cuelight/domain/firestorePaths';
import { getReactionId } from '@cuelight/domain/reactions';
import { expect, it, onTestFinished, vi } from 'vitest';
import { waitUntil } from '../../../dev/waitUntil';
import { createId } from '../../../test/support/clients';
import { storeResponses } from '../../../test/support/liveServer';
import { toFirestoreEvent } from '../../../test/support/recountEvents';
import { storeQuestions } from '../../../test/support/talks';
import { onReactionCreated } from '../engagement/triggers';
import { buildRun, getRun, writeRun } from '../polls/runDocuments';
import { onResponseCreated } from '../polls/triggers';
import { onUpvoteCreated } from '../questions/triggers';
import { countDocuments } from './documents';
import { getAdminFirestore } from './firebaseAdmin';

// No function listens to this project, so only the events that a test delivers are handled.
vi.stubEnv('GCLOUD_PROJECT', 'demo-no-triggers');

const WORKER_SCRIPT_PATH = resolve(__dirname, '../../../test/support/runResponseTriggerProcess.ts');

async function createOpenRun(pollFields = {}) {
  const params = { sessionId: createId(), runId: createId() };
  const poll = {
    id: 'poll',
    type: 'multi',
    question: 'Tabs or spaces?',
    options: ['Tabs', 'Spaces'],
    allowMultiple: false,
    hasAnonymousResults: true,
    showResultsToAudience: true,
    isWordCloud: false,
    quiz: null,
    ...pollFields,
  };
  const run = buildRun(poll, { id: params.runId, order: 0, slideIndex: null });
  await getAdminFirestore().runTransaction(async (transaction) =>
    writeRun(transaction, params.sessionId, run),
  );
  return params;
}

/** Events of writes 200 ms apart, the newest first. The writes are already stored. */
function createEvents(eventCount, params) {
  const nowMs = Date.now();
  return Array.from({ length: eventCount }, (_, index) => ({
    id: createId(),
    params,
    commitTimeMs: nowMs - index * 200,
  }));
}

async function deliverTwiceAtOnce(trigger, events) {
  await Promise.all([...events, ...events].map((event) => trigger.run(toFirestoreEvent(event))));
}

async function readSessionDocument(sessionId, collection, documentId) {
  const path = getSessionDocumentPath(sessionId, collection, documentId);
  return (await getAdminFirestore().doc(path).get()).data();
}

async function killWorkerHoldingLock(event) {
  const worker = spawn(process.execPath, [WORKER_SCRIPT_PATH, JSON.stringify(event)], {
    stdio: 'ignore',
  });
  onTestFinished(() => void worker.kill('SIGKILL'));
  const locks = getAdminFirestore().collection('locks').where('eventId', '==', event.id);
  await waitUntil(() => countDocuments(locks));
  worker.kill('SIGKILL');
  await once(worker, 'exit');
}

it('counts each response once when events arrive twice, out of order and concurrently', async () => {
  const params = await createOpenRun();
  await storeResponses(params.sessionId, params.runId, [[0], [1], [1], [1]]);
  await deliverTwiceAtOnce(onResponseCreated, createEvents(4, params));
  expect(await getRun(params.sessionId, params.runId)).toMatchObject({ counts: [1, 3] });
});

it('counts each open answer once when its event arrives twice', async () => {
  const params = await createOpenRun({ type: 'open', options: [], isWordCloud: true });
  await storeResponses(params.sessionId, params.runId, ['tests', 'Tests']);
  await deliverTwiceAtOnce(onResponseCreated, createEvents(2, params));
  const { terms } = await getRun(params.sessionId, params.runId);
  expect(terms).toEqual([{ text: 'tests', count: 2 }]);
});

it('counts each upvote once when its event arrives twice', async () => {
  const sessionId = createId();
  const [questionId] = await storeQuestions({ sessionId }, [{}]);
  const upvotes = getAdminFirestore().collection(getUpvotesPath(sessionId, questionId));
  await Promise.all([upvotes.add({}), upvotes.add({})]);
  await deliverTwiceAtOnce(onUpvoteCreated, createEvents(2, { sessionId, questionId }));
  expect(await readSessionDocument(sessionId, 'questions', questionId)).toMatchObject({
    upvotes: 2,
  });
});

it('counts a reaction once when its event arrives twice', async () => {
  const sessionId = createId();
  const reactionId = getReactionId(12, 'like', 'participant');
  await getAdminFirestore()
    .doc(getSessionDocumentPath(sessionId, 'reactions', reactionId))
    .create({ slideIndex: 12, kind: 'like' });
  await deliverTwiceAtOnce(onReactionCreated, createEvents(1, { sessionId, reactionId }));
  expect(await readSessionDocument(sessionId, 'reactionCounts', 12)).toMatchObject({
    counts: { like: 1, love: 0 },
  });
});

it('counts a burst whose worker was killed, once another worker gets its event again', async () => {
  const params = await createOpenRun();
  await storeResponses(params.sessionId, params.runId, Array(30).fill([1]));
  const [ownerEvent] = createEvents(1, params);
  await killWorkerHoldingLock(ownerEvent);
  await onResponseCreated.run(toFirestoreEvent({ ...ownerEvent, id: 'same-bucket' }));
  expect(await getRun(params.sessionId, params.runId)).toMatchObject({ responseCount: 0 });

  await onResponseCreated.run(toFirestoreEvent(ownerEvent));

  expect(await getRun(params.sessionId, params.runId)).toMatchObject({ counts: [0, 30] });
});

it('stores nothing for an event that arrives after its session was deleted', async () => {
  const params = { sessionId: createId(), runId: createId() };
  await deliverTwiceAtOnce(onResponseCreated, createEvents(1, params));
  expect(
    await readSessionDocument(params.sessionId, 'publicResults', params.runId),
  ).toBeUndefined();
});
