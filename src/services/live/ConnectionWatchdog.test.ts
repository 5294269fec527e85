import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import {
  CONNECT_TIMEOUT_MS,
  ConnectionWatchdog,
  FIRST_RESTART_DELAY_MS,
  type ConnectionSignals,
} from './ConnectionWatchdog';

const HEALTHY: ConnectionSignals = {
  hasNetwork: true,
  isListenerCurrent: true,
  isAcknowledgementOverdue: false,
};

function createWatchdog(...signalChanges: Partial<ConnectionSignals>[]) {
  const restartConnection = vi.fn();
  const watchdog = new ConnectionWatchdog({ restartConnection, onChange: () => {} });
  signalChanges.forEach((signals) => watchdog.update({ ...HEALTHY, ...signals }));
  return { watchdog, restartConnection };
}

describe('ConnectionWatchdog', () => {
  beforeEach(() => void vi.useFakeTimers());
  afterEach(() => void vi.useRealTimers());

  it.each([
    { hasNetwork: false },
    { isListenerCurrent: false },
    { isAcknowledgementOverdue: true },
  ])('reports a loss from the signal %o alone', (signals) => {
    expect(createWatchdog(HEALTHY, signals).watchdog.getStatus()).toBe('reconnecting');
  });

  it('reports a loss only once the first connection has timed out', () => {
    const { watchdog } = createWatchdog({ isListenerCurrent: false });
    expect(watchdog.getStatus()).toBe('connecting');
    vi.advanceTimersByTime(CONNECT_TIMEOUT_MS);
    expect(watchdog.getStatus()).toBe('reconnecting');
  });

  it('restarts the connection as soon as the network returns', () => {
    const { restartConnection } = createWatchdog({ hasNetwork: false }, HEALTHY);
    expect(restartConnection).toHaveBeenCalledTimes(1);
  });

  it('restarts a stalled connection with a doubling delay', () => {
    const { restartConnection } = createWatchdog(HEALTHY, { isAcknowledgementOverdue: true });
    vi.advanceTimersByTime(FIRST_RESTART_DELAY_MS * (1 + 2 + 4) - 1);
    expect(restartConnection).toHaveBeenCalledTimes(2);
  });

  it('does not restart a connection that has recovered', () => {
    const { restartConnection } = createWatchdog(HEALTHY, { isListenerCurrent: false }, HEALTHY);
    vi.runAllTimers();
    expect(restartConnection).not.toHaveBeenCalled();
  });

  it('does not restart while the device has no network', () => {
    const { restartConnection } = createWatchdog(HEALTHY, { hasNetwork: false });
    vi.runAllTimers();
    expect(restartConnection).not.toHaveBeenCalled();
  });
});
