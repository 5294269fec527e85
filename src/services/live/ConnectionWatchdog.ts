export type ConnectionStatus = 'connecting' | 'connected' | 'reconnecting';

export interface ConnectionSignals {
  hasNetwork: boolean;
  /** The session's listener has caught up with the server. */
  isListenerCurrent: boolean;
  isAcknowledgementOverdue: boolean;
}

interface ConnectionWatchdogOptions {
  /** Drops the connection and opens a new one. */
  restartConnection(): void;
  onChange(): void;
}

export const CONNECT_TIMEOUT_MS = 4_000;
export const FIRST_RESTART_DELAY_MS = 3_000;
const MAX_RESTART_DELAY_MS = 24_000;

/**
 * Combines the signs of a lost connection, since each of them misses some kind of loss. It also
 * restarts the connection: on a phone the SDK is not told when the network returns, and it waits
 * on a stalled socket for a minute or more.
 */
export class ConnectionWatchdog {
  private status: ConnectionStatus = 'connecting';
  private hasNetwork = true;
  private connectTimer: ReturnType<typeof setTimeout> | undefined;
  private restartTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly options: ConnectionWatchdogOptions) {}

  getStatus(): ConnectionStatus {
    return this.status;
  }

  update({ hasNetwork, isListenerCurrent, isAcknowledgementOverdue }: ConnectionSignals): void {
    const hasNetworkReturned = hasNetwork && !this.hasNetwork;
    this.hasNetwork = hasNetwork;
    if (hasNetworkReturned) {
      this.options.restartConnection();
    }

    if (hasNetwork && isListenerCurrent && !isAcknowledgementOverdue) {
      this.status = 'connected';
      this.stop();
    } else if (hasNetwork && this.status === 'connecting') {
      this.connectTimer ??= setTimeout(() => {
        this.markReconnecting();
        this.options.onChange();
      }, CONNECT_TIMEOUT_MS);
    } else {
      this.markReconnecting();
    }
  }

  /** Cancels the timers, until the next `update` needs them. */
  stop(): void {
    clearTimeout(this.connectTimer);
    clearTimeout(this.restartTimer);
    this.connectTimer = undefined;
    this.restartTimer = undefined;
  }

  private markReconnecting(): void {
    this.status = 'reconnecting';
    if (!this.hasNetwork) {
      this.stop();
    } else if (this.restartTimer === undefined) {
      this.scheduleRestart(FIRST_RESTART_DELAY_MS);
    }
  }

  // The delay doubles, so that a network that is only slow gets the time to connect.
  private scheduleRestart(delayMs: number): void {
    this.restartTimer = setTimeout(() => {
      this.scheduleRestart(Math.min(delayMs * 2, MAX_RESTART_DELAY_MS));
      this.options.restartConnection();
    }, delayMs);
  }
}
