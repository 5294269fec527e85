import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { Outbox, type Deliver, type OutboxEntry } from './Outbox';

const PENDING = { status: 'pending' } as const;
const ACCEPTED = { status: 'accepted' };

function createOutbox(storedEntries: Record<string, OutboxEntry> = {}) {
  const storage = new Map(Object.entries(storedEntries));
  const deliver = vi.fn<Deliver<OutboxEntry>>().mockResolvedValue(ACCEPTED);
  const outbox = new Outbox(
    {
      readAll: () => new Map(storage),
      write: (id, entry) => storage.set(id, entry),
      remove: (id) => storage.delete(id),
    },
    deliver,
  );
  return { outbox, storage, deliver };
}

beforeEach(() => {
  vi.useFakeTimers();
  vi.spyOn(console, 'warn').mockReturnValue();
});
afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
});

describe('Outbox', () => {
  it('stores an entry before the server has replied', () => {
    const { outbox, storage } = createOutbox();

    outbox.add('run', PENDING);

    expect(storage.get('run')).toEqual(PENDING);
  });

  it('resumes only the stored entries that are pending', () => {
    const { deliver } = createOutbox({ earlier: ACCEPTED, interrupted: PENDING });

    expect(deliver.mock.calls).toEqual([['interrupted', PENDING]]);
  });

  it('delivers an id once, however often it is added', () => {
    const { outbox, deliver } = createOutbox();

    outbox.add('run', PENDING);
    outbox.add('run', PENDING);

    expect(deliver).toHaveBeenCalledTimes(1);
  });

  it('retries until the outcome is known', async () => {
    const { outbox, deliver } = createOutbox();
    deliver.mockRejectedValueOnce(new Error('offline')).mockRejectedValueOnce(new Error('offline'));

    outbox.add('run', PENDING);
    await vi.runAllTimersAsync();

    expect(outbox.entries.value.get('run')).toEqual(ACCEPTED);
  });

  it('forgets an entry whose delivery resolves to null', async () => {
    const { outbox, storage, deliver } = createOutbox();
    deliver.mockResolvedValue(null);

    outbox.add('question', PENDING);
    await vi.runAllTimersAsync();

    expect(storage.size).toBe(0);
  });
});
