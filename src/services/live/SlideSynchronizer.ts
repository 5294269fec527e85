import type { Session } from '@cuelight/domain/sessions';

/** The slide that the room sees, as the server confirmed it. */
export type ConfirmedPosition = Pick<
  Session,
  'currentSlide' | 'slideVersion' | 'slideChangedByDeviceId'
>;

/** What a device persists to continue after a restart. */
export interface SlidePosition {
  confirmed: ConfirmedPosition;
  /** The presenter's latest move, until the server has it. */
  queuedSlideIndex: number | null;
}

export interface SlideChange {
  slideIndex: number;
  slideVersion: number;
}

export interface SlideSynchronizerOptions {
  deviceId: string;
  initialPosition: SlidePosition;
  /** Stays pending while the connection is down, and rejects if the server refuses the change. */
  writeSlideChange(change: SlideChange): Promise<void>;
  onChange(): void;
}

export const ACKNOWLEDGEMENT_TIMEOUT_MS = 3_000;
export const REFUSAL_RETRY_DELAY_MS = 2_000;

/** The slide that the presenter's own screen shows. */
export function getLocalSlideIndex(position: SlidePosition): number {
  return position.queuedSlideIndex ?? position.confirmed.currentSlide;
}

export function getConfirmedPosition(session: ConfirmedPosition): ConfirmedPosition {
  const { currentSlide, slideVersion, slideChangedByDeviceId } = session;
  return { currentSlide, slideVersion, slideChangedByDeviceId };
}

/**
 * Moves the local slide at once and brings the room to it. At most one write is in flight and only
 * the latest position waits behind it, because the SDK would replay every move at reconnection.
 */
export class SlideSynchronizer {
  private position: SlidePosition;
  private canWrite = false;
  private isWriteInFlight = false;
  private isOverdue = false;
  private acknowledgementTimer: ReturnType<typeof setTimeout> | undefined;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly options: SlideSynchronizerOptions) {
    this.position = options.initialPosition;
  }

  getPosition(): SlidePosition {
    return this.position;
  }

  /** True when a write has waited `ACKNOWLEDGEMENT_TIMEOUT_MS`. A stall raises no other signal. */
  isAcknowledgementOverdue(): boolean {
    return this.isOverdue;
  }

  moveTo(slideIndex: number): void {
    this.position = { ...this.position, queuedSlideIndex: slideIndex };
    this.flushQueue();
  }

  /** While false, moves are only queued, so the room never passes through a slide left behind. */
  setCanWrite(canWrite: boolean): void {
    this.canWrite = canWrite;
    if (!canWrite) {
      this.clearTimers();
    }
    this.flushQueue();
  }

  /** Takes a position from the server, never from a snapshot that includes local writes. */
  confirmPosition(confirmed: ConfirmedPosition): void {
    if (confirmed.slideVersion <= this.position.confirmed.slideVersion) {
      return;
    }
    const isOwnChange = confirmed.slideChangedByDeviceId === this.options.deviceId;
    this.position = {
      confirmed,
      queuedSlideIndex: isOwnChange ? this.position.queuedSlideIndex : null,
    };
    this.clearTimers();
    this.flushQueue();
  }

  private flushQueue(): void {
    const { confirmed, queuedSlideIndex } = this.position;
    if (this.canWrite && this.isWriteInFlight) {
      this.startAcknowledgementTimer();
    } else if (this.canWrite && queuedSlideIndex === confirmed.currentSlide) {
      this.position = { confirmed, queuedSlideIndex: null };
      this.clearTimers();
    } else if (this.canWrite && queuedSlideIndex !== null) {
      void this.sendChange({
        slideIndex: queuedSlideIndex,
        slideVersion: confirmed.slideVersion + 1,
      });
    }
    this.options.onChange();
  }

  private async sendChange(change: SlideChange): Promise<void> {
    this.isWriteInFlight = true;
    clearTimeout(this.retryTimer);
    this.startAcknowledgementTimer();
    const isAccepted = await this.options.writeSlideChange(change).then(
      () => true,
      () => false,
    );
    this.isWriteInFlight = false;

    if (this.position.confirmed.slideVersion >= change.slideVersion) {
      this.clearTimers();
      this.flushQueue();
    } else if (isAccepted) {
      this.confirmPosition({
        currentSlide: change.slideIndex,
        slideVersion: change.slideVersion,
        slideChangedByDeviceId: this.options.deviceId,
      });
    } else if (this.canWrite) {
      // Usually slideVersion was taken, by another device or by this write when its acknowledgement
      // was lost, and the next snapshot says which. Any other refusal ends up reported as overdue.
      this.retryTimer = setTimeout(() => this.flushQueue(), REFUSAL_RETRY_DELAY_MS);
    }
  }

  private startAcknowledgementTimer(): void {
    this.acknowledgementTimer ??= setTimeout(() => {
      this.isOverdue = true;
      this.options.onChange();
    }, ACKNOWLEDGEMENT_TIMEOUT_MS);
  }

  private clearTimers(): void {
    clearTimeout(this.acknowledgementTimer);
    clearTimeout(this.retryTimer);
    this.acknowledgementTimer = undefined;
    this.isOverdue = false;
  }
}
