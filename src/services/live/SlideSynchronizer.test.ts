import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import {
  ACKNOWLEDGEMENT_TIMEOUT_MS,
  getLocalSlideIndex,
  REFUSAL_RETRY_DELAY_MS,
  SlideSynchronizer,
  type SlideChange,
} from './SlideSynchronizer';

const DEVICE_ID = 'this-phone';
const OTHER_DEVICE_ID = 'other-phone';

function createSynchronizer({ canWrite = true, queuedSlideIndex = null as number | null } = {}) {
  const changes: SlideChange[] = [];
  let settleWrite: (error?: Error) => void;
  const synchronizer = new SlideSynchronizer({
    deviceId: DEVICE_ID,
    initialPosition: {
      confirmed: { currentSlide: 0, slideVersion: 0, slideChangedByDeviceId: OTHER_DEVICE_ID },
      queuedSlideIndex,
    },
    writeSlideChange: (change) => {
      changes.push(change);
      return new Promise((resolve, reject) => {
        settleWrite = (error) => (error ? reject(error) : resolve());
      });
    },
    onChange: () => {},
  });
  synchronizer.setCanWrite(canWrite);

  return {
    synchronizer,
    changes,
    getSlideIndex: () => getLocalSlideIndex(synchronizer.getPosition()),
    receiveSnapshot: (currentSlide: number, slideVersion: number, slideChangedByDeviceId: string) =>
      synchronizer.confirmPosition({ currentSlide, slideVersion, slideChangedByDeviceId }),
    acknowledgeWrite: async () => {
      settleWrite();
      await vi.advanceTimersByTimeAsync(0);
    },
    refuseWrite: async () => {
      settleWrite(new Error('permission-denied'));
      await vi.advanceTimersByTimeAsync(0);
    },
  };
}

describe('SlideSynchronizer', () => {
  beforeEach(() => void vi.useFakeTimers());
  afterEach(() => void vi.useRealTimers());

  it('moves the local slide before the server answers', () => {
    const { synchronizer, getSlideIndex } = createSynchronizer();
    synchronizer.moveTo(1);
    expect(getSlideIndex()).toBe(1);
    expect(synchronizer.getPosition().confirmed.currentSlide).toBe(0);
  });

  it('sends only the latest of the moves made while a write is in flight', async () => {
    const { synchronizer, changes, acknowledgeWrite } = createSynchronizer();
    [1, 2, 3, 4].forEach((slideIndex) => synchronizer.moveTo(slideIndex));
    await acknowledgeWrite();
    await acknowledgeWrite();
    expect(changes).toEqual([
      { slideIndex: 1, slideVersion: 1 },
      { slideIndex: 4, slideVersion: 2 },
    ]);
    expect(synchronizer.getPosition().queuedSlideIndex).toBeNull();
  });

  it('sends one write for all the moves made offline', () => {
    const { synchronizer, changes } = createSynchronizer({ canWrite: false });
    [1, 2, 3].forEach((slideIndex) => synchronizer.moveTo(slideIndex));
    synchronizer.setCanWrite(true);
    expect(changes).toEqual([{ slideIndex: 3, slideVersion: 1 }]);
  });

  it('sends nothing when offline moves end on the slide that the room sees', () => {
    const { synchronizer, changes } = createSynchronizer({ canWrite: false });
    [1, 0].forEach((slideIndex) => synchronizer.moveTo(slideIndex));
    synchronizer.setCanWrite(true);
    expect(changes).toEqual([]);
  });

  it('takes the room back when the presenter returns during a write', async () => {
    const { synchronizer, changes, acknowledgeWrite } = createSynchronizer();
    [1, 0].forEach((slideIndex) => synchronizer.moveTo(slideIndex));
    await acknowledgeWrite();
    expect(changes.at(-1)).toEqual({ slideIndex: 0, slideVersion: 2 });
  });

  it('follows another device and drops the queued position', () => {
    const { synchronizer, changes, getSlideIndex, receiveSnapshot } = createSynchronizer({
      canWrite: false,
      queuedSlideIndex: 3,
    });
    receiveSnapshot(7, 1, OTHER_DEVICE_ID);
    synchronizer.setCanWrite(true);
    expect(getSlideIndex()).toBe(7);
    expect(changes).toEqual([]);
  });

  it('keeps the queued position when the other device has not moved since', () => {
    const { synchronizer, changes, receiveSnapshot } = createSynchronizer({
      canWrite: false,
      queuedSlideIndex: 3,
    });
    receiveSnapshot(0, 0, OTHER_DEVICE_ID);
    synchronizer.setCanWrite(true);
    expect(changes).toEqual([{ slideIndex: 3, slideVersion: 1 }]);
  });

  it('keeps the queued position after a restart when its own last write did arrive', () => {
    const { synchronizer, changes, receiveSnapshot } = createSynchronizer({
      canWrite: false,
      queuedSlideIndex: 3,
    });
    receiveSnapshot(1, 1, DEVICE_ID);
    synchronizer.setCanWrite(true);
    expect(changes).toEqual([{ slideIndex: 3, slideVersion: 2 }]);
  });

  it('continues when a write is refused because only its acknowledgement was lost', async () => {
    const { synchronizer, changes, receiveSnapshot, refuseWrite } = createSynchronizer();
    [1, 2].forEach((slideIndex) => synchronizer.moveTo(slideIndex));
    await refuseWrite();
    receiveSnapshot(1, 1, DEVICE_ID);
    expect(changes.at(-1)).toEqual({ slideIndex: 2, slideVersion: 2 });
  });

  it('does not repeat a write that lost to another device', async () => {
    const { synchronizer, changes, getSlideIndex, receiveSnapshot, refuseWrite } =
      createSynchronizer();
    synchronizer.moveTo(1);
    await refuseWrite();
    receiveSnapshot(5, 1, OTHER_DEVICE_ID);
    await vi.advanceTimersByTimeAsync(REFUSAL_RETRY_DELAY_MS);
    expect(getSlideIndex()).toBe(5);
    expect(changes).toHaveLength(1);
  });

  it('retries a refusal that no snapshot explains', async () => {
    const { synchronizer, changes, refuseWrite } = createSynchronizer();
    synchronizer.moveTo(1);
    await refuseWrite();
    await vi.advanceTimersByTimeAsync(REFUSAL_RETRY_DELAY_MS);
    expect(changes).toHaveLength(2);
  });

  it('ignores a snapshot older than an acknowledged write', async () => {
    const { synchronizer, getSlideIndex, receiveSnapshot, acknowledgeWrite } = createSynchronizer();
    synchronizer.moveTo(1);
    await acknowledgeWrite();
    receiveSnapshot(0, 0, OTHER_DEVICE_ID);
    expect(getSlideIndex()).toBe(1);
  });

  it('reports a write as overdue from the timeout until it is acknowledged', async () => {
    const { synchronizer, acknowledgeWrite } = createSynchronizer();
    synchronizer.moveTo(1);
    await vi.advanceTimersByTimeAsync(ACKNOWLEDGEMENT_TIMEOUT_MS);
    expect(synchronizer.isAcknowledgementOverdue()).toBe(true);
    await acknowledgeWrite();
    expect(synchronizer.isAcknowledgementOverdue()).toBe(false);
  });
});
