import NetInfo from '@react-native-community/netinfo';

import type { NetworkMonitor } from '../services/device/NetworkMonitor';

export class NativeNetworkMonitor implements NetworkMonitor {
  private isConnected = true;
  private readonly listeners = new Set<(isOnline: boolean) => void>();

  constructor() {
    // The default reachability check polls a Google server, and its result is not used.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    // `isConnected` is null while the state is unknown.
    NetInfo.addEventListener((state) => this.updateState(state.isConnected !== false));
  }

  isOnline(): boolean {
    return this.isConnected;
  }

  subscribe(listener: (isOnline: boolean) => void): () => void {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  }

  private updateState(isConnected: boolean): void {
    if (isConnected !== this.isConnected) {
      this.isConnected = isConnected;
      this.listeners.forEach((listener) => listener(isConnected));
    }
  }
}
