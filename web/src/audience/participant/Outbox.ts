import { signal, type Signal } from '@preact/signals';
import { getRetryDelayMs } from '../../shared/retryDelay';
import type { StoredValues } from '../storage';

/** `pending` until the server has accepted or refused it. */
export interface OutboxEntry {
  status: string;
}

/**
 * Sends the entry and resolves to its final form, or to null to remove it. A rejection means that
 * the outcome is unknown and causes another attempt, so delivery must be idempotent.
 */
export type Deliver<Entry> = (id: string, entry: Entry) => Promise<Entry | null>;

/** Stores each entry before sending it, because a reload drops the Firebase SDK's own queue. */
export class Outbox<Entry extends OutboxEntry> {
  readonly entries: Signal<ReadonlyMap<string, Entry>>;

  constructor(
    private readonly storedEntries: Pick<StoredValues<Entry>, 'readAll' | 'write' | 'remove'>,
    private readonly deliver: Deliver<Entry>,
  ) {
    this.entries = signal(storedEntries.readAll());
    for (const [id, entry] of this.entries.value) {
      if (entry.status === 'pending') void this.deliverUntilSettled(id, entry);
    }
  }

  /** Does nothing if `id` is already in the outbox. */
  add(id: string, entry: Entry & { status: 'pending' }): void {
    if (this.entries.value.has(id)) return;
    this.save(id, entry);
    void this.deliverUntilSettled(id, entry);
  }

  remove(id: string): void {
    this.storedEntries.remove(id);
    this.entries.value = new Map([...this.entries.value].filter(([entryId]) => entryId !== id));
  }

  private save(id: string, entry: Entry): void {
    this.storedEntries.write(id, entry);
    this.entries.value = new Map(this.entries.value).set(id, entry);
  }

  private async deliverUntilSettled(id: string, entry: Entry): Promise<void> {
    for (let failureCount = 1; ; failureCount++) {
      try {
        const settledEntry = await this.deliver(id, entry);
        return settledEntry ? this.save(id, settledEntry) : this.remove(id);
      } catch (error) {
        console.warn(`Delivery of outbox entry ${id} failed and will be retried`, error);
        await new Promise((resolve) => setTimeout(resolve, getRetryDelayMs(failureCount)));
      }
    }
  }
}
