/** Whether the device has a network. A connection can still be stalled while this says online. */
export interface NetworkMonitor {
  /** The last known state; `true` until the device has reported one. */
  isOnline(): boolean;
  /** Calls `listener` on each change, not on subscription. Returns the unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}
