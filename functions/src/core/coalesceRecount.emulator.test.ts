import { DocumentReference } from 'firebase-admin/firestore';
import { afterEach, expect, it, vi } from 'vitest';
import { createId } from '../../../test/support/clients';
import { coalesceRecount, RECOUNT_BUCKET_MS } from './coalesceRecount';
import { countAtSameTime, storeRecount } from './counts';
import { getAdminFirestore } from './firebaseAdmin';

afterEach(() => vi.restoreAllMocks());

function createCounter() {
  const counterId = createId();
  const commitTimeMs = Date.now();
  const recount = vi.fn(async () => ({ readTimeMs: Date.now(), isBurst: false }));
  const deliverEvent = (eventId, offsetMs = 0) =>
    coalesceRecount({ counterId, eventId, commitTimeMs: commitTimeMs + offsetMs, recount });
  return { commitTimeMs, recount, deliverEvent };
}

it('recounts once for concurrent events of one bucket', async () => {
  const { recount, deliverEvent } = createCounter();
  await Promise.all(Array.from({ length: 20 }, (_, index) => deliverEvent(`event-${index}`)));
  expect(recount).toHaveBeenCalledTimes(1);
});

it("sends one lock request for an instance's concurrent events", async () => {
  const createDocument = vi.spyOn(DocumentReference.prototype, 'create');
  const { deliverEvent } = createCounter();
  await Promise.all(Array.from({ length: 20 }, (_, index) => deliverEvent(`event-${index}`)));
  expect(createDocument).toHaveBeenCalledTimes(1);
});

it('asks for the lock again after a request for it has failed', async () => {
  vi.spyOn(DocumentReference.prototype, 'create').mockRejectedValueOnce(new Error('Unavailable'));
  const { recount, deliverEvent } = createCounter();
  await expect(deliverEvent('event', -1_000)).rejects.toThrow('Unavailable');
  await deliverEvent('event', -1_000);
  expect(recount).toHaveBeenCalledTimes(1);
});

it('reads after the end of the bucket, so that it sees every write in it', async () => {
  const { commitTimeMs, recount, deliverEvent } = createCounter();
  await deliverEvent('event');
  const { readTimeMs } = recount.mock.settledResults.at(-1).value;
  expect(Math.floor(readTimeMs / RECOUNT_BUCKET_MS)).toBeGreaterThan(
    Math.floor(commitTimeMs / RECOUNT_BUCKET_MS),
  );
});

it('recounts for an event that arrives after one of a later bucket', async () => {
  const { recount, deliverEvent } = createCounter();
  await deliverEvent('later', -1_000);
  await deliverEvent('earlier', -2_000);
  expect(recount).toHaveBeenCalledTimes(2);
});

it('recounts when the owner of a bucket is redelivered after it died', async () => {
  const { recount, deliverEvent } = createCounter();
  recount.mockRejectedValueOnce(new Error('Instance terminated'));
  await expect(deliverEvent('owner', -1_000)).rejects.toThrow('Instance terminated');
  await deliverEvent('owner', -1_000);
  expect(recount).toHaveResolved();
});

it('goes on to the next bucket during a burst', async () => {
  const { recount, deliverEvent } = createCounter();
  recount.mockImplementationOnce(async () => ({ readTimeMs: Date.now(), isBurst: true }));
  await deliverEvent('event', -1_000);
  expect(recount).toHaveBeenCalledTimes(2);
});

it('recounts for a later bucket that the owner had locked when it died', async () => {
  const { commitTimeMs, recount, deliverEvent } = createCounter();
  recount.mockImplementationOnce(async () => ({ readTimeMs: commitTimeMs, isBurst: true }));
  recount.mockRejectedValueOnce(new Error('Instance terminated'));
  await expect(deliverEvent('owner', -1_000)).rejects.toThrow('Instance terminated');
  await deliverEvent('owner', -1_000);
  const { readTimeMs } = recount.mock.settledResults.at(-1).value;
  expect(Math.floor(readTimeMs / RECOUNT_BUCKET_MS)).toBeGreaterThan(
    Math.floor(commitTimeMs / RECOUNT_BUCKET_MS),
  );
});

it("recounts again when the instance's clock is ahead of Firestore's", async () => {
  const { commitTimeMs, recount, deliverEvent } = createCounter();
  recount.mockResolvedValueOnce({ readTimeMs: commitTimeMs - 1_000, isBurst: false });
  await deliverEvent('event', -1_000);
  expect(recount).toHaveBeenCalledTimes(2);
});

it('keeps a later recount when an earlier one is stored after it', async () => {
  const reference = getAdminFirestore().collection('locks').doc();
  const earlier = await countAtSameTime([reference.collection('writes')]);
  await reference.set({});
  const later = await countAtSameTime([reference.collection('writes')]);
  await storeRecount(reference.path, later.readTime, () => ({ count: 2 }));
  await storeRecount(reference.path, earlier.readTime, () => ({ count: 1 }));
  expect((await reference.get()).get('count')).toBe(2);
});
