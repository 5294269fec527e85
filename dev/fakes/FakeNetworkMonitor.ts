import type { NetworkMonitor } from '../../src/services/device/NetworkMonitor';

/** Changes only what the app is told. Firestore's own connection needs `disableNetwork`. */
export class FakeNetworkMonitor implements NetworkMonitor {
  private isConnected = true;
  private readonly listeners = new Set<(isOnline: boolean) => void>();

  isOnline(): boolean {
    return this.isConnected;
  }

  subscribe(listener: (isOnline: boolean) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  setOnline(isOnline: boolean): void {
    if (isOnline !== this.isConnected) {
      this.isConnected = isOnline;
      [...this.listeners].forEach((listener) => listener(isOnline));
    }
  }
}
