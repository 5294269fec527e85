import { getErrorCode } from '@cuelight/domain/errors';
import { computed, signal } from '@preact/signals';

export const ACKNOWLEDGEMENT_TIMEOUT_MS = 8_000;
const MAX_RECONNECT_INTERVAL_MS = 32_000;

/** A stalled connection raises no event, so it is inferred from requests that get no reply. */
export class ConnectionMonitor {
  private readonly overdueRequestCount = signal(0);
  private readonly hasLastRequestFailed = signal(false);
  private reconnectTimerId: ReturnType<typeof setTimeout> | undefined;

  readonly isLost = computed(
    () => this.overdueRequestCount.value > 0 || this.hasLastRequestFailed.value,
  );

  /** `reconnect` replaces the open connections, so that waiting writes are sent again. */
  constructor(private readonly reconnect: () => void) {}

  /** Settles as `request` does. */
  async track<Result>(request: Promise<Result>): Promise<Result> {
    let isOverdue = false;
    const timerId = setTimeout(() => {
      isOverdue = true;
      this.overdueRequestCount.value += 1;
      if (this.overdueRequestCount.value === 1) this.reconnectEvery(ACKNOWLEDGEMENT_TIMEOUT_MS);
    }, ACKNOWLEDGEMENT_TIMEOUT_MS);

    try {
      const result = await request;
      this.hasLastRequestFailed.value = false;
      return result;
    } catch (error) {
      this.hasLastRequestFailed.value = getErrorCode(error) === 'unavailable';
      throw error;
    } finally {
      clearTimeout(timerId);
      if (isOverdue) this.overdueRequestCount.value -= 1;
      if (this.overdueRequestCount.value === 0) clearTimeout(this.reconnectTimerId);
    }
  }

  // The interval doubles, so that a whole room does not overload a server that is merely slow.
  private reconnectEvery(intervalMs: number): void {
    this.reconnect();
    this.reconnectTimerId = setTimeout(
      () => this.reconnectEvery(Math.min(intervalMs * 2, MAX_RECONNECT_INTERVAL_MS)),
      intervalMs,
    );
  }
}
