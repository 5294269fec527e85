import { getFirestore } from 'firebase/firestore';
import { beforeEach, describe, expect, it, vi } from 'vitest';

import { FakeNetworkMonitor } from '../../dev/fakes/FakeNetworkMonitor';
import { reconnectWhenOnline } from './reconnectWhenOnline';

const sdk = vi.hoisted(() => ({ calls: [] as string[] }));

vi.mock('firebase/firestore', () => ({
  getFirestore: () => ({}),
  disableNetwork: async () => sdk.calls.push('disableNetwork'),
  enableNetwork: async () => sdk.calls.push('enableNetwork'),
}));

describe('reconnectWhenOnline', () => {
  let networkMonitor: FakeNetworkMonitor;

  beforeEach(() => {
    sdk.calls = [];
    networkMonitor = new FakeNetworkMonitor();
    reconnectWhenOnline(getFirestore(), networkMonitor);
  });

  it('leaves the connection alone when the network is lost', () => {
    networkMonitor.setOnline(false);
    expect(sdk.calls).toEqual([]);
  });

  it('restarts the connection when the network returns', async () => {
    networkMonitor.setOnline(false);
    networkMonitor.setOnline(true);
    await vi.waitFor(() => expect(sdk.calls).toEqual(['disableNetwork', 'enableNetwork']));
  });
});
