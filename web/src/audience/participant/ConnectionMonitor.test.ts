import { OperationError } from '@cuelight/domain/errors';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { ACKNOWLEDGEMENT_TIMEOUT_MS, ConnectionMonitor } from './ConnectionMonitor';

function createMonitor() {
  const reconnect = vi.fn();
  return { reconnect, monitor: new ConnectionMonitor(reconnect) };
}

function replyAfter(delayMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, delayMs));
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

describe('ConnectionMonitor', () => {
  it('does not reconnect for a reply within the timeout', async () => {
    const { monitor, reconnect } = createMonitor();

    void monitor.track(replyAfter(ACKNOWLEDGEMENT_TIMEOUT_MS - 1));
    await vi.runAllTimersAsync();

    expect(reconnect).not.toHaveBeenCalled();
  });

  it('reports a lost connection from the timeout until the reply', async () => {
    const { monitor } = createMonitor();
    void monitor.track(replyAfter(ACKNOWLEDGEMENT_TIMEOUT_MS + 1));

    await vi.advanceTimersByTimeAsync(ACKNOWLEDGEMENT_TIMEOUT_MS);
    expect(monitor.isLost.value).toBe(true);
    await vi.runAllTimersAsync();

    expect(monitor.isLost.value).toBe(false);
  });

  it('reconnects at doubling intervals, however many requests are overdue', async () => {
    const { monitor, reconnect } = createMonitor();

    void monitor.track(replyAfter(7 * ACKNOWLEDGEMENT_TIMEOUT_MS));
    void monitor.track(replyAfter(7 * ACKNOWLEDGEMENT_TIMEOUT_MS));
    await vi.runAllTimersAsync();

    expect(reconnect).toHaveBeenCalledTimes(3);
  });

  it.each([
    ['unavailable', true],
    ['rateLimited', false],
  ] as const)('after a failure with %s, isLost is %s', async (code, expectedIsLost) => {
    const { monitor } = createMonitor();

    await expect(monitor.track(Promise.reject(new OperationError(code, code)))).rejects.toThrow(
      code,
    );

    expect(monitor.isLost.value).toBe(expectedIsLost);
  });
});
