import { describe, expect, it, vi } from 'vitest';

import { NativeNetworkMonitor } from './NativeNetworkMonitor';

const addEventListener = vi.hoisted(() => vi.fn());

vi.mock('@react-native-community/netinfo', () => ({
  default: { configure: vi.fn(), addEventListener },
}));

function emitState(isConnected: boolean | null): void {
  addEventListener.mock.lastCall?.[0]({ isConnected });
}

describe('NativeNetworkMonitor', () => {
  it('treats an unknown state as online', () => {
    const monitor = new NativeNetworkMonitor();
    emitState(null);
    expect(monitor.isOnline()).toBe(true);
  });

  it('notifies a listener only when the state changes', () => {
    const listener = vi.fn();
    new NativeNetworkMonitor().subscribe(listener);
    [true, false, false, true].forEach(emitState);
    expect(listener.mock.calls).toEqual([[false], [true]]);
  });

  it('does not notify an unsubscribed listener', () => {
    const listener = vi.fn();
    const unsubscribe = new NativeNetworkMonitor().subscribe(listener);
    unsubscribe();
    emitState(false);
    expect(listener).not.toHaveBeenCalled();
  });
});
