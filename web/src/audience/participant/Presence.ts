import { getErrorCode } from '@cuelight/domain/errors';
import { PRESENCE_PING_INTERVAL_MS } from '@cuelight/domain/limits';
import { batch, signal } from '@preact/signals';
import { getRetryDelayMs } from '../../shared/retryDelay';

const REFUSAL_CODES = ['sessionFull', 'sessionEnded', 'unknownCode', 'identityRequired'] as const;
export type RefusalCode = (typeof REFUSAL_CODES)[number];

export interface Admission {
  sessionId: string;
  participantId: string;
  displayName: string | null;
  isStudentId: boolean;
  isBlocked: boolean;
  /** Server time minus device time. */
  clockOffsetMs: number;
}

export interface PresenceServer {
  /** With a null `displayName`, the participant keeps the stored one. */
  join(displayName: string | null): Promise<Admission>;
  /** Resolves to false if presence has expired or the participant is blocked. */
  ping(admission: Admission): Promise<boolean>;
}

/** Joins a session and stays present: pings, rejoins after expiry, and retries while it is full. */
export class Presence {
  /** The latest admission. It stays set when a rejoin is refused. */
  readonly admission = signal<Admission | null>(null);
  readonly refusal = signal<RefusalCode | null>(null);
  /** True if the latest request got neither an admission nor a refusal. */
  readonly hasFailed = signal(false);

  private renewal: Promise<void> | null = null;
  private timerId: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;
  private latestJoinNumber = 0;

  constructor(private readonly server: PresenceServer) {}

  /** Pings, or joins if a ping cannot succeed. Concurrent calls share one request. */
  renew(): Promise<void> {
    this.renewal ??= this.scheduleAfter(this.pingOrJoin()).finally(() => {
      this.renewal = null;
    });
    return this.renewal;
  }

  /** Like `renew`, for callers that need no result: a failure is retried anyway. */
  renewInBackground(): void {
    this.renew().catch((error: unknown) => console.warn('Renewing presence failed', error));
  }

  /** Joins again, to change the name or after being unblocked. */
  rejoin(displayName: string | null): Promise<void> {
    return this.scheduleAfter(this.join(displayName));
  }

  /** Stops pinging. */
  markSessionEnded(): void {
    this.refusal.value = 'sessionEnded';
    clearTimeout(this.timerId);
  }

  /** True if the latest join was refused, but a later one can be admitted. */
  isAwaitingAdmission(): boolean {
    return this.refusal.value === 'sessionFull' || this.refusal.value === 'identityRequired';
  }

  /** True if only a change on the server or by the user can make a join succeed. */
  private isSuspended(): boolean {
    const refusal = this.refusal.value;
    return refusal ? refusal !== 'sessionFull' : this.admission.value?.isBlocked === true;
  }

  private async pingOrJoin(): Promise<void> {
    if (this.isSuspended()) return;
    const admission = this.refusal.value ? null : this.admission.value;
    if (admission && (await this.server.ping(admission))) return;
    await this.join(null);
  }

  private async join(displayName: string | null): Promise<void> {
    const joinNumber = ++this.latestJoinNumber;
    try {
      const admission = await this.server.join(displayName);
      if (joinNumber !== this.latestJoinNumber) return;
      batch(() => {
        this.admission.value = admission;
        this.refusal.value = null;
      });
    } catch (error) {
      const refusal = REFUSAL_CODES.find((code) => code === getErrorCode(error));
      if (!refusal) throw error;
      if (joinNumber === this.latestJoinNumber) this.refusal.value = refusal;
    }
  }

  private async scheduleAfter(request: Promise<void>): Promise<void> {
    let isPresent = false;
    try {
      await request;
      isPresent = this.refusal.value === null;
      this.hasFailed.value = false;
    } catch (error) {
      this.hasFailed.value = true;
      throw error;
    } finally {
      this.failureCount = isPresent ? 0 : this.failureCount + 1;
      clearTimeout(this.timerId);
      if (!this.isSuspended()) {
        const delayMs = isPresent ? PRESENCE_PING_INTERVAL_MS : getRetryDelayMs(this.failureCount);
        this.timerId = setTimeout(() => this.renewInBackground(), delayMs);
      }
    }
  }
}
